import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from './Button';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { IconName } from '../theme/icons';
import type { Palette } from '../theme/palette';

type Props = { icon: IconName; label: string; onPress: () => void; isDisabled?: boolean };

const BUTTON_HEIGHT = 56;
const EDGE_DISTANCE = 20;

/** The bottom padding, in dp, that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * EDGE_DISTANCE;

/** Render it as the last child of a `Screen` that is not scrollable. */
export default function FloatingButton(props: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.frame}>
      <Button {...props} style={styles.button} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      position: 'absolute',
      right: EDGE_DISTANCE,
      bottom: EDGE_DISTANCE,
      borderRadius: BUTTON_HEIGHT / 2,
      boxShadow: `0 6px 14px ${palette.shadow}`,
    },
    button: { minHeight: BUTTON_HEIGHT, paddingHorizontal: 21, borderRadius: BUTTON_HEIGHT / 2 },
  });
