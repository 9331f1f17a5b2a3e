import { screen } from '@testing-library/react-native';

import { i18n } from '../../src/i18n';
import { loadLessons } from '../../src/services/courses/loadLessons';
import { finishQuiz } from '../../src/store/courses/courseThunks';
import type { FakePlatform } from '../fakes/fakeDevice';
import { getOption } from '../support/quizOptions';
import { openTab, pressButton, renderApp, runAndSettle } from '../support/renderApp';
import { createTestDevice, startApp } from '../support/startApp';

const { quiz } = loadLessons('en')['reading-links'];

async function openSecondLesson(platform: FakePlatform = 'android') {
  const app = await startApp(createTestDevice(platform));
  app.store.dispatch(finishQuiz('scam-texts', 100));
  await renderApp(app);
  await openTab('More');
  await pressButton(/Courses/);
  await pressButton(/Scam texts and links/);
  await pressButton(/Reading a link/);
  return app;
}

async function takeQuiz(correctCount: number) {
  await pressButton('Start quiz');
  await answerQuestions(correctCount);
}

async function answerQuestions(correctCount: number) {
  for (const [index, question] of quiz.entries()) {
    await pressButton(getOption(question, index < correctCount).text);
    await pressButton(/Next question|See result/);
  }
}

describe('a course in progress', () => {
  it('marks a lesson complete at 80 %', async () => {
    await openSecondLesson();

    await takeQuiz(4);
    await pressButton('Close');

    expect(screen.getByText('Completed · Best score 80%')).toBeOnTheScreen();
  });

  it.each([
    [4, '2 of 3 lessons'],
    [3, '1 of 3 lessons'],
  ])('after %i correct answers reads "%s"', async (correctCount, expectedText) => {
    await openSecondLesson();

    await takeQuiz(correctCount);
    await pressButton('Close');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('completes a failed lesson on a retry', async () => {
    await openSecondLesson();
    await takeQuiz(3);

    await pressButton('Try again');
    await answerQuestions(5);

    expect(screen.getByText('Lesson complete')).toBeOnTheScreen();
  });
});

describe.each([
  { optionText: 'id-check.example', explanation: /show the owner/, feedback: 'success' },
  { optionText: 'mybank.example', explanation: /only in front/, feedback: 'error' },
])('the answer $optionText', ({ optionText, explanation, feedback }) => {
  async function selectAnswer() {
    const app = await openSecondLesson();
    await pressButton('Start quiz');
    await pressButton(optionText);
    return app;
  }

  it('shows its explanation', async () => {
    await selectAnswer();

    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  it('plays its haptic feedback', async () => {
    const app = await selectAnswer();

    expect(app.device.haptics.playedFeedback.at(-1)).toBe(feedback);
  });

  it('cannot be changed', async () => {
    await selectAnswer();

    expect(screen.getByRole('button', { name: 'secure.mybank.example' })).toBeDisabled();
  });
});

describe('a lesson', () => {
  afterEach(() => runAndSettle(() => i18n.changeLanguage('en')));

  it('opens its related feature', async () => {
    await openSecondLesson();

    await pressButton('Open Link Protection');

    expect(screen.getByRole('switch', { name: /Check links/ })).toBeOnTheScreen();
  });

  it('has no button for a feature that iOS lacks', async () => {
    await openSecondLesson('ios');

    expect(screen.queryByRole('button', { name: 'Open Link Protection' })).toBeNull();
  });

  it('follows the language', async () => {
    await openSecondLesson();

    await runAndSettle(() => i18n.changeLanguage('hi'));

    expect(screen.getByRole('heading', { name: 'मालिक ढूँढें' })).toBeOnTheScreen();
  });
});
