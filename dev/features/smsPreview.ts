import type { PreviewFeature } from '../previewFeature';

export const smsPreview: PreviewFeature = {};
