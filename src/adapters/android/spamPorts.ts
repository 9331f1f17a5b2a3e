import type { CorePorts } from '../../ports/corePorts';
import type { SpamPorts } from '../../ports/spamPorts';

export const createAndroidSpamPorts: (core: CorePorts) => SpamPorts = () => ({
  notificationSource: null,
});
