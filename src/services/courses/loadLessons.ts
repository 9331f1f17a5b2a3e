import { LESSON_LANGUAGES, type LessonLanguage, type LessonsById } from './lesson';

const LESSON_LOADERS: Record<LessonLanguage, () => LessonsById> = {
  en: () => require('../../../assets/generated/lessons.en.json') as LessonsById,
  hi: () => require('../../../assets/generated/lessons.hi.json') as LessonsById,
};

/** Returns the English lessons when `language` has no translation. */
export function loadLessons(language: string): LessonsById {
  return LESSON_LOADERS[LESSON_LANGUAGES.find((code) => code === language) ?? 'en']();
}
