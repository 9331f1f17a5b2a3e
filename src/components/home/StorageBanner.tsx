import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  selectHasSliceStatus,
  storageRepairRequested,
} from '../../store/persistence/persistenceSlice';
import Banner from '../Banner';
import ConfirmDialog from '../ConfirmDialog';

export default function StorageBanner(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasUnreadableSlice = useAppSelector((state) => selectHasSliceStatus(state, 'unreadable'));
  const hasFailedWrite = useAppSelector((state) => selectHasSliceStatus(state, 'writeFailed'));
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function repairStorage(): void {
    setIsDialogVisible(false);
    dispatch(storageRepairRequested());
  }

  return (
    <>
      {hasFailedWrite && (
        <Banner
          tone="dangerous"
          icon="save-outline"
          title={t('shell.storage.writeFailedTitle')}
          message={t('shell.storage.writeFailedMessage')}
        />
      )}
      {hasUnreadableSlice && (
        <Banner
          tone="dangerous"
          icon="alert-circle-outline"
          title={t('shell.storage.unreadableTitle')}
          message={t('shell.storage.unreadableMessage')}
          actionLabel={t('shell.storage.repair')}
          onAction={() => setIsDialogVisible(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isDialogVisible}
        icon="construct-outline"
        tone="unknown"
        title={t('shell.storage.repairTitle')}
        message={t('shell.storage.repairMessage')}
        confirmLabel={t('common.continue')}
        onConfirm={repairStorage}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
