import { CHANNEL_PERMISSIONS } from './spamSelectors';
import { channelToggled } from './spamSlice';
import type { SpamChannel } from '../../services/spam/spamRules';
import { requestPermission } from '../permissions/permissionThunks';
import type { AppThunk } from '../types';

/** Turns `channel` on, and asks for its permissions until one is not granted at once. */
export function enableChannel(channel: SpamChannel): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(channelToggled({ channel, isEnabled: true }));
    for (const kind of CHANNEL_PERMISSIONS[channel]) {
      if (!(await dispatch(requestPermission(kind)))) {
        return;
      }
    }
  };
}
