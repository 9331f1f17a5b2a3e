import type { StoreFeature } from '../types';

export const intrudersFeature: StoreFeature = {};
