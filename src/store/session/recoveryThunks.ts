import { credentialStored, recoveryCodeReplaced } from './sessionSlice';
import { unlockApp } from './sessionThunks';
import type { Ports } from '../../ports';
import type { Credential } from '../../services/credential/credentialRules';
import { writeCredentialSlot } from '../../services/credential/credentialSlot';
import { parseRecoveryCode } from '../../services/credential/recoveryCode';
import {
  openRecoverySlot,
  readRecoveryCode,
  readRecoverySlot,
  writeRecoverySlot,
} from '../../services/credential/recoverySlot';
import { resetFailures } from '../attempts/attemptThunks';
import { logEvent } from '../events/eventThunks';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

export type RecoveryCodeStatus = 'accepted' | 'malformed' | 'wrong' | 'unavailable';

type RecoveryResult =
  | { status: 'accepted'; masterKey: Uint8Array }
  | { status: Exclude<RecoveryCodeStatus, 'accepted'> };

async function recoverMasterKey(ports: Ports, codeText: string): Promise<RecoveryResult> {
  const code = parseRecoveryCode(codeText);
  if (code === null) {
    return { status: 'malformed' };
  }
  const slot = await readRecoverySlot(ports).catch(() => null);
  if (slot === null) {
    return { status: 'unavailable' };
  }
  const masterKey = await openRecoverySlot(ports.cryptography, slot, code);
  return masterKey === null ? { status: 'wrong' } : { status: 'accepted', masterKey };
}

export function checkRecoveryCode(codeText: string): AppThunk<Promise<RecoveryCodeStatus>> {
  return async (_dispatch, _getState, { ports }) =>
    (await recoverMasterKey(ports, codeText)).status;
}

/** Records that the owner holds a working copy of the code, when `codeText` is one. */
export function confirmRecoveryCode(codeText: string): AppThunk<Promise<RecoveryCodeStatus>> {
  return async (dispatch) => {
    const status = await dispatch(checkRecoveryCode(codeText));
    if (status === 'accepted') {
      dispatch(settingsChanged({ isRecoveryCodeConfirmed: true }));
    }
    return status;
  };
}

/** Replaces the credential, keeping `masterKey`, and unlocks the app. */
export function recoverWithCode(codeText: string, credential: Credential): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    const result = await recoverMasterKey(ports, codeText);
    if (result.status !== 'accepted') {
      throw new Error(`codeText does not open the recovery slot: ${result.status}`);
    }
    await writeCredentialSlot(ports, credential, result.masterKey);
    await dispatch(resetFailures('credential'));
    dispatch(credentialStored(credential.method));
    dispatch(settingsChanged({ isRecoveryCodeConfirmed: true }));
    dispatch(logEvent('credential', { kind: 'credentialRecovered' }));
    dispatch(unlockApp(result.masterKey));
  };
}

function writeRecoveryCode(masterKey: Uint8Array): AppThunk<Promise<string>> {
  return (dispatch, _getState, { ports }) => {
    // First, so that an interrupted write never leaves an unseen code marked as confirmed.
    dispatch(recoveryCodeReplaced());
    return writeRecoverySlot(ports, masterKey);
  };
}

/** Resolves to a new code. The app must be unlocked. */
export function replaceRecoveryCode(): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { keyring }) => {
    const masterKey = keyring.getMasterKey();
    return keyring.enqueueSlotTask(() => dispatch(writeRecoveryCode(masterKey)));
  };
}

/** Resolves to the current code, creating one when no working slot exists. The app must be unlocked. */
export function loadRecoveryCode(): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { keyring, ports }) => {
    const masterKey = keyring.getMasterKey();
    return keyring.enqueueSlotTask(
      async () =>
        (await readRecoveryCode(ports, masterKey)) ?? dispatch(writeRecoveryCode(masterKey)),
    );
  };
}

/**
 * Withdraws the confirmation when the slot does not open. It never replaces the slot: the failure
 * may be transient, and the owner's copy is worth more than a code that nobody has seen.
 */
export function verifyRecoverySlot(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyring, ports }) => {
    const masterKey = keyring.getMasterKey();
    if ((await keyring.enqueueSlotTask(() => readRecoveryCode(ports, masterKey))) === null) {
      dispatch(settingsChanged({ isRecoveryCodeConfirmed: false }));
    }
  };
}
