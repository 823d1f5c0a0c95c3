import { callParts, calls, callSums, memberSums, quarterSums } from '@/drizzle/schema';
import { dayMs } from '@shared/schedule/wall-clock';
import { eq, max, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from '../database/database';

/** An organisation's calls that started from one moment up to another, in epoch ms. */
export interface Span {
  orgId: string;
  start: number;
  end: number;
}

interface Sum {
  table: PgTable;
  /** Works out the table's rows from the log. */
  fromLog(inSpan: SQL): SQL;
}

const day = sql`date_bin('1 day', started_at, 'epoch')`;
const countOf = (outcome: string) => sql`count(*) filter (where outcome = ${outcome})::integer`;

export const sums = {
  calls: {
    table: callSums,
    fromLog: (inSpan) => sql`
      select org_id, ${day}, group_id, direction, outcome, miss_reason,
        count(*)::integer, sum(wait_sec)::integer, sum(talk_sec)::integer
      from ${calls} where ${inSpan} and ended_at is not null group by 1, 2, 3, 4, 5, 6`,
  },
  quarters: {
    table: quarterSums,
    fromLog: (inSpan) => sql`
      select org_id, date_bin('15 minutes', started_at, 'epoch'),
        ${countOf('answered')}, ${countOf('missed')}, ${countOf('voicemail')}
      from ${calls} where ${inSpan} and ended_at is not null and direction = 'inbound' group by 1, 2`,
  },
  members: {
    table: memberSums,
    fromLog: (inSpan) => sql`
      select org_id, ${day}, member_id, count(*)::integer, sum(talk_sec)::integer
      from ${callParts} where ${inSpan} group by 1, 2, 3`,
  },
} satisfies Record<string, Sum>;

export const startOfUtcDay = (time: number) => Math.floor(time / dayMs) * dayMs;

export const inSpan = ({ orgId, start, end }: Span) =>
  sql`org_id = ${orgId} and started_at >= ${new Date(start).toISOString()} and started_at < ${new Date(end).toISOString()}`;

/** Every call that started before this moment is in the stored sums. */
export async function storedUntil(db: Queries, orgId: string): Promise<number> {
  const [last] = await db
    .select({ day: max(callSums.startedAt) })
    .from(callSums)
    .where(eq(callSums.orgId, orgId));
  return last?.day ? last.day.getTime() + dayMs : 0;
}

/** The sum's rows for any span: the stored ones of its whole days, and the rest from the log. */
export function rowsOf({ table, fromLog }: Sum, span: Span, storedUntil: number): SQL {
  const start = Math.min(startOfUtcDay(span.start + dayMs - 1), span.end);
  const end = Math.max(Math.min(startOfUtcDay(span.end), storedUntil), start);
  return sql`(
    select * from ${table} where ${inSpan({ ...span, start, end })}
    union all ${fromLog(inSpan({ ...span, end: start }))}
    union all ${fromLog(inSpan({ ...span, start: end }))}) as sums`;
}
