import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATE_APPEARANCES } from './featureAppearance';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectProtectionSummary } from '../../store/protection/protectionSelectors';
import ListRow from '../ListRow';

export default function ProtectionRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, featureIds } = useAppSelector(selectProtectionSummary);
  return (
    <ListRow
      {...STATE_APPEARANCES[state]}
      title={t('protection.title')}
      subtitle={t(`protection.summaries.${state}`, { count: featureIds.length })}
      onPress={() => navigation.navigate('ProtectionStatus')}
    />
  );
}
