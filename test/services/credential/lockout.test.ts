import { getRemainingLockoutMs } from '../../../src/services/credential/lockout';

const FAILURE_TIME = { bootCount: 1, elapsedMs: 500_000 };

function createRecord(failureCount) {
  return { failureCount, lastFailureAt: FAILURE_TIME };
}

describe('getRemainingLockoutMs', () => {
  it.each([
    [4, 0],
    [5, 30_000],
    [6, 60_000],
    [7, 300_000],
    [8, 900_000],
    [50, 900_000],
  ])('after %i failures starts at %i ms', (failureCount, expectedMs) => {
    expect(getRemainingLockoutMs(createRecord(failureCount), FAILURE_TIME, false)).toBe(expectedMs);
  });

  it('is at most 30 s while an alarm sounds', () => {
    expect(getRemainingLockoutMs(createRecord(8), FAILURE_TIME, true)).toBe(30_000);
  });

  it('credits only the uptime after a reboot', () => {
    const now = { bootCount: 2, elapsedMs: 600_000 };

    expect(getRemainingLockoutMs(createRecord(8), now, false)).toBe(300_000);
  });
});
