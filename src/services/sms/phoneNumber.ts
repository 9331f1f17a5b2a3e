import type * as PhoneNumberLibrary from 'libphonenumber-js/max';

import { normalizeTypedText } from './typedText';

/** Whitespace, brackets, full stops, slashes, dashes, the minus sign and the kana length mark. */
const SEPARATOR_PATTERN = /[\s()./\p{Pd}\u2212\u30fc]/gu;
/** An exit code of up to 5 digits can precede the 15 digits of an E.164 number. */
const DIAL_STRING_PATTERN = /^\+?\d{1,20}$/;
const E164_PATTERN = /^\+[1-9]\d{7,14}$/;
/** Mexico retired its mobile token (1), but address books and carriers still include it. */
const MEXICAN_TOKEN_PATTERN = /^(?:\+|00)?521(\d{10})$/;
/** Carriers deliver the mobile token of Argentina (9) inconsistently. */
const ARGENTINE_TOKEN_PATTERN = /^\+549(\d{10})$/;
const MAX_SHORT_CODE_LENGTH = 6;

type PhoneNumber = PhoneNumberLibrary.PhoneNumber;

function parseDialString(
  dialString: string,
  regionCode: string | null = null,
): PhoneNumber | undefined {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Keeps the metadata out of start-up.
  const library = require('libphonenumber-js/max') as typeof PhoneNumberLibrary;
  const region = regionCode?.toUpperCase() ?? '';
  return library.parsePhoneNumberFromString(dialString, {
    defaultCountry: library.isSupportedCountry(region) ? region : undefined,
    extract: false,
  });
}

/** Returns the digits of `text`, with their plus sign; null when it contains anything else. */
function toDialString(text: string): string | null {
  const dialString = normalizeTypedText(text)
    .replace(/^tel:/i, '')
    .replace(SEPARATOR_PATTERN, '')
    .replace(/^\+00/, '+')
    .replace(MEXICAN_TOKEN_PATTERN, '+52$1');
  return DIAL_STRING_PATTERN.test(dialString) ? dialString : null;
}

function isMobile(phoneNumber?: PhoneNumber): boolean {
  const type = phoneNumber?.getType();
  return type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE';
}

/** True for a fixed line exactly as it is written within its own region. */
function isNationalFixedLine(dialString: string, dialedNumber?: PhoneNumber): boolean {
  return (
    dialedNumber?.getType() === 'FIXED_LINE' &&
    toDialString(dialedNumber.formatNational()) === dialString
  );
}

/** Decides between two readings of digits that are outside every known mobile range. */
function includesCountryCode(
  dialedNumber?: PhoneNumber,
  internationalNumber?: PhoneNumber,
): boolean {
  if (dialedNumber === undefined || internationalNumber === undefined) {
    return false;
  }
  const isSameCountry = internationalNumber.countryCallingCode === dialedNumber.countryCallingCode;
  return dialedNumber.isPossible()
    ? isSameCountry && internationalNumber.isValid()
    : isSameCountry || internationalNumber.isPossible();
}

/** Reads `dialString` either as dialled from the region or as starting with a country code. */
function resolveDialString(dialString: string, regionCode: string | null): PhoneNumber | undefined {
  const dialedNumber = parseDialString(dialString, regionCode);
  if (isMobile(dialedNumber) || isNationalFixedLine(dialString, dialedNumber)) {
    return dialedNumber;
  }
  if (dialString.length <= MAX_SHORT_CODE_LENGTH) {
    return undefined;
  }
  // Some carriers omit the plus, and people write 00 for it where the exit code is another.
  const internationalNumber = parseDialString(dialString.replace(/^(?:\+|00)?/, '+'));
  const isInternational =
    isMobile(internationalNumber) ||
    (dialString.startsWith('00') && !dialedNumber?.isValid()) ||
    includesCountryCode(dialedNumber, internationalNumber);
  return isInternational ? internationalNumber : dialedNumber;
}

/**
 * Returns the E.164 form of a number as a person types it or a carrier delivers it; null for any
 * other text. Only the shape is required, because numbering plans outgrow the bundled metadata.
 */
export function normalizePhoneNumber(text: string, regionCode: string | null): string | null {
  const dialString = toDialString(text);
  const phoneNumber = dialString === null ? undefined : resolveDialString(dialString, regionCode);
  if (phoneNumber === undefined) {
    return null;
  }
  return E164_PATTERN.test(phoneNumber.number) || phoneNumber.isValid() ? phoneNumber.number : null;
}

function removeMobileToken(phoneE164: string): string {
  return phoneE164.replace(ARGENTINE_TOKEN_PATTERN, '+54$1');
}

/** Compares whole numbers, country code included. */
export function isSamePhoneNumber(leftE164: string, rightE164: string): boolean {
  return removeMobileToken(leftE164) === removeMobileToken(rightE164);
}

/** False for a mistyped number, but also for a range that is newer than the metadata. */
export function isKnownMobileNumber(phoneE164: string): boolean {
  return isMobile(parseDialString(phoneE164));
}

/** Returns, for example, "+1 202 555 0143". */
export function formatPhoneNumber(phoneE164: string): string {
  return parseDialString(phoneE164)?.formatInternational() ?? phoneE164;
}
