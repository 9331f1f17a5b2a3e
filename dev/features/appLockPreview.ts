import type { AppWindow } from '../../src/ports/windowMonitor';
import { saveLock, savePatternLock } from '../../src/store/appLock/lockThunks';
import { enableUninstallGuard, protectApp } from '../../src/store/appLock/uninstallGuardThunks';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import {
  createAdminWindow,
  createUninstallWindow,
  createWindow,
} from '../../test/fakes/fakeWindowMonitor';
import { getAppLabel, openOtherApp } from '../otherApps';
import { PREVIEW_APPS } from '../previewApps';
import type { PreviewFeature, SimulatorControl, SimulatorSection } from '../previewFeature';

const { authenticator, bank, browser, calculator, messages, photos, settings, wallet } =
  PREVIEW_APPS;

const DEMO_PATTERN = [0, 1, 4, 8];

function createOpenButton(
  device: FakeDevice,
  label: string,
  windows: AppWindow[],
): SimulatorControl {
  return { type: 'button', label, onPress: () => openOtherApp(device, windows) };
}

function getLockSection(device: FakeDevice): SimulatorSection {
  const { packageInventory, screenMonitor, windowMonitor } = device;
  const visibleLabels = windowMonitor
    .getVisiblePackageNames()
    .map((packageName) => getAppLabel(device, packageName));
  const dotNumbers = DEMO_PATTERN.map((dotIndex) => dotIndex + 1);

  function cycleScreen(): void {
    screenMonitor.emitEvent('screenOff');
    screenMonitor.emitEvent('screenOn');
  }

  return {
    title: 'App Lock',
    status: `On screen: ${visibleLabels.join(', ')}\nDemo pattern: dots ${dotNumbers.join(', ')}`,
    controls: [
      ...[browser, messages, wallet, photos, settings].map(({ label, packageName }) =>
        createOpenButton(device, `Open ${label}`, [createWindow(packageName)]),
      ),
      createOpenButton(device, 'Split screen with Messages', [
        createWindow(messages.packageName),
        createWindow(calculator.packageName),
      ]),
      { type: 'button', label: 'Screen off and on', onPress: cycleScreen },
      {
        type: 'checkbox',
        label: 'Apps can be listed',
        isChecked: !packageInventory.shouldFailListing,
        onChange: (canList) => (packageInventory.shouldFailListing = !canList),
      },
    ],
  };
}

function getGuardSection(device: FakeDevice): SimulatorSection {
  return {
    title: 'Uninstall Guard',
    controls: [
      createOpenButton(device, `Try to uninstall ${bank.label}`, [
        createUninstallWindow(bank.packageName),
      ]),
      createOpenButton(device, 'Try to deactivate Lapwing', [createAdminWindow()]),
      {
        type: 'button',
        label: `Remove ${authenticator.label} over USB`,
        onPress: () => device.packageInventory.removeApp(authenticator.packageName),
      },
    ],
  };
}

export const appLockPreview: PreviewFeature = {
  addDemoData: async ({ platform }, { dispatch }) => {
    if (platform === 'ios') {
      return;
    }
    await dispatch(savePatternLock(browser, DEMO_PATTERN));
    dispatch(saveLock(messages, { method: 'pin' }));
    dispatch(saveLock(wallet, { method: 'pin' }));
    dispatch(enableUninstallGuard());
    dispatch(protectApp(bank));
    dispatch(protectApp(authenticator));
  },
  getSimulatorSections: (device) =>
    device.platform === 'ios' ? [] : [getLockSection(device), getGuardSection(device)],
};
