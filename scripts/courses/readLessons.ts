import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseLesson } from './parseLesson';
import { LESSON_IDS } from '../../src/services/courses/catalog';
import type { Lesson, LessonLanguage, LessonsById } from '../../src/services/courses/lesson';

export const COURSES_DIRECTORY = path.join(__dirname, '../../assets/courses');

function readLesson(filePath: string): Lesson {
  try {
    return parseLesson(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`${filePath}: ${String(error)}`, { cause: error });
  }
}

export function readLessons(language: LessonLanguage): LessonsById {
  const entries = LESSON_IDS.map((lessonId) => [
    lessonId,
    readLesson(path.join(COURSES_DIRECTORY, language, `${lessonId}.md`)),
  ]);
  return Object.fromEntries(entries) as LessonsById;
}
