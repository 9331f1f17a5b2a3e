import { Share } from 'react-native';

import { createRuntimePermissionHandler } from './permissionHandlers';
import { getSharedEventQueue } from './sharedEventQueue';
import { createSmsGateway } from './smsGateway';
import { getPermissionsBinding } from '../../../modules/lapwing/src/permissions';
import { getSmsBinding } from '../../../modules/lapwing/src/sms';
import type { CorePorts } from '../../ports/corePorts';
import type { SmsPorts } from '../../ports/smsPorts';
import { createTextSharing } from '../common/textSharing';

export function createAndroidSmsPorts(core: CorePorts): SmsPorts {
  core.permissions.handlers.sms = createRuntimePermissionHandler(getPermissionsBinding(), [
    'android.permission.RECEIVE_SMS',
    'android.permission.SEND_SMS',
  ]);
  return {
    smsGateway: createSmsGateway(getSmsBinding(), getSharedEventQueue()),
    textSharing: createTextSharing(Share),
  };
}
