import { getDomain } from 'tldts';

import { isIpAddress } from './host';
import { parseWebAddress } from './webAddress';

export type AllowlistEntry =
  | { status: 'valid'; domain: string }
  /** `sharedSuffix`: an ending such as `co.uk` or `pages.dev`, under which anyone can register. */
  | { status: 'blank' | 'invalid' | 'sharedSuffix' };

const DOMAIN_NAME = /^[a-z\d_-]+(?:\.[a-z\d_-]+)+$/;

function isPublicSuffix(host: string): boolean {
  return getDomain(host, { allowPrivateDomains: true, extractHostname: false }) === null;
}

/** Reduces typed or pasted text, such as ` HTTPS://www.Example.com/a `, to the domain to allow. */
export function parseAllowlistEntry(text: string): AllowlistEntry {
  // Phone keyboards add a space after a full stop.
  const compactText = text
    .split('.')
    .map((part) => part.trim())
    .join('.');
  if (compactText === '') {
    return { status: 'blank' };
  }
  const host = parseWebAddress(compactText)?.host.replace(/^\*\./, '') ?? '';
  if (isIpAddress(host)) {
    // A browser reads `12345` as an IP address, but an owner who types it has made a mistake.
    return /[.:]/.test(compactText) ? { status: 'valid', domain: host } : { status: 'invalid' };
  }
  if (!DOMAIN_NAME.test(host)) {
    return { status: 'invalid' };
  }
  const domain = [host.replace(/^www\./, ''), host].find((name) => !isPublicSuffix(name));
  return domain === undefined ? { status: 'sharedSuffix' } : { status: 'valid', domain };
}
