import type { StoreFeature } from '../types';

export const scanFeature: StoreFeature = {};
