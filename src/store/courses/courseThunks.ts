import { quizFinished } from './coursesSlice';
import type { LessonId } from '../../services/courses/catalog';
import type { AppThunk } from '../types';

export function finishQuiz(lessonId: LessonId, scorePercent: number): AppThunk {
  return (dispatch, _getState, { ports }) => {
    dispatch(quizFinished({ lessonId, scorePercent, finishedAtMs: ports.clock.getWallTimeMs() }));
  };
}
