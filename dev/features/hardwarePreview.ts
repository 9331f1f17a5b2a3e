import type { PreviewFeature } from '../previewFeature';

export const hardwarePreview: PreviewFeature = {};
