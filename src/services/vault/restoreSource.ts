import { BACKUP_NAME_PREFIX, SLOT_FILE_NAMES } from './backup';
import { readFrom } from './fileAccess';
import { createExternalStorage, createPrivateStorage, type ItemStorage } from './itemStorage';
import type { VaultFilePorts } from './vaultFiles';
import { DIRECTORIES } from '../../constants/directories';
import type { DirectoryEntry, ExternalFiles } from '../../ports/externalFiles';
import {
  openRecoverySlot,
  parseRecoverySlot,
  RECOVERY_SLOT_PATH,
  type RecoverySlot,
} from '../credential/recoverySlot';

const MAX_SLOT_SIZE_BYTES = 4096;

/** Items under another `masterKey`, with the slots that a recovery code opens. */
export interface RestoreSource {
  storage: ItemStorage;
  slots: RecoverySlot[];
  itemCount: number;
  /** The private directory of the items when they are an archive; null for a backup. */
  archivePath: string | null;
}

export type BackupSearchResult =
  | { status: 'found'; source: RestoreSource }
  | { status: 'notFound' | 'severalFound' | 'unreadable' };

function filterSlotFiles(entries: DirectoryEntry[]): DirectoryEntry[] {
  return entries.filter(({ name }) => SLOT_FILE_NAMES.includes(name.toLowerCase()));
}

function readSlotFile(externalFiles: ExternalFiles, uri: string): Promise<RecoverySlot | null> {
  return readFrom(externalFiles.openReader(uri), async (source) =>
    parseRecoverySlot(await source.readBytes(MAX_SLOT_SIZE_BYTES)),
  ).catch(() => null);
}

/** Accepts the directory of a backup, or a directory that contains exactly one backup. */
export async function findBackup(
  externalFiles: ExternalFiles,
  directoryUri: string,
): Promise<BackupSearchResult> {
  const entries = await externalFiles.listDirectory(directoryUri);
  const slotFiles = filterSlotFiles(entries);
  if (slotFiles.length === 0) {
    const [backup, otherBackup] = entries.filter(
      ({ isDirectory, name }) => isDirectory && name.startsWith(BACKUP_NAME_PREFIX),
    );
    if (otherBackup) {
      return { status: 'severalFound' };
    }
    return backup ? findBackup(externalFiles, backup.uri) : { status: 'notFound' };
  }

  const candidates = await Promise.all(
    slotFiles.map(({ uri }) => readSlotFile(externalFiles, uri)),
  );
  const slots = candidates.filter((slot) => slot !== null);
  if (slots.length === 0) {
    return { status: 'unreadable' };
  }
  const storage = createExternalStorage(externalFiles, entries);
  const itemCount = (await storage.listItemIds()).length;
  return { status: 'found', source: { storage, slots, itemCount, archivePath: null } };
}

/** Resolves to the vaults that "Start again" set aside and that still hold items. */
export async function findArchives({ privateFiles }: VaultFilePorts): Promise<RestoreSource[]> {
  const archives: RestoreSource[] = [];
  for (const archiveName of await privateFiles.listDirectory(DIRECTORIES.archive)) {
    const rootPath = `${DIRECTORIES.archive}/${archiveName}`;
    const archivePath = `${rootPath}/${DIRECTORIES.vault}`;
    const storage = createPrivateStorage(privateFiles, archivePath);
    const itemCount = (await storage.listItemIds()).length;
    const slotBytes = await privateFiles.readFile(`${rootPath}/${RECOVERY_SLOT_PATH}`);
    const slot = slotBytes && parseRecoverySlot(slotBytes);
    if (slot !== null && itemCount > 0) {
      archives.push({ storage, slots: [slot], itemCount, archivePath });
    }
  }
  return archives;
}

/** Resolves to the `masterKey` of `source`; to null when `code` opens none of its slots. */
export async function recoverSourceKey(
  { cryptography }: VaultFilePorts,
  source: RestoreSource,
  code: Uint8Array,
): Promise<Uint8Array | null> {
  const keys = await Promise.all(
    source.slots.map((slot) => openRecoverySlot(cryptography, slot, code).catch(() => null)),
  );
  return keys.find((key) => key !== null) ?? null;
}
