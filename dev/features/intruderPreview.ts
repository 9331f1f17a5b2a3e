import type { PreviewFeature } from '../previewFeature';

export const intruderPreview: PreviewFeature = {};
