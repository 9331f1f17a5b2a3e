import { createTestEventQueue } from './fakeBindings';
import { createScreenMonitor } from '../../../src/adapters/android/screenMonitor';

it.each([
  ['SCREEN_ON', false, ['screenOn']],
  ['SCREEN_OFF', true, ['screenOff']],
  ['USER_PRESENT', true, ['deviceUnlocked']],
  ['USER_PRESENT', false, []],
])('maps %s with isDeviceSecure %s to %j', (actionName, isDeviceSecure, expectedEvents) => {
  const { eventQueue, enqueueEvent } = createTestEventQueue();
  const screenMonitor = createScreenMonitor({ startScreenReceiver: jest.fn() }, eventQueue);
  const events = [];
  screenMonitor.onScreenEvent((event) => events.push(event));
  eventQueue.startDelivery();

  enqueueEvent('screenChanged', { action: `android.intent.action.${actionName}`, isDeviceSecure });

  expect(events).toEqual(expectedEvents);
});
