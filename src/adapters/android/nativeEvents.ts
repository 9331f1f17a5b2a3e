import type { ZodType } from 'zod';

import type { NativeEventSource } from '../../../modules/lapwing/src/nativeEventSource';
import type { Subscribe, Unsubscribe } from '../../ports/subscription';
import { runLoggingFailure } from '../common/logFailure';
import { shareSubscription } from '../common/shareSubscription';

/** A sensor or runtime receiver, which delivers events between `start` and `stop`. */
export interface NativeSource<Payload> {
  subscribe: Subscribe<Payload>;
  start: () => void;
  stop: () => void;
}

/** Subscribes to a module's own event. A payload that fails `schema` is logged and dropped. */
export function subscribeToNativeEvent<EventName extends string, Payload>(
  binding: NativeEventSource<EventName>,
  eventName: NoInfer<EventName>,
  schema: ZodType<Payload>,
  handler: (payload: Payload) => void,
): Unsubscribe {
  const subscription = binding.addListener(eventName, (payload) => {
    runLoggingFailure(`Event ${eventName}`, () => handler(schema.parse(payload)));
  });
  return () => subscription.remove();
}

/** Runs `source` while it has a subscriber. A handler that throws does not affect the others. */
export function shareNativeSource<Payload>(source: NativeSource<Payload>): Subscribe<Payload> {
  const subscribe = shareSubscription<Payload>((emit) => {
    const unsubscribe = source.subscribe(emit);
    runLoggingFailure('NativeSource.start', source.start);
    return () => {
      unsubscribe();
      runLoggingFailure('NativeSource.stop', source.stop);
    };
  });
  return (handler) =>
    subscribe((payload) => runLoggingFailure('NativeSource handler', () => handler(payload)));
}

/** Shares a source that reports its state when it starts. A later subscriber gets the last state. */
export function shareNativeState<State>(source: NativeSource<State>): Subscribe<State> {
  let lastState: State | undefined;
  const subscribe = shareNativeSource<State>({
    subscribe: (emit) =>
      source.subscribe((state) => {
        lastState = state;
        emit(state);
      }),
    start: source.start,
    stop: () => {
      lastState = undefined;
      source.stop();
    },
  });
  return (handler) => {
    const unsubscribe = subscribe(handler);
    if (lastState !== undefined) {
      handler(lastState);
    }
    return unsubscribe;
  };
}
