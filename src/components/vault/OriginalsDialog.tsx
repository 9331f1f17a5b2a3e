import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectSettings } from '../../store/settings/settingsSlice';
import { deleteImportedOriginals } from '../../store/vault/importThunks';
import ConfirmDialog from '../ConfirmDialog';
import RecoveryCodeRequiredDialog from '../credential/RecoveryCodeRequiredDialog';

type Props = { count: number; onKeep: () => void };

/** The offer to delete the originals of an import. */
export default function OriginalsDialog({ count, onKeep }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isRecoveryCodeConfirmed } = useAppSelector(selectSettings);
  const [isCodeRequired, setIsCodeRequired] = useState(false);

  function confirmDeletion(): void {
    if (isRecoveryCodeConfirmed) {
      void dispatch(deleteImportedOriginals());
    } else {
      setIsCodeRequired(true);
    }
  }

  if (isCodeRequired) {
    return <RecoveryCodeRequiredDialog isVisible onDismiss={() => setIsCodeRequired(false)} />;
  }
  return (
    <ConfirmDialog
      isVisible
      icon="trash-outline"
      tone="dangerous"
      title={t('vault.originals.title', { count })}
      message={t('vault.originals.message', { count })}
      confirmLabel={t('common.delete')}
      cancelLabel={t('vault.originals.keep')}
      onConfirm={confirmDeletion}
      onCancel={onKeep}
    />
  );
}
