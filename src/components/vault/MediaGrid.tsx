import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import { FLOATING_BUTTON_CLEARANCE } from '../FloatingButton';
import type { ListSection } from '../GroupedList';
import SectionLabel from '../SectionLabel';

type Props<Item> = {
  sections: readonly ListSection<Item>[];
  renderTile: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
  onEndReached?: () => void;
};

type Row<Item> =
  { type: 'label'; key: string; label: string } | { type: 'tiles'; key: string; items: Item[] };

const COLUMN_INDEXES = [0, 1, 2];
const TILE_GAP = 6;

function splitIntoRows<Item>({ label, items }: ListSection<Item>): Row<Item>[] {
  const rows: Row<Item>[] = label && items.length > 0 ? [{ type: 'label', key: label, label }] : [];
  for (let offset = 0; offset < items.length; offset += COLUMN_INDEXES.length) {
    const rowItems = items.slice(offset, offset + COLUMN_INDEXES.length);
    rows.push({ type: 'tiles', key: `${label}:${offset}`, items: rowItems });
  }
  return rows;
}

/** A virtualized grid of square tiles. Its `Screen` must not be scrollable. */
export default function MediaGrid<Item>({
  sections,
  renderTile,
  header,
  emptyState,
  onEndReached,
}: Props<Item>): ReactElement {
  const rows = useMemo(() => sections.flatMap(splitIntoRows), [sections]);

  function renderRow(row: Row<Item>): ReactElement {
    if (row.type === 'label') {
      return (
        <View style={styles.label}>
          <SectionLabel label={row.label} />
        </View>
      );
    }
    return (
      <View style={styles.row}>
        {COLUMN_INDEXES.map((columnIndex) => {
          const item = row.items[columnIndex];
          return (
            <View key={columnIndex} style={styles.cell}>
              {item !== undefined && renderTile(item)}
            </View>
          );
        })}
      </View>
    );
  }

  if (rows.length === 0) {
    // FlashList would not centre its empty component.
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.emptyContent}
      >
        {header}
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <View style={styles.grid}>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={header}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        // New items appear at the top, where anchoring would leave them out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -spacing.large },
  content: { paddingHorizontal: spacing.large, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  emptyContent: { flexGrow: 1 },
  label: { paddingTop: spacing.tiny, paddingBottom: spacing.medium },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  cell: { flex: 1, aspectRatio: 1 },
});
