import { patternLost, selectLockedApp } from './appLockSlice';
import { sendLockEvent } from './lockEventThunks';
import type { LockTarget } from '../../services/appLock/lockTargets';
import type { Pattern } from '../../services/appLock/pattern';
import { readPatternRecord, verifyPattern } from '../../services/appLock/patternRecord';
import { resetFailures, runAttempt, type AttemptResult } from '../attempts/attemptThunks';
import { verifyBiometrics, type BiometricStatus } from '../session/biometricThunks';
import { verifyCredential } from '../session/credentialThunks';
import type { AppThunk } from '../types';

export function cancelPrompt(): AppThunk {
  return sendLockEvent({ type: 'cancelled' });
}

/** The app credential opens any lock. Like the other methods, it does not unlock Lapwing. */
export function authenticateWithCredential(
  target: LockTarget,
  secret: string,
): AppThunk<Promise<AttemptResult>> {
  return async (dispatch) => {
    const result = await dispatch(verifyCredential(secret, 'appLock'));
    if (result === 'accepted') {
      dispatch(sendLockEvent({ type: 'authenticated', target }));
      await dispatch(resetFailures('pattern'));
    }
    return result;
  };
}

/** A lock whose pattern the keystore has lost stays locked, and changes to the app credential. */
export function authenticateWithPattern(
  packageName: string,
  pattern: Pattern,
): AppThunk<Promise<AttemptResult>> {
  return async (dispatch, getState, { ports }) => {
    const patternId = selectLockedApp(getState(), packageName)?.patternId;
    if (!patternId) {
      return 'unavailable';
    }
    const result = await dispatch(
      runAttempt('pattern', 'appLock', async () => {
        const record = await readPatternRecord(ports, patternId);
        if (record === null) {
          dispatch(patternLost(patternId));
          throw new Error(`The keystore has no record for patternId ${patternId}`);
        }
        return verifyPattern(ports, record, pattern);
      }),
    );
    if (result === 'accepted') {
      dispatch(sendLockEvent({ type: 'authenticated', target: { kind: 'app', packageName } }));
    }
    return result;
  };
}

export function authenticateWithBiometrics(
  packageName: string,
): AppThunk<Promise<BiometricStatus>> {
  return async (dispatch) => {
    const status = await dispatch(verifyBiometrics());
    if (status === 'success') {
      dispatch(sendLockEvent({ type: 'authenticated', target: { kind: 'app', packageName } }));
    }
    return status;
  };
}
