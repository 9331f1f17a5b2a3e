import type { Subscribe, Unsubscribe } from '../../ports/subscription';
import { createEmitter } from '../../utils/emitter';

/** Starts `source` for the first subscriber, and stops it when the last one unsubscribes. */
export function shareSubscription<Payload>(source: Subscribe<Payload>): Subscribe<Payload> {
  const emitter = createEmitter<Payload>();
  let stopSource: Unsubscribe | null = null;

  return (handler) => {
    // The wrapper keeps two subscriptions of the same function apart.
    const unsubscribe = emitter.subscribe((payload) => handler(payload));
    if (emitter.getSubscriberCount() === 1) {
      stopSource = source(emitter.emit);
    }
    return () => {
      unsubscribe();
      if (emitter.getSubscriberCount() === 0) {
        stopSource?.();
        stopSource = null;
      }
    };
  };
}
