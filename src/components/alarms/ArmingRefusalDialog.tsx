import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectArmingRefusal } from '../../store/alarms/alarmSelectors';
import { armingRefusalDismissed } from '../../store/alarms/alarmsSlice';
import ConfirmDialog from '../ConfirmDialog';

export default function ArmingRefusalDialog(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const refusal = useAppSelector(selectArmingRefusal);
  if (refusal === null) {
    return null;
  }
  return (
    <ConfirmDialog
      isVisible
      icon={refusal === 'microphoneDenied' ? 'mic-off-outline' : 'battery-charging-outline'}
      tone="unknown"
      title={t(`alarms.refusals.${refusal}.title`)}
      message={t(`alarms.refusals.${refusal}.message`)}
      confirmLabel={t('common.ok')}
      onConfirm={() => dispatch(armingRefusalDismissed())}
    />
  );
}
