import { createEmitter } from './emitter';
import type { Subscribe, Unsubscribe } from '../ports/subscription';

export interface ObservedSource<Payload> {
  subscribe: Subscribe<Payload>;
  /** Delivers whether `subscribe` has a subscriber: on subscription, then on each change. */
  onActiveChange: Subscribe<boolean>;
}

/** Wraps `source`, so that other code can tell whether it runs without starting it. */
export function observeSubscribers<Payload>(source: Subscribe<Payload>): ObservedSource<Payload> {
  const activeChanges = createEmitter<boolean>();
  const subscriptions = new Set<Unsubscribe>();

  return {
    subscribe: (handler) => {
      const unsubscribe = source(handler);
      subscriptions.add(unsubscribe);
      if (subscriptions.size === 1) {
        activeChanges.emit(true);
      }
      return () => {
        unsubscribe();
        if (subscriptions.delete(unsubscribe) && subscriptions.size === 0) {
          activeChanges.emit(false);
        }
      };
    },
    onActiveChange: (handler) => {
      handler(subscriptions.size > 0);
      return activeChanges.subscribe(handler);
    },
  };
}
