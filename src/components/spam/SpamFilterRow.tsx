import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from './spamAppearance';
import { DAY_MS } from '../../constants/time';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWallTime } from '../../hooks/useWallTime';
import { selectFilterStatus } from '../../store/spam/spamSelectors';
import { selectBlockedItems } from '../../store/spam/spamSlice';
import Badge from '../Badge';
import ListRow from '../ListRow';

const WEEK_MS = 7 * DAY_MS;

export default function SpamFilterRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(selectFilterStatus);
  const items = useAppSelector(selectBlockedItems);
  const weekStartMs = useWallTime() - WEEK_MS;
  const count = items.filter(({ blockedAtMs }) => blockedAtMs > weekStartMs).length;
  return (
    <ListRow
      icon="chatbubble-ellipses-outline"
      title={t('spam.title')}
      subtitle={
        status === 'on' && count > 0 ? t('spam.row.count', { count }) : t(`spam.row.${status}`)
      }
      trailing={<Badge label={t(`spam.badge.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={() => navigation.navigate('SpamFilter')}
    />
  );
}
