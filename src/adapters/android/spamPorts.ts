import { getStringAsync } from 'expo-clipboard';
import * as Notifications from 'expo-notifications';

import { createContactDirectory } from './contactDirectory';
import { createNotificationAccessHandler, createNotificationSource } from './notificationSource';
import { createRuntimePermissionHandler } from './permissionHandlers';
import { getSharedEventQueue } from './sharedEventQueue';
import { createSummaryNotifier } from './summaryNotifier';
import { getPermissionsBinding } from '../../../modules/lapwing/src/permissions';
import { getSpamBinding } from '../../../modules/lapwing/src/spam';
import type { CorePorts } from '../../ports/corePorts';
import type { SpamPorts } from '../../ports/spamPorts';

export function createAndroidSpamPorts(core: CorePorts): SpamPorts {
  const binding = getSpamBinding();
  core.permissions.handlers.notificationAccess = createNotificationAccessHandler(binding);
  core.permissions.handlers.contacts = createRuntimePermissionHandler(getPermissionsBinding(), [
    'android.permission.READ_CONTACTS',
  ]);
  return {
    clipboard: { readText: getStringAsync },
    contactDirectory: createContactDirectory(binding),
    notificationSource: createNotificationSource(binding, getSharedEventQueue()),
    summaryNotifier: createSummaryNotifier(Notifications),
  };
}
