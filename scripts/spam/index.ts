/** Trains the spam model on every labelled message and writes it into the app's assets. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { base64 } from '@scure/base';

import { readLabelledMessages } from './labelledMessages';
import { trainModel } from './trainModel';
import type {
  LinearModel,
  StoredLinearModel,
  StoredSpamModel,
} from '../../src/services/spam/spamModel';

const OUTPUT_PATH = path.join(__dirname, '../../assets/models/spamModel.json');

function encodeModel(model: LinearModel): StoredLinearModel {
  return { ...model, weights: base64.encode(new Uint8Array(model.weights)) };
}

const dataDirectory = process.argv[2];
if (dataDirectory === undefined) {
  console.error('Usage: npm run train:spam -- <data_directory>');
  process.exit(1);
}

const messages = readLabelledMessages(dataDirectory);
const { spam, notice } = trainModel(messages);
const stored: StoredSpamModel = { spam: encodeModel(spam), notice: encodeModel(notice) };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(stored, null, 2)}\n`);
console.log(`Trained on ${messages.length} messages and wrote ${path.relative('.', OUTPUT_PATH)}`);
