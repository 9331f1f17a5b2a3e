import { createTestEventQueue } from './fakeBindings';
import { createWindowMonitor } from '../../../src/adapters/android/windowMonitor';

const WINDOW = {
  packageName: 'org.example.browser',
  role: 'app',
  mode: 'fullScreen',
  activityName: null,
  namedPackageNames: [],
  isInLapwingTask: false,
};

function createMonitor(binding) {
  return createWindowMonitor(binding, createTestEventQueue().eventQueue);
}

it.each([
  ['onWindowsChange', 'windowsChanged'],
  ['onConnectionChange', 'accessibilityConnectionChanged'],
  ['onUnlockRequest', 'coverUnlockRequested'],
])('calls %s for a %s event that was queued before start-up', (methodName, eventType) => {
  const { eventQueue, enqueueEvent } = createTestEventQueue();
  const handler = jest.fn();
  enqueueEvent(eventType);

  createWindowMonitor({}, eventQueue)[methodName](handler);
  eventQueue.startDelivery();

  expect(handler).toHaveBeenCalledTimes(1);
});

it('returns the windows of the binding', () => {
  expect(createMonitor({ getWindows: () => [WINDOW] }).getWindows()).toEqual([WINDOW]);
});

it.each([
  ['getWindows', [{ ...WINDOW, role: 'keyboard' }]],
  ['getPackageRoles', { 'com.android.settings': 1 }],
  ['getStoredPolicy', { lockedPackageNames: null }],
])('rejects a malformed result of %s', (methodName, result) => {
  expect(createMonitor({ [methodName]: () => result })[methodName]).toThrow(/invalid/i);
});

it('passes the locked names before the protected names', () => {
  const storePolicy = jest.fn();

  createMonitor({ storePolicy }).storePolicy({
    lockedPackageNames: ['locked'],
    protectedPackageNames: ['protected'],
  });

  expect(storePolicy).toHaveBeenCalledWith(['locked'], ['protected']);
});

it('passes the call activity pattern without its delimiters', () => {
  const storeCallActivityPattern = jest.fn();

  createMonitor({ storeCallActivityPattern }).storeCallActivityPattern(/CallActivity$/);

  expect(storeCallActivityPattern).toHaveBeenCalledWith('CallActivity$');
});

it('passes the granted names before the blocked names', () => {
  const applyAccess = jest.fn();

  createMonitor({ applyAccess }).applyAccess({
    grantedPackageNames: ['granted'],
    blockedPackageNames: ['blocked'],
  });

  expect(applyAccess).toHaveBeenCalledWith(['granted'], ['blocked']);
});
