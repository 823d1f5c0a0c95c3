import type { Wording } from '@shared/language';
import { dialledDigits, readPhoneNumber } from '@shared/phone/phone-number';
import {
  getCountries,
  getCountryCallingCode,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import { reasons } from './reasons';

type Reading = { e164: string; reason?: undefined } | { e164?: undefined; reason: Wording };

const longestCell = 500;
/** Only the smallest countries have fewer digits, and many ordinary domestic numbers look like theirs. */
const shortestForeign = 10;
const callingCodes = new Set<string>(getCountries().map((country) => getCountryCallingCode(country)));
const quoted = (text: string) => [...text].slice(0, 40).join('');
const digitsIn = (text: string) => text.replace(/\D/g, '').length;
const extensionOrNote = /(\bext\.?|\balanumero|\bankn\.?|x)[ =]*\d+$|(?<=\d\s*)\([^()]*\)$/iu;

function withCallingCode(digits: string, defaultCallingCode: string | undefined) {
  const isNational = /^(?!00)\d+$/.test(digits);
  if (!defaultCallingCode || !callingCodes.has(defaultCallingCode) || !isNational) return digits;
  return parsePhoneNumberFromString(digits, { defaultCallingCode })?.number ?? digits;
}

function readOne(written: string, country: string, callingCode?: string): Reading {
  const digits = withCallingCode(dialledDigits(written.replace(extensionOrNote, '')), callingCode);
  const { e164 } = readPhoneNumber(digits, country);
  if (!e164) return { reason: reasons.notANumber(quoted(written)) };
  // North America has no leading zero to lose.
  if (/^[+0]/.test(digits) || /^\+1\d{10}$/.test(e164)) return { e164 };
  // A spreadsheet drops a leading zero or plus, so only a number that really exists can be restored.
  const abroad = `+${digits}`;
  const isAbroad = abroad !== e164 && digits.length >= shortestForeign && isValidPhoneNumber(abroad);
  if (isValidPhoneNumber(e164)) return isAbroad ? { reason: reasons.eitherCountry(quoted(written)) } : { e164 };
  return isAbroad ? { e164: abroad } : { reason: reasons.noCountry(quoted(written)) };
}

/** The numbers in one cell, with what a spreadsheet did to them undone where that is certain. */
export function numbersInCell(cell: string, country: string, callingCode?: string): Reading[] {
  if (cell.length > longestCell) return [{ reason: reasons.notANumber(quoted(cell.slice(0, longestCell))) }];
  const written = cell
    .trim()
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(/^(\d{7,})[.,]0{1,2}$/, '$1');
  if (/^\d([.,]\d+)?E\+?\d+$/i.test(written)) return [{ reason: reasons.rounded(written) }];

  const parts = written.split(/:::|[;,\n/]/).filter((part) => /\d/.test(part));
  // "040 / 123 4567" is one number. What follows a whole one, as in "09 123 456 / 457", is no part of it.
  const areNumbers = parts.length > 1 && digitsIn(parts[0] ?? '') >= 7;
  const hasSubaddress = /[;,]/.test(written) && !/^\d{1,3}(,\d{3})+$/.test(written);
  if (areNumbers || hasSubaddress) return parts.map((part) => readOne(part.trim(), country, callingCode));
  return parts.length > 0 ? [readOne(written.replaceAll(',', ''), country, callingCode)] : [];
}
