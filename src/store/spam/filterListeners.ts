import { filterNotification, filterSms } from './filterThunks';
import { selectIsChannelFiltered } from './spamSelectors';
import { selectBlockedItems, selectSpamSettings } from './spamSlice';
import { SECOND_MS } from '../../constants/time';
import type { NotificationSource, PostedNotification } from '../../ports/notificationSource';
import type { IncomingSms } from '../../ports/smsGateway';
import { findLoggedItem } from '../../services/spam/blockedItems';
import { listMessages } from '../../services/spam/notificationPolicy';
import {
  createSmsNotificationMatcher,
  MATCH_WINDOW_MS,
} from '../../services/spam/smsNotificationMatcher';
import { logError } from '../../utils/logError';
import { createTaskQueue } from '../../utils/taskQueue';
import { refreshPermissions } from '../permissions/permissionThunks';
import type { ListenerContext } from '../types';

/** A message of the SMS app for which no SMS arrives in this time is a chat (RCS) message. */
const SMS_TIMEOUT_MS = 3 * SECOND_MS;

export function startFilterListeners(
  { dispatch, getState, ports, watchState }: ListenerContext,
  notificationSource: NotificationSource,
): void {
  const taskQueue = createTaskQueue();
  const matcher = createSmsNotificationMatcher(ports.clock);
  /** By key: notifications of the SMS app that arrived before their SMS. */
  const waitingNotifications = new Map<string, PostedNotification>();

  function enqueueTask(task: () => Promise<void>): void {
    taskQueue(task).catch(logError);
  }

  /** Returns, for each text of `notification`, whether its SMS was blocked; null if none is known. */
  function findSmsVerdicts({ key, texts }: PostedNotification): (boolean | null)[] {
    return texts.map((text, index) => {
      const item = selectBlockedItems(getState()).find(
        ({ channel, body }) => channel === 'sms' && body === text,
      );
      // The matcher forgets with the process, but unread texts stay in the conversation.
      const isEarlierText = index < texts.length - 1;
      const isBlocked = matcher.findIsBlocked(key, text) ?? (isEarlierText && item ? true : null);
      return isBlocked && !item?.isRestored;
    });
  }

  async function filterSmsNotification(
    notification: PostedNotification,
    hasTimedOut: boolean,
  ): Promise<void> {
    const verdicts = findSmsVerdicts(notification);
    const unmatchedMessages = listMessages(notification).filter(
      (_, index) => verdicts[index] === null,
    );
    if (verdicts.includes(false) || unmatchedMessages.length === 0) {
      waitingNotifications.delete(notification.key);
    }
    if (!verdicts.includes(false) && (unmatchedMessages.length === 0 || hasTimedOut)) {
      await dispatch(filterNotification(notification, unmatchedMessages));
    }
  }

  function runIfStillWaiting(
    notification: PostedNotification,
    delayMs: number,
    task: () => unknown,
  ): void {
    ports.scheduler.scheduleTask(delayMs, () =>
      enqueueTask(async () => {
        if (waitingNotifications.get(notification.key) === notification) {
          await task();
        }
      }),
    );
  }

  async function handleSms(sms: IncomingSms): Promise<void> {
    if (!selectIsChannelFiltered(getState(), 'sms')) {
      return;
    }
    // A rule can have blocked the notification of a late SMS as a chat message.
    const isLogged = [...waitingNotifications.values()]
      .flatMap(listMessages)
      .filter(({ body }) => body === sms.body)
      .some(
        (message) => findLoggedItem(selectBlockedItems(getState()), message)?.isRestored === false,
      );
    matcher.recordSms(sms.body, await dispatch(filterSms(sms, isLogged)));
    for (const notification of [...waitingNotifications.values()]) {
      await filterSmsNotification(notification, false);
    }
  }

  async function handleNotification(notification: PostedNotification): Promise<void> {
    if (!notification.isFromSmsApp) {
      return dispatch(filterNotification(notification, listMessages(notification)));
    }
    waitingNotifications.set(notification.key, notification);
    await filterSmsNotification(notification, false);
    if (waitingNotifications.has(notification.key)) {
      runIfStillWaiting(notification, SMS_TIMEOUT_MS, () =>
        filterSmsNotification(notification, true),
      );
      runIfStillWaiting(notification, MATCH_WINDOW_MS, () =>
        waitingNotifications.delete(notification.key),
      );
    }
  }

  ports.smsGateway?.onReceive((sms) => enqueueTask(() => handleSms(sms)));
  notificationSource.onPost((notification) => enqueueTask(() => handleNotification(notification)));
  notificationSource.onAccessChange(() => void dispatch(refreshPermissions()));
  // The listener can have connected between the first permission check and this subscription.
  void dispatch(refreshPermissions());
  watchState(
    (state) => selectSpamSettings(state).enabledChannels,
    ({ sms, notification }) =>
      notificationSource.setScope({ includesSmsApp: sms, includesOtherApps: notification }),
  );
}
