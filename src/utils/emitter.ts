import type { Subscribe } from '../ports/subscription';

export interface Emitter<Payload> {
  subscribe: Subscribe<Payload>;
  emit: (payload: Payload) => void;
  getSubscriberCount: () => number;
}

export function createEmitter<Payload>(): Emitter<Payload> {
  const handlers = new Set<(payload: Payload) => void>();
  return {
    subscribe: (handler) => {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    emit: (payload) => {
      // A handler can add or remove subscriptions; neither kind receives this payload.
      for (const handler of [...handlers]) {
        if (handlers.has(handler)) {
          handler(payload);
        }
      }
    },
    getSubscriberCount: () => handlers.size,
  };
}
