import type { Clipboard } from './clipboard';
import type { ContactDirectory } from './contactDirectory';
import type { NotificationSource } from './notificationSource';
import type { SummaryNotifier } from './summaryNotifier';

export interface SpamPorts {
  clipboard: Clipboard;
  contactDirectory: ContactDirectory | null;
  notificationSource: NotificationSource | null;
  summaryNotifier: SummaryNotifier | null;
}
