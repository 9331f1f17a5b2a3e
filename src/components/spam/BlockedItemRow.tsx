import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CAUSE_TONES, CHANNEL_ICONS } from './spamAppearance';
import { formatPhoneNumber } from '../../services/sms/phoneNumber';
import { getBlockCause, type BlockedItem } from '../../services/spam/blockedItems';
import { ROW_PADDING, spacing } from '../../theme/spacing';
import { formatClockTime } from '../../utils/formatTime';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Badge from '../Badge';
import IconTile from '../IconTile';
import Touchable from '../Touchable';

type Props = { item: BlockedItem; onPress: () => void };

export default function BlockedItemRow({ item, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const cause = getBlockCause(item.reason);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {item.app ? <AppIcon {...item.app} /> : <IconTile icon={CHANNEL_ICONS.sms} />}
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="rowTitle" style={styles.sender}>
            {formatPhoneNumber(item.sender) || t('spam.log.withheldSender')}
          </AppText>
          <AppText variant="caption" isMuted>
            {formatClockTime(item.blockedAtMs)}
          </AppText>
        </View>
        <AppText variant="caption" isMuted numberOfLines={2}>
          {item.body}
        </AppText>
        <View style={[styles.line, styles.badges]}>
          <Badge label={t(`spam.causes.${cause}`)} tone={CAUSE_TONES[cause]} />
          {item.isRestored && <Badge label={t('spam.log.restored')} tone="information" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium, padding: ROW_PADDING },
  content: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
  sender: { flexGrow: 1, flexShrink: 1 },
  badges: { rowGap: spacing.tiny, paddingTop: spacing.tiny },
});
