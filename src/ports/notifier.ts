/** Local notifications. Tapping one opens the app. */
export interface Notifier {
  /** Resolves to `id`, or to a generated one; to null when the permission is missing. */
  postNotification(title: string, body: string, id?: string): Promise<string | null>;
  cancelNotification(id: string): Promise<void>;
  /** Lists the notifications that are showing, including those of an earlier process. */
  listNotificationIds(): Promise<string[]>;
}

export interface NotificationText {
  title: string;
  body: string;
}
