import { z, type ZodType } from 'zod';

import { writeKeystoreEntry } from './keystoreThunks';
import { readJsonEntry } from '../../utils/readJsonEntry';
import { createTaskQueue } from '../../utils/taskQueue';
import type { ListenerContext, RootState } from '../types';

interface ReplicaOptions<Data> {
  entryName: string;
  version: number;
  schema: ZodType<Data>;
  selectData: (state: RootState) => Data;
  restoreData: (data: Data) => void;
}

/**
 * Restores the keystore entry `{ version, data }`, then keeps it equal to the selected state, so
 * that a corrupt, slow or full AsyncStorage turns no alarm off.
 */
export async function startKeystoreReplica<Data>(
  { dispatch, ports, watchState }: ListenerContext,
  { entryName, version, schema, selectData, restoreData }: ReplicaOptions<Data>,
): Promise<void> {
  const entrySchema = z.object({ version: z.literal(version), data: schema });
  const entry = await readJsonEntry(ports.keystore, entryName, entrySchema).catch(() => null);
  if (entry !== null) {
    restoreData(entry.data);
  }
  const enqueueTask = createTaskQueue();
  watchState(selectData, (data) => {
    void enqueueTask(() => dispatch(writeKeystoreEntry(entryName, { version, data })));
  });
}
