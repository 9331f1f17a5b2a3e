import { appLockPreview } from './features/appLockPreview';
import { batteryPreview } from './features/batteryPreview';
import { corePreview } from './features/corePreview';
import { coursePreview } from './features/coursePreview';
import { hardwarePreview } from './features/hardwarePreview';
import { intruderPreview } from './features/intruderPreview';
import { linkPreview } from './features/linkPreview';
import { protectionPreview } from './features/protectionPreview';
import { scanPreview } from './features/scanPreview';
import { smsPreview } from './features/smsPreview';
import { spamPreview } from './features/spamPreview';
import { vaultPreview } from './features/vaultPreview';
import type { PreviewFeature } from './previewFeature';
import type { FakeDevice } from '../test/fakes/fakeDevice';

const PREVIEW_FEATURES: PreviewFeature[] = [
  corePreview,
  intruderPreview,
  smsPreview,
  vaultPreview,
  scanPreview,
  appLockPreview,
  hardwarePreview,
  linkPreview,
  spamPreview,
  batteryPreview,
  coursePreview,
  protectionPreview,
];

export function getPreviewFeatures({ platform }: FakeDevice): PreviewFeature[] {
  return PREVIEW_FEATURES.filter(({ isAndroidOnly }) => platform === 'android' || !isAndroidOnly);
}
