import type { Licence } from '@shared/contracts/licences';

export interface LicenceState {
  /** `none` when the member has not been given one. */
  state: Licence['state'] | 'none';
  validUntil: string | null;
}

/** The app's only way to read its licence. */
export interface LicenceService {
  getState(): LicenceState;
}
