import { MODEL_LABELLED_SET_NAME, type LabelledMessage } from './labelledMessages';
import { BUCKET_COUNT, extractFeatures } from '../../src/services/spam/messageFeatures';
import { parseMessage } from '../../src/services/spam/parsedMessage';
import { isServiceMessage } from '../../src/services/spam/serviceMessages';
import type { SpamModel } from '../../src/services/spam/spamModel';
import { findWarningSigns } from '../../src/services/spam/warningSigns';

const EPOCH_COUNT = 15;
/** A feature of fewer messages, such as a person's name, gets no weight. */
const MIN_MESSAGE_COUNT = 3;
/** Brings the inverse document frequency of a typical feature to about 1. */
const RARITY_DIVISOR = 4;
const DEFAULT_ERROR_COST = 1;
/** `imc25` holds most of the spam, and many real alerts that were reported by mistake. */
const ERROR_COSTS: Partial<Record<string, number>> = { imc25: 0.4, [MODEL_LABELLED_SET_NAME]: 2 };
const MAX_QUANTIZED_WEIGHT = 127;

export type TrainingMessage = Pick<LabelledMessage, 'setName' | 'text' | 'isSpam'>;

interface Example {
  features: { bucket: number; value: number }[];
  label: 1 | -1;
  errorCost: number;
}

function createExamples(messages: TrainingMessage[]): Example[] {
  return messages.flatMap(({ setName, text, isSpam }) => {
    const message = parseMessage(text);
    const signs = findWarningSigns(message);
    // Such a message is never blocked, so its spam label would only teach that real alerts are spam.
    if (isSpam && isServiceMessage(message, signs)) {
      return [];
    }
    return {
      features: extractFeatures(message, signs).flatMap(({ buckets, value }) =>
        buckets.map((bucket) => ({ bucket, value })),
      ),
      label: isSpam ? 1 : -1,
      errorCost: ERROR_COSTS[setName] ?? DEFAULT_ERROR_COST,
    };
  });
}

/** Returns the scaled inverse document frequency of each bucket. */
function measureRarities(examples: Example[]): Float64Array {
  const messageCounts = new Float64Array(BUCKET_COUNT);
  for (const { features } of examples) {
    for (const bucket of new Set(features.map((feature) => feature.bucket))) {
      messageCounts[bucket]! += 1;
    }
  }
  return messageCounts.map((messageCount) =>
    messageCount < MIN_MESSAGE_COUNT
      ? 0
      : Math.log(examples.length / messageCount) / RARITY_DIVISOR,
  );
}

/** Fits a linear SVM with squared hinge loss by dual coordinate descent, in the given order. */
function fitSvm(examples: Example[]): { bias: number; weights: Float64Array } {
  const weights = new Float64Array(BUCKET_COUNT);
  const multipliers = new Float64Array(examples.length);
  let bias = 0;
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    examples.forEach(({ features, label, errorCost }, index) => {
      const diagonal = 1 / (2 * errorCost);
      let score = bias;
      let curvature = 1 + diagonal;
      for (const { bucket, value } of features) {
        score += weights[bucket]! * value;
        curvature += value * value;
      }
      const gradient = label * score - 1 + diagonal * multipliers[index]!;
      const step = Math.max(-multipliers[index]!, -gradient / curvature);
      multipliers[index]! += step;
      bias += step * label;
      for (const { bucket, value } of features) {
        weights[bucket]! += step * label * value;
      }
    });
  }
  return { bias, weights };
}

/** Deterministic: the same messages in the same order give the same model. */
export function trainModel(messages: TrainingMessage[]): SpamModel {
  const examples = createExamples(messages);
  const rarities = measureRarities(examples);
  for (const feature of examples.flatMap(({ features }) => features)) {
    feature.value *= rarities[feature.bucket]!;
  }
  const fitted = fitSvm(examples);
  // With the rarity folded into each weight, the app needs no second table.
  const weights = fitted.weights.map((weight, bucket) => weight * rarities[bucket]!);
  const maxWeight = weights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0);
  const weightScale = Math.fround(maxWeight / MAX_QUANTIZED_WEIGHT);
  return {
    bias: Math.fround(fitted.bias),
    weightScale,
    weights: Int8Array.from(weights, (weight) => Math.round(weight / weightScale)),
  };
}
