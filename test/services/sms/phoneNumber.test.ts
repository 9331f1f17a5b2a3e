import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/mobile';
import examples from 'libphonenumber-js/mobile/examples';

import {
  formatPhoneNumber,
  isKnownMobileNumber,
  isSamePhoneNumber,
  normalizePhoneNumber,
} from '../../../src/services/sms/phoneNumber';

const EXAMPLES = getCountries().map((regionCode) => ({
  regionCode,
  example: getExampleNumber(regionCode, examples),
}));

describe('normalizePhoneNumber', () => {
  it.each([
    ['+15550100', 'US', '+15550100'],
    ['555-0100', 'US', '+15550100'],
    ['15550100', 'US', '+15550100'],
    ['001 555 0100', 'US', '+15550100'],
    ['(202) 555-0143', 'US', '+12025550143'],
    ['1-202-555-0143', 'US', '+12025550143'],
    ['202.555.0143', 'us', '+12025550143'],
    ['tel:+1-202-555-0143', 'US', '+12025550143'],
    ['011 44 7400 123456', 'US', '+447400123456'],
    ['0044 7400 123456', 'US', '+447400123456'],
    ['07400 123456', 'GB', '+447400123456'],
    ['07700 900123', 'GB', '+447700900123'],
    ['+44 (0)7400 123456', 'GB', '+447400123456'],
    ['(+44) 7400 123456', null, '+447400123456'],
    ['+0044 7400 123456', 'GB', '+447400123456'],
    ['0151/234 567 89', 'DE', '+4915123456789'],
    ['0049 151 23456789', 'DE', '+4915123456789'],
    ['06.12.34.56.78', 'FR', '+33612345678'],
    ['312 345 6789', 'IT', '+393123456789'],
    ['081234 56789', 'IN', '+918123456789'],
    ['91234 56789', 'IN', '+919123456789'],
    ['8 (912) 345-67-89', 'RU', '+79123456789'],
    ['0 15 11 96123-4567', 'BR', '+5511961234567'],
    ['0011 44 7400 123456', 'AU', '+447400123456'],
    ['0802 123 4567', 'NG', '+2348021234567'],
    ['+0044 7700 900123', 'GB', '+447700900123'],
    ['090ー1234ー5678', 'JP', '+819012345678'],
    ['+52 1 222 123 4567', 'MX', '+522221234567'],
    ['5212221234567', 'MX', '+522221234567'],
  ])('reads %s typed in %s as %s', (text, regionCode, expected) => {
    expect(normalizePhoneNumber(text, regionCode)).toBe(expected);
  });

  it.each([
    ['8 (482) 594-58-38', 'RU', '+74825945838'],
    ['(45) 2295-6601', 'BR', '+554522956601'],
    ['0011 44 20 7946 0018', 'AU', '+442079460018'],
    ['000 44 20 7946 0018', 'KE', '+442079460018'],
    ['62218350123', 'ID', '+62218350123'],
  ])('reads the fixed line %s in %s as %s', (text, regionCode, expected) => {
    expect(normalizePhoneNumber(text, regionCode)).toBe(expected);
  });

  it.each([
    ['22395', 'US'],
    ['262966', 'US'],
    ['51210', 'IE'],
    ['123456', 'DE'],
    ['22000', 'AE'],
  ])('returns null for the short code %s in %s', (text, regionCode) => {
    expect(normalizePhoneNumber(text, regionCode)).toBeNull();
  });

  it.each([
    ['12025550143', 'US'],
    ['918123456789', 'IN'],
    ['447400123456', 'GB'],
    ['447700900123', 'GB'],
    ['447700900123', 'US'],
    ['4915123456789', 'DE'],
    ['447400123456', 'US'],
    ['447400123456', 'DE'],
    ['12025550143', 'IN'],
    ['447400123456', null],
  ])('restores the plus that a carrier omitted from %s in %s', (digits, regionCode) => {
    expect(normalizePhoneNumber(digits, regionCode)).toBe(`+${digits}`);
  });

  it.each([
    ['direction marks', '\u202a+91 81234 56789\u202c\u200e'],
    ['non-breaking spaces', '+91\u00a081234\u202f56789'],
    ['typographic dashes', '+91\u201181234\u201356789'],
    ['full-width characters', '＋９１（８１２３４）５６７８９'],
    ['Devanagari digits', '०८१२३४ ५६७८९'],
    ['Bengali digits', '৮১২৩৪ ৫৬৭৮৯'],
    ['Arabic-Indic digits', '٠٠٩١٨١٢٣٤٥٦٧٨٩'],
    ['Persian digits', '+۹۱۸۱۲۳۴۵۶۷۸۹'],
    ['a final line break', '+918123456789\r\n'],
  ])('accepts %s', (_description, text) => {
    expect(normalizePhoneNumber(text, 'IN')).toBe('+918123456789');
  });

  it.each([
    '',
    '+',
    'VM-HDFCBK',
    'BANK2025550143',
    '1-800-FLOWERS',
    '2025550143@example.com',
    '202 555 0143 ext. 2',
    '*67 202 555 0143',
    '202+5550143',
    '+999 123 456 789',
    '+1 202 555 0143 202 555',
  ])('returns null for "%s"', (text) => {
    expect(normalizePhoneNumber(text, 'US')).toBeNull();
  });

  it.each([null, '', 'ZZ'])('does not guess a country when the region is %p', (regionCode) => {
    expect(normalizePhoneNumber('07400 123456', regionCode)).toBeNull();
  });

  it.each([
    ['national', (example) => example.formatNational()],
    ['international', (example) => example.formatInternational()],
    ['plusless', (example) => example.number.slice(1)],
  ])("reads the %s form of every region's example number", (_form, formatExample) => {
    const misreadRegions = EXAMPLES.filter(
      ({ regionCode, example }) =>
        normalizePhoneNumber(formatExample(example), regionCode) !== example.number,
    ).map(({ regionCode }) => regionCode);

    expect(misreadRegions).toEqual([]);
  });

  it('never maps a number with one changed digit to the original', () => {
    const property = fc.property(
      fc.constantFrom(...EXAMPLES),
      fc.nat(),
      fc.integer({ min: 1, max: 9 }),
      ({ regionCode, example }, indexSeed, increment) => {
        const digits = [...example.number.slice(1)].map(Number);
        const index = indexSeed % digits.length;
        digits[index] = (digits[index] + increment) % 10;

        expect(normalizePhoneNumber(`+${digits.join('')}`, regionCode)).not.toBe(example.number);
      },
    );

    fc.assert(property, { seed: 5, numRuns: 500 });
  });
});

describe('isSamePhoneNumber', () => {
  it("ignores Argentina's mobile token", () => {
    expect(isSamePhoneNumber('+5491123456789', '+541123456789')).toBe(true);
  });

  it.each([
    ['another country code', '+442025550143'],
    ['another area code', '+13025550143'],
    ['an extra digit', '+120255501430'],
    ['a missing area code', '+15550143'],
  ])('distinguishes a number with %s', (_description, phoneE164) => {
    expect(isSamePhoneNumber('+12025550143', phoneE164)).toBe(false);
  });
});

it.each([
  ['+12025550143', true],
  ['+1202555014', false],
  ['+91812345678', false],
  ['+442079460018', false],
])('reports whether %s is a known mobile number: %s', (phoneE164, expected) => {
  expect(isKnownMobileNumber(phoneE164)).toBe(expected);
});

it('formats a number in groups', () => {
  expect(formatPhoneNumber('+12025550143')).toBe('+1 202 555 0143');
});
