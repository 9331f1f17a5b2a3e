import { MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { PERMISSION_KINDS, type PermissionKind } from '../../../src/ports/permissions';
import { FEATURE_IDS, type FeatureId } from '../../../src/services/protection/featureStatus';
import { armMode } from '../../../src/store/alarms/armingThunks';
import {
  selectFeatureStatuses,
  selectProblems,
} from '../../../src/store/protection/protectionSelectors';
import { featureDisabled } from '../../../src/store/protection/protectionSlice';
import {
  armAlarm,
  ARMED_MODES,
  changePermission,
  changeSystemSetting,
  startWithEveryFeature,
} from '../../support/protection';
import {
  createTestDevice,
  launchApp,
  restartApp,
  startApp,
  type TestApp,
} from '../../support/startApp';
import { startSmsApp } from '../../support/startSmsApp';

interface AffectedIds {
  stopped: FeatureId[];
  limited: FeatureId[];
}

const ENABLED_IDS = FEATURE_IDS.filter((featureId) => featureId !== 'motion');

const BACKGROUND_IDS: FeatureId[] = [
  ...ARMED_MODES,
  'screenLockAttempts',
  'smsCommands',
  'appLock',
  'uninstallGuard',
  'hardwareMonitor',
  'appScan',
  'linkProtection',
];

const DEPENDENT_IDS: Record<PermissionKind, AffectedIds> = {
  accessibility: { stopped: ['appLock', 'uninstallGuard', 'linkProtection'], limited: [] },
  batteryExemption: { stopped: [], limited: BACKGROUND_IDS },
  camera: { stopped: ['intruderPhotos'], limited: [] },
  contacts: { stopped: [], limited: ['spamFilter'] },
  deviceAdmin: { stopped: ['screenLockAttempts', 'uninstallGuard'], limited: ['smsCommands'] },
  location: { stopped: [], limited: [] },
  media: { stopped: [], limited: [] },
  microphone: { stopped: ['clap'], limited: [] },
  notificationAccess: { stopped: ['spamFilter'], limited: [] },
  notifications: {
    stopped: ['batteryAlerts'],
    limited: [...ARMED_MODES, 'hardwareMonitor', 'appScan'],
  },
  overlay: {
    stopped: ['appLock', 'uninstallGuard'],
    limited: [...ARMED_MODES, 'screenLockAttempts', 'smsCommands'],
  },
  sms: { stopped: ['smsCommands', 'spamFilter'], limited: [] },
  usageAccess: { stopped: [], limited: ['hardwareMonitor'] },
};

function listIdsInState({ store }: TestApp, state: string) {
  return selectFeatureStatuses(store.getState())
    .filter((status) => status.state === state)
    .map(({ featureId }) => featureId);
}

function getAffectedIds(app: TestApp): AffectedIds {
  return { stopped: listIdsInState(app, 'stopped'), limited: listIdsInState(app, 'limited') };
}

function getProblems({ store }: TestApp) {
  return selectProblems(store.getState());
}

describe('with every feature on', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await startWithEveryFeature();
  });

  it('reports every feature as working', () => {
    expect(listIdsInState(app, 'working')).toEqual(ENABLED_IDS);
  });

  it.each(PERMISSION_KINDS)('changes only the features that depend on %s', async (kind) => {
    await changePermission(app, kind, 'denied');

    expect(getAffectedIds(app)).toEqual(DEPENDENT_IDS[kind]);
  });

  it.each(PERMISSION_KINDS)('recovers when %s is granted again', async (kind) => {
    await changePermission(app, kind, 'denied');

    await changePermission(app, kind, 'granted');
    await app.advanceTime(5 * SECOND_MS);

    expect(listIdsInState(app, 'working')).toEqual(ENABLED_IDS);
  });

  it('keeps every feature listed without any permission', async () => {
    await changeSystemSetting(app, () => app.device.permissions.denyAll());

    expect(selectFeatureStatuses(app.store.getState())).toHaveLength(ENABLED_IDS.length);
  });

  it('changes only the features that depend on the foreground service', () => {
    app.device.guardService.stopService();

    expect(getAffectedIds(app)).toEqual({
      stopped: [...ARMED_MODES, 'hardwareMonitor', 'appScan'],
      limited: [
        'intruderPhotos',
        'screenLockAttempts',
        'smsCommands',
        'appLock',
        'uninstallGuard',
        'linkProtection',
      ],
    });
  });

  it('reports a shared cause once', () => {
    app.device.guardService.stopService();

    expect(getProblems(app)).toMatchObject([{ cause: 'serviceStopped' }]);
  });

  it('changes only the features that ring when Do Not Disturb blocks alarms', async () => {
    await changeSystemSetting(app, () => (app.device.alarmPlayer.isMuted = true));

    expect(getAffectedIds(app)).toEqual({
      stopped: ARMED_MODES,
      limited: ['screenLockAttempts', 'smsCommands'],
    });
  });

  it('stops the background features when battery use is restricted', async () => {
    await changeSystemSetting(app, () => (app.device.backgroundPolicy.isRestricted = true));

    expect(getAffectedIds(app)).toEqual({
      stopped: [...BACKGROUND_IDS, 'batteryAlerts'],
      limited: [],
    });
  });

  it('reports the sensors that wait for a tap after a background restart', async () => {
    app.device.activityControl.moveToBack();

    const restartedApp = await restartApp(app);
    await restartedApp.advanceTime(5 * SECOND_MS);

    expect(getProblems(restartedApp)).toEqual([
      { cause: 'microphonePaused', stoppedIds: ['clap'], limitedIds: [] },
      { cause: 'cameraPaused', stoppedIds: [], limitedIds: ['intruderPhotos'] },
    ]);
  });

  it('stops SMS commands when the keystore loses the passphrase', async () => {
    app.device.keystore.entries.clear();

    expect(listIdsInState(await restartApp(app), 'stopped')).toEqual(['smsCommands']);
  });

  it.each([
    ['smsCommands', 'sms'],
    ['hardwareMonitor', 'hardware'],
    ['appScan', 'scan'],
    ['spamFilter', 'spamSettings'],
    ['spamFilter', 'spamLog'],
  ])('stops %s when the slice %s is unreadable', async (featureId, sliceName) => {
    app.endProcess();
    app.device.keyValueStorage.entries.set(`lapwing.${sliceName}`, '{');

    expect(getProblems(await launchApp(app.device))).toMatchObject([
      { cause: 'storageUnreadable', stoppedIds: [featureId] },
    ]);
  });
});

