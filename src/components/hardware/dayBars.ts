import { countUsesOnDay, type MonitoredDay } from '../../services/hardware/coverage';
import type { SensorUse } from '../../services/hardware/sensorUse';
import type { Palette } from '../../theme/palette';
import type { PlotBar } from '../charts/BarPlot';

export const DAY_KINDS = ['fullDay', 'partialDay', 'flaggedDay'] as const;

type DayKind = (typeof DAY_KINDS)[number];

export function getDayColors(palette: Palette): Record<DayKind, string> {
  return {
    fullDay: palette.tones.neutral.graphic,
    partialDay: palette.mutedGraphic,
    flaggedDay: palette.tones.unknown.graphic,
  };
}

function getDayKind(day: MonitoredDay, flaggedUses: readonly SensorUse[]): DayKind {
  if ((countUsesOnDay(flaggedUses, day) ?? 0) > 0) {
    return 'flaggedDay';
  }
  return day.coverage === 'full' ? 'fullDay' : 'partialDay';
}

/** `flaggedUses` are the background uses of flagged apps. */
export function createDayBar(
  day: MonitoredDay,
  uses: readonly SensorUse[],
  flaggedUses: readonly SensorUse[],
  palette: Palette,
): PlotBar {
  const color = getDayColors(palette)[getDayKind(day, flaggedUses)];
  return { value: countUsesOnDay(uses, day), color };
}
