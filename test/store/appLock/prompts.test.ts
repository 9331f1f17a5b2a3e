import { triggerAlarm } from '../../../src/store/alarms/alarmThunks';
import { selectLockState } from '../../../src/store/appLock/appLockSlice';
import { removeLock } from '../../../src/store/appLock/lockThunks';
import { authenticateWithBiometrics, cancelPrompt } from '../../../src/store/appLock/promptThunks';
import { selectActiveOverlay } from '../../../src/store/overlay/overlaySelectors';
import { enableBiometrics } from '../../../src/store/session/biometricThunks';
import { appLocked } from '../../../src/store/session/sessionSlice';
import { OWN_PACKAGE_NAME } from '../../fakes/fakePackageInventory';
import { createWindow, SYSTEM_PACKAGES } from '../../fakes/fakeWindowMonitor';
import {
  BROWSER,
  cycleScreen,
  getPrompt,
  getShownPromptName,
  getVisibleNames,
  NOTES,
  openApp,
  SETTINGS,
  showFloatingWindows,
  showWindows,
  startAtPrompt,
  startWithLocks,
  submitPin,
  WALLET,
} from '../../support/appLock';
import { launchApp, restartApp } from '../../support/startApp';

const { dialer, launcher, systemUi } = SYSTEM_PACKAGES;

async function startInBrowser() {
  const app = await startAtPrompt();
  await submitPin(app);
  return app;
}

describe('opening a locked app', () => {
  it('covers it before JavaScript answers', async () => {
    const app = await startWithLocks();
    app.endProcess();

    await openApp(app, BROWSER);

    expect(getVisibleNames(app)).toEqual([]);
  });

  it('prompts once JavaScript has started', async () => {
    const app = await startWithLocks();
    app.endProcess();
    await openApp(app, BROWSER);

    expect(getShownPromptName(await launchApp(app.device))).toBe(BROWSER);
  });

  it('does not prompt when it was left before JavaScript started', async () => {
    const app = await startWithLocks();
    app.endProcess();
    await openApp(app, BROWSER);
    await openApp(app, launcher);

    expect(getVisibleNames(await launchApp(app.device))).toEqual([launcher]);
  });

  it('does not prompt after its lock is removed', async () => {
    const app = await startWithLocks();
    app.store.dispatch(removeLock(BROWSER));

    await openApp(app, BROWSER);

    expect(getVisibleNames(app)).toEqual([BROWSER]);
  });

  it('does not prompt once it has become the dialer', async () => {
    const app = await startWithLocks();

    await showWindows(app, createWindow(BROWSER, { role: 'essential' }));

    expect(getPrompt(app)).toBeNull();
  });

  it('brings a sounding alarm back to the front', async () => {
    const app = await startWithLocks();
    app.store.dispatch(triggerAlarm('charger'));

    await openApp(app, BROWSER);

    expect(getVisibleNames(app)).toEqual([OWN_PACKAGE_NAME]);
  });
});

