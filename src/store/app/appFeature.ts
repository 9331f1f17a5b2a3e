import { foregroundChanged } from './appSlice';
import { DIRECTORIES } from '../../constants/directories';
import { logError } from '../../utils/logError';
import { cancelStaleNotifications } from '../notifications/notificationThunks';
import type { StoreFeature } from '../types';

export const appFeature: StoreFeature = {
  startListeners: async ({ dispatch, ports }) => {
    ports.appLifecycle.onForegroundChange((isForeground) =>
      dispatch(foregroundChanged(isForeground)),
    );
    dispatch(foregroundChanged(ports.appLifecycle.isForeground()));
    dispatch(cancelStaleNotifications()).catch(logError);
    await ports.privateFiles.deletePath(DIRECTORIES.staging);
  },
};
