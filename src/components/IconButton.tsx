import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import TouchTarget from './TouchTarget';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { IconName } from '../theme/icons';
import type { Palette } from '../theme/palette';
import { radius } from '../theme/spacing';

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'tile' | 'plain';
  isDisabled?: boolean;
};

const VISIBLE_SIZES = { tile: 42, plain: 36 };

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'tile',
  isDisabled,
}: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  const size = VISIBLE_SIZES[variant];
  return (
    <TouchTarget
      aria-label={label}
      visibleWidth={size}
      visibleHeight={size}
      isDisabled={isDisabled}
      onPress={onPress}
    >
      <View
        style={[styles.frame, { width: size, height: size }, variant === 'tile' && styles.tile]}
      >
        <Icon name={icon} size={variant === 'tile' ? 22 : 20} />
      </View>
    </TouchTarget>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
    tile: {
      borderRadius: radius.chip,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
  });
