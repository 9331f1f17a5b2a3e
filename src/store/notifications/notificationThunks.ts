import type { NotificationText } from '../../ports/notifier';
import type { Unsubscribe } from '../../ports/subscription';
import { logError } from '../../utils/logError';
import { logEvent } from '../events/eventThunks';
import { refreshPermissions } from '../permissions/permissionThunks';
import type { AppThunk } from '../types';

/** Marks a notification that is true only while the process that posted it lives. */
const STATUS_ID_PREFIX = 'status.';

/**
 * Posts a notification and resolves to its id. When posting is refused it logs an event, refreshes
 * the permissions so that features show "Permission needed", and resolves to null.
 */
export function notifyOwner(
  title: string,
  body: string,
  requestedId?: string,
): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { ports }) => {
    const id = await ports.notifier.postNotification(title, body, requestedId).catch(() => null);
    if (id === null) {
      dispatch(logEvent('system', { kind: 'notificationRefused', title }));
      await dispatch(refreshPermissions());
    }
    return id;
  };
}

/** Posts a notification after `delayMs`. The returned function prevents or removes it. */
export function showNotificationAfter(
  delayMs: number,
  { title, body }: NotificationText,
): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { ports }) => {
    let postedId = Promise.resolve<string | null>(null);
    const cancelTask = ports.scheduler.scheduleTask(delayMs, () => {
      const id = STATUS_ID_PREFIX + ports.cryptography.createUuid();
      postedId = dispatch(notifyOwner(title, body, id));
    });
    return () => {
      cancelTask();
      postedId
        .then((id) => (id === null ? undefined : ports.notifier.cancelNotification(id)))
        .catch(logError);
    };
  };
}

/** Removes what `showNotificationAfter` posted in an earlier process. */
export function cancelStaleNotifications(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { ports: { notifier } }) => {
    const ids = await notifier.listNotificationIds();
    const staleIds = ids.filter((id) => id.startsWith(STATUS_ID_PREFIX));
    await Promise.all(staleIds.map((id) => notifier.cancelNotification(id)));
  };
}
