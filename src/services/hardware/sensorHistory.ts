import type { SensorUse } from './sensorUse';
import { DAY_MS } from '../../constants/time';

export const WINDOW_DAY_COUNT = 7;
export const WINDOW_MS = WINDOW_DAY_COUNT * DAY_MS;

/** An app is flagged above this number of background uses within the window. */
export const BACKGROUND_USE_THRESHOLD = 10;

/** Keeps the stored history below 512 KB with package names of the greatest length. */
export const MAX_USE_COUNT = 1400;

export function isInWindow(timeMs: number, nowMs: number): boolean {
  return timeMs > nowMs - WINDOW_MS;
}

/** The key null holds the uses of unknown apps. Each group keeps the order of `uses`. */
export function groupUsesByPackage(uses: readonly SensorUse[]): Map<string | null, SensorUse[]> {
  const groups = new Map<string | null, SensorUse[]>();
  for (const use of uses) {
    const group = groups.get(use.packageName) ?? [];
    group.push(use);
    groups.set(use.packageName, group);
  }
  return groups;
}

/** Keeps the uses within the window, and each app's last use. `uses` is newest first. */
export function removeExpiredUses(uses: readonly SensorUse[], nowMs: number): SensorUse[] {
  const groups = groupUsesByPackage(uses);
  return uses.filter(
    (use) => isInWindow(use.occurredAtMs, nowMs) || groups.get(use.packageName)?.[0] === use,
  );
}

/**
 * Returns `uses`, which is newest first, with `newUse` added. A full history drops a use of the
 * busiest app, a background use last of all, so that routine uses never clear a flag.
 */
export function addUse(uses: readonly SensorUse[], newUse: SensorUse): SensorUse[] {
  // Attributions can finish out of order.
  const allUses = [newUse, ...uses].sort((left, right) => right.occurredAtMs - left.occurredAtMs);
  if (allUses.length <= MAX_USE_COUNT) {
    return allUses;
  }
  const [largestGroup = []] = [...groupUsesByPackage(allUses).values()].sort(
    (left, right) => right.length - left.length,
  );
  const evictedUse =
    largestGroup.filter((use) => use.appState !== 'background').at(-1) ?? largestGroup.at(-1);
  return allUses.filter((use) => use !== evictedUse);
}
