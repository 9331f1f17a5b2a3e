import type { PreviewFeature } from '../previewFeature';

export const spamPreview: PreviewFeature = {};
