import type { PreviewFeature } from '../previewFeature';

export const coursePreview: PreviewFeature = {};
