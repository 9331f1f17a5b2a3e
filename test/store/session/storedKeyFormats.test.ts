import { selectArmedAtMs } from '../../../src/store/alarms/alarmSelectors';
import { selectFailureRecords } from '../../../src/store/attempts/attemptsSlice';
import { unlockWithBiometrics } from '../../../src/store/session/biometricThunks';
import { unlockWithCredential } from '../../../src/store/session/credentialThunks';
import { recoverWithCode } from '../../../src/store/session/recoveryThunks';
import { selectSettings } from '../../../src/store/settings/settingsSlice';
import keystoreEntries from '../../fixtures/credential/keystore.v1.json';
import recoverySlot from '../../fixtures/credential/recovery.v1.json';
import secrets from '../../fixtures/credential/secrets.json';
import { createTestDevice, launchApp } from '../../support/startApp';

function launchWithFixtures() {
  const device = createTestDevice();
  for (const [name, value] of Object.entries(keystoreEntries)) {
    device.keystore.entries.set(name, JSON.stringify(value));
  }
  device.privateFiles.files.set('keys/recovery.json', Buffer.from(JSON.stringify(recoverySlot)));
  device.biometrics.secret = secrets.masterKey;
  return launchApp(device);
}

describe('the version 1 key formats', () => {
  it.each([
    ['credential', unlockWithCredential(secrets.pin)],
    ['biometric', unlockWithBiometrics()],
    ['recovery', recoverWithCode(secrets.recoveryCode, { method: 'pin', secret: '1357' })],
  ])('yield masterKey from the %s slot', async (_name, openSlot) => {
    const { store } = await launchWithFixtures();

    await store.dispatch(openSlot);

    const masterKey = store.dispatch((_dispatch, _getState, { keyring }) => keyring.getMasterKey());
    expect(Buffer.from(masterKey).toString('base64')).toBe(secrets.masterKey);
  });

  it('restore the failure count', async () => {
    const { store } = await launchWithFixtures();

    expect(selectFailureRecords(store.getState())).toEqual(keystoreEntries.attempts.records);
  });

  it('restore the armed modes', async () => {
    const { store } = await launchWithFixtures();

    expect(selectArmedAtMs(store.getState(), 'motion')).toBe(1799400000000);
  });

  it('restore the wrong-attempt alarm', async () => {
    const { store } = await launchWithFixtures();

    expect(selectSettings(store.getState()).isWrongAttemptAlarmEnabled).toBe(true);
  });
});
