import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from './useAppStore';
import { selectIsForeground } from '../store/app/appSlice';
import { selectActiveOverlay } from '../store/overlay/overlaySelectors';

/** Returns whether the owner can see this screen: it is focused, in front and not covered. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isUncovered = useAppSelector(
    (state) => selectIsForeground(state) && selectActiveOverlay(state) === null,
  );
  return isFocused && isUncovered;
}
