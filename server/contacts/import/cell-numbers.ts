import type { Wording } from '@shared/language';
import { dialledDigits, readPhoneNumber } from '@shared/phone/phone-number';
import { isValidPhoneNumber } from 'libphonenumber-js/max';
import { reasons } from './reasons';

type Reading = { e164: string; reason?: undefined } | { e164?: undefined; reason: Wording };

const longestCell = 500;
const quoted = (text: string) => [...text].slice(0, 40).join('');

function readOne(written: string, country: string): Reading {
  const digits = dialledDigits(written.replace(/(\bext\.?|\balanumero|\bankn\.?|x)[ =]*\d+$|\(\p{L}+\)$/iu, ''));
  const { e164 } = readPhoneNumber(digits, country);
  if (!e164) return { reason: reasons.notANumber(quoted(written)) };
  // North America has no leading zero to lose.
  if (/^[+0]/.test(digits) || /^\+1\d{10}$/.test(e164) || isValidPhoneNumber(e164)) return { e164 };
  // A spreadsheet drops a leading zero or plus, so only a number that really exists can be restored.
  return isValidPhoneNumber(`+${digits}`) ? { e164: `+${digits}` } : { reason: reasons.noCountry(quoted(written)) };
}

/** The numbers in one cell, with what a spreadsheet did to them undone where that is certain. */
export function numbersInCell(cell: string, country: string): Reading[] {
  if (cell.length > longestCell) return [{ reason: reasons.notANumber(quoted(cell.slice(0, longestCell))) }];
  const written = cell
    .trim()
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(/^(\d{7,})[.,]0{1,2}$/, '$1');
  if (/^\d([.,]\d+)?E\+?\d+$/i.test(written)) return [{ reason: reasons.rounded(written) }];

  const parts = written.split(/:::|[;,\n/]/).filter((part) => /\d/.test(part));
  // "040 / 123 4567" is one number, and "040 123 4567 / 09 123 456" two.
  const areNumbers = parts.length > 1 && parts.every((part) => part.replace(/\D/g, '').length >= 7);
  const hasSubaddress = /[;,]/.test(written) && !/^\d{1,3}(,\d{3})+$/.test(written);
  if (areNumbers || hasSubaddress) return parts.map((part) => readOne(part.trim(), country));
  return parts.length > 0 ? [readOne(written.replaceAll(',', ''), country)] : [];
}
