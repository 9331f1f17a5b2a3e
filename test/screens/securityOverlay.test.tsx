import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';

import { triggerAlarm } from '../../src/store/alarms/alarmThunks';
import { appLocked } from '../../src/store/session/sessionSlice';
import { enterPin, pressButton, pressSwitch, renderApp, runAndSettle } from '../support/renderApp';
import { restartApp, startApp, TEST_PIN } from '../support/startApp';

const OVERLAYS = [
  {
    name: 'alarm',
    title: 'This phone was moved',
    showOverlay: ({ store }) => store.dispatch(triggerAlarm('motion')),
  },
  {
    name: 'unlock',
    title: 'Lapwing is locked',
    showOverlay: ({ store }) => store.dispatch(appLocked()),
  },
];

function pressBack() {
  return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe.each(OVERLAYS)('the $name overlay', ({ title, showOverlay }) => {
  it('stays after Back', async () => {
    const app = await renderApp(await startApp());
    await runAndSettle(() => showOverlay(app));

    await pressBack();

    expect(screen.getByText(title)).toBeVisible();
  });

  it('keeps Back from the screen beneath it', async () => {
    const app = await renderApp(await startApp());
    await pressButton('Settings');
    await runAndSettle(() => showOverlay(app));

    await pressBack();
    await enterPin(TEST_PIN);

    expect(screen.getByText('Change PIN or password')).toBeVisible();
  });

  it('hides a dialog that was open', async () => {
    const app = await renderApp(await startApp());
    await pressSwitch(/Charger alarm/);
    const dialogTitle = screen.getByText('Plug in the charger first');

    await runAndSettle(() => showOverlay(app));

    expect(dialogTitle).not.toBeVisible();
  });

  it('stays when a notification tap opens the app', async () => {
    const app = await renderApp(await startApp());
    await runAndSettle(() => showOverlay(app));
    await runAndSettle(() => app.device.activityControl.moveToBack());

    await runAndSettle(() => app.device.activityControl.bringToFront());

    expect(screen.getByText(title)).toBeVisible();
  });

  it('stays after a deep link', async () => {
    const app = await renderApp(await startApp());
    await runAndSettle(() => showOverlay(app));
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

    await runAndSettle(() => handleUrl({ url: 'app.lapwing.security://settings' }));

    expect(screen.getByText(title)).toBeVisible();
  });

  it('returns after a restart', async () => {
    const app = await startApp();
    showOverlay(app);

    await renderApp(await restartApp(app));

    expect(screen.getByText(title)).toBeVisible();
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
