import { hasContactAddress, type ParsedMessage } from './parsedMessage';
import type { Topic } from './topicTerms';
import type { WarningSign } from './warningSigns';

const CODE_TERM =
  '(?:code|otp|passcode|pin|tac|tan|netcode|password|codigo|codice|kode|код|码|ओटीपी|कोड)';
const CODE_VALUE = '(?:\\d{4,8}|\\d{3} \\d{3}|(?=\\S*\\d\\S*\\d)[a-z\\d]{5,8})';
const ONE_TIME_CODE_PATTERN = new RegExp(
  ` ${CODE_TERM} (?:(?:\\S+ ){0,3}|(?:\\S+ ){0,16}is )${CODE_VALUE} | ${CODE_VALUE} (?:is|as|es|est|ist|e) (?:\\S+ ){0,6}${CODE_TERM} `,
);
const ACCOUNT_REFERENCE_PATTERN =
  / (?:\d*x+\d{3,6}|(?:\*|ending|ending in|ending with|final|terminada en|terminant par) \d{3,6}|bal|(?:available|new|account) balance) /;

/** A real code or bank alert can show these signs beside a helpline number. */
const HARMLESS_SIGNS: WarningSign[] = ['urgency', 'fakeAlert', 'loan'];
/** A code can name its site, but a link with one of these topics asks for a visit. */
const BAIT_TOPICS: Topic[] = ['action', 'denial', 'parcel', 'claim', 'threat', 'fraud'];

/** "OTP to redeem your reward" names a prize, but offers no way to act on it. */
function hasUsableLure(message: ParsedMessage, signs: WarningSign[]): boolean {
  if (signs.includes('codeRequest') || (signs.includes('loan') && message.topics.has('link'))) {
    return true;
  }
  const offersResponse =
    hasContactAddress(message) || message.words.some((word) => word.startsWith('reply'));
  return offersResponse && signs.some((sign) => !HARMLESS_SIGNS.includes(sign));
}

function isOneTimeCode(text: string, { topics }: ParsedMessage): boolean {
  const hasBaitLink = topics.has('link') && BAIT_TOPICS.some((topic) => topics.has(topic));
  return topics.has('code') && !hasBaitLink && ONE_TIME_CODE_PATTERN.test(text);
}

function isBankAlert(text: string, { topics }: ParsedMessage): boolean {
  return topics.has('transaction') && !topics.has('link') && ACCOUNT_REFERENCE_PATTERN.test(text);
}

/** Returns whether `message` is a one-time code or a bank alert with no lure added to it. */
export function isServiceMessage(message: ParsedMessage, signs: WarningSign[]): boolean {
  const text = ` ${message.words.join(' ')} `;
  const isCouponCode = signs.includes('promotion') && !text.includes(' otp ');
  return (
    !hasUsableLure(message, signs) &&
    ((isOneTimeCode(text, message) && !isCouponCode) || isBankAlert(text, message))
  );
}
