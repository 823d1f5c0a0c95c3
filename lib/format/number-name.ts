import type { CompanyNumber } from '@shared/contracts/numbers';
import type { Format } from './format';

export const numberName = ({ label, e164 }: Pick<CompanyNumber, 'label' | 'e164'>, f: Format) => label || f.phone(e164);
