import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecoveryCodeState } from '../../hooks/useRecoveryCode';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Palette } from '../../theme/palette';
import { radius, spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Banner from '../Banner';
import Card from '../Card';
import LoadingPlaceholder from '../LoadingPlaceholder';

type Props = { recoveryCode: RecoveryCodeState };

export default function RecoveryCodeCard({
  recoveryCode: { code, hasFailed, reloadCode },
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  if (hasFailed) {
    return (
      <Banner
        tone="dangerous"
        icon="alert-circle-outline"
        title={t('credential.recovery.loadFailedTitle')}
        message={t('credential.recovery.loadFailedMessage')}
        actionLabel={t('common.tryAgain')}
        onAction={reloadCode}
      />
    );
  }
  if (code === null) {
    return <LoadingPlaceholder rowCount={2} />;
  }
  return (
    <Card role="group" aria-label={t('credential.recovery.title')} style={styles.card}>
      {code.split('-').map((group, index) => (
        <View key={index} style={styles.group}>
          <AppText variant="heading" isCentered isLatin style={styles.characters}>
            {group}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
    group: {
      flexGrow: 1,
      minWidth: '30%',
      paddingVertical: spacing.medium,
      borderRadius: radius.chip,
      backgroundColor: palette.secondaryFill,
    },
    characters: { letterSpacing: 1.5 },
  });
