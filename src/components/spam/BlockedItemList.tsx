import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import BlockedItemFlow from './BlockedItemFlow';
import BlockedItemRow from './BlockedItemRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useWallTime } from '../../hooks/useWallTime';
import type { BlockedItem } from '../../services/spam/blockedItems';
import { enableChannel } from '../../store/spam/channelThunks';
import { selectFilterStatus } from '../../store/spam/spamSelectors';
import { selectBlockedItems, spamLogCleared } from '../../store/spam/spamSlice';
import { groupByDay } from '../../utils/groupByDay';
import ClearListButton from '../ClearListButton';
import EmptyState from '../EmptyState';
import GroupedList from '../GroupedList';
import Toast from '../Toast';

type Props = { header: ReactNode };

export default function BlockedItemList({ header }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectBlockedItems);
  const isOff = useAppSelector(selectFilterStatus) === 'off';
  const sections = groupByDay(items, (item) => item.blockedAtMs, useWallTime());
  const [openItem, setOpenItem] = useState<BlockedItem | null>(null);
  const [notice, setNotice] = useState<string | null>(null);

  function closeItem(outcomeNotice?: string): void {
    setOpenItem(null);
    setNotice(outcomeNotice ?? null);
  }

  return (
    <>
      <GroupedList
        header={header}
        sections={sections}
        getItemKey={(item) => item.id}
        renderItem={(item) => <BlockedItemRow item={item} onPress={() => setOpenItem(item)} />}
        emptyState={
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title={t(isOff ? 'spam.log.offTitle' : 'spam.log.emptyTitle')}
            message={t(isOff ? 'spam.log.offMessage' : 'spam.log.emptyMessage')}
            actionLabel={isOff ? t('spam.log.turnOn') : undefined}
            onAction={() => dispatch(enableChannel('sms'))}
          />
        }
        footer={
          items.length > 0 && (
            <ClearListButton
              dialogTitle={t('spam.log.clearTitle')}
              dialogMessage={t('spam.log.deleteMessage')}
              onClear={() => dispatch(spamLogCleared())}
            />
          )
        }
      />
      {openItem && <BlockedItemFlow item={openItem} onFinish={closeItem} />}
      <Toast message={notice} onDismiss={() => setNotice(null)} />
    </>
  );
}
