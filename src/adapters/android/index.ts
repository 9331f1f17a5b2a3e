import * as Localization from 'expo-localization';

import { createAndroidAppLockPorts } from './appLockPorts';
import { createBackgroundPolicy } from './backgroundPolicy';
import { createAndroidBatteryPorts } from './batteryPorts';
import { createAndroidCorePorts } from './corePorts';
import { createAndroidHardwarePorts } from './hardwarePorts';
import { createAndroidIntruderPorts } from './intruderPorts';
import { createAndroidLinkPorts } from './linkPorts';
import { createAndroidScanPorts } from './scanPorts';
import { createAndroidSmsPorts } from './smsPorts';
import { createAndroidSpamPorts } from './spamPorts';
import { createAndroidVaultPorts } from './vaultPorts';
import { getProtectionBinding } from '../../../modules/lapwing/src/protection';
import type { Ports } from '../../ports';
import { createDeviceLocale } from '../common/deviceLocale';

/** An area that needs permissions adds their handlers to `core.permissions`. */
export function createAndroidPorts(): Ports {
  const core = createAndroidCorePorts();
  return {
    ...core,
    backgroundPolicy: createBackgroundPolicy(getProtectionBinding()),
    deviceLocale: createDeviceLocale(Localization),
    ...createAndroidIntruderPorts(core),
    ...createAndroidSmsPorts(core),
    ...createAndroidVaultPorts(core),
    ...createAndroidScanPorts(core),
    ...createAndroidAppLockPorts(core),
    ...createAndroidHardwarePorts(core),
    ...createAndroidLinkPorts(),
    ...createAndroidSpamPorts(core),
    ...createAndroidBatteryPorts(),
  };
}
