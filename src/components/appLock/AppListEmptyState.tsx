import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppList } from '../../hooks/useAppList';
import EmptyState from '../EmptyState';
import LoadingPlaceholder from '../LoadingPlaceholder';
import NoMatchingApp from '../NoMatchingApp';

type Props = { appList: AppList };

/** Stands in for a list of apps that is loading, failed to load or has no match. */
export default function AppListEmptyState({ appList }: Props): ReactElement {
  const { t } = useTranslation();
  switch (appList.status) {
    case 'loading':
      return <LoadingPlaceholder rowCount={8} />;
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('appLock.list.failedTitle')}
          message={t('appLock.list.failedMessage')}
          actionLabel={t('common.tryAgain')}
          onAction={appList.reloadApps}
        />
      );
    case 'loaded':
      return <NoMatchingApp onClearSearch={() => appList.setQuery('')} />;
  }
}
