/** How a listed phone number is shown and dialed. */
import { parsePhoneNumberFromString } from 'libphonenumber-js';

interface ShownPhone {
  text: string;
  /** Absent for text that is not one whole US number. */
  dialUrl?: string;
}

export function readPhone(listed: string): ShownPhone {
  const phone = parsePhoneNumberFromString(listed, 'US');
  // Territories report their own country, so the calling code decides.
  const isDialable =
    phone?.isValid() && phone.countryCallingCode === '1' && phone.nationalNumber.length === 10;
  // Dialers mangle extensions, so one is shown but not dialed.
  return phone && isDialable
    ? { text: phone.formatNational(), dialUrl: `tel:${phone.number}` }
    : { text: listed };
}
