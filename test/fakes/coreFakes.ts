import { FakeActivity } from './fakeActivity';
import { FakeAlarmPlayer } from './fakeAlarmPlayer';
import { FakeBiometrics } from './fakeBiometrics';
import { FakeClock } from './fakeClock';
import { FakeDocumentPicker } from './fakeDocumentPicker';
import { FakeEventQueue } from './fakeEventQueue';
import { FakeGuardService } from './fakeGuardService';
import { FakeHaptics } from './fakeHaptics';
import { FakeNotifier } from './fakeNotifier';
import { FakePermissions } from './fakePermissions';
import { FakePrivateFiles } from './fakePrivateFiles';
import { FakeScreen } from './fakeScreen';
import { FakeSensorSource } from './fakeSensorSource';
import { FakeSoundPlayer } from './fakeSoundPlayer';
import { FakeKeystore, FakeKeyValueStorage } from './fakeStorage';
import { FakeTelephony } from './fakeTelephony';
import type { CorePorts } from '../../src/ports/corePorts';
import type { Cryptography } from '../../src/ports/cryptography';
import type { PermissionKind } from '../../src/ports/permissions';

export const CORE_PORTS_ABSENT_ON_IOS = {
  activityControl: null,
  eventQueue: null,
  guardService: null,
  privacyCover: null,
  screenMonitor: null,
  telephony: null,
} satisfies Partial<CorePorts>;

export function createCoreFakes(
  cryptography: Cryptography,
  permissionKinds: readonly PermissionKind[],
) {
  const activity = new FakeActivity();
  const clock = new FakeClock();
  const permissions = new FakePermissions(permissionKinds);
  const privateFiles = new FakePrivateFiles();
  const screen = new FakeScreen();
  return {
    activityControl: activity,
    alarmPlayer: new FakeAlarmPlayer(),
    appLifecycle: activity,
    biometrics: new FakeBiometrics(),
    clock,
    cryptography,
    documentPicker: new FakeDocumentPicker(privateFiles),
    eventQueue: new FakeEventQueue(),
    guardService: new FakeGuardService(activity),
    haptics: new FakeHaptics(),
    keystore: new FakeKeystore(),
    keyValueStorage: new FakeKeyValueStorage(),
    notifier: new FakeNotifier(permissions),
    permissions,
    privacyCover: activity,
    privateFiles,
    scheduler: clock,
    screenMonitor: screen,
    screenWake: screen,
    sensorSource: new FakeSensorSource(clock),
    soundPlayer: new FakeSoundPlayer(privateFiles),
    telephony: new FakeTelephony(),
  } satisfies CorePorts;
}

export type CoreFakes = ReturnType<typeof createCoreFakes>;
