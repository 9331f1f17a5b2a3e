import { type Brand, BRANDS, foldAsciiLookalikes, isGenuineHost } from './brands';
import { hasAccentedEnglishWord } from './englishWords';
import type { Imitation } from './linkThreat';
import { isInLocalAlphabet, isOrdinarySpelling } from './orthographies';
import { getSkeleton, getStrictSkeleton, isAscii } from './skeleton';
import { findDifference, isSingleEdit, isTransposition } from './textDifference';

/** Shorter names occur inside, or one letter away from, ordinary words. */
const MIN_INEXACT_BRAND_LENGTH = 6;
const LATIN_LETTER = /\p{Script=Latin}/u;
/** UTS #39 lets a name combine Latin with other scripts, but not any two of these. */
const CONFUSABLE_SCRIPTS = [
  LATIN_LETTER,
  /\p{Script=Cyrillic}/u,
  /\p{Script=Greek}/u,
  /\p{Script=Armenian}/u,
  /\p{Script=Cherokee}/u,
];
const LATIN_SKELETON = /^[a-z\d_-]+$/;
const LATIN_WORD_SKELETON = /^[a-z-]{4,}\d*$/;
/** Characters that pass for the punctuation of a URL. */
const PUNCTUATION_LOOKALIKE = /[\u01c3\u02d0\u2010-\u2015\u2027\u2044\u2212\u2215\u2571\u29f8]/;
/** Countries that write in Cyrillic, Greek, Armenian, Georgian or Hebrew. */
const NON_LATIN_TOP_LEVEL_DOMAINS = new Set(
  'am bg by cy ge gr il kg kz mk mn moscow rs ru su tj ua uz'.split(' '),
);
/** English endings of money services, whose names have no accents. */
const FINANCE_TOP_LEVEL_DOMAINS = new Set(
  'cash exchange finance financial markets money network'.split(' '),
);
/** These registries reserve every accented spelling of a name for the holder of that name. */
const BUNDLING_TOP_LEVEL_DOMAINS = new Set(['br', 'ca']);

function hasMixedScripts(word: string): boolean {
  return CONFUSABLE_SCRIPTS.filter((script) => script.test(word)).length > 1;
}

function isWithinOneEdit(text: string, original: string): boolean {
  if (Math.abs(text.length - original.length) > 1) {
    return false;
  }
  const difference = findDifference(text, original);
  return isSingleEdit(difference) || isTransposition(difference);
}

/** Finds the brand that `label`, or one of its non-ASCII words, is made to look like. */
function findExactBrand(label: string): Brand | undefined {
  const foldedWords = [label.replace(/-/g, ''), ...label.split('-')]
    .filter((word) => !isAscii(word))
    .map((word) => foldAsciiLookalikes(getSkeleton(word)));
  return BRANDS.find(({ foldedName, isDistinctive }) =>
    isDistinctive ? foldedWords.includes(foldedName) : foldedWords[0] === foldedName,
  );
}

/** Finds a brand whose name is part of `label`, or one edit away from it. */
function findInexactBrand(label: string): Brand | undefined {
  const foldedLabel = foldAsciiLookalikes(getSkeleton(label));
  return BRANDS.find(
    ({ name, foldedName, isDistinctive }) =>
      name.length >= MIN_INEXACT_BRAND_LENGTH &&
      (foldedLabel.includes(foldedName) || isWithinOneEdit(foldedLabel, foldedName)) &&
      (isDistinctive || !label.includes(name)),
  );
}

function isLocalName(label: string, topLevelDomain: string): boolean {
  return LATIN_LETTER.test(label)
    ? isInLocalAlphabet(label, topLevelDomain)
    : !isAscii(topLevelDomain) || NON_LATIN_TOP_LEVEL_DOMAINS.has(topLevelDomain);
}

function isReservedForBrand(displayHost: string, topLevelDomain: string): boolean {
  return (
    BUNDLING_TOP_LEVEL_DOMAINS.has(topLevelDomain) &&
    isInLocalAlphabet(displayHost, topLevelDomain) &&
    isGenuineHost(getSkeleton(displayHost))
  );
}

function findImitatedBrand(label: string, topLevelDomain: string): Brand | undefined {
  if (!isAscii(topLevelDomain) || !LATIN_SKELETON.test(getSkeleton(label))) {
    return undefined;
  }
  const brand = findExactBrand(label);
  if (isLocalName(label, topLevelDomain)) {
    return brand?.isDistinctive ? brand : undefined;
  }
  return brand ?? findInexactBrand(label);
}

/** Tells whether `label` passes for an ASCII name, whichever site that name belongs to. */
function isDeceptiveLabel(label: string, topLevelDomain: string): boolean {
  if (label.split('-').some(hasMixedScripts) || PUNCTUATION_LOOKALIKE.test(label)) {
    return true;
  }
  if (isLocalName(label, topLevelDomain)) {
    return false;
  }
  if (!LATIN_LETTER.test(label)) {
    return LATIN_WORD_SKELETON.test(getStrictSkeleton(label));
  }
  if (!LATIN_SKELETON.test(getSkeleton(label))) {
    return false;
  }
  return (
    FINANCE_TOP_LEVEL_DOMAINS.has(topLevelDomain) ||
    !isOrdinarySpelling(label) ||
    hasAccentedEnglishWord(label)
  );
}

/** Returns the ASCII name that `labels` pass for, if there is one. */
function getApparentDomain(labels: string[]): string | null {
  const skeletons = labels.map(getSkeleton);
  return skeletons.every((skeleton) => LATIN_SKELETON.test(skeleton)) ? skeletons.join('.') : null;
}

function findMarkedIndexes(labels: string[], deceptiveLabel: string): number[] {
  const isMarked = labels.flatMap((label) =>
    Array.from(`${label}.`, (character) => label === deceptiveLabel && !isAscii(character)),
  );
  return [...isMarked.keys()].filter((index) => isMarked[index]);
}

/** Finds non-ASCII characters that disguise a decoded host. An ordinary word in any script passes. */
export function findHomograph(displayHost: string): Imitation | null {
  const labels = displayHost.split('.');
  const topLevelDomain = labels.pop() ?? '';
  if (isReservedForBrand(displayHost, topLevelDomain)) {
    return null;
  }
  for (const label of labels.filter((candidate) => !isAscii(candidate))) {
    const brand = findImitatedBrand(label, topLevelDomain);
    if (brand !== undefined || isDeceptiveLabel(label, topLevelDomain)) {
      return {
        imitatedDomain:
          brand?.domain ??
          getApparentDomain([...labels.slice(labels.indexOf(label)), topLevelDomain]),
        markedIndexes: findMarkedIndexes(labels, label),
      };
    }
  }
  return null;
}
