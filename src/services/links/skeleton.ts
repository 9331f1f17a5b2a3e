import unhomoglyph from 'unhomoglyph';

const NON_ASCII_CHARACTERS = /[^ -~]/gu;
const COMBINING_MARKS_AND_JOINERS = /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff]|\u200c|\u200d/g;

/** Letters that pass for Latin ones in an address bar, although UTS #39 does not list them so. */
const SIMILAR_LETTERS: Record<string, string> = {
  a: 'ᴀ',
  b: 'вьъβʙƀ',
  c: 'ςƈ',
  d: 'ðƌԃᴅ',
  e: 'єэεəǝɛᴇ',
  g: 'ɢԍ',
  h: 'нʜ',
  k: 'кκĸᴋ',
  l: 'ʟ',
  m: 'мᴍ',
  n: 'пиηπŋɴ',
  p: 'þᴘ',
  r: 'ʀ',
  t: 'тτᴛ',
  u: 'μц',
  w: 'шщω',
  x: 'χ',
};
const latinLettersBySimilarLetter = new Map(
  Object.entries(SIMILAR_LETTERS).flatMap(([latinLetter, letters]) =>
    Array.from(letters, (letter) => [letter, latinLetter] as const),
  ),
);

function removeMarks(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS_AND_JOINERS, '');
}

/** `unhomoglyph` tries thousands of alternatives for each character, which is slow on Hermes. */
const skeletonsByCharacter = new Map<string, string>();

function getCharacterSkeleton(character: string): string {
  const skeleton =
    skeletonsByCharacter.get(character) ??
    removeMarks(removeMarks(character).replace(NON_ASCII_CHARACTERS, unhomoglyph)).toLowerCase();
  skeletonsByCharacter.set(character, skeleton);
  return skeleton;
}

/** Returns the UTS #39 skeleton of the non-ASCII characters, in lower case and without accents. */
export function getStrictSkeleton(text: string): string {
  return text.replace(NON_ASCII_CHARACTERS, getCharacterSkeleton);
}

/** Returns what a hurried reader takes `text` for. */
export function getSkeleton(text: string): string {
  return text.replace(
    NON_ASCII_CHARACTERS,
    (character) =>
      latinLettersBySimilarLetter.get(removeMarks(character)) ?? getCharacterSkeleton(character),
  );
}

export function getNonAsciiCharacters(text: string): string[] {
  return text.match(NON_ASCII_CHARACTERS) ?? [];
}

export function isAscii(text: string): boolean {
  return getNonAsciiCharacters(text).length === 0;
}
