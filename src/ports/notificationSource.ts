import type { Subscribe } from './subscription';

export interface PostedNotification {
  /** Stays the same when the app updates its notification. */
  key: string;
  /** Changes with each update. */
  postedAtMs: number;
  packageName: string;
  appLabel: string;
  /** Android's category, such as `call`, `alarm` or `msg`. */
  category: string | null;
  isFullScreen: boolean;
  isConversation: boolean;
  isFromSmsApp: boolean;
  title: string;
  /** One entry for each message, oldest first. A message without text is empty. */
  texts: string[];
}

export interface NotificationScope {
  includesSmsApp: boolean;
  includesOtherApps: boolean;
}

/** The notifications of other apps, except ongoing ones and group summaries. */
export interface NotificationSource {
  onPost: Subscribe<PostedNotification>;
  /** Fires when notification access starts or stops working. */
  onAccessChange: Subscribe<void>;
  /** Notifications outside `scope` are not read. It outlives the process. */
  setScope(scope: NotificationScope): void;
  /** Does nothing when the notification has been updated or dismissed since. */
  removeNotification(notification: PostedNotification): void;
}
