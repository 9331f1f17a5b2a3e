import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Palette } from '../theme/palette';

type Props = { isOn: boolean };

export const TRACK_HEIGHT = 28;
const THUMB_SIZE = 22;
const OFF_THUMB_SCALE = 18 / THUMB_SIZE;

/** Draws a switch. `Toggle` or `SwitchRow` supplies its role and handles presses. */
export default function ToggleTrack({ isOn }: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  const position = useAnimatedNumber(isOn ? 1 : 0);
  const transform = [
    { translateX: position.interpolate({ inputRange: [0, 1], outputRange: [2, 22] }) },
    { scale: position.interpolate({ inputRange: [0, 1], outputRange: [OFF_THUMB_SCALE, 1] }) },
  ];
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, { transform }]} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      width: 48,
      height: TRACK_HEIGHT,
      justifyContent: 'center',
      borderRadius: TRACK_HEIGHT / 2,
      borderWidth: 1,
      borderColor: palette.controlOutline,
    },
    trackOn: { borderColor: palette.primary, backgroundColor: palette.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: THUMB_SIZE / 2,
      backgroundColor: palette.controlOutline,
    },
    thumbOn: { backgroundColor: palette.onPrimary },
  });
