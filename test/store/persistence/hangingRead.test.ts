import { HOUR_MS } from '../../../src/constants/time';
import { selectIsStarted } from '../../../src/store/app/appSlice';
import { createStore } from '../../../src/store/createStore';
import { selectEvents } from '../../../src/store/events/eventsSlice';
import { selectActiveOverlay } from '../../../src/store/overlay/overlaySelectors';
import { selectIsSliceUnreadable } from '../../../src/store/persistence/persistenceSlice';
import { selectInterruptionEvents } from '../../../src/store/protection/protectionSelectors';
import { selectSettings, settingsChanged } from '../../../src/store/settings/settingsSlice';
import { startFakeProcess } from '../../fakes/fakeDevice';
import eventsV1 from '../../fixtures/storage/events.v1.json';
import { flushPromises, startApp } from '../../support/startApp';
import { receiveSms, startSmsApp } from '../../support/startSmsApp';
import { getSoundingCauses, movePhone, startArmedApp } from '../alarms/armedApp';
import { enableAlarm, failScreenLock } from '../intruders/intruderActions';

async function restartWithHangingReads(
  portName,
  startFirstProcess = () => startArmedApp('motion'),
) {
  const app = await startFirstProcess();
  await flushPromises();
  app.endProcess();
  app.device.clock.skipTime(HOUR_MS);
  const storage = app.device[portName];
  const pendingReads = [];
  storage.readValue = (key) =>
    new Promise((resolve) => pendingReads.push(() => resolve(storage.entries.get(key) ?? null)));
  const store = createStore(startFakeProcess(app.device).ports);
  void store.startListeners();
  await app.advanceTime(20_000);
  return { ...app, store, completeReads: () => pendingReads.forEach((complete) => complete()) };
}

describe.each(['keyValueStorage', 'keystore'])('while %s reads hang', (portName) => {
  it('the app starts', async () => {
    const { store } = await restartWithHangingReads(portName);

    expect(selectIsStarted(store.getState())).toBe(true);
  });

  it('the app is locked', async () => {
    const { store } = await restartWithHangingReads(portName);

    expect(selectActiveOverlay(store.getState())).toBe('unlock');
  });

  it('an armed alarm fires', async () => {
    const app = await restartWithHangingReads(portName);

    await movePhone(app);

    expect(getSoundingCauses(app)).toEqual(['motion']);
  });
});

describe('a slice whose read hangs', () => {
  it('is reported as unreadable', async () => {
    const { store } = await restartWithHangingReads('keyValueStorage');

    expect(selectIsSliceUnreadable(store.getState(), 'settings')).toBe(true);
  });

  it('is not overwritten', async () => {
    const { device, store } = await restartWithHangingReads('keyValueStorage');
    const storedText = device.keyValueStorage.entries.get('lapwing.settings');

    store.dispatch(settingsChanged({ appearance: 'dark' }));
    await flushPromises();

    expect(device.keyValueStorage.entries.get('lapwing.settings')).toBe(storedText);
  });

  it('loads when the read completes', async () => {
    const { store, completeReads } = await restartWithHangingReads('keyValueStorage');

    completeReads();
    await flushPromises();

    expect(selectSettings(store.getState()).isOnboardingComplete).toBe(true);
  });
});

it('sounds the wrong-attempt alarm before the settings load', async () => {
  const app = await restartWithHangingReads('keyValueStorage', async () => {
    const firstApp = await startApp();
    enableAlarm(firstApp);
    return firstApp;
  });

  await failScreenLock(app);

  expect(getSoundingCauses(app)).toEqual(['wrongAttempt']);
});

it('keeps an event that was logged before the event log loaded', async () => {
  const app = await restartWithHangingReads('keyValueStorage');
  app.device.keyValueStorage.entries.set('lapwing.events', JSON.stringify(eventsV1));
  await movePhone(app);

  app.completeReads();
  await flushPromises();

  expect(selectEvents(app.store.getState())).toMatchObject([
    { detail: { kind: 'protectionInterrupted' } },
    { detail: { kind: 'alarmTriggered', mode: 'motion' } },
    ...eventsV1.data,
  ]);
});

it('logs the downtime when the heartbeat loads late', async () => {
  const { store, completeReads } = await restartWithHangingReads('keyValueStorage');

  completeReads();
  await flushPromises();

  const durationsMs = selectInterruptionEvents(store.getState()).map(
    ({ interruption }) => interruption.endMs - interruption.startMs,
  );
  // Protection starts only once the read has timed out.
  expect(durationsMs).toEqual([HOUR_MS + 4000]);
});

it.each([
  [10_000, ['remote']],
  [HOUR_MS, []],
])('an SMS ALARM %i ms before the contacts load sounds %j', async (delayMs, expectedCauses) => {
  const app = await restartWithHangingReads('keyValueStorage', startSmsApp);
  await receiveSms(app, 'SEC blue42 ALARM');

  await app.advanceTime(delayMs);
  app.completeReads();
  await flushPromises();

  expect(getSoundingCauses(app)).toEqual(expectedCauses);
});
