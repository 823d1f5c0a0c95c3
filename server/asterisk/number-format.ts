import { PhoneNumber, type CountryCode } from 'libphonenumber-js/min';

/** Spells a number as the operator wants it. Nothing but E.164 gets through to a dial string or a SIP header. */
export function spellNumber(e164: string, format: string): string {
  if (!/^\+\d{8,15}$/.test(e164)) throw new Error('Only a number in E.164 can be sent to the trunk');
  if (format === 'plus') return e164;
  if (format === 'digits') return e164.slice(1);
  const withZeros = e164.replace('+', '00');
  if (format === '00') return withZeros;
  const fromCountry = format.replace('national-', '') as CountryCode;
  // Countries with several international prefixes have no one way to dial abroad.
  const dialled: string | undefined = new PhoneNumber(e164).format('IDD', { fromCountry });
  return dialled?.replace(/\D/g, '') ?? withZeros;
}

/** The digits of each usual way in which a trunk names the dialled number. */
export function digitSpellings(e164: string): string[] {
  const national = new PhoneNumber(e164).formatNational().replace(/\D/g, '');
  return [spellNumber(e164, 'digits'), spellNumber(e164, '00'), national];
}
