import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LessonId } from '../../services/courses/catalog';
import { isPassingScore, type ProgressByLesson } from '../../services/courses/progress';

interface QuizAttempt {
  lessonId: LessonId;
  scorePercent: number;
  finishedAtMs: number;
}

const initialState: ProgressByLesson = {};

export const coursesSlice = createSlice({
  name: 'courses',
  initialState,
  reducers: {
    courseProgressLoaded: (_state, action: PayloadAction<ProgressByLesson>) => action.payload,
    quizFinished(state, action: PayloadAction<QuizAttempt>) {
      const { lessonId, scorePercent, finishedAtMs } = action.payload;
      const progress = state[lessonId] ?? { bestScorePercent: 0, completedAtMs: null };
      progress.bestScorePercent = Math.max(progress.bestScorePercent, scorePercent);
      if (isPassingScore(scorePercent)) {
        progress.completedAtMs ??= finishedAtMs;
      }
      state[lessonId] = progress;
    },
  },
  selectors: { selectCourseProgress: (state) => state },
});

export const { courseProgressLoaded, quizFinished } = coursesSlice.actions;
export const { selectCourseProgress } = coursesSlice.selectors;
