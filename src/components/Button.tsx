import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import TouchTarget from './TouchTarget';
import { usePalette } from '../hooks/usePalette';
import type { IconName } from '../theme/icons';
import type { Palette } from '../theme/palette';
import { radius, spacing } from '../theme/spacing';

type Variant = 'primary' | 'secondary' | 'outline' | 'text' | 'danger';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: Variant;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, to distinguish equal buttons in a list. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

type ButtonColors = { fill: string; content: string; border?: string };

const COMPACT_HEIGHT = 42;

function getButtonColors(palette: Palette, variant: Variant): ButtonColors {
  switch (variant) {
    case 'primary':
      return { fill: palette.primary, content: palette.onPrimary };
    case 'secondary':
      return { fill: palette.secondaryFill, content: palette.text };
    case 'outline':
      return { fill: palette.card, content: palette.text, border: palette.border };
    case 'text':
      return { fill: 'transparent', content: palette.text };
    case 'danger':
      return { fill: palette.danger, content: palette.onDanger };
  }
}

export default function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleLabel = label,
  style,
}: Props): ReactElement {
  const colors = getButtonColors(usePalette(), variant);
  const surfaceStyle = [
    styles.surface,
    { backgroundColor: colors.fill, borderColor: colors.border ?? colors.fill },
  ];
  const controlProps = {
    'aria-label': accessibleLabel,
    'aria-busy': isLoading,
    isDisabled: isDisabled || isLoading,
    onPress,
  };
  const controlStyle = [isLoading && styles.loading, style];
  const content = (
    <>
      {isLoading && <ActivityIndicator aria-hidden color={colors.content} />}
      {icon && !isLoading && <Icon name={icon} size={19} color={colors.content} />}
      <AppText
        variant={isCompact ? 'action' : 'rowTitle'}
        isCentered
        style={[styles.label, { color: colors.content }]}
      >
        {label}
      </AppText>
    </>
  );

  if (isCompact) {
    return (
      <TouchTarget {...controlProps} visibleHeight={COMPACT_HEIGHT} style={controlStyle}>
        <View style={[surfaceStyle, styles.compact]}>{content}</View>
      </TouchTarget>
    );
  }
  return (
    <Touchable {...controlProps} style={[surfaceStyle, controlStyle]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: 15,
    paddingVertical: spacing.small,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  compact: { minHeight: COMPACT_HEIGHT },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
