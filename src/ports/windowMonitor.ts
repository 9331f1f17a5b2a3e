import type { Subscribe } from './subscription';

export const PACKAGE_ROLES = ['app', 'essential', 'installer', 'lapwing', 'settings'] as const;

/** `essential`: the current launcher, the dialer or an emergency app. */
export type PackageRole = (typeof PACKAGE_ROLES)[number];

export const WINDOW_MODES = ['fullScreen', 'partial', 'pictureInPicture'] as const;

/** `partial`: a floating window, one side of a split screen, or a dialog. */
export type WindowMode = (typeof WINDOW_MODES)[number];

export interface AppWindow {
  packageName: string;
  role: PackageRole;
  mode: WindowMode;
  /** The activity's class; null for a dialog, and until the system has named it. */
  activityName: string | null;
  /** The protected apps whose labels the window shows. Only the installer and Settings are read. */
  namedPackageNames: string[];
  /** Whether an activity of this package is on top of Lapwing's own task, as a picker is. */
  isInLapwingTask: boolean;
}

/** Stored natively, so that a locked app is covered before JavaScript has started. */
export interface LockPolicy {
  lockedPackageNames: string[];
  protectedPackageNames: string[];
}

/** Exceptions to the policy. The device drops them at screen-off and when JavaScript ends. */
export interface WindowAccess {
  /** Locked packages that stay uncovered. */
  grantedPackageNames: string[];
  /** Packages that are covered, whether or not they are locked or granted. */
  blockedPackageNames: string[];
}

/** Android's accessibility service: the windows on screen, and the opaque cover over locked ones. */
export interface WindowMonitor {
  /**
   * Returns the application windows, topmost first. The list is empty while the screen is off, the
   * keyguard is locked, the service is disconnected or the policy is empty.
   */
  getWindows(): AppWindow[];
  /** Carries no windows, so that an event that was queued during start-up cannot be out of date. */
  onWindowsChange: Subscribe<void>;
  /** The `accessibility` permission reads as granted exactly while the service is connected. */
  onConnectionChange: Subscribe<void>;
  /** The Unlock button of a cover was pressed. */
  onUnlockRequest: Subscribe<void>;
  /** A package without an entry has the role `app`. */
  getPackageRoles(): Partial<Record<string, PackageRole>>;
  getStoredPolicy(): LockPolicy;
  storePolicy(policy: LockPolicy): void;
  /** A window whose `activityName` matches is never covered. Java must accept the same syntax. */
  storeCallActivityPattern(pattern: RegExp): void;
  applyAccess(access: WindowAccess): void;
  openLauncher(): void;
}
