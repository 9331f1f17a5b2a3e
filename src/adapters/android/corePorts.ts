import { createActivityControl } from './activityControl';
import { createAndroidAlarmPlayer } from './alarmPlayer';
import { createAndroidClock } from './clock';
import { createGuardService } from './guardService';
import { createCoreSpecialAccessHandlers } from './permissionHandlers';
import { createPrivacyCover } from './privacyCover';
import { createAndroidScheduler } from './scheduler';
import { createScreenMonitor } from './screenMonitor';
import { createAndroidSensorSource } from './sensorSource';
import { getSharedEventQueue } from './sharedEventQueue';
import { createTelephony } from './telephony';
import { getActivityBinding } from '../../../modules/lapwing/src/activity';
import { getAlarmBinding } from '../../../modules/lapwing/src/alarm';
import { getFilesBinding } from '../../../modules/lapwing/src/files';
import { getGuardBinding } from '../../../modules/lapwing/src/guard';
import { getPermissionsBinding } from '../../../modules/lapwing/src/permissions';
import { getScreenBinding } from '../../../modules/lapwing/src/screen';
import { getSensorsBinding } from '../../../modules/lapwing/src/sensors';
import { getTelephonyBinding } from '../../../modules/lapwing/src/telephony';
import { getTimeBinding } from '../../../modules/lapwing/src/time';
import type { CorePorts } from '../../ports/corePorts';
import {
  createCommonPermissionHandlers,
  createCommonPorts,
  createMicrophoneSensor,
} from '../common/commonPorts';

/** Call once at start-up: Kotlin has one timer, which two schedulers would overwrite. */
export function createAndroidCorePorts(): CorePorts {
  const eventQueue = getSharedEventQueue();
  const permissionsBinding = getPermissionsBinding();
  const clock = createAndroidClock(getTimeBinding());

  return {
    ...createCommonPorts(getFilesBinding()),
    activityControl: createActivityControl(getActivityBinding()),
    alarmPlayer: createAndroidAlarmPlayer(getAlarmBinding()),
    clock,
    eventQueue,
    guardService: createGuardService(getGuardBinding()),
    permissions: {
      handlers: {
        ...createCommonPermissionHandlers(),
        ...createCoreSpecialAccessHandlers(permissionsBinding),
      },
      openAppSettings: () => permissionsBinding.openAppSettings(),
    },
    privacyCover: createPrivacyCover(getActivityBinding()),
    scheduler: createAndroidScheduler(getTimeBinding(), clock),
    screenMonitor: createScreenMonitor(getScreenBinding(), eventQueue),
    sensorSource: {
      ...createAndroidSensorSource(getSensorsBinding(), eventQueue),
      ...createMicrophoneSensor(),
    },
    telephony: createTelephony(getTelephonyBinding()),
  };
}
