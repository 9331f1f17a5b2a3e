import { MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { monitorToggled, selectSensorUses } from '../../../src/store/hardware/hardwareSlice';
import { createAppService, createInstalledApp } from '../../builders';
import { OWN_PACKAGE_NAME } from '../../fakes/fakePackageInventory';
import { createTestDevice, flushPromises, startApp, type TestApp } from '../../support/startApp';

const CAMERA = 'android.permission.CAMERA';
const RECORD_AUDIO = 'android.permission.RECORD_AUDIO';

function createApp(packageName, label, grantedPermissions, foregroundServiceTypes) {
  const service = createAppService({ className: `${packageName}.Service`, foregroundServiceTypes });
  return createInstalledApp({ packageName, label, grantedPermissions, services: [service] });
}

export const APPS = {
  calculator: createApp('com.example.calculator', 'Calculator', [], ['microphone']),
  chat: createApp('com.example.chat', 'Chat', [CAMERA, RECORD_AUDIO], ['microphone']),
  dashcam: createApp('com.example.dashcam', 'Dashcam', [CAMERA], ['camera']),
  lapwing: createApp(OWN_PACKAGE_NAME, 'Lapwing', [CAMERA, RECORD_AUDIO], ['camera', 'microphone']),
  recorder: createApp('com.example.recorder', 'Recorder', [RECORD_AUDIO], ['microphone']),
};

export function createDeviceWithApps() {
  const device = createTestDevice();
  device.packageInventory.addApps(Object.values(APPS));
  return device;
}

export async function startMonitoringApp(device = createDeviceWithApps()) {
  const app = await startApp(device);
  app.store.dispatch(monitorToggled(true));
  await app.advanceTime(MINUTE_MS);
  return app;
}

/** Opens `sensor` for 1 s, `count` times, 5 s apart. */
export async function simulateUses(app: TestApp, count = 1, sensor = 'microphone') {
  for (let index = 0; index < count; index += 1) {
    const closeSensor = app.device.hardwareUseSource.openSensor(sensor);
    await app.advanceTime(SECOND_MS);
    closeSensor();
    await app.advanceTime(5 * SECOND_MS);
  }
}

export async function simulateBackgroundUses(app: TestApp, count: number) {
  const stopRecorder = app.device.hardwareUseSource.runApp(APPS.recorder, 'background');
  await simulateUses(app, count);
  stopRecorder();
}

export async function reopenApp({ device }: TestApp) {
  device.activityControl.moveToBack();
  device.activityControl.bringToFront();
  await flushPromises();
}

export function getUses(app: TestApp) {
  return selectSensorUses(app.store.getState());
}
