import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { selectBatteryPermissionKinds } from '../../../src/store/battery/batterySelectors';
import { selectBatteryHistory } from '../../../src/store/battery/batterySlice';
import { SAMPLE_INTERVAL_MS } from '../../fakes/fakeBattery';
import {
  createTestDevice,
  flushPromises,
  launchApp,
  restartApp,
  startApp,
} from '../../support/startApp';

function startIdleApp(platform = 'android') {
  const device = createTestDevice(platform);
  device.screenMonitor.emitEvent('screenOff');
  return startApp(device);
}

function drainBattery({ device }, hours, percentPerHour) {
  return device.batterySource.drainBattery({ hours, percentPerHour }, flushPromises);
}

function getSamples({ store }) {
  return selectBatteryHistory(store.getState()).samples;
}

function restartAtNextAlarm(app) {
  app.device.clock.skipTime(SAMPLE_INTERVAL_MS);
  return restartApp(app);
}

describe('sampling', () => {
  it('stores a sample at each alarm', async () => {
    const app = await startIdleApp();

    await drainBattery(app, 0.5, 4);

    expect(getSamples(app).map((sample) => sample.levelPercent)).toEqual([76, 75, 74]);
  });

  it('stores a sample when the charger is connected', async () => {
    const app = await startIdleApp();
    await app.advanceTime(6 * MINUTE_MS);

    app.device.sensorSource.setPlugged(true);
    await flushPromises();

    expect(getSamples(app).map((sample) => sample.isCharging)).toEqual([false, true]);
  });

  it('stores nothing before onboarding', async () => {
    expect(getSamples(await launchApp())).toEqual([]);
  });

  it('stores nothing from a failed read', async () => {
    const app = await startIdleApp();
    app.device.batterySource.shouldFailReading = true;

    await drainBattery(app, 1, 4);

    expect(getSamples(app)).toHaveLength(1);
  });
});

describe('the interval between two screen-off samples', () => {
  it('is screen-off without a screen event', async () => {
    const app = await startIdleApp();

    await drainBattery(app, 0.25, 4);

    expect(getSamples(app)[1].intervalState).toBe('screenOff');
  });

  it('is screen-on when a session falls inside it', async () => {
    const app = await startIdleApp();
    await app.advanceTime(2 * MINUTE_MS);
    app.device.screenMonitor.emitEvent('screenOn');
    app.device.screenMonitor.emitEvent('screenOff');

    await drainBattery(app, 0.25, 12);

    expect(getSamples(app)[1].intervalState).toBe('screenOn');
  });

  it('is screen-on when a deferred screen event follows it', async () => {
    const app = await startIdleApp();
    await drainBattery(app, 0.25, 12);
    await app.advanceTime(8 * SECOND_MS);

    app.device.screenMonitor.emitEvent('screenOff');

    expect(getSamples(app)[1].intervalState).toBe('screenOn');
  });

  it('is unknown across a restart without usage access', async () => {
    const app = await startIdleApp();
    app.device.permissions.setStatus('usageAccess', 'denied');

    expect(getSamples(await restartAtNextAlarm(app))[1].intervalState).toBe('screenUnknown');
  });

  it('is screen-off across a restart when the usage log has no session', async () => {
    const app = await startIdleApp();

    expect(getSamples(await restartAtNextAlarm(app))[1].intervalState).toBe('screenOff');
  });

  it('is screen-on across a restart when the usage log has a session', async () => {
    const app = await startIdleApp();
    app.device.hardwareUseSource.logScreenOn();

    expect(getSamples(await restartAtNextAlarm(app))[1].intervalState).toBe('screenOn');
  });
});

describe('alerts', () => {
  async function startAppWithAbnormalDrain(platform = 'android') {
    const app = await startIdleApp(platform);
    await drainBattery(app, 14, 1);
    await drainBattery(app, 3, 4);
    return app;
  }

  it('notifies the owner of abnormal drain', async () => {
    const { device } = await startAppWithAbnormalDrain();

    expect(device.notifier.notifications).toMatchObject([{ title: 'Unusual battery drain' }]);
  });

  it('logs one event for an episode that spans a restart', async () => {
    const app = await restartApp(await startAppWithAbnormalDrain());

    await drainBattery(app, 3, 4);

    expect(app.getEventDetails()).toMatchObject([{ kind: 'batteryDrain' }]);
  });

  it('raises no drain alert on iOS', async () => {
    expect((await startAppWithAbnormalDrain('ios')).getEventDetails()).toEqual([]);
  });

  it('notifies the owner of heat without waiting for the next sample', async () => {
    const { device } = await startIdleApp();
    device.batterySource.temperatureCelsius = 45.3;

    device.sensorSource.setPlugged(true);
    await flushPromises();

    expect(device.notifier.notifications).toMatchObject([
      { title: 'Battery reached 45.3\u00a0°C', body: 'Unplug the phone and let it cool down.' },
    ]);
  });
});

describe('the requested permissions', () => {
  it('are only notifications while sampling works', async () => {
    const app = await startIdleApp();
    await drainBattery(app, 13, 1);

    expect(selectBatteryPermissionKinds(app.store.getState())).toEqual(['notifications']);
  });

  it('include the battery exemption after missed alarms', async () => {
    const app = await startIdleApp();
    app.device.clock.skipTime(13 * HOUR_MS);
    await drainBattery(app, 1, 1);

    expect(selectBatteryPermissionKinds(app.store.getState())).toContain('batteryExemption');
  });

  it('include usage access when restarts hide the screen state', async () => {
    const app = await startIdleApp();
    app.device.permissions.setStatus('usageAccess', 'denied');

    const { store } = await restartAtNextAlarm(app);

    expect(selectBatteryPermissionKinds(store.getState())).toContain('usageAccess');
  });
});
