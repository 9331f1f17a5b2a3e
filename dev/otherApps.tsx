import { createRoot, type Root } from 'react-dom/client';

import OtherAppView from './OtherAppView';
import type { Unsubscribe } from '../src/ports/subscription';
import type { AppWindow } from '../src/ports/windowMonitor';
import type { FakeDevice } from '../test/fakes/fakeDevice';

let root: Root | undefined;
let unsubscribe: Unsubscribe | undefined;

export function getAppLabel({ packageInventory }: FakeDevice, packageName: string): string {
  return packageInventory.apps.get(packageName)?.label ?? 'A system screen';
}

function returnToLapwing({ activityControl, windowMonitor }: FakeDevice): void {
  unsubscribe?.();
  root?.render(null);
  windowMonitor.openLauncher();
  activityControl.bringToFront();
}

function renderFrontApp(device: FakeDevice): void {
  const { appLifecycle, packageInventory, windowMonitor } = device;
  const packageName = windowMonitor.getVisiblePackageNames()[0] ?? '';
  root ??= createRoot(document.body.appendChild(document.createElement('div')));
  root.render(
    !appLifecycle.isForeground() && (
      <OtherAppView
        label={getAppLabel(device, packageName)}
        iconUri={packageInventory.iconUris.get(packageName)}
        onReturn={() => returnToLapwing(device)}
      />
    ),
  );
}

/** Leaves Lapwing for `windows`, and draws the app in front until the user returns. */
export function openOtherApp(device: FakeDevice, windows: AppWindow[]): void {
  unsubscribe?.();
  unsubscribe = device.windowMonitor.onWindowsChange(() => renderFrontApp(device));
  device.windowMonitor.showWindows(windows);
}
