export interface TextDifference {
  /** The length of the common prefix. */
  index: number;
  added: string;
  removed: string;
}

/** Returns what remains of `text` and of `original` without their common prefix and suffix. */
export function findDifference(text: string, original: string): TextDifference {
  const maxCommonLength = Math.min(text.length, original.length);
  let index = 0;
  while (index < maxCommonLength && text[index] === original[index]) {
    index += 1;
  }
  let suffixLength = 0;
  while (
    index + suffixLength < maxCommonLength &&
    text[text.length - 1 - suffixLength] === original[original.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  return {
    index,
    added: text.slice(index, text.length - suffixLength),
    removed: original.slice(index, original.length - suffixLength),
  };
}

/** Tells whether at most one character was added, removed or replaced. */
export function isSingleEdit({ added, removed }: TextDifference): boolean {
  return added.length <= 1 && removed.length <= 1;
}

export function isTransposition({ added, removed }: TextDifference): boolean {
  return added.length === 2 && removed === `${added[1]}${added[0]}`;
}
