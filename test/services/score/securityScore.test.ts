import { computeSecurityScore } from '../../../src/services/score/securityScore';

const CLEAN_INPUTS = {
  dangerousAppCount: 0,
  isRooted: false,
  isWifiInsecure: false,
  isLinkProtectionOff: false,
  hasCredential: true,
  hasScanned: true,
};

describe('computeSecurityScore', () => {
  it.each([
    [{}, 100],
    [{ dangerousAppCount: 1 }, 80],
    [{ dangerousAppCount: 3 }, 60],
    [{ isRooted: true }, 80],
    [{ isWifiInsecure: true }, 90],
    [{ isLinkProtectionOff: true }, 90],
    [{ hasCredential: false }, 90],
    [{ dangerousAppCount: 9, isRooted: true, isWifiInsecure: true }, 30],
  ])('scores %j as %i', (overrides, expectedValue) => {
    expect(computeSecurityScore({ ...CLEAN_INPUTS, ...overrides }).value).toBe(expectedValue);
  });

  it.each([
    [{ isLinkProtectionOff: true }, 'safe'],
    [{ isRooted: true }, 'warning'],
    [{ dangerousAppCount: 1 }, 'dangerous'],
    [{ hasScanned: false }, 'notScanned'],
    [{ hasScanned: false, dangerousAppCount: 1 }, 'dangerous'],
  ])('rates %j as %s', (overrides, expectedRating) => {
    expect(computeSecurityScore({ ...CLEAN_INPUTS, ...overrides }).rating).toBe(expectedRating);
  });
});
