import { enableAlarm, failScreenLock } from './intruderActions';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { flushPromises, restartApp, startApp } from '../../support/startApp';
import { getSoundingCauses } from '../alarms/armedApp';

async function restartWithCorruptSettings(app) {
  await flushPromises();
  app.device.keyValueStorage.entries.set('lapwing.settings', '{"version":1,"da');
  return restartApp(app);
}

describe('with corrupt settings, the wrong-attempt alarm', () => {
  it('sounds when it was enabled', async () => {
    const firstApp = await startApp();
    enableAlarm(firstApp);
    const app = await restartWithCorruptSettings(firstApp);

    await failScreenLock(app);

    expect(getSoundingCauses(app)).toEqual(['wrongAttempt']);
  });

  it('stays silent when it was disabled again', async () => {
    const firstApp = await startApp();
    enableAlarm(firstApp);
    firstApp.store.dispatch(settingsChanged({ isWrongAttemptAlarmEnabled: false }));
    const app = await restartWithCorruptSettings(firstApp);

    await failScreenLock(app);

    expect(getSoundingCauses(app)).toEqual([]);
  });
});
