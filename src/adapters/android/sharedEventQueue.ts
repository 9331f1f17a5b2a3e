import { createNativeEventQueue, type NativeEventQueue } from './eventQueue';
import { getQueueBinding } from '../../../modules/lapwing/src/queue';

let sharedEventQueue: NativeEventQueue | undefined;

/** Taking an event removes it from Kotlin's queue, so every adapter must use this one instance. */
export function getSharedEventQueue(): NativeEventQueue {
  sharedEventQueue ??= createNativeEventQueue(getQueueBinding());
  return sharedEventQueue;
}
