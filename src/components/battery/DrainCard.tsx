import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createDrainBar, createDrainLegend } from './drainBars';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePalette } from '../../hooks/usePalette';
import { usePorts } from '../../hooks/usePorts';
import { createDrainChart, type ChartRange } from '../../services/battery/drainChart';
import { selectBatteryHistory } from '../../store/battery/batterySlice';
import { formatDecimal } from '../../utils/formatDecimal';
import Card from '../Card';
import BarChart from '../charts/BarChart';
import ChartHeading from '../charts/ChartHeading';
import EmptyCard from '../EmptyCard';

type Props = { range: ChartRange; nowMs: number };

export default function DrainCard({ range, nowMs }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { screenMonitor } = usePorts();
  const history = useAppSelector(selectBatteryHistory);
  const { buckets, averagePercentPerHour } = createDrainChart(history, range, nowMs);

  if (averagePercentPerHour === null || buckets.every((bucket) => bucket.percentPerHour === null)) {
    return (
      <EmptyCard
        icon="bar-chart-outline"
        title={t('battery.chart.emptyTitle')}
        message={t('battery.chart.emptyMessage')}
      />
    );
  }

  const hasScreenStates = range === 'day' && screenMonitor !== null;
  const options = { range, hasScreenStates, nowMs, palette };
  const bars = buckets.map((bucket) => createDrainBar(bucket, options));
  const peakBar = bars.reduce((peak, bar) => ((bar.value ?? -1) > (peak.value ?? -1) ? bar : peak));
  const rate = formatDecimal(averagePercentPerHour);
  return (
    <Card>
      <ChartHeading
        label={t('battery.chart.title')}
        value={t('battery.percent', { percent: rate })}
        unit={t('battery.chart.unit')}
      />
      <BarChart
        key={range}
        bars={bars}
        summary={t(`battery.chart.${range}.summary`, { rate, peak: peakBar.readout })}
        legend={createDrainLegend(bars, palette)}
        formatAxisValue={(percent) => t('battery.percent', { percent })}
        gapLabel={t('battery.chart.bars.gap.name')}
      />
    </Card>
  );
}
