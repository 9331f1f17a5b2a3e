import { z } from 'zod';

import { MINUTE_MS } from '../../constants/time';

/** Android can deliver the 15-minute alarm an hour late. A longer interval is a gap. */
export const MAX_INTERVAL_MS = 90 * MINUTE_MS;

export const batterySampleSchema = z.object({
  /** Wall time. */
  timeMs: z.number(),
  levelPercent: z.number(),
  temperatureCelsius: z.number().nullable(),
  /** The full capacity that this sample's charge counter implies. */
  capacityMah: z.number().nullable(),
  isCharging: z.boolean(),
  isScreenOn: z.boolean(),
  /** The state of the whole interval since the previous sample. */
  intervalState: z.enum(['gap', 'charging', 'screenOn', 'screenOff', 'screenUnknown']),
});

export type BatterySample = z.infer<typeof batterySampleSchema>;

export type IntervalState = BatterySample['intervalState'];

/** What the screen did since the previous sample. `unobserved`: the process was restarted. */
export type ScreenActivity = 'changed' | 'unchanged' | 'unobserved';

export function getIntervalState(
  previous: BatterySample,
  current: Omit<BatterySample, 'intervalState'>,
  screenActivity: ScreenActivity,
): IntervalState {
  if (current.timeMs - previous.timeMs > MAX_INTERVAL_MS) {
    return 'gap';
  }
  // A resting battery can regain one point without a charger.
  const hasLevelRisen = current.levelPercent > previous.levelPercent + 1;
  if (previous.isCharging || current.isCharging || hasLevelRisen) {
    return 'charging';
  }
  if (previous.isScreenOn || current.isScreenOn || screenActivity === 'changed') {
    return 'screenOn';
  }
  return screenActivity === 'unchanged' ? 'screenOff' : 'screenUnknown';
}
