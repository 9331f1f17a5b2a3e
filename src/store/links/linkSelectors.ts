import {
  selectIsLinkProtectionEnabled,
  selectIsLinkProtectionSupported,
  selectLinkWarning,
} from './linksSlice';
import { selectIsPermissionGranted } from '../permissions/permissionsSlice';
import type { RootState } from '../types';

/** `notWorking`: the toggle is on, but the accessibility service is not connected. */
export type LinkProtectionStatus = 'on' | 'off' | 'notWorking';

export function selectLinkProtectionStatus(state: RootState): LinkProtectionStatus {
  if (!selectIsLinkProtectionEnabled(state)) {
    return 'off';
  }
  return selectIsPermissionGranted(state, 'accessibility') ? 'on' : 'notWorking';
}

export function selectHasLinkWarning(state: RootState): boolean {
  return selectLinkWarning(state) !== null;
}

/** False on a platform without link protection, so that its score loses nothing. */
export function selectIsLinkProtectionOff(state: RootState): boolean {
  return selectIsLinkProtectionSupported(state) && selectLinkProtectionStatus(state) !== 'on';
}
