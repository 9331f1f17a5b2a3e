import { lightFormat } from 'date-fns/lightFormat';

import { compareContent, readFrom, writeTo } from './fileAccess';
import { encryptSidecarFiles } from './itemWriter';
import { exportEntry } from './partialExports';
import {
  type BatchControl,
  type BatchResult,
  type FailureReason,
  type GetPassOptions,
  requireSuccess,
  requireVerification,
  runBatch,
  TransferError,
} from './transfer';
import { getCipherParameters, readThumbnail, type Vault, verifyFile } from './vaultFiles';
import { encryptIndex } from './vaultIndex';
import type { BackupRecord, VaultItem } from './vaultItem';
import type { ExternalFiles } from '../../ports/externalFiles';
import { readRecoveryCode, readRecoverySlot, type RecoverySlot } from '../credential/recoverySlot';
import type { ByteSink, ByteSource } from '../encryption/segmentPipeline';
import { verifyStream } from '../encryption/streamCipher';

export const BACKUP_NAME_PREFIX = 'Lapwing backup';

/** Every item depends on the slot, so a backup holds it twice. */
export const SLOT_FILE_NAMES = ['recovery.json', 'recovery-copy.json'];

/** These fail the whole backup. Any other reason concerns one item, which is left out. */
const DESTINATION_FAILURE_REASONS: FailureReason[] = ['unverified', 'writeFailed'];

export interface BackupResult extends BatchResult {
  backup: BackupRecord;
}

/** A restore finds entries by name, and a provider can change the name that it is given. */
async function requireEntryNames(
  externalFiles: ExternalFiles,
  directoryUri: string,
  expectedNames: readonly string[],
): Promise<void> {
  const entries = await externalFiles.listDirectory(directoryUri);
  const names = new Set(entries.map(({ name }) => name.toLowerCase()));
  if (!expectedNames.every((name) => names.has(name))) {
    throw new TransferError('unverified');
  }
}

async function writeVerifiedFile(
  externalFiles: ExternalFiles,
  directoryUri: string,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  const uri = await externalFiles.createFile(directoryUri, name);
  const writeBytes = (sink: ByteSink): Promise<void> => sink.writeBytes(bytes);
  await writeTo(externalFiles.openWriter(uri), writeBytes);
  await requireVerification(
    readFrom(externalFiles.openReader(uri), (copy) => compareContent(copy, writeBytes)),
  );
}

/** Returns a source that also writes to `sink` whatever is read from it. */
function teeSource(source: ByteSource, sink: ByteSink): ByteSource {
  return {
    readBytes: async (byteCount) => {
      const bytes = await source.readBytes(byteCount);
      await sink.writeBytes(bytes);
      return bytes;
    },
  };
}

async function copyItemFiles(
  vault: Vault,
  item: VaultItem,
  directoryUri: string,
  getPassOptions: GetPassOptions,
): Promise<void> {
  const { externalFiles } = vault.ports;
  const parameters = getCipherParameters(vault, item.id, 'content');
  const contentUri = await externalFiles.createFile(directoryUri, 'content');
  // Authenticating during the copy tells a damaged item from a faulty destination.
  const copyResult = await readFrom(vault.storage.openFile(item.id, 'content'), (source) =>
    writeTo(externalFiles.openWriter(contentUri), (sink) =>
      verifyStream(teeSource(source, sink), parameters, getPassOptions('copy', item.sizeBytes)),
    ),
  );
  const sizeBytes = requireSuccess(copyResult);
  await requireVerification(
    verifyFile(
      externalFiles.openReader(contentUri),
      parameters,
      getPassOptions('verify', sizeBytes),
    ),
  );
  const thumbnail = await readThumbnail(vault, item.id);
  const sidecarFiles = await encryptSidecarFiles(vault, { ...item, sizeBytes }, thumbnail);
  for (const [role, bytes] of sidecarFiles) {
    await writeVerifiedFile(externalFiles, directoryUri, role, bytes);
  }
  await requireEntryNames(externalFiles, directoryUri, ['content', ...sidecarFiles.keys()]);
}

/** Rejects unless the stored code opens the slot: a backup with any other slot is useless. */
async function readWorkingSlot({ ports, key }: Vault): Promise<RecoverySlot> {
  const slot = await readRecoverySlot(ports);
  if (slot === null || (await readRecoveryCode(ports, key)) === null) {
    throw new TransferError('unverified');
  }
  return slot;
}

/** Writes `items` to a new directory in `parentUri`. After a rejection no directory remains. */
export async function writeBackup(
  vault: Vault,
  items: readonly VaultItem[],
  parentUri: string,
  control: BatchControl,
): Promise<BackupResult> {
  const { clock, externalFiles } = vault.ports;
  const slot = await readWorkingSlot(vault);
  const createdAtMs = clock.getWallTimeMs();
  const copiedItems: VaultItem[] = [];
  let failures: BatchResult['failures'] = [];

  async function writeDirectory(partialName: string): Promise<string> {
    const backupUri = await externalFiles.createDirectory(parentUri, partialName);
    const batchControl = { ...control, fatalReasons: DESTINATION_FAILURE_REASONS };
    const result = await runBatch(items, batchControl, async (item, getPassOptions) => {
      const itemUri = await externalFiles.createDirectory(backupUri, item.id);
      try {
        await copyItemFiles(vault, item, itemUri, getPassOptions);
      } catch (error) {
        await externalFiles.deleteEntry(itemUri);
        throw error;
      }
      copiedItems.push(item);
    });
    if (result.isCancelled) {
      throw new TransferError('cancelled');
    }
    failures = result.failures;
    // An empty directory would pass for the newest backup.
    if (copiedItems.length === 0) {
      throw new TransferError(failures[0]?.reason ?? 'missing');
    }

    const indexBytes = await encryptIndex(vault, { items: copiedItems, lastBackup: null });
    await writeVerifiedFile(externalFiles, backupUri, 'index', indexBytes);
    const slotBytes = new TextEncoder().encode(JSON.stringify(slot));
    for (const fileName of SLOT_FILE_NAMES) {
      await writeVerifiedFile(externalFiles, backupUri, fileName, slotBytes);
    }
    const itemIds = copiedItems.map(({ id }) => id);
    await requireEntryNames(externalFiles, backupUri, [...itemIds, 'index', ...SLOT_FILE_NAMES]);
    return backupUri;
  }

  const name = `${BACKUP_NAME_PREFIX} ${lightFormat(createdAtMs, 'yyyy-MM-dd HH-mm')}`;
  await exportEntry(vault.ports, parentUri, name, writeDirectory);
  return {
    completedCount: copiedItems.length,
    failures,
    isCancelled: false,
    backup: { createdAtMs, recoverySalt: slot.salt, itemIds: copiedItems.map(({ id }) => id) },
  };
}
