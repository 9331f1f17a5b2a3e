import { readFileSync } from 'node:fs';
import path from 'node:path';

import { STORE_FEATURES } from '../../../src/store/features';
import { rootReducer } from '../../../src/store/rootReducer';

const PERSISTED_SLICES = STORE_FEATURES.flatMap((feature) => feature.persistedSlices ?? []);

describe('the released storage formats', () => {
  it.each(PERSISTED_SLICES)('loads the version 1 fixture of $name whole', (slice) => {
    const text = readFileSync(
      path.join(__dirname, `../../fixtures/storage/${slice.name}.v1.json`),
      'utf8',
    );

    const state = rootReducer(undefined, slice.parseStoredText(text));

    expect(JSON.parse(slice.serializeState(state))).toEqual(JSON.parse(text));
  });
});
