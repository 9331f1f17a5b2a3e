import { createDecipheriv, hkdfSync } from 'node:crypto';

/** Decrypts Tink's AES-GCM-HKDF streaming format. It shares no code with the app's cipher. */
export function decryptTinkStream(
  stream: Buffer,
  key: Uint8Array,
  associatedData: Uint8Array,
  { hashName = 'sha256', segmentLength = 1024 * 1024 } = {},
): Buffer {
  const headerLength = stream.readUInt8(0);
  const salt = stream.subarray(1, 1 + key.length);
  const noncePrefix = stream.subarray(1 + key.length, headerLength);
  const segmentKey = Buffer.from(hkdfSync(hashName, key, salt, associatedData, key.length));
  const algorithm = key.length === 32 ? 'aes-256-gcm' : 'aes-128-gcm';
  const segmentCount = Math.ceil(stream.length / segmentLength);

  const plaintexts = Array.from({ length: segmentCount }, (_, index) => {
    const start = index === 0 ? headerLength : index * segmentLength;
    const segment = stream.subarray(start, (index + 1) * segmentLength);
    const nonce = Buffer.concat([noncePrefix], 12);
    nonce.writeUInt32BE(index, 7);
    nonce.writeUInt8(index === segmentCount - 1 ? 1 : 0, 11);
    const decipher = createDecipheriv(algorithm, segmentKey, nonce);
    decipher.setAuthTag(segment.subarray(-16));
    return Buffer.concat([decipher.update(segment.subarray(0, -16)), decipher.final()]);
  });
  return Buffer.concat(plaintexts);
}
