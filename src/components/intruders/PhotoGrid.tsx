import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import PhotoTile from './PhotoTile';
import { useWallTime } from '../../hooks/useWallTime';
import type { IntruderPhoto } from '../../services/intruders/photoFiles';
import { spacing } from '../../theme/spacing';
import { groupByDay, type DaySection } from '../../utils/groupByDay';
import SectionLabel from '../SectionLabel';

type Props = {
  /** Newest first. */
  photos: readonly IntruderPhoto[];
  header: ReactNode;
  footer: ReactNode;
  onPhotoPress: (photo: IntruderPhoto) => void;
};

interface PhotoRow {
  /** Set on the first row of a day. */
  dayLabel: string | null;
  first: IntruderPhoto;
  second: IntruderPhoto | undefined;
}

function splitIntoRows({ label, items }: DaySection<IntruderPhoto>): PhotoRow[] {
  return items
    .filter((_photo, index) => index % 2 === 0)
    .map((first, rowIndex) => ({
      dayLabel: rowIndex === 0 ? label : null,
      first,
      second: items[rowIndex * 2 + 1],
    }));
}

/** Two columns under a label for each day. Only the rows near the viewport are decrypted. */
export default function PhotoGrid({ photos, header, footer, onPhotoPress }: Props): ReactElement {
  const nowMs = useWallTime();
  const rows = groupByDay(photos, (photo) => photo.takenAtMs, nowMs).flatMap(splitIntoRows);

  function renderCell(photo: IntruderPhoto | undefined): ReactElement {
    return (
      <View style={styles.cell}>
        {photo && <PhotoTile photo={photo} onPress={() => onPhotoPress(photo)} />}
      </View>
    );
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.first.id}
        renderItem={({ item: row }) => (
          <View style={styles.block}>
            {row.dayLabel !== null && <SectionLabel label={row.dayLabel} />}
            <View style={styles.row}>
              {renderCell(row.first)}
              {renderCell(row.second)}
            </View>
          </View>
        )}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={<View style={styles.block}>{footer}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.large },
  content: { paddingHorizontal: spacing.large, paddingBottom: spacing.medium },
  header: { gap: spacing.medium },
  block: { gap: spacing.medium, paddingTop: spacing.medium },
  row: { flexDirection: 'row', gap: spacing.medium },
  cell: { flex: 1 },
});
