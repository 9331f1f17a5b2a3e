import { extractFeatures, type FeatureGroup } from './messageFeatures';
import { hasContactAddress, parseMessage, type ParsedMessage } from './parsedMessage';
import { isServiceMessage } from './serviceMessages';
import { getBundledModel, scoreFeatures, type SpamModel } from './spamModel';
import { findWarningSigns, isLure, type WarningSign } from './warningSigns';

export type MessageVerdict = 'spam' | 'suspicious' | 'ham';

export interface Classification {
  verdict: MessageVerdict;
  /** The most telling first. Empty exactly when the verdict is `ham`. */
  reasons: WarningSign[];
}

/** Spam scores above which a message is spam. Thresholds are chosen by cross-validation. */
const SPAM_THRESHOLDS = { lureWithAddress: -0.4, addressOnly: -0.1, lureOnly: 0, neither: 0.15 };
/** Above this notice score a message may be a real notice, so it is at most suspicious. */
const NOTICE_THRESHOLD = -0.2;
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
  const hasLure = signs.some(isLure);
  if (hasContactAddress(message)) {
    return hasLure ? SPAM_THRESHOLDS.lureWithAddress : SPAM_THRESHOLDS.addressOnly;
  }
  return hasLure ? SPAM_THRESHOLDS.lureOnly : SPAM_THRESHOLDS.neither;
}

/** A scam can add the wording of a notice, so the clearest signs override the notice score. */
function isPossibleNotice(
  model: SpamModel,
  features: FeatureGroup[],
  signs: WarningSign[],
): boolean {
  const isClearScam =
    signs.includes('prize') ||
    signs.includes('untraceablePayment') ||
    (signs.includes('unusualLink') && signs.some(isLure));
  return !isClearScam && scoreFeatures(model.notice, features) > NOTICE_THRESHOLD;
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
  const features = extractFeatures(message, signs);
  const score = scoreFeatures(model.spam, features);
  const threshold = getSpamThreshold(message, signs);
  if (score > threshold) {
    return isPossibleNotice(model, features, signs) ? 'suspicious' : 'spam';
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
