import { isEnglishWord } from './englishWords';
import { isHostInDomains } from './host';
import brandList from '../../../signatures/brands.json';

export interface Brand {
  domain: string;
  /** The first label of `domain`, without hyphens. */
  name: string;
  /** `name` after `foldAsciiLookalikes`. */
  foldedName: string;
  /** False for a short name or a dictionary word, which unrelated sites use too. */
  isDistinctive: boolean;
}

const MIN_DISTINCTIVE_LENGTH = 4;
const ASCII_LOOKALIKES: Record<string, string> = {
  rn: 'm',
  vv: 'w',
  i: 'l',
  q: 'g',
  '0': 'o',
  '1': 'l',
  '3': 'e',
  '4': 'a',
  '5': 's',
};
const ASCII_LOOKALIKE_PATTERN = new RegExp(Object.keys(ASCII_LOOKALIKES).join('|'), 'g');

/** Gives texts that look alike, such as `paypa1` and `paypal`, the same spelling. */
export function foldAsciiLookalikes(text: string): string {
  return text.replace(ASCII_LOOKALIKE_PATTERN, (match) => ASCII_LOOKALIKES[match] ?? match);
}

const brandDomains = Object.values(brandList.domainsByCategory).flat();
const dictionaryWords = new Set(brandList.dictionaryWords);
const unrelatedWords = new Set(brandList.unrelatedWords);
const genuineDomains = new Set([...brandDomains, ...brandList.genuineDomains]);

export const BRANDS: Brand[] = brandDomains.map((domain) => {
  const name = domain.slice(0, domain.indexOf('.')).replace(/-/g, '');
  return {
    domain,
    name,
    foldedName: foldAsciiLookalikes(name),
    isDistinctive: name.length >= MIN_DISTINCTIVE_LENGTH && !dictionaryWords.has(name),
  };
});

/** Tells whether `host` belongs to a brand, or to a service that carries brands' names by design. */
export function isGenuineHost(host: string): boolean {
  return isHostInDomains(host, genuineDomains);
}

/** Tells whether `word` has a meaning of its own, so that it resembles a brand only by chance. */
export function isUnrelatedWord(word: string): boolean {
  return unrelatedWords.has(word) || isEnglishWord(word);
}
