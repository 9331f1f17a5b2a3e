import { createOtherApp, startWithApps, WALLET } from './appLock';
import { flushPromises, type TestApp } from './startApp';
import { TRUSTED_NUMBER } from './startSmsApp';
import { SECOND_MS } from '../../src/constants/time';
import type { PermissionKind, PermissionStatus } from '../../src/ports/permissions';
import type { SensorMode } from '../../src/services/alarms/alarmModes';
import { armMode, COUNTDOWN_MS } from '../../src/store/alarms/armingThunks';
import { saveLock } from '../../src/store/appLock/lockThunks';
import { uninstallGuardToggled } from '../../src/store/appLock/uninstallGuardSlice';
import { monitorToggled } from '../../src/store/hardware/hardwareSlice';
import { linkProtectionToggled } from '../../src/store/links/linksSlice';
import { startFullScan } from '../../src/store/scan/scanThunks';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { saveContact } from '../../src/store/sms/contactThunks';
import { savePassphrase } from '../../src/store/sms/passphraseThunks';
import { enableChannel } from '../../src/store/spam/channelThunks';

/** Motion and pocket exclude each other. */
export const ARMED_MODES = ['clap', 'pocket', 'charger'] as const;

export async function armAlarm(app: TestApp, mode: SensorMode) {
  app.device.sensorSource.setPlugged(true);
  app.device.sensorSource.setNear(true);
  await app.store.dispatch(armMode(mode));
  await app.advanceTime(COUNTDOWN_MS + 5 * SECOND_MS);
}

export async function startWithEveryFeature() {
  const app = await startWithApps();
  const { dispatch } = app.store;
  dispatch(saveContact({ label: 'Home', phoneText: TRUSTED_NUMBER }));
  await dispatch(savePassphrase('blue42'));
  dispatch(saveLock(createOtherApp(WALLET), { method: 'pin' }));
  dispatch(uninstallGuardToggled(true));
  dispatch(settingsChanged({ isWrongAttemptAlarmEnabled: true }));
  dispatch(monitorToggled(true));
  dispatch(linkProtectionToggled(true));
  await dispatch(enableChannel('sms'));
  await dispatch(startFullScan());
  for (const mode of ARMED_MODES) {
    await armAlarm(app, mode);
  }
  return app;
}

/** Leaves the app, applies the change, and returns, as the owner does. */
export async function changeSystemSetting({ device }: TestApp, applyChange: () => unknown) {
  device.activityControl.moveToBack();
  applyChange();
  device.activityControl.bringToFront();
  await flushPromises();
}

export function changePermission(app: TestApp, kind: PermissionKind, status: PermissionStatus) {
  return changeSystemSetting(app, () => app.device.permissions.setStatus(kind, status));
}
