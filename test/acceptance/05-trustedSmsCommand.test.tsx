import { screen } from '@testing-library/react-native';

import {
  enterPin,
  enterText,
  openTab,
  pressButton,
  renderApp,
  runAndSettle,
} from '../support/renderApp';
import { startApp, TEST_PIN } from '../support/startApp';

async function sendCommandAfterSetup() {
  const { device } = await renderApp(await startApp());
  await openTab('Anti-Theft');
  await pressButton('Add');
  await enterText('Name', 'Sam');
  await enterText('Mobile number', '+15550100');
  await pressButton('Save');
  await pressButton('Set');
  await enterPin(TEST_PIN);
  await pressButton('Set passphrase');
  await enterText('Passphrase', 'blue42');
  await pressButton('Save');
  await pressButton('Back');
  await runAndSettle(() => device.smsGateway.receiveMessage('+15550100', 'SEC blue42 ALARM'));
  return device;
}

describe('ALARM from a trusted contact', () => {
  it('sounds the alarm', async () => {
    const { alarmPlayer } = await sendCommandAfterSetup();

    expect(alarmPlayer.output).toMatchObject({ causes: ['remote'] });
  });

  it('is answered with OK ALARM', async () => {
    const { smsGateway } = await sendCommandAfterSetup();

    expect(smsGateway.sentMessages).toMatchObject([{ phoneE164: '+15550100', body: 'OK ALARM' }]);
  });

  it('marks the contact as tested', async () => {
    await sendCommandAfterSetup();

    await enterPin(TEST_PIN);

    expect(screen.getByText('Tested')).toBeOnTheScreen();
  });
});
