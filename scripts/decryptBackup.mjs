// Decrypts a Lapwing backup as docs/vault-format.md describes it. It shares no code with the app.
import { Buffer } from 'node:buffer';
import { createDecipheriv, hkdfSync } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import process from 'node:process';
import { createInterface } from 'node:readline';

const BASE32_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const ITEM_ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ROLE_CODES = { content: 1, metadata: 2, index: 4 };
const PREAMBLE_LENGTH = 25;
const HEADER_LENGTH = 40;
const SEGMENT_LENGTH = 1024 * 1024;
const TAG_LENGTH = 16;
const MAX_STEM_SIZE_BYTES = 220;

function deriveKey(secret, salt, info) {
  return Buffer.from(hkdfSync('sha256', secret, salt, info, 32));
}

/** Returns null when `ciphertext`, which ends with its tag, fails authentication. */
function decryptAesGcm(key, nonce, ciphertext) {
  try {
    const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_LENGTH });
    decipher.setAuthTag(ciphertext.subarray(-TAG_LENGTH));
    return Buffer.concat([decipher.update(ciphertext.subarray(0, -TAG_LENGTH)), decipher.final()]);
  } catch {
    return null;
  }
}

function parseRecoveryCode(text) {
  const characters = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const digits = [...characters].map((character) => BASE32_ALPHABET.indexOf(character));
  if (digits.length !== 26 || digits.includes(-1)) {
    throw new Error('That is not a whole recovery code. Check all 26 letters and digits.');
  }
  const bits = digits.map((digit) => digit.toString(2).padStart(5, '0')).join('');
  return Buffer.from(bits.match(/.{8}/g).map((byte) => parseInt(byte, 2)));
}

/** Returns null when the slot is malformed or `code` does not open it. */
function openSlot(slotPath, code) {
  try {
    const { salt, wrappedKey } = JSON.parse(new TextDecoder().decode(fs.readFileSync(slotPath)));
    return decryptAesGcm(
      deriveKey(code, Buffer.from(salt, 'base64'), 'lapwing recovery slot'),
      Buffer.from(wrappedKey.nonce, 'base64'),
      Buffer.from(wrappedKey.ciphertext, 'base64'),
    );
  } catch {
    return null;
  }
}

function readBytes(descriptor, byteCount) {
  const bytes = Buffer.alloc(byteCount);
  return bytes.subarray(0, fs.readSync(descriptor, bytes));
}

/** Yields the plaintext of each segment. `itemId` is empty for the index. */
function* decryptFile({ directory, masterKey }, itemId, role) {
  const preamble = Buffer.alloc(PREAMBLE_LENGTH);
  preamble.set([...Buffer.from('LAPWING'), 1, ROLE_CODES[role]]);
  preamble.write(itemId.replaceAll('-', ''), 9, 'hex');
  const descriptor = fs.openSync(path.join(directory, itemId, role));
  try {
    const storedPreamble = readBytes(descriptor, PREAMBLE_LENGTH);
    const header = readBytes(descriptor, HEADER_LENGTH);
    if (!storedPreamble.equals(preamble) || header[0] !== HEADER_LENGTH) {
      throw new Error('it is damaged, or from a newer version of Lapwing');
    }
    const fileKey = deriveKey(masterKey, header.subarray(1, 33), preamble);
    let segment = readBytes(descriptor, SEGMENT_LENGTH - HEADER_LENGTH);
    for (let index = 0; index === 0 || segment.length > 0; index += 1) {
      const nextSegment = readBytes(descriptor, SEGMENT_LENGTH);
      const nonce = Buffer.concat([header.subarray(33)], 12);
      nonce.writeUInt32BE(index, 7);
      nonce[11] = nextSegment.length === 0 ? 1 : 0;
      const plaintext = decryptAesGcm(fileKey, nonce, segment);
      if (plaintext === null) {
        throw new Error('it is damaged');
      }
      yield plaintext;
      segment = nextSegment;
    }
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Returns null when the file is absent or damaged. */
function decryptJson(backup, itemId, role) {
  try {
    return JSON.parse(Buffer.concat([...decryptFile(backup, itemId, role)]).toString());
  } catch {
    return null;
  }
}

/** Returns an unused path in `outputDirectory` that Windows, macOS and Linux accept. */
function findOutputPath(outputDirectory, name) {
  const safeName = (name.trim() || 'file')
    .replace(/[\p{Cc}"*/:<>?\\|]|^\.|\.$/gu, '_')
    .replace(/^(?=(con|prn|aux|nul|com\d|lpt\d)(\.|$))/i, '_');
  const [, fullStem, extension = ''] = /^(.*?)(\.\w{1,10})?$/s.exec(safeName);
  const { read } = new TextEncoder().encodeInto(fullStem, new Uint8Array(MAX_STEM_SIZE_BYTES));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? '' : ` (${copyNumber})`;
    const outputPath = path.join(outputDirectory, fullStem.slice(0, read) + suffix + extension);
    if (!fs.existsSync(outputPath)) {
      return outputPath;
    }
  }
}

async function extractItem(backup, itemId, name, outputDirectory) {
  const partialPath = path.join(outputDirectory, `${itemId}.partial`);
  try {
    await fs.promises.writeFile(partialPath, decryptFile(backup, itemId, 'content'), {
      mode: 0o600,
    });
    fs.renameSync(partialPath, findOutputPath(outputDirectory, name));
  } finally {
    fs.rmSync(partialPath, { force: true });
  }
}

async function readLine(prompt) {
  const lines = createInterface({ input: process.stdin, output: process.stderr, prompt });
  lines.prompt();
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value;
}

async function openBackup(directory) {
  const slotPaths = ['recovery.json', 'recovery-copy.json']
    .map((fileName) => path.join(directory, fileName))
    .filter((slotPath) => fs.existsSync(slotPath));
  if (slotPaths.length === 0) {
    throw new Error(`${directory} is not a Lapwing backup: it has no recovery.json.`);
  }
  const code = parseRecoveryCode(await readLine('Recovery code: '));
  const masterKey = slotPaths.map((slotPath) => openSlot(slotPath, code)).find(Boolean);
  if (!masterKey) {
    throw new Error('That recovery code does not open this backup.');
  }
  return { directory, masterKey };
}

async function decryptBackup(backupDirectory, outputDirectory) {
  if (!backupDirectory || !outputDirectory) {
    throw new Error('Usage: node decryptBackup.mjs <backup directory> <output directory>');
  }
  const backup = await openBackup(backupDirectory);
  const indexedItems = decryptJson(backup, '', 'index')?.items ?? [];
  const namesById = new Map(indexedItems.map((item) => [item.id, item.name]));
  const candidateIds = new Set([...namesById.keys(), ...fs.readdirSync(backupDirectory)]);
  const itemIds = [...candidateIds].filter((itemId) => ITEM_ID_PATTERN.test(itemId));
  fs.mkdirSync(outputDirectory, { recursive: true });

  let decryptedCount = 0;
  for (const itemId of itemIds) {
    const name = namesById.get(itemId) ?? decryptJson(backup, itemId, 'metadata')?.name ?? itemId;
    try {
      await extractItem(backup, itemId, name, outputDirectory);
      decryptedCount += 1;
    } catch (error) {
      const reason = error.code === 'ENOENT' ? 'it is missing' : error.message;
      console.error(`Skipped ${JSON.stringify(name)}: ${reason}.`);
      process.exitCode = 1;
    }
  }
  console.log(`Decrypted ${decryptedCount} of ${itemIds.length} items into ${outputDirectory}`);
}

decryptBackup(...process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 2;
});
