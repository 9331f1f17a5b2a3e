import { flushPromises, startApp, TEST_PIN, type TestApp } from './startApp';
import type { AppWindow } from '../../src/ports/windowMonitor';
import { selectLockState } from '../../src/store/appLock/appLockSlice';
import { saveLock, savePatternLock } from '../../src/store/appLock/lockThunks';
import { authenticateWithCredential } from '../../src/store/appLock/promptThunks';
import { createInstalledApp } from '../builders';
import { createWindow, SYSTEM_PACKAGES } from '../fakes/fakeWindowMonitor';

export const BROWSER = 'com.example.browser';
export const WALLET = 'com.example.wallet';
export const NOTES = 'com.example.notes';
export const SETTINGS = SYSTEM_PACKAGES.settings;

export const TEST_PATTERN = [0, 1, 4, 8];
export const WRONG_PATTERN = [6, 3, 0, 1];

const LABELS = {
  [BROWSER]: 'Browser',
  [WALLET]: 'Wallet',
  [NOTES]: 'Notes',
  [SETTINGS]: 'Settings',
};

export function createOtherApp(packageName: string) {
  return createInstalledApp({ packageName, label: LABELS[packageName] });
}

/** Starts Lapwing on a phone with four other apps. */
export async function startWithApps() {
  const app = await startApp();
  app.device.packageInventory.addApps(Object.keys(LABELS).map(createOtherApp));
  return app;
}

/** Locks Browser with `TEST_PATTERN`, Wallet with a fingerprint and Settings with the PIN. */
export async function startWithLocks() {
  const app = await startWithApps();
  await app.store.dispatch(savePatternLock(createOtherApp(BROWSER), TEST_PATTERN));
  app.store.dispatch(saveLock(createOtherApp(WALLET), { method: 'biometric' }));
  app.store.dispatch(saveLock(createOtherApp(SETTINGS), { method: 'pin' }));
  await flushPromises();
  return app;
}

export async function startAtPrompt() {
  const app = await startWithLocks();
  await openApp(app, BROWSER);
  return app;
}

export async function showFloatingWindows({ device }: TestApp, ...windows: AppWindow[]) {
  device.windowMonitor.showFloatingWindows(windows);
  await flushPromises();
}

export async function showWindows({ device }: TestApp, ...windows: AppWindow[]) {
  device.windowMonitor.showWindows(windows);
  await flushPromises();
}

export function openApp(app: TestApp, packageName: string) {
  return showWindows(app, createWindow(packageName));
}

export async function cycleScreen({ device }: TestApp) {
  device.screenMonitor.emitEvent('screenOff');
  await flushPromises();
  device.screenMonitor.emitEvent('screenOn');
  await flushPromises();
}

export function getPrompt({ store }: TestApp) {
  return selectLockState(store.getState()).prompt;
}

/** Returns the package that a prompt on screen asks about; otherwise null. */
export function getShownPromptName(app: TestApp) {
  return app.device.appLifecycle.isForeground() ? (getPrompt(app)?.packageName ?? null) : null;
}

export function getVisibleNames({ device }: TestApp) {
  return device.windowMonitor.getVisiblePackageNames();
}

export async function submitPin(app: TestApp, pin = TEST_PIN) {
  await app.store.dispatch(authenticateWithCredential(getPrompt(app)!, pin));
  await flushPromises();
}
