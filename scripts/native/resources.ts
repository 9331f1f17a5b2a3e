import { readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';

import {
  findCaptures,
  getDifference,
  listFiles,
  type SourceFile,
  stripComments,
} from './sourceFiles';
import { findElements, parseXml } from './xml';

/** Returns `type/name` for each resource under a `res` directory. */
export function listResources(resourceDirectory: string): string[] {
  return listFiles(resourceDirectory).flatMap((path) => {
    const directoryName = basename(dirname(path));
    if (directoryName === 'values') {
      return findElements(parseXml(readFileSync(path, 'utf8')), 'resources')
        .flatMap(({ children }) => children)
        .map(({ tagName, attributes }) => `${attributes.type ?? tagName}/${attributes.name}`);
    }
    // A translation or night value cannot stand in for a missing default.
    if (directoryName.startsWith('values-')) {
      return [];
    }
    return [`${directoryName.split('-')[0]}/${basename(path).split('.')[0]}`];
  });
}

/** References to the platform's resources, `android.R.*` and `@android:*`, do not match. */
function findReferences({ path, text }: SourceFile): string[] {
  if (path.endsWith('.xml')) {
    return findCaptures(text, /[">]@(\w+\/[\w.]+)/g);
  }
  return findCaptures(stripComments(text), /(?<![\w.])R\.(\w+\.\w+)/g).map((reference) =>
    reference.replace('.', '/'),
  );
}

export function findResourceProblems(files: SourceFile[], resources: string[]): string[] {
  const layoutIds = files.flatMap(({ text }) => findCaptures(text, /"@\+(id\/\w+)/g));
  return files.flatMap((file) =>
    getDifference(findReferences(file), [...resources, ...layoutIds]).map(
      (reference) => `${file.path}: resource ${reference} does not exist`,
    ),
  );
}

function listStringNames(files: SourceFile[]): string[] {
  return files
    .flatMap(({ text }) => findElements(parseXml(text), 'string'))
    .flatMap(({ attributes }) => attributes.name ?? []);
}

export function findTranslationProblems(
  defaultFiles: SourceFile[],
  hindiFiles: SourceFile[],
): string[] {
  return getDifference(listStringNames(defaultFiles), listStringNames(hindiFiles)).map(
    (name) => `String ${name} is missing from values-hi`,
  );
}
