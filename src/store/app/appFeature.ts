import { foregroundChanged } from './appSlice';
import { DIRECTORIES } from '../../constants/directories';
import type { StoreFeature } from '../types';

export const appFeature: StoreFeature = {
  startListeners: async ({ dispatch, ports }) => {
    ports.appLifecycle.onForegroundChange((isForeground) =>
      dispatch(foregroundChanged(isForeground)),
    );
    dispatch(foregroundChanged(ports.appLifecycle.isForeground()));
    await ports.privateFiles.deletePath(DIRECTORIES.staging);
  },
};
