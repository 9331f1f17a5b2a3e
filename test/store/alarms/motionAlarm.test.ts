import {
  armAndWait,
  clapThreeTimes,
  getModeStatus,
  getSoundingCauses,
  movePhone,
  startArmedApp,
} from './armedApp';
import { MINUTE_MS } from '../../../src/constants/time';
import { modeDisarmed } from '../../../src/store/alarms/alarmsSlice';
import { dismissClapAlarm } from '../../../src/store/alarms/alarmThunks';
import { armMode } from '../../../src/store/alarms/armingThunks';
import { selectActiveOverlay } from '../../../src/store/overlay/overlaySelectors';
import { startApp } from '../../support/startApp';

describe('the countdown', () => {
  it('ignores movement', async () => {
    const app = await startApp();
    await app.store.dispatch(armMode('motion'));
    await app.advanceTime(5000);

    await movePhone(app, 5);
    await app.advanceTime(6000);

    expect(getSoundingCauses(app)).toEqual([]);
  });

  it('locks the app when it ends', async () => {
    const app = await startApp();

    await armAndWait(app, 'motion');

    expect(selectActiveOverlay(app.store.getState())).toBe('unlock');
  });

  it('arms nothing once cancelled', async () => {
    const app = await startApp();
    await app.store.dispatch(armMode('motion'));

    app.store.dispatch(modeDisarmed('motion'));
    await app.advanceTime(11_000);

    expect(getModeStatus(app, 'motion')).toBe('off');
  });
});

describe('the motion alarm', () => {
  it('fires after 20 minutes with the screen off', async () => {
    const app = await startArmedApp('motion');
    app.device.screenMonitor.emitEvent('screenOff');
    await app.advanceTime(20 * MINUTE_MS);

    await movePhone(app);

    expect(getSoundingCauses(app)).toEqual(['motion']);
  });

  it('ignores a 1.2 m/s² change at low sensitivity', async () => {
    const app = await startArmedApp('motion', { sensitivity: 'low' });

    await movePhone(app);

    expect(getSoundingCauses(app)).toEqual([]);
  });

  it('is disarmed by the PIN that stops it', async () => {
    const app = await startArmedApp('motion');
    await movePhone(app);

    await app.unlockApp();

    expect(getModeStatus(app, 'motion')).toBe('off');
  });

  it('holds a wake lock while armed', async () => {
    const app = await startArmedApp('motion');

    expect(app.device.guardService.request).toMatchObject({ needsWakeLock: true });
  });

  it('releases the wake lock when disarmed', async () => {
    const app = await startArmedApp('motion');

    app.store.dispatch(modeDisarmed('motion'));

    expect(app.device.guardService.request?.needsWakeLock).toBeFalsy();
  });
});

describe('a motion alarm whose 10 s duration has ended', () => {
  async function expireAlarm() {
    const app = await startArmedApp('motion', { durationSec: 10 });
    await movePhone(app);
    await app.advanceTime(12_000);
    return app;
  }

  it('is silent', async () => {
    expect(getSoundingCauses(await expireAlarm())).toEqual([]);
  });

  it('keeps its screen', async () => {
    const app = await expireAlarm();

    expect(selectActiveOverlay(app.store.getState())).toBe('alarm');
  });

  it('fires at the next movement', async () => {
    const app = await expireAlarm();

    await movePhone(app);

    expect(getSoundingCauses(app)).toEqual(['motion']);
  });
});

describe('a motion alarm during a clap alarm', () => {
  async function startClapAlarm() {
    const app = await startArmedApp('motion');
    await armAndWait(app, 'clap');
    await clapThreeTimes(app);
    return app;
  }

  it('ignores the vibration', async () => {
    const app = await startClapAlarm();
    app.device.sensorSource.queueMovement(3, 700);
    await app.advanceTime(600);

    app.store.dispatch(dismissClapAlarm());
    await app.advanceTime(2000);

    expect(getSoundingCauses(app)).toEqual([]);
  });

  it('fires afterwards when the phone has left its resting position', async () => {
    const app = await startClapAlarm();
    app.device.sensorSource.queueMovement(3, 5000);

    app.store.dispatch(dismissClapAlarm());
    await app.advanceTime(2000);

    expect(getSoundingCauses(app)).toEqual(['motion']);
  });
});

describe('an accelerometer that stops delivering', () => {
  async function stallSensor() {
    const app = await startArmedApp('motion');
    app.device.sensorSource.isDelivering = false;
    await app.advanceTime(10_000);
    return app;
  }

  it('ends the armed status', async () => {
    expect(getModeStatus(await stallSensor(), 'motion')).toBe('stalled');
  });

  it('is reported in a notification', async () => {
    const { device } = await stallSensor();

    expect(device.notifier.notifications).toMatchObject([{ title: 'Motion alarm will not ring' }]);
  });

  it('restores the armed status when it delivers again', async () => {
    const app = await stallSensor();

    app.device.sensorSource.isDelivering = true;
    await app.advanceTime(500);

    expect(getModeStatus(app, 'motion')).toBe('armed');
  });
});
