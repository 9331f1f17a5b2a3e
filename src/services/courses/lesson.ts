import type { LessonId } from './catalog';

export const LESSON_LANGUAGES = ['en', 'hi'] as const;

export type LessonLanguage = (typeof LESSON_LANGUAGES)[number];

export interface QuizOption {
  text: string;
  explanation: string;
}

export interface QuizMessage {
  sender: string;
  text: string;
}

export interface QuizQuestion {
  question: string;
  /** The text message that the question is about. */
  message: QuizMessage | null;
  options: QuizOption[];
  answerIndex: number;
}

export interface Lesson {
  title: string;
  /** Markdown. */
  body: string;
  quiz: QuizQuestion[];
}

export type LessonsById = Record<LessonId, Lesson>;
