import type { LicenceRow } from '@/drizzle/schema';
import type { Licence } from '@shared/contracts/licences';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

// Timezone arithmetic is slow, and every request and every ring asks for the same few days.
const dayEnds = new LRUCache<string, number>({
  max: 10_000,
  memoMethod(key) {
    const [day = '', zone] = key.split(' ');
    return DateTime.fromISO(day, { zone }).plus({ days: 1 }).startOf('day').toMillis();
  },
});

/** The first moment after the licence's last day, in epoch ms. */
export const licenceEnd = (licence: { validUntil: string } | null, timezone: string) =>
  licence ? dayEnds.memo(`${licence.validUntil} ${timezone}`) : 0;

export const isLicensed = (
  licence: Pick<LicenceRow, 'suspended' | 'validUntil'> | null,
  timezone: string,
  now: number,
) => !licence?.suspended && now < licenceEnd(licence, timezone);

export function toLicence(row: LicenceRow, timezone: string, now: number): Licence {
  const { id, orgId, memberId, validUntil, suspended } = row;
  const state = suspended ? 'suspended' : isLicensed(row, timezone, now) ? 'active' : 'expired';
  return { id, orgId, memberId, validUntil, state };
}
