import { statSync } from 'node:fs';

import { classifyWithModel, type MessageVerdict } from '../../src/services/spam/messageClassifier';
import { printFigure, printRate } from '../measurement/printFigure';
import {
  FOLD_COUNT,
  MODEL_LABELLED_SET_NAME,
  PUBLIC_SET_NAMES,
  readLabelledMessages,
  type LabelledMessage,
} from '../spam/labelledMessages';
import { trainModel } from '../spam/trainModel';
import { PEER_NAME, trainPeer } from '../spam/trainPeer';

const SET_NAMES = [...PUBLIC_SET_NAMES, MODEL_LABELLED_SET_NAME];
const ALL_PUBLIC_SETS = 'all public sets';

/** In percent. */
type Targets = Partial<Record<string, { minCaught: number; maxBlocked: number }>>;

const MAX_BLOCKED_PERCENT = 0.5;
const HELD_OUT_TARGETS: Targets = {
  uci: { minCaught: 92, maxBlocked: 0.18 },
  [ALL_PUBLIC_SETS]: { minCaught: 90, maxBlocked: MAX_BLOCKED_PERCENT },
};

interface Prediction extends LabelledMessage {
  verdict: MessageVerdict;
}

/** Classifies the messages that pass `isTested` with a model that is trained on the others. */
function predictMessages(
  messages: LabelledMessage[],
  isTested: (message: LabelledMessage) => boolean,
): Prediction[] {
  const model = trainModel(messages.filter((message) => !isTested(message)));
  return messages
    .filter(isTested)
    .map((message) => ({ ...message, verdict: classifyWithModel(model, message.text).verdict }));
}

function printGroup(name: string, predictions: Prediction[], targets: Targets): void {
  const target = targets[name];
  const spam = predictions.filter(({ isSpam }) => isSpam);
  const ham = predictions.filter(({ isSpam }) => !isSpam);
  const countVerdicts = (group: Prediction[], expected: MessageVerdict): number =>
    group.filter(({ verdict }) => verdict === expected).length;

  const caughtTarget = target && { atLeast: target.minCaught };
  printRate(`${name}: spam caught`, countVerdicts(spam, 'spam'), spam.length, caughtTarget);
  printRate(`${name}: spam only suspicious`, countVerdicts(spam, 'suspicious'), spam.length);
  if (ham.length > 0) {
    const blockedTarget = target && { atMost: target.maxBlocked };
    printRate(`${name}: ham blocked`, countVerdicts(ham, 'spam'), ham.length, blockedTarget);
    printRate(`${name}: ham suspicious`, countVerdicts(ham, 'suspicious'), ham.length);
  }
}

function isPublic({ setName }: LabelledMessage): boolean {
  return PUBLIC_SET_NAMES.includes(setName);
}

function printSection(title: string, predictions: Prediction[], targets: Targets = {}): void {
  console.log(` ${title}`);
  printGroup(ALL_PUBLIC_SETS, predictions.filter(isPublic), targets);
  for (const name of SET_NAMES) {
    printGroup(
      name,
      predictions.filter(({ setName }) => setName === name),
      targets,
    );
  }
}

/** The second threshold is chosen on the tested messages, which favours the peer. */
function printPeerSection(
  trainingMessages: LabelledMessage[],
  testedMessages: LabelledMessage[],
): void {
  console.log(` ${PEER_NAME} on the held-out part of ${ALL_PUBLIC_SETS}`);
  const scoreText = trainPeer(trainingMessages);
  const scoreMessages = (isSpam: boolean): number[] =>
    testedMessages
      .filter((message) => message.isSpam === isSpam)
      .map(({ text }) => scoreText(text));
  const spamScores = scoreMessages(true);
  const hamScores = scoreMessages(false).sort((first, second) => second - first);
  const thresholds = {
    default: 0,
    tuned: hamScores[Math.floor((hamScores.length * MAX_BLOCKED_PERCENT) / 100)]!,
  };
  for (const [name, threshold] of Object.entries(thresholds)) {
    const countBlocked = (scores: number[]): number =>
      scores.filter((score) => score > threshold).length;
    printRate(`${name} threshold: spam caught`, countBlocked(spamScores), spamScores.length);
    printRate(`${name} threshold: ham blocked`, countBlocked(hamScores), hamScores.length);
  }
}

/** The bundled model is trained on every message, so each figure trains a model of its own. */
export default function evaluateMessageClassifier(dataDirectory: string): void {
  const messages = readLabelledMessages(dataDirectory);
  const trainingMessages = messages.filter(({ isHeldOut }) => !isHeldOut);
  printSection(
    'Cross-validation on the training part',
    Array.from({ length: FOLD_COUNT }, (_, index) =>
      predictMessages(trainingMessages, ({ foldIndex }) => foldIndex === index),
    ).flat(),
  );
  printSection(
    'Held-out part',
    predictMessages(messages, ({ isHeldOut }) => isHeldOut),
    HELD_OUT_TARGETS,
  );
  printPeerSection(
    trainingMessages,
    messages.filter((message) => message.isHeldOut && isPublic(message)),
  );
  printSection(
    'Each whole set left out of training',
    SET_NAMES.flatMap((name) => predictMessages(messages, ({ setName }) => setName === name)),
  );
  const { size } = statSync(require.resolve('../../assets/models/spamModel.json'));
  printFigure('Bundled weights', size / 1000, 'KB', { atMost: 300 });
}
