/** Local notifications. Tapping one opens the app. */
export interface Notifier {
  /** Resolves to the notification's id; to null when the permission is missing. */
  postNotification(title: string, body: string): Promise<string | null>;
  cancelNotification(id: string): Promise<void>;
}

export interface NotificationText {
  title: string;
  body: string;
}
