import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import BlockedItemSheet from './BlockedItemSheet';
import { useAppDispatch } from '../../hooks/useAppStore';
import { formatPhoneNumber } from '../../services/sms/phoneNumber';
import type { BlockedItem } from '../../services/spam/blockedItems';
import { requestPermission } from '../../store/permissions/permissionThunks';
import { restoreItem } from '../../store/spam/logThunks';
import { saveRule } from '../../store/spam/ruleThunks';
import { itemDeleted } from '../../store/spam/spamSlice';
import ConfirmDialog from '../ConfirmDialog';

type Props = {
  item: BlockedItem;
  /** `notice` reports the outcome to the owner. */
  onFinish: (notice?: string) => void;
};

/** The details of a blocked item, and the dialogs that follow its two actions. */
export default function BlockedItemFlow({ item, onFinish }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'details' | 'delete' | 'allow' | 'permission'>('details');
  const sender = formatPhoneNumber(item.sender);

  async function restoreMessage(): Promise<void> {
    const isShown = await dispatch(restoreItem(item));
    if (isShown && sender === '') {
      onFinish(t('spam.restore.title'));
    } else {
      setStep(isShown ? 'allow' : 'permission');
    }
  }

  async function requestNotifications(): Promise<void> {
    setStep('details');
    if (await dispatch(requestPermission('notifications'))) {
      await restoreMessage();
    }
  }

  function allowSender(): void {
    const refusal = dispatch(
      saveRule({ kind: 'allowedSender', value: sender, channel: item.channel }),
    );
    const isAllowed = refusal === null || refusal === 'duplicate';
    onFinish(
      isAllowed ? t('spam.restore.allowed', { sender }) : t(`spam.rules.refusals.${refusal}`),
    );
  }

  function deleteItem(): void {
    dispatch(itemDeleted(item.id));
    onFinish();
  }

  switch (step) {
    case 'details':
      return (
        <BlockedItemSheet
          item={item}
          onRestore={restoreMessage}
          onDelete={() => setStep('delete')}
          onDismiss={() => onFinish()}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          isVisible
          icon="trash-outline"
          tone="dangerous"
          title={t('spam.log.deleteTitle')}
          message={t('spam.log.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteItem}
          onCancel={() => setStep('details')}
        />
      );
    case 'allow':
      return (
        <ConfirmDialog
          isVisible
          icon="arrow-undo-outline"
          tone="information"
          title={t('spam.restore.title')}
          message={t('spam.restore.message', { sender })}
          confirmLabel={t('spam.restore.allow')}
          cancelLabel={t('spam.restore.decline')}
          onConfirm={allowSender}
          onCancel={() => onFinish()}
        />
      );
    case 'permission':
      return (
        <ConfirmDialog
          isVisible
          icon="notifications-off-outline"
          tone="unknown"
          title={t('spam.restore.refusedTitle')}
          message={t('spam.restore.refusedMessage')}
          confirmLabel={t('permissions.allow')}
          onConfirm={requestNotifications}
          onCancel={() => setStep('details')}
        />
      );
  }
}
