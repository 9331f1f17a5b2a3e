import * as Sharing from 'expo-sharing';

import { createDeviceAdmin } from './deviceAdmin';
import { createSpecialAccessHandler } from './permissionHandlers';
import { getSharedEventQueue } from './sharedEventQueue';
import { getAdminBinding } from '../../../modules/lapwing/src/admin';
import type { CorePorts } from '../../ports/corePorts';
import type { IntruderPorts } from '../../ports/intruderPorts';
import { createFileSharing } from '../common/fileSharing';

export function createAndroidIntruderPorts(core: CorePorts): IntruderPorts {
  const adminBinding = getAdminBinding();
  core.permissions.handlers.deviceAdmin = createSpecialAccessHandler({
    isGranted: () => adminBinding.isAdminActive(),
    openSettings: () => adminBinding.openAdminSettings(),
  });
  return {
    deviceAdmin: createDeviceAdmin(adminBinding, getSharedEventQueue()),
    fileSharing: createFileSharing(Sharing),
  };
}
