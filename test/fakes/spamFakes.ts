import type { CoreFakes } from './coreFakes';
import type { SpamPorts } from '../../src/ports/spamPorts';

export const SPAM_PORTS_ABSENT_ON_IOS = { notificationSource: null } satisfies Partial<SpamPorts>;

export function createSpamFakes(_core: CoreFakes) {
  return { notificationSource: null } satisfies SpamPorts;
}
