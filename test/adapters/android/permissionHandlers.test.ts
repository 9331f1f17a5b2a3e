import {
  createCoreSpecialAccessHandlers,
  createRuntimePermissionHandler,
} from '../../../src/adapters/android/permissionHandlers';

const SMS_PERMISSIONS = ['android.permission.RECEIVE_SMS', 'android.permission.SEND_SMS'];

describe.each([
  ['overlay', 'canDrawOverlays', 'openOverlaySettings'],
  ['batteryExemption', 'hasBatteryExemption', 'openBatteryExemptionSettings'],
])('the %s handler', (kind, checkName, openName) => {
  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('reads %s as %s', async (isGranted, expectedStatus) => {
    const handlers = createCoreSpecialAccessHandlers({ [checkName]: () => isGranted });

    await expect(handlers[kind].getStatus()).resolves.toBe(expectedStatus);
  });

  it('opens its settings page on request', async () => {
    const openSettings = jest.fn();

    await createCoreSpecialAccessHandlers({ [openName]: openSettings })[kind].requestAccess();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a runtime permission handler', () => {
  it('is blocked when the system no longer asks', async () => {
    const getRuntimePermissions = async () => ({ granted: false, canAskAgain: false });
    const handler = createRuntimePermissionHandler({ getRuntimePermissions }, SMS_PERMISSIONS);

    await expect(handler.getStatus()).resolves.toBe('blocked');
  });

  it('requests all of its permissions at once', async () => {
    const requestRuntimePermissions = jest.fn();
    const handler = createRuntimePermissionHandler({ requestRuntimePermissions }, SMS_PERMISSIONS);

    await handler.requestAccess();

    expect(requestRuntimePermissions.mock.calls).toEqual([[SMS_PERMISSIONS]]);
  });
});
