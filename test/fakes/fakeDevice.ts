import { APP_LOCK_PORTS_ABSENT_ON_IOS, createAppLockFakes } from './appLockFakes';
import { BATTERY_PORTS_ABSENT_ON_IOS, createBatteryFakes } from './batteryFakes';
import { CORE_PORTS_ABSENT_ON_IOS, createCoreFakes } from './coreFakes';
import { FakeBackgroundPolicy } from './fakeBackgroundPolicy';
import { FakeDeviceLocale } from './fakeDeviceLocale';
import { createFakeProcess, type FakeProcess } from './fakeProcess';
import { HARDWARE_PORTS_ABSENT_ON_IOS, createHardwareFakes } from './hardwareFakes';
import { INTRUDER_PORTS_ABSENT_ON_IOS, createIntruderFakes } from './intruderFakes';
import { LINK_PORTS_ABSENT_ON_IOS, createLinkFakes } from './linkFakes';
import { SCAN_PORTS_ABSENT_ON_IOS, createScanFakes } from './scanFakes';
import { SMS_PORTS_ABSENT_ON_IOS, createSmsFakes } from './smsFakes';
import { SPAM_PORTS_ABSENT_ON_IOS, createSpamFakes } from './spamFakes';
import { VAULT_PORTS_ABSENT_ON_IOS, createVaultFakes } from './vaultFakes';
import type { Cryptography } from '../../src/ports/cryptography';
import { PERMISSION_KINDS, type PermissionKind } from '../../src/ports/permissions';

export type FakePlatform = 'android' | 'ios';

const IOS_PERMISSION_KINDS: PermissionKind[] = [
  'camera',
  'location',
  'media',
  'microphone',
  'notifications',
];

const PORTS_ABSENT_ON_IOS = {
  ...CORE_PORTS_ABSENT_ON_IOS,
  ...INTRUDER_PORTS_ABSENT_ON_IOS,
  ...SMS_PORTS_ABSENT_ON_IOS,
  ...VAULT_PORTS_ABSENT_ON_IOS,
  ...SCAN_PORTS_ABSENT_ON_IOS,
  ...APP_LOCK_PORTS_ABSENT_ON_IOS,
  ...HARDWARE_PORTS_ABSENT_ON_IOS,
  ...LINK_PORTS_ABSENT_ON_IOS,
  ...SPAM_PORTS_ABSENT_ON_IOS,
  ...BATTERY_PORTS_ABSENT_ON_IOS,
  backgroundPolicy: null,
};

const PORTS_ABSENT_ON_ANDROID = { shareSheetControl: null };

/** A phone: one fake per port, under the port's name. It outlives the app's processes. */
export function createFakeDevice(cryptography: Cryptography, platform: FakePlatform) {
  const core = createCoreFakes(
    cryptography,
    platform === 'ios' ? IOS_PERMISSION_KINDS : PERMISSION_KINDS,
  );
  return {
    platform,
    ...core,
    backgroundPolicy: new FakeBackgroundPolicy(core),
    deviceLocale: new FakeDeviceLocale(),
    ...createIntruderFakes(core),
    ...createSmsFakes(core),
    ...createVaultFakes(core),
    ...createScanFakes(core),
    ...createAppLockFakes(core),
    ...createHardwareFakes(core),
    ...createLinkFakes(core),
    ...createSpamFakes(core),
    ...createBatteryFakes(core),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Starts a process on `device`, with the ports that its platform has. */
export function startFakeProcess({ platform, ...fakes }: FakeDevice): FakeProcess {
  const absentPorts = platform === 'ios' ? PORTS_ABSENT_ON_IOS : PORTS_ABSENT_ON_ANDROID;
  const process = createFakeProcess({ ...fakes, ...absentPorts });
  return {
    ports: process.ports,
    endProcess: () => {
      process.endProcess();
      fakes.backgroundPolicy.recordExit();
      fakes.eventQueue.stopDelivery();
      fakes.guardService.stopService();
    },
  };
}
