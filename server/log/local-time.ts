import { calls, type OrganisationRow } from '@/drizzle/schema';
import type { Period } from '@shared/contracts/period';
import { addDays } from '@shared/schedule/wall-clock';
import { and, eq, gte, isNotNull, lt, sql, type Column, type SQLWrapper } from 'drizzle-orm';
import { DateTime } from 'luxon';

export type Firm = Pick<OrganisationRow, 'id' | 'country' | 'timezone'>;

/** Where the clocks are turned back to midnight it comes twice, and the day starts at the first. */
const startOf = (day: string, zone: string) =>
  new Date(Math.min(...DateTime.fromISO(day, { zone }).getPossibleOffsets().map(Number)));

export const during = (time: Column, { from, to }: Partial<Period>, timezone: string) =>
  and(
    from ? gte(time, startOf(from, timezone)) : undefined,
    to ? lt(time, startOf(addDays(to, 1), timezone)) : undefined,
  );

/** The organisation's ended calls that started on those days of its own. */
export const loggedCalls = ({ id, timezone }: Firm, period: Partial<Period>) =>
  and(eq(calls.orgId, id), isNotNull(calls.endedAt), during(calls.startedAt, period, timezone));

export const localHour = (time: SQLWrapper, timezone: string) =>
  sql<number>`date_part('hour', ${time} at time zone ${timezone})`;
