import type { PermissionResponse } from 'expo';

import type { PermissionHandler } from '../../ports/permissions';

/** Adapts the pair of permission functions that each Expo library exports. */
export function createExpoPermissionHandler(
  getPermission: () => Promise<Pick<PermissionResponse, 'granted' | 'canAskAgain'>>,
  requestPermission: () => Promise<unknown>,
): PermissionHandler {
  return {
    getStatus: async () => {
      const { granted, canAskAgain } = await getPermission();
      if (granted) {
        return 'granted';
      }
      return canAskAgain ? 'denied' : 'blocked';
    },
    requestAccess: async () => {
      await requestPermission();
    },
  };
}
