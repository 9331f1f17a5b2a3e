import type { BlockCause } from '../../services/spam/blockedItems';
import type { SpamChannel, SpamRule } from '../../services/spam/spamRules';
import type { WarningSign } from '../../services/spam/warningSigns';
import type { FilterStatus } from '../../store/spam/spamSelectors';
import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palette';

export const STATUS_TONES: Record<FilterStatus, Tone> = {
  on: 'safe',
  rulesOnly: 'unknown',
  paused: 'unknown',
  off: 'neutral',
};

export const CAUSE_TONES: Record<BlockCause, Tone> = {
  scam: 'dangerous',
  unspecified: 'unknown',
  promotion: 'unknown',
  keyword: 'neutral',
  sender: 'neutral',
};

export const CHANNEL_ICONS: Record<SpamChannel, IconName> = {
  sms: 'chatbubble-ellipses-outline',
  notification: 'notifications-outline',
};

export const RULE_ICONS: Record<SpamRule['kind'], IconName> = {
  keyword: 'text-outline',
  sender: 'ban-outline',
  allowedSender: 'checkmark-circle-outline',
};

export const SIGN_ICONS: Record<WarningSign, IconName> = {
  codeRequest: 'key-outline',
  relativeInNeed: 'people-outline',
  untraceablePayment: 'card-outline',
  accountThreat: 'lock-closed-outline',
  deliveryProblem: 'cube-outline',
  penalty: 'document-text-outline',
  detailsRequest: 'id-card-outline',
  fakeAlert: 'alert-circle-outline',
  gambling: 'dice-outline',
  prize: 'gift-outline',
  refund: 'cash-outline',
  easyMoney: 'trending-up-outline',
  loan: 'wallet-outline',
  adult: 'heart-outline',
  premiumRate: 'call-outline',
  promotion: 'pricetag-outline',
  urgency: 'time-outline',
  unusualLink: 'link-outline',
  shortenedLink: 'eye-off-outline',
  spamWording: 'chatbubbles-outline',
};
