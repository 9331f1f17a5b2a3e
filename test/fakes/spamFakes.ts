import type { CoreFakes } from './coreFakes';
import { FakeNotificationSource } from './fakeNotificationSource';
import type { FakePermissions } from './fakePermissions';
import type { Clipboard } from '../../src/ports/clipboard';
import type { ContactDirectory } from '../../src/ports/contactDirectory';
import type { NotificationText } from '../../src/ports/notifier';
import type { SpamPorts } from '../../src/ports/spamPorts';
import type { SummaryNotifier } from '../../src/ports/summaryNotifier';

class FakeClipboard implements Clipboard {
  text = '';

  async readText(): Promise<string> {
    return this.text;
  }
}

class FakeContactDirectory implements ContactDirectory {
  savedSenders: string[] = [];

  constructor(private readonly permissions: FakePermissions) {}

  async hasContact(sender: string): Promise<boolean> {
    if (!this.permissions.isGranted('contacts')) {
      throw new Error('Permission "contacts" is not granted');
    }
    return this.savedSenders.includes(sender);
  }
}

class FakeSummaryNotifier implements SummaryNotifier {
  /** Every summary that was posted, oldest first. */
  readonly summaries: NotificationText[] = [];

  async postSummary(text: NotificationText): Promise<void> {
    this.summaries.push(text);
  }
}

export const SPAM_PORTS_ABSENT_ON_IOS = {
  contactDirectory: null,
  notificationSource: null,
  summaryNotifier: null,
} satisfies Partial<SpamPorts>;

export function createSpamFakes({ eventQueue, permissions }: CoreFakes) {
  return {
    clipboard: new FakeClipboard(),
    contactDirectory: new FakeContactDirectory(permissions),
    notificationSource: new FakeNotificationSource(eventQueue, permissions),
    summaryNotifier: new FakeSummaryNotifier(),
  } satisfies SpamPorts;
}
