import { alarmConfigChanged } from '../../src/store/alarms/alarmConfigsSlice';
import { pressButton, pressSwitch, renderApp, runAndSettle } from '../support/renderApp';
import { startApp } from '../support/startApp';

async function clapAtArmedPhone() {
  const app = await startApp();
  app.store.dispatch(alarmConfigChanged({ mode: 'clap', changes: { volumePercent: 80 } }));
  await renderApp(app);
  await pressSwitch(/Clap to find/);
  await runAndSettle(() => app.advanceTime(app.device.sensorSource.queueClaps(3)));
  return app.device;
}

describe('three claps while the clap alarm is armed', () => {
  it('play the alarm stream at the set volume', async () => {
    const { alarmPlayer } = await clapAtArmedPhone();

    expect(alarmPlayer.output).toMatchObject({ causes: ['clap'], volumePercent: 80 });
  });

  it('start an alarm that one tap stops', async () => {
    const { alarmPlayer } = await clapAtArmedPhone();

    await pressButton('Stop alarm');

    expect(alarmPlayer.output).toBeNull();
  });
});
