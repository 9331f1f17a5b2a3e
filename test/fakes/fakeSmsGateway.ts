import type { FakeEventQueue } from './fakeEventQueue';
import type { FakePermissions } from './fakePermissions';
import type { FailedSms, IncomingSms, OutgoingSms, SmsGateway } from '../../src/ports/smsGateway';
import { createEmitter } from '../../src/utils/emitter';

type Sim = Pick<IncomingSms, 'regionCode' | 'subscriptionId'>;

export class FakeSmsGateway implements SmsGateway {
  /** The region of the default SIM. */
  regionCode: string | null = 'US';
  shouldFailSends = false;
  sentMessages: OutgoingSms[] = [];
  private readonly messageEmitter = createEmitter<IncomingSms>();
  private readonly failureEmitter = createEmitter<FailedSms>();

  readonly onReceive = this.messageEmitter.subscribe;
  readonly onSendFailure = this.failureEmitter.subscribe;

  constructor(
    private readonly eventQueue: FakeEventQueue,
    private readonly permissions: FakePermissions,
  ) {}

  getRegionCode(): string | null {
    return this.regionCode;
  }

  sendMessage(message: OutgoingSms): void {
    if (this.shouldFailSends) {
      const { phoneE164, body } = message;
      this.eventQueue.enqueueEvent(() => this.failureEmitter.emit({ phoneE164, body }));
    } else {
      this.sentMessages.push(message);
    }
  }

  /** Without the SMS permission the app receives nothing. */
  receiveMessage(
    sender: string,
    body: string,
    sim: Sim = { regionCode: this.regionCode, subscriptionId: 1 },
  ): void {
    if (this.permissions.isGranted('sms')) {
      this.eventQueue.enqueueEvent(() => this.messageEmitter.emit({ sender, body, ...sim }));
    }
  }
}
