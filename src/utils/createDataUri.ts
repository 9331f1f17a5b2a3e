import { base64 } from '@scure/base';

/** Returns a URI that holds `bytes` itself, so that showing a decrypted image writes no file. */
export function createDataUri(bytes: Uint8Array, mimeType: string): string {
  return `data:${mimeType};base64,${base64.encode(bytes)}`;
}
