import type { ReactElement } from 'react';
import { View } from 'react-native';

import BarPlot, { type PlotBar } from './BarPlot';
import { getAxisTicks } from './chartGeometry';

type Props = { bars: readonly PlotBar[] };

const WIDTH_PER_BAR = 7;
const HEIGHT = 22;

/** Bars without axes, for a list row. Hidden from screen readers: the row states the figure. */
export default function CompactBarChart({ bars }: Props): ReactElement {
  const [maxValue] = getAxisTicks(bars.map((bar) => bar.value));
  return (
    <View aria-hidden>
      <BarPlot
        bars={bars}
        maxValue={maxValue}
        gridValues={[0]}
        width={bars.length * WIDTH_PER_BAR}
        height={HEIGHT}
      />
    </View>
  );
}
