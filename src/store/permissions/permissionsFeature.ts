import { refreshPermissions } from './permissionThunks';
import { foregroundChanged } from '../app/appSlice';
import type { StoreFeature } from '../types';

export const permissionsFeature: StoreFeature = {
  startListeners: async ({ dispatch, startListening }) => {
    startListening({
      predicate: (action) => foregroundChanged.match(action) && action.payload,
      effect: () => dispatch(refreshPermissions()),
    });
    await dispatch(refreshPermissions());
  },
};
