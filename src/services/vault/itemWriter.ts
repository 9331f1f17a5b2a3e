import { writeTo } from './fileAccess';
import { type GetPassOptions, ignoreFailure, requireVerification, TransferError } from './transfer';
import {
  encryptJson,
  getCipherParameters,
  type Vault,
  type VaultFilePorts,
  verifyFile,
} from './vaultFiles';
import { type VaultItem, vaultItemSchema } from './vaultItem';
import { DIRECTORIES } from '../../constants/directories';
import { encryptBytes } from '../encryption/bytesCipher';
import { type FileRole, getEncryptedSizeBytes } from '../encryption/fileFormat';
import type { ByteSink } from '../encryption/segmentPipeline';

/** Left free for thumbnails, the index and the app's other data. */
const RESERVED_SPACE_BYTES = 16 * 1024 * 1024;

export interface ItemDraft {
  /** Its `sizeBytes` is an estimate. */
  item: VaultItem;
  thumbnail: Uint8Array | null;
  /** Writes the encrypted content, and resolves to the size of its plaintext. */
  writeContent: (sink: ByteSink) => Promise<number>;
}

export function createStagingPath({ cryptography }: VaultFilePorts): string {
  return `${DIRECTORIES.staging}/${cryptography.createUuid()}`;
}

export async function requireFreeSpace(ports: VaultFilePorts, sizeBytes: number): Promise<void> {
  const requiredBytes = getEncryptedSizeBytes(sizeBytes) + RESERVED_SPACE_BYTES;
  if ((await ports.privateFiles.getFreeBytes()) < requiredBytes) {
    throw new TransferError('noSpace');
  }
}

/** Resolves to the encrypted files that accompany an item's content. */
export async function encryptSidecarFiles(
  vault: Vault,
  item: VaultItem,
  thumbnail: Uint8Array | null,
): Promise<Map<FileRole, Uint8Array>> {
  const files = new Map<FileRole, Uint8Array>();
  const metadataParameters = getCipherParameters(vault, item.id, 'metadata');
  files.set('metadata', await encryptJson(vaultItemSchema.parse(item), metadataParameters));
  if (thumbnail !== null) {
    const thumbnailParameters = getCipherParameters(vault, item.id, 'thumbnail');
    files.set('thumbnail', await encryptBytes(thumbnail, thumbnailParameters));
  }
  return files;
}

async function stageItem(
  vault: Vault,
  stagingPath: string,
  draft: ItemDraft,
  getPassOptions: GetPassOptions,
): Promise<VaultItem> {
  const { privateFiles } = vault.ports;
  const sizeBytes = await writeTo(
    privateFiles.openWriter(`${stagingPath}/content`),
    draft.writeContent,
  );
  const item = { ...draft.item, sizeBytes };
  const sidecarFiles = await encryptSidecarFiles(vault, item, draft.thumbnail);
  for (const [role, bytes] of sidecarFiles) {
    await writeTo(privateFiles.openWriter(`${stagingPath}/${role}`), (sink) =>
      sink.writeBytes(bytes),
    );
  }
  for (const role of ['content', ...sidecarFiles.keys()] as const) {
    await requireVerification(
      verifyFile(
        privateFiles.openReader(`${stagingPath}/${role}`),
        getCipherParameters(vault, item.id, role),
        role === 'content' ? getPassOptions('verify', sizeBytes) : {},
      ),
    );
  }
  return item;
}

async function commitItem(
  { privateFiles }: VaultFilePorts,
  stagingPath: string,
  itemId: string,
): Promise<void> {
  const itemPath = `${DIRECTORIES.vault}/${itemId}`;
  if (!(await privateFiles.hasPath(itemPath))) {
    await privateFiles.renamePath(stagingPath, itemPath);
    return;
  }
  // A restore is repairing the item. Each file is valid by itself, so each is replaced in place.
  for (const fileName of await privateFiles.listDirectory(stagingPath)) {
    await privateFiles.renamePath(`${stagingPath}/${fileName}`, `${itemPath}/${fileName}`);
  }
}

/** Writes, syncs and verifies an item in `staging/`, then renames it into the local vault. */
export async function writeItem(
  vault: Vault,
  draft: ItemDraft,
  getPassOptions: GetPassOptions,
): Promise<VaultItem> {
  const { ports } = vault;
  await requireFreeSpace(ports, draft.item.sizeBytes);
  const stagingPath = createStagingPath(ports);
  try {
    const item = await stageItem(vault, stagingPath, draft, getPassOptions);
    await commitItem(ports, stagingPath, item.id);
    return item;
  } catch (error) {
    // Names a full disk as the cause, before the cleanup frees space.
    await requireFreeSpace(ports, 0);
    throw error;
  } finally {
    await ignoreFailure(ports.privateFiles.deletePath(stagingPath));
  }
}

/** The rename makes the deletion atomic: no item is left with some of its files. */
export async function deleteItem(
  ports: VaultFilePorts,
  itemId: string,
  rootPath: string = DIRECTORIES.vault,
): Promise<void> {
  const stagingPath = createStagingPath(ports);
  await ports.privateFiles.renamePath(`${rootPath}/${itemId}`, stagingPath);
  await ignoreFailure(ports.privateFiles.deletePath(stagingPath));
}
