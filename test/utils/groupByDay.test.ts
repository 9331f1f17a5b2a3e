import { groupByDay } from '../../src/utils/groupByDay';

const MIDNIGHT_MS = new Date(2027, 0, 8).getTime();

describe('groupByDay', () => {
  it('starts a new section at local midnight', () => {
    const timesMs = [MIDNIGHT_MS + 1, MIDNIGHT_MS, MIDNIGHT_MS - 1];

    const sections = groupByDay(timesMs, (timeMs) => timeMs, MIDNIGHT_MS + 1);

    expect(sections).toMatchObject([
      { label: 'Today', items: [MIDNIGHT_MS + 1, MIDNIGHT_MS] },
      { label: 'Yesterday', items: [MIDNIGHT_MS - 1] },
    ]);
  });
});
