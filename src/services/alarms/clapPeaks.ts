import { FRAME_MS, toDecibels, type Frame } from './clapFrames';

/** A clap is over within 80 ms, so a peak is the loudest frame for that long on each side. */
const CLAP_FRAME_COUNT = 80 / FRAME_MS;
/** An impulse can straddle a frame boundary. */
const ATTACK_FRAME_COUNT = 2;
/** A single frame of noise is erratic, so decay and spectrum are averaged. */
const AVERAGED_FRAME_COUNT = 3;
const LOOKBEHIND_FRAME_COUNT = CLAP_FRAME_COUNT + ATTACK_FRAME_COUNT;
const LOOKAHEAD_FRAME_COUNT = 2 * CLAP_FRAME_COUNT + AVERAGED_FRAME_COUNT - 1;
const WINDOW_LENGTH = LOOKBEHIND_FRAME_COUNT + 1 + LOOKAHEAD_FRAME_COUNT;

/** A peak is reported this long after it occurred. */
export const PEAK_DELAY_MS = LOOKAHEAD_FRAME_COUNT * FRAME_MS;

/** Steady noise and echo fluctuate by less than this; a larger rise is a new sound. */
const FLUCTUATION_DB = 6;
/** Small, because a clap may start in the echo of the previous one. */
const MIN_ATTACK_DB = 9;
/** An impact makes most of its rise at once. Voices swell. */
const MIN_ATTACK_FRACTION = 0.6;
/** An attack this large is an impact, even if a background sound swelled just before it. */
const SUFFICIENT_ATTACK_DB = 20;
/** Far from the hands, reflections exceed the direct sound by up to this much. */
const MAX_REFLECTION_GAIN_DB = 9;
/** The echo of a room with a reverberation time of 1.6 s loses this much in 80 ms. */
const MIN_DECAY_DB = 3;
/** A sound that holds for 80 ms and then loses more than this was switched off; no echo does so. */
const MAX_LATE_DECAY_DB = 12;
/** A sound this far below the peak is background, not a second impact. */
const BACKGROUND_DB = 20;
/** How far below the total a clap's energy lies in each filter. Cupped hands come closest. */
const MAX_BAND_LOSS_DB = 8;
const MIN_BASS_LOSS_DB = 4;

export interface Peak {
  levelDb: number;
  /** One impact, with a fast attack, a short duration and its energy in the clap band. */
  hasClapShape: boolean;
}

