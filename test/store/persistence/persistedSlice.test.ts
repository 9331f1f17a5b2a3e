import { z } from 'zod';

import { definePersistedSlice } from '../../../src/store/persistence/persistedSlice';

it('stores the data that limitData returns', () => {
  const slice = definePersistedSlice({
    name: 'numbers',
    version: 1,
    schema: z.number().array(),
    selectData: (state) => state.numbers,
    limitData: (numbers) => numbers.slice(0, 2),
    createLoadedAction: (payload) => ({ type: 'numbersLoaded', payload }),
  });

  expect(slice.serializeState({ numbers: [1, 2, 3] })).toBe('{"version":1,"data":[1,2]}');
});
