import type { AppReference } from './appReference';
import {
  MAX_PROTECTED_APP_COUNT,
  protectionAdded,
  selectUninstallGuard,
  uninstallGuardToggled,
} from './uninstallGuardSlice';
import { requestPermission } from '../permissions/permissionThunks';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

/** Requests device admin rights. Until they are granted, the status is `permissionNeeded`. */
export function enableUninstallGuard(): AppThunk<'enabled' | 'recoveryCodeRequired'> {
  return (dispatch, getState) => {
    if (!selectSettings(getState()).isRecoveryCodeConfirmed) {
      return 'recoveryCodeRequired';
    }
    dispatch(uninstallGuardToggled(true));
    void dispatch(requestPermission('deviceAdmin'));
    return 'enabled';
  };
}

export function protectApp(app: AppReference): AppThunk<'protected' | 'limitReached'> {
  return (dispatch, getState) => {
    if (selectUninstallGuard(getState()).protectedApps.length >= MAX_PROTECTED_APP_COUNT) {
      return 'limitReached';
    }
    dispatch(protectionAdded(app));
    return 'protected';
  };
}
