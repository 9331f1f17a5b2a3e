import { test } from './preview';

test('wrong PINs lead to a lockout with a way to recover', async ({ preview }) => {
  await preview.openFreshInstall('data=demo');
  await preview.enterPin('0000');
  await preview.checkScreen('unlock-wrong', 'Wrong PIN');
  for (const pin of ['1111', '2222', '3333', '4444']) {
    await preview.enterPin(pin);
  }
  await preview.checkScreen('unlock-lockout', 'Too many attempts');
  await preview.pressButton('Forgot PIN?');
  await preview.pressButton('Continue');
  await preview.checkScreen('recovery', 'That is not a whole recovery code');
  await preview.pressButton('I don’t have the code');
  await preview.checkScreen('recovery-no-code', 'Starting again');
});

test('a failing keystore leaves the app locked', async ({ preview }) => {
  await preview.openFreshInstall('data=demo');
  await preview.setSimulatorCheckbox('Keystore fails', true);
  await preview.pressSimulatorButton('Restart the app’s process');
  await preview.checkScreen('unlock-unreadable', 'can’t be unlocked right now');
  await preview.setSimulatorCheckbox('Keystore fails', false);
  await preview.pressSimulatorButton('Erase the keystore');
  await preview.pressButton('Try again');
  await preview.checkScreen('recovery-lost', 'This phone has lost your PIN');
  await preview.pressButton('I don’t have the code');
  await preview.checkScreen('recovery-start-again', 'Start again?');
});
