import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { getLessonIds, type CourseId } from '../../services/courses/catalog';
import { getCompletion } from '../../services/courses/progress';
import { selectCourseProgress } from '../../store/courses/coursesSlice';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Badge from '../Badge';
import ProgressBar from '../ProgressBar';

type Props = { courseId: CourseId };

export default function CourseProgress({ courseId }: Props): ReactElement {
  const { t } = useTranslation();
  const progress = useAppSelector(selectCourseProgress);
  const { completedCount, lessonCount, isComplete } = getCompletion(
    progress,
    getLessonIds(courseId),
  );
  const label = t('courses.completedLessons', { completedCount, lessonCount });
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar progress={completedCount / lessonCount} label={label} />
      </View>
      {isComplete ? (
        <Badge tone="safe" label={t('courses.completed')} />
      ) : (
        <AppText variant="caption" isMuted>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.medium },
  bar: { flexGrow: 1, flexBasis: 100 },
});
