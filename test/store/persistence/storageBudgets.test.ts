import { STORE_FEATURES } from '../../../src/store/features';
import { STORAGE_BUDGET_BYTES } from '../../support/storageBudgets';

const MAX_KEY_SIZE_BYTES = 512_000;

/** Android allows 6 MB. The rest is for SQLite's overhead and the copies of unreadable values. */
const MAX_TOTAL_SIZE_BYTES = 4_000_000;

describe('the storage budgets', () => {
  const budgets = Object.values(STORAGE_BUDGET_BYTES);

  it('cover every stored slice', () => {
    const slices = STORE_FEATURES.flatMap((feature) => feature.persistedSlices ?? []);

    expect(Object.keys(STORAGE_BUDGET_BYTES).sort()).toEqual(slices.map(({ name }) => name).sort());
  });

  it('allow at most 512 KB per key', () => {
    expect(Math.max(...budgets)).toBeLessThanOrEqual(MAX_KEY_SIZE_BYTES);
  });

  it('total less than 4 MB', () => {
    expect(budgets.reduce((sum, bytes) => sum + bytes)).toBeLessThan(MAX_TOTAL_SIZE_BYTES);
  });
});
