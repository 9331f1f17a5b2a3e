import type { StoreFeature } from '../types';

export const coursesFeature: StoreFeature = {};
