import { parseAllowlistEntry } from './allowlist';
import { findBrandImitation, findBrandInUserInfo } from './brandImitation';
import { findHomograph } from './homograph';
import { decodeHost, isHostInDomains, isPublicIpAddress } from './host';
import type { Imitation, LinkRule, LinkThreat } from './linkThreat';
import { parseWebAddress, type WebAddress } from './webAddress';
import type { SignatureList } from '../../ports/signatures';
import { findListedDomain } from '../signatures/domainLookup';
import { createUrlPatternMatcher } from '../signatures/urlPatterns';

const MAX_REDIRECT_COUNT = 3;

interface UrlCheckerOptions {
  signatureList: SignatureList;
  /** Domains or whole addresses. Each covers its subdomains. */
  allowedDomains: readonly string[];
}

export interface UrlContext {
  /** The redirects that were observed on the way to the URL. */
  redirectCount?: number;
}

export interface UrlChecker {
  /** Returns null for an unremarkable URL, and for text that is not a web address. Never throws. */
  findThreat(urlText: string, context?: UrlContext): LinkThreat | null;
}

type Finding = { rule: LinkRule } & Partial<Imitation>;

export function createUrlChecker({ signatureList, allowedDomains }: UrlCheckerOptions): UrlChecker {
  const findUrlPattern = createUrlPatternMatcher(signatureList);
  const allowlist = new Set(
    allowedDomains
      .map(parseAllowlistEntry)
      .flatMap((entry) => (entry.status === 'valid' ? entry.domain : [])),
  );

  function applyRules(
    address: WebAddress,
    displayHost: string,
    redirectCount: number,
  ): Finding | null {
    const { host, path } = address;
    const listing = findListedDomain(signatureList, host);
    if (listing !== null) {
      return {
        rule: listing.category === 'spyware' ? 'spywareDomain' : 'phishingDomain',
        ...(findHomograph(displayHost) ?? findBrandImitation(displayHost)),
      };
    }
    if (findUrlPattern(host + path) !== null) {
      return { rule: 'urlPattern' };
    }
    const homograph = findHomograph(displayHost);
    if (homograph !== null) {
      return { rule: 'homograph', ...homograph };
    }
    if (isPublicIpAddress(host)) {
      return { rule: 'ipAddress' };
    }
    if (redirectCount > MAX_REDIRECT_COUNT) {
      return { rule: 'redirects' };
    }
    const imitation = findBrandImitation(displayHost) ?? findBrandInUserInfo(address);
    return imitation && { rule: 'brandImitation', ...imitation };
  }

  return {
    findThreat(urlText, { redirectCount = 0 } = {}) {
      const address = parseWebAddress(urlText);
      if (address === null || isHostInDomains(address.host, allowlist)) {
        return null;
      }
      const { host } = address;
      const displayHost = decodeHost(host);
      const finding = applyRules(address, displayHost, redirectCount);
      return finding && { host, displayHost, markedIndexes: [], imitatedDomain: null, ...finding };
    },
  };
}
