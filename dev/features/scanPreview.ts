import type { PreviewFeature } from '../previewFeature';

export const scanPreview: PreviewFeature = {};
