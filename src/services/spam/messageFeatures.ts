import type { ParsedMessage } from './parsedMessage';
import type { WarningSign } from './warningSigns';

/** A prime. Features are hashed, so the model holds no word of its training messages. */
export const BUCKET_COUNT = 100_003;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const CHARACTER_GRAM_LENGTH = 4;
/** Added to the size of a group, so that one word cannot decide a very short message. */
const GROUP_SIZE_SMOOTHING = 16;
const TOPIC_VALUE = 0.25;
const TOPIC_PAIR_VALUE = 0.1;
const SIGN_VALUE = 0.3;
const SHAPE_VALUE = 0.25;
const PUNCTUATION_VALUE = 0.1;
const WORDS_PER_LENGTH_CLASS = 6;
const MAX_SHAPE_CLASS = 7;

/** Every bucket of a group has the same feature value. */
export interface FeatureGroup {
  buckets: number[];
  value: number;
}

function hashText(text: string, startIndex = 0, endIndex = text.length): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = startIndex; index < endIndex; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0) % BUCKET_COUNT;
}

function hashWordGrams(words: string[]): Set<number> {
  const buckets = new Set<number>();
  words.forEach((word, index) => {
    // The prefix keeps a word of four letters apart from the same character gram.
    buckets.add(hashText(`=${word}`));
    buckets.add(hashText(`${words[index - 1] ?? '^'}+${word}`));
  });
  return buckets;
}

function hashCharacterGrams(text: string): Set<number> {
  const buckets = new Set<number>();
  for (let index = 0; index + CHARACTER_GRAM_LENGTH <= text.length; index += 1) {
    buckets.add(hashText(text, index, index + CHARACTER_GRAM_LENGTH));
  }
  return buckets;
}

/** Scales a group to about unit length, so that a long message scores no higher than a short one. */
function createUnitGroup(buckets: Set<number>): FeatureGroup {
  return {
    buckets: Array.from(buckets),
    value: 1 / Math.sqrt(buckets.size + GROUP_SIZE_SMOOTHING),
  };
}

function createNamedGroup(names: string[], value: number): FeatureGroup {
  return { buckets: names.map((name) => hashText(`#${name}`)), value };
}

function listPairs(names: string[]): string[] {
  return names.flatMap((name, index) => names.slice(index + 1).map((other) => `${name}+${other}`));
}

function describeShape({ words, topics }: ParsedMessage, signs: WarningSign[]): string[] {
  const counts = {
    length: Math.floor(words.length / WORDS_PER_LENGTH_CLASS),
    values: words.filter((word) => /[\d_]/.test(word)).length,
    topics: topics.size,
    signs: signs.length,
  };
  return Object.entries(counts).map(([name, count]) => name + Math.min(count, MAX_SHAPE_CLASS));
}

export function extractFeatures(message: ParsedMessage, signs: WarningSign[]): FeatureGroup[] {
  // Only the length of a number is a feature, never its digits.
  const text = message.words
    .join(' ')
    .replace(/\d/g, '0')
    .replace(/_number/g, '00');
  const topics = Array.from(message.topics).sort();
  return [
    createUnitGroup(hashWordGrams(text.split(' '))),
    createUnitGroup(hashCharacterGrams(` ${text} `)),
    createNamedGroup(topics, TOPIC_VALUE),
    createNamedGroup(listPairs(topics), TOPIC_PAIR_VALUE),
    createNamedGroup(
      signs.map((sign) => `!${sign}`),
      SIGN_VALUE,
    ),
    createNamedGroup(describeShape(message, signs), SHAPE_VALUE),
    createNamedGroup([...new Set(message.punctuation)], PUNCTUATION_VALUE),
  ];
}
