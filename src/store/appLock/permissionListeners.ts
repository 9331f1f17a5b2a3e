import { selectIsAccessibilityConnected, selectNeedsWindowMonitor } from './appLockSelectors';
import { selectLockState } from './appLockSlice';
import { selectUninstallGuard } from './uninstallGuardSlice';
import { MINUTE_MS } from '../../constants/time';
import { i18n } from '../../i18n';
import type { PermissionKind } from '../../ports/permissions';
import { logEvent } from '../events/eventThunks';
import { showNotificationAfter } from '../notifications/notificationThunks';
import {
  selectIsPermissionGranted,
  selectIsPermissionMissing,
} from '../permissions/permissionsSlice';
import { refreshPermissions } from '../permissions/permissionThunks';
import type { ListenerContext, RootState } from '../types';

/** Android binds the service some time after a reboot or an update of Lapwing. */
const CONNECTION_TIMEOUT_MS = MINUTE_MS;

function isRevoked(kind: PermissionKind, state: RootState, previousState: RootState): boolean {
  return selectIsPermissionGranted(previousState, kind) && selectIsPermissionMissing(state, kind);
}

/** Tells the owner when a lock or the guard has lost a permission that it depends on. */
export function startPermissionListeners(context: ListenerContext): void {
  const { dispatch, getState, runWhile, startListening } = context;
  let hasLoggedOverlayDenial = false;

  startListening({
    predicate: (_action, state, previousState) =>
      selectNeedsWindowMonitor(state) && isRevoked('accessibility', state, previousState),
    effect: () => dispatch(logEvent('privacy', { kind: 'lockServiceStopped' })),
  });
  runWhile(
    (state) => selectNeedsWindowMonitor(state) && !selectIsAccessibilityConnected(state),
    () =>
      dispatch(
        showNotificationAfter(CONNECTION_TIMEOUT_MS, {
          title: i18n.t('appLock.serviceNotification.title'),
          body: i18n.t('appLock.serviceNotification.body'),
        }),
      ),
  );
  startListening({
    predicate: (_action, state, previousState) =>
      selectUninstallGuard(state).isEnabled && isRevoked('deviceAdmin', state, previousState),
    effect: () => dispatch(logEvent('privacy', { kind: 'guardAdminDeactivated' })),
  });
  // Android reports no change of the overlay permission, so each prompt checks it.
  startListening({
    predicate: (_action, state, previousState) =>
      selectLockState(state).promptCount > selectLockState(previousState).promptCount,
    effect: async () => {
      await dispatch(refreshPermissions());
      const isDenied = selectIsPermissionMissing(getState(), 'overlay');
      if (isDenied && !hasLoggedOverlayDenial) {
        dispatch(logEvent('privacy', { kind: 'lockOverlayDenied' }));
      }
      hasLoggedOverlayDenial = isDenied;
    },
  });
}
