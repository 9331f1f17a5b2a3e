import { readFrom, throwUnreadable } from './fileAccess';
import { writeItem } from './itemWriter';
import { type GetPassOptions, ignoreFailure, requireSuccess, TransferError } from './transfer';
import { getCipherParameters, type Vault, type VaultFilePorts } from './vaultFiles';
import { getItemKind, MAX_FILE_SIZE_BYTES, UNKNOWN_MIME_TYPE, type VaultItem } from './vaultItem';
import type { GalleryAsset, SourceFile } from '../../ports/gallery';
import type { ByteSink } from '../encryption/segmentPipeline';
import { encryptStream } from '../encryption/streamCipher';

function requireAllowedSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new TransferError('tooLarge');
  }
}

function createItem(ports: VaultFilePorts, file: SourceFile, sizeBytes: number): VaultItem {
  const mimeType = file.mimeType || UNKNOWN_MIME_TYPE;
  return {
    id: ports.cryptography.createUuid(),
    kind: getItemKind(mimeType),
    name: file.name,
    mimeType,
    sizeBytes,
    addedAtMs: ports.clock.getWallTimeMs(),
    durationMs: file.durationMs,
  };
}

/** Resolves once a verified copy of `file` is in the vault. It never changes `file`. */
export async function importFile(
  vault: Vault,
  file: SourceFile,
  getPassOptions: GetPassOptions,
): Promise<VaultItem> {
  const { ports } = vault;
  const reportedSizeBytes = file.sizeBytes ?? 0;
  // Opening a cloud document downloads it, so the picker's figure is checked first.
  requireAllowedSize(reportedSizeBytes);

  return readFrom(ports.externalFiles.openReader(file.uri), async (source) => {
    requireAllowedSize(source.sizeBytes);
    const item = createItem(ports, file, source.sizeBytes || reportedSizeBytes);

    async function writeContent(sink: ByteSink): Promise<number> {
      const sizeBytes = requireSuccess(
        await encryptStream(source, sink, getCipherParameters(vault, item.id, 'content'), {
          ...getPassOptions('copy', item.sizeBytes),
          maxSizeBytes: MAX_FILE_SIZE_BYTES,
        }),
      );
      // A provider that loses its connection ends the stream without an error.
      if (sizeBytes < item.sizeBytes) {
        throw new TransferError('unreadable');
      }
      return sizeBytes;
    }

    const thumbnail =
      item.kind === 'document'
        ? null
        : await ports.thumbnailer.createThumbnail(file.uri, item.kind).catch(() => null);
    return writeItem(vault, { item, thumbnail, writeContent }, getPassOptions);
  });
}

export async function deleteTemporaryCopies(
  { externalFiles }: VaultFilePorts,
  files: readonly SourceFile[],
): Promise<void> {
  for (const file of files.filter(({ isTemporaryCopy }) => isTemporaryCopy)) {
    await ignoreFailure(externalFiles.deleteEntry(file.uri));
  }
}

/** Passes every file of `asset` to `readFiles`, and deletes the temporary ones afterwards. */
export async function readAssetFiles(
  ports: VaultFilePorts,
  asset: GalleryAsset,
  readFiles: (files: SourceFile[]) => Promise<void>,
): Promise<void> {
  const files = await ports.gallery.getAssetFiles(asset).catch(throwUnreadable);
  try {
    await readFiles(files);
  } finally {
    await deleteTemporaryCopies(ports, files);
  }
}
