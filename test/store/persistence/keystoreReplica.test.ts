import { selectHasSliceStatus } from '../../../src/store/persistence/persistenceSlice';
import { selectSettings, settingsChanged } from '../../../src/store/settings/settingsSlice';
import { flushPromises, restartApp, startApp } from '../../support/startApp';
import { enableAlarm } from '../intruders/intruderActions';

describe('a failed write to a keystore replica', () => {
  async function disableAlarmDuringWriteFailure() {
    const app = await startApp();
    enableAlarm(app);
    await flushPromises();
    app.device.keystore.shouldFailWrites = true;
    app.store.dispatch(settingsChanged({ isWrongAttemptAlarmEnabled: false }));
    await flushPromises();
    app.device.keystore.shouldFailWrites = false;
    return app;
  }

  it('is reported', async () => {
    const { store } = await disableAlarmDuringWriteFailure();

    expect(selectHasSliceStatus(store.getState(), 'writeFailed')).toBe(true);
  });

  it('is no longer reported after its retry', async () => {
    const app = await disableAlarmDuringWriteFailure();

    await app.advanceTime(30_000);

    expect(selectHasSliceStatus(app.store.getState(), 'writeFailed')).toBe(false);
  });

  it('leaves no stale value to restore after its retry', async () => {
    const app = await disableAlarmDuringWriteFailure();

    await app.advanceTime(30_000);
    const { store } = await restartApp(app);

    expect(selectSettings(store.getState()).isWrongAttemptAlarmEnabled).toBe(false);
  });
});
