import { getQuantile } from './getQuantile';

const DEFAULT_ROUND_COUNT = 9;
/** The Hermes command line has only a millisecond clock, so a round repeats for this long. */
const MIN_ROUND_DURATION_MS = 100;

function measureRoundMs(operation: () => unknown): number {
  const startMs = Date.now();
  let callCount = 0;
  let elapsedMs = 0;
  while (elapsedMs < MIN_ROUND_DURATION_MS) {
    operation();
    callCount += 1;
    elapsedMs = Date.now() - startMs;
  }
  return elapsedMs / callCount;
}

/**
 * Returns the median duration of one call of `operation`, after a warm-up round. The clock is read
 * after each call, so batch work that takes less than 10 µs. Runs on Node and on Hermes.
 */
export function measureMedianDurationMs(
  operation: () => unknown,
  roundCount = DEFAULT_ROUND_COUNT,
): number {
  measureRoundMs(operation);
  const durationsMs = new Float64Array(roundCount).map(() => measureRoundMs(operation));
  return getQuantile(durationsMs, 0.5);
}
