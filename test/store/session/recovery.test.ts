import { selectActiveOverlay } from '../../../src/store/overlay/overlaySelectors';
import {
  changeCredential,
  createCredential,
  unlockWithCredential,
} from '../../../src/store/session/credentialThunks';
import {
  checkRecoveryCode,
  confirmRecoveryCode,
  loadRecoveryCode,
  recoverWithCode,
  replaceRecoveryCode,
} from '../../../src/store/session/recoveryThunks';
import { selectCredentialStatus } from '../../../src/store/session/sessionSlice';
import { unlockApp } from '../../../src/store/session/sessionThunks';
import { selectSettings } from '../../../src/store/settings/settingsSlice';
import { flushPromises, restartApp, startApp, TEST_PIN } from '../../support/startApp';

const NEW_CREDENTIAL = { method: 'pin', secret: '135790' };

function getMasterKey({ store }) {
  return store.dispatch((_dispatch, _getState, { keyring }) => keyring.getMasterKey());
}

async function startWithCode() {
  const app = await startApp();
  return {
    ...app,
    code: await app.store.dispatch(loadRecoveryCode()),
    masterKey: getMasterKey(app),
  };
}

async function loseKeystore() {
  const app = await startWithCode();
  app.device.keystore.entries.clear();
  return { ...app, ...(await restartApp(app)) };
}

describe('an empty keystore beside existing files', () => {
  it('reads as a lost credential', async () => {
    const { store } = await loseKeystore();

    expect(selectCredentialStatus(store.getState())).toBe('lost');
  });

  it('leaves the app locked', async () => {
    const { store } = await loseKeystore();

    expect(selectActiveOverlay(store.getState())).toBe('unlock');
  });

  it('yields the same masterKey for the recovery code', async () => {
    const app = await loseKeystore();

    await app.store.dispatch(recoverWithCode(app.code, NEW_CREDENTIAL));

    expect(getMasterKey(app)).toEqual(app.masterKey);
  });

  it('keeps the old recovery slot when the owner starts again', async () => {
    const { device, store } = await loseKeystore();
    const slotBytes = await device.privateFiles.readFile('keys/recovery.json');

    await store.dispatch(createCredential(NEW_CREDENTIAL));

    expect(await device.privateFiles.readFile('archive/1/keys/recovery.json')).toEqual(slotBytes);
  });
});

describe('starting again', () => {
  it.each([
    ['present', false],
    ['unreadable', true],
  ])('is refused while the credential record is %s', async (status, shouldFailReads) => {
    const { device, store } = await startApp();
    device.keystore.shouldFailReads = shouldFailReads;

    await expect(store.dispatch(createCredential(NEW_CREDENTIAL))).rejects.toThrow(status);
  });
});

describe('the recovery code', () => {
  it('sets a new PIN', async () => {
    const { store, code } = await startWithCode();

    await store.dispatch(recoverWithCode(code, NEW_CREDENTIAL));

    expect(await store.dispatch(unlockWithCredential(NEW_CREDENTIAL.secret))).toBe('accepted');
  });

  it('stays the same across unlocks', async () => {
    const firstApp = await startWithCode();
    const app = await restartApp(firstApp);

    await app.unlockApp();

    expect(await app.store.dispatch(loadRecoveryCode())).toBe(firstApp.code);
  });

  it('keeps working after a transient decryption failure at unlock', async () => {
    const app = await startWithCode();
    jest.spyOn(app.device.cryptography, 'decryptAesGcm').mockResolvedValueOnce(null);

    app.store.dispatch(unlockApp(app.masterKey));
    await flushPromises();

    expect(await app.store.dispatch(checkRecoveryCode(app.code))).toBe('accepted');
  });

  it('stops working once replaced', async () => {
    const { store, code } = await startWithCode();

    await store.dispatch(replaceRecoveryCode());

    expect(await store.dispatch(checkRecoveryCode(code))).toBe('wrong');
  });

  it('needs a new confirmation when its slot is damaged', async () => {
    const app = await startWithCode();
    await app.store.dispatch(confirmRecoveryCode(app.code));
    app.device.privateFiles.files.set('keys/recovery.json', new Uint8Array(3));

    await app.unlockApp();

    expect(selectSettings(app.store.getState()).isRecoveryCodeConfirmed).toBe(false);
  });
});

describe.each([
  ['cryptography', 'deriveScryptKey'],
  ['cryptography', 'encryptAesGcm'],
  ['keystore', 'setEntry'],
])('a credential change whose process ends after %s.%s', (portName, methodName) => {
  async function interruptChange() {
    const app = await startWithCode();
    const port = app.device[portName];
    const method = port[methodName].bind(port);
    jest.spyOn(port, methodName).mockImplementationOnce((...args) => {
      app.endProcess();
      return method(...args).then(() => new Promise(() => {}));
    });
    void app.store.dispatch(changeCredential(NEW_CREDENTIAL));
    return { ...app, ...(await restartApp(app)) };
  }

  it('leaves exactly one working credential', async () => {
    const { store } = await interruptChange();

    const results = await Promise.all(
      [TEST_PIN, NEW_CREDENTIAL.secret].map((pin) => store.dispatch(unlockWithCredential(pin))),
    );

    expect(results.sort()).toEqual(['accepted', 'rejected']);
  });

  it('leaves the recovery code working', async () => {
    const { store, code } = await interruptChange();

    expect(await store.dispatch(checkRecoveryCode(code))).toBe('accepted');
  });
});
