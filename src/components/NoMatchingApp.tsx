import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

type Props = { onClearSearch: () => void };

export default function NoMatchingApp({ onClearSearch }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.appSearch.noMatchTitle')}
      message={t('common.appSearch.noMatchMessage')}
      actionLabel={t('common.appSearch.showAll')}
      onAction={onClearSearch}
    />
  );
}
