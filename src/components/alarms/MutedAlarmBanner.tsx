import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsAlarmStreamMuted } from '../../store/alarms/alarmSelectors';
import Banner from '../Banner';

export default function MutedAlarmBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useAppSelector(selectIsAlarmStreamMuted)) {
    return null;
  }
  return (
    <Banner
      tone="dangerous"
      icon="volume-mute-outline"
      title={t('alarms.mutedTitle')}
      message={t('alarms.mutedMessage')}
    />
  );
}
