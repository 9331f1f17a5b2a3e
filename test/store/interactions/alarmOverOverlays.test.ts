import { alarmConfigChanged } from '../../../src/store/alarms/alarmConfigsSlice';
import { dismissClapAlarm, triggerAlarm } from '../../../src/store/alarms/alarmThunks';
import { linkProtectionToggled } from '../../../src/store/links/linksSlice';
import { selectActiveOverlay } from '../../../src/store/overlay/overlaySelectors';
import { BROWSER, getVisibleNames, startAtPrompt, submitPin } from '../../support/appLock';
import { flushPromises, startApp, type TestApp } from '../../support/startApp';
import { getSoundingCauses } from '../alarms/armedApp';
import { enableAlarm, enterWrongPins, getPhotos } from '../intruders/intruderActions';

function getShownOverlay({ device, store }: TestApp) {
  return device.appLifecycle.isForeground() ? selectActiveOverlay(store.getState()) : null;
}

async function soundAlarm(app: TestApp, mode) {
  app.store.dispatch(triggerAlarm(mode));
  await flushPromises();
  return app;
}

async function openScamLink(app: TestApp) {
  app.store.dispatch(linkProtectionToggled(true));
  app.device.linkSource.openUrl('paypa1.com/signin');
  await flushPromises();
  return app;
}

describe('an alarm during a lock prompt', () => {
  it('covers the prompt', async () => {
    const app = await soundAlarm(await startAtPrompt(), 'motion');

    expect(getShownOverlay(app)).toBe('alarm');
  });

  it('returns to the prompt when a tap stops it', async () => {
    const app = await soundAlarm(await startAtPrompt(), 'clap');

    app.store.dispatch(dismissClapAlarm());
    await flushPromises();

    expect(getShownOverlay(app)).toBe('appLock');
  });

  it('opens the locked app when the PIN stops it', async () => {
    const app = await soundAlarm(await startAtPrompt(), 'motion');

    await app.unlockApp();

    expect(getVisibleNames(app)).toEqual([BROWSER]);
  });
});

describe('a link warning', () => {
  async function startAtWarning() {
    const app = await startApp();
    app.device.activityControl.moveToBack();
    return openScamLink(app);
  }

  it('is covered by an alarm', async () => {
    const app = await soundAlarm(await startAtWarning(), 'remote');

    expect(getShownOverlay(app)).toBe('alarm');
  });

  it('returns when that alarm is stopped', async () => {
    const app = await soundAlarm(await startAtWarning(), 'remote');

    await app.unlockApp();

    expect(getShownOverlay(app)).toBe('linkWarning');
  });

  it('follows the prompt of a locked browser', async () => {
    const app = await openScamLink(await startAtPrompt());

    await submitPin(app);

    expect(getShownOverlay(app)).toBe('linkWarning');
  });
});

describe('three wrong PINs on the alarm screen', () => {
  async function guessAtAlarm(wrongAttemptChanges = {}) {
    const app = await startApp();
    enableAlarm(app);
    app.store.dispatch(alarmConfigChanged({ mode: 'motion', changes: { shouldFlash: true } }));
    app.store.dispatch(alarmConfigChanged({ mode: 'wrongAttempt', changes: wrongAttemptChanges }));
    await soundAlarm(app, 'motion');
    await enterWrongPins(app);
    return app;
  }

  it('take one photo', async () => {
    expect(getPhotos(await guessAtAlarm())).toHaveLength(1);
  });

  it.each([
    ['volumePercent', 50, 100],
    ['shouldVibrate', false, true],
    ['shouldFlash', false, true],
  ])('do not reduce %s to %s', async (setting, wrongAttemptValue, expectedValue) => {
    const { device } = await guessAtAlarm({ [setting]: wrongAttemptValue });

    expect(device.alarmPlayer.output[setting]).toBe(expectedValue);
  });

  it('do not shorten the first alarm', async () => {
    const app = await guessAtAlarm({ durationSec: 10 });

    await app.advanceTime(60_000);

    expect(getSoundingCauses(app)).toEqual(['motion']);
  });

  it('leave the right PIN stopping every cause', async () => {
    const app = await guessAtAlarm();

    await app.unlockApp();

    expect(getSoundingCauses(app)).toEqual([]);
  });
});
