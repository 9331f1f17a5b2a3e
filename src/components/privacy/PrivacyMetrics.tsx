import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectAppLockStatus,
  selectIsAccessibilityConnected,
  selectLockedAppCount,
} from '../../store/appLock/appLockSelectors';
import { selectFlaggedAppCount, selectMonitorStatus } from '../../store/hardware/hardwareSelectors';
import { selectVaultItemCount, selectVaultSummary } from '../../store/vault/vaultSlice';
import MetricsRow, { type Metric } from '../MetricsRow';

type Props = { isVaultOnly: boolean };

function useLockMetric(): Metric {
  const { t } = useTranslation();
  const lockCount = useAppSelector(selectLockedAppCount);
  const status = useAppSelector(selectAppLockStatus);
  const isConnected = useAppSelector(selectIsAccessibilityConnected);
  const label = t('shell.privacy.metrics.lockedApps', { count: lockCount });
  if (status !== 'permissionNeeded') {
    return { icon: 'apps-outline', value: lockCount, label };
  }
  // Without the overlay permission, the accessibility service still covers every locked app.
  const value = isConnected ? lockCount : t('shell.privacy.metrics.noneLocked', { lockCount });
  return { icon: 'warning-outline', tone: 'unknown', value, label };
}

function useReviewMetric(): Metric {
  const { t } = useTranslation();
  const flaggedCount = useAppSelector(selectFlaggedAppCount);
  const status = useAppSelector(selectMonitorStatus);
  if (flaggedCount === 0 && status !== 'on') {
    return { icon: 'mic-outline', value: '–', label: t('shell.privacy.metrics.notChecked') };
  }
  return {
    icon: 'mic-outline',
    tone: flaggedCount > 0 ? 'unknown' : 'neutral',
    value: flaggedCount,
    label: t('shell.privacy.metrics.toReview'),
  };
}

export default function PrivacyMetrics({ isVaultOnly }: Props): ReactElement {
  const { t } = useTranslation();
  const lockMetric = useLockMetric();
  const reviewMetric = useReviewMetric();
  const itemCount = useAppSelector(selectVaultItemCount);
  const { withoutBackupCount } = useAppSelector(selectVaultSummary);
  const vaultMetric: Metric = {
    icon: 'images-outline',
    value: itemCount,
    label: t('shell.privacy.metrics.vaultItems', { count: itemCount }),
  };
  const backupMetric: Metric = {
    icon: 'archive-outline',
    value: itemCount - withoutBackupCount,
    label: t('shell.privacy.metrics.backedUp'),
  };
  return (
    <MetricsRow
      metrics={isVaultOnly ? [vaultMetric, backupMetric] : [lockMetric, vaultMetric, reviewMetric]}
    />
  );
}
