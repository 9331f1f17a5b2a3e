import { createNotifier } from '../../../src/adapters/common/notifier';

function createAdapter({ granted }) {
  const notifications = {
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: async () => ({ granted }),
    getPresentedNotificationsAsync: async () => [{ request: { identifier: 'id-0' } }],
    scheduleNotificationAsync: jest.fn(async ({ identifier = 'id-1' }) => identifier),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
  return { notifications, notifier: createNotifier(notifications, 'Lapwing') };
}

it.each([
  [true, 'id-1'],
  [false, null],
])('resolves with the permission granted: %s to %s', async (granted, expectedId) => {
  const { notifier } = createAdapter({ granted });

  expect(await notifier.postNotification('Title', 'Body')).toBe(expectedId);
});

it('posts to the channel that it created', async () => {
  const { notifications, notifier } = createAdapter({ granted: true });

  await notifier.postNotification('Title', 'Body');

  const [channelId] = notifications.setNotificationChannelAsync.mock.lastCall;
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Title', body: 'Body' },
    trigger: { channelId },
  });
});

it('shows notifications while the app is visible', async () => {
  const [handler] = createAdapter({ granted: true }).notifications.setNotificationHandler.mock
    .lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('posts under the requested id', async () => {
  const { notifier } = createAdapter({ granted: true });

  expect(await notifier.postNotification('Title', 'Body', 'status.1')).toBe('status.1');
});

it('lists the ids of the presented notifications', async () => {
  const { notifier } = createAdapter({ granted: true });

  expect(await notifier.listNotificationIds()).toEqual(['id-0']);
});
