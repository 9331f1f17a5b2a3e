import { createSummaryNotifier } from '../../../src/adapters/android/summaryNotifier';

it('posts on a channel of low importance', async () => {
  const channels = {};
  const requests = [];
  const notifier = createSummaryNotifier({
    AndroidImportance: { LOW: 'low' },
    setNotificationChannelAsync: async (id, channel) => (channels[id] = channel),
    scheduleNotificationAsync: async (request) => requests.push(request),
  });

  await notifier.postSummary({ title: '2 silenced', body: 'Review' }, 'Summary');

  expect(channels[requests[0].trigger.channelId]).toMatchObject({
    name: 'Summary',
    importance: 'low',
  });
});
