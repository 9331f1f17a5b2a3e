import { createTestDevice, flushPromises, startApp, type TestApp } from './startApp';
import type { InstalledApp } from '../../src/ports/packageInventory';
import { startFullScan } from '../../src/store/scan/scanThunks';
import { selectSecurityScore } from '../../src/store/score/scoreSelectors';
import { createInstalledApp } from '../builders';
import { FAKE_THREATS } from '../fakes/fakeSignatures';

export const STORE_APP = createInstalledApp();
export const SIDELOADED_APP = createInstalledApp({
  packageName: 'com.example.puzzle',
  label: 'Puzzle',
  installerPackageName: null,
});
export const STALKERWARE_APP = createInstalledApp({
  packageName: FAKE_THREATS.stalkerwarePackageName,
  label: 'Sync Service',
});

export function startWithApps(installedApps: InstalledApp[]) {
  const device = createTestDevice();
  device.packageInventory.addApps(installedApps);
  return startApp(device);
}

export async function runFullScan(app: TestApp) {
  await app.store.dispatch(startFullScan());
  await flushPromises();
  return app;
}

/** Blocks every read of `packageName` until the returned function is called. */
export function blockAppRead({ device }: TestApp, packageName: string) {
  let releaseRead = () => {};
  const released = new Promise<void>((resolve) => (releaseRead = resolve));
  device.packageInventory.waitBeforeRead = async (name) => name === packageName && released;
  return releaseRead;
}

export function getScore({ store }: TestApp) {
  return selectSecurityScore(store.getState());
}
