import { z, type ZodType } from 'zod';

import { createSliceWriter } from './sliceWriter';
import { readJsonEntry } from '../../utils/readJsonEntry';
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
  context: ListenerContext,
  { entryName, version, schema, selectData, restoreData }: ReplicaOptions<Data>,
): Promise<void> {
  const { keystore } = context.ports;
  const entrySchema = z.object({ version: z.literal(version), data: schema });
  const entry = await readJsonEntry(keystore, entryName, entrySchema).catch(() => null);
  if (entry !== null) {
    restoreData(entry.data);
  }
  const requestWrite = createSliceWriter(context, {
    name: `keystore.${entryName}`,
    writeState: (state) =>
      keystore.setEntry(entryName, JSON.stringify({ version, data: selectData(state) })),
  });
  context.watchState(selectData, requestWrite);
}
