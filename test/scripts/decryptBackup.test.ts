import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { BACKUP_V1 } from '../support/backupFixture';
import {
  createBackup,
  createFile,
  DOCUMENT,
  flipLastByte,
  hashBytes,
  hashFiles,
  PHOTO,
  VIDEO,
} from '../support/vault';

const SCRIPT_PATH = path.join(__dirname, '../../scripts/decryptBackup.mjs');
const FIRST_SEGMENT_SIZE_BYTES = 1_048_520;

let workDirectory: string;

beforeEach(() => {
  workDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lapwing-decryptor-'));
});

afterEach(() => fs.rmSync(workDirectory, { recursive: true }));

/** Runs a copy of the script outside the repository, where it can import nothing of the app's. */
function runDecryptor(backupDirectory: string, code: string) {
  const scriptPath = path.join(workDirectory, 'decryptBackup.mjs');
  const outputDirectory = path.join(workDirectory, 'output');
  fs.copyFileSync(SCRIPT_PATH, scriptPath);
  fs.mkdirSync(outputDirectory, { recursive: true });
  const { status, stderr } = spawnSync(
    process.execPath,
    [scriptPath, backupDirectory, outputDirectory],
    { input: code, encoding: 'utf8' },
  );
  const files = fs
    .readdirSync(outputDirectory)
    .map((name) => ({ name, bytes: fs.readFileSync(path.join(outputDirectory, name)) }));
  return { status, stderr, hashes: hashFiles(files) };
}

function decryptBackup({ code, directoryName, driveFiles }) {
  for (const [relativePath, bytes] of driveFiles) {
    const filePath = path.join(workDirectory, relativePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, bytes);
  }
  return runDecryptor(path.join(workDirectory, directoryName), code);
}

describe('decryptBackup.mjs', () => {
  it('decrypts the committed backup with a code as people type it', () => {
    const typedCode = ` ${BACKUP_V1.code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')}\r\n`;

    expect(runDecryptor(BACKUP_V1.directory, typedCode)).toMatchObject({
      status: 0,
      hashes: hashFiles(BACKUP_V1.files),
    });
  });

  it('decrypts files around a segment boundary', async () => {
    const files = [-1, 0, 1].map((offset) =>
      createFile(`size${offset}.bin`, null, FIRST_SEGMENT_SIZE_BYTES + offset),
    );

    expect(decryptBackup(await createBackup(files)).hashes).toEqual(hashFiles(files));
  });

  it('writes every item into the output directory, whatever its name', async () => {
    const names = [
      '../escape',
      '/etc/x',
      '..',
      '',
      'nul.txt',
      'a\0b',
      '🐦'.repeat(300),
      'same',
      'same',
    ];
    const files = names.map((name, index) => createFile(name, null, 100 + index));

    const { hashes } = decryptBackup(await createBackup(files));

    expect(Object.values(hashes).sort()).toEqual(files.map(({ bytes }) => hashBytes(bytes)).sort());
  });

  it('skips a damaged item by name', async () => {
    const backup = await createBackup([PHOTO, VIDEO, DOCUMENT]);
    const videoPath = backup.getItemPath(VIDEO);
    backup.driveFiles.set(videoPath, flipLastByte(backup.driveFiles.get(videoPath)));

    expect(decryptBackup(backup)).toEqual({
      status: 1,
      stderr: expect.stringContaining('Skipped "Party.mp4": it is damaged.'),
      hashes: hashFiles([PHOTO, DOCUMENT]),
    });
  });

  it('ignores the files that computers add', async () => {
    const backup = await createBackup([PHOTO]);
    backup.driveFiles.set(`${backup.directoryName}/.DS_Store`, Uint8Array.of(1));

    expect(decryptBackup(backup).status).toBe(0);
  });

  it.each([
    [BACKUP_V1.directory, '0'.repeat(26), 'does not open this backup'],
    [BACKUP_V1.directory, '', 'not a whole recovery code'],
    [__dirname, BACKUP_V1.code, 'it has no recovery.json'],
  ])('names the cause of refusal %#', (backupDirectory, code, expectedMessage) => {
    expect(runDecryptor(backupDirectory, code)).toEqual({
      status: 2,
      stderr: expect.stringContaining(expectedMessage),
      hashes: {},
    });
  });
});
