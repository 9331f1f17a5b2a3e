import type { ScoreInputs } from '../../services/score/securityScore';
import type { RootState } from '../types';

export const selectLastScanAtMs: (state: RootState) => number | null = () => null;

export const selectScanScoreInputs: (
  state: RootState,
) => Pick<
  ScoreInputs,
  'dangerousAppCount' | 'isRooted' | 'isWifiInsecure' | 'hasScanned'
> = () => ({ dangerousAppCount: 0, isRooted: false, isWifiInsecure: false, hasScanned: false });
