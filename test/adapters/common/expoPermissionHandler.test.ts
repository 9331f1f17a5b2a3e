import { createExpoPermissionHandler } from '../../../src/adapters/common/expoPermissionHandler';

it.each([
  [{ granted: true, canAskAgain: false }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps %j to %s', async (response, expectedStatus) => {
  const handler = createExpoPermissionHandler(async () => response, jest.fn());

  expect(await handler.getStatus()).toBe(expectedStatus);
});

it('opens the system dialog on request', async () => {
  const requestPermission = jest.fn();

  await createExpoPermissionHandler(jest.fn(), requestPermission).requestAccess();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});
