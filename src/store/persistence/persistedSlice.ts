import type { UnknownAction } from '@reduxjs/toolkit';
import { z, type ZodType } from 'zod';

import { parseJson } from '../../utils/parseJson';
import type { RootState } from '../types';

interface PersistedSliceOptions<Data> {
  name: string;
  /** Raise it, with a migration and a fixture, when stored data no longer matches `schema`. */
  version: number;
  schema: ZodType<Data>;
  selectData: (state: RootState) => Data;
  /** Shrinks the data to its size limit. It runs at each write, whereas `selectData` runs at each action. */
  limitData?: (data: Data) => Data;
  createLoadedAction: (data: Data) => UnknownAction;
  /** Batches the writes of a slice that changes in bursts. By default a change is written at once. */
  writeDelayMs?: number;
}

export interface PersistedSlice {
  name: string;
  storageKey: string;
  writeDelayMs: number;
  selectData: (state: RootState) => unknown;
  serializeState: (state: RootState) => string;
  /** Returns the action that loads `text`; null when it is malformed or has another version. */
  parseStoredText: (text: string) => UnknownAction | null;
}

/** Describes one storage key, whose value is the JSON `{ version, data }`. */
export function definePersistedSlice<Data>(options: PersistedSliceOptions<Data>): PersistedSlice {
  const { name, version, schema, selectData, createLoadedAction, writeDelayMs = 0 } = options;
  const limitData = options.limitData ?? ((data: Data): Data => data);
  const envelopeSchema = z.object({ version: z.literal(version), data: schema });
  return {
    name,
    storageKey: `lapwing.${name}`,
    writeDelayMs,
    selectData,
    serializeState: (state) => JSON.stringify({ version, data: limitData(selectData(state)) }),
    parseStoredText: (text) => {
      const envelope = parseJson(text, envelopeSchema);
      return envelope && createLoadedAction(envelope.data);
    },
  };
}
