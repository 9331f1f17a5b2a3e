import { createTestEventQueue, silenceLoggedFailures } from './fakeBindings';
import { createDeviceAdmin } from '../../../src/adapters/android/deviceAdmin';

silenceLoggedFailures();

function createAdmin(lockResult) {
  const { eventQueue, enqueueEvent } = createTestEventQueue();
  eventQueue.startDelivery();
  const deviceAdmin = createDeviceAdmin({ lockScreen: async () => lockResult }, eventQueue);
  return { deviceAdmin, enqueueEvent };
}

it.each([true, false])('resolves lockScreen to the native result %s', async (lockResult) => {
  expect(await createAdmin(lockResult).deviceAdmin.lockScreen()).toBe(lockResult);
});

it('rejects a lockScreen result that is not a boolean', async () => {
  await expect(createAdmin(null).deviceAdmin.lockScreen()).rejects.toThrow('boolean');
});

it.each([
  ['failed', ['failed']],
  ['succeeded', ['succeeded']],
  ['expired', []],
])('reports the queued outcome %s as %j', (outcome, expectedOutcomes) => {
  const { deviceAdmin, enqueueEvent } = createAdmin(true);
  const outcomes = [];
  deviceAdmin.onScreenLockAttempt((reportedOutcome) => outcomes.push(reportedOutcome));

  enqueueEvent('screenLockAttempted', { outcome });

  expect(outcomes).toEqual(expectedOutcomes);
});
