import { z } from 'zod';

import type { NativeEventQueue } from './eventQueue';
import { shareNativeSource } from './nativeEvents';
import type { PackagesBinding } from '../../../modules/lapwing/src/packages';
import type {
  AppService,
  InstalledApp,
  PackageChange,
  PackageInventory,
} from '../../ports/packageInventory';

/** Values of `ServiceInfo.FOREGROUND_SERVICE_TYPE_*`. */
const FOREGROUND_SERVICE_FLAGS = [
  { type: 'camera', flag: 0x40 },
  { type: 'microphone', flag: 0x80 },
] as const;

const summarySchema = z.object({
  packageName: z.string(),
  label: z.string(),
  isSystemApp: z.boolean(),
  hasLauncherIcon: z.boolean(),
  updatedAtMs: z.number(),
});

const serviceSchema = z
  .object({ className: z.string(), permission: z.string().nullable(), typeFlags: z.number() })
  .transform(({ typeFlags, ...service }): AppService => ({
    ...service,
    foregroundServiceTypes: FOREGROUND_SERVICE_FLAGS.filter(
      ({ flag }) => (typeFlags & flag) !== 0,
    ).map(({ type }) => type),
  }));

const appSchema = summarySchema
  .extend({
    versionName: z.string().nullable(),
    installedAtMs: z.number(),
    initiatingPackageName: z.string().nullable(),
    installingPackageName: z.string().nullable(),
    certificateDigests: z.array(z.string()),
    requestedPermissions: z.array(z.string()),
    grantedPermissions: z.array(z.string()),
    services: z.array(serviceSchema),
    componentNames: z.array(z.string()),
    hasDeviceAdminReceiver: z.boolean(),
    isDeviceAdmin: z.boolean(),
    isAccessibilityEnabled: z.boolean(),
    hasNotificationAccess: z.boolean(),
  })
  .transform(({ initiatingPackageName, installingPackageName, ...app }): InstalledApp => ({
    ...app,
    // An installer can name any store as `installingPackageName`; Android records the initiator.
    installerPackageName: initiatingPackageName ?? installingPackageName,
  }));

const broadcastSchema = z.object({
  action: z.enum(['android.intent.action.PACKAGE_ADDED', 'android.intent.action.PACKAGE_REMOVED']),
  packageName: z.string(),
  isReplacing: z.boolean(),
});

export function createPackageInventory(
  binding: PackagesBinding,
  eventQueue: NativeEventQueue,
): PackageInventory {
  return {
    getOwnPackageName: () => z.string().parse(binding.getOwnPackageName()),
    listApps: async () => z.array(summarySchema).parse(await binding.listPackages()),
    getApp: async (packageName) => {
      const app = await binding.getPackage(packageName);
      return app === null ? null : appSchema.parse(app);
    },
    getIconUri: async (packageName) =>
      z
        .string()
        .nullable()
        .parse(await binding.getIconUri(packageName)),
    onPackageChange: shareNativeSource<PackageChange>({
      subscribe: (emit) =>
        eventQueue.subscribeToQueuedEvent('packageChanged', broadcastSchema, (broadcast) => {
          const { action, packageName, isReplacing } = broadcast;
          // An update is broadcast as a removal followed by an addition.
          if (action === 'android.intent.action.PACKAGE_ADDED') {
            emit({ type: isReplacing ? 'updated' : 'added', packageName });
          } else if (!isReplacing) {
            emit({ type: 'removed', packageName });
          }
        }),
      start: () => binding.startPackageReceiver(),
      stop: () => binding.stopPackageReceiver(),
    }),
    openAppSettings: (packageName) => binding.openAppSettings(packageName),
    openDeviceAdminSettings: () => binding.openDeviceAdminSettings(),
    requestUninstall: (packageName) => binding.requestUninstall(packageName),
  };
}
