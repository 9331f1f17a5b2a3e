import { screen } from '@testing-library/react-native';

import { monitorToggled } from '../../../src/store/hardware/hardwareSlice';
import {
  createDeviceWithApps,
  simulateBackgroundUses,
  startMonitoringApp,
} from '../../store/hardware/monitoringApp';
import { startWithLocks } from '../../support/appLock';
import { openTab, renderApp } from '../../support/renderApp';
import { createTestDevice, startApp } from '../../support/startApp';
import { DOCUMENT, importDocuments, PHOTO } from '../../support/vault';

async function openPrivacyTab(app) {
  await renderApp(app);
  await openTab('Privacy');
}

/** Returns the element that a screen reader announces: the value with its label. */
function getMetric(label) {
  let element = screen.getByText(label).parent;
  while (!element.props.accessible) {
    element = element.parent;
  }
  return element;
}

it('counts the locked apps', async () => {
  await openPrivacyTab(await startWithLocks());

  expect(getMetric('Locked apps')).toHaveTextContent(/3Locked apps$/);
});

it('counts no app as locked while the accessibility service is off', async () => {
  const app = await startWithLocks();
  app.device.windowMonitor.setConnected(false);

  await openPrivacyTab(app);

  expect(getMetric('Locked apps')).toHaveTextContent(/0 of 3/);
});

it('counts the vault items', async () => {
  const app = await startApp();
  await importDocuments(app, [PHOTO, DOCUMENT]);

  await openPrivacyTab(app);

  expect(getMetric('Vault items')).toHaveTextContent(/2Vault items$/);
});

it('shows nothing to review while monitoring finds nothing', async () => {
  await openPrivacyTab(await startMonitoringApp());

  expect(getMetric('To review')).toHaveTextContent(/0To review$/);
});

it('keeps a flagged app to review after monitoring is turned off', async () => {
  const app = await startMonitoringApp();
  await simulateBackgroundUses(app, 11);
  app.store.dispatch(monitorToggled(false));

  await openPrivacyTab(app);

  expect(getMetric('To review')).toHaveTextContent(/1To review$/);
});

it('shows no review count while monitoring is off', async () => {
  await openPrivacyTab(await startApp());

  expect(screen.getByText('Not checked')).toBeVisible();
});

it('shows no review count without usage access', async () => {
  const device = createDeviceWithApps();
  device.permissions.setStatus('usageAccess', 'denied');

  await openPrivacyTab(await startMonitoringApp(device));

  expect(screen.getByText('Not checked')).toBeVisible();
});

describe('on iOS', () => {
  it('counts the items with a backup', async () => {
    await openPrivacyTab(await startApp(createTestDevice('ios')));

    expect(getMetric('Backed up')).toHaveTextContent(/0Backed up$/);
  });

  it('mentions no feature of Android', async () => {
    await openPrivacyTab(await startApp(createTestDevice('ios')));

    expect(screen.queryByText(/App Lock|Locked apps|monitor|sensors|Uninstall/i)).toBeNull();
  });
});
