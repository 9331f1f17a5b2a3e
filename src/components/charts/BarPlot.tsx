import type { ReactElement } from 'react';
import { Rect, Svg } from 'react-native-svg';

import { getBarFrame, type PlotSize } from './chartGeometry';
import { usePalette } from '../../hooks/usePalette';

export type PlotBar = {
  /** Null leaves a gap. */
  value: number | null;
  color: string;
};

type Props = PlotSize & {
  bars: readonly PlotBar[];
  maxValue: number;
  gridValues?: readonly number[];
  /** Dims every other bar. */
  selectedIndex?: number | null;
  hasGapOutlines?: boolean;
};

const CORNER_RADIUS_RATIO = 0.3;
const DIMMED_OPACITY = 0.35;
const LINE_WIDTH = 1;

/** The drawing shared by `BarChart` and `CompactBarChart`. */
export default function BarPlot({
  bars,
  maxValue,
  gridValues = [],
  selectedIndex = null,
  hasGapOutlines = false,
  ...plot
}: Props): ReactElement {
  const palette = usePalette();

  function renderBar({ value, color }: PlotBar, index: number): ReactElement | null {
    if (value === null && !hasGapOutlines) {
      return null;
    }
    const frame = getBarFrame(index, bars.length, (value ?? maxValue) / maxValue, plot);
    const cornerRadius = Math.min(frame.width * CORNER_RADIUS_RATIO, frame.height / 2);
    const opacity = selectedIndex === null || selectedIndex === index ? 1 : DIMMED_OPACITY;
    const paint =
      value === null
        ? { fill: 'none', stroke: palette.mutedGraphic, strokeDasharray: '3 3' }
        : { fill: color };
    return <Rect key={index} {...frame} {...paint} rx={cornerRadius} opacity={opacity} />;
  }

  return (
    <Svg {...plot}>
      {gridValues.map((value) => (
        <Rect
          key={value}
          y={(1 - value / maxValue) * (plot.height - LINE_WIDTH)}
          width={plot.width}
          height={LINE_WIDTH}
          fill={palette.border}
        />
      ))}
      {bars.map(renderBar)}
    </Svg>
  );
}
