import type { CoreFakes } from './coreFakes';
import { OWN_PACKAGE_NAME } from './fakePackageInventory';
import type {
  AppWindow,
  LockPolicy,
  PackageRole,
  WindowAccess,
  WindowMonitor,
} from '../../src/ports/windowMonitor';
import { createEmitter, type Emitter } from '../../src/utils/emitter';

export const SYSTEM_PACKAGES = {
  dialer: 'com.google.android.dialer',
  installer: 'com.google.android.packageinstaller',
  launcher: 'com.android.launcher3',
  settings: 'com.android.settings',
  systemUi: 'com.android.systemui',
};

const PACKAGE_ROLES: Partial<Record<string, PackageRole>> = {
  [OWN_PACKAGE_NAME]: 'lapwing',
  [SYSTEM_PACKAGES.dialer]: 'essential',
  [SYSTEM_PACKAGES.installer]: 'installer',
  [SYSTEM_PACKAGES.launcher]: 'essential',
  [SYSTEM_PACKAGES.settings]: 'settings',
};

const NO_ACCESS: WindowAccess = { grantedPackageNames: [], blockedPackageNames: [] };

export function createWindow(packageName: string, overrides: Partial<AppWindow> = {}): AppWindow {
  return {
    packageName,
    role: PACKAGE_ROLES[packageName] ?? 'app',
    mode: 'fullScreen',
    activityName: null,
    namedPackageNames: [],
    isInLapwingTask: false,
    ...overrides,
  };
}

export function createUninstallWindow(packageName: string): AppWindow {
  return createWindow(SYSTEM_PACKAGES.installer, {
    mode: 'partial',
    namedPackageNames: [packageName],
  });
}

export function createAdminWindow(): AppWindow {
  return createWindow(SYSTEM_PACKAGES.settings, {
    activityName: 'com.android.settings.DeviceAdminAdd',
    namedPackageNames: [OWN_PACKAGE_NAME],
  });
}

/** The phone's windows and Kotlin's cover. It is connected while `accessibility` is granted. */
export class FakeWindowMonitor implements WindowMonitor {
  /** On screen whenever Lapwing's activity is not. */
  private otherWindows = [createWindow(SYSTEM_PACKAGES.launcher)];
  private floatingWindows: AppWindow[] = [];
  private policy: LockPolicy = { lockedPackageNames: [], protectedPackageNames: [] };
  private callActivityPattern: RegExp | null = null;
  private access = NO_ACCESS;
  private readonly core: CoreFakes;
  private readonly windowEmitter = createEmitter<void>();
  private readonly connectionEmitter = createEmitter<void>();
  private readonly unlockEmitter = createEmitter<void>();

  readonly onWindowsChange = this.windowEmitter.subscribe;
  readonly onConnectionChange = this.connectionEmitter.subscribe;
  readonly onUnlockRequest = this.unlockEmitter.subscribe;

  constructor(core: CoreFakes) {
    this.core = core;
    core.appLifecycle.onForegroundChange(() => this.enqueueEvent(this.windowEmitter));
    core.screenMonitor.onScreenEvent((event) => {
      if (event === 'screenOff') {
        this.access = NO_ACCESS;
      }
      this.enqueueEvent(this.windowEmitter);
    });
  }

  getWindows(): AppWindow[] {
    const { lockedPackageNames, protectedPackageNames } = this.policy;
    const hasPolicy = lockedPackageNames.length > 0 || protectedPackageNames.length > 0;
    if (!hasPolicy || !this.core.permissions.isGranted('accessibility')) {
      return [];
    }
    return this.getScreenWindows().map((window) => ({
      ...window,
      namedPackageNames: protectedPackageNames.filter((name) =>
        window.namedPackageNames.includes(name),
      ),
    }));
  }

  getPackageRoles(): Partial<Record<string, PackageRole>> {
    return PACKAGE_ROLES;
  }

  getStoredPolicy(): LockPolicy {
    return this.policy;
  }

  storePolicy(policy: LockPolicy): void {
    this.policy = policy;
  }

  storeCallActivityPattern(pattern: RegExp): void {
    this.callActivityPattern = pattern;
  }

  applyAccess(access: WindowAccess): void {
    this.access = access;
  }

  openLauncher(): void {
    this.openApp(SYSTEM_PACKAGES.launcher);
  }

  openApp(packageName: string): void {
    this.showWindows([createWindow(packageName)]);
  }

  /** Puts `windows` in front of Lapwing. Two of them are a split screen. */
  showWindows(windows: AppWindow[]): void {
    this.otherWindows = windows;
    this.core.activityControl.moveToBack();
    this.enqueueEvent(this.windowEmitter);
  }

  /** These windows stay above every app, Lapwing and the launcher included. */
  showFloatingWindows(windows: AppWindow[]): void {
    this.floatingWindows = windows;
    this.enqueueEvent(this.windowEmitter);
  }

  pressCoverUnlock(): void {
    this.enqueueEvent(this.unlockEmitter);
  }

  setConnected(isConnected: boolean): void {
    this.core.permissions.setStatus('accessibility', isConnected ? 'granted' : 'denied');
    this.enqueueEvent(this.connectionEmitter);
  }

  /** Returns the packages whose windows a person can see: on screen and not covered. */
  getVisiblePackageNames(): string[] {
    const coveredNames = this.getCoveredPackageNames();
    return this.getScreenWindows()
      .map((window) => window.packageName)
      .filter((packageName) => !coveredNames.includes(packageName));
  }

  getCoveredPackageNames(): string[] {
    const { grantedPackageNames, blockedPackageNames } = this.access;
    const lockedNames = this.policy.lockedPackageNames.filter(
      (packageName) => !grantedPackageNames.includes(packageName),
    );
    return this.getWindows()
      .filter((window) => window.role !== 'essential')
      .filter((window) => !this.callActivityPattern?.test(window.activityName ?? ''))
      .map((window) => window.packageName)
      .filter((name) => lockedNames.includes(name) || blockedPackageNames.includes(name));
  }

  private getScreenWindows(): AppWindow[] {
    const { appLifecycle, screenMonitor } = this.core;
    const frontWindows = appLifecycle.isForeground()
      ? [createWindow(OWN_PACKAGE_NAME)]
      : this.otherWindows;
    return screenMonitor.isScreenOn() ? [...this.floatingWindows, ...frontWindows] : [];
  }

  /** Android reports a window after the lifecycle change or the command that moved it. */
  private enqueueEvent(emitter: Emitter<void>): void {
    void Promise.resolve().then(() => this.core.eventQueue.enqueueEvent(() => emitter.emit()));
  }
}
