import { fireEvent, screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../../src/constants/time';
import { armMode } from '../../../src/store/alarms/armingThunks';
import {
  APPS,
  createDeviceWithApps,
  simulateBackgroundUses,
  simulateUses,
  startMonitoringApp,
} from '../../store/hardware/monitoringApp';
import { openTab, pressButton, renderApp } from '../../support/renderApp';
import { startApp } from '../../support/startApp';

async function openHardwareMonitor(app) {
  await renderApp(app);
  await openTab('Privacy');
  await pressButton(/^Hardware Monitor/);
}

it('shows 11 unknown uses behind a calculator, also after Lapwing has listened', async () => {
  const app = await startMonitoringApp();
  app.device.hardwareUseSource.runApp(APPS.calculator, 'onScreen');
  await simulateUses(app, 11);
  await app.store.dispatch(armMode('clap'));
  await app.advanceTime(10 * SECOND_MS);

  await openHardwareMonitor(app);

  expect(screen.getByRole('button', { name: /^Unknown app/ })).toHaveTextContent(/11 uses/);
});

it('opens the system settings of a flagged app', async () => {
  const app = await startMonitoringApp();
  await simulateBackgroundUses(app, 11);
  await openHardwareMonitor(app);

  await pressButton(/11 likely background uses/);

  expect(app.device.packageInventory.openedSettingsPackageNames).toEqual([
    APPS.recorder.packageName,
  ]);
});

it('lists only the other apps that hold a permission', async () => {
  await openHardwareMonitor(await startApp(createDeviceWithApps()));

  const listedLabels = Object.values(APPS)
    .map(({ label }) => label)
    .filter((label) => screen.queryByText(label));
  expect(listedLabels).toEqual(['Chat', 'Dashcam', 'Recorder']);
});

it('shows no use count before monitoring has started', async () => {
  await openHardwareMonitor(await startApp(createDeviceWithApps()));

  expect(screen.queryByText(/uses? seen/)).toBeNull();
});

it('reads out a day before monitoring as not monitored', async () => {
  await openHardwareMonitor(await startMonitoringApp());
  const plot = screen.getByTestId('barChartPlot');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 280 } } });

  fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 220 } });

  expect(screen.getByText('Yesterday: not monitored')).toBeOnTheScreen();
});

it('says that the list is incomplete when an app is unreadable', async () => {
  const app = await startMonitoringApp();
  app.device.packageInventory.unreadablePackageNames.add(APPS.chat.packageName);

  await openHardwareMonitor(app);

  expect(screen.getByText('Some apps could not be read')).toBeOnTheScreen();
});