/** Returns a function that accepts each frame and returns the peak `PEAK_DELAY_MS` before it. */
export function createPeakFinder(): (frame: Frame) => Peak | null {
  const powers = new Float64Array(WINDOW_LENGTH);
  const bandPowers = new Float64Array(WINDOW_LENGTH);
  const bassPowers = new Float64Array(WINDOW_LENGTH);
  // Every offset below is in frames, relative to the frame that is being judged.
  let peakIndex = -LOOKAHEAD_FRAME_COUNT - 1;

  function getLevelDb(source: Float64Array, firstOffset: number, frameCount = 1): number {
    let sum = 0;
    for (let offset = firstOffset; offset < firstOffset + frameCount; offset += 1) {
      sum += source[(peakIndex + offset) % WINDOW_LENGTH]!;
    }
    return toDecibels(sum / frameCount);
  }

  function isLocalMaximum(): boolean {
    const power = powers[peakIndex % WINDOW_LENGTH]!;
    for (let distance = 1; distance <= CLAP_FRAME_COUNT; distance += 1) {
      if (
        powers[(peakIndex - distance) % WINDOW_LENGTH]! >= power ||
        powers[(peakIndex + distance) % WINDOW_LENGTH]! > power
      ) {
        return false;
      }
    }
    return true;
  }

  /** The level of the peak above the quietest frame of the 80 ms before it. */
  function getRiseDb(source: Float64Array): number {
    let floorDb = Infinity;
    for (let offset = -CLAP_FRAME_COUNT; offset < 0; offset += 1) {
      floorDb = Math.min(floorDb, getLevelDb(source, offset));
    }
    return getLevelDb(source, 0) - floorDb;
  }

  /** Finds the largest 20 ms rise that ends near the level of the peak. */
  function findOnset(peakDb: number): { offset: number; attackDb: number } {
    let onset = { offset: 0, attackDb: 0 };
    for (let offset = -CLAP_FRAME_COUNT; offset <= 0; offset += 1) {
      const attackDb =
        getLevelDb(bandPowers, offset) - getLevelDb(bandPowers, offset - ATTACK_FRAME_COUNT);
      if (
        attackDb > onset.attackDb &&
        getLevelDb(powers, offset) > peakDb - MAX_REFLECTION_GAIN_DB
      ) {
        onset = { offset, attackDb };
      }
    }
    return onset;
  }

  function isFastAttack(attackDb: number): boolean {
    const requiredDb = Math.max(MIN_ATTACK_DB, MIN_ATTACK_FRACTION * getRiseDb(bandPowers));
    return attackDb >= Math.min(requiredDb, SUFFICIENT_ATTACK_DB);
  }

  /** Dense reflections or clipping can hide the first 80 ms of the decay, but not the next 80. */
  function hasImpactDecay(peakDb: number, onsetOffset: number): boolean {
    const getDecayDb = (frameCount: number): number =>
      peakDb - getLevelDb(powers, onsetOffset + frameCount, AVERAGED_FRAME_COUNT);
    if (getDecayDb(CLAP_FRAME_COUNT) >= MIN_DECAY_DB) {
      return true;
    }
    const lateDecayDb = getDecayDb(2 * CLAP_FRAME_COUNT);
    return lateDecayDb >= MIN_DECAY_DB && lateDecayDb <= MAX_LATE_DECAY_DB;
  }

  /** An echo only fades, whereas a key, a switch or a latch strikes again. */
  function hasSecondImpact(peakDb: number): boolean {
    for (let offset = ATTACK_FRAME_COUNT + 1; offset <= CLAP_FRAME_COUNT; offset += 1) {
      const levelDb = getLevelDb(powers, offset, ATTACK_FRAME_COUNT);
      const previousDb = getLevelDb(powers, offset - ATTACK_FRAME_COUNT, ATTACK_FRAME_COUNT);
      if (levelDb > previousDb + FLUCTUATION_DB && levelDb > peakDb - BACKGROUND_DB) {
        return true;
      }
    }
    return false;
  }

  function hasClapSpectrum(): boolean {
    const totalDb = getLevelDb(powers, -1, AVERAGED_FRAME_COUNT);
    const bandLossDb = totalDb - getLevelDb(bandPowers, -1, AVERAGED_FRAME_COUNT);
    const bassLossDb = totalDb - getLevelDb(bassPowers, -1, AVERAGED_FRAME_COUNT);
    return bandLossDb <= MAX_BAND_LOSS_DB && bassLossDb >= MIN_BASS_LOSS_DB;
  }

  function measurePeak(): Peak {
    const levelDb = getLevelDb(powers, 0);
    const { offset: onsetOffset, attackDb } = findOnset(levelDb);
    const hasClapShape =
      isFastAttack(attackDb) &&
      hasImpactDecay(levelDb, onsetOffset) &&
      hasClapSpectrum() &&
      !hasSecondImpact(levelDb);
    return { levelDb, hasClapShape };
  }

  return ({ power, bandPower, bassPower }) => {
    peakIndex += 1;
    const writeIndex = (peakIndex + LOOKAHEAD_FRAME_COUNT) % WINDOW_LENGTH;
    powers[writeIndex] = power;
    bandPowers[writeIndex] = bandPower;
    bassPowers[writeIndex] = bassPower;
    const isPeak =
      peakIndex >= LOOKBEHIND_FRAME_COUNT && isLocalMaximum() && getRiseDb(powers) > FLUCTUATION_DB;
    return isPeak ? measurePeak() : null;
  };
}
