import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useLessons } from '../../hooks/useLessons';
import { LESSON_IDS } from '../../services/courses/catalog';
import { getCompletion, suggestLessonId } from '../../services/courses/progress';
import { selectCourseProgress } from '../../store/courses/coursesSlice';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ProgressRing from '../ProgressRing';

export default function OverviewCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lessons = useLessons();
  const progress = useAppSelector(selectCourseProgress);
  const { completedCount, lessonCount } = getCompletion(progress, LESSON_IDS);
  const completedFraction = completedCount / lessonCount;
  const progressLabel = t('courses.completedLessons', { completedCount, lessonCount });
  const lessonId = suggestLessonId(progress);
  const hasStarted = Object.keys(progress).length > 0;
  const suggestionLabel = t(hasStarted ? 'courses.overview.upNext' : 'courses.overview.startHere');

  return (
    <Card>
      <View style={styles.summary}>
        <ProgressRing size={76} progress={completedFraction} label={progressLabel}>
          <AppText variant="rowTitle">
            {t('courses.percent', { percent: Math.round(100 * completedFraction) })}
          </AppText>
        </ProgressRing>
        <View style={styles.texts}>
          <AppText variant="label" isMuted>
            {lessonId ? suggestionLabel : t('courses.overview.wellDone')}
          </AppText>
          <AppText variant="heading">
            {lessonId ? lessons[lessonId].title : t('courses.overview.allComplete')}
          </AppText>
          <AppText variant="caption" isMuted>
            {progressLabel}
          </AppText>
        </View>
      </View>
      {lessonId && (
        <Button
          label={t(hasStarted ? 'courses.overview.continue' : 'courses.overview.start')}
          onPress={() => navigation.navigate('Lesson', { lessonId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.large },
  texts: { flexGrow: 1, flexBasis: 150, gap: spacing.tiny },
});
