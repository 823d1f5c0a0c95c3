import { calls, type OrganisationRow } from '@/drizzle/schema';
import type { Period } from '@shared/contracts/period';
import { addDays, momentOf } from '@shared/schedule/wall-clock';
import { and, eq, gte, isNotNull, lt, sql, type SQLWrapper } from 'drizzle-orm';

export type Firm = Pick<OrganisationRow, 'id' | 'country' | 'timezone'>;

export const startOfDay = (day: string, timezone: string) => momentOf(Date.parse(day), timezone);
export const endOfDay = (day: string, timezone: string) => startOfDay(addDays(day, 1), timezone);

/** The organisation's ended calls that started on those days of its own. */
export const loggedCalls = ({ id, timezone }: Firm, { from, to }: Partial<Period>) =>
  and(
    eq(calls.orgId, id),
    isNotNull(calls.endedAt),
    from ? gte(calls.startedAt, new Date(startOfDay(from, timezone))) : undefined,
    to ? lt(calls.startedAt, new Date(endOfDay(to, timezone))) : undefined,
  );

export const localHour = (time: SQLWrapper, timezone: string) =>
  sql<number>`date_part('hour', ${time} at time zone ${timezone})`;
