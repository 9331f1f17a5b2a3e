/**
 * Runs each `<name>.evaluation.ts` in this directory. Its default export receives the absolute
 * path of the data directory and prints its figures.
 */
import { statSync } from 'node:fs';
import path from 'node:path';

import { findScripts, runCommand, runScript } from '../measurement/scriptRunner';

runCommand(async ([dataDirectory, ...names]) => {
  if (dataDirectory === undefined) {
    throw new Error('Usage: npm run evaluate -- <data_directory> [name...]');
  }
  if (!statSync(dataDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`data_directory "${dataDirectory}" is not a directory`);
  }
  for (const { name, filePath } of findScripts(__dirname, ['.evaluation.ts'], names)) {
    console.log(`\n${name}`);
    await runScript(filePath, path.resolve(dataDirectory));
  }
});
