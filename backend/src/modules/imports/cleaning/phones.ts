/** Turns a cell of phone text into the numbers that a visitor can call. */
import type { Place } from '@nearlands/contract';
import { findPhoneNumbersInText } from 'libphonenumber-js';
import { readableLine } from './text';

type Phone = Place['phones'][number];

export const MAIN_PHONE_LABEL = 'Information';

const BETWEEN_NUMBERS =
  / (?:or|and) (?=[(+\d])|[;|]|(?<=\d{4}|\)) ?[,/] ?(?! ?(?:ext|x|\d{1,4}$))/i;
/** Nearly every cell is this, and searching it for numbers would cost more than all other cleaning. */
const TEN_DIGITS = /^\(?([2-9]\d\d)\)?[ .-]?(\d{3})[ .-]?(\d{4})$/;
const FAX = /\b(?:fax|facsimile)\b|^f$/i;
const MAX_LABEL_LENGTH = 30;

export function cleanPhones({ label, number }: Phone): Phone[] {
  if (FAX.test(label)) return [];
  return readableLine(number.replace(/[\r\n]+/g, '|'))
    .split(BETWEEN_NUMBERS)
    .flatMap(part => phonesIn(part.trim(), readableLine(label)))
    .filter(phone => !FAX.test(phone.label) && !FAX.test(phone.number));
}

/** Words beside a number become its label. A number that does not parse stays as it was typed. */
function phonesIn(text: string, usualLabel: string): Phone[] {
  if (TEN_DIGITS.test(text)) {
    return [{ label: usualLabel, number: text.replace(TEN_DIGITS, '($1) $2-$3') }];
  }
  const found = findPhoneNumbersInText(text, 'US');
  if (found.length === 0) {
    return /\d{3}/.test(text) && /[1-9]/.test(text) ? [{ label: usualLabel, number: text }] : [];
  }
  const labelsComeFirst = text.includes(':') || /\p{L}/u.test(text.slice(0, found[0]?.startsAt));
  return found.map(({ number, startsAt, endsAt }, index) => {
    const beside = labelsComeFirst
      ? text.slice(found[index - 1]?.endsAt ?? 0, startsAt)
      : text.slice(endsAt, found[index + 1]?.startsAt);
    return {
      label: labelFrom(beside, usualLabel),
      number: number.format(number.countryCallingCode === '1' ? 'NATIONAL' : 'INTERNATIONAL'),
    };
  });
}

function labelFrom(beside: string, usualLabel: string): string {
  const words = beside.match(/[\p{L}\d](?:.*[\p{L}\d])?/u)?.[0] ?? '';
  if (FAX.test(words)) return words;
  if (!words || words.length > MAX_LABEL_LENGTH || /^(?:phone|tel|call|p)$/i.test(words)) {
    return usualLabel;
  }
  if (/\d/.test(words)) return `${usualLabel} (${words})`;
  return words.charAt(0).toUpperCase() + words.slice(1);
}
