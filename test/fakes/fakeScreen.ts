import type { ScreenEvent, ScreenMonitor } from '../../src/ports/screenMonitor';
import type { ScreenWake } from '../../src/ports/screenWake';
import { createEmitter } from '../../src/utils/emitter';

export class FakeScreen implements ScreenMonitor, ScreenWake {
  isKeptAwake = false;
  private isOn = true;
  private readonly eventEmitter = createEmitter<ScreenEvent>();

  readonly onScreenEvent = this.eventEmitter.subscribe;

  isScreenOn(): boolean {
    return this.isOn;
  }

  setKeepAwake(shouldKeepAwake: boolean): void {
    this.isKeptAwake = shouldKeepAwake;
  }

  emitEvent(event: ScreenEvent): void {
    this.isOn = event !== 'screenOff';
    this.eventEmitter.emit(event);
  }
}
