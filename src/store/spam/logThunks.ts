import { itemBlocked, itemRestored } from './spamSlice';
import { i18n } from '../../i18n';
import {
  createBlockedItem,
  getBlockCause,
  type BlockedItem,
  type BlockReason,
} from '../../services/spam/blockedItems';
import type { IncomingMessage } from '../../services/spam/spamRules';
import { logEvent } from '../events/eventThunks';
import { notifyOwner } from '../notifications/notificationThunks';
import type { AppThunk } from '../types';

export function logBlockedMessage(message: IncomingMessage, reason: BlockReason): AppThunk {
  return (dispatch, _getState, { ports }) => {
    const id = ports.cryptography.createUuid();
    const blockedAtMs = ports.clock.getWallTimeMs();
    dispatch(itemBlocked(createBlockedItem(message, { id, reason, blockedAtMs })));
    dispatch(
      logEvent(
        'spam',
        { kind: 'spamBlocked', channel: message.channel, cause: getBlockCause(reason) },
        id,
      ),
    );
  };
}

/** Android cannot bring a notification back, so this posts a copy. Resolves to whether it shows. */
export function restoreItem({ id, sender, body }: BlockedItem): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    // A refused notification logs its title, so the sender goes into the body.
    const text = sender === '' ? body : i18n.t('spam.restore.notificationBody', { sender, body });
    const notificationId = await dispatch(
      notifyOwner(i18n.t('spam.restore.notificationTitle'), text),
    );
    if (notificationId !== null) {
      dispatch(itemRestored(id));
    }
    return notificationId !== null;
  };
}
