import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { usePalette } from '../hooks/usePalette';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/palette';

type Props = { icon: IconName; tone?: Tone; size?: number };

const DEFAULT_SIZE = 42;
const RADIUS_RATIO = 12 / DEFAULT_SIZE;
const ICON_RATIO = 20 / DEFAULT_SIZE;

export default function IconTile({
  icon,
  tone = 'neutral',
  size = DEFAULT_SIZE,
}: Props): ReactElement {
  const palette = usePalette();
  const shape = { width: size, height: size, borderRadius: Math.round(size * RADIUS_RATIO) };
  const fill =
    tone === 'neutral'
      ? { backgroundColor: palette.iconTile, borderColor: palette.border, borderWidth: 1 }
      : { backgroundColor: palette.tones[tone].tint };
  return (
    <View style={[styles.tile, shape, fill]}>
      <Icon name={icon} size={Math.round(size * ICON_RATIO)} color={palette.tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
