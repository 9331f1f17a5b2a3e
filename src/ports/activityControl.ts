import type { NotificationText } from './notifier';

/** Moves Android's one activity. No method throws: the system may refuse a background start. */
export interface ActivityControl {
  bringToFront(): void;
  moveToBack(): void;
  /**
   * Lets the activity show over the keyguard, turns the screen on, starts the activity and posts a
   * full-screen notification with `text`. This holds across process death until `hideAlarmScreen`.
   */
  showAlarmScreen(text: NotificationText): void;
  hideAlarmScreen(): void;
}
