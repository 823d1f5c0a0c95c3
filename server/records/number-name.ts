import type { CompanyNumber } from '@shared/contracts/numbers';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** What a company number is called in a sentence. */
export const numberName = ({ label, e164 }: Pick<CompanyNumber, 'label' | 'e164'>) =>
  label || (parsePhoneNumberFromString(e164)?.formatNational() ?? e164);
