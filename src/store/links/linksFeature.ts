import type { StoreFeature } from '../types';

export const linksFeature: StoreFeature = {};
