import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CourseCard from '../../components/courses/CourseCard';
import OverviewCard from '../../components/courses/OverviewCard';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionLabel from '../../components/SectionLabel';
import { COURSE_IDS } from '../../services/courses/catalog';

export default function CoursesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('courses.title')}
          subtitle={t('courses.subtitle')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <OverviewCard />
      <SectionLabel label={t('courses.allCourses')} />
      {COURSE_IDS.map((courseId) => (
        <CourseCard key={courseId} courseId={courseId} />
      ))}
    </Screen>
  );
}
