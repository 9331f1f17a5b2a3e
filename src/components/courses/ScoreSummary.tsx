import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { usePalette } from '../../hooks/usePalette';
import { getCourseId, getLessonIds, type LessonId } from '../../services/courses/catalog';
import {
  getCompletion,
  isPassingScore,
  PASSING_SCORE_PERCENT,
  type QuizScore,
} from '../../services/courses/progress';
import { selectCourseProgress } from '../../store/courses/coursesSlice';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Hero from '../Hero';
import ProgressRing from '../ProgressRing';

type Props = { lessonId: LessonId; score: QuizScore };

export default function ScoreSummary({ lessonId, score }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const progress = useAppSelector(selectCourseProgress);
  const { correctCount, questionCount, scorePercent } = score;
  const { completedCount, lessonCount, isComplete } = getCompletion(
    progress,
    getLessonIds(getCourseId(lessonId)),
  );
  const hasPassed = isPassingScore(scorePercent);
  const passedTitle = t(
    isComplete ? 'courses.result.courseComplete' : 'courses.result.lessonComplete',
  );
  const scoreLabel = t('courses.result.score', { correctCount, questionCount });

  function getMessage(): string {
    const bestScorePercent = progress[lessonId]?.bestScorePercent ?? scorePercent;
    if (!isPassingScore(bestScorePercent)) {
      return t('courses.result.failedMessage', { percent: PASSING_SCORE_PERCENT });
    }
    if (bestScorePercent > scorePercent) {
      return t('courses.result.bestScoreKept', { percent: bestScorePercent });
    }
    return t('courses.result.passedMessage', { completedCount, lessonCount });
  }

  return (
    <View style={styles.summary}>
      <Hero
        title={hasPassed ? passedTitle : t('courses.result.failed')}
        message={getMessage()}
        illustration={
          <ProgressRing
            size={148}
            progress={scorePercent / 100}
            color={hasPassed ? palette.accent : palette.tones.unknown.graphic}
            label={scoreLabel}
          >
            <AppText variant="display" isLatin>
              {t('courses.percent', { percent: scorePercent })}
            </AppText>
            <AppText variant="caption" isMuted>
              {scoreLabel}
            </AppText>
          </ProgressRing>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.medium },
});
