import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { COURSE_IDS } from '../../services/courses/catalog';
import { countCompletedCourses } from '../../services/courses/progress';
import { selectCourseProgress } from '../../store/courses/coursesSlice';
import ListRow from '../ListRow';

export default function CoursesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completedCount = countCompletedCourses(useAppSelector(selectCourseProgress));
  return (
    <ListRow
      icon="school-outline"
      title={t('courses.title')}
      subtitle={t('courses.completedCourses', { completedCount, courseCount: COURSE_IDS.length })}
      onPress={() => navigation.navigate('Courses')}
    />
  );
}
