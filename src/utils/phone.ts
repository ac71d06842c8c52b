import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Groups the digits of an international number as its country does. Other text is unchanged. */
export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone, { extract: false });
  return phoneNumber?.isPossible() ? phoneNumber.formatInternational() : phone;
}
