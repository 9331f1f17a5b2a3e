import type { FakeEventQueue } from './fakeEventQueue';
import type { FakePermissions } from './fakePermissions';
import type {
  NotificationScope,
  NotificationSource,
  PostedNotification,
} from '../../src/ports/notificationSource';
import { createEmitter } from '../../src/utils/emitter';

export class FakeNotificationSource implements NotificationSource {
  /** The notifications of other apps that are showing, oldest first. */
  notifications: PostedNotification[] = [];
  scope: NotificationScope = { includesSmsApp: false, includesOtherApps: false };
  private postCount = 0;
  private readonly postEmitter = createEmitter<PostedNotification>();
  private readonly accessEmitter = createEmitter<void>();

  readonly onPost = this.postEmitter.subscribe;
  readonly onAccessChange = this.accessEmitter.subscribe;

  constructor(
    private readonly eventQueue: FakeEventQueue,
    private readonly permissions: FakePermissions,
  ) {}

  setScope(scope: NotificationScope): void {
    this.scope = scope;
  }

  removeNotification({ postedAtMs }: PostedNotification): void {
    this.notifications = this.notifications.filter((shown) => shown.postedAtMs !== postedAtMs);
  }

  setAccess(isGranted: boolean): void {
    this.permissions.setStatus('notificationAccess', isGranted ? 'granted' : 'denied');
    this.accessEmitter.emit();
  }

  /** Replaces a showing notification that has the same key. */
  postNotification(fields: Partial<PostedNotification> & { texts: string[] }): void {
    this.postCount += 1;
    const notification: PostedNotification = {
      key: `notification:${this.postCount}`,
      postedAtMs: this.postCount,
      packageName: 'com.example.shop',
      appLabel: 'Shop',
      category: null,
      isFullScreen: false,
      isConversation: false,
      isFromSmsApp: false,
      title: '',
      ...fields,
    };
    this.notifications = [
      ...this.notifications.filter(({ key }) => key !== notification.key),
      notification,
    ];
    const isInScope = notification.isFromSmsApp
      ? this.scope.includesSmsApp
      : this.scope.includesOtherApps;
    if (isInScope && this.permissions.isGranted('notificationAccess')) {
      this.eventQueue.enqueueEvent(() => this.postEmitter.emit(notification));
    }
  }

  /** Posts the unread `texts` of one conversation, as the default SMS app does. */
  postSmsNotification(sender: string, texts: string[]): void {
    this.postNotification({
      key: `conversation:${sender}`,
      packageName: 'com.example.messages',
      appLabel: 'Messages',
      category: 'msg',
      isConversation: true,
      isFromSmsApp: true,
      title: sender,
      texts,
    });
  }
}
