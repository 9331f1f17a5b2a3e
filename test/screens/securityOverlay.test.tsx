import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';

import { triggerAlarm } from '../../src/store/alarms/alarmThunks';
import { saveLock } from '../../src/store/appLock/lockThunks';
import { linkProtectionToggled } from '../../src/store/links/linksSlice';
import { appLocked } from '../../src/store/session/sessionSlice';
import { BROWSER_PACKAGE_NAME } from '../fakes/fakeLinkSource';
import { SYSTEM_PACKAGES } from '../fakes/fakeWindowMonitor';
import { createOtherApp, getVisibleNames, openApp, WALLET } from '../support/appLock';
import { enterPin, pressButton, pressSwitch, renderApp, runAndSettle } from '../support/renderApp';
import { flushPromises, launchApp, startApp, TEST_PIN } from '../support/startApp';

const ALARM = {
  name: 'alarm',
  title: 'This phone was moved',
  showOverlay: ({ store }) => store.dispatch(triggerAlarm('motion')),
  returnToScreen: () => enterPin(TEST_PIN),
};

const UNLOCK = {
  name: 'unlock',
  title: 'Lapwing is locked',
  showOverlay: ({ store }) => store.dispatch(appLocked()),
  returnToScreen: () => enterPin(TEST_PIN),
};

const APP_LOCK = {
  name: 'appLock',
  title: 'Wallet is locked',
  showOverlay: async (app) => {
    app.store.dispatch(saveLock(createOtherApp(WALLET), { method: 'pin' }));
    await openApp(app, WALLET);
  },
  returnToScreen: openLapwing,
};

const LINK_WARNING = {
  name: 'linkWarning',
  title: 'This site is an imitation',
  showOverlay: async (app) => {
    app.store.dispatch(linkProtectionToggled(true));
    await openApp(app, BROWSER_PACKAGE_NAME);
    app.device.linkSource.openUrl('https://xn--pypal-4ve.com/signin');
  },
  returnToScreen: openLapwing,
};

function openLapwing({ device }) {
  return runAndSettle(() => device.activityControl.bringToFront());
}

function pressBack() {
  return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function renderOverlay({ showOverlay }) {
  const app = await renderApp(await startApp());
  await runAndSettle(() => showOverlay(app));
  return app;
}

describe.each([ALARM, UNLOCK, APP_LOCK, LINK_WARNING])('the $name overlay', (overlay) => {
  it('keeps Back from the screen beneath it', async () => {
    const app = await renderApp(await startApp());
    await pressButton('Settings');
    await runAndSettle(() => overlay.showOverlay(app));

    await pressBack();
    await overlay.returnToScreen(app);

    expect(screen.getByText('Change PIN or password')).toBeVisible();
  });

  it('hides a dialog that was open', async () => {
    const app = await renderApp(await startApp());
    await pressSwitch(/Charger alarm/);
    const dialogTitle = screen.getByText('Plug in the charger first');

    await runAndSettle(() => overlay.showOverlay(app));

    expect(dialogTitle).not.toBeVisible();
  });

  it('stays after a deep link', async () => {
    await renderOverlay(overlay);
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

    await runAndSettle(() => handleUrl({ url: 'app.lapwing.security://settings' }));

    expect(screen.getByText(overlay.title)).toBeVisible();
  });
});

// A link warning ends when the owner leaves it; its page then warns again.
describe.each([ALARM, UNLOCK, APP_LOCK])('the $name overlay, which needs a PIN,', (overlay) => {
  it('stays when a notification tap opens the app', async () => {
    const app = await renderOverlay(overlay);
    await runAndSettle(() => app.device.activityControl.moveToBack());

    await openLapwing(app);

    expect(screen.getByText(overlay.title)).toBeVisible();
  });

  it('returns after a restart', async () => {
    const app = await startApp();
    await overlay.showOverlay(app);
    await flushPromises();
    app.endProcess();
    app.device.activityControl.moveToBack();

    await renderApp(await launchApp(app.device));

    expect(screen.getByText(overlay.title)).toBeVisible();
  });
});

describe('Back', () => {
  it.each([ALARM, UNLOCK])('does not close the $name overlay', async (overlay) => {
    await renderOverlay(overlay);

    await pressBack();

    expect(screen.getByText(overlay.title)).toBeVisible();
  });

  it('leads from the appLock overlay to the launcher', async () => {
    const app = await renderOverlay(APP_LOCK);

    await pressBack();

    expect(getVisibleNames(app)).toEqual([SYSTEM_PACKAGES.launcher]);
  });

  it('leaves the page of the linkWarning overlay', async () => {
    const { device } = await renderOverlay(LINK_WARNING);

    await pressBack();

    expect(device.linkSource.backPackageNames).toEqual([BROWSER_PACKAGE_NAME]);
  });
});

describe('the privacy cover', () => {
  it('lifts once the app has rendered after a resume', async () => {
    const { device } = await renderApp(await startApp());
    await runAndSettle(() => device.activityControl.moveToBack());

    await runAndSettle(() => device.activityControl.bringToFront());

    expect(device.privacyCover.isCovered).toBe(false);
  });
});
