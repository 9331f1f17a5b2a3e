import { screen } from '@testing-library/react-native';

import { createWifiConnection } from '../builders';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { getScore } from '../support/scanSetup';
import { createTestDevice, startApp } from '../support/startApp';

describe.each(['android', 'ios'])('a Wi-Fi check of an open network on %s', (platform) => {
  async function runWifiCheck() {
    const app = await renderApp(await startApp(createTestDevice(platform)));
    const initialScore = getScore(app).value;
    app.device.wifiInspector.connection = createWifiConnection({ reportedSecurity: 'open' });
    await openTab('Scan');
    await pressButton(/Wi-Fi check/);
    return initialScore;
  }

  it('reads "Insecure"', async () => {
    await runWifiCheck();

    expect(screen.getByText('Insecure')).toBeOnTheScreen();
  });

  it('lowers the score by 10', async () => {
    const initialScore = await runWifiCheck();

    await openTab('Home');

    expect(screen.getByLabelText(`Security score ${initialScore - 10} of 100`)).toBeOnTheScreen();
  });
});
