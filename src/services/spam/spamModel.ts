import { base64 } from '@scure/base';

import type { FeatureGroup } from './messageFeatures';

/** A linear model. Weights are quantized to one byte: the real weight is `weight * weightScale`. */
export interface SpamModel {
  bias: number;
  weightScale: number;
  weights: Int8Array;
}

/** The content of `assets/models/spamModel.json`, whose weights are Base64. */
export type StoredSpamModel = Omit<SpamModel, 'weights'> & { weights: string };

let bundledModel: SpamModel | undefined;

export function getBundledModel(): SpamModel {
  if (bundledModel === undefined) {
    const stored = require('../../../assets/models/spamModel.json') as StoredSpamModel;
    bundledModel = { ...stored, weights: new Int8Array(base64.decode(stored.weights)) };
  }
  return bundledModel;
}

/** Returns about -1 or less for typical ham, and about 1 or more for typical spam. */
export function scoreFeatures(
  { bias, weightScale, weights }: SpamModel,
  groups: FeatureGroup[],
): number {
  let score = bias;
  for (const { buckets, value } of groups) {
    score += weightScale * value * buckets.reduce((sum, bucket) => sum + weights[bucket]!, 0);
  }
  return score;
}
