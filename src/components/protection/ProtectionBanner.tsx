import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATE_APPEARANCES } from './featureAppearance';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectOutages, selectProtectionSummary } from '../../store/protection/protectionSelectors';
import { selectIsOutageConfirmed } from '../../store/protection/protectionSlice';
import Banner from '../Banner';

export default function ProtectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOutageConfirmed = useAppSelector(selectIsOutageConfirmed);
  const { featureIds } = useAppSelector(selectProtectionSummary);
  const outages = useAppSelector(selectOutages);
  const [firstOutage] = outages;
  if (!isOutageConfirmed || firstOutage === undefined) {
    return null;
  }
  return (
    <Banner
      {...STATE_APPEARANCES.stopped}
      title={t('protection.summaries.stopped', { count: featureIds.length })}
      message={
        outages.length === 1
          ? t(`protection.causes.${firstOutage.cause}.title`)
          : t('protection.causeCount', { causeCount: outages.length })
      }
      actionLabel={t('protection.fix')}
      onAction={() => navigation.navigate('ProtectionStatus')}
    />
  );
}
