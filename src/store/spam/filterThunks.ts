import { assessText } from './assessmentThunks';
import { logBlockedMessage } from './logThunks';
import { matchRule } from './ruleThunks';
import { selectIsChannelFiltered } from './spamSelectors';
import { selectBlockedItems } from './spamSlice';
import { DAY_MS } from '../../constants/time';
import type { PostedNotification } from '../../ports/notificationSource';
import type { IncomingSms } from '../../ports/smsGateway';
import { findContactByNumber } from '../../services/sms/trustedContact';
import { findLoggedItem, type BlockReason } from '../../services/spam/blockedItems';
import {
  containsSmsCommand,
  isEssentialNotification,
  isPersonalNotification,
  isSpamFromApp,
} from '../../services/spam/notificationPolicy';
import type { IncomingMessage } from '../../services/spam/spamRules';
import { selectIsSliceUnreadable } from '../persistence/persistenceSlice';
import { selectTrustedContacts } from '../sms/smsSelectors';
import type { AppThunk } from '../types';

interface JudgingOptions {
  /** False leaves the decision to the owner's rules. */
  usesDetection: boolean;
  regionCode?: string | null;
}

function findBlockReason(
  message: IncomingMessage,
  { usesDetection, regionCode }: JudgingOptions,
): AppThunk<Promise<BlockReason | null>> {
  return async (dispatch, getState) => {
    if (!selectIsChannelFiltered(getState(), message.channel) || containsSmsCommand(message.body)) {
      return null;
    }
    const rule = dispatch(matchRule(message, regionCode));
    if (rule !== undefined) {
      return rule.kind === 'allowedSender' ? null : { kind: rule.kind, value: rule.value };
    }
    if (!usesDetection) {
      return null;
    }
    const assessment = await dispatch(assessText(message.body));
    const { verdict, reasons, linkThreats } = assessment;
    const isSpam =
      verdict === 'spam' &&
      (message.app === null || isSpamFromApp(assessment, message.app.packageName));
    return isSpam ? { kind: 'detection', reasons, linkThreats } : null;
  };
}

/** Resolves to false also when the trusted or the saved contacts cannot be read. */
function checkIsStranger({ sender, regionCode }: IncomingSms): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { ports }) => {
    const state = getState();
    if (
      selectIsSliceUnreadable(state, 'sms') ||
      findContactByNumber(selectTrustedContacts(state), sender, regionCode)
    ) {
      return false;
    }
    return (await ports.contactDirectory?.hasContact(sender).catch(() => null)) === false;
  };
}

/** Resolves to whether `sms` is spam, and then logs it unless `isLogged`. */
export function filterSms(sms: IncomingSms, isLogged: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const { sender, body, regionCode } = sms;
    const message: IncomingMessage = { channel: 'sms', sender, body, app: null };
    const usesDetection = await dispatch(checkIsStranger(sms));
    const reason = await dispatch(findBlockReason(message, { usesDetection, regionCode }));
    if (reason !== null && !isLogged) {
      dispatch(logBlockedMessage(message, reason));
    }
    return reason !== null;
  };
}

/** Removes `notification` and logs `messages`, unless one of them must stay visible. */
export function filterNotification(
  notification: PostedNotification,
  messages: IncomingMessage[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    if (isEssentialNotification(notification)) {
      return;
    }
    const usesDetection = !notification.isFromSmsApp && !isPersonalNotification(notification);
    const blocks: { message: IncomingMessage; reason: BlockReason }[] = [];
    for (const message of messages) {
      const reason = await dispatch(findBlockReason(message, { usesDetection }));
      const loggedItem = findLoggedItem(selectBlockedItems(getState()), message);
      if (reason === null || loggedItem?.isRestored) {
        return;
      }
      // An app posts its unread messages again with each new one.
      if (!loggedItem || ports.clock.getWallTimeMs() - loggedItem.blockedAtMs >= DAY_MS) {
        blocks.push({ message, reason });
      }
    }
    for (const { message, reason } of blocks) {
      dispatch(logBlockedMessage(message, reason));
    }
    ports.notificationSource?.removeNotification(notification);
  };
}
