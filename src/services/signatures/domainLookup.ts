import type { SignatureList } from '../../ports/signatures';

const SEPARATOR = '\n';

export interface DomainMatch {
  /** The listed domain: the host itself or one of its parents. */
  domain: string;
  category: 'phishing' | 'spyware';
}

/** Returns `domains` in the form that `findListedDomain` searches. */
export function packDomains(domains: Iterable<string>): string {
  return [...new Set(domains)].sort().join(SEPARATOR);
}

/** Binary search over character offsets. `low` is always the start of a line. */
function hasDomain(packedDomains: string, domain: string): boolean {
  let low = 0;
  let high = packedDomains.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const lineStart = packedDomains.lastIndexOf(SEPARATOR, middle - 1) + 1;
    const separatorIndex = packedDomains.indexOf(SEPARATOR, middle);
    const lineEnd = separatorIndex === -1 ? packedDomains.length : separatorIndex;
    const line = packedDomains.slice(lineStart, lineEnd);
    if (line === domain) {
      return true;
    }
    if (line < domain) {
      low = lineEnd + 1;
    } else {
      high = lineStart;
    }
  }
  return false;
}

/** Returns `host` and its parents, without the top-level domain: `a.b.com` and `b.com`. */
export function listHostSuffixes(host: string): string[] {
  const suffixes: string[] = [];
  for (let suffix = host; suffix.includes('.'); suffix = suffix.slice(suffix.indexOf('.') + 1)) {
    suffixes.push(suffix);
  }
  return suffixes;
}

/** Matches on label boundaries. `asciiHost` is lowercase punycode without a trailing dot. */
export function findListedDomain(list: SignatureList, asciiHost: string): DomainMatch | null {
  for (const domain of listHostSuffixes(asciiHost)) {
    if (hasDomain(list.spywareDomains, domain)) {
      return { domain, category: 'spyware' };
    }
    if (hasDomain(list.phishingDomains, domain)) {
      return { domain, category: 'phishing' };
    }
  }
  return null;
}
