import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Groups an E.164 number as its country does: `+420 601 123 456`. */
export function formatPhoneNumber(phoneNumber: string): string {
  return (
    parsePhoneNumberFromString(phoneNumber)?.formatInternational() ??
    phoneNumber
  );
}
