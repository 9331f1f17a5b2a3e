import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import CorrectAnswer from './CorrectAnswer';
import type { QuizQuestion } from '../../services/courses/lesson';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';

type Props = { question: QuizQuestion; selectedIndex: number };

export default function AnswerFeedback({ question, selectedIndex }: Props): ReactElement {
  const { t } = useTranslation();
  const isCorrect = selectedIndex === question.answerIndex;
  const verdict = t(isCorrect ? 'courses.quiz.correct' : 'courses.quiz.incorrect');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(verdict);
  }, [verdict]);

  return (
    <>
      <View accessible style={styles.texts}>
        <AppText variant="heading" tone={isCorrect ? 'safe' : 'dangerous'}>
          {verdict}
        </AppText>
        <AppText variant="smallBody" isMuted>
          {question.options[selectedIndex]?.explanation}
        </AppText>
      </View>
      {!isCorrect && <CorrectAnswer question={question} />}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.tiny },
});
