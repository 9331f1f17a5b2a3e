import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { usePalette } from '../hooks/usePalette';

type Props = AccessibilityProps & {
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A pressable surface with a ripple. Controls smaller than 48 dp use `TouchTarget`. */
export default function Touchable({
  onPress,
  isDisabled = false,
  style,
  children,
  ...accessibilityProps
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <TouchableRipple
      role="button"
      {...accessibilityProps}
      borderless
      disabled={isDisabled}
      rippleColor={palette.ripple}
      underlayColor={palette.ripple}
      onPress={() => onPress()}
      style={[isDisabled && styles.disabled, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
