import { z } from 'zod';

import { createTestEventQueue, silenceLoggedFailures, throwError } from './fakeBindings';

const messageSchema = z.object({ body: z.string() });

function setUpQueue() {
  const queue = createTestEventQueue();
  const bodies = [];
  queue.eventQueue.subscribeToQueuedEvent('sms', messageSchema, ({ body }) => bodies.push(body));
  return { ...queue, bodies };
}

silenceLoggedFailures();

it('leaves events in the native queue until delivery starts', () => {
  const { enqueueEvent, getQueuedEventCount } = setUpQueue();

  enqueueEvent('sms', { body: 'first' });

  expect(getQueuedEventCount()).toBe(1);
});

it('delivers queued events before later ones', () => {
  const { eventQueue, enqueueEvent, bodies } = setUpQueue();
  enqueueEvent('sms', { body: 'first' });
  enqueueEvent('sms', { body: 'second' });

  eventQueue.startDelivery();
  enqueueEvent('sms', { body: 'third' });

  expect(bodies).toEqual(['first', 'second', 'third']);
});

it('does not deliver an event of another type', () => {
  const { eventQueue, enqueueEvent, bodies } = setUpQueue();
  eventQueue.startDelivery();

  enqueueEvent('notification', { body: 'first' });

  expect(bodies).toEqual([]);
});

it('takes the liveness probe, which has no subscriber', () => {
  const { eventQueue, enqueueEvent, getQueuedEventCount } = setUpQueue();
  eventQueue.startDelivery();

  enqueueEvent('livenessProbe');

  expect(getQueuedEventCount()).toBe(0);
});

it('delivers the event after an invalid payload', () => {
  const { eventQueue, enqueueEvent, bodies } = setUpQueue();
  enqueueEvent('sms', { body: 7 });
  enqueueEvent('sms', { body: 'second' });

  eventQueue.startDelivery();

  expect(bodies).toEqual(['second']);
});

it('delivers the event after a handler throws', () => {
  const { eventQueue, enqueueEvent, bodies } = setUpQueue();
  eventQueue.subscribeToQueuedEvent('window', z.unknown(), throwError);
  enqueueEvent('window');
  enqueueEvent('sms', { body: 'second' });

  eventQueue.startDelivery();

  expect(bodies).toEqual(['second']);
});
