import type { FakeEventQueue } from './fakeEventQueue';
import type {
  AppSummary,
  InstalledApp,
  PackageChange,
  PackageInventory,
} from '../../src/ports/packageInventory';
import { createEmitter } from '../../src/utils/emitter';

export const OWN_PACKAGE_NAME = 'app.lapwing.security';

export class FakePackageInventory implements PackageInventory {
  readonly apps = new Map<string, InstalledApp>();
  readonly iconUris = new Map<string, string>();
  /** `getApp` rejects for these packages. */
  readonly unreadablePackageNames = new Set<string>();
  readonly openedSettingsPackageNames: string[] = [];
  readonly uninstallRequests: string[] = [];
  deviceAdminSettingsOpenCount = 0;
  shouldFailListing = false;
  /** The owner's answer to the system's uninstall dialog. */
  shouldConfirmUninstall = true;
  /** `getApp` awaits it, so that a test or the preview can slow a scan down. */
  waitBeforeRead: (packageName: string) => Promise<unknown> = async () => {};
  private readonly changes = createEmitter<PackageChange>();
  private readonly eventQueue: FakeEventQueue;

  onPackageChange = this.changes.subscribe;

  constructor(eventQueue: FakeEventQueue) {
    this.eventQueue = eventQueue;
  }

  getOwnPackageName(): string {
    return OWN_PACKAGE_NAME;
  }

  async listApps(): Promise<AppSummary[]> {
    if (this.shouldFailListing) {
      throw new Error('listApps failed because shouldFailListing is true');
    }
    return [...this.apps.values()].map(
      ({ packageName, label, isSystemApp, hasLauncherIcon, updatedAtMs }) => ({
        packageName,
        label,
        isSystemApp,
        hasLauncherIcon,
        updatedAtMs,
      }),
    );
  }

  async getApp(packageName: string): Promise<InstalledApp | null> {
    await this.waitBeforeRead(packageName);
    if (this.unreadablePackageNames.has(packageName)) {
      throw new Error(`packageName ${packageName} is in unreadablePackageNames`);
    }
    return this.apps.get(packageName) ?? null;
  }

  async getIconUri(packageName: string): Promise<string | null> {
    return this.apps.has(packageName) ? (this.iconUris.get(packageName) ?? null) : null;
  }

  async openAppSettings(packageName: string): Promise<void> {
    this.openedSettingsPackageNames.push(packageName);
  }

  async openDeviceAdminSettings(): Promise<void> {
    this.deviceAdminSettingsOpenCount += 1;
  }

  async requestUninstall(packageName: string): Promise<void> {
    this.uninstallRequests.push(packageName);
    const app = this.apps.get(packageName);
    if (this.shouldConfirmUninstall && app && !app.isDeviceAdmin && !app.isSystemApp) {
      this.removeApp(packageName);
    }
  }

  /** Adds or replaces `apps` without an event, as if Lapwing had not been running. */
  addApps(apps: InstalledApp[]): void {
    apps.forEach((app) => this.apps.set(app.packageName, app));
  }

  /** Reports `added`, or `updated` when the package is already installed. */
  installApp(app: InstalledApp): void {
    const type = this.apps.has(app.packageName) ? 'updated' : 'added';
    this.addApps([app]);
    this.reportChange({ type, packageName: app.packageName });
  }

  removeApp(packageName: string): void {
    this.apps.delete(packageName);
    this.reportChange({ type: 'removed', packageName });
  }

  private reportChange(change: PackageChange): void {
    // Android delivers package broadcasts only to a registered receiver.
    if (this.changes.getSubscriberCount() > 0) {
      this.eventQueue.enqueueEvent(() => this.changes.emit(change));
    }
  }
}
