import { HOUR_MS, SECOND_MS } from '../../../src/constants/time';
import { selectActiveOverlay } from '../../../src/store/overlay/overlaySelectors';
import { selectInterruptionEvents } from '../../../src/store/protection/protectionSelectors';
import { openApp, WALLET } from '../../support/appLock';
import { startWithEveryFeature } from '../../support/protection';
import { flushPromises, launchApp, type TestApp } from '../../support/startApp';
import { receiveSms } from '../../support/startSmsApp';
import { failScreenLock } from '../intruders/intruderActions';

describe('after a reboot with every feature on', () => {
  let app: TestApp;

  beforeEach(async () => {
    const { device, endProcess } = await startWithEveryFeature();
    device.activityControl.moveToBack();
    await flushPromises();
    endProcess();
    device.clock.skipTime(HOUR_MS);
    device.clock.rebootDevice();
    app = await launchApp(device);
    await app.advanceTime(10 * SECOND_MS);
  });

  it('the app stays in the background', () => {
    expect(app.device.appLifecycle.isForeground()).toBe(false);
  });

  it('one notification asks for a tap', () => {
    expect(app.device.notifier.notifications).toMatchObject([
      { body: expect.stringContaining('Tap to resume') },
    ]);
  });

  it('one interruption is logged', () => {
    expect(selectInterruptionEvents(app.store.getState())).toMatchObject([
      { interruption: { cause: 'deviceRestarted' } },
    ]);
  });

  it.each([
    ['unplugging', 'alarm', () => app.device.sensorSource.setPlugged(false)],
    ['an SMS ALARM', 'alarm', () => receiveSms(app, 'SEC blue42 ALARM')],
    ['the third screen-lock failure', 'alarm', () => failScreenLock(app)],
    ['a locked app', 'appLock', () => openApp(app, WALLET)],
    ['a scam link', 'linkWarning', () => app.device.linkSource.openUrl('paypa1.com/signin')],
  ])('%s shows the overlay %s', async (_name, expectedOverlay, causeEvent) => {
    await causeEvent();
    await flushPromises();

    expect(selectActiveOverlay(app.store.getState())).toBe(expectedOverlay);
  });
});
