import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QuizQuestion } from '../../services/courses/lesson';
import AppText from '../AppText';

type Props = { question: QuizQuestion };

export default function CorrectAnswer({ question }: Props): ReactElement | null {
  const { t } = useTranslation();
  const option = question.options[question.answerIndex];
  if (!option) {
    return null;
  }
  return (
    <View accessible>
      <AppText variant="smallBody" tone="safe" isBold>
        {t('courses.quiz.correctOption', { text: option.text })}
      </AppText>
      <AppText variant="smallBody" isMuted>
        {option.explanation}
      </AppText>
    </View>
  );
}
