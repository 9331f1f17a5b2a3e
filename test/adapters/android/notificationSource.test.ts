import { createFakeBinding, createTestEventQueue, silenceLoggedFailures } from './fakeBindings';
import {
  createNotificationAccessHandler,
  createNotificationSource,
} from '../../../src/adapters/android/notificationSource';

const NOTIFICATION = {
  key: '0|com.example.shop|1|null|10100',
  postedAtMs: 1_799_400_000_000,
  packageName: 'com.example.shop',
  appLabel: 'Shop',
  category: null,
  isFullScreen: false,
  isConversation: false,
  isFromSmsApp: false,
  title: 'Sale',
  texts: ['Half price'],
};

silenceLoggedFailures();

function createSource() {
  const { eventQueue, enqueueEvent } = createTestEventQueue();
  const binding = createFakeBinding({ setScope: jest.fn(), removeNotification: jest.fn() });
  eventQueue.startDelivery();
  return { source: createNotificationSource(binding, eventQueue), binding, enqueueEvent };
}

it.each([
  ['delivers a valid notification', NOTIFICATION, [NOTIFICATION]],
  ['drops a notification without texts', { ...NOTIFICATION, texts: [] }, []],
])('%s', (_, payload, expectedNotifications) => {
  const { source, enqueueEvent } = createSource();
  const notifications = [];
  source.onPost((notification) => notifications.push(notification));

  enqueueEvent('notificationPosted', payload);

  expect(notifications).toEqual(expectedNotifications);
});

it('removes only the version of a notification that was judged', () => {
  const { source, binding } = createSource();

  source.removeNotification(NOTIFICATION);

  expect(binding.removeNotification).toHaveBeenCalledWith(
    NOTIFICATION.key,
    NOTIFICATION.postedAtMs,
  );
});

it('passes the scope in the order of Kotlin’s parameters', () => {
  const { source, binding } = createSource();

  source.setScope({ includesSmsApp: true, includesOtherApps: false });

  expect(binding.setScope).toHaveBeenCalledWith(true, false);
});

it('reports a change of the listener’s connection', () => {
  const { source, binding } = createSource();
  const handler = jest.fn();
  source.onAccessChange(handler);

  binding.sendEvent('onConnectionChange');

  expect(handler).toHaveBeenCalledTimes(1);
});

describe.each([
  [true, 'granted', 0],
  [false, 'denied', 1],
])(
  'notification access when isListenerConnected is %s',
  (isConnected, expectedStatus, rebindCount) => {
    function createBinding() {
      return { isListenerConnected: () => isConnected, requestRebind: jest.fn() };
    }

    it(`is ${expectedStatus}`, async () => {
      expect(await createNotificationAccessHandler(createBinding()).getStatus()).toBe(
        expectedStatus,
      );
    });

    it(`requests ${rebindCount} rebinds`, async () => {
      const binding = createBinding();

      await createNotificationAccessHandler(binding).getStatus();

      expect(binding.requestRebind).toHaveBeenCalledTimes(rebindCount);
    });
  },
);
