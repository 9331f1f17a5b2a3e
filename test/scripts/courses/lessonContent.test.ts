import { readdirSync } from 'node:fs';
import path from 'node:path';

import { COURSES_DIRECTORY, readLessons } from '../../../scripts/courses/readLessons';
import { LESSON_IDS } from '../../../src/services/courses/catalog';
import {
  LESSON_LANGUAGES,
  type Lesson,
  type QuizQuestion,
} from '../../../src/services/courses/lesson';
import { loadLessons } from '../../../src/services/courses/loadLessons';
import { isPassingScore, scoreQuiz } from '../../../src/services/courses/progress';

/** Random guessing scores 33 %. */
const MAX_GUESSING_SCORE_PERCENT = 40;
const WORDS_PER_MINUTE = 200;

type GuessingStrategy = (question: QuizQuestion) => number;

function createLengthStrategy(lengthRank: number): GuessingStrategy {
  return ({ options }) => {
    const sortedOptions = [...options].sort((left, right) => left.text.length - right.text.length);
    return options.findIndex((option) => option === sortedOptions[lengthRank]);
  };
}

const GUESSING_STRATEGIES: [string, GuessingStrategy][] = [
  ['first', () => 0],
  ['second', () => 1],
  ['third', () => 2],
  ['shortest', createLengthStrategy(0)],
  ['median-length', createLengthStrategy(1)],
  ['longest', createLengthStrategy(2)],
];

function scoreStrategy(quiz: QuizQuestion[], strategy: GuessingStrategy) {
  return scoreQuiz(quiz, quiz.map(strategy)).scorePercent;
}

/** Counts the words that a reader sees when every answer is correct. */
function countWords({ body, quiz }: Lesson) {
  const quizTexts = quiz.flatMap(({ question, message, options, answerIndex }) => [
    question,
    message?.text,
    ...options.map(({ text }) => text),
    options[answerIndex]?.explanation,
  ]);
  return [body, ...quizTexts].join(' ').split(/\s+/).length;
}

function getStructure({ body, quiz }: Lesson) {
  return {
    blockMarkers: body.match(/^(##|-|>|\d\.) /gm),
    quiz: quiz.map(({ answerIndex, message }) => ({ answerIndex, hasMessage: message !== null })),
  };
}

describe.each(LESSON_LANGUAGES)('the lessons in %s', (language) => {
  const lessons = readLessons(language);
  const questions = Object.values(lessons).flatMap(({ quiz }) => quiz);

  it('have no file outside the catalog', () => {
    const fileNames = readdirSync(path.join(COURSES_DIRECTORY, language));

    expect(fileNames.sort()).toEqual(LESSON_IDS.map((id) => `${id}.md`).sort());
  });

  it('equal the output of npm run courses:build', () => {
    expect(loadLessons(language)).toEqual(lessons);
  });

  it.each(LESSON_IDS)('take about three minutes for %s', (lessonId) => {
    expect(Math.round(countWords(lessons[lessonId]) / WORDS_PER_MINUTE)).toBe(3);
  });

  it('have 90 distinct questions', () => {
    expect(new Set(questions.map(({ question }) => question)).size).toBe(90);
  });

  it('repeat no option within a question', () => {
    const invalidQuestions = questions.filter(
      ({ options }) => new Set(options.map(({ text }) => text)).size < options.length,
    );

    expect(invalidQuestions).toEqual([]);
  });

  it('have a distinct explanation for every option', () => {
    const explanations = questions.flatMap(({ options }) =>
      options.map(({ explanation }) => explanation),
    );

    expect(new Set(explanations).size).toBe(explanations.length);
  });

  describe.each(GUESSING_STRATEGIES)('always choosing the %s option', (_name, strategy) => {
    it('scores close to chance', () => {
      expect(scoreStrategy(questions, strategy)).toBeLessThanOrEqual(MAX_GUESSING_SCORE_PERCENT);
    });

    it('passes no lesson', () => {
      expect(
        LESSON_IDS.filter((id) => isPassingScore(scoreStrategy(lessons[id].quiz, strategy))),
      ).toEqual([]);
    });
  });
});

describe('the Hindi translation', () => {
  const englishLessons = readLessons('en');
  const hindiLessons = readLessons('hi');

  it.each(LESSON_IDS)('of %s has the structure of the English lesson', (lessonId) => {
    expect(getStructure(hindiLessons[lessonId])).toEqual(getStructure(englishLessons[lessonId]));
  });

  it('leaves no prose untranslated', () => {
    const texts = Object.values(hindiLessons).flatMap(({ title, body, quiz }) => [
      title,
      ...body.split(/\n+/),
      ...quiz.flatMap(({ question, options }) => [
        question,
        ...options.map(({ explanation }) => explanation),
      ]),
    ]);

    expect(texts.filter((text) => !/\p{Script=Devanagari}/u.test(text))).toEqual([]);
  });
});
