const DECIMAL_DIGIT_PATTERN = /\p{Nd}/u;

/** Removes direction marks, zero-width characters and soft hyphens, which pasted text carries. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

/** Unicode encodes the digits of each script as a contiguous run from 0 to 9. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT_PATTERN.test(String.fromCodePoint(runStart - 1))) {
    runStart -= 1;
  }
  return String((codePoint - runStart) % 10);
}

/** Removes the differences between keyboards: width, accent composition and digit script. */
export function normalizeTypedText(text: string): string {
  return removeInvisibleCharacters(text)
    .normalize('NFKC')
    .replace(/(?![0-9])\p{Nd}/gu, toAsciiDigit)
    .trim();
}
