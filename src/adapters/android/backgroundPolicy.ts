import { z } from 'zod';

import type { ProtectionBinding } from '../../../modules/lapwing/src/protection';
import type { BackgroundPolicy, ExitReason } from '../../ports/backgroundPolicy';

/** By `ApplicationExitInfo` reason code. Any other code is `stoppedBySystem`. */
const EXIT_REASONS_BY_CODE: Partial<Record<number, ExitReason>> = {
  4: 'crashed', // REASON_CRASH
  5: 'crashed', // REASON_CRASH_NATIVE
  6: 'crashed', // REASON_ANR
  7: 'crashed', // REASON_INITIALIZATION_FAILURE
  8: 'permissionChanged', // REASON_PERMISSION_CHANGE
  10: 'stoppedByUser', // REASON_USER_REQUESTED
  16: 'updated', // REASON_PACKAGE_UPDATED
};

const nativeExitsSchema = z.array(z.object({ reason: z.number(), timestamp: z.number() }));

export function createBackgroundPolicy(binding: ProtectionBinding): BackgroundPolicy {
  return {
    getManufacturer: () => z.string().parse(binding.getManufacturer()),
    isBackgroundRestricted: () => z.boolean().parse(binding.isBackgroundRestricted()),
    listProcessExits: async () =>
      nativeExitsSchema.parse(await binding.listProcessExits()).map(({ reason, timestamp }) => ({
        reason: EXIT_REASONS_BY_CODE[reason] ?? 'stoppedBySystem',
        exitedAtMs: timestamp,
      })),
    restartGuardService: () => binding.restartGuardService(),
    openAutostartSettings: (componentNames) => binding.openAutostartSettings(componentNames),
    openDoNotDisturbSettings: () => binding.openDoNotDisturbSettings(),
  };
}
