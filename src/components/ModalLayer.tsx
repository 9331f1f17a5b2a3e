import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useModalRegistration } from './ModalHost';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { useBackHandler } from '../hooks/useBackHandler';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Palette } from '../theme/palette';
import { spacing } from '../theme/spacing';

type Props = {
  position: 'bottom' | 'center';
  label: string;
  onDismiss: () => void;
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

const ENTRY_DISTANCES = { bottom: 160, center: 16 };

/** The scrim, entry animation, keyboard avoidance and Back handling of sheets and dialogs. */
export default function ModalLayer({
  position,
  label,
  onDismiss,
  panelStyle,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedNumber(1, 0);
  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [ENTRY_DISTANCES[position], 0],
  });

  useModalRegistration();

  useBackHandler(onDismiss);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
      aria-live="polite"
      onAccessibilityEscape={onDismiss}
      style={[styles.scrim, { opacity }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[styles.fill, styles[position], { paddingTop: insets.top + spacing.extraLarge }]}
        >
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            onPress={() => onDismiss()}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View style={[styles.panel, panelStyle, { transform: [{ translateY }] }]}>
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    scrim: { flex: 1, overflow: 'hidden', backgroundColor: palette.scrim },
    fill: { flex: 1 },
    bottom: { justifyContent: 'flex-end' },
    center: { justifyContent: 'center', padding: spacing.large },
    panel: {
      width: '100%',
      flexShrink: 1,
      alignSelf: 'center',
      overflow: 'hidden',
      backgroundColor: palette.card,
    },
  });
