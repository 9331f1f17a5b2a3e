import { z } from 'zod';

import { normalizeSearchText } from '../../utils/normalizeSearchText';

export const MAX_FILE_SIZE_BYTES = 2 ** 31;
export const UNKNOWN_MIME_TYPE = 'application/octet-stream';
export const ITEM_KINDS = ['photo', 'video', 'document'] as const;

export type ItemKind = (typeof ITEM_KINDS)[number];

/** The plaintext of an item's `metadata` file, and an entry of the index. */
export const vaultItemSchema = z.object({
  id: z.guid(),
  kind: z.enum(ITEM_KINDS),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  addedAtMs: z.number(),
  durationMs: z.number().nullable(),
});

export interface VaultItem extends z.infer<typeof vaultItemSchema> {
  /** Set by `createUnnamedItem`, and never stored. */
  isMetadataLost?: true;
}

export const vaultIndexSchema = z.object({
  items: z.array(vaultItemSchema),
  lastBackup: z
    .object({
      createdAtMs: z.number(),
      /** Identifies the recovery code that opens the backup. */
      recoverySalt: z.string(),
      itemIds: z.array(z.string()),
    })
    .nullable(),
});

export type BackupRecord = NonNullable<z.infer<typeof vaultIndexSchema>['lastBackup']>;

export interface VaultIndex {
  items: VaultItem[];
  lastBackup: BackupRecord | null;
}

/** Image types that neither phone gallery displays. */
const DOCUMENT_IMAGE_TYPE_PATTERN = /^image\/(svg|vnd\.)/;

export function getItemKind(mimeType: string): ItemKind {
  if (mimeType.startsWith('image/') && !DOCUMENT_IMAGE_TYPE_PATTERN.test(mimeType)) {
    return 'photo';
  }
  return mimeType.startsWith('video/') ? 'video' : 'document';
}

/** Describes an item whose metadata is unreadable, so that its content can still be exported. */
export function createUnnamedItem(id: string): VaultItem {
  return {
    id,
    kind: 'document',
    name: id,
    mimeType: UNKNOWN_MIME_TYPE,
    sizeBytes: 0,
    addedAtMs: 0,
    durationMs: null,
    isMetadataLost: true,
  };
}

export function getTotalSizeBytes(items: readonly VaultItem[]): number {
  return items.reduce((sum, item) => sum + item.sizeBytes, 0);
}

export function sortNewestFirst(items: readonly VaultItem[]): VaultItem[] {
  return [...items].sort((left, right) => right.addedAtMs - left.addedAtMs);
}

export function countItemsWithoutBackup({ items, lastBackup }: VaultIndex): number {
  const backedUpIds = new Set(lastBackup?.itemIds);
  return items.filter((item) => !backedUpIds.has(item.id)).length;
}

/** Returns the items of `kind` whose name contains every word of `query`. */
export function filterItems(
  items: readonly VaultItem[],
  kind: ItemKind | 'all',
  query: string,
): VaultItem[] {
  const words = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  return items.filter(
    (item) =>
      (kind === 'all' || item.kind === kind) &&
      words.every((word) => normalizeSearchText(item.name).includes(word)),
  );
}
