import { z } from 'zod';

import type { NativeEventQueue } from './eventQueue';
import { subscribeToNativeEvent } from './nativeEvents';
import { createSpecialAccessHandler } from './permissionHandlers';
import type { SpamBinding } from '../../../modules/lapwing/src/spam';
import type { NotificationSource } from '../../ports/notificationSource';
import type { PermissionHandler } from '../../ports/permissions';

const postedNotificationSchema = z.object({
  key: z.string(),
  postedAtMs: z.number(),
  packageName: z.string(),
  appLabel: z.string(),
  category: z.string().nullable(),
  isFullScreen: z.boolean(),
  isConversation: z.boolean(),
  isFromSmsApp: z.boolean(),
  title: z.string(),
  texts: z.string().array().min(1),
});

export function createNotificationSource(
  binding: SpamBinding,
  eventQueue: NativeEventQueue,
): NotificationSource {
  return {
    onPost: (handler) =>
      eventQueue.subscribeToQueuedEvent('notificationPosted', postedNotificationSchema, handler),
    onAccessChange: (handler) =>
      subscribeToNativeEvent(binding, 'onConnectionChange', z.unknown(), () => handler()),
    setScope: (scope) => binding.setScope(scope.includesSmsApp, scope.includesOtherApps),
    removeNotification: ({ key, postedAtMs }) => binding.removeNotification(key, postedAtMs),
  };
}

/** Granted only while the listener is bound: after an update, some phones leave it unbound. */
export function createNotificationAccessHandler(binding: SpamBinding): PermissionHandler {
  return createSpecialAccessHandler({
    isGranted: () => {
      const isConnected = binding.isListenerConnected();
      if (isConnected === false) {
        binding.requestRebind();
      }
      return isConnected;
    },
    openSettings: () => binding.openAccessSettings(),
  });
}
