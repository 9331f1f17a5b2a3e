import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import type { BatteryReading } from '../../ports/batterySource';
import type { BatteryHealth } from '../../services/battery/batteryHealth';
import { selectBatteryHealth } from '../../store/battery/batterySelectors';
import { selectBatteryHistory } from '../../store/battery/batterySlice';
import type { Tone } from '../../theme/palette';
import Banner from '../Banner';
import MetricsRow, { type Metric } from '../MetricsRow';

type Props = { reading: BatteryReading };

const MIN_GOOD_HEALTH_PERCENT = 80;

function getHealthTone({ percent, reference }: BatteryHealth): Tone {
  if (percent < MIN_GOOD_HEALTH_PERCENT) {
    return 'unknown';
  }
  return reference === 'rated' ? 'safe' : 'neutral';
}

function createHealthMetric(health: BatteryHealth | null, t: TFunction): Metric {
  if (health === null) {
    return { icon: 'heart-outline', value: '–', label: t('battery.health.measuring') };
  }
  return {
    icon: 'heart-outline',
    tone: getHealthTone(health),
    value: t('battery.health.value', { percent: health.percent }),
    label: t(`battery.health.labels.${health.reference}`),
  };
}

/** Leaves out what the phone does not report. */
export default function BatteryMetrics({ reading }: Props): ReactElement {
  const { t } = useTranslation();
  const health = useAppSelector(selectBatteryHealth);
  const { isOverheated } = useAppSelector(selectBatteryHistory);
  const { chargeCounter, isCharging, levelPercent, temperatureCelsius } = reading;

  const metrics: Metric[] = [
    {
      icon: isCharging ? 'battery-charging-outline' : 'battery-half-outline',
      value: t('battery.percent', { percent: levelPercent }),
      label: t('battery.metrics.level'),
    },
    temperatureCelsius === null
      ? {
          icon: 'flash-outline',
          value: t(isCharging ? 'battery.status.charging' : 'battery.status.discharging'),
          label: t('battery.metrics.power'),
        }
      : {
          icon: 'thermometer-outline',
          tone: isOverheated ? 'dangerous' : 'neutral',
          value: t('battery.temperature', { temperature: Math.round(temperatureCelsius) }),
          label: t('battery.metrics.temperature'),
        },
  ];
  if (chargeCounter !== null) {
    metrics.push(createHealthMetric(health, t));
  }

  return (
    <>
      {isOverheated && (
        <Banner
          tone="dangerous"
          icon="thermometer-outline"
          title={t('battery.overheatAlert.bannerTitle')}
          message={t(`battery.overheatAlert.${isCharging ? 'charging' : 'discharging'}.advice`)}
        />
      )}
      <MetricsRow metrics={metrics} />
    </>
  );
}
