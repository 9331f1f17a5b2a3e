import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/ConfirmDialog';
import QuestionView from '../../components/courses/QuestionView';
import QuizResult from '../../components/courses/QuizResult';
import Screen from '../../components/Screen';
import StepHeader from '../../components/StepHeader';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLessons } from '../../hooks/useLessons';
import { usePorts } from '../../hooks/usePorts';
import type { LessonId } from '../../services/courses/catalog';
import { scoreQuiz } from '../../services/courses/progress';
import { finishQuiz } from '../../store/courses/courseThunks';

type Props = StaticScreenProps<{ lessonId: LessonId }>;

export default function QuizScreen({ route }: Props): ReactElement {
  const { lessonId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { haptics } = usePorts();
  const { title, quiz } = useLessons()[lessonId];
  const [questionIndex, setQuestionIndex] = useState(0);
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const question = quiz[questionIndex];

  const hasUnsavedAnswers = selectedIndexes.length > 0 && selectedIndexes.length < quiz.length;
  usePreventRemove(hasUnsavedAnswers, ({ data }) => setLeaveAction(data.action));

  function selectOption(optionIndex: number): void {
    const updatedIndexes = [...selectedIndexes, optionIndex];
    setSelectedIndexes(updatedIndexes);
    haptics.playFeedback(optionIndex === question?.answerIndex ? 'success' : 'error');
    if (updatedIndexes.length === quiz.length) {
      dispatch(finishQuiz(lessonId, scoreQuiz(quiz, updatedIndexes).scorePercent));
    }
  }

  function restartQuiz(): void {
    setSelectedIndexes([]);
    setQuestionIndex(0);
  }

  function leaveQuiz(): void {
    setLeaveAction(null);
    if (leaveAction) {
      navigation.dispatch(leaveAction);
    }
  }

  if (!question) {
    return (
      <QuizResult lessonId={lessonId} selectedIndexes={selectedIndexes} onRetry={restartQuiz} />
    );
  }

  const isLastQuestion = questionIndex === quiz.length - 1;
  return (
    <Screen
      isScrollable={false}
      header={
        <StepHeader
          icon="close"
          stepNumber={questionIndex + 1}
          stepCount={quiz.length}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <QuestionView
        key={questionIndex}
        lessonTitle={title}
        question={question}
        selectedIndex={selectedIndexes[questionIndex] ?? null}
        nextLabel={t(isLastQuestion ? 'courses.quiz.seeResult' : 'courses.quiz.next')}
        onSelect={selectOption}
        onNext={() => setQuestionIndex(questionIndex + 1)}
      />
      <ConfirmDialog
        isVisible={leaveAction !== null}
        icon="exit-outline"
        title={t('courses.quiz.leaveTitle')}
        message={t('courses.quiz.leaveMessage')}
        confirmLabel={t('courses.quiz.leave')}
        cancelLabel={t('courses.quiz.stay')}
        onConfirm={leaveQuiz}
        onCancel={() => setLeaveAction(null)}
      />
    </Screen>
  );
}
