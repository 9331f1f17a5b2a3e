import { EventEmitter } from 'node:events';

import { createNativeEventQueue } from '../../../src/adapters/android/eventQueue';

/** Returns a binding with `functions`, whose `sendEvent` acts as Kotlin's does. */
export function createFakeBinding(functions) {
  const emitter = new EventEmitter();
  return {
    ...functions,
    addListener: (eventName, listener) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    sendEvent: (eventName, payload = {}) => emitter.emit(eventName, payload),
  };
}

/** Returns the real queue adapter over a stand-in for Kotlin's `EventQueue`. */
export function createTestEventQueue() {
  const events = [];
  const binding = createFakeBinding({ takeEvents: () => events.splice(0) });
  return {
    eventQueue: createNativeEventQueue(binding),
    enqueueEvent: (type, payload = {}) => {
      events.push({ type, payload });
      binding.sendEvent('onEnqueue');
    },
    getQueuedEventCount: () => events.length,
  };
}

/** Keeps the failures that adapters log out of the output of the calling test file. */
export function silenceLoggedFailures() {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());
}

export function throwError() {
  throw new Error('Simulated failure');
}
