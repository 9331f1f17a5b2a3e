import type * as PhoneNumberLibrary from 'libphonenumber-js/mobile';

import { normalizeTypedText } from './typedText';

/** Whitespace, brackets, full stops, slashes, dashes and the minus sign. */
const SEPARATOR_PATTERN = /[\s()./\p{Pd}\u2212]/gu;
/** An exit code of up to 5 digits can precede the 15 digits of an E.164 number. */
const DIAL_STRING_PATTERN = /^\+?\d{1,20}$/;
const E164_PATTERN = /^\+[1-9]\d{7,14}$/;
/** The mobile token of Argentina (9) or Mexico (1), which carriers deliver inconsistently. */
const MOBILE_TOKEN_PATTERN = /^\+(?:549|521)\d{10}$/;

type PhoneNumber = PhoneNumberLibrary.PhoneNumber;

function parseDialString(
  dialString: string,
  regionCode: string | null = null,
): PhoneNumber | undefined {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Keeps the metadata out of start-up.
  const library = require('libphonenumber-js/mobile') as typeof PhoneNumberLibrary;
  const region = regionCode?.toUpperCase() ?? '';
  return library.parsePhoneNumberFromString(dialString, {
    defaultCountry: library.isSupportedCountry(region) ? region : undefined,
    extract: false,
  });
}

/** Decides by length between two readings of digits that are outside every known mobile range. */
function includesCountryCode(
  dialedNumber?: PhoneNumber,
  internationalNumber?: PhoneNumber,
): boolean {
  if (
    dialedNumber === undefined ||
    internationalNumber === undefined ||
    dialedNumber.isPossible()
  ) {
    return false;
  }
  return (
    internationalNumber.isPossible() ||
    internationalNumber.countryCallingCode === dialedNumber.countryCallingCode
  );
}

/**
 * Returns the E.164 form of a number as a person types it or a carrier delivers it; null for any
 * other text. Only the shape is required, because numbering plans outgrow the bundled metadata.
 */
export function normalizePhoneNumber(text: string, regionCode: string | null): string | null {
  const dialString = normalizeTypedText(text).replace(/^tel:/i, '').replace(SEPARATOR_PATTERN, '');
  if (!DIAL_STRING_PATTERN.test(dialString)) {
    return null;
  }
  const dialedNumber = parseDialString(dialString, regionCode);
  // Some carriers omit the plus, and people write 00 for it where the exit code is another.
  const internationalNumber = parseDialString(dialString.replace(/^\+?(?:00)?/, '+'));
  const mobileNumber = [dialedNumber, internationalNumber].find((number) => number?.isValid());
  if (mobileNumber !== undefined) {
    return mobileNumber.number;
  }
  const isInternational =
    dialString.startsWith('00') || includesCountryCode(dialedNumber, internationalNumber);
  const phoneE164 = (isInternational ? internationalNumber : dialedNumber)?.number ?? '';
  return E164_PATTERN.test(phoneE164) ? phoneE164 : null;
}

function removeMobileToken(phoneE164: string): string {
  return MOBILE_TOKEN_PATTERN.test(phoneE164)
    ? phoneE164.slice(0, 3) + phoneE164.slice(4)
    : phoneE164;
}

/** Compares whole numbers, country code included. */
export function isSamePhoneNumber(leftE164: string, rightE164: string): boolean {
  return removeMobileToken(leftE164) === removeMobileToken(rightE164);
}

/** False for a mistyped number, but also for a range that is newer than the metadata. */
export function isKnownMobileNumber(phoneE164: string): boolean {
  return parseDialString(phoneE164)?.isValid() ?? false;
}

/** Returns, for example, "+1 202 555 0143". */
export function formatPhoneNumber(phoneE164: string): string {
  return parseDialString(phoneE164)?.formatInternational() ?? phoneE164;
}
