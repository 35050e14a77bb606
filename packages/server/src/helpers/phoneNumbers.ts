import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

/**
 * Returns a typed phone number in E.164 form, or null if it is not valid.
 * `region` is the ISO 3166 country of a number that has no country code.
 */
export function normalizePhoneNumber(text: string, region = ''): string | null {
  const candidates = [
    parsePhoneNumberFromString(
      text,
      isSupportedCountry(region) ? region : undefined
    ),
    // The library reads 00 as an international prefix only in regions that dial it.
    parsePhoneNumberFromString(text.replace(/^00/, '+')),
  ];
  return candidates.find(candidate => candidate?.isValid())?.number ?? null;
}
