import { z } from 'zod';

import type { NativeEventQueue } from './eventQueue';
import type { AccessibilityBinding } from '../../../modules/lapwing/src/accessibility';
import type { Subscribe } from '../../ports/subscription';
import { PACKAGE_ROLES, WINDOW_MODES, type WindowMonitor } from '../../ports/windowMonitor';

const roleSchema = z.enum(PACKAGE_ROLES);
const rolesSchema = z.record(z.string(), roleSchema);

export const windowsSchema = z.array(
  z.object({
    packageName: z.string(),
    role: roleSchema,
    mode: z.enum(WINDOW_MODES),
    activityName: z.string().nullable(),
    namedPackageNames: z.array(z.string()),
    isInLapwingTask: z.boolean(),
  }),
);

const policySchema = z.object({
  lockedPackageNames: z.array(z.string()),
  protectedPackageNames: z.array(z.string()),
});

export function createWindowMonitor(
  binding: AccessibilityBinding,
  eventQueue: NativeEventQueue,
): WindowMonitor {
  function createSubscription(eventType: string): Subscribe<void> {
    return (handler) => eventQueue.subscribeToQueuedEvent(eventType, z.unknown(), () => handler());
  }

  return {
    getWindows: () => windowsSchema.parse(binding.getWindows()),
    onWindowsChange: createSubscription('windowsChanged'),
    onConnectionChange: createSubscription('accessibilityConnectionChanged'),
    onUnlockRequest: createSubscription('coverUnlockRequested'),
    getPackageRoles: () => rolesSchema.parse(binding.getPackageRoles()),
    getStoredPolicy: () => policySchema.parse(binding.getStoredPolicy()),
    storePolicy: (policy) =>
      binding.storePolicy(policy.lockedPackageNames, policy.protectedPackageNames),
    storeCallActivityPattern: (pattern) => binding.storeCallActivityPattern(pattern.source),
    applyAccess: (access) =>
      binding.applyAccess(access.grantedPackageNames, access.blockedPackageNames),
    openLauncher: () => binding.openLauncher(),
  };
}
