import { z, type ZodType } from 'zod';

import type { QueueBinding } from '../../../modules/lapwing/src/queue';
import type { EventQueue } from '../../ports/eventQueue';
import type { Unsubscribe } from '../../ports/subscription';
import { createEmitter } from '../../utils/emitter';
import { runLoggingFailure } from '../common/logFailure';

const queuedEventSchema = z.object({ type: z.string(), payload: z.unknown() });
const queuedEventsSchema = z.array(queuedEventSchema);

export interface NativeEventQueue extends EventQueue {
  /**
   * Subscribes to the events that Kotlin enqueues as `type`. Subscribe before `startDelivery`: an
   * event without a subscriber is dropped. A payload that fails `schema` and a handler that throws
   * are logged, and affect no other event.
   */
  subscribeToQueuedEvent<Payload>(
    type: string,
    schema: ZodType<Payload>,
    handler: (payload: Payload) => void,
  ): Unsubscribe;
}

export function createNativeEventQueue(binding: QueueBinding): NativeEventQueue {
  const emitter = createEmitter<z.infer<typeof queuedEventSchema>>();
  let isDelivering = false;

  function deliverEvents(): void {
    runLoggingFailure('takeEvents', () => {
      for (const event of queuedEventsSchema.parse(binding.takeEvents())) {
        emitter.emit(event);
      }
    });
  }

  return {
    startDelivery: () => {
      if (!isDelivering) {
        isDelivering = true;
        binding.addListener('onEnqueue', deliverEvents);
        deliverEvents();
      }
    },
    subscribeToQueuedEvent: (type, schema, handler) =>
      emitter.subscribe((event) => {
        if (event.type === type) {
          runLoggingFailure(`Queued event ${type}`, () => handler(schema.parse(event.payload)));
        }
      }),
  };
}
