import { isDeepStrictEqual } from 'node:util';

import { i18n } from '../../src/i18n';
import { en } from '../../src/i18n/en';
import { hi } from '../../src/i18n/hi';

const PLACEHOLDER_PATTERN = /{{.*?}}/g;
const SMS_KEYWORD_PATTERN = /\b(OK )?(SEC|ALARM|LOCK|STOP)\b/g;

function flattenStrings(strings: object, keyPrefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenStrings(value, `${keyPrefix}${key}.`),
  );
}

const englishByKey = Object.fromEntries(flattenStrings(en));
const hindiByKey = Object.fromEntries(flattenStrings(hi));
const keys = Object.keys(englishByKey);

function findMatches(text: string, pattern: RegExp) {
  return [...(text.match(pattern) ?? [])].sort();
}

function hasSameMatches(hindiKey: string, englishKey: string, pattern: RegExp) {
  return isDeepStrictEqual(
    findMatches(hindiByKey[hindiKey], pattern),
    findMatches(englishByKey[englishKey], pattern),
  );
}

it('keeps the placeholders of each English string', () => {
  // Where English spells out "one", Hindi takes `count` as the English `_other` form does.
  const mismatchedKeys = keys.filter(
    (key) =>
      !hasSameMatches(key, key, PLACEHOLDER_PATTERN) &&
      !hasSameMatches(key, key.replace(/_one$/, '_other'), PLACEHOLDER_PATTERN),
  );

  expect(mismatchedKeys).toEqual([]);
});

it.each([
  ['SMS keywords', SMS_KEYWORD_PATTERN],
  ['numbers', /\d+/g],
])('keeps the %s of each English string', (_description, pattern) => {
  expect(keys.filter((key) => !hasSameMatches(key, key, pattern))).toEqual([]);
});

it('leaves only names untranslated', () => {
  const latinTexts = Object.values(hindiByKey)
    .map((text) => text.replace(PLACEHOLDER_PATTERN, ''))
    .filter((text) => /[a-z]/.test(text) && !/\p{Script=Devanagari}/u.test(text));

  expect(latinTexts.sort()).toEqual(['Enhanced Open', 'Lapwing', 'example.com']);
});

it.each([
  [0, 'कोई अलार्म चालू नहीं'],
  [1, '1 अलार्म चालू'],
])('describes %i armed alarms as "%s"', (count, expected) => {
  expect(i18n.t('alarms.armedCount', { count, lng: 'hi' })).toBe(expected);
});

it.each([
  [0, '0 घटना'],
  [1, '1 घटना'],
  [2, '2 घटनाएँ'],
])('pluralizes %i events as "%s"', (count, expected) => {
  expect(i18n.t('events.count', { count, lng: 'hi' })).toBe(expected);
});
