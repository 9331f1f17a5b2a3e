import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import FloatingButton from '../../components/FloatingButton';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import AddSheet from '../../components/vault/AddSheet';
import GridPlaceholder from '../../components/vault/GridPlaceholder';
import ItemActions from '../../components/vault/ItemActions';
import ItemGrid from '../../components/vault/ItemGrid';
import KindFilter from '../../components/vault/KindFilter';
import OptionsSheet from '../../components/vault/OptionsSheet';
import SelectionHeader from '../../components/vault/SelectionHeader';
import { toggleId } from '../../components/vault/toggleId';
import TransferCard from '../../components/vault/TransferCard';
import TransferOutcome from '../../components/vault/TransferOutcome';
import { useVault } from '../../components/vault/useVault';
import VaultHeader from '../../components/vault/VaultHeader';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { filterItems, type ItemKind } from '../../services/vault/vaultItem';
import { openVault } from '../../store/vault/indexThunks';
import { selectIsTransferring } from '../../store/vault/vaultSlice';

export default function VaultScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { index, hasOpenFailed } = useVault();
  const isTransferring = useAppSelector(selectIsTransferring);
  const [kind, setKind] = useState<ItemKind | 'all'>('all');
  // Each is null while its mode is off.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const [openSheet, setOpenSheet] = useState<'add' | 'options' | null>(null);

  const query = searchText ?? '';
  const items = useMemo(() => filterItems(index?.items ?? [], kind, query), [index, kind, query]);
  // An action never applies to an item that the filter hides.
  const selectedItems = items.filter((item) => selectedIds?.has(item.id));
  const hasItems = index !== null && index.items.length > 0;

  function clearFilters(): void {
    setKind('all');
    setSearchText(null);
  }

  const header = selectedIds ? (
    <SelectionHeader
      selectedCount={selectedItems.length}
      onSelectAll={() => setSelectedIds(new Set(items.map((item) => item.id)))}
      onClose={() => setSelectedIds(null)}
    />
  ) : (
    <VaultHeader
      items={index?.items}
      isSearching={searchText !== null}
      onToggleSearch={() => setSearchText(searchText === null ? '' : null)}
      onOpenOptions={() => setOpenSheet('options')}
    />
  );
  const footer = selectedIds && (
    <ItemActions items={selectedItems} onStart={() => setSelectedIds(null)} />
  );
  const emptyState = hasItems ? (
    <EmptyState
      icon="search-outline"
      title={t('vault.noMatchTitle')}
      message={t('vault.noMatchMessage')}
      actionLabel={t('vault.noMatchAction')}
      onAction={clearFilters}
    />
  ) : (
    <EmptyState
      icon="images-outline"
      title={t('vault.emptyTitle')}
      message={t('vault.emptyMessage')}
      actionIcon="add"
      actionLabel={t('vault.emptyAction')}
      onAction={isTransferring ? undefined : () => setOpenSheet('add')}
    />
  );
  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      {hasItems && searchText !== null && (
        <SearchField label={t('vault.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {hasItems && <KindFilter kind={kind} onChange={setKind} />}
      <TransferCard />
      {index && (
        <ItemGrid
          items={items}
          selectedIds={selectedIds}
          emptyState={emptyState}
          onOpen={(itemId) => navigation.navigate('VaultViewer', { itemId, kind, query })}
          onToggle={(itemId) => setSelectedIds((ids) => toggleId(ids, itemId))}
        />
      )}
      {!index && !hasOpenFailed && <GridPlaceholder />}
      {hasOpenFailed && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('vault.openFailedTitle')}
          message={t('vault.openFailedMessage')}
          actionLabel={t('common.tryAgain')}
          onAction={() => dispatch(openVault())}
        />
      )}
      <AddSheet isVisible={openSheet === 'add'} onDismiss={() => setOpenSheet(null)} />
      <OptionsSheet
        isVisible={openSheet === 'options'}
        onStartSelection={() => setSelectedIds(new Set())}
        onDismiss={() => setOpenSheet(null)}
      />
      <TransferOutcome />
      {items.length > 0 && !selectedIds && !isTransferring && (
        <FloatingButton
          icon="add"
          label={t('vault.add.action')}
          onPress={() => setOpenSheet('add')}
        />
      )}
    </Screen>
  );
}
