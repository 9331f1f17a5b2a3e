import type { PreviewFeature } from '../previewFeature';

export const linkPreview: PreviewFeature = {};
