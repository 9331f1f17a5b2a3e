import { extractFeatures } from './messageFeatures';
import { parseMessage, type ParsedMessage } from './parsedMessage';
import { isRoutineNotice, isServiceMessage } from './serviceMessages';
import { getBundledModel, scoreFeatures, type SpamModel } from './spamModel';
import { findWarningSigns, isLure, type WarningSign } from './warningSigns';

export type MessageVerdict = 'spam' | 'suspicious' | 'ham';

export interface Classification {
  verdict: MessageVerdict;
  /** The most telling first. Empty exactly when the verdict is `ham`. */
  reasons: WarningSign[];
}

/** Scores above which a message is spam, chosen by cross-validation on the training part. */
const SPAM_THRESHOLDS = {
  lureWithContact: -0.5,
  /** Real delivery and booking notices share most of their wording with the scams that copy them. */
  routineNotice: 0.7,
  other: 0.1,
};
/** A message this far below its spam threshold is still suspicious. */
const SUSPICIOUS_MARGIN = 0.4;
/** These can hide in the wording of a personal message or a code, so they warn at any score. */
const DECISIVE_SIGNS: WarningSign[] = [
  'codeRequest',
  'relativeInNeed',
  'untraceablePayment',
  'unusualLink',
];

/** False for a lone link or number, which gives the model nothing to judge. */
function hasWording({ words }: ParsedMessage): boolean {
  return words.some((word) => !/^(?:_|\d+$)/.test(word));
}

function getSpamThreshold(message: ParsedMessage, signs: WarningSign[]): number {
  const { topics } = message;
  if (signs.some(isLure) && (topics.has('link') || topics.has('phone'))) {
    return SPAM_THRESHOLDS.lureWithContact;
  }
  return isRoutineNotice(message, signs) ? SPAM_THRESHOLDS.routineNotice : SPAM_THRESHOLDS.other;
}

function getVerdict(
  model: SpamModel,
  message: ParsedMessage,
  signs: WarningSign[],
): MessageVerdict {
  if (isServiceMessage(message, signs)) {
    // A forged alert differs from a real one only in the number that it asks the reader to call.
    return signs.some(isLure) ? 'suspicious' : 'ham';
  }
  if (!hasWording(message)) {
    return signs.length > 0 ? 'suspicious' : 'ham';
  }
  const score = scoreFeatures(model, extractFeatures(message, signs));
  const threshold = getSpamThreshold(message, signs);
  if (score > threshold) {
    return 'spam';
  }
  const hasDecisiveSign = signs.some((sign) => DECISIVE_SIGNS.includes(sign));
  return hasDecisiveSign || score > threshold - SUSPICIOUS_MARGIN ? 'suspicious' : 'ham';
}

export function classifyWithModel(model: SpamModel, body: string): Classification {
  const message = parseMessage(body);
  const signs = findWarningSigns(message);
  const verdict = getVerdict(model, message, signs);
  if (verdict === 'ham') {
    return { verdict, reasons: [] };
  }
  const isExplained = signs.some(isLure) || !hasWording(message);
  return { verdict, reasons: isExplained ? signs : [...signs, 'spamWording'] };
}

/** Never throws. A one-time code or a bank alert without a lure is never `spam`. */
export function classifyMessage(body: string): Classification {
  return classifyWithModel(getBundledModel(), body);
}
