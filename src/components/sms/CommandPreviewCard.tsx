import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatSmsCommand } from '../../services/sms/smsCommand';
import type { Palette } from '../../theme/palette';
import { MIN_TOUCH_TARGET_SIZE, radius, ROW_PADDING, spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Touchable from '../Touchable';

type Props = { onPress: () => void };

const MASKED_COMMAND = formatSmsCommand({ passphrase: '••••••', command: 'ALARM' });

export default function CommandPreviewCard({ onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Card style={styles.card}>
      <AppText variant="caption" isMuted>
        {t('sms.commands.preview')}
      </AppText>
      <Touchable aria-label={t('sms.commands.share')} onPress={onPress} style={styles.command}>
        <AppText variant="rowTitle" style={styles.commandText}>
          {MASKED_COMMAND}
        </AppText>
        <Icon name="share-outline" />
      </Touchable>
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { gap: spacing.small },
    command: {
      minHeight: MIN_TOUCH_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.medium,
      paddingHorizontal: ROW_PADDING,
      paddingVertical: spacing.small,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: radius.chip,
      backgroundColor: palette.iconTile,
    },
    commandText: { flex: 1 },
  });
