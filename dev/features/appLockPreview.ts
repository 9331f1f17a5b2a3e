import type { PreviewFeature } from '../previewFeature';

export const appLockPreview: PreviewFeature = {};
