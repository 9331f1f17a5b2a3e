import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const MODULE_DIRECTORY = 'modules/lapwing';
export const MODULE_SOURCE_DIRECTORY = `${MODULE_DIRECTORY}/android/src/main`;

export interface SourceFile {
  path: string;
  text: string;
}

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

export function readSourceFiles(directory: string, extension: string): SourceFile[] {
  return listFiles(directory)
    .filter((path) => path.endsWith(extension))
    .map((path) => ({ path, text: readFileSync(path, 'utf8') }));
}

/** Removes Kotlin or Swift comments. A string is matched first, because a URI in it contains `//`. */
export function stripComments(text: string): string {
  return text.replace(/("""[\s\S]*?"""|"(?:\\.|[^"\\\n])*")|\/\/.*|\/\*[\s\S]*?\*\//g, '$1');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

export function getDifference(values: string[], excludedValues: string[]): string[] {
  return [...new Set(values)].filter((value) => !excludedValues.includes(value));
}
