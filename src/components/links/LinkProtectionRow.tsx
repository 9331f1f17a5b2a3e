import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from './statusTones';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectLinkProtectionStatus } from '../../store/links/linkSelectors';
import { selectLinkBlocks } from '../../store/links/linksSlice';
import Badge from '../Badge';
import ListRow from '../ListRow';

export default function LinkProtectionRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(selectLinkProtectionStatus);
  const blockCount = useAppSelector(selectLinkBlocks).length;
  const hasSummary = status === 'on' && blockCount > 0;
  return (
    <ListRow
      icon="link-outline"
      title={t('links.title')}
      subtitle={
        hasSummary ? t('links.log.summary', { count: blockCount }) : t(`links.status.${status}`)
      }
      trailing={<Badge label={t(`links.badge.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={() => navigation.navigate('LinkProtection')}
    />
  );
}
