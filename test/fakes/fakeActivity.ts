import type { ActivityControl } from '../../src/ports/activityControl';
import type { AppLifecycle } from '../../src/ports/appLifecycle';
import type { NotificationText } from '../../src/ports/notifier';
import type { PrivacyCover } from '../../src/ports/privacyCover';
import { createEmitter } from '../../src/utils/emitter';

/** The app's one window, which backs three ports. */
export class FakeActivity implements AppLifecycle, ActivityControl, PrivacyCover {
  /** Not null while the activity may show over the keyguard. */
  alarmScreenText: NotificationText | null = null;
  isCovered = false;
  private isResumed = true;
  private coverRequestId = 0;
  private readonly foregroundEmitter = createEmitter<boolean>();
  private readonly coverEmitter = createEmitter<number>();

  readonly onForegroundChange = this.foregroundEmitter.subscribe;
  readonly onRemovalRequest = this.coverEmitter.subscribe;

  isForeground(): boolean {
    return this.isResumed;
  }

  bringToFront(): void {
    if (!this.isResumed) {
      this.isResumed = true;
      this.foregroundEmitter.emit(true);
      this.coverEmitter.emit(this.coverRequestId);
    }
  }

  moveToBack(): void {
    if (this.isResumed) {
      this.isResumed = false;
      this.isCovered = true;
      this.coverRequestId += 1;
      this.foregroundEmitter.emit(false);
    }
  }

  acknowledgeRequest(requestId: number): void {
    if (requestId === this.coverRequestId) {
      this.isCovered = false;
    }
  }

  showAlarmScreen(text: NotificationText): void {
    this.alarmScreenText = text;
    this.bringToFront();
  }

  hideAlarmScreen(): void {
    this.alarmScreenText = null;
  }
}