describe('a prompt', () => {
  it.each([
    ['directly', async () => {}],
    ['after the launcher', (app) => openApp(app, launcher)],
    ['after screen-off', (app) => openApp(app, launcher).then(() => cycleScreen(app))],
  ])('returns when the app is reopened from Recents %s', async (_title, leavePrompt) => {
    const app = await startAtPrompt();
    await leavePrompt(app);

    await openApp(app, BROWSER);

    expect(getShownPromptName(app)).toBe(BROWSER);
  });

  it('appears for another app after the fingerprint prompt was cancelled', async () => {
    const app = await startWithLocks();
    await app.store.dispatch(enableBiometrics());
    await openApp(app, WALLET);
    app.device.biometrics.promptOutcome = 'cancelled';
    await app.store.dispatch(authenticateWithBiometrics(WALLET));

    await openApp(app, BROWSER);

    expect(getShownPromptName(app)).toBe(BROWSER);
  });

  it('does not appear for the notification of a locked app', async () => {
    const app = await startWithLocks();

    await showWindows(app, createWindow(systemUi), createWindow(NOTES));

    expect(getPrompt(app)).toBeNull();
  });

  it('stays through screen-off', async () => {
    const app = await startAtPrompt();

    await cycleScreen(app);

    expect(getShownPromptName(app)).toBe(BROWSER);
  });

  it('stays beneath the fingerprint window of an unknown package', async () => {
    const app = await startAtPrompt();
    const modalWindows = [createWindow('com.example.fingerprint')];
    jest.spyOn(app.device.windowMonitor, 'getWindows').mockReturnValue(modalWindows);

    await showFloatingWindows(app, ...modalWindows);

    expect(getShownPromptName(app)).toBe(BROWSER);
  });

  it('gives way to a call', async () => {
    const app = await startAtPrompt();

    await openApp(app, dialer);

    expect(getVisibleNames(app)).toEqual([dialer]);
  });

  it('leads to the launcher when it is cancelled', async () => {
    const app = await startAtPrompt();

    app.store.dispatch(cancelPrompt());
    await app.advanceTime(5000);

    expect(getVisibleNames(app)).toEqual([launcher]);
  });

  it.each([
    ['authentication', (app) => submitPin(app)],
    ['cancellation', (app) => app.store.dispatch(cancelPrompt())],
  ])('hides Lapwing after %s until the activity has left', async (_title, finishPrompt) => {
    const app = await startAtPrompt();
    jest.spyOn(app.device.activityControl, 'moveToBack').mockImplementation(() => {});

    await finishPrompt(app);
    await app.advanceTime(500);

    expect(selectActiveOverlay(app.store.getState())).toBe('appLock');
  });
});

describe('a grant', () => {
  it.each([
    ['the keyboard', [BROWSER]],
    ['the notification shade', []],
    ['the volume panel', [systemUi]],
    ['a permission dialog', ['com.google.android.permissioncontroller']],
  ])('outlasts a minute of %s', async (_title, reportedNames) => {
    const app = await startInBrowser();

    await showWindows(app, ...reportedNames.map((name) => createWindow(name)));
    await app.advanceTime(60_000);
    await openApp(app, BROWSER);

    expect(selectLockState(app.store.getState()).promptCount).toBe(1);
  });

  it.each([
    [29_999, null],
    [30_000, BROWSER],
  ])('after %d ms away leads to the prompt %s', async (awayMs, expectedName) => {
    const app = await startInBrowser();
    await openApp(app, NOTES);
    await app.advanceTime(awayMs);

    await openApp(app, BROWSER);

    expect(getShownPromptName(app)).toBe(expectedName);
  });

  it('is withdrawn from the cover when it expires', async () => {
    const app = await startInBrowser();
    await openApp(app, NOTES);
    await app.advanceTime(30_000);

    app.device.windowMonitor.openApp(BROWSER);

    expect(getVisibleNames(app)).toEqual([]);
  });

  it('ends at screen-off', async () => {
    const app = await startInBrowser();

    await cycleScreen(app);

    expect(getShownPromptName(app)).toBe(BROWSER);
  });

  it('ends with the process', async () => {
    expect(getShownPromptName(await restartApp(await startInBrowser()))).toBe(BROWSER);
  });

  it('opens no other locked app', async () => {
    const app = await startInBrowser();

    await openApp(app, WALLET);

    expect(getShownPromptName(app)).toBe(WALLET);
  });
});

describe('a locked system page that Lapwing opened', () => {
  const page = createWindow(SETTINGS, { isInLapwingTask: true });

  it('stays open after Lapwing relocks', async () => {
    const app = await startWithLocks();
    await showWindows(app, page);
    await app.advanceTime(45_000);

    await showWindows(app, { ...page, activityName: 'com.android.settings.SubSettings' });

    expect(getVisibleNames(app)).toEqual([SETTINGS]);
  });

  it('prompts when Lapwing was locked', async () => {
    const app = await startWithLocks();
    app.store.dispatch(appLocked());

    await showWindows(app, page);

    expect(getShownPromptName(app)).toBe(SETTINGS);
  });

  it('prompts when it is reopened from the launcher', async () => {
    const app = await startWithLocks();
    await showWindows(app, page);
    await openApp(app, launcher);

    await showWindows(app, page);

    expect(getShownPromptName(app)).toBe(SETTINGS);
  });

  it('prompts after screen-off', async () => {
    const app = await startWithLocks();
    await showWindows(app, page);

    await cycleScreen(app);

    expect(getShownPromptName(app)).toBe(SETTINGS);
  });
});
