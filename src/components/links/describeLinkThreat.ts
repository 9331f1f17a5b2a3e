import type { TFunction } from 'i18next';

import type { LinkRule, LinkThreat } from '../../services/links/linkThreat';
import type { IconName } from '../../theme/icons';

export interface LinkThreatDescription {
  icon: IconName;
  /** A few words for a list row: "Known scam site". */
  name: string;
  /** A headline: "This is a known scam site". */
  title: string;
  /** One sentence that says why. */
  reason: string;
  /** One sentence that says what to do. */
  advice: string;
}

const RULE_ICONS: Record<LinkRule, IconName> = {
  spywareDomain: 'eye-outline',
  phishingDomain: 'fish-outline',
  urlPattern: 'key-outline',
  homograph: 'text-outline',
  ipAddress: 'help-circle-outline',
  redirects: 'shuffle-outline',
  brandImitation: 'copy-outline',
};

export function describeLinkThreat(
  { rule, markedIndexes }: LinkThreat,
  t: TFunction,
): LinkThreatDescription {
  return {
    icon: RULE_ICONS[rule],
    name: t(`links.threats.${rule}.name`),
    title: t(`links.threats.${rule}.title`),
    reason: t(`links.threats.${rule}.reason`, { count: markedIndexes.length }),
    advice: t(`links.threats.${rule}.advice`),
  };
}
