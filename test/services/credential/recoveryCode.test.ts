import fc from 'fast-check';

import {
  formatRecoveryCode,
  parseRecoveryCode,
} from '../../../src/services/credential/recoveryCode';

const CODE_TEXT = '7T1K-AC0K-1RSHR-NMNA-CFY9-2DHQC';

describe('parseRecoveryCode', () => {
  it('reverses formatRecoveryCode', () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (code) => {
        expect(parseRecoveryCode(formatRecoveryCode(code))).toEqual(code);
      }),
      { seed: 1 },
    );
  });

  it.each([
    '7t1k-ac0k-1rshr-nmna-cfy9-2dhqc',
    ' 7T1K AC0K 1RSHR\nNMNA CFY9 2DHQC. ',
    '7T1K–AC0K–1RSHR–NMNA–CFY9–2DHQC',
    '7TlKACOKIRSHRNMNACFY92DHQC',
  ])('reads %j like the clean code', (text) => {
    expect(formatRecoveryCode(parseRecoveryCode(text))).toBe(CODE_TEXT);
  });

  it.each(['', CODE_TEXT.slice(1), `${CODE_TEXT}0`, 'U'.repeat(26)])('refuses %j', (text) => {
    expect(parseRecoveryCode(text)).toBeNull();
  });
});
