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
import { createButton } from '../simulatorControls';

const { authenticator, bank, browser, calculator, messages, photos, settings, wallet } =
  PREVIEW_APPS;

const DEMO_PATTERN = [0, 1, 4, 8];

function createOpenButton(
  device: FakeDevice,
  label: string,
  windows: AppWindow[],
): SimulatorControl {
  return createButton(label, () => openOtherApp(device, windows));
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
      createButton('Screen off and on', cycleScreen),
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
      createButton(`Remove ${authenticator.label} over USB`, () =>
        device.packageInventory.removeApp(authenticator.packageName),
      ),
    ],
  };
}

export const appLockPreview: PreviewFeature = {
  isAndroidOnly: true,
  addDemoData: async (_device, { dispatch }) => {
    await dispatch(savePatternLock(browser, DEMO_PATTERN));
    dispatch(saveLock(messages, { method: 'pin' }));
    dispatch(saveLock(wallet, { method: 'pin' }));
    dispatch(enableUninstallGuard());
    dispatch(protectApp(bank));
    dispatch(protectApp(authenticator));
  },
  getSimulatorSections: (device) => [getLockSection(device), getGuardSection(device)],
};
