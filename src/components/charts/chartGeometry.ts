export interface PlotSize {
  width: number;
  height: number;
}

export interface BarFrame extends PlotSize {
  x: number;
  y: number;
}

const STEP_FACTORS = [1, 2, 3, 4, 5, 6, 8, 10];
const BAR_WIDTH_RATIO = 0.66;
const MAX_BAR_WIDTH = 24;

/** A value of zero keeps this height, in dp, which tells it apart from a missing value. */
const MIN_BAR_HEIGHT = 2;

/** Returns the top, middle and bottom of the value axis: round whole numbers that hold `values`. */
export function getAxisTicks(values: readonly (number | null)[]): [number, number, number] {
  const minStep = Math.max(1, ...values.map((value) => (value ?? 0) / 2));
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_FACTORS.map((factor) => factor * magnitude);
  const step = steps.find((candidate) => candidate >= minStep) ?? minStep;
  return [2 * step, step, 0];
}

export function getBarCenterX(index: number, barCount: number, plotWidth: number): number {
  return ((index + 0.5) * plotWidth) / barCount;
}

/** Returns the index of the bar nearest to `x`, which can lie outside the plot. */
export function getBarIndex(x: number, barCount: number, plotWidth: number): number {
  return Math.min(barCount - 1, Math.max(0, Math.floor((x * barCount) / plotWidth)));
}

/** `heightRatio` is the bar's value divided by the top of the value axis. */
export function getBarFrame(
  index: number,
  barCount: number,
  heightRatio: number,
  plot: PlotSize,
): BarFrame {
  const width = Math.min(MAX_BAR_WIDTH, (BAR_WIDTH_RATIO * plot.width) / barCount);
  const height = Math.max(MIN_BAR_HEIGHT, heightRatio * plot.height);
  const x = getBarCenterX(index, barCount, plot.width) - width / 2;
  return { x, y: plot.height - height, width, height };
}

/** Returns one frame of full height for each run of missing values. */
export function listGapFrames(values: readonly (number | null)[], plot: PlotSize): BarFrame[] {
  const frames: BarFrame[] = [];
  for (const [index, value] of values.entries()) {
    if (value !== null) {
      continue;
    }
    const frame = getBarFrame(index, values.length, 1, plot);
    const runFrame = values[index - 1] === null ? frames.at(-1) : undefined;
    if (runFrame) {
      runFrame.width = frame.x + frame.width - runFrame.x;
    } else {
      frames.push(frame);
    }
  }
  return frames;
}
