import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import AppText from './AppText';
import { usePorts } from '../hooks/usePorts';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Palette } from '../theme/palette';
import { radius, spacing } from '../theme/spacing';

type Props = { message: string | null; onDismiss: () => void };

const TOAST_DURATION_MS = 5000;

/** Clears the tab bar, a footer button or a floating button, in dp. */
const BOTTOM_OFFSET = 76;

export default function Toast({ message, onDismiss }: Props): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  const { scheduler } = usePorts();
  const dismissToast = useEffectEvent(onDismiss);
  useEffect(() => {
    if (message !== null) {
      return scheduler.scheduleTask(TOAST_DURATION_MS, () => dismissToast());
    }
  }, [message, scheduler]);

  if (message === null) {
    return null;
  }
  return (
    <Portal>
      <Snackbar
        visible
        elevation={0}
        duration={Infinity}
        onDismiss={onDismiss}
        wrapperStyle={styles.wrapper}
        style={styles.toast}
      >
        <AppText role="alert" variant="smallBody" isBold style={styles.message}>
          {message}
        </AppText>
      </Snackbar>
    </Portal>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    wrapper: { bottom: BOTTOM_OFFSET },
    // The default fill equals that of a primary button.
    toast: {
      marginHorizontal: spacing.large,
      borderRadius: radius.button,
      backgroundColor: palette.mutedText,
    },
    message: { color: palette.onPrimary },
  });
