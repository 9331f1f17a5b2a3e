import type { Subscribe } from './subscription';

export interface AppSummary {
  packageName: string;
  label: string;
  /** Preinstalled, according to Android's flag. */
  isSystemApp: boolean;
  hasLauncherIcon: boolean;
  /** Wall time of the installation or the latest update. */
  updatedAtMs: number;
}

/** The foreground service types that allow capture in the background. */
export type ForegroundServiceType = 'camera' | 'microphone';

export interface AppService {
  className: string;
  /** The permission that a caller needs, such as `android.permission.BIND_ACCESSIBILITY_SERVICE`. */
  permission: string | null;
  /** As declared in the manifest. Android does not report which types are active. */
  foregroundServiceTypes: ForegroundServiceType[];
}

export interface InstalledApp extends AppSummary {
  versionName: string | null;
  installedAtMs: number;
  /** Null for a preinstalled app, and for most installations over USB. */
  installerPackageName: string | null;
  /** MD5, SHA-1 and SHA-256 of each signing certificate, in lowercase hex. */
  certificateDigests: string[];
  /** Full names, such as `android.permission.CAMERA`. */
  requestedPermissions: string[];
  grantedPermissions: string[];
  services: AppService[];
  /** Class names of the activities, receivers and providers. */
  componentNames: string[];
  hasDeviceAdminReceiver: boolean;
  isDeviceAdmin: boolean;
  isAccessibilityEnabled: boolean;
  hasNotificationAccess: boolean;
}

export interface PackageChange {
  type: 'added' | 'updated' | 'removed';
  packageName: string;
}

/** The apps of the current profile. Work profiles and Private Space are invisible. */
export interface PackageInventory {
  getOwnPackageName(): string;
  /** Lists every package, in no order, including Lapwing and those without a launcher icon. */
  listApps(): Promise<AppSummary[]>;
  /** Resolves to null when `packageName` is not installed. Rejects when it cannot be read. */
  getApp(packageName: string): Promise<InstalledApp | null>;
  /** Resolves to an image URI; to null when `packageName` is not installed. */
  getIconUri(packageName: string): Promise<string | null>;
  /** Reports changes only while the process runs. */
  onPackageChange: Subscribe<PackageChange>;
  /** Opens the system's page for `packageName`. */
  openAppSettings(packageName: string): Promise<void>;
  /** Opens the system's list of device admin apps. */
  openDeviceAdminSettings(): Promise<void>;
  /** Opens the system's dialog. A removal is reported through `onPackageChange`. */
  requestUninstall(packageName: string): Promise<void>;
}
