import type { AppWindow, PackageRole, WindowMode } from '../../ports/windowMonitor';

/** What a prompt asks about and a grant opens: a locked app, or the removal of a protected app. */
export interface LockTarget {
  kind: 'app' | 'uninstall';
  packageName: string;
}

export interface VisibleTarget extends LockTarget {
  /** The owner of the window: for an uninstall screen, the installer or Settings. */
  windowPackageName: string;
  windowMode: WindowMode;
  isCallScreen: boolean;
}

/** They draw over an app without replacing it: panels, permission dialogs, the share sheet. */
const SYSTEM_UI_PACKAGE_NAMES = new Set([
  'android',
  'com.android.intentresolver',
  'com.android.permissioncontroller',
  'com.android.systemui',
  'com.google.android.permissioncontroller',
  'com.samsung.android.biometrics.app.setting',
]);

/** Class names are the same in every system language, unlike the text of a button. */
const REMOVAL_ACTIVITY_PATTERN = /Uninstall|InstalledAppDetails|DeviceAdminAdd/;

/** A messenger's call screen. Any prefix would also match a screen such as `MarginCallActivity`. */
export const CALL_ACTIVITY_PATTERN =
  /(Voip|(\.|Group|In|Incoming|Rtc|Video|Voice)Call)Activity(V\d+)?$/;

export function isSameTarget(left: LockTarget, right: LockTarget): boolean {
  return left.kind === right.kind && left.packageName === right.packageName;
}

export function includesTarget(targets: readonly LockTarget[], target: LockTarget): boolean {
  return targets.some((candidate) => isSameTarget(candidate, target));
}

export function isLockableRole(role: PackageRole): boolean {
  return role !== 'essential' && role !== 'lapwing';
}

export function isSystemUi(window: AppWindow): boolean {
  return SYSTEM_UI_PACKAGE_NAMES.has(window.packageName);
}

function isRemovalScreen({ role, activityName }: AppWindow): boolean {
  // The installer's confirmation is a dialog, which has no activity name.
  return (
    role === 'installer' ||
    (role === 'settings' && REMOVAL_ACTIVITY_PATTERN.test(activityName ?? ''))
  );
}

function createVisibleTarget(
  kind: LockTarget['kind'],
  packageName: string,
  window: AppWindow,
): VisibleTarget {
  return {
    kind,
    packageName,
    windowPackageName: window.packageName,
    windowMode: window.mode,
    isCallScreen: CALL_ACTIVITY_PATTERN.test(window.activityName ?? ''),
  };
}

export function findTargets(
  window: AppWindow,
  lockedPackageNames: ReadonlySet<string>,
): VisibleTarget[] {
  const targets: VisibleTarget[] = [];
  if (isLockableRole(window.role) && lockedPackageNames.has(window.packageName)) {
    targets.push(createVisibleTarget('app', window.packageName, window));
  }
  if (isRemovalScreen(window)) {
    for (const packageName of window.namedPackageNames) {
      targets.push(createVisibleTarget('uninstall', packageName, window));
    }
  }
  return targets;
}
