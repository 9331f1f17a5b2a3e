import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import ConfirmDialog from './ConfirmDialog';

type Props = { dialogTitle: string; dialogMessage: string; onClear: () => void };

export default function ClearListButton({
  dialogTitle,
  dialogMessage,
  onClear,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearList(): void {
    setIsConfirming(false);
    onClear();
  }

  return (
    <>
      <Button variant="text" label={t('common.clearList')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="trash-outline"
        tone="dangerous"
        title={dialogTitle}
        message={dialogMessage}
        confirmLabel={t('common.clear')}
        onConfirm={clearList}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
