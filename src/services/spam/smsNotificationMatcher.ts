import { toComparableText } from './spamRules';
import { MINUTE_MS } from '../../constants/time';
import type { Clock } from '../../ports/clock';

/** An SMS app can take this long to post, for example while it starts. */
export const MATCH_WINDOW_MS = 2 * MINUTE_MS;
const MAX_RECORD_COUNT = 200;
/** A shorter prefix could be the start of an unrelated message. */
const MIN_PREFIX_LENGTH = 30;
const ELLIPSIS = '...';

interface SmsRecord {
  comparableBody: string;
  isBlocked: boolean;
  receivedAtMs: number;
  /** The conversation that showed it. The same words in another conversation are another message. */
  notificationKey: string | null;
}

export interface SmsNotificationMatcher {
  recordSms(body: string, isBlocked: boolean): void;
  /** Returns whether the SMS that a notification shows as `text` was blocked; null if none is known. */
  findIsBlocked(notificationKey: string, text: string): boolean | null;
}

function isShownAs(comparableBody: string, comparableText: string): boolean {
  const isCut = comparableText.endsWith(ELLIPSIS) && comparableText.length > MIN_PREFIX_LENGTH;
  return isCut
    ? comparableBody.startsWith(comparableText.slice(0, -ELLIPSIS.length))
    : comparableBody === comparableText;
}

/** Android gives a text and its notification no common id, so they are matched by their words. */
export function createSmsNotificationMatcher(clock: Clock): SmsNotificationMatcher {
  let records: SmsRecord[] = [];

  return {
    recordSms(body, isBlocked) {
      const record = {
        comparableBody: toComparableText(body),
        isBlocked,
        receivedAtMs: clock.getMonotonicTime().elapsedMs,
        notificationKey: null,
      };
      records = [record, ...records].slice(0, MAX_RECORD_COUNT);
    },
    findIsBlocked(notificationKey, text) {
      const comparableText = toComparableText(text);
      const windowStartMs = clock.getMonotonicTime().elapsedMs - MATCH_WINDOW_MS;
      const candidates = records.filter((record) =>
        isShownAs(record.comparableBody, comparableText),
      );
      const unmatched = candidates.filter(
        (record) => record.notificationKey === null && record.receivedAtMs >= windowStartMs,
      );
      // When two senders sent the same words at once, the doubt favours showing the notification.
      const match =
        unmatched.find((record) => !record.isBlocked) ??
        unmatched[0] ??
        candidates.find((record) => record.notificationKey === notificationKey);
      if (match === undefined) {
        return null;
      }
      match.notificationKey = notificationKey;
      return match.isBlocked;
    },
  };
}
