import type { LicenceService, LicenceState } from '@/lib/auth/licence-service';

export const fixedLicenceService = (state: LicenceState): LicenceService => ({ getState: () => state });
