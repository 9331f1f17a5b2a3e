import type { PreviewFeature } from '../previewFeature';

export const vaultPreview: PreviewFeature = {};
