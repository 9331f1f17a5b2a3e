import type * as Notifications from 'expo-notifications';

import type { SummaryNotifier } from '../../ports/summaryNotifier';

type NotificationLibrary = Pick<
  typeof Notifications,
  'AndroidImportance' | 'scheduleNotificationAsync' | 'setNotificationChannelAsync'
>;

const CHANNEL_ID = 'spamSummary';

export function createSummaryNotifier(notifications: NotificationLibrary): SummaryNotifier {
  return {
    postSummary: async ({ title, body }, channelName) => {
      await notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: notifications.AndroidImportance.LOW,
        showBadge: false,
      });
      await notifications.scheduleNotificationAsync({
        identifier: CHANNEL_ID,
        content: { title, body, sound: false },
        trigger: { channelId: CHANNEL_ID },
      });
    },
  };
}
