import path from 'node:path';

import { createFile } from './vault';

/** Written once by format version 1. Never regenerate it: every later release must restore it. */
export const BACKUP_V1 = {
  directory: path.join(__dirname, '../fixtures/backupV1'),
  code: 'A2DA-8W5X-F78T3-V0S3-JVV9-17948',
  files: [
    createFile('Café 01.jpg'),
    createFile('Clip.mp4', 'video/mp4', 3000),
    createFile('Empty.txt', 'text/plain', 0),
  ],
};
