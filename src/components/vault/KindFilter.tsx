import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ITEM_KINDS, type ItemKind } from '../../services/vault/vaultItem';
import { spacing } from '../../theme/spacing';
import ChipGroup from '../ChipGroup';

type Props = { kind: ItemKind | 'all'; onChange: (kind: ItemKind | 'all') => void };

const FILTERS = ['all', ...ITEM_KINDS] as const;

/** One line of chips, which scrolls on a narrow screen so that the grid keeps its height. */
export default function KindFilter({ kind, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      <ChipGroup
        label={t('vault.filter.label')}
        options={FILTERS.map((value) => ({ value, label: t(`vault.filter.${value}`) }))}
        value={kind}
        onChange={onChange}
      />
    </ScrollView>
  );
}

// The vertical padding keeps each chip's touch target inside the scroll view.
const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.large, marginVertical: -6 },
  content: { paddingHorizontal: spacing.large, paddingVertical: 6 },
});
