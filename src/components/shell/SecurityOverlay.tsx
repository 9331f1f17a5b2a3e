import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import ModalHost from '../ModalHost';
import BackBlocker from './BackBlocker';
import ErrorBoundary from './ErrorBoundary';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import AlarmScreen from '../../screens/antiTheft/AlarmScreen';
import LockOverlayScreen from '../../screens/appLock/LockOverlayScreen';
import LinkWarningScreen from '../../screens/links/LinkWarningScreen';
import UnlockScreen from '../../screens/unlock/UnlockScreen';
import { selectActiveOverlay, type OverlayKind } from '../../store/overlay/overlaySelectors';

type Props = { children: ReactNode };

const OVERLAY_SCREENS: Record<OverlayKind, ReactElement> = {
  alarm: <AlarmScreen />,
  appLock: <LockOverlayScreen />,
  linkWarning: <LinkWarningScreen />,
  unlock: <UnlockScreen />,
};

/** Acknowledges each request after a commit, so that the overlay is mounted when the cover lifts. */
function usePrivacyCoverRemoval(): void {
  const { privacyCover } = usePorts();
  const [requestId, setRequestId] = useState<number | null>(null);
  useEffect(() => privacyCover?.onRemovalRequest(setRequestId), [privacyCover]);
  useEffect(() => {
    if (requestId !== null) {
      privacyCover?.acknowledgeRequest(requestId);
    }
  }, [privacyCover, requestId]);
}

/** Shows the active overlay in place of `children`, which keep their state but leave the layout. */
export default function SecurityOverlay({ children }: Props): ReactElement {
  const overlay = useAppSelector(selectActiveOverlay);
  const isCovered = overlay !== null;
  // A start behind an overlay does not wait for the navigator to render.
  const [hasBeenUncovered, setHasBeenUncovered] = useState(false);
  if (!isCovered && !hasBeenUncovered) {
    setHasBeenUncovered(true);
  }
  usePrivacyCoverRemoval();
  // The cleanup runs before the next overlay's text field takes the focus.
  useLayoutEffect(() => () => Keyboard.dismiss(), [overlay]);

  return (
    <>
      <View style={isCovered ? styles.hidden : styles.fill}>
        <ErrorBoundary>
          <ModalHost>{hasBeenUncovered && children}</ModalHost>
        </ErrorBoundary>
      </View>
      {isCovered && (
        <View key={overlay} style={styles.fill}>
          <BackBlocker />
          <ErrorBoundary>
            <ModalHost>{OVERLAY_SCREENS[overlay]}</ModalHost>
          </ErrorBoundary>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
