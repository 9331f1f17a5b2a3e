import type { ProtectionBinding } from '../../../modules/lapwing/src/protection';
import { createBackgroundPolicy } from '../../../src/adapters/android/backgroundPolicy';

function createPolicy(binding: Partial<ProtectionBinding>) {
  return createBackgroundPolicy(binding as ProtectionBinding);
}

describe('createBackgroundPolicy', () => {
  it.each([
    [3, 'stoppedBySystem'],
    [6, 'crashed'],
    [8, 'permissionChanged'],
    [10, 'stoppedByUser'],
    [16, 'updated'],
    [99, 'stoppedBySystem'],
  ])('maps the exit reason %i to %s', async (code, reason) => {
    const policy = createPolicy({
      listProcessExits: async () => [{ reason: code, timestamp: 5000 }],
    });

    expect(await policy.listProcessExits()).toEqual([{ reason, exitedAtMs: 5000 }]);
  });

  it('rejects an exit without a timestamp', async () => {
    const policy = createPolicy({ listProcessExits: async () => [{ reason: 3 }] });

    await expect(policy.listProcessExits()).rejects.toThrow();
  });

  it('throws when isBackgroundRestricted is not a boolean', () => {
    const policy = createPolicy({ isBackgroundRestricted: () => null });

    expect(() => policy.isBackgroundRestricted()).toThrow();
  });
});
