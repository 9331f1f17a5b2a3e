import { randomBytes, randomUUID } from 'node:crypto';

import { decryptBytes, encryptBytes } from '../../../src/services/encryption/bytesCipher';
import {
  HEADER_LENGTH,
  PLAINTEXT_SEGMENT_LENGTH,
} from '../../../src/services/encryption/fileFormat';
import {
  createMemorySink,
  createMemorySource,
} from '../../../src/services/encryption/memoryStreams';
import { reencryptStream } from '../../../src/services/encryption/streamCipher';
import { createNodeCryptography } from '../../support/nodeCryptography';

const BOUNDARIES = [1, 2].map((count) => count * PLAINTEXT_SEGMENT_LENGTH - HEADER_LENGTH);

describe('reencryptStream', () => {
  it.each([0, 1, ...BOUNDARIES.flatMap((size) => [size - 1, size, size + 1])])(
    'moves %i bytes to the new key',
    async (sizeBytes) => {
      const plaintext = randomBytes(sizeBytes);
      const newKey = randomBytes(32);
      const parameters = {
        cryptography: createNodeCryptography(),
        key: randomBytes(32),
        role: 'content',
        itemId: randomUUID(),
      };
      const source = createMemorySource(await encryptBytes(plaintext, parameters));
      const sink = createMemorySink();

      await reencryptStream(source, sink, { ...parameters, newKey });

      const { bytes } = await decryptBytes(sink.getBytes(), { ...parameters, key: newKey });
      expect(plaintext.equals(bytes)).toBe(true);
    },
  );
});
