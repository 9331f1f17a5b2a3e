import type { SmsGateway } from './smsGateway';
import type { TextSharing } from './textSharing';

export interface SmsPorts {
  smsGateway: SmsGateway | null;
  textSharing: TextSharing;
}
