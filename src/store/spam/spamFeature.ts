import type { StoreFeature } from '../types';

export const spamFeature: StoreFeature = {};
