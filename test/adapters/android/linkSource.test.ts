import { createTestEventQueue, silenceLoggedFailures } from './fakeBindings';
import { createLinkSource } from '../../../src/adapters/android/linkSource';
import { LINK_READING_SCOPE } from '../../../src/services/links/watchedApps';

const OBSERVATION = {
  origin: 'addressBar',
  packageName: 'com.android.chrome',
  urls: ['example.com'],
  elapsedMs: 5000,
  hasInteraction: false,
};

silenceLoggedFailures();

function createTestSource() {
  const { eventQueue, enqueueEvent } = createTestEventQueue();
  const binding = { storeScope: jest.fn() };
  const linkSource = createLinkSource(binding, eventQueue);
  const observations = [];
  linkSource.onObservation((observation) => observations.push(observation));
  eventQueue.startDelivery();
  return { binding, enqueueEvent, linkSource, observations };
}

it('delivers a queued observation', () => {
  const { enqueueEvent, observations } = createTestSource();

  enqueueEvent('linksObserved', OBSERVATION);

  expect(observations).toEqual([OBSERVATION]);
});

it('drops a malformed observation', () => {
  const { enqueueEvent, observations } = createTestSource();

  enqueueEvent('linksObserved', { ...OBSERVATION, urls: [null] });

  expect(observations).toEqual([]);
});

it('passes the address bar ids before the messaging apps', () => {
  const { binding, linkSource } = createTestSource();

  linkSource.startReading(LINK_READING_SCOPE);

  expect(binding.storeScope).toHaveBeenCalledWith(
    expect.arrayContaining(['com.android.chrome:id/url_bar']),
    expect.arrayContaining(['com.whatsapp']),
  );
});

it('stops reading with an empty scope', () => {
  const { binding, linkSource } = createTestSource();

  linkSource.stopReading();

  expect(binding.storeScope).toHaveBeenCalledWith([], []);
});
