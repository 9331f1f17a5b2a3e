import type { QuizQuestion } from '../../src/services/courses/lesson';

/** Returns the correct option of `question`, or its first incorrect one. */
export function getOption(question: QuizQuestion, isCorrect: boolean) {
  const { options, answerIndex } = question;
  const option = isCorrect
    ? options[answerIndex]
    : options.find((_option, index) => index !== answerIndex);
  if (!option) {
    throw new RangeError(
      `question "${question.question}" has no option with isCorrect ${isCorrect}`,
    );
  }
  return option;
}
