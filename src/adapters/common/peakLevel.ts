import { z } from 'zod';

import { logFailure } from './logFailure';
import type { AlarmPlayer } from '../../ports/alarmPlayer';

interface PeakLevelBinding {
  measurePeakLevel(uri: string, durationMs: number): Promise<unknown>;
}

export function createPeakLevelMeter(binding: PeakLevelBinding): AlarmPlayer['measurePeakLevel'] {
  return async (uri, durationMs) => {
    try {
      return z.number().parse(await binding.measurePeakLevel(uri, durationMs));
    } catch (error) {
      logFailure('measurePeakLevel', error);
      return null;
    }
  };
}
