import * as Localization from 'expo-localization';

import { createIosAppLockPorts } from './appLockPorts';
import { createIosBatteryPorts } from './batteryPorts';
import { createIosCorePorts } from './corePorts';
import { createIosHardwarePorts } from './hardwarePorts';
import { createIosIntruderPorts } from './intruderPorts';
import { createIosLinkPorts } from './linkPorts';
import { createIosScanPorts } from './scanPorts';
import { createIosSmsPorts } from './smsPorts';
import { createIosSpamPorts } from './spamPorts';
import { createIosVaultPorts } from './vaultPorts';
import type { Ports } from '../../ports';
import { createDeviceLocale } from '../common/deviceLocale';

/** An area that needs permissions adds their handlers to `core.permissions`. */
export function createIosPorts(): Ports {
  const core = createIosCorePorts();
  return {
    ...core,
    backgroundPolicy: null,
    deviceLocale: createDeviceLocale(Localization),
    ...createIosIntruderPorts(core),
    ...createIosSmsPorts(),
    ...createIosVaultPorts(core),
    ...createIosScanPorts(core),
    ...createIosAppLockPorts(),
    ...createIosHardwarePorts(),
    ...createIosLinkPorts(),
    ...createIosSpamPorts(),
    ...createIosBatteryPorts(core),
  };
}
