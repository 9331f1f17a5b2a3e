import type { ByteSink, ByteSource } from './segmentPipeline';

export interface MemorySink extends ByteSink {
  /** Returns a copy of everything written so far. */
  getBytes(): Uint8Array;
}

/** Reads views of `bytes`, without copying. */
export function createMemorySource(bytes: Uint8Array): ByteSource {
  let offset = 0;
  return {
    readBytes: (byteCount) => {
      const chunk = bytes.subarray(offset, offset + byteCount);
      offset += chunk.length;
      return Promise.resolve(chunk);
    },
  };
}

export function createMemorySink(): MemorySink {
  const chunks: Uint8Array[] = [];
  return {
    writeBytes: (chunk) => {
      chunks.push(chunk);
      return Promise.resolve();
    },
    getBytes: () => {
      const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
      let offset = 0;
      for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      return bytes;
    },
  };
}
