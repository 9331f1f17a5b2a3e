import { isLockableRole } from './lockTargets';
import type { AppSummary } from '../../ports/packageInventory';
import type { PackageRole } from '../../ports/windowMonitor';

export type SuggestionReason = 'settings' | 'money' | 'photos' | 'messages' | 'mail' | 'store';

export interface ListedApp extends AppSummary {
  isLockable: boolean;
  /** Why the owner may want to lock it; null for most apps. */
  suggestionReason: SuggestionReason | null;
}

const MAX_SUGGESTION_COUNT = 5;

/** Most important first. Package names are matched, because labels depend on the language. */
const SUGGESTION_RULES: { reason: SuggestionReason; pattern: RegExp }[] = [
  { reason: 'money', pattern: /bank|wallet|paypal|paytm|phonepe|\.paisa\.|revolut\b|venmo/i },
  { reason: 'photos', pattern: /\.photos$|\.gallery(3d)?$/i },
  {
    reason: 'messages',
    pattern: /\.messaging$|\.mms$|whatsapp|telegram|securesms|\.orca$|instagram|snapchat/i,
  },
  { reason: 'mail', pattern: /\.gm$|mail\b|outlook/i },
  { reason: 'store', pattern: /^com\.android\.vending$/ },
];

const REASON_ORDER = ['settings', ...SUGGESTION_RULES.map((rule) => rule.reason)];

function findSuggestionReason(packageName: string, role: PackageRole): SuggestionReason | null {
  if (role === 'settings') {
    return 'settings';
  }
  return SUGGESTION_RULES.find((rule) => rule.pattern.test(packageName))?.reason ?? null;
}

/** Returns the apps on the launcher, except Lapwing, sorted by label. */
export function createAppList(
  apps: readonly AppSummary[],
  roles: Partial<Record<string, PackageRole>>,
): ListedApp[] {
  const collator = new Intl.Collator();
  return apps
    .filter((app) => app.hasLauncherIcon && roles[app.packageName] !== 'lapwing')
    .map((app) => {
      const role = roles[app.packageName] ?? 'app';
      const suggestionReason = findSuggestionReason(app.packageName, role);
      return { ...app, isLockable: isLockableRole(role), suggestionReason };
    })
    .sort((left, right) => collator.compare(left.label, right.label));
}

function pickSuggestions(apps: readonly ListedApp[]): ListedApp[] {
  const candidates = apps.filter((app) => app.suggestionReason !== null);
  return REASON_ORDER.flatMap((reason) =>
    candidates.filter((app) => app.suggestionReason === reason),
  ).slice(0, MAX_SUGGESTION_COUNT);
}

export interface AppGroups {
  locked: ListedApp[];
  suggested: ListedApp[];
  other: ListedApp[];
}

/** Leaves out an app that cannot be locked, unless it has a lock that the owner may want to remove. */
export function groupApps(
  apps: readonly ListedApp[],
  lockedPackageNames: ReadonlySet<string>,
): AppGroups {
  const candidates = apps.filter(
    (app) => app.isLockable && !lockedPackageNames.has(app.packageName),
  );
  const suggested = pickSuggestions(candidates);
  return {
    locked: apps.filter((app) => lockedPackageNames.has(app.packageName)),
    suggested,
    other: candidates.filter((app) => !suggested.includes(app)),
  };
}
