import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import AlertList from '../../components/battery/AlertList';
import BatteryDetails from '../../components/battery/BatteryDetails';
import BatteryMetrics from '../../components/battery/BatteryMetrics';
import DrainCard from '../../components/battery/DrainCard';
import { useBatteryReading } from '../../components/battery/useBatteryReading';
import ChipGroup from '../../components/ChipGroup';
import LoadingPlaceholder from '../../components/LoadingPlaceholder';
import PermissionNeeded from '../../components/permissions/PermissionNeeded';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { DAY_MS, HOUR_MS } from '../../constants/time';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import { useWallTime } from '../../hooks/useWallTime';
import type { BatteryReading } from '../../ports/batterySource';
import { CHART_RANGES, type ChartRange } from '../../services/battery/drainChart';
import { estimateRemainingMs } from '../../services/battery/drainSummary';
import { selectBatteryPermissionKinds } from '../../store/battery/batterySelectors';
import { selectBatteryHistory, selectHasBatteryReadFailed } from '../../store/battery/batterySlice';
import { sampleBattery } from '../../store/battery/batteryThunks';

function describeStatus(reading: BatteryReading, remainingMs: number | null, t: TFunction): string {
  if (remainingMs === null) {
    return t(reading.isCharging ? 'battery.status.charging' : 'battery.status.discharging');
  }
  if (remainingMs < HOUR_MS) {
    return t('battery.status.underOneHour');
  }
  return remainingMs < 2 * DAY_MS
    ? t('battery.status.hours', { count: Math.floor(remainingMs / HOUR_MS) })
    : t('battery.status.days', { count: Math.floor(remainingMs / DAY_MS) });
}

export default function BatteryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { batterySettings, screenMonitor } = usePorts();
  const nowMs = useWallTime();
  const reading = useBatteryReading();
  const hasReadFailed = useAppSelector(selectHasBatteryReadFailed);
  const { samples } = useAppSelector(selectBatteryHistory);
  const permissionKinds = useAppSelector(selectBatteryPermissionKinds);
  const [range, setRange] = useState<ChartRange>('day');
  const hasAlerts = screenMonitor !== null;
  const status = reading
    ? describeStatus(reading, estimateRemainingMs(samples, reading, nowMs), t)
    : t('battery.summary');

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('battery.title')}
          subtitle={status}
          onBack={() => navigation.goBack()}
        />
      }
    >
      {hasAlerts && (
        <PermissionNeeded
          kinds={permissionKinds}
          reasons={{
            notifications: t('battery.notificationsReason'),
            batteryExemption: t('battery.batteryExemptionReason'),
            usageAccess: t('battery.usageAccessReason'),
          }}
        />
      )}
      {reading && <BatteryMetrics reading={reading} />}
      {!reading && !hasReadFailed && <LoadingPlaceholder rowCount={1} />}
      {hasReadFailed && (
        <Banner
          tone="unknown"
          icon="alert-circle-outline"
          title={t('battery.readFailed.title')}
          message={t('battery.readFailed.message')}
          actionLabel={t('common.tryAgain')}
          onAction={() => void dispatch(sampleBattery())}
        />
      )}
      <ChipGroup
        isStretched
        label={t('battery.chart.rangeLabel')}
        options={CHART_RANGES.map((value) => ({ value, label: t(`battery.chart.${value}.name`) }))}
        value={range}
        onChange={setRange}
      />
      <DrainCard range={range} nowMs={nowMs} />
      {hasAlerts ? (
        <AlertList nowMs={nowMs} />
      ) : (
        <Banner
          tone="information"
          icon="information-circle-outline"
          title={t('battery.foregroundOnly.title')}
          message={t('battery.foregroundOnly.message')}
        />
      )}
      {batterySettings && (
        <BatteryDetails
          batterySettings={batterySettings}
          hasChargeCounter={reading !== null && reading.chargeCounter !== null}
        />
      )}
    </Screen>
  );
}
