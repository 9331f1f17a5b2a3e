import { authenticateWithPattern } from '../../../src/store/appLock/promptThunks';
import { selectOutages } from '../../../src/store/protection/protectionSelectors';
import { rootReducer } from '../../../src/store/rootReducer';
import { createCredential } from '../../../src/store/session/credentialThunks';
import { masterKeyCreated } from '../../../src/store/session/sessionSlice';
import { selectSettings, settingsChanged } from '../../../src/store/settings/settingsSlice';
import { saveContact } from '../../../src/store/sms/contactThunks';
import { savePassphrase } from '../../../src/store/sms/passphraseThunks';
import {
  BROWSER,
  getShownPromptName,
  getVisibleNames,
  openApp,
  startWithLocks,
  submitPin,
  TEST_PATTERN,
} from '../../support/appLock';
import { flushPromises, restartApp } from '../../support/startApp';
import { TRUSTED_NUMBER } from '../../support/startSmsApp';
import { decryptAllPhotos, enterWrongPins } from '../intruders/intruderActions';

const NEW_PIN = '1357';

async function startAgain() {
  const oldApp = await startWithLocks();
  oldApp.store.dispatch(saveContact({ label: 'Home', phoneText: TRUSTED_NUMBER }));
  await oldApp.store.dispatch(savePassphrase('blue42'));
  await enterWrongPins(oldApp);
  oldApp.device.keystore.entries.clear();

  const app = await restartApp(oldApp);
  await app.store.dispatch(createCredential({ method: 'pin', secret: NEW_PIN }));
  await flushPromises();
  return app;
}

describe('starting again after the keystore is erased', () => {
  it('keeps an app locked whose pattern is lost', async () => {
    const app = await startAgain();
    await openApp(app, BROWSER);

    await app.store.dispatch(authenticateWithPattern(BROWSER, TEST_PATTERN));

    expect(getShownPromptName(app)).toBe(BROWSER);
  });

  it('lets the new PIN open that app', async () => {
    const app = await startAgain();
    await openApp(app, BROWSER);

    await submitPin(app, NEW_PIN);

    expect(getVisibleNames(app)).toEqual([BROWSER]);
  });

  it('reports the lost passphrase', async () => {
    const { store } = await startAgain();

    expect(selectOutages(store.getState())).toMatchObject([{ cause: 'passphraseUnavailable' }]);
  });

  it('lists only photos that decrypt', async () => {
    const app = await startAgain();

    await enterWrongPins(app);

    expect(await decryptAllPhotos(app)).toEqual([expect.anything()]);
  });

  it('withdraws the confirmation of the old recovery code before a new one is written', () => {
    const state = rootReducer(undefined, settingsChanged({ isRecoveryCodeConfirmed: true }));

    const nextState = rootReducer(state, masterKeyCreated());

    expect(selectSettings(nextState).isRecoveryCodeConfirmed).toBe(false);
  });
});
