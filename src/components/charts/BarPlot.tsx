import type { ReactElement } from 'react';
import { Rect, Svg } from 'react-native-svg';

import { getBarFrame, listGapFrames, type BarFrame, type PlotSize } from './chartGeometry';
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
const GAP_CORNER_RADIUS = 4;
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
  const values = bars.map((bar) => bar.value);

  function renderBar({ value, color }: PlotBar, index: number): ReactElement | null {
    if (value === null) {
      return null;
    }
    const frame = getBarFrame(index, bars.length, value / maxValue, plot);
    const cornerRadius = Math.min(frame.width * CORNER_RADIUS_RATIO, frame.height / 2);
    const opacity = selectedIndex === null || selectedIndex === index ? 1 : DIMMED_OPACITY;
    return <Rect key={index} {...frame} fill={color} rx={cornerRadius} opacity={opacity} />;
  }

  function renderGap(frame: BarFrame): ReactElement {
    const paint = { fill: 'none', stroke: palette.mutedGraphic, strokeDasharray: '3 3' };
    return <Rect key={frame.x} {...frame} {...paint} rx={GAP_CORNER_RADIUS} />;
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
      {hasGapOutlines && listGapFrames(values, plot).map(renderGap)}
      {bars.map(renderBar)}
    </Svg>
  );
}
