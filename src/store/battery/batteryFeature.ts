import type { StoreFeature } from '../types';

export const batteryFeature: StoreFeature = {};
