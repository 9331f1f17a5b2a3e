import type { BatterySample } from './batterySample';
import type { BatteryReading } from '../../ports/batterySource';
import { getMedian } from '../../utils/getMedian';

export const MIN_CAPACITY_MAH = 1000;
export const MAX_CAPACITY_MAH = 30_000;

/** Below this level, rounding it to a whole percent distorts the capacity by more than 1 %. */
const MIN_LEVEL_PERCENT = 50;
const MIN_SAMPLE_COUNT = 48;
const MIN_LEVEL_SPAN = 20;

/** Relative to the capacity. A counter that does not follow the level deviates more. */
const MAX_MEDIAN_DEVIATION = 0.04;

export interface BatteryHealth {
  percent: number;
  capacityMah: number;
  /** `peak` is the highest capacity measured, so it omits the wear from before installation. */
  reference: 'rated' | 'peak';
}

function isPlausibleCapacity(capacityMah: number): boolean {
  return capacityMah >= MIN_CAPACITY_MAH && capacityMah <= MAX_CAPACITY_MAH;
}

/** Returns the full capacity that one reading implies; null when it implies none. */
export function getImpliedCapacityMah(reading: BatteryReading): number | null {
  const { chargeCounter, isCharging, levelPercent } = reading;
  if (chargeCounter === null || isCharging || levelPercent < MIN_LEVEL_PERCENT) {
    return null;
  }
  const fullCounter = (100 * chargeCounter) / levelPercent;
  // The plausible range is narrow enough to tell a counter in µAh from one in mAh.
  const capacityMah = [fullCounter / 1000, fullCounter].find(isPlausibleCapacity);
  return capacityMah === undefined ? null : Math.round(capacityMah);
}

/** Returns null until enough samples, at different levels, agree. */
export function estimateCapacityMah(samples: readonly BatterySample[]): number | null {
  const capacities = samples
    .map(({ capacityMah }) => capacityMah)
    .filter((value) => value !== null);
  const medianMah = getMedian(capacities);
  if (medianMah === null || capacities.length < MIN_SAMPLE_COUNT) {
    return null;
  }
  const levels = samples
    .filter(({ capacityMah }) => capacityMah !== null)
    .map(({ levelPercent }) => levelPercent);
  const levelSpan = Math.max(...levels) - Math.min(...levels);
  const deviation = getMedian(capacities.map((value) => Math.abs(value / medianMah - 1))) ?? 0;
  return levelSpan >= MIN_LEVEL_SPAN && deviation <= MAX_MEDIAN_DEVIATION ? medianMah : null;
}

export function estimateHealth(
  capacity: { latestMah: number; peakMah: number } | null,
  ratedCapacityMah: number | null,
): BatteryHealth | null {
  if (capacity === null) {
    return null;
  }
  const ratio = capacity.latestMah / (ratedCapacityMah ?? capacity.peakMah);
  return {
    percent: Math.min(100, Math.round(100 * ratio)),
    capacityMah: capacity.latestMah,
    reference: ratedCapacityMah === null ? 'peak' : 'rated',
  };
}

/** Accepts, for example, "4500", "4,500" and "4 500 mAh". Returns null outside the plausible range. */
export function parseCapacityMah(text: string): number | null {
  const match = /^(\d{1,2})[\s,.]?(\d{3})\s*(?:mah)?$/i.exec(text.trim());
  const capacityMah = match ? Number(`${match[1]}${match[2]}`) : 0;
  return isPlausibleCapacity(capacityMah) ? capacityMah : null;
}
