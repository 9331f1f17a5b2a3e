import { screen } from '@testing-library/react-native';

import { triggerAlarm } from '../../src/store/alarms/alarmThunks';
import { enableBiometrics } from '../../src/store/session/biometricThunks';
import { changeCredential } from '../../src/store/session/credentialThunks';
import { getModeStatus, getSoundingCauses } from '../store/alarms/armedApp';
import { enterPin, pressButton, pressSwitch, renderApp } from '../support/renderApp';
import { createTestDevice, restartApp, startApp } from '../support/startApp';

describe('the alarm screen with an unreadable keystore', () => {
  async function renderAlarm() {
    const app = await startApp();
    await app.store.dispatch(changeCredential({ method: 'password', secret: 'blue heron' }));
    app.store.dispatch(triggerAlarm('motion'));
    app.device.keystore.shouldFailReads = true;
    return renderApp(await restartApp(app));
  }

  it('asks for the password once the keystore answers', async () => {
    const { device } = await renderAlarm();
    device.keystore.shouldFailReads = false;

    await pressButton('Try again');

    expect(screen.getByText('Enter your password to stop the alarm')).toBeVisible();
  });

  it('offers the emergency call', async () => {
    const { device } = await renderAlarm();

    await pressButton('Emergency call');

    expect(device.telephony.emergencyDialerOpenCount).toBe(1);
  });
});

it('starting again stops an alarm when no key slot remains', async () => {
  const previousApp = await startApp();
  previousApp.store.dispatch(triggerAlarm('motion'));
  previousApp.device.keystore.entries.clear();
  await previousApp.device.privateFiles.deletePath('keys');
  await previousApp.device.privateFiles.deletePath('intruders');
  await previousApp.device.privateFiles.deletePath('vault');
  const app = await renderApp(await restartApp(previousApp));

  await pressButton('Use recovery code');
  await pressButton('I don’t have the code');
  await pressButton('Start again');
  await enterPin('1357');
  await enterPin('1357');

  expect(getSoundingCauses(app)).toEqual([]);
});

it('the alarm screen offers face unlock on a phone without a fingerprint sensor', async () => {
  const app = await startApp(createTestDevice('ios'));
  app.device.biometrics.kind = 'face';
  await app.store.dispatch(enableBiometrics());
  app.store.dispatch(triggerAlarm('motion'));

  await renderApp(app);

  expect(screen.getByRole('button', { name: 'Face unlock' })).toBeVisible();
});

describe('allowing the battery exemption during a countdown', () => {
  async function allowExemption() {
    const device = createTestDevice();
    device.permissions.setStatus('batteryExemption', 'denied');
    const app = await renderApp(await startApp(device));
    await pressSwitch(/Motion alarm/);
    await pressButton('Allow');
    return app;
  }

  it('requests it', async () => {
    const { device } = await allowExemption();

    expect(device.permissions.requestedKinds).toEqual(['batteryExemption']);
  });

  it('cancels the countdown', async () => {
    expect(getModeStatus(await allowExemption(), 'motion')).toBe('off');
  });
});
