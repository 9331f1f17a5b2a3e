import type { Peak } from './clapPeaks';

/** The third clap must end within the 2 s, which also excludes a clock that ticks each second. */
const MAX_SPAN_MS = 1960;
/** Hands cannot clap faster. */
const MIN_INTERVAL_MS = 120;
const MAX_INTERVAL_RATIO = 2.5;
const MAX_LEVEL_SPREAD_DB = 12;
/** A sound further below the quietest clap than this is background. */
const ISOLATION_DB = 10;
/** Longer than the period of footsteps and clocks. */
const QUIET_BEFORE_MS = 1300;
export const QUIET_AFTER_MS = 700;

/** `isTripleClap` reads no peak that is more than this much older than the last clap. */
export const SEQUENCE_HISTORY_MS = QUIET_BEFORE_MS + MAX_SPAN_MS;

export interface SoundEvent extends Peak {
  timeMs: number;
  /** Has a clap's shape and exceeds the threshold above ambient. */
  isClap: boolean;
}

type Triple = [SoundEvent, SoundEvent, SoundEvent];

/** Pairs `lastClap` with the two loudest claps before it; any others must be background. */
function findTriple(events: readonly SoundEvent[], lastClap: SoundEvent): Triple | null {
  const [first, second] = events
    .filter(
      ({ isClap, timeMs }) =>
        isClap && timeMs < lastClap.timeMs && lastClap.timeMs - timeMs <= MAX_SPAN_MS,
    )
    .sort((left, right) => right.levelDb - left.levelDb)
    .slice(0, 2)
    .sort((left, right) => left.timeMs - right.timeMs);
  return first && second ? [first, second, lastClap] : null;
}

function hasClapRhythm([first, second, third]: Triple): boolean {
  const intervalsMs = [second.timeMs - first.timeMs, third.timeMs - second.timeMs];
  const shorterMs = Math.min(...intervalsMs);
  return shorterMs >= MIN_INTERVAL_MS && Math.max(...intervalsMs) <= MAX_INTERVAL_RATIO * shorterMs;
}

function hasSimilarLevels(claps: Triple): boolean {
  const levelsDb = claps.map(({ levelDb }) => levelDb);
  return Math.max(...levelsDb) - Math.min(...levelsDb) <= MAX_LEVEL_SPREAD_DB;
}

function isIsolated(claps: Triple, events: readonly SoundEvent[]): boolean {
  const [first, , third] = claps;
  const backgroundDb = Math.min(...claps.map(({ levelDb }) => levelDb)) - ISOLATION_DB;
  const isFurtherClap = (event: SoundEvent): boolean =>
    event.hasClapShape && event.timeMs > third.timeMs;
  return events
    .filter(({ timeMs }) => timeMs >= first.timeMs - QUIET_BEFORE_MS)
    .every(
      (event) => event.levelDb < backgroundDb || claps.includes(event) || isFurtherClap(event),
    );
}

/** Whether `lastClap` completes a triple clap. `events` ends `QUIET_AFTER_MS` after it. */
export function isTripleClap(events: readonly SoundEvent[], lastClap: SoundEvent): boolean {
  const claps = findTriple(events, lastClap);
  return (
    claps !== null && hasClapRhythm(claps) && hasSimilarLevels(claps) && isIsolated(claps, events)
  );
}
