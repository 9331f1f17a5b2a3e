import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { monitorToggled, selectIsMonitorEnabled } from '../../store/hardware/hardwareSlice';
import EmptyCard from '../EmptyCard';

export default function NoHistoryCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsMonitorEnabled);
  return (
    <EmptyCard
      icon="videocam-outline"
      title={t('hardware.intro.title')}
      message={t('hardware.intro.message')}
      actionLabel={isEnabled ? undefined : t('hardware.intro.action')}
      onAction={() => dispatch(monitorToggled(true))}
    />
  );
}
