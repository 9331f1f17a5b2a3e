import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import type { IntruderPhoto } from '../../services/intruders/photoFiles';
import { deletePhotos } from '../../store/intruders/photoThunks';
import ConfirmDialog from '../ConfirmDialog';
import Toast from '../Toast';

type Props = {
  /** The dialog is hidden while this is empty. */
  photos: readonly IntruderPhoto[];
  onDismiss: () => void;
};

export default function DeletePhotosDialog({ photos, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  async function confirmDeletion(): Promise<void> {
    onDismiss();
    const areDeleted = await dispatch(deletePhotos(photos));
    setHasFailed(!areDeleted);
  }

  return (
    <>
      <ConfirmDialog
        isVisible={photos.length > 0}
        icon="trash-outline"
        tone="dangerous"
        title={t('intruders.deleteTitle', { count: photos.length })}
        message={t('intruders.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={onDismiss}
      />
      <Toast
        message={hasFailed ? t('intruders.deleteFailed') : null}
        onDismiss={() => setHasFailed(false)}
      />
    </>
  );
}
