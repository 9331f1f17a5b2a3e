import { z } from 'zod';

import type { PermissionsBinding } from '../../../modules/lapwing/src/permissions';
import type { PermissionHandler } from '../../ports/permissions';
import { createExpoPermissionHandler } from '../common/expoPermissionHandler';

const permissionResponseSchema = z.object({ granted: z.boolean(), canAskAgain: z.boolean() });

/** An access that the owner grants on a settings page, such as the overlay or usage access. */
export interface SpecialAccess {
  /** Returns a boolean, or a promise of one. */
  isGranted: () => unknown;
  openSettings: () => Promise<void> | void;
}

/** The status is never `blocked`, because the settings page always opens. */
export function createSpecialAccessHandler(access: SpecialAccess): PermissionHandler {
  return {
    getStatus: async () => (z.boolean().parse(await access.isGranted()) ? 'granted' : 'denied'),
    requestAccess: async () => {
      await access.openSettings();
    },
  };
}

/** Granted when all of `permissionNames`, such as `android.permission.SEND_SMS`, are. */
export function createRuntimePermissionHandler(
  binding: Pick<PermissionsBinding, 'getRuntimePermissions' | 'requestRuntimePermissions'>,
  permissionNames: string[],
): PermissionHandler {
  return createExpoPermissionHandler(
    async () =>
      permissionResponseSchema.parse(await binding.getRuntimePermissions(permissionNames)),
    () => binding.requestRuntimePermissions(permissionNames),
  );
}

export function createCoreSpecialAccessHandlers(
  binding: PermissionsBinding,
): Record<'batteryExemption' | 'overlay', PermissionHandler> {
  return {
    batteryExemption: createSpecialAccessHandler({
      isGranted: () => binding.hasBatteryExemption(),
      openSettings: () => binding.openBatteryExemptionSettings(),
    }),
    overlay: createSpecialAccessHandler({
      isGranted: () => binding.canDrawOverlays(),
      openSettings: () => binding.openOverlaySettings(),
    }),
  };
}
