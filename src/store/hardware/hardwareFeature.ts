import type { StoreFeature } from '../types';

export const hardwareFeature: StoreFeature = {};
