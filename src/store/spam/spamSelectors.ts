import { selectSpamSettings } from './spamSlice';
import type { PermissionKind } from '../../ports/permissions';
import { SPAM_CHANNELS, type SpamChannel } from '../../services/spam/spamRules';
import { selectIsPermissionGranted } from '../permissions/permissionsSlice';
import { selectIsSliceUnreadable } from '../persistence/persistenceSlice';
import type { RootState } from '../types';

/** In the order of asking: the last one leaves the app for a settings page. */
export const CHANNEL_PERMISSIONS: Record<SpamChannel, PermissionKind[]> = {
  sms: ['sms', 'contacts', 'notificationAccess'],
  notification: ['notificationAccess'],
};

/** `rulesOnly`: without contacts access, built-in detection cannot spare a saved contact. */
export type FilterStatus = 'paused' | 'rulesOnly' | 'on' | 'off';

/** The filter would then ignore the owner's allowed senders, or remove messages without a record. */
export function selectIsSpamStorageUnreadable(state: RootState): boolean {
  return (
    selectIsSliceUnreadable(state, 'spamSettings') || selectIsSliceUnreadable(state, 'spamLog')
  );
}

export function selectChannelStatus(state: RootState, channel: SpamChannel): FilterStatus {
  if (!selectSpamSettings(state).enabledChannels[channel]) {
    return 'off';
  }
  const missingKinds = CHANNEL_PERMISSIONS[channel].filter(
    (kind) => !selectIsPermissionGranted(state, kind),
  );
  if (missingKinds.some((kind) => kind !== 'contacts') || selectIsSpamStorageUnreadable(state)) {
    return 'paused';
  }
  return missingKinds.length > 0 ? 'rulesOnly' : 'on';
}

export function selectIsChannelFiltered(state: RootState, channel: SpamChannel): boolean {
  const status = selectChannelStatus(state, channel);
  return status === 'on' || status === 'rulesOnly';
}

/** Returns the weakest status among the channels that are turned on. */
export function selectFilterStatus(state: RootState): FilterStatus {
  const statuses = SPAM_CHANNELS.map((channel) => selectChannelStatus(state, channel));
  return (
    (['paused', 'rulesOnly', 'on'] as const).find((status) => statuses.includes(status)) ?? 'off'
  );
}
