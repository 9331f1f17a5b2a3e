import type * as ExpoDocumentPicker from 'expo-document-picker';

import type { DocumentPicker } from '../../ports/documentPicker';

export function createDocumentPicker(
  picker: Pick<typeof ExpoDocumentPicker, 'getDocumentAsync'>,
): DocumentPicker {
  return {
    pickDocuments: async ({ mimeType, allowsMultiple }) => {
      const { assets } = await picker.getDocumentAsync({
        type: mimeType,
        multiple: allowsMultiple,
        // The default leaves a plaintext copy of each document in the cache.
        copyToCacheDirectory: false,
      });
      return (assets ?? []).map((asset) => ({
        uri: asset.uri,
        name: asset.name,
        mimeType: asset.mimeType ?? null,
        sizeBytes: asset.size ?? null,
      }));
    },
  };
}
