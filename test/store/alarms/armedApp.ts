import { alarmConfigChanged } from '../../../src/store/alarms/alarmConfigsSlice';
import { selectModeStatus } from '../../../src/store/alarms/alarmSelectors';
import { armMode, COUNTDOWN_MS } from '../../../src/store/alarms/armingThunks';
import { startApp, type TestApp } from '../../support/startApp';

export async function armAndWait(app: TestApp, mode) {
  await app.store.dispatch(armMode(mode));
  await app.advanceTime(COUNTDOWN_MS + 200);
}

/** Starts a plugged-in phone with `mode` armed, in the background, with no screen mounted. */
export async function startArmedApp(mode, changes = {}) {
  const app = await startApp();
  app.device.sensorSource.setPlugged(true);
  app.store.dispatch(alarmConfigChanged({ mode, changes }));
  await armAndWait(app, mode);
  app.device.activityControl.moveToBack();
  return app;
}

export async function movePhone(app: TestApp, acceleration = 1.2) {
  app.device.sensorSource.queueMovement(acceleration, 400);
  await app.advanceTime(500);
}

export function clapThreeTimes(app: TestApp) {
  return app.advanceTime(app.device.sensorSource.queueClaps(3));
}

export function getModeStatus(app: TestApp, mode) {
  return selectModeStatus(app.store.getState(), mode);
}

export function getSoundingCauses(app: TestApp) {
  return app.device.alarmPlayer.getSoundingCauses();
}
