import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton, pressRadio, renderApp } from '../support/renderApp';
import { createTestDevice, flushPromises, startApp } from '../support/startApp';

async function openBattery({ platform = 'android', battery = {}, hours = 0 } = {}) {
  const device = createTestDevice(platform);
  Object.assign(device.batterySource, { levelPercent: 100, ...battery });
  const app = await startApp(device);
  await device.batterySource.drainBattery({ hours, percentPerHour: 4 }, flushPromises);
  await renderApp(app);
  await openTab('More');
  await pressButton(/^Battery/);
  return app;
}

it('is still measuring health on a new install', async () => {
  await openBattery();

  expect(screen.getByText('Still measuring')).toBeVisible();
});

it('estimates no time left on a new install', async () => {
  await openBattery();

  expect(screen.getByText('On battery')).toBeVisible();
});

it('estimates the time left after 10 hours of use', async () => {
  await openBattery({ hours: 10 });

  expect(screen.getByText('About 15 hours left')).toBeVisible();
});

it('summarizes the week for screen readers', async () => {
  await openBattery({ hours: 10 });

  await pressRadio('7 days');

  expect(screen.getByLabelText(/^Drain in the last 7 days averaged 4% per hour/)).toBeVisible();
});

it('shows health against the capacity that the owner enters', async () => {
  await openBattery({ hours: 13 });

  await pressButton(/^Battery health/);
  await enterText('Capacity when new (mAh)', '4,500');
  await pressButton('Save');

  expect(screen.getByText('~92%')).toBeVisible();
});

it('recovers from a failed read with "Try again"', async () => {
  const { device } = await openBattery({ battery: { shouldFailReading: true } });
  device.batterySource.shouldFailReading = false;

  await pressButton('Try again');

  expect(screen.getByText('100%')).toBeVisible();
});

it('hides what iOS does not report', async () => {
  await openBattery({ platform: 'ios', battery: { temperatureCelsius: null, capacityMah: null } });

  expect(screen.queryByText(/^(Temperature|Health|Battery health|Alerts)$/)).toBeNull();
});
