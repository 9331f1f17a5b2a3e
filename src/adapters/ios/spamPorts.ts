import { getStringAsync } from 'expo-clipboard';

import type { CorePorts } from '../../ports/corePorts';
import type { SpamPorts } from '../../ports/spamPorts';

export function createIosSpamPorts(_core: CorePorts): SpamPorts {
  return {
    clipboard: { readText: getStringAsync },
    contactDirectory: null,
    notificationSource: null,
    summaryNotifier: null,
  };
}
