import { finishQuiz } from '../../src/store/courses/courseThunks';
import type { PreviewFeature } from '../previewFeature';

export const coursePreview: PreviewFeature = {
  addDemoData: (_device, store) => {
    store.dispatch(finishQuiz('scam-texts', 100));
    store.dispatch(finishQuiz('reading-links', 80));
    store.dispatch(finishQuiz('after-a-scam', 100));
    store.dispatch(finishQuiz('strong-passwords', 80));
    store.dispatch(finishQuiz('two-step-sign-in', 60));
  },
};
