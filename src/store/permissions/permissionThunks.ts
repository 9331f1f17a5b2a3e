import {
  permissionsChecked,
  selectIsPermissionGranted,
  selectPermissionStatus,
  type PermissionStatuses,
} from './permissionsSlice';
import { SECOND_MS } from '../../constants/time';
import { PERMISSION_KINDS, type PermissionKind } from '../../ports/permissions';
import { logError } from '../../utils/logError';
import type { AppThunk } from '../types';

/** After this time the known statuses are published, so that one check cannot block the others. */
const CHECK_TIMEOUT_MS = 3 * SECOND_MS;

export function refreshPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    const statuses: PermissionStatuses = {};
    const publishStatuses = (): void => void dispatch(permissionsChecked({ ...statuses }));
    const cancelTimeout = ports.scheduler.scheduleTask(CHECK_TIMEOUT_MS, publishStatuses);
    await Promise.all(
      PERMISSION_KINDS.map(async (kind) => {
        const handler = ports.permissions.handlers[kind];
        if (handler) {
          // A permission that has never answered, or cannot be checked, must not read as granted.
          statuses[kind] = selectPermissionStatus(getState(), kind) ?? 'denied';
          statuses[kind] = await handler.getStatus().catch(() => 'denied' as const);
        }
      }),
    );
    cancelTimeout();
    publishStatuses();
  };
}

/**
 * Resolves to whether the permission is granted now. One that is granted on a settings page
 * resolves to false, and its status is refreshed when the app returns to the foreground.
 */
export function requestPermission(kind: PermissionKind): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { ports }) => {
    const handler = ports.permissions.handlers[kind];
    try {
      const status = await handler?.getStatus();
      if (status === 'blocked') {
        await ports.permissions.openAppSettings();
      } else if (status === 'denied') {
        await handler?.requestAccess();
      }
    } catch (error) {
      logError(error);
    }
    await dispatch(refreshPermissions());
    return selectIsPermissionGranted(getState(), kind);
  };
}
