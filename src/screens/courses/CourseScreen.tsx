import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { COURSE_ICONS } from '../../components/courses/courseIcons';
import CourseProgress from '../../components/courses/CourseProgress';
import LessonHeader from '../../components/courses/LessonHeader';
import LessonRow from '../../components/courses/LessonRow';
import SafetyBanner from '../../components/courses/SafetyBanner';
import IconTile from '../../components/IconTile';
import ListGroup from '../../components/ListGroup';
import Screen from '../../components/Screen';
import SectionLabel from '../../components/SectionLabel';
import { useAppSelector } from '../../hooks/useAppStore';
import { getLessonIds, type CourseId } from '../../services/courses/catalog';
import {
  findIncompleteLessonId,
  isCourseStarted,
  PASSING_SCORE_PERCENT,
} from '../../services/courses/progress';
import { selectCourseProgress } from '../../store/courses/coursesSlice';

type Props = StaticScreenProps<{ courseId: CourseId }>;

export default function CourseScreen({ route }: Props): ReactElement {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useAppSelector(selectCourseProgress);
  const lessonIds = getLessonIds(courseId);
  const nextLessonId = findIncompleteLessonId(progress, lessonIds);
  const isStarted = isCourseStarted(progress, courseId);

  return (
    <Screen
      header={
        <LessonHeader
          icon="arrow-back"
          title={t('courses.title')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        nextLessonId && (
          <Button
            label={t(isStarted ? 'courses.continueCourse' : 'courses.startCourse')}
            onPress={() => navigation.navigate('Lesson', { lessonId: nextLessonId })}
          />
        )
      }
    >
      <Card>
        <IconTile icon={COURSE_ICONS[courseId]} size={52} />
        <View>
          <AppText role="heading" variant="smallTitle">
            {t(`courses.catalog.${courseId}.title`)}
          </AppText>
          <AppText variant="smallBody" isMuted>
            {t(`courses.catalog.${courseId}.summary`)}
          </AppText>
        </View>
        <CourseProgress courseId={courseId} />
      </Card>
      {courseId === 'stalkerware' && <SafetyBanner />}
      <SectionLabel label={t('courses.lessons')} />
      <ListGroup>
        {lessonIds.map((lessonId) => (
          <LessonRow key={lessonId} lessonId={lessonId} />
        ))}
      </ListGroup>
      <AppText variant="caption" isMuted isCentered>
        {t('courses.passHint', { percent: PASSING_SCORE_PERCENT })}
      </AppText>
    </Screen>
  );
}
