import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';
import type { Wording } from '../language';

export type NumberProblem = 'not_a_number' | 'too_short' | 'too_long';

export const numberProblems: Record<NumberProblem, Wording> = {
  not_a_number: {
    en: 'This is not a phone number.',
    fi: 'Tämä ei ole puhelinnumero.',
    sv: 'Det här är inget telefonnummer.',
  },
  too_short: {
    en: 'This number is too short. With its country code it needs at least 8 digits.',
    fi: 'Numero on liian lyhyt. Maatunnuksen kanssa siinä on oltava vähintään 8 numeroa.',
    sv: 'Numret är för kort. Med landsnummer behövs minst 8 siffror.',
  },
  too_long: {
    en: 'This number is too long. With its country code it can have at most 15 digits.',
    fi: 'Numero on liian pitkä. Maatunnuksen kanssa siinä voi olla enintään 15 numeroa.',
    sv: 'Numret är för långt. Med landsnummer får det ha högst 15 siffror.',
  },
};

/** Drops what people and their programs put around digits: a link's scheme, "(0)", spacing and invisible marks. */
export const dialledDigits = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/^tel:/i, '')
    .replace(/^(\(?(?:\+|00)\d{1,3}\)?-?)\(0\)/, '$1')
    .replace(/[\p{Pd}−./()]/gu, '');

export type NumberReading = { e164: string; problem?: undefined } | { e164?: undefined; problem: NumberProblem };

/** Reads a number in any usual spelling. One without a country code is taken to be in `country`. */
export function readPhoneNumber(typed: string, country: string): NumberReading {
  const digits = dialledDigits(typed);
  if (!/^\+?\d+$/.test(digits)) return { problem: 'not_a_number' };
  const parsed = parsePhoneNumberFromString(digits, country as CountryCode);
  // The library leaves the domestic zero in a number that would be too short without it. Few countries keep it.
  const e164 = parsed?.nationalNumber.startsWith('0') && !parsed.isValid() ? undefined : parsed?.number;
  const length = (e164 ?? digits).replace('+', '').length;
  if (length < 8) return { problem: 'too_short' };
  if (length > 15) return { problem: 'too_long' };
  return e164 ? { e164 } : { problem: 'not_a_number' };
}

/** Emergency numbers, short service numbers and operator codes, which only the phone's own dialler can reach. */
export const isShortNumber = (typed: string) => /^([1-9]\d{2,5}|000|[*#][\d*#+]+)$/.test(dialledDigits(typed));

/** National spelling for the organisation's own country, international for others. */
export function formatPhoneNumber(e164: string, country: string): string {
  const number = parsePhoneNumberFromString(e164);
  if (!number) return e164;
  const national = number.formatNational();
  return readPhoneNumber(national, country).e164 === e164 ? national : number.formatInternational();
}
