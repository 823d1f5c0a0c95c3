import type { Organisation } from '@shared/contracts/organisation';
import { numberProblems, readPhoneNumber } from '@shared/phone/phone-number';
import { getCountryCallingCode, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/max';
import { invalidField } from '../http/refusals';

type Bars = Pick<Organisation, 'country' | 'allowForeign' | 'allowPremiumRate'>;

const barWordings = {
  foreign: {
    en: 'Foreign numbers are barred. An administrator can allow them.',
    fi: 'Ulkomaiset numerot on estetty. Pääkäyttäjä voi sallia ne.',
    sv: 'Utländska nummer är spärrade. En administratör kan tillåta dem.',
  },
  premium_rate: {
    en: 'Premium-rate numbers are barred. An administrator can allow them.',
    fi: 'Lisämaksulliset numerot on estetty. Pääkäyttäjä voi sallia ne.',
    sv: 'Betalnummer är spärrade. En administratör kan tillåta dem.',
  },
};

/** Countries that share these codes charge each other as foreign. Åland, on Finland's code, does not. */
const codesOfSeveralCountries = ['1', '7'];

/** A network ignores digits past the end of a number, so every start of this one is looked at. */
function isPremiumRate(e164: string): boolean {
  const type = parsePhoneNumberFromString(e164)?.getType();
  return type ? type === 'PREMIUM_RATE' : e164.length > 8 && isPremiumRate(e164.slice(0, -1));
}

export function barOn(e164: string, { country, allowForeign, allowPremiumRate }: Bars) {
  const number = parsePhoneNumberFromString(e164);
  const homeCode = getCountryCallingCode(country as CountryCode);
  const domestic = codesOfSeveralCountries.includes(homeCode)
    ? number?.country === country
    : number?.countryCallingCode === homeCode;
  if (!domestic && !allowForeign) return 'foreign';
  return !allowPremiumRate && isPremiumRate(e164) ? 'premium_rate' : null;
}

/** The number in E.164, or a refusal at `field`. */
export function toE164(typed: string, country: string, field: string): string {
  const { e164, problem } = readPhoneNumber(typed, country);
  if (problem) throw invalidField(field, numberProblems[problem], 'invalid_number');
  return e164;
}

/** As `toE164`, for a number that the switchboard will ring at the organisation's cost. */
export function toAllowedE164(typed: string, organisation: Bars, field: string): string {
  const e164 = toE164(typed, organisation.country, field);
  const bar = barOn(e164, organisation);
  if (bar) throw invalidField(field, barWordings[bar], 'barred_number');
  return e164;
}
