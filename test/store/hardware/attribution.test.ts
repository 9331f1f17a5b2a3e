import { APPS, getUses, simulateUses, startMonitoringApp } from './monitoringApp';
import { DAY_MS, MINUTE_MS } from '../../../src/constants/time';
import { restartApp } from '../../support/startApp';

const UNKNOWN = { packageName: null, appState: 'unknown' };
const CHAT_ON_SCREEN = { packageName: APPS.chat.packageName, appState: 'onScreen' };
const RECORDER_IN_BACKGROUND = { packageName: APPS.recorder.packageName, appState: 'background' };

it.each([
  ['a visible holder', { chat: 'onScreen' }, CHAT_ON_SCREEN],
  [
    'a visible holder beside a service',
    { chat: 'onScreen', recorder: 'background' },
    CHAT_ON_SCREEN,
  ],
  ['one holder with a service', { recorder: 'background' }, RECORDER_IN_BACKGROUND],
  [
    'a service behind a non-holder',
    { calculator: 'onScreen', recorder: 'background' },
    RECORDER_IN_BACKGROUND,
  ],
  [
    'a service behind Lapwing',
    { lapwing: 'onScreen', recorder: 'background' },
    RECORDER_IN_BACKGROUND,
  ],
  [
    'a service beside the guard service',
    { lapwing: 'background', recorder: 'background' },
    RECORDER_IN_BACKGROUND,
  ],
  ['two holders with a service', { chat: 'background', recorder: 'background' }, UNKNOWN],
  ['a non-holder with a service', { calculator: 'background' }, UNKNOWN],
  ['no running app', {}, UNKNOWN],
])('attributes a microphone use with %s', async (_evidence, runningApps, expected) => {
  const app = await startMonitoringApp();
  for (const [name, appState] of Object.entries(runningApps)) {
    app.device.hardwareUseSource.runApp(APPS[name], appState);
  }

  await simulateUses(app);

  expect(getUses(app)).toMatchObject([expected]);
});

it('does not attribute a camera use to a service of the microphone type', async () => {
  const app = await startMonitoringApp();
  app.device.hardwareUseSource.runApp(APPS.chat, 'background');

  await simulateUses(app, 1, 'camera');

  expect(getUses(app)).toMatchObject([UNKNOWN]);
});

it('attributes a use to an activity that resumes just after the sensor opens', async () => {
  const app = await startMonitoringApp();

  app.device.hardwareUseSource.openSensor('camera');
  await app.advanceTime(300);
  app.device.hardwareUseSource.runApp(APPS.chat, 'onScreen');
  await app.advanceTime(MINUTE_MS);

  expect(getUses(app)).toMatchObject([CHAT_ON_SCREEN]);
});

it.each([
  [500, 'unknown'],
  [5000, 'background'],
])('records a camera use %i ms after the screen turns on as %s', async (delayMs, appState) => {
  const app = await startMonitoringApp();
  app.device.hardwareUseSource.runApp(APPS.dashcam, 'background');
  app.device.hardwareUseSource.logScreenOn();
  await app.advanceTime(delayMs);

  await simulateUses(app, 1, 'camera');

  expect(getUses(app)).toMatchObject([{ appState }]);
});

describe('with the recorder service started', () => {
  let app;
  let stopRecorder;

  beforeEach(async () => {
    app = await startMonitoringApp();
    stopRecorder = app.device.hardwareUseSource.runApp(APPS.recorder, 'background');
  });

  it('attributes a use to it three days later', async () => {
    await app.advanceTime(3 * DAY_MS);

    await simulateUses(app);

    expect(getUses(app)).toMatchObject([RECORDER_IN_BACKGROUND]);
  });

  it.each([
    ['during a call', () => app.device.telephony.setInCall(true)],
    ['without usage access', () => app.device.permissions.setStatus('usageAccess', 'denied')],
    ['after the service has stopped', () => stopRecorder()],
    [
      'when its package is unreadable',
      () => app.device.packageInventory.unreadablePackageNames.add(APPS.recorder.packageName),
    ],
  ])('records an unknown app %s', async (_condition, applyCondition) => {
    applyCondition();
    await app.advanceTime(MINUTE_MS);

    await simulateUses(app);

    expect(getUses(app)).toMatchObject([UNKNOWN]);
  });

  it('records an unknown app after a reboot', async () => {
    await app.advanceTime(MINUTE_MS);
    app.device.clock.rebootDevice();
    const restartedApp = await restartApp(app);

    await simulateUses(restartedApp);

    expect(getUses(restartedApp)).toMatchObject([UNKNOWN]);
  });
});
