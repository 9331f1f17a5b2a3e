import { shareSubscription } from '../../../src/adapters/common/shareSubscription';

function createSharedSource() {
  const stopSource = jest.fn();
  const source = jest.fn(() => stopSource);
  return { source, stopSource, subscribe: shareSubscription(source) };
}

it('serves every subscriber from one run of the source', () => {
  const { source, subscribe } = createSharedSource();
  const handler = jest.fn();
  subscribe(handler);
  subscribe(handler);

  source.mock.calls.forEach(([emit]) => emit('reading'));

  expect(handler.mock.calls).toEqual([['reading'], ['reading']]);
});

it('keeps the source running while a subscriber remains', () => {
  const { stopSource, subscribe } = createSharedSource();
  subscribe(jest.fn());

  subscribe(jest.fn())();

  expect(stopSource).not.toHaveBeenCalled();
});

it('stops the source once, however often the last subscriber unsubscribes', () => {
  const { stopSource, subscribe } = createSharedSource();
  const unsubscribe = subscribe(jest.fn());

  unsubscribe();
  unsubscribe();

  expect(stopSource).toHaveBeenCalledTimes(1);
});

it('restarts the source for a later subscriber', () => {
  const { source, subscribe } = createSharedSource();
  subscribe(jest.fn())();

  subscribe(jest.fn());

  expect(source).toHaveBeenCalledTimes(2);
});
