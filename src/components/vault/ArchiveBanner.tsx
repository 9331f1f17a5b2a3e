import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../Banner';

type Props = { itemCount: number; onRestore: () => void };

/** Offers the items that "Start again" set aside. */
export default function ArchiveBanner({ itemCount, onRestore }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="information"
      icon="key-outline"
      title={t('vault.restore.archiveTitle', { count: itemCount })}
      message={t('vault.restore.archiveMessage')}
      actionLabel={t('vault.restore.title')}
      onAction={onRestore}
    />
  );
}
