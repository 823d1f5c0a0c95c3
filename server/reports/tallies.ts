import { members, type CallRow } from '@/drizzle/schema';
import type { Report } from '@shared/contracts/reports';
import { sql, type SQL } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Queries } from '../database/database';
import { localHour, type Firm } from '../log/local-time';
import { rowsOf, storedUntil, sums, type Span } from './sums';

export type Tally = Pick<CallRow, 'direction' | 'outcome' | 'waitSec' | 'talkSec'> & { calls: number };
export type DetailedTally = Tally & Pick<CallRow, 'missReason' | 'groupId'>;

/** A query keeps a core busy. However many reports are asked for, the other cores are left to calls. */
const inTurn = pLimit(1);

/** As a float, which the driver gives as a number. */
const totals = sql`sum(calls)::float as calls, sum(wait_sec)::float as "waitSec", sum(talk_sec)::float as "talkSec"`;

/** A few hundred rows of each kind, from which a report's many figures are added up. */
export async function talliesOf(db: Queries, { id, timezone }: Firm) {
  const stored = await storedUntil(db, id);
  const ask = <Row extends Record<string, unknown>>(query: SQL) =>
    inTurn(async () => (await db.execute<Row>(query)).rows);

  return {
    byKind: (span: Span) =>
      ask<Tally>(sql`select direction, outcome, ${totals} from ${rowsOf(sums.calls, span, stored)} group by 1, 2`),

    inDetail: (span: Span) =>
      ask<DetailedTally>(sql`
        select direction, outcome, miss_reason as "missReason", group_id as "groupId", ${totals}
        from ${rowsOf(sums.calls, span, stored)} group by 1, 2, 3, 4`),

    byHour: (span: Span) =>
      ask<Report['byHour'][number]>(sql`
        select ${localHour(sql`started_at`, timezone)} as hour,
          sum(answered)::float as answered, sum(missed)::float as missed, sum(voicemail)::float as voicemail
        from ${rowsOf(sums.quarters, span, stored)} group by 1`),

    byMember: (span: Span) =>
      ask<Omit<Report['byMember'][number], 'averageTalkSec'>>(sql`
        select id as "memberId", name, answered, talk_sec as "talkSec"
        from ${members} join (
          select member_id, sum(answered)::float as answered, sum(talk_sec)::float as talk_sec
          from ${rowsOf(sums.members, span, stored)} group by 1
        ) as shares on member_id = id
        order by answered desc, name`),
  };
}
