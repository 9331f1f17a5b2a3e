import type { PreviewFeature } from '../previewFeature';

export const batteryPreview: PreviewFeature = {};
