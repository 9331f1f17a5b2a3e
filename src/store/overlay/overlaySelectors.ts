import { selectHasActiveAlarm } from '../alarms/alarmSelectors';
import { selectHasLockPrompt } from '../appLock/appLockSelectors';
import { selectHasLinkWarning } from '../links/linkSelectors';
import { selectCredentialStatus, selectIsUnlocked } from '../session/sessionSlice';
import type { RootState } from '../types';

export type OverlayKind = 'alarm' | 'appLock' | 'linkWarning' | 'unlock';

/** Returns the overlay that must appear even while another app is in front. */
export function selectUrgentOverlay(state: RootState): OverlayKind | null {
  if (selectHasActiveAlarm(state)) {
    return 'alarm';
  }
  if (selectHasLockPrompt(state)) {
    return 'appLock';
  }
  return selectHasLinkWarning(state) ? 'linkWarning' : null;
}

/** Returns the overlay that covers the navigator. */
export function selectActiveOverlay(state: RootState): OverlayKind | null {
  const isLocked = !selectIsUnlocked(state) && selectCredentialStatus(state) !== 'absent';
  return selectUrgentOverlay(state) ?? (isLocked ? 'unlock' : null);
}
