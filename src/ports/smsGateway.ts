import type { Subscribe } from './subscription';

export interface IncomingSms {
  /** As the carrier delivered it: international, national, a name, or empty when withheld. */
  sender: string;
  /** The parts of a multipart message are already joined. */
  body: string;
  /** The ISO 3166-1 region of the receiving SIM, in upper case. */
  regionCode: string | null;
  /** Identifies the receiving SIM. */
  subscriptionId: number | null;
}

export interface OutgoingSms {
  phoneE164: string;
  body: string;
  /** Null selects the default SIM. */
  subscriptionId: number | null;
}

export type FailedSms = Pick<OutgoingSms, 'phoneE164' | 'body'>;

export interface SmsGateway {
  /** Every subscriber receives every SMS. Chat (RCS) messages never arrive. */
  onReceive: Subscribe<IncomingSms>;
  /** Can fire in a later process than the one that sent the message. */
  onSendFailure: Subscribe<FailedSms>;
  /** Sends one single-part SMS. It never throws and never retries. */
  sendMessage(message: OutgoingSms): void;
  /** Returns the region of the default SIM; null without a SIM. */
  getRegionCode(): string | null;
}
