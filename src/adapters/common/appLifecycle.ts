import type { AppState } from 'react-native';

import type { AppLifecycle } from '../../ports/appLifecycle';
import { createEmitter } from '../../utils/emitter';

export function createAppLifecycle(
  appState: Pick<typeof AppState, 'addEventListener' | 'currentState'>,
): AppLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = appState.currentState === 'active';

  appState.addEventListener('change', (state) => {
    // iOS reports 'inactive' under the Face ID prompt, a permission dialog and Control Center.
    const isNowForeground = state === 'inactive' ? isForeground : state === 'active';
    if (isNowForeground !== isForeground) {
      isForeground = isNowForeground;
      changes.emit(isForeground);
    }
  });

  return { isForeground: () => isForeground, onForegroundChange: changes.subscribe };
}
