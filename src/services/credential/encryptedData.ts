import { DIRECTORIES } from '../../constants/directories';
import type { Ports } from '../../ports';

/** `keys` is last: an interrupted archive then still leads to recovery, never to onboarding. */
const ENCRYPTED_DIRECTORIES = [DIRECTORIES.vault, DIRECTORIES.intruders, DIRECTORIES.keys];

type DataPorts = Pick<Ports, 'privateFiles'>;

async function findEncryptedDirectories({ privateFiles }: DataPorts): Promise<string[]> {
  const presence = await Promise.all(
    ENCRYPTED_DIRECTORIES.map((path) => privateFiles.hasPath(path)),
  );
  return ENCRYPTED_DIRECTORIES.filter((_, index) => presence[index]);
}

/** Returns the first archive without `keys`, so that an interrupted one is completed. */
async function findOpenArchivePath({ privateFiles }: DataPorts): Promise<string> {
  let archiveNumber = 1;
  while (
    await privateFiles.hasPath(`${DIRECTORIES.archive}/${archiveNumber}/${DIRECTORIES.keys}`)
  ) {
    archiveNumber += 1;
  }
  return `${DIRECTORIES.archive}/${archiveNumber}`;
}

/** Resolves to whether any file depends on an existing `masterKey`. */
export async function hasEncryptedData(ports: DataPorts): Promise<boolean> {
  return (await findEncryptedDirectories(ports)).length > 0;
}

/** Moves the ciphertext and its recovery slot to `archive/<number>/`, where the old code opens it. */
export async function archiveEncryptedData(ports: DataPorts): Promise<void> {
  const archivePath = await findOpenArchivePath(ports);
  for (const directory of await findEncryptedDirectories(ports)) {
    await ports.privateFiles.renamePath(directory, `${archivePath}/${directory}`);
  }
}
