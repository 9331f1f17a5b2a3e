import { armAndWait, getModeStatus, getSoundingCauses, movePhone, startArmedApp } from './armedApp';
import { storageRepairRequested } from '../../../src/store/persistence/persistenceSlice';
import { flushPromises, launchApp, restartApp, startApp } from '../../support/startApp';

const STORAGE_FAULTS = [
  ['intact', () => {}],
  ['corrupt', (storage) => storage.entries.forEach((_, key) => storage.entries.set(key, '{'))],
  ['unreadable', (storage) => (storage.shouldFailReads = true)],
  ['erased', (storage) => storage.entries.clear()],
];

describe('after process death', () => {
  it.each(STORAGE_FAULTS)('an armed mode fires with %s storage', async (_name, injectFault) => {
    const firstApp = await startArmedApp('motion');
    injectFault(firstApp.device.keyValueStorage);
    const app = await restartApp(firstApp);
    await app.advanceTime(2000);

    await movePhone(app);

    expect(getSoundingCauses(app)).toEqual(['motion']);
  });

  it('a mode that was armed with full storage is still armed', async () => {
    const firstApp = await startApp();
    firstApp.device.keyValueStorage.shouldFailWrites = true;
    await armAndWait(firstApp, 'motion');

    const app = await restartApp(firstApp);
    await app.advanceTime(2000);

    expect(getModeStatus(app, 'motion')).toBe('armed');
  });

  it('a sounding alarm continues when nothing can be read', async () => {
    const app = await startArmedApp('motion');
    await movePhone(app);
    app.device.keyValueStorage.shouldFailReads = true;
    app.device.keystore.shouldFailReads = true;

    expect(getSoundingCauses(await restartApp(app))).toEqual(['motion']);
  });

  it('a sounding alarm restarts when native code did not resume it', async () => {
    const app = await startArmedApp('motion');
    await movePhone(app);
    app.device.alarmPlayer.stopAlarm();

    expect(getSoundingCauses(await restartApp(app))).toEqual(['motion']);
  });

  it('a stopped alarm stays silent', async () => {
    const app = await startArmedApp('motion');
    await movePhone(app);
    await app.unlockApp();

    expect(getSoundingCauses(await restartApp(app))).toEqual([]);
  });

  it('a stopped alarm stays silent when its stale copy becomes readable', async () => {
    const firstApp = await startArmedApp('motion');
    await movePhone(firstApp);
    firstApp.device.keyValueStorage.shouldFailReads = true;
    const app = await restartApp(firstApp);
    await app.unlockApp();

    app.device.keyValueStorage.shouldFailReads = false;
    app.store.dispatch(storageRepairRequested());
    await flushPromises();

    expect(getSoundingCauses(app)).toEqual([]);
  });

  it('a cable that was pulled in the meantime fires the charger alarm', async () => {
    const { device, endProcess } = await startArmedApp('charger');
    endProcess();

    device.sensorSource.setPlugged(false);

    expect(getSoundingCauses(await launchApp(device))).toEqual(['charger']);
  });
});
