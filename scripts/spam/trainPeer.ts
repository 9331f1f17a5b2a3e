import createClassifier from 'wink-naive-bayes-text-classifier';

import type { TrainingMessage } from './trainModel';

export const PEER_NAME = 'wink naive Bayes';

/** Returns a function that gives the log odds that a text is spam. Runs on Node and on Hermes. */
export function trainPeer(messages: TrainingMessage[]): (text: string) => number {
  const classifier = createClassifier();
  classifier.definePrepTasks([(text) => text.toLowerCase().match(/\w+/g) ?? []]);
  classifier.defineConfig({ considerOnlyPresence: true, smoothingFactor: 0.5 });
  for (const { text, isSpam } of messages) {
    classifier.learn(text, isSpam ? 'spam' : 'ham');
  }
  classifier.consolidate();
  return (text) => classifier.computeOdds(text).find(([label]) => label === 'spam')?.[1] ?? 0;
}
