import { savePatternLock } from '../../../src/store/appLock/lockThunks';
import { finishQuiz } from '../../../src/store/courses/courseThunks';
import { exportData } from '../../../src/store/export/exportThunks';
import { enableBiometrics } from '../../../src/store/session/biometricThunks';
import {
  changeCredential,
  unlockWithCredential,
} from '../../../src/store/session/credentialThunks';
import { loadRecoveryCode } from '../../../src/store/session/recoveryThunks';
import { enableChannel } from '../../../src/store/spam/channelThunks';
import { BROWSER, createOtherApp, TEST_PATTERN } from '../../support/appLock';
import { createTestDevice, startApp } from '../../support/startApp';
import { receiveSms, startSmsApp, TRUSTED_NUMBER } from '../../support/startSmsApp';
import { DOCUMENT, importDocuments, MARKER } from '../../support/vault';
import { receiveText, SCAM } from '../spam/spamApp';

const PASSWORD = 'planted password';

/** Uses each feature that holds a secret, and returns everything that could leak one. */
async function plantSecrets() {
  const app = await startSmsApp();
  const { device, store } = app;
  await store.dispatch(changeCredential({ method: 'password', secret: PASSWORD }));
  await store.dispatch(unlockWithCredential(PASSWORD));
  await store.dispatch(enableBiometrics());
  await store.dispatch(enableChannel('sms'));
  await store.dispatch(savePatternLock(createOtherApp(BROWSER), TEST_PATTERN));
  await importDocuments(app, [DOCUMENT]);
  await receiveSms(app, 'SEC blue42 STOP');
  await receiveSms(app, 'SEC mistyped42 STOP');
  await receiveText(app, SCAM);
  await store.dispatch(exportData());
  return {
    secrets: {
      password: PASSWORD,
      passwordHash: JSON.parse(device.keystore.entries.get('credential')).hash,
      masterKey: device.biometrics.secret,
      recoveryCode: await store.dispatch(loadRecoveryCode()),
      passphrase: 'blue42',
      wrongPassphrase: 'mistyped42',
      vaultName: DOCUMENT.name,
      vaultContent: MARKER,
    },
    outputs: {
      export: Buffer.from(device.fileSharing.sharedFiles[0].bytes).toString(),
      events: JSON.stringify(app.getEventDetails()),
      actions: JSON.stringify(app.actions),
    },
  };
}

async function readExport({ device, store }) {
  await store.dispatch(exportData());
  return JSON.parse(Buffer.from(device.fileSharing.sharedFiles[0].bytes).toString());
}

let secrets;
let outputs;

beforeAll(async () => {
  ({ secrets, outputs } = await plantSecrets());
});

describe.each(['export', 'events', 'actions'])('the serialized %s', (outputName) => {
  it.each([
    'password',
    'passwordHash',
    'masterKey',
    'recoveryCode',
    'passphrase',
    'wrongPassphrase',
    'vaultName',
    'vaultContent',
  ])('lacks the %s', (secretName) => {
    expect(outputs[outputName]).not.toContain(secrets[secretName]);
  });
});

describe('the export', () => {
  it('lists the trusted contacts', () => {
    expect(JSON.parse(outputs.export).trustedContacts).toMatchObject([
      { phoneE164: TRUSTED_NUMBER },
    ]);
  });

  it('lists a blocked text without its body', () => {
    expect(JSON.parse(outputs.export).spamFilter.blockedItems).toEqual([
      { channel: 'sms', reason: 'detection', blockedAtMs: expect.any(Number), isRestored: false },
    ]);
  });

  it('lists the battery samples', async () => {
    const { battery } = await readExport(await startApp());

    expect(battery.samples).toMatchObject([{ levelPercent: 76, temperatureCelsius: 31 }]);
  });

  it('lists the battery alerts', async () => {
    const device = createTestDevice();
    device.batterySource.temperatureCelsius = 47;

    const { battery } = await readExport(await startApp(device));

    expect(battery.alerts).toMatchObject([{ kind: 'batteryOverheated', temperatureCelsius: 47 }]);
  });

  it('lists the course progress', async () => {
    const app = await startApp();
    app.store.dispatch(finishQuiz('scam-texts', 80));

    const { courseProgress } = await readExport(app);

    expect(courseProgress).toMatchObject({ 'scam-texts': { bestScorePercent: 80 } });
  });

  it('is marked complete when every slice has loaded', () => {
    expect(JSON.parse(outputs.export).isComplete).toBe(true);
  });

  it('is marked incomplete when a slice is unreadable', async () => {
    const device = createTestDevice();
    device.keyValueStorage.entries.set('lapwing.courses', '{');

    expect((await readExport(await startApp(device))).isComplete).toBe(false);
  });
});
