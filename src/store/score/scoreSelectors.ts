import { isPossibleSurveillance } from '../../services/scan/appResult';
import {
  computeSecurityScore,
  type DeductionKind,
  type SecurityScore,
} from '../../services/score/securityScore';
import { selectIsLinkProtectionOff } from '../links/linkSelectors';
import { selectAppsByStatus, selectScanScoreInputs } from '../scan/scanSelectors';
import { selectScanRecord } from '../scan/scanSlice';
import { selectCredentialStatus } from '../session/sessionSlice';
import type { RootState } from '../types';

export interface Finding {
  kind: DeductionKind | 'suspiciousApps' | 'possibleSpoof';
  points: number;
}

/** Returns a new object on each call; compare it deeply. */
export function selectSecurityScore(state: RootState): SecurityScore {
  return computeSecurityScore({
    ...selectScanScoreInputs(state),
    isLinkProtectionOff: selectIsLinkProtectionOff(state),
    hasCredential: selectCredentialStatus(state) === 'present',
  });
}

/** Returns a new array: the deductions, then the serious findings that deduct no points. */
export function selectFindings(state: RootState): Finding[] {
  const findings: Finding[] = selectSecurityScore(state).deductions;
  if (selectAppsByStatus(state).unknown.some(isPossibleSurveillance)) {
    findings.push({ kind: 'suspiciousApps', points: 0 });
  }
  if (selectScanRecord(state).wifi?.issues.includes('possibleSpoof')) {
    findings.push({ kind: 'possibleSpoof', points: 0 });
  }
  return findings;
}
