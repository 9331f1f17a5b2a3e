import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createDayBar, DAY_KINDS, getDayColors } from './dayBars';
import { MINUTE_MS } from '../../constants/time';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePalette } from '../../hooks/usePalette';
import type { MonitoredDay } from '../../services/hardware/coverage';
import { WINDOW_MS } from '../../services/hardware/sensorHistory';
import {
  selectFlaggedReports,
  selectMonitoredDays,
  selectMonitoredDurationMs,
  selectRecentUses,
} from '../../store/hardware/hardwareSelectors';
import { selectWindowEndMs } from '../../store/hardware/hardwareSlice';
import { formatDuration } from '../../utils/formatDuration';
import { formatDayLabel } from '../../utils/formatTime';
import AppText from '../AppText';
import Card from '../Card';
import BarChart, { type ChartBar } from '../charts/BarChart';
import ChartHeading from '../charts/ChartHeading';
import IconButton from '../IconButton';

type Props = { onExplain: () => void };

export default function WeekCard({ onExplain }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const nowMs = useAppSelector(selectWindowEndMs);
  const days = useAppSelector(selectMonitoredDays);
  const uses = useAppSelector(selectRecentUses);
  const monitoredDurationMs = useAppSelector(selectMonitoredDurationMs);
  const flaggedReports = useAppSelector(selectFlaggedReports);
  const flaggedUses = flaggedReports.flatMap((report) => report.backgroundUses);
  const weekdayFormat = new Intl.DateTimeFormat(i18n.language, { weekday: 'short' });

  function formatReadout({ startMs, coverage }: MonitoredDay, count: number | null): string {
    const day = formatDayLabel(startMs, nowMs);
    if (count === null) {
      return t('hardware.chart.gapReadout', { day });
    }
    return coverage === 'full'
      ? t('hardware.chart.fullReadout', { day, count })
      : t('hardware.chart.partialReadout', { day, count });
  }

  const bars = days.map((day): ChartBar => {
    const bar = createDayBar(day, uses, flaggedUses, palette);
    const axisLabel = weekdayFormat.format(day.startMs);
    return { ...bar, axisLabel, readout: formatReadout(day, bar.value) };
  });
  const legend = DAY_KINDS.map((kind) => ({
    label: t(`hardware.chart.${kind}`),
    color: getDayColors(palette)[kind],
  })).filter(({ color }) => bars.some((bar) => bar.value !== null && bar.color === color));

  return (
    <Card>
      <View style={styles.heading}>
        <ChartHeading
          label={t('hardware.chart.title')}
          value={String(uses.length)}
          unit={t('hardware.chart.unit', { count: uses.length })}
        />
        <IconButton
          icon="information-circle-outline"
          label={t('hardware.explanation.title')}
          onPress={onExplain}
        />
      </View>
      <BarChart
        bars={bars}
        summary={t('hardware.chart.summary', { count: uses.length })}
        legend={legend}
        gapLabel={t('hardware.notMonitored')}
        plotHeight={96}
      />
      {monitoredDurationMs < WINDOW_MS && (
        <AppText variant="caption" isMuted>
          {monitoredDurationMs < MINUTE_MS
            ? t('hardware.chart.briefCoverage')
            : t('hardware.chart.coverage', { duration: formatDuration(monitoredDurationMs) })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
