import { LESSON_IDS, type LessonId } from '../../../src/services/courses/catalog';
import {
  countCompletedCourses,
  isLessonComplete,
  suggestLessonId,
} from '../../../src/services/courses/progress';
import { selectCourseProgress } from '../../../src/store/courses/coursesSlice';
import { finishQuiz } from '../../../src/store/courses/courseThunks';
import { launchApp, restartApp, type TestApp } from '../../support/startApp';

async function launchWithAttempts(...attempts: [LessonId, number][]) {
  const app = await launchApp();
  for (const [lessonId, scorePercent] of attempts) {
    app.store.dispatch(finishQuiz(lessonId, scorePercent));
  }
  return app;
}

function getProgress(app: TestApp) {
  return selectCourseProgress(app.store.getState());
}

describe('course progress', () => {
  it.each([
    [69, false],
    [70, true],
  ])('at a score of %i has completion %s', async (scorePercent, expected) => {
    const app = await launchWithAttempts(['scam-texts', scorePercent]);

    expect(isLessonComplete(getProgress(app), 'scam-texts')).toBe(expected);
  });

  it('keeps the best score', async () => {
    const app = await launchWithAttempts(
      ['scam-texts', 40],
      ['scam-texts', 80],
      ['scam-texts', 20],
    );

    expect(getProgress(app)['scam-texts']?.bestScorePercent).toBe(80);
  });

  it('keeps the time of the first pass', async () => {
    const app = await launchWithAttempts(['scam-texts', 80]);
    const expectedTimeMs = app.ports.clock.getWallTimeMs();
    await app.advanceTime(1000);

    app.store.dispatch(finishQuiz('scam-texts', 100));

    expect(getProgress(app)['scam-texts']?.completedAtMs).toBe(expectedTimeMs);
  });

  it.each([
    [60, 0],
    [80, 1],
  ])(
    'with a last lesson at %i counts %i completed courses',
    async (scorePercent, expectedCount) => {
      const app = await launchWithAttempts(
        ['scam-texts', 100],
        ['reading-links', 100],
        ['after-a-scam', scorePercent],
      );

      expect(countCompletedCourses(getProgress(app))).toBe(expectedCount);
    },
  );

  it('survives a restart', async () => {
    const app = await restartApp(await launchWithAttempts(['scam-texts', 80]));

    expect(isLessonComplete(getProgress(app), 'scam-texts')).toBe(true);
  });
});

describe('the suggested lesson', () => {
  it('is the first lesson without progress', () => {
    expect(suggestLessonId({})).toBe('scam-texts');
  });

  it('continues a started course', async () => {
    const app = await launchWithAttempts(['public-wifi', 80]);

    expect(suggestLessonId(getProgress(app))).toBe('fake-hotspots');
  });

  it('is null when every lesson is complete', async () => {
    const app = await launchWithAttempts(...LESSON_IDS.map((id): [LessonId, number] => [id, 80]));

    expect(suggestLessonId(getProgress(app))).toBeNull();
  });
});
