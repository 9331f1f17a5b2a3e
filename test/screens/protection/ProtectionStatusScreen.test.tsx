import { screen } from '@testing-library/react-native';

import { HOUR_MS, SECOND_MS } from '../../../src/constants/time';
import { linkProtectionToggled } from '../../../src/store/links/linksSlice';
import { startFullScan } from '../../../src/store/scan/scanThunks';
import { armAlarm, changePermission } from '../../support/protection';
import { pressButton, renderApp, runAndSettle } from '../../support/renderApp';
import { startApp, type TestApp } from '../../support/startApp';

async function openStatus(prepareApp: (app: TestApp) => unknown = () => {}) {
  const app = await startApp();
  await armAlarm(app, 'charger');
  await prepareApp(app);
  await app.unlockApp();
  await renderApp(app);
  await pressButton(/Protection status/);
  return app;
}

describe('Home', () => {
  it('leads from its banner to the cause', async () => {
    const app = await startApp();
    await changePermission(app, 'camera', 'denied');
    await app.advanceTime(3 * SECOND_MS);
    await renderApp(app);

    await pressButton('Fix');

    expect(screen.getByText('Not working: Intruder photos')).toBeTruthy();
  });

  it.each([
    ['granted', 'Well protected'],
    ['granted', 'Nothing to fix'],
    ['denied', 'Needs attention'],
    ['denied', 'Not fully protected'],
  ])('with a full score and the camera %s says "%s"', async (status, expectedText) => {
    const app = await startApp();
    app.store.dispatch(linkProtectionToggled(true));
    await app.store.dispatch(startFullScan());
    await changePermission(app, 'camera', status);
    await app.advanceTime(3 * SECOND_MS);

    await renderApp(app);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('needs attention while changes cannot be saved', async () => {
    const app = await startApp();
    await app.store.dispatch(startFullScan());
    app.device.keyValueStorage.shouldFailWrites = true;
    app.store.dispatch(linkProtectionToggled(true));

    await renderApp(app);

    expect(screen.getByText('Needs attention')).toBeOnTheScreen();
  });

  it('shows no banner for a limited feature', async () => {
    const app = await startApp();
    await changePermission(app, 'batteryExemption', 'denied');
    await app.advanceTime(3 * SECOND_MS);

    await renderApp(app);

    expect(screen.queryByRole('button', { name: 'Fix' })).toBeNull();
  });
});

describe('Protection status', () => {
  it('requests a revoked permission', async () => {
    const { device } = await openStatus((app) => changePermission(app, 'camera', 'denied'));

    await pressButton('Allow the camera');

    expect(device.permissions.isGranted('camera')).toBe(true);
  });

  it('does not request accessibility before its disclosure is accepted', async () => {
    const { device } = await openStatus((app) => {
      app.store.dispatch(linkProtectionToggled(true));
      return changePermission(app, 'accessibility', 'denied');
    });

    await pressButton('Turn on Accessibility');

    expect(device.permissions.requestedKinds).toEqual([]);
  });

  it('restarts a stopped service', async () => {
    const { device } = await openStatus((app) => app.device.guardService.stopService());

    await pressButton('Start it again');

    expect(device.guardService.getStatus().isRunning).toBe(true);
  });

  it('offers the fix for Do Not Disturb that is turned on while the screen shows', async () => {
    const app = await openStatus();
    app.device.alarmPlayer.isMuted = true;
    await runAndSettle(() => app.advanceTime(5 * SECOND_MS));

    await pressButton('Open Do Not Disturb');

    expect(app.device.backgroundPolicy.openedPage).toBe('doNotDisturb');
  });

  it('opens App info for a battery restriction', async () => {
    const { device } = await openStatus((app) => (app.device.backgroundPolicy.isRestricted = true));

    await pressButton('Open App info');

    expect(device.permissions.appSettingsOpenCount).toBe(1);
  });

  it('leaves autostart unverified after a visit to its page', async () => {
    await openStatus((app) => (app.device.backgroundPolicy.manufacturer = 'Xiaomi'));

    await pressButton('Open the phone’s settings');

    expect(screen.getByText('Lapwing can’t read this setting')).toBeTruthy();
  });

  it('does not mention autostart on a phone without it', async () => {
    await openStatus();

    expect(screen.queryByText('Check autostart yourself')).toBeNull();
  });

  it('shows the times of an interruption', async () => {
    await openStatus(async (app) => {
      await changePermission(app, 'camera', 'denied');
      await app.advanceTime(HOUR_MS);
      await changePermission(app, 'camera', 'granted');
    });

    expect(screen.getByText(/Intruder photos\s9:41 AM to 10:41 AM \(1 hour\)/)).toBeTruthy();
  });
});
