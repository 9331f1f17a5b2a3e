import { screen } from '@testing-library/react-native';

import { MAX_PROTECTED_APP_COUNT } from '../../../src/store/appLock/uninstallGuardSlice';
import { protectApp } from '../../../src/store/appLock/uninstallGuardThunks';
import { createInstalledApp } from '../../builders';
import { openTab, pressButton, renderApp } from '../../support/renderApp';
import { startApp } from '../../support/startApp';

async function openUninstallGuard(protectedAppCount: number) {
  const app = await startApp();
  const installedApps = Array.from({ length: protectedAppCount }, (_, index) =>
    createInstalledApp({ packageName: `com.example.app${index}`, label: `App ${index}` }),
  );
  app.device.packageInventory.addApps(installedApps);
  for (const installedApp of installedApps) {
    app.store.dispatch(protectApp(installedApp));
  }
  await renderApp(app);
  await openTab('Privacy');
  await pressButton(/^Uninstall Guard/);
}

it('lists Lapwing when no other app is protected', async () => {
  await openUninstallGuard(0);

  expect(screen.getByText('Always included, as a device admin')).toBeVisible();
});

it('mounts only the first rows of a full list', async () => {
  await openUninstallGuard(MAX_PROTECTED_APP_COUNT);

  expect(screen.getAllByText(/^App \d+$/).length).toBeLessThan(MAX_PROTECTED_APP_COUNT / 2);
});

it('removes only the app whose button is pressed', async () => {
  await openUninstallGuard(2);

  await pressButton('Stop protecting App 0');

  expect(screen.getByText(/^App \d+$/)).toHaveTextContent('App 1');
});
