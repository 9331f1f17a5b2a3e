import { LESSON_IDS } from '../../src/services/courses/catalog';
import { finishQuiz } from '../../src/store/courses/courseThunks';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import type { PreviewFeature } from '../previewFeature';
import { createButton } from '../simulatorControls';

function storeCompletedCourses({ clock, keyValueStorage }: FakeDevice): void {
  const progress = { bestScorePercent: 100, completedAtMs: clock.wallTimeMs };
  const data = Object.fromEntries(LESSON_IDS.map((lessonId) => [lessonId, progress]));
  keyValueStorage.entries.set('lapwing.courses', JSON.stringify({ version: 1, data }));
}

export const coursePreview: PreviewFeature = {
  addDemoData: (_device, store) => {
    store.dispatch(finishQuiz('scam-texts', 100));
    store.dispatch(finishQuiz('reading-links', 80));
    store.dispatch(finishQuiz('after-a-scam', 100));
    store.dispatch(finishQuiz('strong-passwords', 80));
    store.dispatch(finishQuiz('two-step-sign-in', 60));
  },
  getSimulatorSections: (device) => [
    {
      title: 'Courses',
      controls: [
        createButton('Finish every course at the next start', () => storeCompletedCourses(device)),
      ],
    },
  ],
};
