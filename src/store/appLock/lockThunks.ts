import {
  lockRemoved,
  lockSaved,
  MAX_LOCKED_APP_COUNT,
  selectLockedApp,
  selectLockedApps,
  type LockedApp,
} from './appLockSlice';
import { createAppReference, type AppReference } from './appReference';
import { isLockableRole } from '../../services/appLock/lockTargets';
import type { Pattern } from '../../services/appLock/pattern';
import { deletePatternRecord, writePatternRecord } from '../../services/appLock/patternRecord';
import { logError } from '../../utils/logError';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

export type LockRefusal = 'limitReached' | 'notLockable' | 'recoveryCodeRequired';

type LockOptions = Pick<LockedApp, 'method'> & Partial<Pick<LockedApp, 'patternId'>>;

/** Returns why `packageName` cannot be locked now; null when it can. */
export function findLockRefusal(packageName: string): AppThunk<LockRefusal | null> {
  return (_dispatch, getState, { ports }) => {
    const state = getState();
    const role = ports.windowMonitor?.getPackageRoles()[packageName] ?? 'app';
    if (!isLockableRole(role)) {
      return 'notLockable';
    }
    if (role === 'settings' && !selectSettings(state).isRecoveryCodeConfirmed) {
      return 'recoveryCodeRequired';
    }
    return selectLockedApps(state).length >= MAX_LOCKED_APP_COUNT ? 'limitReached' : null;
  };
}

function deleteUnusedPattern(previousLock: LockedApp | undefined): AppThunk {
  return (_dispatch, getState, { ports }) => {
    const patternId = previousLock?.patternId;
    if (patternId && !selectLockedApps(getState()).some((app) => app.patternId === patternId)) {
      deletePatternRecord(ports, patternId).catch(logError);
    }
  };
}

/** Locks `app`, or changes the method of its lock. Check `findLockRefusal` before a new lock. */
export function saveLock(app: AppReference, { method, patternId = null }: LockOptions): AppThunk {
  return (dispatch, getState, { ports }) => {
    const previousLock = selectLockedApp(getState(), app.packageName);
    const lockedAtMs = previousLock?.lockedAtMs ?? ports.clock.getWallTimeMs();
    dispatch(lockSaved({ ...createAppReference(app), method, patternId, lockedAtMs }));
    dispatch(deleteUnusedPattern(previousLock));
  };
}

/** Rejects, leaving the lock as it was, when the keystore cannot store the pattern. */
export function savePatternLock(app: AppReference, pattern: Pattern): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    const patternId = await writePatternRecord(ports, pattern);
    dispatch(saveLock(app, { method: 'pattern', patternId }));
  };
}

export function removeLock(packageName: string): AppThunk {
  return (dispatch, getState) => {
    const previousLock = selectLockedApp(getState(), packageName);
    dispatch(lockRemoved(packageName));
    dispatch(deleteUnusedPattern(previousLock));
  };
}
