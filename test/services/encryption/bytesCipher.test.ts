import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import {
  createPlaintext,
  FIRST_BOUNDARY,
  getDigest,
  MIB,
  PARAMETERS,
  SECOND_BOUNDARY,
} from './cipherInputs';
import { decryptTinkStream } from './tinkReference';
import { decryptBytes, encryptBytes } from '../../../src/services/encryption/bytesCipher';
import { getEncryptedSizeBytes, NIL_ITEM_ID } from '../../../src/services/encryption/fileFormat';

const PREAMBLE_LENGTH = 25;
const VERSION_OFFSET = 7;
const PROPERTY_OPTIONS = { seed: 4821, numRuns: 100 };

async function createFile(sizeBytes) {
  return Buffer.from(await encryptBytes(createPlaintext(sizeBytes), PARAMETERS));
}

async function getStatus(file, overrides = {}) {
  return (await decryptBytes(file, { ...PARAMETERS, ...overrides })).status;
}

describe.each([
  0,
  1,
  ...[FIRST_BOUNDARY, SECOND_BOUNDARY].flatMap((size) => [size - 1, size, size + 1]),
])('a plaintext of %i bytes', (sizeBytes) => {
  const expectedDigest = getDigest(createPlaintext(sizeBytes));

  it('survives a round trip', async () => {
    const { bytes } = await decryptBytes(await createFile(sizeBytes), PARAMETERS);

    expect(getDigest(bytes)).toBe(expectedDigest);
  });

  it('is a Tink stream with the preamble as associated data', async () => {
    const file = await createFile(sizeBytes);
    const preamble = file.subarray(0, PREAMBLE_LENGTH);

    const plaintext = decryptTinkStream(file.subarray(PREAMBLE_LENGTH), PARAMETERS.key, preamble);

    expect(getDigest(plaintext)).toBe(expectedDigest);
  });

  it('encrypts to the predicted size', async () => {
    const { length } = await createFile(sizeBytes);

    expect(length).toBe(getEncryptedSizeBytes(sizeBytes));
  });
});

describe('encryptBytes', () => {
  it('round-trips any view of any bytes for any role or item', async () => {
    const roles = fc.constantFrom('content', 'metadata', 'thumbnail', 'index');
    const buffers = fc.uint8Array({ maxLength: 300, size: 'max' });

    await fc.assert(
      fc.asyncProperty(
        buffers,
        fc.nat(20),
        roles,
        fc.uuid(),
        async (buffer, offset, role, itemId) => {
          const parameters = { ...PARAMETERS, role, itemId };
          const file = await encryptBytes(buffer.subarray(offset), parameters);

          expect(await decryptBytes(file, parameters)).toEqual({
            status: 'success',
            bytes: buffer.slice(offset),
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('never writes the same file twice', async () => {
    expect(await createFile(16)).not.toEqual(await createFile(16));
  });

  it.each([
    ['content', '01'],
    ['metadata', '02'],
    ['thumbnail', '03'],
    ['index', '04'],
  ])('stores the role %s as code %s', async (role, code) => {
    const file = await encryptBytes(new Uint8Array(), { ...PARAMETERS, role });

    expect(Buffer.from(file).toString('hex', 0, PREAMBLE_LENGTH)).toBe(
      `4c415057494e4701${code}3f2b8c1e7a444d099b6e52c0d1a8e7f3`,
    );
  });

  it.each([
    [{ itemId: 'photo-1' }, 'itemId photo-1 is not a UUID'],
    [{ key: new Uint8Array() }, 'key.length 0 is not KEY_LENGTH 32'],
  ])('rejects the parameters %j', async (overrides, message) => {
    await expect(encryptBytes(new Uint8Array(), { ...PARAMETERS, ...overrides })).rejects.toThrow(
      message,
    );
  });
});

describe('decryptBytes', () => {
  it('opens a stored file of format version 1', async () => {
    const file = readFileSync(join(__dirname, '../../fixtures/encryptedFileV1.bin'));

    const { bytes } = await decryptBytes(file, PARAMETERS);

    expect(Buffer.from(bytes).toString()).toBe('Format version 1');
  });

  it.each([
    ['key', { key: new Uint8Array(32) }],
    ['role', { role: 'thumbnail' }],
    ['item', { itemId: NIL_ITEM_ID }],
  ])('refuses a file of another %s', async (_, overrides) => {
    expect(await getStatus(await createFile(10), overrides)).toBe('damaged');
  });

  it('refuses a swapped file whose preamble was rewritten to match', async () => {
    const file = (await createFile(10)).fill(0, PREAMBLE_LENGTH - 16, PREAMBLE_LENGTH);

    expect(await getStatus(file, { itemId: NIL_ITEM_ID })).toBe('damaged');
  });

  it('reports a change to any byte as damage, the version byte included', async () => {
    const file = await createFile(10);

    for (const offset of file.keys()) {
      const changedFile = Buffer.from(file);
      changedFile[offset] ^= 0x02;
      expect([offset, await getStatus(changedFile)]).toEqual([offset, 'damaged']);
    }
  });

  it('reports truncation to any length as damage', async () => {
    const file = await createFile(10);

    for (const length of file.keys()) {
      expect([length, await getStatus(file.subarray(0, length))]).toEqual([length, 'damaged']);
    }
  });

  it.each([10, FIRST_BOUNDARY])(
    'reports a byte appended after %i bytes as damage',
    async (sizeBytes) => {
      const file = Buffer.concat([await createFile(sizeBytes), Buffer.of(0)]);

      expect(await getStatus(file)).toBe('damaged');
    },
  );

  it.each([
    [[0, 1, 2, 3], 'success'],
    [[0, 2, 1, 3], 'damaged'],
    [[0, 1, 3], 'damaged'],
    [[0, 1, 1, 2, 3], 'damaged'],
    [[0, 1, 2], 'damaged'],
    [[0], 'damaged'],
  ])('reports the segments %j of four as %s', async (indexes, expectedStatus) => {
    const file = await createFile(3 * MIB);
    const stream = file.subarray(PREAMBLE_LENGTH);
    const segments = indexes.map((index) => stream.subarray(index * MIB, (index + 1) * MIB));

    const status = await getStatus(Buffer.concat([file.subarray(0, PREAMBLE_LENGTH), ...segments]));

    expect(status).toBe(expectedStatus);
  });

  it('recognizes a file of a later format version', async () => {
    const file = (await createFile(10)).fill(0xab, PREAMBLE_LENGTH);
    file[VERSION_OFFSET] = 2;

    expect(await getStatus(file)).toBe('newerFormat');
  });
});
