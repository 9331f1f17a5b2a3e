import type * as ExpoHaptics from 'expo-haptics';

import { logFailure } from './logFailure';
import type { HapticFeedback, Haptics } from '../../ports/haptics';

export function createHaptics(
  haptics: Pick<
    typeof ExpoHaptics,
    'NotificationFeedbackType' | 'notificationAsync' | 'selectionAsync'
  >,
): Haptics {
  const players: Record<HapticFeedback, () => Promise<void>> = {
    selection: () => haptics.selectionAsync(),
    success: () => haptics.notificationAsync(haptics.NotificationFeedbackType.Success),
    error: () => haptics.notificationAsync(haptics.NotificationFeedbackType.Error),
  };
  return {
    playFeedback: (feedback) => {
      players[feedback]().catch((error) => logFailure('playFeedback', error));
    },
  };
}
