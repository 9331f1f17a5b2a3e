import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CorrectAnswer from './CorrectAnswer';
import LessonHeader from './LessonHeader';
import MessageBubble from './MessageBubble';
import RelatedFeatureButton from './RelatedFeatureButton';
import ScoreSummary from './ScoreSummary';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLessons } from '../../hooks/useLessons';
import { getCourseId, getLessonIds, type LessonId } from '../../services/courses/catalog';
import { findIncompleteLessonId, isPassingScore, scoreQuiz } from '../../services/courses/progress';
import { selectCourseProgress } from '../../store/courses/coursesSlice';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Screen from '../Screen';
import SectionLabel from '../SectionLabel';

type Props = { lessonId: LessonId; selectedIndexes: number[]; onRetry: () => void };

export default function QuizResult({ lessonId, selectedIndexes, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, quiz } = useLessons()[lessonId];
  const progress = useAppSelector(selectCourseProgress);
  const score = scoreQuiz(quiz, selectedIndexes);
  const hasPassed = isPassingScore(score.scorePercent);
  const nextLessonId = findIncompleteLessonId(progress, getLessonIds(getCourseId(lessonId)));
  const missedQuestions = quiz.filter(
    ({ answerIndex }, index) => selectedIndexes[index] !== answerIndex,
  );

  /** Pops the Quiz route and the Lesson route below it. */
  function closeLesson(): void {
    navigation.dispatch(StackActions.pop(2));
  }

  function renderMainAction(): ReactElement {
    if (!hasPassed) {
      return <Button label={t('common.tryAgain')} onPress={onRetry} />;
    }
    if (nextLessonId === null) {
      return <Button label={t('common.done')} onPress={closeLesson} />;
    }
    return (
      <Button
        label={t('courses.result.nextLesson')}
        onPress={() => navigation.navigate('Lesson', { lessonId: nextLessonId }, { pop: true })}
      />
    );
  }

  return (
    <Screen
      header={<LessonHeader icon="close" title={title} onBack={closeLesson} />}
      footer={renderMainAction()}
    >
      <ScoreSummary lessonId={lessonId} score={score} />
      <RelatedFeatureButton lessonId={lessonId} />
      {hasPassed ? (
        <Button variant="outline" icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
      ) : (
        <Button
          variant="outline"
          icon="book-outline"
          label={t('courses.result.readAgain')}
          onPress={() => navigation.goBack()}
        />
      )}
      {missedQuestions.length > 0 && <SectionLabel label={t('courses.result.toRemember')} />}
      {missedQuestions.map((question) => (
        <Card key={question.question}>
          <AppText isBold>{question.question}</AppText>
          {question.message && <MessageBubble message={question.message} />}
          <CorrectAnswer question={question} />
        </Card>
      ))}
    </Screen>
  );
}
