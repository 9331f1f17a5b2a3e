import { expect, test, type Preview } from './preview';
import { readLessons } from '../../scripts/courses/readLessons';
import type { QuizQuestion } from '../../src/services/courses/lesson';
import { getOption } from '../support/quizOptions';

const LESSONS = readLessons('en');

async function openCourses(preview: Preview, platform = 'android') {
  await preview.openDemo(platform);
  await preview.openTab('More');
  await preview.pressButton(/^Courses/);
}

async function answerQuestions(preview: Preview, questions: QuizQuestion[], correctCount: number) {
  for (const [index, question] of questions.entries()) {
    await preview.pressButton(getOption(question, index < correctCount).text);
    await preview.pressButton(/^(Next question|See result)$/);
  }
}

test('a course can be completed after a failed quiz', async ({ preview }) => {
  await openCourses(preview);
  await preview.checkScreen('courses', 'Up next');
  await preview.pressButton(/^Passwords and sign-in/);
  await preview.checkScreen('courses-course', 'Not passed');
  await preview.pressButton('Continue course');
  await preview.checkScreen('courses-lesson', 'Good, better, best');
  await preview.getText('Open App Lock').scrollIntoViewIfNeeded();
  await preview.checkScreen('courses-lesson-end', 'How Lapwing helps');
  await preview.pressButton('Start quiz');
  await answerQuestions(preview, LESSONS['two-step-sign-in'].quiz, 3);
  await preview.checkScreen('courses-failed', 'Not this time');
  await preview.pressButton('Try again');
  await answerQuestions(preview, LESSONS['two-step-sign-in'].quiz, 4);
  await preview.checkScreen('courses-passed', 'Lesson complete');
  await preview.pressButton('Next lesson');
  await expect(preview.getText('Lesson 3 of 3')).toBeInViewport();
  await preview.pressButton('Start quiz');
  await answerQuestions(preview, LESSONS['account-recovery'].quiz, 5);
  await preview.checkScreen('courses-complete', 'Course complete');
  await preview.pressButton('Done');
  await expect(preview.getText('Completed · Best score 100%')).toBeVisible();
});

test('the overview says when every course is finished', async ({ preview }) => {
  await preview.openDemo();
  await preview.pressSimulatorButton('Finish every course at the next start');
  await preview.restartApp();
  await preview.openTab('More');
  await preview.pressButton(/^Courses/);
  await preview.checkScreen('courses-all-complete', 'You finished every course');
});

test('a quiz explains each answer', async ({ preview }) => {
  await openCourses(preview);
  await preview.pressButton(/^Scam texts and links/);
  await preview.pressButton(/^Spotting scam texts/);
  await preview.pressButton('Start quiz');
  await preview.checkScreen('courses-question', 'Unknown sender');
  await preview.pressButton('Check in the courier’s own app');
  await preview.checkScreen('courses-correct', 'That’s right');
  await preview.pressButton('Next question');
  await preview.pressButton('Open the link and look for the logo');
  await expect(preview.getText('Next question')).toBeInViewport();
  await preview.checkScreen('courses-incorrect', 'Not quite');
  await preview.pressButton('Close');
  await preview.checkScreen('courses-leave', 'Leave this quiz?');
  await preview.pressButton('Leave');
  await expect(preview.getText('Start quiz')).toBeVisible();
});

test('the stalkerware course opens with a safety warning on iOS', async ({ preview }) => {
  await openCourses(preview, 'ios');
  await preview.pressButton(/^Stalkerware/);
  await preview.checkScreen('courses-stalkerware', 'may see what you read');
  await preview.pressButton('Start course');
  await preview.checkScreen('courses-stalkerware-lesson', 'may see what you read');
});
