import type { StoreFeature } from '../types';

export const appLockFeature: StoreFeature = {};
