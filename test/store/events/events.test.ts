import { EVENT_TYPES } from '../../../src/store/events/eventSchema';
import { getEventCap } from '../../../src/store/events/eventsSlice';
import { logEvent } from '../../../src/store/events/eventThunks';
import { flushPromises, startApp } from '../../support/startApp';
import { STORAGE_BUDGET_BYTES } from '../../support/storageBudgets';

function logEvents(store, type, eventCount, title = 'Title') {
  for (let index = 0; index < eventCount; index += 1) {
    store.dispatch(logEvent(type, { kind: 'notificationRefused', title }));
  }
}

describe('the event log', () => {
  it('keeps a security event through a flood of routine events', async () => {
    const app = await startApp();
    app.store.dispatch(logEvent('alarm', { kind: 'alarmTriggered', mode: 'motion' }));

    logEvents(app.store, 'system', 1000);

    expect(app.getEventDetails()).toContainEqual({ kind: 'alarmTriggered', mode: 'motion' });
  });

  it('stays below the storage budget with every type over its cap', async () => {
    const { device, store } = await startApp();

    EVENT_TYPES.forEach((type) => logEvents(store, type, getEventCap(type) + 50, 'क'.repeat(5000)));
    await flushPromises();

    const storedText = device.keyValueStorage.entries.get('lapwing.events');
    expect(Buffer.byteLength(storedText)).toBeLessThan(STORAGE_BUDGET_BYTES.events);
  });

  it('truncates long text between code points', async () => {
    const app = await startApp();

    logEvents(app.store, 'system', 1, '🔔'.repeat(100));

    expect(app.getEventDetails()).toMatchObject([{ title: `${'🔔'.repeat(31)}…` }]);
  });
});
