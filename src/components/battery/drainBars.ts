import { formatHour } from './formatHour';
import { i18n } from '../../i18n';
import type { BucketState, ChartRange, DrainBucket } from '../../services/battery/drainChart';
import type { Palette } from '../../theme/palette';
import { formatDecimal } from '../../utils/formatDecimal';
import { formatDayLabel } from '../../utils/formatTime';
import type { ChartBar } from '../charts/BarChart';
import type { LegendEntry } from '../charts/ChartLegend';

/** `discharging` replaces the screen states where a bar has no single one. */
type BarKind = BucketState | 'discharging';

type DrainBar = ChartBar & { kind: BarKind };

interface BarOptions {
  range: ChartRange;
  hasScreenStates: boolean;
  nowMs: number;
  palette: Palette;
}

const SCREEN_KINDS: readonly BarKind[] = ['screenOn', 'screenOff', 'screenUnknown'];
const LEGEND_KINDS: readonly BarKind[] = ['discharging', ...SCREEN_KINDS, 'abnormal', 'charging'];
const HOURS_PER_AXIS_LABEL = 6;

function getBarColors({ mutedGraphic, tones }: Palette): Record<BarKind, string> {
  return {
    discharging: tones.neutral.graphic,
    screenOn: tones.neutral.graphic,
    screenOff: mutedGraphic,
    screenUnknown: tones.information.graphic,
    abnormal: tones.unknown.graphic,
    charging: tones.safe.graphic,
    gap: mutedGraphic,
  };
}

function getAxisLabel(startMs: number, range: ChartRange): string | undefined {
  const start = new Date(startMs);
  if (range === 'week') {
    return start.toLocaleDateString(i18n.language, { weekday: 'short' });
  }
  return start.getHours() % HOURS_PER_AXIS_LABEL === 0 ? formatHour(startMs) : undefined;
}

export function createDrainBar(
  { startMs, state, percentPerHour }: DrainBucket,
  { range, hasScreenStates, nowMs, palette }: BarOptions,
): DrainBar {
  const kind = !hasScreenStates && SCREEN_KINDS.includes(state) ? 'discharging' : state;
  return {
    kind,
    value: kind === 'charging' ? 0 : percentPerHour,
    color: getBarColors(palette)[kind],
    axisLabel: getAxisLabel(startMs, range),
    readout: i18n.t(`battery.chart.bars.${kind}.readout`, {
      time: range === 'week' ? formatDayLabel(startMs, nowMs) : formatHour(startMs),
      rate: formatDecimal(percentPerHour ?? 0),
    }),
  };
}

export function createDrainLegend(bars: readonly DrainBar[], palette: Palette): LegendEntry[] {
  return LEGEND_KINDS.filter((kind) => bars.some((bar) => bar.kind === kind)).map((kind) => ({
    label: i18n.t(`battery.chart.bars.${kind}.name`),
    color: getBarColors(palette)[kind],
  }));
}
