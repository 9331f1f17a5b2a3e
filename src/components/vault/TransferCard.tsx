import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { cancelTransfer } from '../../store/vault/transferThunks';
import { selectTransfer } from '../../store/vault/vaultSlice';
import { spacing } from '../../theme/spacing';
import { typography } from '../../theme/typography';
import AppText from '../AppText';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import TouchTarget from '../TouchTarget';

/** Renders nothing unless a transfer is running. */
export default function TransferCard(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const transfer = useAppSelector(selectTransfer);
  if (transfer === null) {
    return null;
  }
  const { kind, itemNumber, itemCount, percent } = transfer;
  const label =
    itemCount === 0
      ? t('vault.progress.starting')
      : t(`vault.progress.${kind}`, { itemNumber, itemCount });
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="rowTitle" style={styles.label}>
          {label}
        </AppText>
        <TouchTarget
          visibleHeight={typography.rowTitle.lineHeight}
          onPress={() => dispatch(cancelTransfer())}
          style={styles.action}
        >
          <AppText variant="action">{t('common.cancel')}</AppText>
        </TouchTarget>
      </View>
      <ProgressBar label={label} progress={percent / 100} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  label: { flex: 1 },
  action: { alignItems: 'flex-end' },
});
