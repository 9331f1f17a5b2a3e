import { createBackgroundCamera } from './backgroundCamera';
import { createDeviceAdmin } from './deviceAdmin';
import { createSpecialAccessHandler } from './permissionHandlers';
import { getSharedEventQueue } from './sharedEventQueue';
import { getAdminBinding } from '../../../modules/lapwing/src/admin';
import { getSelfieBinding } from '../../../modules/lapwing/src/selfie';
import type { CorePorts } from '../../ports/corePorts';
import type { IntruderPorts } from '../../ports/intruderPorts';
import { createCommonIntruderPorts } from '../common/intruderPorts';

export function createAndroidIntruderPorts(core: CorePorts): IntruderPorts {
  const adminBinding = getAdminBinding();
  core.permissions.handlers.deviceAdmin = createSpecialAccessHandler({
    isGranted: () => adminBinding.isAdminActive(),
    openSettings: () => adminBinding.openAdminSettings(),
  });
  return {
    ...createCommonIntruderPorts(core),
    backgroundCamera: createBackgroundCamera(getSelfieBinding()),
    deviceAdmin: createDeviceAdmin(adminBinding, getSharedEventQueue()),
    shareSheetControl: null,
  };
}
