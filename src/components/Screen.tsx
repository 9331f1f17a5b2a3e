import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../hooks/usePalette';
import { spacing } from '../theme/spacing';

type Props = {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when a child, such as `GroupedList`, scrolls by itself. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  children?: ReactNode;
};

export default function Screen({
  header,
  footer,
  isScrollable = true,
  hasTabBar = false,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: palette.background,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      {/* An edge-to-edge Android window is not resized for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    paddingHorizontal: spacing.large,
    paddingTop: spacing.small,
    paddingBottom: spacing.medium / 2,
  },
  content: {
    paddingHorizontal: spacing.large,
    paddingTop: spacing.medium / 2,
    gap: spacing.medium,
  },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.medium },
  footer: {
    paddingHorizontal: spacing.large,
    paddingTop: spacing.small,
    paddingBottom: spacing.medium,
    gap: spacing.medium,
  },
});
