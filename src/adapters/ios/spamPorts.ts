import type { CorePorts } from '../../ports/corePorts';
import type { SpamPorts } from '../../ports/spamPorts';

export const createIosSpamPorts: (core: CorePorts) => SpamPorts = () => ({
  notificationSource: null,
});
