/** Latin, Greek and Cyrillic accents. The vowel signs of Indic scripts lie outside this block. */
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s'’.:-]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes case, accents, spaces and the punctuation that people leave out of an app's name. */
function normalizeLabel(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(SEPARATORS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns a function that finds the apps whose label contains each word of a query. */
export function createAppSearch<App extends { label: string }>(
  apps: readonly App[],
): (query: string) => App[] {
  const entries = apps.map((app) => ({ app, normalizedLabel: normalizeLabel(app.label) }));
  return (query) => {
    let matches = entries;
    for (const word of query.split(/\s+/).map(normalizeLabel)) {
      matches = matches.filter(({ normalizedLabel }) => normalizedLabel.includes(word));
    }
    return matches.map(({ app }) => app);
  };
}
