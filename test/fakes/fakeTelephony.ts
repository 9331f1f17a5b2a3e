import type { Unsubscribe } from '../../src/ports/subscription';
import type { Telephony } from '../../src/ports/telephony';
import { createEmitter } from '../../src/utils/emitter';

export class FakeTelephony implements Telephony {
  isInCall = false;
  emergencyDialerOpenCount = 0;
  private readonly callEmitter = createEmitter<boolean>();

  onCallStateChange(handler: (isInCall: boolean) => void): Unsubscribe {
    handler(this.isInCall);
    return this.callEmitter.subscribe(handler);
  }

  setInCall(isInCall: boolean): void {
    this.isInCall = isInCall;
    this.callEmitter.emit(isInCall);
  }

  openEmergencyDialer(): void {
    this.emergencyDialerOpenCount += 1;
  }
}
