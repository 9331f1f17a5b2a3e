import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import ModalLayer from './ModalLayer';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Palette } from '../theme/palette';
import { radius, spacing } from '../theme/spacing';

type Props = {
  isVisible: boolean;
  title?: string;
  onDismiss: () => void;
  /** Rendered in the nearest `ModalHost`, without the screen's navigation context. */
  children: ReactNode;
};

export default function BottomSheet({
  isVisible,
  title,
  onDismiss,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  if (!isVisible) {
    return null;
  }
  return (
    <Portal>
      <ModalLayer
        position="bottom"
        label={title ?? t('common.appName')}
        onDismiss={onDismiss}
        panelStyle={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.handle} />
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {title ? (
            <AppText role="heading" variant="smallTitle">
              {title}
            </AppText>
          ) : null}
          {children}
        </ScrollView>
      </ModalLayer>
    </Portal>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    sheet: { maxWidth: 560, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
    handle: {
      width: 40,
      height: 4,
      alignSelf: 'center',
      marginVertical: spacing.medium,
      borderRadius: 2,
      backgroundColor: palette.border,
    },
    content: {
      gap: spacing.medium,
      paddingHorizontal: 20,
      paddingTop: spacing.tiny,
      paddingBottom: spacing.large,
    },
  });
