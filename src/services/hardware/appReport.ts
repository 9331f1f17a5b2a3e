import { BACKGROUND_USE_THRESHOLD, groupUsesByPackage, isInWindow } from './sensorHistory';
import type { SensorUse } from './sensorUse';
import type { HardwareSensor } from '../../ports/hardwareUseSource';

export interface AppAccess {
  label: string;
  permittedSensors: HardwareSensor[];
}

/** Null for a removed app. An app that has not been read has no entry. */
export type AccessByPackage = Partial<Record<string, AppAccess | null>>;

export interface AppReport {
  /** Null for the report of unknown apps. */
  packageName: string | null;
  access: AccessByPackage[string];
  lastUse: SensorUse | undefined;
  /** Within the window, newest first. */
  recentUses: SensorUse[];
  backgroundUses: SensorUse[];
  isFlagged: boolean;
}

function hasPermission(access: AppReport['access']): boolean {
  return (access?.permittedSensors.length ?? 0) > 0;
}

function canUseSensor(access: AppReport['access'], sensor: HardwareSensor): boolean {
  // An app that could not be read keeps its flag.
  return access === undefined || (access !== null && access.permittedSensors.includes(sensor));
}

/** Returns a report for each app that holds a permission or has a use. `uses` is newest first. */
export function createAppReports(
  accessByPackage: AccessByPackage,
  uses: readonly SensorUse[],
  nowMs: number,
): AppReport[] {
  const usesByPackage = groupUsesByPackage(uses);
  const holderPackageNames = Object.keys(accessByPackage).filter((packageName) =>
    hasPermission(accessByPackage[packageName]),
  );
  return [...new Set([...usesByPackage.keys(), ...holderPackageNames])].map((packageName) => {
    const access = packageName === null ? undefined : accessByPackage[packageName];
    const appUses = usesByPackage.get(packageName) ?? [];
    const recentUses = appUses.filter((use) => isInWindow(use.occurredAtMs, nowMs));
    const backgroundUses = recentUses.filter((use) => use.appState === 'background');
    const isFlagged =
      backgroundUses.length > BACKGROUND_USE_THRESHOLD &&
      backgroundUses.some((use) => canUseSensor(access, use.sensor));
    return { packageName, access, lastUse: appUses[0], recentUses, backgroundUses, isFlagged };
  });
}

export interface AppReportGroups {
  flagged: AppReport[];
  used: AppReport[];
  /** Permission holders without a use in the window. */
  unused: AppReport[];
}

/** Orders each group by background uses, then by all uses, then by label. */
export function groupAppReports(reports: readonly AppReport[]): AppReportGroups {
  const collator = new Intl.Collator();
  const sortedReports = [...reports].sort(
    (left, right) =>
      right.backgroundUses.length - left.backgroundUses.length ||
      right.recentUses.length - left.recentUses.length ||
      collator.compare(left.access?.label ?? '', right.access?.label ?? ''),
  );
  return {
    flagged: sortedReports.filter((report) => report.isFlagged),
    used: sortedReports.filter((report) => !report.isFlagged && report.recentUses.length > 0),
    unused: sortedReports.filter(
      (report) => report.recentUses.length === 0 && hasPermission(report.access),
    ),
  };
}
