import { loadRecoveryCode } from './recoveryThunks';
import {
  credentialNotFound,
  credentialStored,
  masterKeyCreated,
  selectCredentialStatus,
} from './sessionSlice';
import { unlockApp } from './sessionThunks';
import type { AttemptTrigger } from '../../services/credential/attemptTrigger';
import type { Credential } from '../../services/credential/credentialRules';
import {
  openCredentialSlot,
  readCredentialRecord,
  writeCredentialSlot,
} from '../../services/credential/credentialSlot';
import { archiveEncryptedData, hasEncryptedData } from '../../services/credential/encryptedData';
import { KEY_SIZE_BYTES } from '../../services/credential/sealedBytes';
import { logError } from '../../utils/logError';
import { resetFailures, runAttempt, type AttemptResult } from '../attempts/attemptThunks';
import type { AppThunk } from '../types';

export function loadCredentialStatus(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    try {
      const record = await readCredentialRecord(ports);
      if (record === null) {
        dispatch(credentialNotFound((await hasEncryptedData(ports)) ? 'lost' : 'absent'));
      } else {
        dispatch(credentialStored(record.method));
      }
    } catch {
      dispatch(credentialNotFound('unreadable'));
    }
  };
}

/**
 * Creates a `masterKey` under `credential` and unlocks the app. Data under a lost key is archived.
 * Rejects while a credential record exists or may exist.
 */
export function createCredential(credential: Credential): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    await dispatch(loadCredentialStatus());
    const status = selectCredentialStatus(getState());
    if (status !== 'absent' && status !== 'lost') {
      throw new Error(`Cannot create a masterKey while credentialStatus is ${status}`);
    }
    await ports.biometrics.deleteSecret();
    await archiveEncryptedData(ports);
    const masterKey = ports.cryptography.getRandomBytes(KEY_SIZE_BYTES);
    await writeCredentialSlot(ports, credential, masterKey);
    await dispatch(resetFailures('credential'));
    dispatch(masterKeyCreated());
    dispatch(unlockApp(masterKey));
    dispatch(credentialStored(credential.method));
    // The screen that shows the code tries again, and reports a failure.
    dispatch(loadRecoveryCode()).catch(logError);
  };
}

/** Wraps the current `masterKey` under `credential`. The other slots are unaffected. */
export function changeCredential(credential: Credential): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyring, ports }) => {
    await writeCredentialSlot(ports, credential, keyring.getMasterKey());
    dispatch(credentialStored(credential.method));
  };
}

function attemptCredential(
  secret: string,
  trigger: AttemptTrigger,
  onAccepted?: (masterKey: Uint8Array) => void,
): AppThunk<Promise<AttemptResult>> {
  return async (dispatch, _getState, { ports }) => {
    const result = await dispatch(
      runAttempt('credential', trigger, async () => {
        const masterKey = await openCredentialSlot(ports, secret);
        if (masterKey !== null) {
          onAccepted?.(masterKey);
        }
        return masterKey !== null;
      }),
    );
    if (result === 'unavailable') {
      await dispatch(loadCredentialStatus());
    }
    return result;
  };
}

/** Checks `secret`, counting a failure, without unlocking the app. */
export function verifyCredential(
  secret: string,
  trigger: AttemptTrigger,
): AppThunk<Promise<AttemptResult>> {
  return attemptCredential(secret, trigger);
}

export function unlockWithCredential(secret: string): AppThunk<Promise<AttemptResult>> {
  return (dispatch) =>
    dispatch(attemptCredential(secret, 'appUnlock', (masterKey) => dispatch(unlockApp(masterKey))));
}
