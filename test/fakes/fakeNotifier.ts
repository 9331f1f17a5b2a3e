import type { FakePermissions } from './fakePermissions';
import type { NotificationText, Notifier } from '../../src/ports/notifier';

export class FakeNotifier implements Notifier {
  /** The notifications that are showing, oldest first. */
  notifications: (NotificationText & { id: string })[] = [];
  private postCount = 0;

  constructor(private readonly permissions: FakePermissions) {}

  async postNotification(
    title: string,
    body: string,
    requestedId?: string,
  ): Promise<string | null> {
    if (!this.permissions.isGranted('notifications')) {
      return null;
    }
    this.postCount += 1;
    const id = requestedId ?? String(this.postCount);
    this.notifications.push({ id, title, body });
    return id;
  }

  async listNotificationIds(): Promise<string[]> {
    return this.notifications.map(({ id }) => id);
  }

  async cancelNotification(id: string): Promise<void> {
    this.notifications = this.notifications.filter((notification) => notification.id !== id);
  }
}
