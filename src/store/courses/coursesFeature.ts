import { courseProgressLoaded, selectCourseProgress } from './coursesSlice';
import { progressSchema } from '../../services/courses/progress';
import { definePersistedSlice } from '../persistence/persistedSlice';
import type { StoreFeature } from '../types';

export const coursesFeature: StoreFeature = {
  persistedSlices: [
    definePersistedSlice({
      name: 'courses',
      version: 1,
      schema: progressSchema,
      selectData: selectCourseProgress,
      createLoadedAction: courseProgressLoaded,
    }),
  ],
};
