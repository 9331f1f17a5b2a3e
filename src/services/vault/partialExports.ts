import { findUniqueName } from './fileNames';
import { ignoreFailure } from './transfer';
import type { VaultFilePorts } from './vaultFiles';
import { DIRECTORIES } from '../../constants/directories';

/** One file per unfinished export, named after its partial entry. It holds the parent's URI. */
const JOURNAL_PATH = `${DIRECTORIES.vault}/exports`;

async function deletePartialExport(
  { externalFiles, privateFiles }: VaultFilePorts,
  partialName: string,
): Promise<void> {
  const recordPath = `${JOURNAL_PATH}/${partialName}`;
  const record = await privateFiles.readFile(recordPath);
  if (record === null) {
    return;
  }
  const entries = await externalFiles.listDirectory(new TextDecoder().decode(record));
  // A document provider can append an extension to the requested name.
  for (const entry of entries.filter(({ name }) => name.startsWith(partialName))) {
    await externalFiles.deleteEntry(entry.uri);
  }
  await privateFiles.deletePath(recordPath);
}

/** Deletes what interrupted exports left. The record of an unreachable directory is kept. */
export async function deletePartialExports(ports: VaultFilePorts): Promise<void> {
  for (const partialName of await ports.privateFiles.listDirectory(JOURNAL_PATH)) {
    await ignoreFailure(deletePartialExport(ports, partialName));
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
  await privateFiles.replaceFile(recordPath, new TextEncoder().encode(parentUri));
  try {
    const entryUri = await writeEntry(partialName);
    const existingNames = (await externalFiles.listDirectory(parentUri)).map((entry) => entry.name);
    await externalFiles.renameEntry(entryUri, findUniqueName(name, existingNames));
  } catch (error) {
    await ignoreFailure(deletePartialExport(ports, partialName));
    throw error;
  }
  await ignoreFailure(privateFiles.deletePath(recordPath));
}
