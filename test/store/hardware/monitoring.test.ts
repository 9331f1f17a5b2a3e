import {
  createDeviceWithApps,
  getUses,
  reopenApp,
  simulateUses,
  startMonitoringApp,
} from './monitoringApp';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { MAX_USE_COUNT } from '../../../src/services/hardware/sensorHistory';
import { selectGuardDemands } from '../../../src/store/guard/guardSlice';
import { hardwareFeature } from '../../../src/store/hardware/hardwareFeature';
import {
  selectMonitoredDays,
  selectMonitoredDurationMs,
  selectMonitorStatus,
} from '../../../src/store/hardware/hardwareSelectors';
import {
  hardwareDataLoaded,
  MAX_ALERT_COUNT,
  MAX_PERIOD_COUNT,
  monitorToggled,
} from '../../../src/store/hardware/hardwareSlice';
import { rootReducer } from '../../../src/store/rootReducer';
import { launchApp, restartApp, startApp } from '../../support/startApp';
import { STORAGE_BUDGET_BYTES } from '../../support/storageBudgets';

describe('the switch', () => {
  it('records nothing on a fresh install', async () => {
    const app = await startApp();

    await simulateUses(app);

    expect(getUses(app)).toEqual([]);
  });

  it('records nothing once it is off again', async () => {
    const app = await startMonitoringApp();
    app.store.dispatch(monitorToggled(false));

    await simulateUses(app);

    expect(getUses(app)).toEqual([]);
  });

  it.each([
    [true, {}],
    [false, null],
  ])('set to %s demands %j of the foreground service', async (isEnabled, expected) => {
    const { store } = await startMonitoringApp();

    store.dispatch(monitorToggled(isEnabled));

    expect(selectGuardDemands(store.getState()).hardware).toEqual(expected);
  });

  it.each([
    ['on', 'normally', () => {}],
    ['stopped', 'when the service is refused', (device) => (device.guardService.canStart = false)],
    [
      'limited',
      'without usage access',
      (device) => device.permissions.setStatus('usageAccess', 'denied'),
    ],
  ])('gives the status %s %s', async (expected, _condition, prepareDevice) => {
    const device = createDeviceWithApps();
    prepareDevice(device);

    const { store } = await startMonitoringApp(device);

    expect(selectMonitorStatus(store.getState())).toBe(expected);
  });
});

describe('a recording in progress', () => {
  it('is counted when monitoring starts', async () => {
    const device = createDeviceWithApps();
    device.hardwareUseSource.openSensor('microphone');

    const app = await startMonitoringApp(device);

    expect(getUses(app)).toHaveLength(1);
  });

  it('is not counted again by a new process', async () => {
    const app = await startMonitoringApp();
    app.device.hardwareUseSource.openSensor('microphone');
    await app.advanceTime(MINUTE_MS);

    const restartedApp = await restartApp(app);
    await restartedApp.advanceTime(MINUTE_MS);

    expect(getUses(restartedApp)).toHaveLength(1);
  });
});

describe('the monitored time', () => {
  it('starts on the day on which monitoring was turned on', async () => {
    const app = await startMonitoringApp();

    await app.advanceTime(2 * DAY_MS);

    const coverages = selectMonitoredDays(app.store.getState()).map((day) => day.coverage);
    expect(coverages).toEqual(['none', 'none', 'none', 'none', 'partial', 'full', 'full']);
  });

  it.each([
    ['the switch is off', ({ store }) => store.dispatch(monitorToggled(false))],
    ['the service is stopped', ({ device }) => device.guardService.stopService()],
  ])('excludes a day on which %s', async (_condition, stopMonitoring) => {
    const app = await startMonitoringApp();

    stopMonitoring(app);
    await app.advanceTime(DAY_MS);
    await reopenApp(app);

    expect(selectMonitoredDurationMs(app.store.getState())).toBe(MINUTE_MS);
  });

  it('ends at the last checkpoint of a process that was killed', async () => {
    const app = await startMonitoringApp();
    await app.advanceTime(2.5 * HOUR_MS);
    app.endProcess();
    app.device.clock.skipTime(DAY_MS);

    const { store } = await launchApp(app.device);

    expect(selectMonitoredDurationMs(store.getState())).toBe(2 * HOUR_MS);
  });
});

it('stores less than the storage budget at its caps', () => {
  const packageName = 'a'.repeat(255);
  const timeMs = Date.UTC(2027, 0, 8);
  const use = { sensor: 'microphone', occurredAtMs: timeMs, packageName, appState: 'background' };
  const state = rootReducer(
    undefined,
    hardwareDataLoaded({
      isEnabled: true,
      uses: Array(MAX_USE_COUNT).fill(use),
      monitoredPeriods: Array(MAX_PERIOD_COUNT).fill({ startMs: timeMs, endMs: timeMs }),
      alerts: Array(MAX_ALERT_COUNT).fill({ packageName, raisedAtMs: timeMs }),
    }),
  );

  expect(hardwareFeature.persistedSlices[0].serializeState(state).length).toBeLessThan(
    STORAGE_BUDGET_BYTES.hardware,
  );
});
