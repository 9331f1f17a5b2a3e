import type { CoreFakes } from './coreFakes';
import type { DeviceAdmin, ScreenLockOutcome } from '../../src/ports/deviceAdmin';
import { createEmitter } from '../../src/utils/emitter';

/** Has admin rights while the `deviceAdmin` permission is granted. */
export class FakeDeviceAdmin implements DeviceAdmin {
  lockCount = 0;
  private readonly attemptEmitter = createEmitter<ScreenLockOutcome>();

  readonly onScreenLockAttempt = this.attemptEmitter.subscribe;

  constructor(private readonly core: CoreFakes) {}

  async lockScreen(): Promise<boolean> {
    if (!this.core.permissions.isGranted('deviceAdmin')) {
      return false;
    }
    this.lockCount += 1;
    this.core.screenMonitor.emitEvent('screenOff');
    return true;
  }

  /** Enters a wrong or the right PIN at the phone's keyguard. */
  attemptScreenLock(outcome: ScreenLockOutcome): void {
    if (this.core.permissions.isGranted('deviceAdmin')) {
      this.core.eventQueue.enqueueEvent(() => this.attemptEmitter.emit(outcome));
    }
  }
}
