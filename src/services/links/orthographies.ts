import { getNonAsciiCharacters, isAscii } from './skeleton';

interface Orthography {
  /** The letters that the language adds to a-z. */
  letters: string;
  /** Under these, any word in `letters` is ordinary. */
  topLevelDomains: string[];
  /**
   * Sequences that the language's accented words do not contain. A language without this entry is
   * recognized only under its own `topLevelDomains`.
   */
  foreignSequences?: RegExp[];
}

const ENGLISH_DIGRAPHS = /th|sh|ph|oo|ee|ck(?![aáeéiouyý])/;
/** Where `c` is /ts/ or /dʒ/, native words write the hard sound with `k`. */
const HARD_C = /^c[aoó]|c[lrt]|co[ilmn]/;
const ROMANCE_FOREIGN_SEQUENCES = /[kw]|sh|(?<![cz])oo|ing$/;
const IBERIAN_FOREIGN_SEQUENCES = [
  ROMANCE_FOREIGN_SEQUENCES,
  /th|ph|ff|tt|ee|eé|^s[cmpt]|[^aeiouslnrzáéíóú]y/,
  /[bcfgptvx]s?$|ds$/,
  // An accent on a last syllable that is stressed anyway.
  /[áéó][lrdz]$/,
  // The same on a second last syllable, and on a word's only syllable.
  /[áéíóú][^aeiouyáéíóú]+[aeo]s?$|^[^aeiouy]*[áéó]ns$/,
];

