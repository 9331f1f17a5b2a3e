import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import RowDivider from './RowDivider';
import SectionLabel from './SectionLabel';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Palette } from '../theme/palette';
import { radius, spacing } from '../theme/spacing';

export type ListSection<Item> = { label?: string; items: readonly Item[] };

type Props<Item> = {
  /** A section without items is omitted, with its label. */
  sections: readonly ListSection<Item>[];
  /** Must be unique within a section. */
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement | null;
  /** Lets the last row scroll clear of a `FloatingButton`. */
  hasFloatingButton?: boolean;
};

type Cell<Item> =
  | { type: 'label'; key: string; label: string }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  getItemKey: (item: Item) => string,
): Cell<Item>[] {
  return sections.flatMap(({ label, items }, sectionIndex): Cell<Item>[] => {
    const rows = items.map((item, index): Cell<Item> => ({
      type: 'row',
      key: `row:${sectionIndex}:${getItemKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    if (!label || rows.length === 0) {
      return rows;
    }
    return [{ type: 'label', key: `label:${sectionIndex}`, label }, ...rows];
  });
}

/** A virtualized list whose sections look like `ListGroup`. Its `Screen` must not be scrollable. */
export default function GroupedList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  footer,
  emptyState,
  hasFloatingButton = false,
}: Props<Item>): ReactElement {
  const styles = useThemedStyles(createStyles);
  const cells = useMemo(() => flattenSections(sections, getItemKey), [sections, getItemKey]);

  function renderCell(cell: Cell<Item>): ReactElement {
    if (cell.type === 'label') {
      return (
        <View style={styles.block}>
          <SectionLabel label={cell.label} />
        </View>
      );
    }
    return (
      <View style={[styles.row, cell.isFirst && styles.firstRow, cell.isLast && styles.lastRow]}>
        {!cell.isFirst && <RowDivider />}
        {/* The key stops a recycled cell from showing the state of its previous item. */}
        <View key={cell.key}>{renderItem(cell.item)}</View>
      </View>
    );
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={cells}
        keyExtractor={(cell) => cell.key}
        getItemType={(cell) => cell.type}
        renderItem={({ item }) => renderCell(item)}
        ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
        ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
        ListEmptyComponent={emptyState}
        // Logs add their newest row at the top, where anchoring would leave it out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, hasFloatingButton && styles.aboveFloatingButton]}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    // Extends over the padding of `Screen`, so that the scroll indicator is at the display's edge.
    list: { flex: 1, marginHorizontal: -spacing.large },
    content: { paddingHorizontal: spacing.large },
    aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
    block: { gap: spacing.medium, paddingBottom: spacing.medium },
    row: {
      overflow: 'hidden',
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastRow: {
      marginBottom: spacing.medium,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  });
