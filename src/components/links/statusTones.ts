import type { LinkProtectionStatus } from '../../store/links/linkSelectors';
import type { Tone } from '../../theme/palette';

export const STATUS_TONES: Record<LinkProtectionStatus, Tone> = {
  on: 'safe',
  off: 'neutral',
  notWorking: 'unknown',
};
