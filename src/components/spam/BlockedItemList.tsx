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
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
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
  const [isClearing, setIsClearing] = useState(false);

  function closeItem(outcomeNotice?: string): void {
    setOpenItem(null);
    setNotice(outcomeNotice ?? null);
  }

  function clearLog(): void {
    dispatch(spamLogCleared());
    setIsClearing(false);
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
            <Button
              variant="text"
              label={t('spam.log.clear')}
              onPress={() => setIsClearing(true)}
            />
          )
        }
      />
      {openItem && <BlockedItemFlow item={openItem} onFinish={closeItem} />}
      <ConfirmDialog
        isVisible={isClearing}
        icon="trash-outline"
        tone="dangerous"
        title={t('spam.log.clearTitle')}
        message={t('spam.log.deleteMessage')}
        confirmLabel={t('spam.log.clearConfirm')}
        onConfirm={clearLog}
        onCancel={() => setIsClearing(false)}
      />
      <Toast message={notice} onDismiss={() => setNotice(null)} />
    </>
  );
}
