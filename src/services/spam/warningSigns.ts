import type { ParsedMessage } from './parsedMessage';
import type { Topic } from './topicTerms';

/** The most telling first. `spamWording` stands for a high score that no other sign explains. */
export const WARNING_SIGNS = [
  'codeRequest',
  'relativeInNeed',
  'untraceablePayment',
  'accountThreat',
  'deliveryProblem',
  'penalty',
  'detailsRequest',
  'fakeAlert',
  'gambling',
  'prize',
  'refund',
  'easyMoney',
  'loan',
  'adult',
  'premiumRate',
  'promotion',
  'urgency',
  'unusualLink',
  'shortenedLink',
  'spamWording',
] as const;

export type WarningSign = (typeof WARNING_SIGNS)[number];

/** Honest messages show these signs too, so they only add to another. */
const SUPPORTING_SIGNS: WarningSign[] = ['urgency', 'unusualLink', 'shortenedLink', 'spamWording'];

/** Returns whether `sign` names what a message tempts or frightens its reader with. */
export function isLure(sign: WarningSign): boolean {
  return !SUPPORTING_SIGNS.includes(sign);
}

const ADVERTISING_SIGNS: WarningSign[] = ['promotion', 'gambling', 'loan', 'adult', 'premiumRate'];

export function isAdvertisingSign(sign: WarningSign): boolean {
  return ADVERTISING_SIGNS.includes(sign);
}

/** Matches "send me the code", but neither "never share this code" nor "we will send a code". */
const CODE_REQUEST_PATTERN =
  /(?<!\b(?:not|never|dont|wont|ever|will|well) (?:\S+ ){0,5})\b(?:(?:share|send|forward|give|tell|provide|read|reply with) (?:me |us |back )*(?:the|your|that) (?:\S+ ){0,2}(?:otp|pin|password|passcode|cvv|(?:verification|security|digit) code|code (?:we|you|that))\b|code (?:\S+ ){0,5}by (?:mistake|accident)|otp (?:bata|बता))/;

/** A sign is present when the message has every topic of one of its combinations. */
const TOPIC_COMBINATIONS: Partial<Record<WarningSign, Topic[][]>> = {
  relativeInNeed: [['relative', 'newNumber']],
  accountThreat: [['account', 'threat']],
  deliveryProblem: [['parcel', 'deliveryProblem']],
  penalty: [
    ['penalty', 'payment'],
    ['penalty', 'authority'],
  ],
  detailsRequest: [['verification', 'personalData']],
  fakeAlert: [
    ['denial', 'link'],
    ['denial', 'phone'],
  ],
  gambling: [
    ['gambling', 'link'],
    ['gambling', 'prize'],
  ],
  prize: [
    ['prize', 'claim'],
    ['prize', 'money'],
    ['prize', 'link'],
  ],
  refund: [
    ['refund', 'claim'],
    ['refund', 'link'],
    ['refund', 'phone'],
  ],
  easyMoney: [
    ['job', 'money'],
    ['investment', 'link'],
    ['investment', 'phone'],
  ],
  loan: [
    ['loan', 'claim'],
    ['loan', 'link'],
    ['loan', 'phone'],
  ],
  adult: [
    ['adult', 'contact'],
    ['adult', 'link'],
  ],
  premiumRate: [
    ['premiumRate', 'contact'],
    ['premiumRate', 'phone'],
    ['shortCode', 'contact'],
  ],
  untraceablePayment: [['untraceablePayment', 'request']],
  promotion: [['offer'], ['discount']],
  urgency: [['urgency']],
};

function hasSign({ words, topics, linkKinds }: ParsedMessage, sign: WarningSign): boolean {
  switch (sign) {
    case 'codeRequest':
      return (
        (topics.has('code') || topics.has('personalData')) &&
        CODE_REQUEST_PATTERN.test(words.join(' '))
      );
    case 'unusualLink':
      return linkKinds.includes('unusual');
    case 'shortenedLink':
      return linkKinds.includes('shortened');
    default:
      return (TOPIC_COMBINATIONS[sign] ?? []).some((combination) =>
        combination.every((topic) => topics.has(topic)),
      );
  }
}

export function findWarningSigns(message: ParsedMessage): WarningSign[] {
  return WARNING_SIGNS.filter((sign) => hasSign(message, sign));
}