describe('a feature without a switch', () => {
  it('is not listed when its permission was never granted', async () => {
    const device = createTestDevice();
    device.permissions.denyAll();

    const { store } = await startApp(device);

    expect(selectFeatureStatuses(store.getState())).toEqual([]);
  });

  it('is stopped by a revocation that ended the process', async () => {
    const app = await startApp();
    app.device.permissions.setStatus('camera', 'denied');

    expect(listIdsInState(await restartApp(app), 'stopped')).toEqual(['intruderPhotos']);
  });

  it('is no problem once the owner leaves it off', async () => {
    const app = await startApp();
    await changePermission(app, 'camera', 'denied');

    app.store.dispatch(featureDisabled('intruderPhotos'));

    expect(getProblems(await restartApp(app))).toEqual([]);
  });
});

it('does not list a feature that was off when its slice became unreadable', async () => {
  const app = await startApp();
  app.device.keyValueStorage.entries.set('lapwing.sms', '{');

  expect(getProblems(await restartApp(app))).toEqual([]);
});

describe('SMS commands', () => {
  it('do not report the foreground service when nothing requests it', async () => {
    const app = await startSmsApp();
    await changePermission(app, 'deviceAdmin', 'denied');

    await changePermission(app, 'sms', 'denied');

    expect(getProblems(app).map(({ cause }) => cause)).toEqual(['deviceAdmin', 'sms']);
  });
});

describe('an alarm', () => {
  it('is not reported as working during its countdown', async () => {
    const app = await startApp();

    await app.store.dispatch(armMode('motion'));

    expect(listIdsInState(app, 'waiting')).toEqual(['motion']);
  });

  it('is stopped while its sensor delivers nothing', async () => {
    const app = await startApp();
    await armAlarm(app, 'motion');

    app.device.sensorSource.isDelivering = false;
    await app.advanceTime(MINUTE_MS);

    expect(getProblems(app)).toMatchObject([{ cause: 'sensorStalled', stoppedIds: ['motion'] }]);
  });

  it('is stopped while another app has the microphone', async () => {
    const app = await startApp();
    await armAlarm(app, 'clap');

    app.device.sensorSource.isMicrophoneSilenced = true;
    await app.advanceTime(10 * SECOND_MS);

    expect(getProblems(app)).toMatchObject([{ cause: 'microphoneBusy', stoppedIds: ['clap'] }]);
  });

  it('is found muted at the next heartbeat with the app closed', async () => {
    const app = await startApp();
    await armAlarm(app, 'charger');
    app.device.activityControl.moveToBack();

    app.device.alarmPlayer.isMuted = true;
    await app.advanceTime(15 * MINUTE_MS);

    expect(listIdsInState(app, 'stopped')).toEqual(['charger']);
  });

  it('works on iOS without a foreground service', async () => {
    const app = await startApp(createTestDevice('ios'));

    await armAlarm(app, 'charger');

    expect(listIdsInState(app, 'working')).toEqual(['charger', 'intruderPhotos']);
  });
});
