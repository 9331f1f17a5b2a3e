import { screen, within } from '@testing-library/react-native';

import { lightPalette } from '../../src/theme/palette';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { getScore, STALKERWARE_APP, startWithApps, STORE_APP } from '../support/scanSetup';

async function runAppScan() {
  const app = await renderApp(await startWithApps([STORE_APP, STALKERWARE_APP]));
  const initialScore = getScore(app).value;
  await openTab('Scan');
  await pressButton(/App scan/);
  return initialScore;
}

describe('an app scan with a severity-3 package installed', () => {
  it('lists the app in red as dangerous', async () => {
    await runAppScan();

    const row = screen.getByRole('button', { name: 'Sync Service' });
    expect(within(row).getByText('Dangerous')).toHaveStyle({
      color: lightPalette.tones.dangerous.text,
    });
  });

  it('gives the reason', async () => {
    await runAppScan();

    expect(screen.getByText('Matches known stalkerware: ShadowTrack')).toBeOnTheScreen();
  });

  it('lowers the score by 20', async () => {
    const initialScore = await runAppScan();

    await openTab('Home');

    expect(screen.getByLabelText(`Security score ${initialScore - 20} of 100`)).toBeOnTheScreen();
  });

  it('does not name the app on Home', async () => {
    await runAppScan();

    await openTab('Home');

    expect(screen.queryByText(/Sync Service|ShadowTrack/)).toBeNull();
  });
});
