import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AllowSiteSheet from './AllowSiteSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { allowedDomainRemoved, selectLinkSettings } from '../../store/links/linksSlice';
import EmptyState from '../EmptyState';
import FloatingButton from '../FloatingButton';
import GroupedList from '../GroupedList';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import Toast from '../Toast';

type Props = { header: ReactNode };

export default function AllowedSiteList({ header }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { allowlist } = useAppSelector(selectLinkSettings);
  const [isFormVisible, setIsFormVisible] = useState(false);
  const [removedDomain, setRemovedDomain] = useState<string | null>(null);

  function removeDomain(domain: string): void {
    dispatch(allowedDomainRemoved(domain));
    setRemovedDomain(domain);
  }

  return (
    <>
      <GroupedList
        header={header}
        sections={[{ items: allowlist }]}
        getItemKey={({ domain }) => domain}
        renderItem={({ domain, displayDomain }) => (
          <ListRow
            icon="globe-outline"
            title={displayDomain}
            subtitle={domain === displayDomain ? undefined : domain}
            control={
              <IconButton
                icon="trash-outline"
                variant="plain"
                label={t('links.allowlist.remove', { domain })}
                onPress={() => removeDomain(domain)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="globe-outline"
            title={t('links.allowlist.emptyTitle')}
            message={t('links.allowlist.emptyMessage')}
            actionIcon="add"
            actionLabel={t('links.allowlist.add')}
            onAction={() => setIsFormVisible(true)}
          />
        }
        hasFloatingButton={allowlist.length > 0}
      />
      {allowlist.length > 0 && (
        <FloatingButton
          icon="add"
          label={t('links.allowlist.add')}
          onPress={() => setIsFormVisible(true)}
        />
      )}
      {isFormVisible && <AllowSiteSheet onClose={() => setIsFormVisible(false)} />}
      <Toast
        message={removedDomain && t('links.allowlist.removed', { domain: removedDomain })}
        onDismiss={() => setRemovedDomain(null)}
      />
    </>
  );
}
