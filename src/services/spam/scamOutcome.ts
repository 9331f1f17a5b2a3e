import type { Assessment } from './scamAssessment';
import { isAdvertisingSign, isLure } from './warningSigns';

/** `unspecified`: worded like spam, with no sign that tells a scam from an advertisement. */
export const SPAM_KINDS = ['scam', 'promotion', 'unspecified'] as const;

export type SpamKind = (typeof SPAM_KINDS)[number];
export type ScamOutcome = SpamKind | 'suspicious' | 'ham';

export function getSpamKind({
  reasons,
  linkThreats,
}: Pick<Assessment, 'reasons' | 'linkThreats'>): SpamKind {
  const lures = reasons.filter(isLure);
  if (
    linkThreats.length > 0 ||
    reasons.includes('unusualLink') ||
    !lures.every(isAdvertisingSign)
  ) {
    return 'scam';
  }
  return lures.length > 0 ? 'promotion' : 'unspecified';
}

export function getScamOutcome(assessment: Assessment): ScamOutcome {
  return assessment.verdict === 'spam' ? getSpamKind(assessment) : assessment.verdict;
}
