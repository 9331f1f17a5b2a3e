import { z } from 'zod';

import { COURSE_IDS, getLessonIds, LESSON_IDS, type CourseId, type LessonId } from './catalog';
import type { QuizQuestion } from './lesson';

export const PASSING_SCORE_PERCENT = 70;

/** Keys are any string, so that removing a lesson leaves the stored progress readable. */
export const progressSchema = z.record(
  z.string(),
  z.object({ bestScorePercent: z.int().min(0).max(100), completedAtMs: z.number().nullable() }),
);

export type ProgressByLesson = z.infer<typeof progressSchema>;

export interface QuizScore {
  correctCount: number;
  questionCount: number;
  scorePercent: number;
}

export interface Completion {
  completedCount: number;
  lessonCount: number;
  isComplete: boolean;
}

export function scoreQuiz(quiz: QuizQuestion[], selectedIndexes: number[]): QuizScore {
  const correctCount = quiz.filter(
    ({ answerIndex }, questionIndex) => selectedIndexes[questionIndex] === answerIndex,
  ).length;
  const scorePercent = Math.floor((100 * correctCount) / quiz.length);
  return { correctCount, questionCount: quiz.length, scorePercent };
}

export function isPassingScore(scorePercent: number): boolean {
  return scorePercent >= PASSING_SCORE_PERCENT;
}

export function isLessonComplete(progress: ProgressByLesson, lessonId: LessonId): boolean {
  return isPassingScore(progress[lessonId]?.bestScorePercent ?? 0);
}

export function getCompletion(
  progress: ProgressByLesson,
  lessonIds: readonly LessonId[],
): Completion {
  const completedCount = lessonIds.filter((id) => isLessonComplete(progress, id)).length;
  const lessonCount = lessonIds.length;
  return { completedCount, lessonCount, isComplete: completedCount === lessonCount };
}

export function countCompletedCourses(progress: ProgressByLesson): number {
  return COURSE_IDS.filter((id) => getCompletion(progress, getLessonIds(id)).isComplete).length;
}

export function findIncompleteLessonId(
  progress: ProgressByLesson,
  lessonIds: readonly LessonId[],
): LessonId | null {
  return lessonIds.find((id) => !isLessonComplete(progress, id)) ?? null;
}

export function isCourseStarted(progress: ProgressByLesson, courseId: CourseId): boolean {
  return getLessonIds(courseId).some((id) => id in progress);
}

/** Returns the first incomplete lesson, preferring started courses; null when all are complete. */
export function suggestLessonId(progress: ProgressByLesson): LessonId | null {
  const startedCourseIds = COURSE_IDS.filter((id) => isCourseStarted(progress, id));
  return (
    findIncompleteLessonId(progress, startedCourseIds.flatMap(getLessonIds)) ??
    findIncompleteLessonId(progress, LESSON_IDS)
  );
}
