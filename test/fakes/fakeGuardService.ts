import type { FakeActivity } from './fakeActivity';
import type { GuardRequest, GuardService, GuardStatus } from '../../src/ports/guardService';
import { createEmitter } from '../../src/utils/emitter';

const STOPPED_STATUS = { isRunning: false, hasMicrophoneAccess: false, hasCameraAccess: false };

export class FakeGuardService implements GuardService {
  request: GuardRequest | null = null;
  /** False simulates a system that refuses to start the service. */
  canStart = true;
  private status: GuardStatus = STOPPED_STATUS;
  private readonly statusEmitter = createEmitter<GuardStatus>();

  readonly onStatusChange = this.statusEmitter.subscribe;

  constructor(private readonly activity: FakeActivity) {
    activity.onForegroundChange((isForeground) => {
      if (isForeground) {
        this.applyRequest(this.request);
      }
    });
  }

  applyRequest(request: GuardRequest | null): void {
    this.request = request;
    if (request === null || !this.canStart) {
      this.stopService();
      return;
    }
    const isVisible = this.activity.isForeground();
    this.setStatus({
      isRunning: true,
      hasMicrophoneAccess:
        request.needsMicrophone && (isVisible || this.status.hasMicrophoneAccess),
      hasCameraAccess: request.needsCamera && (isVisible || this.status.hasCameraAccess),
    });
  }

  getStatus(): GuardStatus {
    return this.status;
  }

  /** Stops the service as the system does, keeping the request. */
  stopService(): void {
    this.setStatus(STOPPED_STATUS);
  }

  private setStatus(status: GuardStatus): void {
    this.status = status;
    this.statusEmitter.emit(status);
  }
}
