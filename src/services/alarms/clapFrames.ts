export const FRAME_MS = 10;

/** Faster input is averaged down to about this rate, so that every rate sees the same spectrum. */
const ANALYSIS_RATE_HZ = 16000;
const MIN_SAMPLE_RATE_HZ = 8000;
const BAND_CENTRE_HZ = 1600;
const BAND_QUALITY_FACTOR = 0.8;
const BASS_CUTOFF_HZ = 400;

/** Mean squares of the samples in 10 ms. */
export interface Frame {
  /** Excludes the DC offset, so it is 0 for constant input. */
  power: number;
  /** From about 1 to 3 kHz, where hands resonate. Clicks and ticks are higher. */
  bandPower: number;
  /** Below 400 Hz, where doors, floors and voices resonate. */
  bassPower: number;
}

/** Maps a power of 0 to 0 dB and 16-bit full scale to 90 dB. */
export function toDecibels(power: number): number {
  return 10 * Math.log10(1 + power);
}

/** The coefficients of the two-pole filter `y[n] = x[n] - a1 * y[n-1] - a2 * y[n-2]`. */
function getFeedbackCoefficients(
  cyclesPerSample: number,
  qualityFactor: number,
): { a1: number; a2: number } {
  const angle = 2 * Math.PI * cyclesPerSample;
  const alpha = Math.sin(angle) / (2 * qualityFactor);
  return { a1: (-2 * Math.cos(angle)) / (1 + alpha), a2: (1 - alpha) / (1 + alpha) };
}

/** Returns a function that measures consecutive frames, carrying the filter state between them. */
function createFrameMeter(
  sampleRateHz: number,
): (samples: Int16Array, decimationFactor: number) => Frame {
  const band = getFeedbackCoefficients(BAND_CENTRE_HZ / sampleRateHz, BAND_QUALITY_FACTOR);
  const bass = getFeedbackCoefficients(BASS_CUTOFF_HZ / sampleRateHz, Math.SQRT1_2);
  // These give each filter a gain of 1 in its pass band.
  const bandPowerGain = ((1 - band.a2) / 2) ** 2;
  const bassPowerGain = (1 + bass.a1 + bass.a2) ** 2;
  let filterState = { band1: 0, band2: 0, bass1: 0, bass2: 0 };

  // Hermes interprets this loop, so it makes one pass and reads only locals, which are registers.
  return (samples, decimationFactor) => {
    const { a1: bandA1, a2: bandA2 } = band;
    const { a1: bassA1, a2: bassA2 } = bass;
    const { length } = samples;
    let { band1, band2, bass1, bass2 } = filterState;
    let sum = 0;
    let energy = 0;
    let bandEnergy = 0;
    let bassSum = 0;
    let bassEnergy = 0;
    for (let index = 0; index < length; index += decimationFactor) {
      let value = samples[index]!;
      for (let offset = 1; offset < decimationFactor; offset += 1) {
        value += samples[index + offset]!;
      }
      sum += value;
      energy += value * value;

      const band0 = value - bandA1 * band1 - bandA2 * band2;
      const bandValue = band0 - band2;
      bandEnergy += bandValue * bandValue;
      band2 = band1;
      band1 = band0;

      const bass0 = value - bassA1 * bass1 - bassA2 * bass2;
      bassSum += bass0;
      bassEnergy += bass0 * bass0;
      bass2 = bass1;
      bass1 = bass0;
    }
    filterState = { band1, band2, bass1, bass2 };

    const valueCount = length / decimationFactor;
    const scale = valueCount * decimationFactor * decimationFactor;
    return {
      power: (energy - (sum * sum) / valueCount) / scale,
      bandPower: (bandPowerGain * bandEnergy) / scale,
      bassPower: (bassPowerGain * (bassEnergy - (bassSum * bassSum) / valueCount)) / scale,
    };
  };
}

/** Returns a function that accepts PCM in chunks of any size and calls `onFrame` every 10 ms. */
export function createFrameAnalyzer(
  sampleRateHz: number,
  onFrame: (frame: Frame) => void,
): (samples: Int16Array) => void {
  if (!(sampleRateHz >= MIN_SAMPLE_RATE_HZ)) {
    throw new RangeError(
      `sampleRateHz ${sampleRateHz} is below MIN_SAMPLE_RATE_HZ ${MIN_SAMPLE_RATE_HZ}`,
    );
  }
  const decimationFactor = Math.round(sampleRateHz / ANALYSIS_RATE_HZ);
  const decimatedRateHz = sampleRateHz / decimationFactor;
  const measureFrame = createFrameMeter(decimatedRateHz);
  const frameLength = Math.round((decimatedRateHz * FRAME_MS) / 1000) * decimationFactor;
  const frameSamples = new Int16Array(frameLength);
  let filledLength = 0;

  return (samples) => {
    let readIndex = 0;
    while (readIndex < samples.length) {
      const part = samples.subarray(readIndex, readIndex + frameLength - filledLength);
      frameSamples.set(part, filledLength);
      readIndex += part.length;
      filledLength += part.length;
      if (filledLength === frameLength) {
        filledLength = 0;
        onFrame(measureFrame(frameSamples, decimationFactor));
      }
    }
  };
}
