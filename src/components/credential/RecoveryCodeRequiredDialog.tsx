import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../ConfirmDialog';

type Props = { isVisible: boolean; onDismiss: () => void };

/** Shown in place of a step that needs `isRecoveryCodeConfirmed`. It leads to the code. */
export default function RecoveryCodeRequiredDialog({ isVisible, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openRecoveryCode(): void {
    onDismiss();
    navigation.navigate('RecoveryCode');
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="key-outline"
      tone="information"
      title={t('credential.recovery.requiredTitle')}
      message={t('credential.recovery.requiredMessage')}
      confirmLabel={t('common.continue')}
      onConfirm={openRecoveryCode}
      onCancel={onDismiss}
    />
  );
}
