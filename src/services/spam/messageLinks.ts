import { parse } from 'tldts';

import brandList from '../../../signatures/brands.json';
import { splitWords } from '../links/lureWords';
import { normalizeTypedText } from '../sms/typedText';

/** `official`: a government, or a well-known site. `unusual`: named like most scam hosts. */
export type LinkKind = 'official' | 'shortened' | 'unusual' | 'other';

const HOST_LABEL = '[a-z0-9\\u00c0-\\u058f\\u1e00-\\u1eff-]{1,63}';
/** The lookbehind starts a match only at the start of a host, which keeps the search linear. */
const LINK_CANDIDATE_PATTERN = new RegExp(
  `https?:/+[^\\s<>"]+|(?<![a-z0-9\\u00c0-\\u058f@-])(?:${HOST_LABEL}\\.){1,10}[a-z][a-z0-9-]{1,23}(?![\\w@])(?:/[^\\s<>"]*)?|\\b\\d{1,3}(?:\\.\\d{1,3}){3}/[^\\s<>"]*`,
  'gi',
);
/** Shorter names with a hyphen or digit are mostly the link shorteners of businesses. */
const MIN_COMPOUND_NAME_LENGTH = 7;
/** A text that is one address in any script, or an IPv4 address, but not an amount such as 4.99. */
const LONE_ADDRESS_PATTERN = /^(?=\S+$)(?:\S+\.\D{2}|\d+(?:\.\d+){3})/;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?)\]'’”।]{1,8}$/;

function createSet(words: string): Set<string> {
  return new Set(splitWords(words));
}

const CHEAP_SUFFIXES = createSet(`
  bet biz bond buzz cc cf cfd click club cyou ga gq help icu info link live ml online pw sbs shop
  site store tk top vip win xin xyz`);
/** Many suffixes are also words, as in "ok.so", so only these make a link of a bare host. */
const UNAMBIGUOUS_SUFFIXES = createSet(
  'biz cc cfd cn com cyou edu gov icu info io net org sbs top vip xyz',
);
const SHORTENER_DOMAINS = createSet(`
  app.link bit.do bit.ly cutt.ly is.gd ow.ly page.link qrco.de rb.gy rebrand.ly s.id shorturl.at t.co
  t.ly t.me tiny.cc tinyurl.com wa.me`);
const GOVERNMENT_SUFFIX_PATTERN = /^(gov|(gov|gob|gouv|govt|go|nhs|nic|bank)\.[a-z]{2})$/;
const BRAND_DOMAINS = new Set(Object.values(brandList.domainsByCategory).flat());
/** Where a brand with a .com domain is assumed to own its name too. */
const COUNTRY_SUFFIX_PATTERN = /^(com?\.[a-z]{2}|de|es|fr|ie|in|it|nl)$/;
/** Anyone can publish under these hosts of well-known brands. */
const USER_CONTENT_HOST_PATTERN = /^(api|chat|docs|drive|forms|script|sites)\./;
const SHARING_HOSTS = createSet('maps.app.goo.gl photos.app.goo.gl youtu.be zoom.us');

function isLink(candidate: string): boolean {
  if (/^(https?:|www\.)/i.test(candidate)) {
    return true;
  }
  const { isIp, isIcann, publicSuffix } = parse(candidate, { validateHostname: false });
  if (!isIcann || publicSuffix === null) {
    return isIp === true;
  }
  return (
    /[^a-z0-9.]/i.test(candidate) ||
    publicSuffix.includes('.') ||
    UNAMBIGUOUS_SUFFIXES.has(publicSuffix)
  );
}

/** Replaces each web address in `text`, with or without a scheme, by the result of `replace`. */
export function replaceLinks(text: string, replace: (link: string) => string): string {
  return text.replace(LINK_CANDIDATE_PATTERN, (candidate) =>
    isLink(candidate) ? replace(candidate.replace(TRAILING_PUNCTUATION_PATTERN, '')) : candidate,
  );
}

/** Lists everything in `text` that a browser might open, for the URL checker to judge. */
export function findLinks(text: string): string[] {
  const visibleText = normalizeTypedText(text).replace(/\[\.\]|\u3002(?=[a-z])/g, '.');
  const candidates = [...(visibleText.match(LINK_CANDIDATE_PATTERN) ?? [])];
  if (LONE_ADDRESS_PATTERN.test(visibleText)) {
    candidates.unshift(visibleText);
  }
  return [...new Set(candidates.map((link) => link.replace(TRAILING_PUNCTUATION_PATTERN, '')))];
}

export function getLinkKind(link: string): LinkKind {
  // Browsers read a backslash as the end of the host.
  const {
    hostname,
    domain,
    domainWithoutSuffix: name,
    publicSuffix,
  } = parse(link.replace(/\\/g, '/'), { validateHostname: false });
  if (hostname === null || domain === null || name === null || publicSuffix === null) {
    return 'other';
  }
  if (SHORTENER_DOMAINS.has(domain)) {
    return 'shortened';
  }
  const isBrand =
    BRAND_DOMAINS.has(domain) ||
    (COUNTRY_SUFFIX_PATTERN.test(publicSuffix) && BRAND_DOMAINS.has(`${name}.com`));
  if (isBrand || SHARING_HOSTS.has(hostname) || GOVERNMENT_SUFFIX_PATTERN.test(publicSuffix)) {
    return USER_CONTENT_HOST_PATTERN.test(hostname) ? 'other' : 'official';
  }
  const isCompoundName = name.length >= MIN_COMPOUND_NAME_LENGTH && /[^a-z]/.test(name);
  return isCompoundName || CHEAP_SUFFIXES.has(publicSuffix) ? 'unusual' : 'other';
}
