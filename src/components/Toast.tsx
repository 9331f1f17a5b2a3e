import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import AppText from './AppText';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Palette } from '../theme/palette';
import { radius, spacing } from '../theme/spacing';

type Props = { message: string | null; onDismiss: () => void };

const TOAST_DURATION_MS = 5000;

/** Clears the tab bar, a footer button or a floating button, in dp. */
const BOTTOM_OFFSET = 76;

export default function Toast({ message, onDismiss }: Props): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  if (message === null) {
    return null;
  }
  return (
    <Portal>
      {/* The key restarts the timeout for a new message. */}
      <Snackbar
        key={message}
        visible
        elevation={0}
        duration={TOAST_DURATION_MS}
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
    toast: { marginHorizontal: spacing.large, borderRadius: radius.button },
    message: { color: palette.onPrimary },
  });
