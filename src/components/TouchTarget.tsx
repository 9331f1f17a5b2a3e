import type { ComponentProps, ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type Touchable from './Touchable';
import { MIN_TOUCH_TARGET_SIZE } from '../theme/spacing';

type Props = ComponentProps<typeof Touchable> & {
  visibleWidth?: number;
  visibleHeight?: number;
};

/** Gives a small control a 48 dp target, while it occupies only its visible size in the layout. */
export default function TouchTarget({
  visibleWidth = MIN_TOUCH_TARGET_SIZE,
  visibleHeight = MIN_TOUCH_TARGET_SIZE,
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: Props): ReactElement {
  const margins = {
    marginHorizontal: (visibleWidth - MIN_TOUCH_TARGET_SIZE) / 2,
    marginVertical: (visibleHeight - MIN_TOUCH_TARGET_SIZE) / 2,
  };
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        margins,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_TARGET_SIZE,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
