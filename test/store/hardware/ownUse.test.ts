import {
  APPS,
  createDeviceWithApps,
  getUses,
  simulateBackgroundUses,
  simulateUses,
  startMonitoringApp,
} from './monitoringApp';
import { SECOND_MS } from '../../../src/constants/time';
import { armMode } from '../../../src/store/alarms/armingThunks';
import { monitorToggled } from '../../../src/store/hardware/hardwareSlice';
import { requestCapture } from '../../../src/store/intruders/captureThunks';
import { restartApp, startApp } from '../../support/startApp';

async function startListeningApp() {
  const app = await startMonitoringApp();
  await app.store.dispatch(armMode('clap'));
  await app.advanceTime(10 * SECOND_MS);
  return app;
}

it('does not count the armed clap alarm', async () => {
  const app = await startListeningApp();

  expect(getUses(app)).toEqual([]);
});

it('does not count a clap alarm that was armed before monitoring started', async () => {
  const app = await startApp(createDeviceWithApps());
  await app.store.dispatch(armMode('clap'));
  await app.advanceTime(10 * SECOND_MS);

  app.store.dispatch(monitorToggled(true));
  await app.advanceTime(10 * SECOND_MS);

  expect(getUses(app)).toEqual([]);
});

it('does not count a clap alarm that resumes in a new process', async () => {
  const app = await restartApp(await startListeningApp());

  await app.advanceTime(10 * SECOND_MS);

  expect(getUses(app)).toEqual([]);
});

it('does not count the restarts of a stalled microphone', async () => {
  const app = await startListeningApp();

  app.device.sensorSource.isDelivering = false;
  await app.advanceTime(30 * SECOND_MS);

  expect(getUses(app)).toEqual([]);
});

it('does not count a recording outside the store, such as the sensitivity meter', async () => {
  const app = await startMonitoringApp();

  app.ports.sensorSource.onAudioChunk(() => {});
  await app.advanceTime(10 * SECOND_MS);

  expect(getUses(app)).toEqual([]);
});

it('counts another app that records while Lapwing listens', async () => {
  const app = await startListeningApp();

  await simulateBackgroundUses(app, 1);

  expect(getUses(app)).toMatchObject([{ packageName: APPS.recorder.packageName }]);
});

it('counts a long recording once when Lapwing listens twice during it', async () => {
  const app = await startMonitoringApp();
  app.device.hardwareUseSource.openSensor('microphone');

  for (let index = 0; index < 2; index += 1) {
    await app.advanceTime(10 * SECOND_MS);
    const unsubscribe = app.ports.sensorSource.onAudioChunk(() => {});
    await app.advanceTime(10 * SECOND_MS);
    unsubscribe();
  }

  expect(getUses(app)).toHaveLength(1);
});

it('does not count an intruder selfie', async () => {
  const app = await startMonitoringApp();
  app.device.foregroundCamera.outcome = 'hanging';
  app.store.dispatch(requestCapture('appUnlock'));
  await app.advanceTime(2 * SECOND_MS);

  await simulateUses(app, 1, 'camera');

  expect(getUses(app)).toEqual([]);
});

it('counts a camera use after an intruder selfie', async () => {
  const app = await startMonitoringApp();
  app.store.dispatch(requestCapture('appUnlock'));
  await app.advanceTime(2 * SECOND_MS);

  await simulateUses(app, 1, 'camera');

  expect(getUses(app)).toHaveLength(1);
});
