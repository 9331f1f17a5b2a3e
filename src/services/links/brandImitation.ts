import { parse } from 'tldts';

import { type Brand, BRANDS, foldAsciiLookalikes, isGenuineHost, isUnrelatedWord } from './brands';
import { isHostInDomains } from './host';
import type { Imitation } from './linkThreat';
import { LURE_WORD_PATTERN, splitWords, WEAK_LURE_WORD_PATTERN } from './lureWords';
import { getSkeleton } from './skeleton';
import { findDifference, isSingleEdit, isTransposition } from './textDifference';
import type { WebAddress } from './webAddress';

const MIN_LOOKALIKE_LENGTH = 5;
/** From this length, a suffix or a typical typo seldom gives an unrelated name. */
const MIN_LONG_NAME_LENGTH = 6;
/** Any other single edit of a shorter name often does. */
const MIN_SINGLE_EDIT_LENGTH = 9;
const VOWEL_BETWEEN_CONSONANTS = /^[^aeiou][aeiou][^aeiou]$/;
/** Many real banks and postal services have such names, one letter apart from each other. */
const SHORT_INSTITUTION_NAME = /^[a-z]{1,4}(?:bank|post)$/;
const SERIAL_NUMBER = /\d{5}/;
/** A name and a common ending that more of the host follows. */
const EMBEDDED_ADDRESS =
  /(?<=^|\.)(?!www\.)[a-z\d-]+\.(?:(?:com?|gov|gouv)\.[a-z]{2}|com|gov|org)(?=[.-])/;
/** Cheap endings, free app hosting and dynamic DNS, which the listed brands do not trade under. */
const HIGH_RISK_SUFFIXES = new Set(
  splitWords(`
    biz.id bond buzz cc cf cfd click cyou delivery ga gq help icu ml monster my.id pw quest rest sbs
    support tk top vip win xin xyz
    ddns.net duckdns.org dynv6.net firebaseapp.com hopto.org netlify.app pages.dev repl.co
    serveirc.com typedream.app vercel.app web.app webflow.io workers.dev yolasite.com
  `),
);
/** Registries that check who registers, such as `gov.uk`, `edu` and `bank.in`. */
const RESTRICTED_SUFFIX = /^(?:gov|gob|gouv|edu|mil|bank)(?:\.|$)|^(?:ac|go)\./;
const COUNTRY_CODE = /^[a-z]{2}$/;
const MAX_SUFFIX_LENGTH = 3;
const MAX_USER_INFO_WORD_COUNT = 8;
const WORD_SEPARATOR = /[-_\d]+/;

const brandsByName = new Map([...BRANDS].reverse().map((brand) => [brand.name, brand]));
const brandsByFoldedName = new Map(
  [...brandsByName.values()].map((brand) => [brand.foldedName, brand]),
);
const longBrandsByInitial = new Map<string, Brand[]>();

/** Returns the brands with a long, distinctive name that has the first letter of `word`. */
function findLongBrands(word: string): Brand[] {
  const initial = word.charAt(0);
  const brands =
    longBrandsByInitial.get(initial) ??
    BRANDS.filter(
      ({ isDistinctive, name }) =>
        isDistinctive && name.length >= MIN_LONG_NAME_LENGTH && name[0] === initial,
    );
  longBrandsByInitial.set(initial, brands);
  return brands;
}

function isTypoOf(word: string, name: string): boolean {
  if (Math.abs(word.length - name.length) > 1 || SHORT_INSTITUTION_NAME.test(word)) {
    return false;
  }
  const difference = findDifference(word, name);
  const { index, added, removed } = difference;
  const isRepetition = added + removed === name[index - 1];
  const isDroppedVowel =
    added === '' && VOWEL_BETWEEN_CONSONANTS.test(name.slice(index - 1, index + 2));
  const isMnSubstitution = isSingleEdit(difference) && ['mn', 'nm'].includes(added + removed);
  // A different last letter is usually a plural or a translation.
  const isInnerEdit = isSingleEdit(difference) && index < name.length - 1;
  return (
    isTransposition(difference) ||
    isRepetition ||
    isDroppedVowel ||
    isMnSubstitution ||
    (isInnerEdit && name.length >= MIN_SINGLE_EDIT_LENGTH)
  );
}

function findMisspelledBrand(word: string): Brand | undefined {
  if (word.length < MIN_LOOKALIKE_LENGTH || brandsByName.has(word)) {
    return undefined;
  }
  const brand =
    brandsByFoldedName.get(foldAsciiLookalikes(word)) ??
    findLongBrands(word).find(({ name }) => isTypoOf(word, name));
  return brand === undefined || isUnrelatedWord(word) ? undefined : brand;
}

/** Finds `paypa1.com` and `netfliix.example.com`, and marks the characters that differ. */
function findMisspelling(host: string, labels: string[]): Imitation | null {
  const text = labels.join('-');
  // Some brands' names contain a lure word, so the text is also searched undivided.
  const words = [text, ...text.split(LURE_WORD_PATTERN)].flatMap((phrase) => phrase.split('-'));
  for (const word of new Set(words)) {
    const brand = findMisspelledBrand(word);
    if (brand !== undefined) {
      const { index, added } = findDifference(word, brand.name);
      const startIndex = host.indexOf(word) + index;
      const markedIndexes = Array.from(added, (_, offset) => startIndex + offset);
      return { imitatedDomain: brand.domain, markedIndexes };
    }
  }
  return null;
}

