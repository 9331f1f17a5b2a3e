import type * as Notifications from 'expo-notifications';

import type { Notifier } from '../../ports/notifier';

type NotificationLibrary = Pick<
  typeof Notifications,
  | 'AndroidImportance'
  | 'dismissNotificationAsync'
  | 'getPermissionsAsync'
  | 'getPresentedNotificationsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationChannelAsync'
  | 'setNotificationHandler'
>;

const CHANNEL_ID = 'alerts';

/** `channelName` labels these notifications in Android's settings. */
export function createNotifier(notifications: NotificationLibrary, channelName: string): Notifier {
  // Without a handler, a notification that is posted while the app is visible is dropped.
  notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    postNotification: async (title, body, id) => {
      const { granted } = await notifications.getPermissionsAsync();
      if (!granted) {
        return null;
      }
      await notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: notifications.AndroidImportance.HIGH,
      });
      return notifications.scheduleNotificationAsync({
        ...(id !== undefined && { identifier: id }),
        content: { title, body },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    cancelNotification: (id) => notifications.dismissNotificationAsync(id),
    listNotificationIds: async () =>
      (await notifications.getPresentedNotificationsAsync()).map(
        ({ request }) => request.identifier,
      ),
  };
}
