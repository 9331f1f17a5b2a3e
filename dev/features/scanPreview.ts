import { PREVIEW_APPS, PREVIEW_THREAT_APPS } from '../previewApps';
import type { PreviewFeature } from '../previewFeature';

export const scanPreview: PreviewFeature = {
  setUpDevice: ({ packageInventory }) => {
    packageInventory.addApps(Object.values(PREVIEW_APPS));
    for (const app of Object.values({ ...PREVIEW_APPS, ...PREVIEW_THREAT_APPS })) {
      packageInventory.iconUris.set(app.packageName, app.iconUri);
    }
  },
};
