import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export interface Script {
  /** The file name up to its first full stop. */
  name: string;
  filePath: string;
}

/** Lists the files in `directory` that end in one of `suffixes`; all of them if `names` is empty. */
export function findScripts(directory: string, suffixes: string[], names: string[]): Script[] {
  const scripts = readdirSync(directory)
    .filter((fileName) => suffixes.some((suffix) => fileName.endsWith(suffix)))
    .sort()
    .map((fileName) => ({
      name: fileName.slice(0, fileName.indexOf('.')),
      filePath: path.join(directory, fileName),
    }));
  const knownNames = new Set(scripts.map(({ name }) => name));
  const unknownName = names.find((name) => !knownNames.has(name));
  if (unknownName !== undefined) {
    throw new RangeError(`name "${unknownName}" is not one of: ${[...knownNames].join(', ')}`);
  }
  return scripts.filter(({ name }) => names.length === 0 || names.includes(name));
}

/** Calls the default export of the module at `filePath` and returns its awaited result. */
export async function runScript(filePath: string, ...parameters: string[]): Promise<unknown> {
  const script = createRequire(__filename)(filePath) as {
    default: (...parameters: string[]) => unknown;
  };
  return await script.default(...parameters);
}

/** Runs a command's `main` and turns its rejection into a message with exit code 1. */
export function runCommand(main: (commandArguments: string[]) => Promise<void>): void {
  main(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
