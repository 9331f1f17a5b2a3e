import { useNavigation } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ArchiveBanner from './ArchiveBanner';
import ItemThumbnail from './ItemThumbnail';
import MediaGrid from './MediaGrid';
import MediaTile from './MediaTile';
import { useArchives } from './useArchives';
import { useWallTime } from '../../hooks/useWallTime';
import type { VaultItem } from '../../services/vault/vaultItem';
import { spacing } from '../../theme/spacing';
import { groupByDay } from '../../utils/groupByDay';

type Props = {
  items: readonly VaultItem[];
  /** Null while the owner is not selecting. */
  selectedIds: ReadonlySet<string> | null;
  emptyState: ReactElement;
  onOpen: (itemId: string) => void;
  onToggle: (itemId: string) => void;
};

export default function ItemGrid({
  items,
  selectedIds,
  emptyState,
  onOpen,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayMs = startOfDay(useWallTime()).getTime();
  const archivedCount = useArchives().reduce((sum, archive) => sum + archive.itemCount, 0);
  const sections = useMemo(() => {
    const datedItems = items.filter((item) => !item.isMetadataLost);
    return [
      { label: t('vault.damagedSection'), items: items.filter((item) => item.isMetadataLost) },
      ...groupByDay(datedItems, (item) => item.addedAtMs, todayMs),
    ];
  }, [items, todayMs, t]);

  const archiveBanner = (
    <View style={styles.banner}>
      <ArchiveBanner
        itemCount={archivedCount}
        onRestore={() => navigation.navigate('VaultRestore')}
      />
    </View>
  );
  return (
    <MediaGrid
      sections={sections}
      header={archivedCount > 0 ? archiveBanner : undefined}
      emptyState={emptyState}
      renderTile={(item) => (
        <MediaTile
          media={item.isMetadataLost ? { ...item, name: t('vault.unnamedItem') } : item}
          isSelected={selectedIds && selectedIds.has(item.id)}
          onPress={() => (selectedIds ? onToggle(item.id) : onOpen(item.id))}
          onLongPress={() => onToggle(item.id)}
        >
          <ItemThumbnail item={item} />
        </MediaTile>
      )}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: spacing.small },
});
