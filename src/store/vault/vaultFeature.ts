import type { StoreFeature } from '../types';

export const vaultFeature: StoreFeature = {};
