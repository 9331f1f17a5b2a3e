import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import type { AppResult } from '../../services/scan/appResult';
import { appIgnoreChanged } from '../../store/scan/scanSlice';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

type Props = { result: AppResult };

export default function IgnoreAppButton({ result }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { packageName, label, verdict } = result;

  function setIgnored(isIgnored: boolean): void {
    setIsConfirming(false);
    dispatch(appIgnoreChanged({ packageName, isIgnored }));
  }

  if (result.isIgnored) {
    return (
      <Button
        variant="secondary"
        isCompact
        label={t('scan.apps.stopIgnoring')}
        onPress={() => setIgnored(false)}
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        label={t('scan.apps.ignore')}
        aria-label={t('scan.apps.ignoreLabel', { label })}
        onPress={() => (verdict === 'dangerous' ? setIsConfirming(true) : setIgnored(true))}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="alert-circle-outline"
        tone="dangerous"
        title={t('scan.apps.ignoreTitle')}
        message={t('scan.apps.ignoreMessage', { label })}
        confirmLabel={t('scan.apps.ignore')}
        onConfirm={() => setIgnored(true)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
