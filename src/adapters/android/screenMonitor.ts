import { z } from 'zod';

import type { NativeEventQueue } from './eventQueue';
import { shareNativeSource } from './nativeEvents';
import type { ScreenBinding } from '../../../modules/lapwing/src/screen';
import type { ScreenEvent, ScreenMonitor } from '../../ports/screenMonitor';

const actionSchema = z.enum([
  'android.intent.action.SCREEN_ON',
  'android.intent.action.SCREEN_OFF',
  'android.intent.action.USER_PRESENT',
]);
const broadcastSchema = z.object({ action: actionSchema, isDeviceSecure: z.boolean() });

const EVENTS_BY_ACTION: Record<z.infer<typeof actionSchema>, ScreenEvent> = {
  'android.intent.action.SCREEN_ON': 'screenOn',
  'android.intent.action.SCREEN_OFF': 'screenOff',
  'android.intent.action.USER_PRESENT': 'deviceUnlocked',
};

export function createScreenMonitor(
  binding: ScreenBinding,
  eventQueue: NativeEventQueue,
): ScreenMonitor {
  return {
    isScreenOn: () => z.boolean().parse(binding.isScreenOn()),
    onScreenEvent: shareNativeSource<ScreenEvent>({
      subscribe: (emit) =>
        eventQueue.subscribeToQueuedEvent('screenChanged', broadcastSchema, (broadcast) => {
          const event = EVENTS_BY_ACTION[broadcast.action];
          if (event !== 'deviceUnlocked' || broadcast.isDeviceSecure) {
            emit(event);
          }
        }),
      start: () => binding.startScreenReceiver(),
      stop: () => binding.stopScreenReceiver(),
    }),
  };
}
