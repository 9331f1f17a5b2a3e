import type * as ExpoSharing from 'expo-sharing';

import type { FileSharing } from '../../ports/fileSharing';

export function createFileSharing(sharing: Pick<typeof ExpoSharing, 'shareAsync'>): FileSharing {
  return { shareFile: (uri, mimeType) => sharing.shareAsync(uri, { mimeType }) };
}
