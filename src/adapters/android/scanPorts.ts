import { createPackageInventory } from './packageInventory';
import { createRuntimePermissionHandler } from './permissionHandlers';
import { getSharedEventQueue } from './sharedEventQueue';
import { createSystemInspector } from './systemInspector';
import { createWifiInspector } from './wifiInspector';
import { getPackagesBinding } from '../../../modules/lapwing/src/packages';
import { getPermissionsBinding } from '../../../modules/lapwing/src/permissions';
import { getWifiBinding } from '../../../modules/lapwing/src/wifi';
import type { CorePorts } from '../../ports/corePorts';
import type { ScanPorts } from '../../ports/scanPorts';
import { bundledSignatures, signatureSource } from '../common/signatures';

/** From Android 12, a request for precise location must include the approximate one. */
const LOCATION_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];

export function createAndroidScanPorts(core: CorePorts): ScanPorts {
  core.permissions.handlers.location = createRuntimePermissionHandler(
    getPermissionsBinding(),
    LOCATION_PERMISSIONS,
  );
  return {
    bundledSignatures,
    packageInventory: createPackageInventory(getPackagesBinding(), getSharedEventQueue()),
    signatureSource,
    systemInspector: createSystemInspector(getPackagesBinding()),
    wifiInspector: createWifiInspector(getWifiBinding()),
  };
}
