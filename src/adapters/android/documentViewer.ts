import type * as FileSystem from 'expo-file-system';
import type * as IntentLauncher from 'expo-intent-launcher';

import type { MediaViewer } from '../../ports/mediaViewer';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export function createAndroidDocumentViewer(
  launcher: Pick<typeof IntentLauncher, 'startActivityAsync'>,
  { File }: Pick<typeof FileSystem, 'File'>,
): MediaViewer['openDocument'] {
  return async (uri, mimeType) => {
    await launcher.startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  };
}
