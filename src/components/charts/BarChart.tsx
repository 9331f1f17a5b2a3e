import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import BarPlot, { type PlotBar } from './BarPlot';
import { getAxisTicks, getBarCenterX, getBarIndex } from './chartGeometry';
import ChartLegend, { type LegendEntry } from './ChartLegend';
import { usePorts } from '../../hooks/usePorts';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Palette } from '../../theme/palette';
import { radius, spacing } from '../../theme/spacing';
import AppText from '../AppText';

export type ChartBar = PlotBar & {
  /** Shown when the bar is touched, and spoken after the summary: "Monday: 4 uses". */
  readout: string;
  /** Shown below the bar. With more than about seven bars, give one to only a few. */
  axisLabel?: string;
};

type Props = {
  bars: readonly ChartBar[];
  /** Spoken by screen readers. */
  summary: string;
  legend: readonly LegendEntry[];
  formatAxisValue?: (value: number) => string;
  /** Outlines each missing value, and names the outline in the legend. */
  gapLabel?: string;
  plotHeight?: number;
};

const READOUT_DURATION_MS = 5000;
const AXIS_LABEL_HEIGHT = 22;
const CATEGORY_LABEL_WIDTH = 64;

/** Axis labels have fixed positions, and would overlap at a greater scale. */
const AXIS_LABEL_MAX_SCALE = 1.3;

export default function BarChart({
  bars,
  summary,
  legend,
  formatAxisValue = String,
  gapLabel,
  plotHeight = 146,
}: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { scheduler } = usePorts();
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const ticks = getAxisTicks(bars.map((bar) => bar.value));
  const hasGap = bars.some((bar) => bar.value === null);
  const shownIndex = selectedIndex !== null && selectedIndex < bars.length ? selectedIndex : null;

  useEffect(() => {
    if (selectedIndex !== null) {
      return scheduler.scheduleTask(READOUT_DURATION_MS, () => setSelectedIndex(null));
    }
  }, [scheduler, selectedIndex]);

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent): void {
    setSelectedIndex(getBarIndex(nativeEvent.locationX, bars.length, plotWidth));
  }

  function renderAxisLabel(label: string): ReactElement {
    return (
      <AppText
        variant="caption"
        isMuted
        numberOfLines={1}
        maxFontSizeMultiplier={AXIS_LABEL_MAX_SCALE}
        style={styles.axisText}
      >
        {label}
      </AppText>
    );
  }

  function renderCategoryLabel({ axisLabel }: ChartBar, index: number): ReactElement | null {
    const left = getBarCenterX(index, bars.length, plotWidth) - CATEGORY_LABEL_WIDTH / 2;
    return axisLabel ? (
      <View key={index} style={[styles.categoryLabel, { left }]}>
        {renderAxisLabel(axisLabel)}
      </View>
    ) : null;
  }

  // The spacers keep the read-out above its bar and inside the chart.
  function renderReadout(index: number): ReactElement {
    return (
      <View style={styles.readoutRow}>
        <View style={{ flexGrow: index }} />
        <View style={styles.readout}>
          <AppText variant="caption" isBold style={styles.readoutText}>
            {bars[index]?.readout}
          </AppText>
        </View>
        <View style={{ flexGrow: bars.length - 1 - index }} />
      </View>
    );
  }

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={summary}
        accessibilityHint={bars.map((bar) => bar.readout).join('. ')}
        style={styles.axes}
      >
        <View style={[styles.valueAxis, { height: plotHeight + AXIS_LABEL_HEIGHT }]}>
          {ticks.map((tick) => (
            <View key={tick} style={styles.valueLabel}>
              {renderAxisLabel(formatAxisValue(tick))}
            </View>
          ))}
        </View>
        <View
          testID="barChartPlot"
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedBar}
          onResponderMove={selectTouchedBar}
          onResponderTerminate={() => setSelectedIndex(null)}
          style={styles.touchArea}
        >
          {plotWidth > 0 && (
            <View style={styles.plot}>
              <BarPlot
                bars={bars}
                maxValue={ticks[0]}
                gridValues={ticks}
                selectedIndex={shownIndex}
                hasGapOutlines={gapLabel !== undefined}
                width={plotWidth}
                height={plotHeight}
              />
              {bars.map(renderCategoryLabel)}
              {shownIndex !== null && renderReadout(shownIndex)}
            </View>
          )}
        </View>
      </View>
      <ChartLegend entries={legend} gapLabel={hasGap ? gapLabel : undefined} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    chart: { gap: spacing.small },
    axes: { flexDirection: 'row', gap: 6 },
    valueAxis: { justifyContent: 'space-between', marginBottom: spacing.large },
    valueLabel: { height: AXIS_LABEL_HEIGHT, alignItems: 'flex-end', justifyContent: 'center' },
    touchArea: { flex: 1 },
    // `locationX` is relative to the touched view, so only `touchArea` may receive touches.
    plot: { flex: 1, paddingTop: AXIS_LABEL_HEIGHT / 2, pointerEvents: 'none' },
    categoryLabel: {
      position: 'absolute',
      bottom: 0,
      width: CATEGORY_LABEL_WIDTH,
      height: AXIS_LABEL_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
    },
    axisText: { fontSize: 11 },
    readoutRow: {
      position: 'absolute',
      top: -spacing.medium,
      right: 0,
      left: 0,
      flexDirection: 'row',
    },
    readout: {
      flexShrink: 1,
      paddingHorizontal: spacing.small,
      paddingVertical: 2,
      borderRadius: radius.badge,
      backgroundColor: palette.primary,
    },
    readoutText: { color: palette.onPrimary },
  });
