const WINDOW_FRAME_COUNT = 200;
const BINS_PER_DB = 4;
const MAX_LEVEL_DB = 100;

export interface AmbientLevel {
  /** Adds a frame level between 0 and 100 dB and returns the median of the last 2 s. */
  addFrame(levelDb: number): number;
}

/** A rolling median over a histogram, so that a frame costs constant time and no allocation. */
export function createAmbientLevel(): AmbientLevel {
  const recentBins = new Uint16Array(WINDOW_FRAME_COUNT);
  const histogram = new Uint8Array(MAX_LEVEL_DB * BINS_PER_DB + 1);
  let frameCount = 0;
  let writeIndex = 0;
  let medianBin = 0;
  let countBelowMedian = 0;

  function changeCount(bin: number, change: number): void {
    histogram[bin] = histogram[bin]! + change;
    frameCount += change;
    if (bin < medianBin) {
      countBelowMedian += change;
    }
  }

  function addFrame(levelDb: number): number {
    if (frameCount === WINDOW_FRAME_COUNT) {
      changeCount(recentBins[writeIndex]!, -1);
    }
    const bin = Math.round(levelDb * BINS_PER_DB);
    changeCount(bin, 1);
    recentBins[writeIndex] = bin;
    writeIndex = (writeIndex + 1) % WINDOW_FRAME_COUNT;

    const medianRank = (frameCount - 1) / 2;
    while (countBelowMedian > medianRank) {
      medianBin -= 1;
      countBelowMedian -= histogram[medianBin]!;
    }
    while (countBelowMedian + histogram[medianBin]! <= medianRank) {
      countBelowMedian += histogram[medianBin]!;
      medianBin += 1;
    }
    return medianBin / BINS_PER_DB;
  }

  return { addFrame };
}
