import { z } from 'zod';

import type { InstalledApp } from '../../ports/packageInventory';
import { THREAT_CATEGORIES } from '../../ports/signatures';
import { truncateText } from '../../utils/truncateText';

const reasonSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('signature'),
    matchedBy: z.enum(['package', 'certificate']),
    category: z.enum(THREAT_CATEGORIES),
    name: z.string(),
  }),
  z.object({ kind: z.literal('permissionCombo'), name: z.string() }),
  z.object({ kind: z.literal('trackers'), names: z.array(z.string()) }),
  z.object({
    kind: z.enum([
      'sideloaded',
      'hiddenIcon',
      'accessibility',
      'notificationAccess',
      'deviceAdmin',
    ]),
  }),
]);

export const appResultSchema = z.object({
  packageName: z.string(),
  label: z.string(),
  isSystemApp: z.boolean(),
  installedAtMs: z.number(),
  updatedAtMs: z.number(),
  scannedAtMs: z.number(),
  verdict: z.enum(['dangerous', 'unknown', 'safe']),
  /** Most important first. */
  reasons: z.array(reasonSchema),
  isIgnored: z.boolean(),
});

export type AppReason = z.infer<typeof reasonSchema>;
export type AppResult = z.infer<typeof appResultSchema>;
export type AppAssessment = Pick<AppResult, 'verdict' | 'reasons'>;
export type AppStatus = AppResult['verdict'] | 'ignored';

const MAX_LABEL_LENGTH = 60;
/** An app chooses its own label, and spyware can fill it with invisible characters. */
const BLANK_LABEL_PATTERN = /^[\s\u115f\u1160\u200b-\u200f\u2060\u2800\u3164\uffa0]*$/;

const VERDICT_RANKS: Record<AppResult['verdict'], number> = { dangerous: 2, unknown: 1, safe: 0 };

/** They only order apps that have the same verdict. */
const REASON_WEIGHTS: Record<AppReason['kind'], number> = {
  signature: 20,
  hiddenIcon: 8,
  accessibility: 8,
  deviceAdmin: 6,
  notificationAccess: 5,
  permissionCombo: 4,
  sideloaded: 2,
  trackers: 1,
};

export function createAppResult(
  app: InstalledApp,
  assessment: AppAssessment,
  scannedAtMs: number,
): AppResult {
  const { packageName, isSystemApp, installedAtMs, updatedAtMs } = app;
  const label = BLANK_LABEL_PATTERN.test(app.label) ? packageName : app.label.trim();
  return {
    packageName,
    label: truncateText(label, MAX_LABEL_LENGTH),
    isSystemApp,
    installedAtMs,
    updatedAtMs,
    scannedAtMs,
    ...assessment,
    isIgnored: false,
  };
}

function sumWeights(reasons: AppReason[]): number {
  return reasons.reduce((sum, { kind }) => sum + REASON_WEIGHTS[kind], 0);
}

/** Sorts the highest risk first. */
export function compareByRisk(left: AppAssessment, right: AppAssessment): number {
  return (
    VERDICT_RANKS[right.verdict] - VERDICT_RANKS[left.verdict] ||
    sumWeights(right.reasons) - sumWeights(left.reasons)
  );
}

export function getAppStatus({ isIgnored, verdict }: AppResult): AppStatus {
  return isIgnored ? 'ignored' : verdict;
}

export function hasReason({ reasons }: AppAssessment, kind: AppReason['kind']): boolean {
  return reasons.some((reason) => reason.kind === kind);
}

/** Returns whether another person may have installed the app and could notice its removal. */
export function isPossibleSurveillance(assessment: AppAssessment): boolean {
  if (assessment.verdict === 'dangerous' || hasReason(assessment, 'signature')) {
    return true;
  }
  // Stalkerware that keeps a harmless-looking icon still needs accessibility to read the screen.
  return (
    hasReason(assessment, 'sideloaded') &&
    (hasReason(assessment, 'hiddenIcon') || hasReason(assessment, 'accessibility'))
  );
}
