// The server's `phone_numbers.py` has the same rules. Both run `identifier_vectors.json`.
import { getLocales } from 'expo-localization';
import { type CountryCode, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

const SEPARATOR_PATTERN = /[\p{Cf}\p{Pd}\p{Zs}().[\]/~−\t]/gu;
const DIGIT_PATTERN = /\p{Nd}/u;
const NON_ASCII_DIGIT_PATTERN = /(?![0-9])\p{Nd}/gu;
/** An optional caller ID service code, then the digits before any label, pause or extension. */
const DIAL_STRING_PATTERN = /(?:\*67|\*82|[*#]31#)?(\+?\d+)/;
/** Shorter numbers are service codes. */
const MIN_E164_LENGTH = '+12345678'.length;

/** Forms that address books still hold, and the mobile number that each stands for. */
const MOBILE_NUMBER_REWRITES: [RegExp, string][] = [
  // Argentina: the 9 that marks a mobile number is often left out.
  [/^\+54([1-3]\d{9})$/, '+549$1'],
  // Benin: numbers gained the prefix 01.
  [/^\+229(\d{8})$/, '+22901$1'],
  // Brazil: mobile numbers gained a leading 9.
  [/^\+55(\d{2})([6-9]\d{7})$/, '+55$019$02'],
  // Mexico: the mobile and long-distance prefixes were dropped.
  [/^\+52(?:1|01|044|045)(\d{10})$/, '+52$1'],
];

/** Unicode encodes each script's digits consecutively from 0 to 9, so a digit's value is its offset in that run. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

function extractDialString(text: string): string | undefined {
  const compactText = text
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .replace(NON_ASCII_DIGIT_PATTERN, convertToAsciiDigit);
  return DIAL_STRING_PATTERN.exec(compactText)?.[1];
}

function convertToE164(dialString: string, region: CountryCode | undefined): string | null {
  const parsedNumber = parsePhoneNumberFromString(dialString, region);
  if (!parsedNumber) return null;
  const e164 = MOBILE_NUMBER_REWRITES.reduce<string>(
    (number, [pattern, replacement]) => number.replace(pattern, replacement),
    parsedNumber.number,
  );
  // Only the length is checked, because the two libraries learn of new number ranges at different times.
  return parsePhoneNumberFromString(e164)?.isPossible() && e164.length >= MIN_E164_LENGTH ? e164 : null;
}

/** Returns the E.164 form of `text` as dialled in `region`, or null if it is not a subscriber's number. */
export function normalizePhoneNumber(text: string, region: CountryCode | undefined): string | null {
  const dialString = extractDialString(text);
  if (!dialString) return null;
  // A number that was saved abroad can start with 00 in a region whose own exit code differs.
  return convertToE164(dialString, region) ?? convertToE164(dialString.replace(/^00/, '+'), region);
}

/** "+1 202 555 0143" */
export function formatPhoneNumber(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

export function getDeviceRegion(): CountryCode | undefined {
  const { regionCode } = getLocales()[0];
  return regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
}
