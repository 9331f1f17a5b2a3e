import { base64 } from '@scure/base';

import type { FeatureGroup } from './messageFeatures';

/** Weights are quantized to one byte: the real weight is `weight * weightScale`. */
export interface LinearModel {
  bias: number;
  weightScale: number;
  weights: Int8Array;
}

/** Each linear model separates its class from all other messages. */
export interface SpamModel {
  spam: LinearModel;
  /** Real notices from businesses, which share most of their wording with the scams that copy them. */
  notice: LinearModel;
}

/** `weights` is Base64. */
export type StoredLinearModel = Omit<LinearModel, 'weights'> & { weights: string };
/** The content of `assets/models/spamModel.json`. */
export type StoredSpamModel = Record<keyof SpamModel, StoredLinearModel>;

let bundledModel: SpamModel | undefined;

function decodeModel(stored: StoredLinearModel): LinearModel {
  return { ...stored, weights: new Int8Array(base64.decode(stored.weights)) };
}

export function getBundledModel(): SpamModel {
  if (bundledModel === undefined) {
    const { spam, notice } = require('../../../assets/models/spamModel.json') as StoredSpamModel;
    bundledModel = { spam: decodeModel(spam), notice: decodeModel(notice) };
  }
  return bundledModel;
}

/** Returns about 1 or more for a typical message of the model's class, and -1 or less for another. */
export function scoreFeatures(
  { bias, weightScale, weights }: LinearModel,
  groups: FeatureGroup[],
): number {
  let score = bias;
  for (const { buckets, value } of groups) {
    score += weightScale * value * buckets.reduce((sum, bucket) => sum + weights[bucket]!, 0);
  }
  return score;
}
