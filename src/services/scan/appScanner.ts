import type { AppAssessment, AppReason } from './appResult';
import { getStoreName } from './appStores';
import { createCombinationMatcher } from './permissionCombinations';
import { createTrackerMatcher } from './trackerMatcher';
import type { InstalledApp } from '../../ports/packageInventory';
import type { Signature, SignatureList, TrackerList } from '../../ports/signatures';

const RELEASE_PACKAGE_NAME = 'app.lapwing.security';
const DANGEROUS_COMBINATION_COUNT = 3;

interface AppScannerOptions {
  signatureList: SignatureList;
  trackers: TrackerList;
  ownPackageName?: string;
}

export interface AppScanner {
  scanApp(app: InstalledApp): AppAssessment;
}

function indexByValue(signatures: Signature[], kind: Signature['kind']): Map<string, Signature> {
  const matching = signatures.filter((signature) => signature.kind === kind);
  return new Map(matching.map((signature) => [signature.value, signature]));
}

function listHeuristicReasons(app: InstalledApp, combinationNames: string[]): AppReason[] {
  const candidates: (AppReason | false)[] = [
    !app.hasLauncherIcon && { kind: 'hiddenIcon' },
    app.isAccessibilityEnabled && { kind: 'accessibility' },
    app.isDeviceAdmin && { kind: 'deviceAdmin' },
    app.hasNotificationAccess && { kind: 'notificationAccess' },
    ...combinationNames.map((name): AppReason => ({ kind: 'permissionCombo', name })),
    getStoreName(app.installerPackageName) === null && { kind: 'sideloaded' },
  ];
  return candidates.filter((reason) => reason !== false);
}

function decideVerdict(severity: number, reasons: AppReason[]): AppAssessment['verdict'] {
  const combinationCount = reasons.filter(({ kind }) => kind === 'permissionCombo').length;
  if (severity === 3 || combinationCount >= DANGEROUS_COMBINATION_COUNT) {
    return 'dangerous';
  }
  return severity === 2 || reasons.some(({ kind }) => kind === 'sideloaded') ? 'unknown' : 'safe';
}

export function createAppScanner({
  signatureList: { signatures },
  trackers,
  ownPackageName = RELEASE_PACKAGE_NAME,
}: AppScannerOptions): AppScanner {
  const signaturesByPackage = indexByValue(signatures, 'package');
  const signaturesByDigest = indexByValue(signatures, 'certificate');
  const findCombinations = createCombinationMatcher(signatures);
  const findTrackers = createTrackerMatcher(trackers.items);

  function findMostSevereSignature(app: InstalledApp): Signature | undefined {
    const certificateMatches = app.certificateDigests.map((digest) =>
      signaturesByDigest.get(digest),
    );
    return [signaturesByPackage.get(app.packageName), ...certificateMatches]
      .filter((signature) => signature !== undefined)
      .sort((left, right) => right.severity - left.severity)[0];
  }

  function scanApp(app: InstalledApp): AppAssessment {
    const reasons: AppReason[] = [];
    const signature = findMostSevereSignature(app);
    if (signature) {
      const matchedBy = signature.kind === 'package' ? 'package' : 'certificate';
      reasons.push({
        kind: 'signature',
        matchedBy,
        category: signature.category,
        name: signature.name,
      });
    }
    // Preinstalled apps and Lapwing itself hold wide access by design, and need no store.
    if (!app.isSystemApp && app.packageName !== ownPackageName) {
      reasons.push(...listHeuristicReasons(app, findCombinations(app)));
    }
    const names = findTrackers(
      app.componentNames.concat(app.services.map(({ className }) => className)),
    );
    if (names.length > 0) {
      reasons.push({ kind: 'trackers', names });
    }
    return { verdict: decideVerdict(signature?.severity ?? 0, reasons), reasons };
  }

  return { scanApp };
}
