import {
  PERMISSION_KINDS,
  type PermissionKind,
  type Permissions,
  type PermissionStatus,
} from '../../src/ports/permissions';

/** Every permission starts granted. */
export class FakePermissions implements Permissions {
  readonly handlers: Permissions['handlers'] = {};
  readonly requestedKinds: PermissionKind[] = [];
  /** The status that a permission has after it is requested. */
  requestOutcome: PermissionStatus = 'granted';
  appSettingsOpenCount = 0;
  private readonly statuses = new Map<PermissionKind, PermissionStatus>();

  constructor(kinds: readonly PermissionKind[] = PERMISSION_KINDS) {
    for (const kind of kinds) {
      this.handlers[kind] = {
        getStatus: async () => this.getStatus(kind),
        requestAccess: async () => {
          this.requestedKinds.push(kind);
          this.setStatus(kind, this.requestOutcome);
        },
      };
    }
  }

  getStatus(kind: PermissionKind): PermissionStatus {
    return this.statuses.get(kind) ?? 'granted';
  }

  isGranted(kind: PermissionKind): boolean {
    return this.getStatus(kind) === 'granted';
  }

  setStatus(kind: PermissionKind, status: PermissionStatus): void {
    this.statuses.set(kind, status);
  }

  denyAll(): void {
    PERMISSION_KINDS.forEach((kind) => this.setStatus(kind, 'denied'));
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }
}
