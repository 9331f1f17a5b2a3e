import { formatDuration } from '../../src/utils/formatDuration';

it.each([
  [-5000, '0 seconds'],
  [0, '0 seconds'],
  [1000, '1 second'],
  [59_600, '1 minute'],
  [90_000, '1 minute 30 seconds'],
  [3_605_000, '1 hour'],
  [3_930_000, '1 hour 5 minutes'],
  [180_000_000, '2 days 2 hours'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
