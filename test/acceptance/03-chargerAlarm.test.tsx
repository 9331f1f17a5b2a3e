import { screen } from '@testing-library/react-native';

import { enterPin, pressSwitch, renderApp, runAndSettle } from '../support/renderApp';
import { startApp, TEST_PIN, WRONG_PIN } from '../support/startApp';

async function unplugArmedPhone() {
  const { device, advanceTime } = await renderApp(await startApp());
  await runAndSettle(() => device.sensorSource.setPlugged(true));
  await pressSwitch(/Charger alarm/);
  await runAndSettle(() => advanceTime(10_000));
  await runAndSettle(() => device.sensorSource.setPlugged(false));
  return device;
}

describe('unplugging the charger after the countdown', () => {
  it('sounds the alarm', async () => {
    const { alarmPlayer } = await unplugArmedPhone();

    expect(alarmPlayer.output).toMatchObject({ causes: ['charger'] });
  });

  it('keeps sounding after a wrong PIN', async () => {
    const { alarmPlayer } = await unplugArmedPhone();

    await enterPin(WRONG_PIN);

    expect(alarmPlayer.output).not.toBeNull();
  });

  it('stops at the right PIN', async () => {
    const { alarmPlayer } = await unplugArmedPhone();

    await enterPin(TEST_PIN);

    expect(alarmPlayer.output).toBeNull();
  });

  it('logs an event on Home', async () => {
    await unplugArmedPhone();

    await enterPin(TEST_PIN);

    expect(screen.getByText('Charger alarm rang')).toBeOnTheScreen();
  });
});
