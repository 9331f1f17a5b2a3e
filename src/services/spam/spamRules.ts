import { z } from 'zod';

import { isSamePhoneNumber, normalizePhoneNumber } from '../sms/phoneNumber';
import { normalizeTypedText } from '../sms/typedText';

export const MAX_RULE_COUNT = 500;
export const MAX_RULE_LENGTH = 100;
export const SPAM_CHANNELS = ['sms', 'notification'] as const;
export const RULE_KINDS = ['keyword', 'sender', 'allowedSender'] as const;
export const RULE_CHANNELS = ['both', ...SPAM_CHANNELS] as const;

/** Indian carriers add a varying route prefix and a category suffix to a business's sender name. */
const ROUTED_SENDER_PATTERN = /^[a-z]{2}-([a-z0-9]{6})(?:-[gpst])?$/;

export const spamRuleSchema = z.object({
  id: z.string(),
  kind: z.enum(RULE_KINDS),
  value: z.string(),
  channel: z.enum(RULE_CHANNELS),
});

export type SpamChannel = (typeof SPAM_CHANNELS)[number];
export type SpamRule = z.infer<typeof spamRuleSchema>;
export type RuleInput = Omit<SpamRule, 'id'>;
export type RuleRefusal = 'blank' | 'tooLong' | 'duplicate' | 'full';

/** One text, or one message of a notification. */
export interface IncomingMessage {
  channel: SpamChannel;
  /** A number, a sender name, the title of a chat, or the name of an app. */
  sender: string;
  body: string;
  /** The app that posted it; null for a text. */
  app: { packageName: string; label: string } | null;
}

/** Removes differences of case, spacing and letter width. */
export function toComparableText(text: string): string {
  return normalizeTypedText(text)
    .replace(/\s+/g, ' ')
    .replace(/’/g, "'")
    .toUpperCase()
    .toLowerCase();
}

function isSameSender(left: string, right: string, regionCode: string | null): boolean {
  const leftE164 = normalizePhoneNumber(left, regionCode);
  const rightE164 = leftE164 && normalizePhoneNumber(right, regionCode);
  if (leftE164 && rightE164) {
    return isSamePhoneNumber(leftE164, rightE164);
  }
  const [leftName, rightName] = [left, right].map((sender) =>
    toComparableText(sender)
      .replace(ROUTED_SENDER_PATTERN, '$1')
      .replace(/[ -](?=\d)/g, ''),
  );
  return leftName === rightName;
}

/** Returns the rule that decides about `message`. An allowed sender wins over every other rule. */
export function findMatchingRule(
  rules: readonly SpamRule[],
  { channel, sender, body, app }: IncomingMessage,
  regionCode: string | null,
): SpamRule | undefined {
  const comparableBody = toComparableText(body);
  const senders = app ? [sender, app.label, app.packageName] : [sender];
  const matches = rules
    .filter((rule) => rule.channel === 'both' || rule.channel === channel)
    .filter(({ kind, value }) =>
      kind === 'keyword'
        ? comparableBody.includes(toComparableText(value))
        : senders.some((candidate) => isSameSender(value, candidate, regionCode)),
    );
  return matches.find(({ kind }) => kind === 'allowedSender') ?? matches[0];
}

/** Returns whether `rule` concerns every message that `other` concerns. */
function coversRule(rule: RuleInput, other: RuleInput, regionCode: string | null): boolean {
  if (rule.channel !== 'both' && rule.channel !== other.channel) {
    return false;
  }
  if (rule.kind === 'keyword' || other.kind === 'keyword') {
    return (
      rule.kind === other.kind && toComparableText(rule.value) === toComparableText(other.value)
    );
  }
  return isSameSender(rule.value, other.value, regionCode);
}

/** Returns `rules` with `rule` first. It replaces what earlier rules said about the same messages. */
export function insertRule(
  rules: readonly SpamRule[],
  rule: SpamRule,
  regionCode: string | null,
): SpamRule[] | RuleRefusal {
  if (toComparableText(rule.value) === '') {
    return 'blank';
  }
  if (rule.value.length > MAX_RULE_LENGTH) {
    return 'tooLong';
  }
  if (rules.some((other) => other.kind === rule.kind && coversRule(other, rule, regionCode))) {
    return 'duplicate';
  }
  const otherChannel = rule.channel === 'sms' ? 'notification' : 'sms';
  const keptRules = rules
    .filter((other) => !coversRule(rule, other, regionCode))
    .map((other): SpamRule =>
      coversRule(other, rule, regionCode) ? { ...other, channel: otherChannel } : other,
    );
  return keptRules.length >= MAX_RULE_COUNT ? 'full' : [rule, ...keptRules];
}
