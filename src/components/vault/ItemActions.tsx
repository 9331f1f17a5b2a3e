import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import UnhideSheet from './UnhideSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { VaultItem } from '../../services/vault/vaultItem';
import type { AppThunk } from '../../store/types';
import { deleteItems, unhideItems } from '../../store/vault/itemThunks';
import { selectIsTransferring } from '../../store/vault/vaultSlice';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ConfirmDialog from '../ConfirmDialog';

type Props = { items: readonly VaultItem[]; onStart?: () => void };

/** The Unhide and Delete buttons, with their confirmations. */
export default function ItemActions({ items, onStart }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDisabled = useAppSelector(selectIsTransferring) || items.length === 0;
  const [pendingAction, setPendingAction] = useState<'unhide' | 'delete' | null>(null);

  function startTransfer(transfer: AppThunk<Promise<void>>): void {
    setPendingAction(null);
    void dispatch(transfer);
    onStart?.();
  }

  return (
    <>
      <ButtonRow>
        <Button
          icon="eye-outline"
          label={t('vault.unhide.action')}
          isDisabled={isDisabled}
          onPress={() => setPendingAction('unhide')}
        />
        <Button
          variant="outline"
          icon="trash-outline"
          label={t('common.delete')}
          isDisabled={isDisabled}
          onPress={() => setPendingAction('delete')}
        />
      </ButtonRow>
      {pendingAction === 'unhide' && (
        <UnhideSheet
          items={items}
          onChoose={(destination) => startTransfer(unhideItems(items, destination))}
          onDismiss={() => setPendingAction(null)}
        />
      )}
      <ConfirmDialog
        isVisible={pendingAction === 'delete'}
        icon="trash-outline"
        tone="dangerous"
        title={t('vault.deletion.title', { count: items.length })}
        message={t('vault.deletion.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => startTransfer(deleteItems(items))}
        onCancel={() => setPendingAction(null)}
      />
    </>
  );
}
