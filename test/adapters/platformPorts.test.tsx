import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  installLapwingModules,
  installLibraryModules,
  removeLapwingModules,
} from './nativeModuleDoubles';
import { PERMISSION_KINDS } from '../../src/ports/permissions';
import { createStore } from '../../src/store/createStore';
import { flushPromises } from '../support/startApp';
import { startSmsApp, TRUSTED_NUMBER } from '../support/startSmsApp';

// These three libraries load their native part when they are imported.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-quick-crypto', () => ({}));

/** Loads the adapters anew, as a new process does: Android's share one event queue per process. */
function loadAdapters(platform) {
  let adapters;
  jest.isolateModules(() => {
    adapters = jest.requireActual(`../../src/adapters/${platform}`);
  });
  return adapters;
}

function createAndroidPorts() {
  installLapwingModules('.kt');
  return loadAdapters('android').createAndroidPorts();
}

function createIosPorts() {
  installLapwingModules('.swift');
  return loadAdapters('ios').createIosPorts();
}

beforeAll(installLibraryModules);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

afterEach(() => {
  removeLapwingModules();
  jest.useRealTimers();
});

it.each(['android', 'ios'])('imports the %s adapters without their native modules', (platform) => {
  expect(() => loadAdapters(platform)).not.toThrow();
});

describe.each([
  ['Android', createAndroidPorts, PERMISSION_KINDS],
  ['iOS', createIosPorts, ['camera', 'location', 'media', 'microphone', 'notifications']],
])('the real %s ports', (_, createPorts, expectedKinds) => {
  it('start the store with no screen mounted, logging no failure', async () => {
    const logFailure = jest.fn();
    jest.spyOn(console, 'error').mockImplementation(logFailure);
    jest.spyOn(console, 'warn').mockImplementation(logFailure);

    await createStore(createPorts()).startListeners();
    await flushPromises();

    expect(logFailure.mock.calls).toEqual([]);
  });

  it("have a handler for each of the platform's permissions", () => {
    const { handlers } = createPorts().permissions;

    expect(Object.keys(handlers).sort()).toEqual(expectedKinds);
  });
});

it('sounds the alarm for an SMS command that Kotlin queued before JavaScript started', async () => {
  const earlierApp = await startSmsApp();
  await earlierApp.advanceTime(10_000);
  const ports = createAndroidPorts();
  const { ExpoSecureStore, LapwingAlarm, LapwingQueue } = globalThis.expo.modules;
  AsyncStorage.getItem.mockImplementation(earlierApp.ports.keyValueStorage.getItem);
  ExpoSecureStore.getValueWithKeyAsync.mockImplementation(earlierApp.ports.keystore.getEntry);
  const payload = {
    sender: TRUSTED_NUMBER,
    body: 'SEC blue42 ALARM',
    regionCode: 'us',
    subscriptionId: 1,
  };
  LapwingQueue.takeEvents.mockReturnValueOnce([{ type: 'smsReceived', payload }]);

  await createStore(ports).startListeners();
  await flushPromises();

  expect(LapwingAlarm.startAlarm).toHaveBeenCalled();
});
