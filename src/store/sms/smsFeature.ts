import type { StoreFeature } from '../types';

export const smsFeature: StoreFeature = {};
