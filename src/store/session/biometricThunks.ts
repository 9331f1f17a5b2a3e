import { base64 } from '@scure/base';

import { unlockApp } from './sessionThunks';
import { i18n } from '../../i18n';
import type { BiometricReadResult } from '../../ports/biometrics';
import { resetFailures } from '../attempts/attemptThunks';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

export type BiometricStatus = BiometricReadResult['status'];

/** Resolves to false when the prompt is dismissed or fails. */
export function enableBiometrics(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { keyring, ports }) => {
    const secret = base64.encode(keyring.getMasterKey());
    const isStored = await ports.biometrics.storeSecret(
      secret,
      i18n.t('credential.biometric.promptTitle'),
    );
    dispatch(settingsChanged({ isBiometricEnabled: isStored }));
    return isStored;
  };
}

export function disableBiometrics(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    dispatch(settingsChanged({ isBiometricEnabled: false }));
    await ports.biometrics.deleteSecret();
  };
}

function openBiometricSlot(): AppThunk<Promise<BiometricReadResult>> {
  return async (dispatch, _getState, { ports }) => {
    const result = await ports.biometrics.readSecret(i18n.t('credential.biometric.promptTitle'));
    if (result.status === 'success') {
      void dispatch(resetFailures('credential'));
    } else if (result.status === 'invalidated') {
      dispatch(settingsChanged({ isBiometricEnabled: false }));
    }
    return result;
  };
}

/** Checks the fingerprint without unlocking the app. A lockout does not apply to it. */
export function verifyBiometrics(): AppThunk<Promise<BiometricStatus>> {
  return async (dispatch) => (await dispatch(openBiometricSlot())).status;
}

export function unlockWithBiometrics(): AppThunk<Promise<BiometricStatus>> {
  return async (dispatch) => {
    const result = await dispatch(openBiometricSlot());
    if (result.status === 'success') {
      dispatch(unlockApp(base64.decode(result.secret)));
    }
    return result.status;
  };
}
