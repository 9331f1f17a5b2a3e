import {
  createPlaintext,
  FIRST_BOUNDARY,
  getDigest,
  MIB,
  PARAMETERS,
  SECOND_BOUNDARY,
} from './cipherInputs';
import { encryptBytes } from '../../../src/services/encryption/bytesCipher';
import {
  createMemorySink,
  createMemorySource,
} from '../../../src/services/encryption/memoryStreams';
import {
  decryptStream,
  encryptStream,
  verifyStream,
} from '../../../src/services/encryption/streamCipher';

const SIZE_BYTES = SECOND_BOUNDARY + 100;

function createFile(sizeBytes) {
  return encryptBytes(createPlaintext(sizeBytes), PARAMETERS);
}

describe.each([
  ['encryptStream', encryptStream, createPlaintext],
  ['decryptStream', decryptStream, createFile],
])('%s', (_, processStream, createInput) => {
  async function runStream(options, sink = createMemorySink()) {
    return processStream(
      createMemorySource(await createInput(SIZE_BYTES)),
      sink,
      PARAMETERS,
      options,
    );
  }

  it('reports progress in plaintext bytes', async () => {
    const onProgress = jest.fn();

    await runStream({ onProgress });

    expect(onProgress.mock.calls).toEqual([[FIRST_BOUNDARY], [SECOND_BOUNDARY], [SIZE_BYTES]]);
  });

  it('stops at the segment after a cancellation', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const result = await runStream({ onProgress, signal: controller.signal });

    expect(result).toEqual({ status: 'cancelled' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it('accepts a plaintext of exactly maxSizeBytes', async () => {
    expect(await runStream({ maxSizeBytes: SIZE_BYTES })).toEqual({
      status: 'success',
      sizeBytes: SIZE_BYTES,
    });
  });

  it('refuses a plaintext one byte over maxSizeBytes', async () => {
    expect(await runStream({ maxSizeBytes: SIZE_BYTES - 1 })).toEqual({ status: 'tooLarge' });
  });

  it('rejects when a write fails', async () => {
    const sink = { writeBytes: () => Promise.reject(new Error('ENOSPC')) };

    await expect(runStream({}, sink)).rejects.toThrow('ENOSPC');
  });

  it('rejects when a read fails midway', async () => {
    const source = createMemorySource(await createInput(SIZE_BYTES));
    const readBytes = jest
      .fn()
      .mockImplementationOnce(source.readBytes)
      .mockRejectedValue(new Error('EIO'));

    await expect(processStream({ readBytes }, createMemorySink(), PARAMETERS)).rejects.toThrow(
      'EIO',
    );
  });

  it('rejects when the cipher itself fails', async () => {
    const rejectCall = () => Promise.reject(new Error('Out of memory'));
    const cryptography = {
      ...PARAMETERS.cryptography,
      encryptAesGcm: rejectCall,
      decryptAesGcm: rejectCall,
    };
    const source = createMemorySource(await createInput(SIZE_BYTES));

    const result = processStream(source, createMemorySink(), { ...PARAMETERS, cryptography });

    await expect(result).rejects.toThrow('Out of memory');
  });

  it('reads at most 5 MiB ahead of what it has written', async () => {
    const source = createMemorySource(await createInput(12 * MIB));
    const readAheadSizes = [];
    let requestedBytes = 0;
    const readBytes = (byteCount) => {
      requestedBytes += byteCount;
      return source.readBytes(byteCount);
    };

    await processStream({ readBytes }, createMemorySink(), PARAMETERS, {
      onProgress: (processedBytes) => readAheadSizes.push(requestedBytes - processedBytes),
    });

    expect(readAheadSizes).toHaveLength(13);
    expect(Math.max(...readAheadSizes)).toBeLessThanOrEqual(5 * MIB);
  });
});

describe('a file with a damaged second segment', () => {
  async function createDamagedSource() {
    const file = await createFile(SIZE_BYTES);
    file[1.5 * MIB] ^= 1;
    return createMemorySource(file);
  }

  it('yields no plaintext past the first segment', async () => {
    const sink = createMemorySink();

    await decryptStream(await createDamagedSource(), sink, PARAMETERS);

    expect(getDigest(sink.getBytes())).toBe(getDigest(createPlaintext(FIRST_BOUNDARY)));
  });

  it('fails verification', async () => {
    expect(await verifyStream(await createDamagedSource(), PARAMETERS)).toEqual({
      status: 'damaged',
    });
  });
});
