const AMBIENT_AMPLITUDE = 30;
const LEAD_IN_MS = 1000;
const TAIL_MS = 1200;
const CLAP_INTERVAL_MS = 300;

/** A burst of white noise, or of a tone when `frequencyHz` is set. The defaults are a clap's. */
export interface Burst {
  onsetMs: number;
  amplitude?: number;
  /** The time in which the amplitude rises linearly to its peak. */
  attackMs?: number;
  /** The time for which the amplitude stays at its peak. */
  sustainMs?: number;
  /** The time constant of the exponential decay. */
  decayMs?: number;
  frequencyHz?: number;
}

interface AudioOptions {
  durationMs: number;
  sampleRateHz: number;
  bursts: readonly Burst[];
  ambientAmplitude?: number;
}

/** Returns a seeded Park-Miller generator of uniform noise between -1 and 1. */
function createNoiseGenerator(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 4821;
  return () => {
    state = (state * 48271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

function getEnvelope(burst: Burst, timeMs: number): number {
  const { onsetMs, amplitude = 8000, attackMs = 0, sustainMs = 0, decayMs = 14 } = burst;
  const ageMs = timeMs - onsetMs;
  if (ageMs < 0) {
    return 0;
  }
  if (ageMs < attackMs) {
    return (amplitude * ageMs) / attackMs;
  }
  return amplitude * Math.exp(-Math.max(0, ageMs - attackMs - sustainMs) / decayMs);
}

/** Mixes `bursts` over steady noise and clips the result to 16 bits, as a microphone does. */
export function createAudio(options: AudioOptions): Int16Array {
  const { durationMs, sampleRateHz, bursts, ambientAmplitude = AMBIENT_AMPLITUDE } = options;
  const getNoise = createNoiseGenerator();
  return new Int16Array(Math.round((durationMs * sampleRateHz) / 1000)).map((_, index) => {
    const timeSeconds = index / sampleRateHz;
    let value = ambientAmplitude * getNoise();
    for (const burst of bursts) {
      const carrier = burst.frequencyHz
        ? Math.sin(2 * Math.PI * burst.frequencyHz * timeSeconds)
        : getNoise();
      value += carrier * getEnvelope(burst, timeSeconds * 1000);
    }
    return Math.max(-32768, Math.min(32767, Math.round(value)));
  });
}

export function createAmbientAudio(durationMs: number, sampleRateHz: number): Int16Array {
  return createAudio({ durationMs, sampleRateHz, bursts: [] });
}

/** Even claps with enough ambient noise before and after them for a new detector to decide. */
export function createClapAudio({
  clapCount,
  sampleRateHz,
}: {
  clapCount: number;
  sampleRateHz: number;
}): Int16Array {
  const bursts = Array.from({ length: clapCount }, (_, index) => ({
    onsetMs: LEAD_IN_MS + index * CLAP_INTERVAL_MS,
  }));
  const durationMs = LEAD_IN_MS + (clapCount - 1) * CLAP_INTERVAL_MS + TAIL_MS;
  return createAudio({ durationMs, sampleRateHz, bursts });
}
