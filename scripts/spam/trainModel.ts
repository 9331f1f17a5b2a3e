import { MODEL_LABELLED_SET_NAME, type LabelledMessage } from './labelledMessages';
import { BUCKET_COUNT, extractFeatures } from '../../src/services/spam/messageFeatures';
import { parseMessage } from '../../src/services/spam/parsedMessage';
import { isServiceMessage } from '../../src/services/spam/serviceMessages';
import type { LinearModel, SpamModel } from '../../src/services/spam/spamModel';
import { findWarningSigns } from '../../src/services/spam/warningSigns';

const EPOCH_COUNT = 10;
/** A feature of fewer messages, such as a person's name, gets no weight. */
const MIN_MESSAGE_COUNT = 3;
/** Brings the inverse document frequency of a typical feature to about 1. */
const IDF_DIVISOR = 4;
/** The SVM's C. A low one for spam blocks fewer personal messages from unseen sources. */
const ERROR_COSTS: Record<keyof SpamModel, number> = { spam: 0.15, notice: 1 };
const MODEL_LABELLED_SAMPLE_WEIGHT = 2;
/** The premium-rate spam and advertisements of these sets are rare beside the scams of `imc25`. */
const RARE_SPAM_SET_NAMES = ['uci', 'mishra_soni'];
const RARE_SPAM_SAMPLE_WEIGHT = 6;
const MAX_QUANTIZED_WEIGHT = 127;

export type TrainingMessage = Pick<LabelledMessage, 'setName' | 'text' | 'isSpam' | 'isNotice'>;

interface Example {
  features: { bucket: number; value: number }[];
  labels: Record<keyof SpamModel, 1 | -1>;
  sampleWeight: number;
}

function getSampleWeight(setName: string, isSpam: boolean): number {
  if (setName === MODEL_LABELLED_SET_NAME) {
    return MODEL_LABELLED_SAMPLE_WEIGHT;
  }
  return isSpam && RARE_SPAM_SET_NAMES.includes(setName) ? RARE_SPAM_SAMPLE_WEIGHT : 1;
}

function createExamples(messages: TrainingMessage[]): Example[] {
  return messages.flatMap(({ setName, text, isSpam, isNotice }) => {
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
      labels: { spam: isSpam ? 1 : -1, notice: isNotice ? 1 : -1 },
      sampleWeight: getSampleWeight(setName, isSpam),
    };
  });
}

/** Returns the scaled inverse document frequency of each bucket. */
function computeIdfWeights(examples: Example[]): Float64Array {
  const messageCounts = new Float64Array(BUCKET_COUNT);
  for (const { features } of examples) {
    for (const bucket of new Set(features.map((feature) => feature.bucket))) {
      messageCounts[bucket]! += 1;
    }
  }
  return messageCounts.map((messageCount) =>
    messageCount < MIN_MESSAGE_COUNT ? 0 : Math.log(examples.length / messageCount) / IDF_DIVISOR,
  );
}

/** Fits a linear SVM with squared hinge loss by dual coordinate descent, in the given order. */
function fitSvm(
  examples: Example[],
  className: keyof SpamModel,
): { bias: number; weights: Float64Array } {
  const weights = new Float64Array(BUCKET_COUNT);
  const multipliers = new Float64Array(examples.length);
  let bias = 0;
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    examples.forEach(({ features, labels, sampleWeight }, index) => {
      const label = labels[className];
      const diagonal = 1 / (2 * ERROR_COSTS[className] * sampleWeight);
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

function quantizeModel(bias: number, weights: Float64Array): LinearModel {
  const maxWeight = weights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0);
  const weightScale = Math.fround(maxWeight / MAX_QUANTIZED_WEIGHT);
  return {
    bias: Math.fround(bias),
    weightScale,
    weights: Int8Array.from(weights, (weight) => Math.round(weight / weightScale)),
  };
}

/** Deterministic: the same messages in the same order give the same model. */
export function trainModel(messages: TrainingMessage[]): SpamModel {
  const examples = createExamples(messages);
  const idfWeights = computeIdfWeights(examples);
  for (const feature of examples.flatMap(({ features }) => features)) {
    feature.value *= idfWeights[feature.bucket]!;
  }

  function trainClass(className: keyof SpamModel): LinearModel {
    const { bias, weights } = fitSvm(examples, className);
    // With the IDF folded into each weight, the app needs no second table.
    return quantizeModel(
      bias,
      weights.map((weight, bucket) => weight * idfWeights[bucket]!),
    );
  }

  return { spam: trainClass('spam'), notice: trainClass('notice') };
}
