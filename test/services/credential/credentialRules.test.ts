import { isValidCredential } from '../../../src/services/credential/credentialRules';

describe('isValidCredential', () => {
  it.each([
    ['pin', '482', false],
    ['pin', '0482', true],
    ['pin', '48214821', true],
    ['pin', '482148214', false],
    ['pin', '48a1', false],
    ['password', 'abcde', false],
    ['password', 'abcdef', true],
    ['password', '      ', false],
    ['password', '🔑🔑🔑', false],
  ])('judges the %s %j as %s', (method, secret, expected) => {
    expect(isValidCredential({ method, secret })).toBe(expected);
  });
});
