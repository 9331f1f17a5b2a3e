import { utf8 } from '@scure/base';

import { compileSignatureList } from './compileSignatureList';
import { signatureListSchema, signatureUpdateSchema } from './signatureSchemas';
import { DIRECTORIES } from '../../constants/directories';
import type { Ports } from '../../ports';
import type { SignatureList, SignatureUpdate } from '../../ports/signatures';
import { logError } from '../../utils/logError';
import { parseJson } from '../../utils/parseJson';
import { createTaskQueue } from '../../utils/taskQueue';

export const STORED_LIST_PATH = `${DIRECTORIES.signatures}/list.v1.json`;
export const MAX_UPDATE_ITEM_COUNT = 1_000_000;
const MAX_LIST_SIZE_BYTES = 32 * 1024 * 1024;

export type UpdateOutcome = 'updated' | 'notNewer' | 'malformed' | 'oversized';

export interface SignatureRepository {
  /** Resolves to the newer of the bundled and the stored list. The first call loads them. */
  getList(): Promise<SignatureList>;
  /** Rejects when the file cannot be written. The current list changes only with `updated`. */
  applyUpdate(update: SignatureUpdate): Promise<UpdateOutcome>;
}

export function createSignatureRepository({
  bundledSignatures,
  privateFiles,
}: Pick<Ports, 'bundledSignatures' | 'privateFiles'>): SignatureRepository {
  const enqueueUpdate = createTaskQueue();
  let currentList: Promise<SignatureList> | null = null;

  async function readStoredList(): Promise<SignatureList | null> {
    try {
      const bytes = await privateFiles.readFile(STORED_LIST_PATH);
      return bytes && parseJson(utf8.encode(bytes), signatureListSchema);
    } catch (error) {
      logError(error);
      return null;
    }
  }

  async function loadList(): Promise<SignatureList> {
    const stored = await readStoredList();
    const bundled = bundledSignatures.getSignatureList();
    return stored !== null && stored.listVersion > bundled.listVersion ? stored : bundled;
  }

  function getList(): Promise<SignatureList> {
    currentList ??= loadList();
    return currentList;
  }

  async function applyUpdate(update: SignatureUpdate): Promise<UpdateOutcome> {
    // Before validation, whose cost grows with the item count.
    if (Array.isArray(update.items) && update.items.length > MAX_UPDATE_ITEM_COUNT) {
      return 'oversized';
    }
    if (update.version <= (await getList()).listVersion) {
      return 'notNewer';
    }
    const parsed = signatureUpdateSchema.safeParse(update);
    if (!parsed.success) {
      return 'malformed';
    }
    const list = compileSignatureList(parsed.data);
    const bytes = utf8.decode(JSON.stringify(list));
    if (bytes.length > MAX_LIST_SIZE_BYTES) {
      return 'oversized';
    }
    await privateFiles.replaceFile(STORED_LIST_PATH, bytes);
    currentList = Promise.resolve(list);
    return 'updated';
  }

  return { getList, applyUpdate: (update) => enqueueUpdate(() => applyUpdate(update)) };
}
