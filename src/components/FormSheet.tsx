import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import BottomSheet from './BottomSheet';
import Button from './Button';
import ButtonRow from './ButtonRow';
import ConfirmDialog from './ConfirmDialog';

type Props = {
  title: string;
  hasChanges: boolean;
  saveLabel?: string;
  onSave: () => void;
  onClose: () => void;
  /** Shown below the buttons. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A sheet with Cancel and Save, which asks before it discards typed text. */
export default function FormSheet({
  title,
  hasChanges,
  saveLabel,
  onSave,
  onClose,
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = hasChanges ? () => setIsConfirmingDiscard(true) : onClose;
  return (
    <>
      <BottomSheet isVisible={!isConfirmingDiscard} title={title} onDismiss={requestClose}>
        {children}
        <ButtonRow>
          <Button variant="secondary" label={t('common.cancel')} onPress={requestClose} />
          <Button label={saveLabel ?? t('common.save')} onPress={onSave} />
        </ButtonRow>
        {footer}
      </BottomSheet>
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        icon="create-outline"
        tone="unknown"
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
