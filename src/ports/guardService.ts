import type { NotificationText } from './notifier';
import type { Subscribe } from './subscription';

export interface GuardRequest {
  notification: NotificationText;
  needsWakeLock: boolean;
  needsMicrophone: boolean;
  needsCamera: boolean;
}

/** Android grants microphone and camera access only while the activity is visible. */
export interface GuardStatus {
  isRunning: boolean;
  hasMicrophoneAccess: boolean;
  hasCameraAccess: boolean;
}

/** Android's foreground service, which keeps JavaScript running with no screen mounted. */
export interface GuardService {
  /**
   * Starts or updates the service; null stops it. The last request is applied again after process
   * death, after a reboot and whenever the activity resumes. A refusal shows in the status.
   */
  applyRequest(request: GuardRequest | null): void;
  getStatus(): GuardStatus;
  onStatusChange: Subscribe<GuardStatus>;
}
