import type { CoreFakes } from './coreFakes';
import type { BackgroundPolicy, ExitReason, ProcessExit } from '../../src/ports/backgroundPolicy';

export class FakeBackgroundPolicy implements BackgroundPolicy {
  manufacturer = 'Google';
  isRestricted = false;
  /** The reason that `recordExit` records. Null simulates Android 10, which keeps no record. */
  exitReason: ExitReason | null = 'stoppedBySystem';
  openedPage: 'autostart' | 'doNotDisturb' | null = null;
  private readonly exits: ProcessExit[] = [];

  constructor(private readonly core: Pick<CoreFakes, 'clock' | 'guardService'>) {}

  getManufacturer(): string {
    return this.manufacturer;
  }

  isBackgroundRestricted(): boolean {
    return this.isRestricted;
  }

  async listProcessExits(): Promise<ProcessExit[]> {
    return [...this.exits];
  }

  restartGuardService(): void {
    this.core.guardService.applyRequest(this.core.guardService.request);
  }

  async openAutostartSettings(): Promise<void> {
    this.openedPage = 'autostart';
  }

  async openDoNotDisturbSettings(): Promise<void> {
    this.openedPage = 'doNotDisturb';
  }

  recordExit(): void {
    if (this.exitReason !== null) {
      this.exits.unshift({ reason: this.exitReason, exitedAtMs: this.core.clock.wallTimeMs });
    }
  }
}
