import type { NotificationText } from './notifier';

export interface SummaryNotifier {
  /**
   * Posts without sound or pop-up, in place of the previous summary. `channelName` labels it in
   * Android's settings. Without the permission, Android drops it.
   */
  postSummary(text: NotificationText, channelName: string): Promise<void>;
}
