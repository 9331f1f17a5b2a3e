import { addListener } from '@reduxjs/toolkit';

import { appUnlocked, selectIsUnlocked } from './sessionSlice';
import { stopAllAlarms } from '../alarms/alarmThunks';
import type { AppThunk } from '../types';

/** Every way of proving ownership ends here, with the key that it unwrapped. */
export function unlockApp(masterKey: Uint8Array): AppThunk {
  return (dispatch, _getState, { keyring }) => {
    keyring.setMasterKey(masterKey);
    dispatch(appUnlocked());
    dispatch(stopAllAlarms());
  };
}

/** Resolves at the next unlock, or at once. The app can relock while a picker is open. */
export function waitUntilUnlocked(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    new Promise((resolve) => {
      if (selectIsUnlocked(getState())) {
        resolve();
        return;
      }
      dispatch(
        addListener({
          actionCreator: appUnlocked,
          effect: (_action, listener) => {
            listener.unsubscribe();
            resolve();
          },
        }),
      );
    });
}
