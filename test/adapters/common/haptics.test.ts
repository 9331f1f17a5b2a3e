import { createHaptics } from '../../../src/adapters/common/haptics';

it.each(['selection', 'success', 'error'])('plays the %s feedback', (feedback) => {
  const playedFeedback = [];
  const haptics = createHaptics({
    NotificationFeedbackType: { Success: 'success', Error: 'error' },
    notificationAsync: async (type) => playedFeedback.push(type),
    selectionAsync: async () => playedFeedback.push('selection'),
  });

  haptics.playFeedback(feedback);

  expect(playedFeedback).toEqual([feedback]);
});
