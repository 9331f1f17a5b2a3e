import { alarmsFeature } from './alarms/alarmsFeature';
import { appFeature } from './app/appFeature';
import { appLockFeature } from './appLock/appLockFeature';
import { batteryFeature } from './battery/batteryFeature';
import { coursesFeature } from './courses/coursesFeature';
import { eventsFeature } from './events/eventsFeature';
import { guardFeature } from './guard/guardFeature';
import { hardwareFeature } from './hardware/hardwareFeature';
import { intrudersFeature } from './intruders/intrudersFeature';
import { linksFeature } from './links/linksFeature';
import { overlayFeature } from './overlay/overlayFeature';
import { permissionsFeature } from './permissions/permissionsFeature';
import { protectionFeature } from './protection/protectionFeature';
import { scanFeature } from './scan/scanFeature';
import { sessionFeature } from './session/sessionFeature';
import { settingsFeature } from './settings/settingsFeature';
import { sharingFeature } from './sharing/sharingFeature';
import { smsFeature } from './sms/smsFeature';
import { spamFeature } from './spam/spamFeature';
import type { StoreFeature } from './types';
import { vaultFeature } from './vault/vaultFeature';

/** In start order. */
export const STORE_FEATURES: StoreFeature[] = [
  appFeature,
  settingsFeature,
  eventsFeature,
  permissionsFeature,
  // Before any feature that raises the activity, so that it sees where the app was.
  overlayFeature,
  alarmsFeature,
  sessionFeature,
  sharingFeature,
  intrudersFeature,
  smsFeature,
  vaultFeature,
  scanFeature,
  appLockFeature,
  hardwareFeature,
  linksFeature,
  spamFeature,
  batteryFeature,
  coursesFeature,
  // Late, so that the service is not stopped before every feature has stated its demand.
  guardFeature,
  // Reads the status of every other feature, and states no demand.
  protectionFeature,
];
