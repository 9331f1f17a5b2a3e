import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';

import Card from './Card';
import Icon from './Icon';
import { usePalette } from '../hooks/usePalette';
import { usePulse } from '../hooks/usePulse';
import type { IconName } from '../theme/icons';
import type { Palette, Tone } from '../theme/palette';

type RingTone = Tone | 'accent';

type Props = {
  size: number;
  tone?: RingTone;
  isPulsing?: boolean;
  /** Spread evenly over the outer ring, clockwise from the upper right. */
  satelliteIcons?: readonly IconName[];
  children?: ReactNode;
};

const RING_DIAMETER_RATIOS = [1, 0.76, 0.54];
const MIN_PULSE_SCALE = 0.88;
const SATELLITE_SIZE = 50;
const SATELLITE_DISTANCE_RATIO = 0.44;
const FIRST_SATELLITE_ANGLE_RADIANS = -1.2;

function getRingFill(palette: Palette, tone: RingTone): ViewStyle {
  if (tone === 'accent') {
    return { backgroundColor: palette.accent, opacity: 0.075 };
  }
  return { backgroundColor: palette.tones[tone].graphic, opacity: palette.isDark ? 0.07 : 0.032 };
}

function getSatellitePosition(size: number, turnFraction: number): ViewStyle {
  const angle = FIRST_SATELLITE_ANGLE_RADIANS + 2 * Math.PI * turnFraction;
  const center = (size - SATELLITE_SIZE) / 2;
  const distance = size * SATELLITE_DISTANCE_RATIO;
  return { left: center + distance * Math.cos(angle), top: center + distance * Math.sin(angle) };
}

export default function Rings({
  size,
  tone = 'accent',
  isPulsing = false,
  satelliteIcons = [],
  children,
}: Props): ReactElement {
  const fill = getRingFill(usePalette(), tone);
  const scale = usePulse(MIN_PULSE_SCALE, isPulsing);
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {RING_DIAMETER_RATIOS.map((ratio) => {
        const shape = { width: size * ratio, height: size * ratio, borderRadius: size / 2 };
        return (
          <Animated.View
            key={ratio}
            style={[styles.ring, shape, fill, { transform: [{ scale }] }]}
          />
        );
      })}
      {children}
      {satelliteIcons.map((icon, index) => (
        <Card
          key={icon}
          style={[styles.satellite, getSatellitePosition(size, index / satelliteIcons.length)]}
        >
          <Icon name={icon} size={24} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
  satellite: {
    position: 'absolute',
    width: SATELLITE_SIZE,
    height: SATELLITE_SIZE,
    padding: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
