export const MAX_SCORE = 100;
const MIN_SAFE_SCORE = 90;
const MIN_WARNING_SCORE = 60;
const POINTS_PER_DANGEROUS_APP = 20;
const MAX_DANGEROUS_APP_POINTS = 40;

export interface ScoreInputs {
  dangerousAppCount: number;
  isRooted: boolean;
  isWifiInsecure: boolean;
  /** False on a platform without link protection. */
  isLinkProtectionOff: boolean;
  hasCredential: boolean;
  hasScanned: boolean;
}

export type DeductionKind =
  'dangerousApps' | 'rooted' | 'insecureWifi' | 'linkProtectionOff' | 'noCredential';

export interface Deduction {
  kind: DeductionKind;
  points: number;
}

export type ScoreRating = 'notScanned' | 'safe' | 'warning' | 'dangerous';

export interface SecurityScore {
  value: number;
  rating: ScoreRating;
  deductions: Deduction[];
}

function listDeductions(inputs: ScoreInputs): Deduction[] {
  const appPoints = inputs.dangerousAppCount * POINTS_PER_DANGEROUS_APP;
  const deductions: Deduction[] = [
    { kind: 'dangerousApps', points: Math.min(appPoints, MAX_DANGEROUS_APP_POINTS) },
    { kind: 'rooted', points: inputs.isRooted ? 20 : 0 },
    { kind: 'insecureWifi', points: inputs.isWifiInsecure ? 10 : 0 },
    { kind: 'linkProtectionOff', points: inputs.isLinkProtectionOff ? 10 : 0 },
    { kind: 'noCredential', points: inputs.hasCredential ? 0 : 10 },
  ];
  return deductions.filter(({ points }) => points > 0);
}

function rateScore(value: number, { dangerousAppCount, hasScanned }: ScoreInputs): ScoreRating {
  if (dangerousAppCount > 0 || value < MIN_WARNING_SCORE) {
    return 'dangerous';
  }
  if (value < MIN_SAFE_SCORE) {
    return 'warning';
  }
  return hasScanned ? 'safe' : 'notScanned';
}

export function computeSecurityScore(inputs: ScoreInputs): SecurityScore {
  const deductions = listDeductions(inputs);
  const deductedPoints = deductions.reduce((sum, { points }) => sum + points, 0);
  const value = Math.max(0, MAX_SCORE - deductedPoints);
  return { value, rating: rateScore(value, inputs), deductions };
}
