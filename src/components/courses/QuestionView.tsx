import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import AnswerFeedback from './AnswerFeedback';
import AnswerOption, { type OptionStatus } from './AnswerOption';
import MessageBubble from './MessageBubble';
import type { QuizQuestion } from '../../services/courses/lesson';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';

type Props = {
  lessonTitle: string;
  question: QuizQuestion;
  /** Null until the question is answered. */
  selectedIndex: number | null;
  nextLabel: string;
  onSelect: (optionIndex: number) => void;
  onNext: () => void;
};

export default function QuestionView({
  lessonTitle,
  question,
  selectedIndex,
  nextLabel,
  onSelect,
  onNext,
}: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  function getOptionStatus(optionIndex: number): OptionStatus {
    if (selectedIndex === null) {
      return 'selectable';
    }
    if (optionIndex === question.answerIndex) {
      return 'correct';
    }
    return optionIndex === selectedIndex ? 'incorrect' : 'unselected';
  }

  // On a small screen or with large text, the feedback appears below the viewport.
  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollView ref={scrollViewRef} tabIndex={0} contentContainerStyle={styles.content}>
      <View style={styles.titles}>
        <AppText variant="label" isMuted>
          {lessonTitle}
        </AppText>
        <AppText role="heading" variant="smallTitle">
          {question.question}
        </AppText>
      </View>
      {question.message && <MessageBubble message={question.message} />}
      <View style={styles.options}>
        {question.options.map(({ text }, optionIndex) => (
          <AnswerOption
            key={text}
            text={text}
            status={getOptionStatus(optionIndex)}
            onPress={() => onSelect(optionIndex)}
          />
        ))}
      </View>
      {selectedIndex !== null && (
        <Card onLayout={scrollToFeedback}>
          <AnswerFeedback question={question} selectedIndex={selectedIndex} />
          <Button label={nextLabel} onPress={onNext} />
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.medium, paddingBottom: spacing.medium },
  titles: { gap: spacing.small, marginTop: spacing.small },
  options: { flexGrow: 1, gap: spacing.medium, marginTop: spacing.medium },
});
