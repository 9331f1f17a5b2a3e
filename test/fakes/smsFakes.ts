import type { CoreFakes } from './coreFakes';
import { FakeSmsGateway } from './fakeSmsGateway';
import { FakeTextSharing } from './fakeTextSharing';
import type { SmsPorts } from '../../src/ports/smsPorts';

export const SMS_PORTS_ABSENT_ON_IOS = { smsGateway: null } satisfies Partial<SmsPorts>;

export function createSmsFakes({ eventQueue, permissions }: CoreFakes) {
  return {
    smsGateway: new FakeSmsGateway(eventQueue, permissions),
    textSharing: new FakeTextSharing(),
  } satisfies SmsPorts;
}
