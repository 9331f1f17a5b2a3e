import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLinkThreat } from './describeLinkThreat';
import LinkBlockDetails from './LinkBlockDetails';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useWallTime } from '../../hooks/useWallTime';
import {
  type LinkBlock,
  linkBlocksCleared,
  linkProtectionToggled,
  selectIsLinkProtectionEnabled,
  selectLinkBlocks,
} from '../../store/links/linksSlice';
import { formatClockTime } from '../../utils/formatTime';
import { groupByDay } from '../../utils/groupByDay';
import ClearListButton from '../ClearListButton';
import EmptyState from '../EmptyState';
import GroupedList from '../GroupedList';
import ListRow from '../ListRow';

type Props = { header: ReactNode };

export default function BlockedLinkList({ header }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const blocks = useAppSelector(selectLinkBlocks);
  const isEnabled = useAppSelector(selectIsLinkProtectionEnabled);
  const sections = groupByDay(blocks, (block) => block.occurredAtMs, useWallTime());
  const [details, setDetails] = useState<{ block: LinkBlock; isVisible: boolean } | null>(null);

  function renderBlock(block: LinkBlock): ReactElement {
    const { icon, name } = describeLinkThreat(block.threat, t);
    const { host, displayHost, imitatedDomain } = block.threat;
    // Without its marks, a look-alike would read as the site that it imitates.
    const isLookalike = host !== displayHost && imitatedDomain !== null;
    const time = formatClockTime(block.occurredAtMs);
    return (
      <ListRow
        icon={icon}
        tone="dangerous"
        title={isLookalike ? t('links.log.lookalikeOf', { domain: imitatedDomain }) : displayHost}
        subtitle={t('links.log.rowDetail', { reason: name, time })}
        onPress={() => setDetails({ block, isVisible: true })}
      />
    );
  }

  const emptyState = isEnabled ? (
    <EmptyState
      icon="link-outline"
      title={t('links.log.emptyTitle')}
      message={t('links.log.emptyMessage')}
    />
  ) : (
    <EmptyState
      icon="link-outline"
      title={t('links.log.offTitle')}
      message={t('links.log.offMessage')}
      actionLabel={t('links.log.turnOn')}
      onAction={() => dispatch(linkProtectionToggled(true))}
    />
  );

  return (
    <>
      <GroupedList
        header={header}
        sections={sections}
        getItemKey={(block) => block.id}
        renderItem={renderBlock}
        emptyState={emptyState}
        footer={
          blocks.length > 0 && (
            <ClearListButton
              dialogTitle={t('links.log.clearTitle')}
              dialogMessage={t('links.log.clearMessage')}
              onClear={() => dispatch(linkBlocksCleared())}
            />
          )
        }
      />
      {details && (
        <LinkBlockDetails
          {...details}
          onDismiss={() => setDetails({ ...details, isVisible: false })}
        />
      )}
    </>
  );
}
