import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import LessonBody from '../../components/courses/LessonBody';
import LessonHeader from '../../components/courses/LessonHeader';
import RelatedFeatureButton from '../../components/courses/RelatedFeatureButton';
import SafetyBanner from '../../components/courses/SafetyBanner';
import Screen from '../../components/Screen';
import SectionLabel from '../../components/SectionLabel';
import { useLessons } from '../../hooks/useLessons';
import { getCourseId, getLessonIds, type LessonId } from '../../services/courses/catalog';

type Props = StaticScreenProps<{ lessonId: LessonId }>;

export default function LessonScreen({ route }: Props): ReactElement {
  const { lessonId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, body } = useLessons()[lessonId];
  const courseId = getCourseId(lessonId);
  const lessonIds = getLessonIds(courseId);
  const lessonNumber = lessonIds.indexOf(lessonId) + 1;

  return (
    <Screen
      // "Next lesson" reuses this route, and a new key resets the scroll offset.
      key={lessonId}
      header={
        <LessonHeader
          icon="arrow-back"
          title={t(`courses.catalog.${courseId}.title`)}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <Button
          label={t('courses.lesson.startQuiz')}
          onPress={() => navigation.navigate('Quiz', { lessonId })}
        />
      }
    >
      <SectionLabel
        label={t('courses.lesson.position', { lessonNumber, lessonCount: lessonIds.length })}
      />
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {courseId === 'stalkerware' && <SafetyBanner />}
      <LessonBody markdown={body} />
      <RelatedFeatureButton lessonId={lessonId} />
    </Screen>
  );
}
