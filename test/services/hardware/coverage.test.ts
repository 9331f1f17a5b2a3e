import { countUsesOnDay, getCoveredDurationMs } from '../../../src/services/hardware/coverage';

it('counts the overlap of two periods once', () => {
  const periods = [
    { startMs: 20, endMs: 60 },
    { startMs: 10, endMs: 40 },
  ];

  expect(getCoveredDurationMs(periods, { startMs: 0, endMs: 100 })).toBe(50);
});

it('clips a period to the range', () => {
  expect(getCoveredDurationMs([{ startMs: 0, endMs: 100 }], { startMs: 30, endMs: 50 })).toBe(20);
});

it.each([
  ['none', null],
  ['partial', 0],
  ['full', 0],
])('counts a day with no use at coverage %s as %s', (coverage, expected) => {
  expect(countUsesOnDay([], { startMs: 0, endMs: 100, coverage })).toBe(expected);
});
