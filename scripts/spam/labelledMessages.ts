import { createHash } from 'node:crypto';
import path from 'node:path';

import { z } from 'zod';

import { readTable } from '../measurement/readTable';

export const PUBLIC_SET_NAMES = ['uci', 'mishra_soni', 'imc25', 'india', 'smishx'];
export const MODEL_LABELLED_SET_NAME = 'model-labelled';
export const FOLD_COUNT = 5;

const rowSchema = z.object({
  label: z.enum(['ham', 'spam']),
  text: z.string(),
  category: z.string().optional(),
});

export interface LabelledMessage {
  setName: string;
  text: string;
  isSpam: boolean;
  /** True for ham from a business or an app. */
  isNotice: boolean;
  /** True for about 30 % of each set. Features and thresholds were chosen without these. */
  isHeldOut: boolean;
  foldIndex: number;
  /** SHA-256 of `text` in hex. It decides the split, the fold and the training order. */
  digest: string;
}

/** The public sets have no categories, but the ham of each is almost all of one kind. */
function isNoticeHam(setName: string, category: string | undefined): boolean {
  return setName === MODEL_LABELLED_SET_NAME ? category !== 'personal' : setName === 'smishx';
}

function readMessageSet(setName: string, filePath: string): LabelledMessage[] {
  return readTable(filePath, rowSchema).map(({ label, text, category }) => {
    const digest = createHash('sha256').update(text).digest();
    return {
      setName,
      text,
      isSpam: label === 'spam',
      isNotice: label === 'ham' && isNoticeHam(setName, category),
      isHeldOut: digest.readUInt8(0) % 10 < 3,
      foldIndex: digest.readUInt8(1) % FOLD_COUNT,
      digest: digest.toString('hex'),
    };
  });
}

export function readModelLabelledMessages(): LabelledMessage[] {
  return readMessageSet(MODEL_LABELLED_SET_NAME, path.join(__dirname, 'modelLabelledMessages.tsv'));
}

/** Reads `<dataDirectory>/sms/<set>.tsv` and the model-labelled set, in a fixed shuffled order. */
export function readLabelledMessages(dataDirectory: string): LabelledMessage[] {
  return [
    ...PUBLIC_SET_NAMES.flatMap((setName) =>
      readMessageSet(setName, path.join(dataDirectory, 'sms', `${setName}.tsv`)),
    ),
    ...readModelLabelledMessages(),
  ].sort((first, second) => (first.digest < second.digest ? -1 : 1));
}
