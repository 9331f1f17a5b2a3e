import { getStringAsync } from 'expo-clipboard';

import type { SpamPorts } from '../../ports/spamPorts';

export function createIosSpamPorts(): SpamPorts {
  return {
    clipboard: { readText: getStringAsync },
    contactDirectory: null,
    notificationSource: null,
    summaryNotifier: null,
  };
}
