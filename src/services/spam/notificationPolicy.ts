import type { Assessment } from './scamAssessment';
import type { IncomingMessage } from './spamRules';
import { isAdvertisingSign } from './warningSigns';
import type { PostedNotification } from '../../ports/notificationSource';
import { BROWSERS, MESSAGING_APPS } from '../links/watchedApps';
import { parseSmsCommand } from '../sms/smsCommand';

const MAX_MISTYPED_COMMAND_WORD_COUNT = 4;
const ESSENTIAL_CATEGORIES = [
  'alarm',
  'call',
  'missed_call',
  'voicemail',
  'event',
  'reminder',
  'sys',
];
/** The system, emergency alerts, and the dialers and clocks that set no category. */
const ESSENTIAL_PACKAGE_PATTERN =
  /^(android|com\.android\.(phone|systemui)|com\.google\.android\.gms)$|\.cellbroadcast|\.(alarmclock|clockpackage|deskclock|dialer|incallui|telecom)$/;

/** Returns whether no rule and no detection may remove `notification`. */
export function isEssentialNotification(notification: PostedNotification): boolean {
  return (
    notification.isFullScreen ||
    ESSENTIAL_CATEGORIES.includes(notification.category ?? '') ||
    ESSENTIAL_PACKAGE_PATTERN.test(notification.packageName)
  );
}

/** Returns true for a chat or an email. Its sender is only a display name, and can be a contact. */
export function isPersonalNotification({
  isConversation,
  category,
  packageName,
}: PostedNotification): boolean {
  return (
    isConversation ||
    category === 'msg' ||
    category === 'email' ||
    MESSAGING_APPS.some((app) => app.packageName === packageName)
  );
}

/** Returns whether `text` quotes an SMS command or is a mistyped one, and so holds a passphrase. */
export function containsSmsCommand(text: string): boolean {
  const words = text.trim().split(/\s+/);
  const candidates = words.map((_, index) => words.slice(index, index + 3));
  if (words.length <= MAX_MISTYPED_COMMAND_WORD_COUNT) {
    candidates.push([...words.slice(0, 2), 'STOP']);
  }
  return candidates.some((candidate) => parseSmsCommand(candidate.join(' ')) !== null);
}

export function listMessages(notification: PostedNotification): IncomingMessage[] {
  const { packageName, appLabel, title, texts } = notification;
  if (notification.isFromSmsApp) {
    return texts.map((body) => ({ channel: 'sms', sender: title, body, app: null }));
  }
  // The title of a chat or an email is its sender; any other title is part of the message.
  const hasSenderTitle = isPersonalNotification(notification) && title !== '';
  return texts.map((text) => ({
    channel: 'notification',
    sender: hasSenderTitle ? title : appLabel,
    body: hasSenderTitle ? text : `${title}\n${text}`.trim(),
    app: { packageName, label: appLabel },
  }));
}

/**
 * An installed app speaks for itself, so its "Your card is blocked" is no impersonation. Such wording
 * counts only with a link to an unknown site, or from a browser, which posts for any website.
 */
export function isSpamFromApp(assessment: Assessment, packageName: string): boolean {
  return (
    assessment.hasUnknownLink ||
    assessment.linkThreats.length > 0 ||
    assessment.reasons.some((sign) => isAdvertisingSign(sign) || sign === 'prize') ||
    (BROWSERS.some((browser) => browser.packageName === packageName) &&
      !assessment.reasons.includes('spamWording'))
  );
}
