import type { Share } from 'react-native';

import type { TextSharing } from '../../ports/textSharing';

/** Uses React Native's `Share`, because expo-sharing shares only files. */
export function createTextSharing(share: Pick<typeof Share, 'share'>): TextSharing {
  return {
    shareText: async (text) => {
      await share.share({ message: text });
    },
  };
}
