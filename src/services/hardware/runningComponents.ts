import type { UsageEvent } from '../../ports/hardwareUseSource';

export type AppComponent = Pick<UsageEvent, 'packageName' | 'className'>;

function getComponentKey({ packageName, className }: AppComponent): string {
  return `${packageName}/${className}`;
}

/**
 * Returns the packages that were on screen at `sinceMs` or later, the most recently resumed first.
 * A paused activity, such as a picture-in-picture window, is on screen until it stops.
 */
export function findVisiblePackages(events: readonly UsageEvent[], sinceMs: number): string[] {
  const visibleActivities = new Map<string, UsageEvent>();
  const resumedKeys = new Set<string>();
  for (const event of events) {
    const key = getComponentKey(event);
    if (event.type === 'activityResumed') {
      visibleActivities.set(key, event);
      resumedKeys.add(key);
    }
    if (event.timeMs >= sinceMs) {
      continue;
    }
    if (event.type === 'screenOff') {
      visibleActivities.clear();
    } else if (event.type === 'activityPaused') {
      resumedKeys.delete(key);
    } else if (event.type === 'activityStopped' && !resumedKeys.has(key)) {
      // A stop that follows a resume belongs to an earlier instance of the same class.
      visibleActivities.delete(key);
    }
  }
  const packageNames = [...visibleActivities.values()]
    .sort((left, right) => right.timeMs - left.timeMs)
    .map((activity) => activity.packageName);
  return [...new Set(packageNames)];
}

/** Returns the foreground services that were running at `sinceMs` or later. */
export function findRunningServices(
  events: readonly UsageEvent[],
  sinceMs: number,
): AppComponent[] {
  const runningServices = new Map<string, AppComponent>();
  for (const event of events) {
    if (event.type === 'serviceStarted') {
      runningServices.set(getComponentKey(event), event);
    } else if (event.type === 'serviceStopped' && event.timeMs < sinceMs) {
      runningServices.delete(getComponentKey(event));
    }
  }
  return [...runningServices.values()];
}
