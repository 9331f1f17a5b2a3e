import { runInThisContext } from 'node:vm';

import { HOUR_MS } from '../../../src/constants/time';
import { createDrainChart } from '../../../src/services/battery/drainChart';
import { simulateUsage } from '../../fakes/batterySignals';

// Jest gives a test a copy of process.env, and only the original sets the time zone.
const { env } = runInThisContext('process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

beforeAll(() => {
  env.TZ = 'Europe/London';
});

afterAll(() => {
  env.TZ = originalTimeZone;
});

/** Returns the buckets at `isoTime`, after 48 hours at 2 %/h. */
function listBuckets(range, isoTime) {
  const nowMs = Date.parse(isoTime);
  const { history } = simulateUsage([{ hours: 48, percentPerHour: 2 }], nowMs - 48 * HOUR_MS);
  return createDrainChart(history, range, nowMs).buckets;
}

it('ends the 24-hour chart with the repeated hour while that hour lasts', () => {
  const { startMs } = listBuckets('day', '2027-10-31T01:30Z').at(-1);

  expect(startMs).toBe(Date.parse('2027-10-31T01:00Z'));
});

describe.each([
  ['forward', '2027-03-28T22:30Z', 23],
  ['back', '2027-10-31T22:30Z', 25],
])('when the clocks go %s', (_direction, isoTime, hourCount) => {
  it(`the day's bucket lasts ${hourCount} hours`, () => {
    const { startMs, endMs } = listBuckets('week', isoTime).at(-1);

    expect(endMs - startMs).toBe(hourCount * HOUR_MS);
  });

  it("the day's rate is unchanged", () => {
    expect(listBuckets('week', isoTime).at(-1).percentPerHour).toBe(2);
  });

  it('each hourly rate is unchanged', () => {
    const rates = listBuckets('day', isoTime).map((bucket) => bucket.percentPerHour);

    expect(rates).toEqual(Array(24).fill(2));
  });
});
