import { createMemorySink, createMemorySource } from './memoryStreams';
import { type CipherParameters, decryptStream, encryptStream } from './streamCipher';

export type DecryptedBytes =
  { status: 'success'; bytes: Uint8Array } | { status: 'damaged' } | { status: 'newerFormat' };

/** Resolves to a whole file in the format that `encryptStream` writes. */
export async function encryptBytes(
  plaintext: Uint8Array,
  parameters: CipherParameters,
): Promise<Uint8Array> {
  const sink = createMemorySink();
  await encryptStream(createMemorySource(plaintext), sink, parameters);
  return sink.getBytes();
}

export async function decryptBytes(
  fileBytes: Uint8Array,
  parameters: CipherParameters,
): Promise<DecryptedBytes> {
  const sink = createMemorySink();
  const { status } = await decryptStream(createMemorySource(fileBytes), sink, parameters);
  if (status === 'success') {
    return { status, bytes: sink.getBytes() };
  }
  return { status: status === 'newerFormat' ? status : 'damaged' };
}
