import { DEMO_PIN } from './demoPin';
import { getPreviewFeatures } from './previewFeatures';
import { MINUTE_MS } from '../src/constants/time';
import { createStore } from '../src/store/createStore';
import { eventsLoaded, selectEvents } from '../src/store/events/eventsSlice';
import { createCredential } from '../src/store/session/credentialThunks';
import { loadRecoveryCode } from '../src/store/session/recoveryThunks';
import { settingsChanged } from '../src/store/settings/settingsSlice';
import { startFakeProcess, type FakeDevice } from '../test/fakes/fakeDevice';

/** Runs the real app once on `device`, with no screen, and leaves its stored data there. */
export async function installDemoData(device: FakeDevice): Promise<void> {
  const nowMs = device.clock.wallTimeMs;
  const appProcess = startFakeProcess(device);
  const store = createStore(appProcess.ports);
  await store.startListeners();
  await store.dispatch(createCredential({ method: 'pin', secret: DEMO_PIN }));
  await store.dispatch(loadRecoveryCode());
  store.dispatch(settingsChanged({ isOnboardingComplete: true, isRecoveryCodeConfirmed: true }));
  for (const feature of getPreviewFeatures(device)) {
    await feature.addDemoData?.(device, store);
    device.clock.wallTimeMs = nowMs;
  }
  // Each feature sets the clock back to date its own events.
  const events = [...selectEvents(store.getState())];
  store.dispatch(eventsLoaded(events.sort((left, right) => right.createdAtMs - left.createdAtMs)));
  // Lets batched writes finish.
  await device.clock.advanceTime(MINUTE_MS);
  await new Promise((resolve) => setTimeout(resolve));
  appProcess.endProcess();
  device.notifier.notifications = [];
  device.clock.wallTimeMs = nowMs;
}
