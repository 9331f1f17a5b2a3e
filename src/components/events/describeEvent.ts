import type { TFunction } from 'i18next';

import { coreEventDescribers } from './coreEventDescribers';
import type { DescribersByKind, EventDescription } from './eventDescription';
import type { EventDetail } from '../../store/events/eventSchema';
import { appLockEventDescribers } from '../appLock/appLockEventDescribers';
import { batteryEventDescribers } from '../battery/batteryEventDescribers';
import { hardwareEventDescribers } from '../hardware/hardwareEventDescribers';
import { intruderEventDescribers } from '../intruders/intruderEventDescribers';
import { linkEventDescribers } from '../links/linkEventDescribers';
import { protectionEventDescribers } from '../protection/protectionEventDescribers';
import { scanEventDescribers } from '../scan/scanEventDescribers';
import { smsEventDescribers } from '../sms/smsEventDescribers';
import { spamEventDescribers } from '../spam/spamEventDescribers';
import { vaultEventDescribers } from '../vault/vaultEventDescribers';

const DESCRIBERS: DescribersByKind<EventDetail> = {
  ...coreEventDescribers,
  ...intruderEventDescribers,
  ...smsEventDescribers,
  ...vaultEventDescribers,
  ...scanEventDescribers,
  ...appLockEventDescribers,
  ...hardwareEventDescribers,
  ...linkEventDescribers,
  ...spamEventDescribers,
  ...batteryEventDescribers,
  ...protectionEventDescribers,
};

export function describeEvent(detail: EventDetail, t: TFunction): EventDescription {
  // TypeScript cannot relate the `kind` that selects the function to the type of its parameter.
  return DESCRIBERS[detail.kind](detail as never, t);
}
