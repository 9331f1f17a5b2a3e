import { useTranslation } from 'react-i18next';

import type { LessonsById } from '../services/courses/lesson';
import { loadLessons } from '../services/courses/loadLessons';

/** Returns the lessons in the app's language. The first call for a language loads its text. */
export function useLessons(): LessonsById {
  const { i18n } = useTranslation();
  return loadLessons(i18n.language);
}
