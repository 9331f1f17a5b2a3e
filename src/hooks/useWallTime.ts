import { useAppSelector } from './useAppStore';
import { usePorts } from './usePorts';
import { selectIsForeground } from '../store/app/appSlice';

/** Returns the current time in ms, for labels such as "Yesterday". */
export function useWallTime(): number {
  // Renders again on return to the app, when the day may have changed.
  useAppSelector(selectIsForeground);
  return usePorts().clock.getWallTimeMs();
}