/** Tells whether `name` only starts an unrelated word, as `revolut` starts `revolution`. */
function isAccidentalPrefix(name: string, word: string): boolean {
  const [firstPart = ''] = word.split(LURE_WORD_PATTERN);
  // One more letter proves nothing, because it may start the next word, as in `twittershop`.
  for (let length = name.length + 2; length <= firstPart.length; length += 1) {
    if (isUnrelatedWord(firstPart.slice(0, length))) {
      return true;
    }
  }
  return firstPart.startsWith(name) && isUnrelatedWord(firstPart);
}

function findPrefixBrands(word: string): Brand[] {
  return findLongBrands(word).filter(
    ({ name }) => word.startsWith(name) && !isAccidentalPrefix(name, word),
  );
}

/** Returns the brands whose name is a word of `label`, also after `my`, or, if long, starts one. */
function findNamedBrands(label: string): Brand[] {
  const words = label.split(WORD_SEPARATOR);
  const joinedWords = label
    .split(LURE_WORD_PATTERN)
    .flatMap((phrase) => [...phrase.split(WORD_SEPARATOR), phrase.replace(/-/g, '')])
    // A short name after a lure word is more often a suffix, as in `accounting`.
    .filter((word) => word.length > MAX_SUFFIX_LENGTH || label.startsWith(word));
  return [...words, ...joinedWords].flatMap(
    (word) =>
      brandsByName.get(word) ?? brandsByName.get(word.replace(/^my/, '')) ?? findPrefixBrands(word),
  );
}

/** Finds `paypal.com.example.net`, `amazon.co.jp.example.net` and `paypal-com.net`. */
function containsAddress(labels: string[], { domain, name, isDistinctive }: Brand): boolean {
  const text = `-${labels.join('-')}-`;
  const addresses = isDistinctive ? [domain, `${name}.co`, `${name}.com`] : [domain];
  return addresses.some((address) => text.includes(`-${address.replace(/\./g, '-')}-`));
}

/** A brand's name alone proves nothing: fans, resellers and suppliers use it too. */
function findMisusedBrand(labels: string[], isRiskySite: boolean): Brand | undefined {
  return labels.flatMap((label) =>
    findNamedBrands(label).filter(
      (brand) =>
        LURE_WORD_PATTERN.test(label.replace(brand.name, '-')) ||
        (brand.isDistinctive && (isRiskySite || WEAK_LURE_WORD_PATTERN.test(label))) ||
        containsAddress(labels, brand),
    ),
  )[0];
}

/** Finds `citytolls.com-pay.top`, whichever site the first part is the address of. */
function findEmbeddedAddress(labels: string[]): Imitation | null {
  const match = EMBEDDED_ADDRESS.exec(labels.join('.'));
  return match && { imitatedDomain: match[0], markedIndexes: [] };
}

/** Finds an imitation of another site that needs no character outside ASCII. */
export function findBrandImitation(host: string): Imitation | null {
  const { publicSuffix, domainWithoutSuffix, isPrivate, isIcann } = parse(host, {
    allowPrivateDomains: true,
    extractHostname: false,
  });
  if (publicSuffix === null || domainWithoutSuffix === null || isGenuineHost(host)) {
    return null;
  }
  const isHighRiskSuffix = HIGH_RISK_SUFFIXES.has(publicSuffix);
  // Brands own their name in more countries than a list can hold, as with `amazon.ie`.
  const isNationalSite =
    brandsByName.has(domainWithoutSuffix.replace(/-/g, '')) &&
    !isPrivate &&
    (COUNTRY_CODE.test(publicSuffix) || !isHighRiskSuffix);
  if (isNationalSite || (isIcann && RESTRICTED_SUFFIX.test(publicSuffix))) {
    return null;
  }
  const labels = host.slice(0, -publicSuffix.length - 1).split('.');
  const isRiskySite =
    isHighRiskSuffix ||
    LURE_WORD_PATTERN.test(domainWithoutSuffix) ||
    // Hosting services add numbers to their customers' names.
    (!isPrivate && SERIAL_NUMBER.test(domainWithoutSuffix));
  const brand = findMisusedBrand(labels.map(getSkeleton), isRiskySite);
  if (brand !== undefined) {
    return { imitatedDomain: brand.domain, markedIndexes: [] };
  }
  return findMisspelling(host, labels) ?? (isHighRiskSuffix ? findEmbeddedAddress(labels) : null);
}

/** Finds `https://paypal.com@example.net`, where the brand's domain is only a user name. */
export function findBrandInUserInfo({ userInfo, host }: WebAddress): Imitation | null {
  if (!userInfo.includes('.')) {
    return null;
  }
  const labels = userInfo.toLowerCase().split(/[^a-z\d]+/, MAX_USER_INFO_WORD_COUNT);
  const brand = BRANDS.find((candidate) => containsAddress(labels, candidate));
  if (brand === undefined || isHostInDomains(host, new Set([brand.domain]))) {
    return null;
  }
  return { imitatedDomain: brand.domain, markedIndexes: [] };
}
