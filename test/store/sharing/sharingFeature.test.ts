import { triggerAlarm } from '../../../src/store/alarms/alarmThunks';
import { createTestDevice, startApp } from '../../support/startApp';

async function startWithOpenSheet() {
  const app = await startApp(createTestDevice('ios'));
  app.device.shareSheetControl.isSheetOpen = true;
  return app;
}

describe('an open share sheet on iOS', () => {
  it.each([
    [29_999, true],
    [30_000, false],
  ])('after %i ms in the background has isSheetOpen %s', async (awayMs, expected) => {
    const { device } = await startWithOpenSheet();

    device.activityControl.moveToBack();
    device.clock.skipTime(awayMs);
    device.activityControl.bringToFront();

    expect(device.shareSheetControl.isSheetOpen).toBe(expected);
  });

  it('closes for the alarm screen', async () => {
    const { device, store } = await startWithOpenSheet();

    store.dispatch(triggerAlarm('motion'));

    expect(device.shareSheetControl.isSheetOpen).toBe(false);
  });
});
