import { createEmitter } from '../../src/utils/emitter';
import { observeSubscribers } from '../../src/utils/observeSubscribers';

it('reports one activation for overlapping subscriptions', () => {
  const source = observeSubscribers(createEmitter().subscribe);
  const states = [];
  source.onActiveChange((isActive) => states.push(isActive));

  const subscriptions = [source.subscribe(() => {}), source.subscribe(() => {})];
  subscriptions.forEach((unsubscribe) => unsubscribe());

  expect(states).toEqual([false, true, false]);
});

it('does not start the source for an observer', () => {
  const emitter = createEmitter();

  observeSubscribers(emitter.subscribe).onActiveChange(() => {});

  expect(emitter.getSubscriberCount()).toBe(0);
});
