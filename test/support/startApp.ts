import { setImmediate } from 'node:timers/promises';

import { addListener, type UnknownAction } from '@reduxjs/toolkit';

import { createNodeCryptography } from './nodeCryptography';
import { createStore } from '../../src/store/createStore';
import { createCredential, unlockWithCredential } from '../../src/store/session/credentialThunks';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import {
  createFakeDevice,
  startFakeProcess,
  type FakeDevice,
  type FakePlatform,
} from '../fakes/fakeDevice';

export const TEST_PIN = '4821';
export const WRONG_PIN = '0000';

export function createTestDevice(platform: FakePlatform = 'android') {
  return createFakeDevice(createNodeCryptography(), platform);
}

/** Waits for every promise that does not depend on the clock. */
export function flushPromises() {
  return setImmediate();
}

/** Starts a process with no screen mounted, on whatever `device` has stored. */
export async function launchApp(device: FakeDevice = createTestDevice()) {
  const { ports, endProcess } = startFakeProcess(device);
  const store = createStore(ports);
  const actions: UnknownAction[] = [];
  store.dispatch(
    addListener({ predicate: () => true, effect: (action) => void actions.push(action) }),
  );
  await store.startListeners();
  await flushPromises();
  return {
    device,
    ports,
    store,
    /** Every action of this process. */
    actions,
    endProcess,
    /** Returns the details of the logged events, newest first. */
    getEventDetails: () => store.getState().events.map((event) => event.detail),
    advanceTime: async (durationMs: number) => {
      await flushPromises();
      await device.clock.advanceTime(durationMs, flushPromises);
    },
    unlockApp: async () => {
      await store.dispatch(unlockWithCredential(TEST_PIN));
      await flushPromises();
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Starts an app that is onboarded with `TEST_PIN` and unlocked, with no screen mounted. */
export async function startApp(device?: FakeDevice) {
  const app = await launchApp(device);
  await app.store.dispatch(createCredential({ method: 'pin', secret: TEST_PIN }));
  app.store.dispatch(settingsChanged({ isOnboardingComplete: true }));
  await flushPromises();
  return app;
}

/** Ends the process of `app` and starts another on the same device. */
export async function restartApp(app: TestApp) {
  await flushPromises();
  app.endProcess();
  return launchApp(app.device);
}
