import { findUniqueName } from './fileNames';
import { ignoreFailure } from './transfer';
import type { VaultFilePorts } from './vaultFiles';
import { DIRECTORIES } from '../../constants/directories';

/** One file per unfinished export, named after its partial entry, with the parent's bookmark. */
const JOURNAL_PATH = `${DIRECTORIES.vault}/exports`;

async function deletePartialExport(
  { externalFiles, privateFiles }: VaultFilePorts,
  parentUri: string,
  partialName: string,
): Promise<void> {
  const entries = await externalFiles.listDirectory(parentUri);
  // A document provider can append an extension to the requested name.
  for (const entry of entries.filter(({ name }) => name.startsWith(partialName))) {
    await externalFiles.deleteEntry(entry.uri);
  }
  await privateFiles.deletePath(`${JOURNAL_PATH}/${partialName}`);
}

async function deleteRecordedExport(ports: VaultFilePorts, partialName: string): Promise<void> {
  const record = await ports.privateFiles.readFile(`${JOURNAL_PATH}/${partialName}`);
  if (record !== null) {
    const parentUri = await ports.externalFiles.resolveBookmark(new TextDecoder().decode(record));
    await deletePartialExport(ports, parentUri, partialName);
  }
}

/** Deletes what interrupted exports left. The record of an unreachable directory is kept. */
export async function deletePartialExports(ports: VaultFilePorts): Promise<void> {
  for (const partialName of await ports.privateFiles.listDirectory(JOURNAL_PATH)) {
    await ignoreFailure(deleteRecordedExport(ports, partialName));
  }
}

/**
 * Adds a file or directory to `parentUri` whole or not at all. `writeEntry` creates and verifies
 * it under a temporary name and resolves to its URI. It is then renamed to a unique form of `name`.
 */
export async function exportEntry(
  ports: VaultFilePorts,
  parentUri: string,
  name: string,
  writeEntry: (partialName: string) => Promise<string>,
): Promise<void> {
  const { cryptography, externalFiles, privateFiles } = ports;
  const partialName = `lapwing-${cryptography.createUuid()}.partial`;
  const recordPath = `${JOURNAL_PATH}/${partialName}`;
  const bookmark = await externalFiles.createBookmark(parentUri);
  await privateFiles.replaceFile(recordPath, new TextEncoder().encode(bookmark));
  try {
    const entryUri = await writeEntry(partialName);
    const existingNames = (await externalFiles.listDirectory(parentUri)).map((entry) => entry.name);
    await externalFiles.renameEntry(entryUri, findUniqueName(name, existingNames));
  } catch (error) {
    await ignoreFailure(deletePartialExport(ports, parentUri, partialName));
    throw error;
  }
  await ignoreFailure(privateFiles.deletePath(recordPath));
}
