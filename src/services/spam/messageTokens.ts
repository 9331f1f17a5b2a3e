import { MAX_CLASSIFIED_LENGTH } from './messageLimits';
import { getLinkKind, replaceLinks, type LinkKind } from './messageLinks';
import { normalizeTypedText } from '../sms/typedText';

const STEM_LENGTH = 6;

const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const CURRENCY =
  '[$£€₹₦₱¥]|\\b(?:rs\\.?|inr|usd|gbp|eur|aed|sgd|php|ngn|ksh|zar|aud|rm|rp|r(?=\\d))|रु\\.?';
const AMOUNT = '\\d[\\d,.]{0,15}';
/** Scam reports redact these as `<DATE_TIME>`, so as words they would count as evidence of ham. */
const DATE_WORD_PATTERN =
  /\b(?:today|tonight|tomorrow|yesterday|(?:mon|tues|wednes|thurs|fri|satur|sun)day|\d{1,3} ?(?:minute|hour|hr|day|week|month)s?)\b/g;

/**
 * Each class of values becomes one token, so that no address or number is a feature. A redaction
 * marker, as in shared scam reports, becomes the token of the value that it stands for.
 */
const VALUE_CLASSES: [pattern: RegExp, token: string][] = [
  [/<(?:url|ip_address)>/g, ' _link '],
  [/<(?:named_entity|location|nrp)>/g, ' '],
  [/<email_address>|\b@[a-z0-9-]{1,63}\.[a-z.]{2,24}/g, ' _email '],
  [/\dp(?:pm)?\b|\/ ?(?:min|msg|wk|txt|sms)/g, ' _rate '],
  [
    new RegExp(`(?:${CURRENCY}) ?${AMOUNT}|${AMOUNT} ?(?:[$£€]|(?:rs|inr|usd|gbp|eur)\\b)`, 'g'),
    ' _money ',
  ],
  [/<date_time>|\b\d\d?(?:[:/]\d\d?(?:[:/]\d{2,4})?|-\w{2,3}-\d{2,4})\b/g, ' _number '],
  [DATE_WORD_PATTERN, ' _number '],
  // British premium-rate numbers.
  [/08(?:7[01]|4[45])(?:[ .-]?\d){7}/g, ' _rate _phone '],
  [/<phone_number>|\d(?:[ ()-]{0,2}\d){8,13}/g, ' _phone '],
  [/\bto:? \d{5,6}\b/g, ' to _shortcode '],
  [/<(?:#|decimal|time|[a-z]+_[a-z_]+)>/g, ' _number '],
];
/** Chinese and Japanese have no spaces, so each of their characters is a word. */
const WORD_PATTERN = /_[a-z]+|[a-z0-9\u00df-\u0963\u0966-\u1fff]+|[\u3040-\u9fff%!?*&]/g;
const PUNCTUATION_PATTERN = /[!-/:-@[-^{-~]{1,3}/g;

export interface TokenizedMessage {
  /** Lowercase words and value classes, such as `_money`. An official link is `_site`. */
  words: string[];
  linkKinds: LinkKind[];
  /** Runs of ASCII punctuation outside links and values. */
  punctuation: string[];
}

/** Removes differences of case, accent and letter style, and invisible characters. */
export function foldText(text: string): string {
  return normalizeTypedText(text).normalize('NFD').replace(ACCENT_PATTERN, '').toLowerCase();
}

/** Truncation stems every language that inflects by suffix. */
export function getStem(word: string): string {
  return word.slice(0, STEM_LENGTH);
}

export function tokenizeMessage(body: string): TokenizedMessage {
  const linkKinds: LinkKind[] = [];
  // Padding is removed first, so that it cannot push the message past the limit.
  const foldedText = foldText(body).replace(/\s+/g, ' ').slice(0, MAX_CLASSIFIED_LENGTH);
  let text = replaceLinks(foldedText, (link) => {
    const kind = getLinkKind(link);
    linkKinds.push(kind);
    return kind === 'official' ? ' _site ' : ' _link ';
  });
  for (const [pattern, token] of VALUE_CLASSES) {
    text = text.replace(pattern, token);
  }
  return {
    words: text.replace(/['’]/g, '').match(WORD_PATTERN) ?? [],
    linkKinds,
    punctuation: text.match(PUNCTUATION_PATTERN) ?? [],
  };
}
