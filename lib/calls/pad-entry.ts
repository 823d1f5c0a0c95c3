import { dialledDigits } from '@shared/phone/phone-number';
import { formatIncompletePhoneNumber, type CountryCode } from 'libphonenumber-js/min';

const longestEntry = 30;

/** Anything but a plain number, such as an operator's code, is shown as it was entered. */
export const formatEntry = (entry: string, country: string) =>
  /^[+0]\d*$/.test(entry) ? formatIncompletePhoneNumber(entry, country as CountryCode) : entry;

/** The entry after its formatted text was edited. Deleting a space of the formatting deletes the digit before it. */
export function editEntry(entry: string, edited: string, country: string): string {
  const next = dialledDigits(edited).slice(0, longestEntry);
  const shown = formatEntry(entry, country);
  if (next !== entry || edited.length !== shown.length - 1) return next;
  const deletedAt = [...shown].findIndex((character, index) => character !== edited[index]);
  return dialledDigits(shown.slice(0, deletedAt)).slice(0, -1) + dialledDigits(shown.slice(deletedAt));
}