const ORTHOGRAPHIES: Record<string, Orthography> = {
  albanian: {
    letters: 'çë',
    topLevelDomains: ['al'],
    foreignSequences: [/w|ck|ch|oo|ee|x(?!h)|[^aeëiouy]ç$/],
  },
  azerbaijani: { letters: 'çəğıöşü', topLevelDomains: ['az'] },
  catalan: { letters: 'àçèéíïòóúü·', topLevelDomains: ['ad', 'barcelona', 'cat', 'es'] },
  croatian: {
    letters: 'čćđšž',
    topLevelDomains: ['ba', 'hr', 'rs', 'si'],
    foreignSequences: [/[qwxy]|ch|ć[^aeioukn]/, ENGLISH_DIGRAPHS, HARD_C],
  },
  czech: {
    letters: 'áčďéěíňóřšťúůýž',
    topLevelDomains: ['cz'],
    foreignSequences: [
      /[qwxó]|[^bdfmnptv]ě|[ďňť][ei]|[aeou][áéí]|é[^hkmtnl]|[cfgj]ý/,
      ENGLISH_DIGRAPHS,
      HARD_C,
    ],
  },
  danish: {
    letters: 'åæéø',
    topLevelDomains: ['dk', 'fo', 'gl', 'no', 'nu'],
    foreignSequences: [/[qxz]|ck|sh$|é(?!$)/, HARD_C],
  },
  // A diaeresis starts a new syllable after a vowel, as in `italië` and `coördinatie`.
  dutch: {
    letters: 'ëïö',
    topLevelDomains: [],
    foreignSequences: [/(?:^|[^eio])ë|(?:^|[^aeou])ï|[aou]ï(?![dens])|(?<![cz]o)ö/],
  },
  estonian: {
    letters: 'äõöüšž',
    topLevelDomains: ['ee'],
    foreignSequences: [/[cqwxy]|sh|th/],
  },
  french: {
    letters: 'àâæçèéêëîïôœùûüÿ',
    topLevelDomains: ['be', 'bzh', 'ca', 'ch', 'fr', 'lu', 'nc', 'paris', 'pf', 'quebec', 're'],
    foreignSequences: [
      ROMANCE_FOREIGN_SEQUENCES,
      /[æüÿ]|ç(?![aou])|(?:^|[^aou])[ïë]|ïr|(?:^|[^o])ù|[^lj]à|^à./,
      /è(?![^aeiouy]{1,2}u?e|s)|ê(?![clmnptv])|â(?![bcglmnpt])|[îôû](?![clmnprt]|$)/,
      /é(?:x|[rz]$|n[cdgst]$|ll|tt|[^aeiou]e$)|eé/,
    ],
  },
  german: {
    letters: 'äöüß',
    topLevelDomains: ['at', 'bayern', 'berlin', 'ch', 'de', 'hamburg', 'koeln', 'li', 'lu', 'wien'],
    foreignSequences: [/^sh|[äöü]y|ä$|ey$|c[äöü]|oö|öo/],
  },
  hungarian: {
    letters: 'áéíóöőúüű',
    topLevelDomains: ['hu'],
    foreignSequences: [/[qwx]|ch|(?:^|[^glnt])y|[aeo][íú]|í[aeou]|eé/, ENGLISH_DIGRAPHS, HARD_C],
  },
  icelandic: {
    letters: 'áæðéíóöøúýþ',
    topLevelDomains: ['fo', 'is'],
    foreignSequences: [/[cqwz]|^ð/, ENGLISH_DIGRAPHS, /^[^æðöøþ]*$/],
  },
  irish: { letters: 'áéíóú', topLevelDomains: ['ie'] },
  italian: {
    letters: 'àèéìòù',
    topLevelDomains: ['ch', 'it', 'sm'],
    // The accent ends a word. Of joined words, only the frequent endings are recognized.
    foreignSequences: [ROMANCE_FOREIGN_SEQUENCES, /[jxy]|(?:[^t]à|[^f][èé]|[^i]ù|[ìò]|^[àéù])./],
  },
  latvian: {
    letters: 'āčēģīķļņšūž',
    topLevelDomains: ['lv'],
    foreignSequences: [/[qwxy]|ch/, ENGLISH_DIGRAPHS, HARD_C],
  },
  lithuanian: {
    letters: 'ąčęėįšųūž',
    topLevelDomains: ['lt'],
    foreignSequences: [/[qwx]|ch|[ąęėų][aeiou]/, ENGLISH_DIGRAPHS, HARD_C],
  },
  maltese: { letters: 'àċġħż', topLevelDomains: ['mt'] },
  maori: { letters: 'āēīōū', topLevelDomains: ['nz'] },
  polish: {
    letters: 'ąćęłńóśźż',
    topLevelDomains: ['pl'],
    foreignSequences: [
      /[qvx]|[ćńśź][aeiouy]|ł[il]|lł|^[ąęń]|[ąę][aeioumn]|ąr|ó$|ó[aeiou]/,
      ENGLISH_DIGRAPHS,
      HARD_C,
    ],
  },
  portuguese: {
    letters: 'àáâãçéêíóôõú',
    topLevelDomains: ['ao', 'br', 'mz', 'pt'],
    foreignSequences: [
      ...IBERIAN_FOREIGN_SEQUENCES,
      /à|ã(?![eos]|$)|õ(?!e)|â(?![mn])|ç(?![aáãoóõuú])|ê[^mns]|ô[^mn]/,
    ],
  },
  romanian: {
    letters: 'ăâîșşțţ',
    topLevelDomains: ['md', 'ro'],
    foreignSequences: [ROMANCE_FOREIGN_SEQUENCES, /[qy]|th|î(?![mn])|â(?![imnrt])/],
  },
  sami: { letters: 'áåäæčđŋöøšŧž', topLevelDomains: ['fi', 'no', 'se'] },
  slovak: {
    letters: 'áäčďéíĺľňóôŕšťúýž',
    topLevelDomains: ['sk'],
    foreignSequences: [
      /[qwx]|[^bmpv]ä|[ďľňť][ei]|[aeou][áéí]|[aeiou][ĺŕ]|[ĺŕ][aeiou]|^[^čďľňôšťýž]*$/,
      ENGLISH_DIGRAPHS,
      HARD_C,
    ],
  },
  spanish: {
    letters: 'áéíñóúü',
    topLevelDomains: 'ar bo cl cr cu do ec es eus gal gt hn mx ni pa pe pr py sv uy ve'.split(' '),
    foreignSequences: [...IBERIAN_FOREIGN_SEQUENCES, /ñ(?![aeiouáéíóú])|(?:^|[^g])ü/],
  },
  // Between vowels, `ñ` marks a Spanish word whatever is joined to it.
  spanishCompound: {
    letters: 'ñ',
    topLevelDomains: [],
    foreignSequences: [/[^aeiou]ñ|ñ(?![aeiou])/],
  },
  swedishAndFinnish: {
    letters: 'åäéö',
    topLevelDomains: ['ax', 'fi', 'nu', 'se'],
    foreignSequences: [/[qwz]|^sh|sh$|ey$|äye|ch[aåä]|é(?!$)/, HARD_C],
  },
  turkish: {
    letters: 'âçğıöşü',
    topLevelDomains: ['istanbul', 'tr'],
    foreignSequences: [
      /[qwx]|ch|th|ck|oo|^ğ|(?:^|[^gkl])â|[aeiou]ı|ı[eiu]|ı.e$|^[^aeıioöuü]{3}|i.ı/,
      HARD_C,
    ],
  },
  vietnamese: {
    letters: 'àáảãạăằắẳẵặâầấẩẫậđèéẻẽẹêềếểễệìíỉĩịòóỏõọôồốổỗộơờớởỡợùúủũụưừứửữựỳýỷỹỵ',
    topLevelDomains: ['vn'],
    foreignSequences: [
      /[fjwz]|cr|pp|[bdđlrsvx](?:[bcdghklmnpqrstvx]|$)|k$|oo|ee|ea|io$/,
      // Nearly every syllable has a mark, so a long run of plain letters is another language.
      /[a-z]{7}|^[a-z]{5}|[aeiouy][^aeiouy\u00e0-\u1ef9]+[aeiouy][a-z]*$/,
    ],
  },
  welsh: { letters: 'âêîôûŵŷ', topLevelDomains: ['cymru', 'wales'] },
};

function findOrthographies(label: string): Orthography[] {
  const accentedLetters = getNonAsciiCharacters(label);
  return Object.values(ORTHOGRAPHIES).filter(({ letters }) =>
    accentedLetters.every((letter) => letters.includes(letter)),
  );
}

/** Tells whether `label` uses only an alphabet of the country or city of `topLevelDomain`. */
export function isInLocalAlphabet(label: string, topLevelDomain: string): boolean {
  return findOrthographies(label).some(({ topLevelDomains }) =>
    topLevelDomains.includes(topLevelDomain),
  );
}

/** Tells whether one language has all the accented letters of `label`, in such positions. */
export function isOrdinarySpelling(label: string): boolean {
  const accentedWords = label.split(/[-\d]/).filter((word) => !isAscii(word));
  return findOrthographies(label).some(({ foreignSequences }) =>
    foreignSequences?.every((sequence) => !accentedWords.some((word) => sequence.test(word))),
  );
}
