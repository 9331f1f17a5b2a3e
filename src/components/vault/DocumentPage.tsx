import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemIcon } from './itemIcons';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { VaultItem } from '../../services/vault/vaultItem';
import { openInOtherApp, type ViewFailure } from '../../store/vault/viewThunks';
import PageNotice from '../viewer/PageNotice';

type Props = { item: VaultItem };

/** Hands an item that Lapwing cannot display to another app. */
export default function DocumentPage({ item }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<ViewFailure | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function openItem(): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    setFailure(await dispatch(openInOtherApp(item, { signal, onProgress: setProgress })));
    setProgress(null);
  }

  const icon = getItemIcon(item);
  if (item.isMetadataLost) {
    return (
      <PageNotice
        icon={icon}
        title={t('vault.unnamedItem')}
        message={t('vault.viewer.unnamedMessage')}
      />
    );
  }
  if (progress !== null) {
    return (
      <PageNotice
        icon={icon}
        title={t('vault.viewer.decrypting')}
        progress={progress}
        actionLabel={t('common.cancel')}
        onAction={() => controllerRef.current?.abort()}
      />
    );
  }
  return (
    <PageNotice
      icon={failure ? 'alert-circle-outline' : icon}
      title={t(failure ? 'vault.viewer.failedTitle' : 'vault.viewer.openTitle')}
      message={t(failure ? `vault.reasons.${failure}` : 'vault.viewer.openMessage')}
      actionIcon="open-outline"
      actionLabel={t(failure ? 'common.tryAgain' : 'vault.viewer.open')}
      onAction={openItem}
    />
  );
}
