import { computeSecurityScore, type SecurityScore } from '../../services/score/securityScore';
import { selectIsLinkProtectionOff } from '../links/linkSelectors';
import { selectScanScoreInputs } from '../scan/scanSelectors';
import { selectCredentialStatus } from '../session/sessionSlice';
import type { RootState } from '../types';

/** Returns a new object on each call; compare it deeply. */
export function selectSecurityScore(state: RootState): SecurityScore {
  return computeSecurityScore({
    ...selectScanScoreInputs(state),
    isLinkProtectionOff: selectIsLinkProtectionOff(state),
    hasCredential: selectCredentialStatus(state) === 'present',
  });
}
