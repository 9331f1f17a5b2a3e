import { toASCII, toUnicode } from 'tr46';
import { URL } from 'whatwg-url-minimum';

import { listHostSuffixes } from '../signatures/domainLookup';

/** The DNS limit. Labels to the left of it are dropped, so that padding hides nothing. */
const MAX_HOST_LENGTH = 253;
const PUNYCODE_PREFIX = 'xn--';
const CANONICAL_NAME = /^(?:[a-z0-9-]+\.)+[a-z]+$/;
const LABEL_SEPARATOR = /[.\u3002\uff0e\uff61]/;
/** IDNA ignores these, except the two joiners. Address bars add the directional marks among them. */
const IGNORED_CHARACTERS = /(?![\u200c\u200d])\p{Default_Ignorable_Code_Point}/gu;
const NON_ASCII_CHARACTER = /[^ -~]/;
const FORBIDDEN_CHARACTER = /[^!-~]|[#%/:<>?@[\\\]^|]/;
const NUMERIC_LAST_LABEL = /(?:^|\.)(?:\d+|0x[\da-f]*)$/;

export function isIpAddress(host: string): boolean {
  return host.startsWith('[') || NUMERIC_LAST_LABEL.test(host);
}

/** Browsers also accept decimal, octal and hexadecimal forms, such as `0x7f.1`. */
function normalizeIpAddress(hostText: string): string | null {
  try {
    return new URL(`http://${hostText}`).hostname;
  } catch {
    return null;
  }
}

function decodePercentEscapes(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

function getLastLabels(name: string): string[] {
  const labels: string[] = [];
  let hostLength = -1;
  for (const label of name.split(LABEL_SEPARATOR).reverse()) {
    hostLength += label.length + 1;
    if (hostLength > MAX_HOST_LENGTH) {
      break;
    }
    labels.unshift(label);
  }
  return labels;
}

function encodeLabel(label: string): string | null {
  return NON_ASCII_CHARACTER.test(label) ? toASCII(label) : label.toLowerCase();
}

/**
 * Returns the host as the URL Standard serializes it, without a final full stop, or null
 * if a browser would refuse `hostText`. The app's global `URL` does no IDNA.
 */
export function normalizeHost(hostText: string): string | null {
  if (hostText.length <= MAX_HOST_LENGTH && CANONICAL_NAME.test(hostText)) {
    return hostText;
  }
  if (hostText.startsWith('[')) {
    return normalizeIpAddress(hostText);
  }
  const name = decodePercentEscapes(hostText)?.replace(IGNORED_CHARACTERS, '') ?? '';
  const labels = getLastLabels(name).map(encodeLabel);
  const host = getLastLabels(labels.join('.'))
    .join('.')
    .replace(/(.)\.$/, '$1');
  if (host === '' || labels.includes(null) || FORBIDDEN_CHARACTER.test(host)) {
    return null;
  }
  return isIpAddress(host) ? normalizeIpAddress(host) : host;
}

function decodeLabel(label: string): string {
  const { domain, error } = toUnicode(label);
  return error ? label : domain;
}

/** Decodes the punycode labels of a normalized host. An invalid label stays as it is. */
export function decodeHost(host: string): string {
  return host.includes(PUNYCODE_PREFIX) ? host.split('.').map(decodeLabel).join('.') : host;
}

/** Loopback, RFC 1918, link-local, carrier-grade NAT and unique local addresses. */
const PRIVATE_ADDRESS_PATTERNS = [
  /^(?:0|10|127)\./,
  /^172\.(?:1[6-9]|2\d|3[01])\./,
  /^(?:192\.168|169\.254)\./,
  /^100\.(?:6[4-9]|[7-9]\d|1[01]\d|12[0-7])\./,
  /^\[(?:::1?\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/,
];

export function isPublicIpAddress(host: string): boolean {
  return isIpAddress(host) && !PRIVATE_ADDRESS_PATTERNS.some((pattern) => pattern.test(host));
}

/** Matches on label boundaries: `example.com` covers `a.example.com`, not `myexample.com`. */
export function isHostInDomains(host: string, domains: ReadonlySet<string>): boolean {
  return listHostSuffixes(host).some((domain) => domains.has(domain)) || domains.has(host);
}
