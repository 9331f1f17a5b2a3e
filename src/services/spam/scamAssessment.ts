import { classifyMessage, type Classification } from './messageClassifier';
import { parseMessage } from './parsedMessage';
import { isServiceMessage } from './serviceMessages';
import { findWarningSigns } from './warningSigns';
import type { LinkThreat } from '../links/linkThreat';

const MAX_LINK_THREAT_COUNT = 3;

export interface Assessment extends Classification {
  /** One for each host. */
  linkThreats: LinkThreat[];
  /** True when the message links to a site that is not a well-known one. */
  hasUnknownLink: boolean;
}

/** Combines the wording of `body` with the threats that the URL checker found in its links. */
export function assessMessage(body: string, foundThreats: LinkThreat[]): Assessment {
  const classification = classifyMessage(body);
  const message = parseMessage(body);
  const hasUnknownLink = message.topics.has('link');
  if (foundThreats.length === 0) {
    return { ...classification, linkThreats: [], hasUnknownLink };
  }
  const signs = findWarningSigns(message);
  // A numeric address is unusual, but it deceives nobody by itself.
  const isDeceptive =
    foundThreats.some(({ rule }) => rule !== 'ipAddress') && !isServiceMessage(message, signs);
  const threatsByHost = new Map(foundThreats.map((threat) => [threat.host, threat]));
  return {
    verdict: isDeceptive || classification.verdict === 'spam' ? 'spam' : 'suspicious',
    reasons: signs.filter((sign) => sign !== 'unusualLink'),
    linkThreats: [...threatsByHost.values()].slice(0, MAX_LINK_THREAT_COUNT),
    hasUnknownLink,
  };
}
