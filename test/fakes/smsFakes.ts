import type { CoreFakes } from './coreFakes';
import type { SmsPorts } from '../../src/ports/smsPorts';

export const SMS_PORTS_ABSENT_ON_IOS = { smsGateway: null } satisfies Partial<SmsPorts>;

export function createSmsFakes(_core: CoreFakes) {
  return { smsGateway: null } satisfies SmsPorts;
}
