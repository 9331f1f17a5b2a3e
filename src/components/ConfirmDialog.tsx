import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import IconTile from './IconTile';
import ModalLayer from './ModalLayer';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/palette';
import { radius, spacing } from '../theme/spacing';

type Props = {
  isVisible: boolean;
  icon: IconName;
  /** 'dangerous' also makes the confirm button red. */
  tone?: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Without it the dialog is a notice with one button, and dismissing it calls `onConfirm`. */
  onCancel?: () => void;
};

export default function ConfirmDialog({
  isVisible,
  icon,
  tone,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!isVisible) {
    return null;
  }
  return (
    <Portal>
      <ModalLayer
        position="center"
        label={title}
        onDismiss={onCancel ?? onConfirm}
        panelStyle={[styles.dialog, { marginBottom: insets.bottom }]}
      >
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <IconTile icon={icon} tone={tone} size={56} />
          <View style={styles.texts}>
            <AppText role="heading" variant="heading" isCentered>
              {title}
            </AppText>
            <AppText variant="smallBody" isMuted isCentered>
              {message}
            </AppText>
          </View>
          <ButtonRow>
            {onCancel && (
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onCancel}
                style={styles.button}
              />
            )}
            <Button
              variant={tone === 'dangerous' && onCancel ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.button}
            />
          </ButtonRow>
        </ScrollView>
      </ModalLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: 340, borderRadius: radius.sheet },
  content: { alignItems: 'center', gap: spacing.large, padding: spacing.extraLarge },
  texts: { alignSelf: 'stretch', gap: 6, marginBottom: spacing.tiny },
  button: { flexGrow: 1, paddingHorizontal: spacing.small },
});
