import { calls, fortnightSec, shelfOf, tagsOf, type CallRow } from '@/drizzle/schema';
import type { LogFilter } from '@shared/contracts/call-records';
import { textCriteria } from '@shared/log/log-filter';
import { and, arrayContains, asc, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { containsAny } from '../database/like';
import { pastCursor } from '../http/time-pages';
import { localHour, loggedCalls, type Firm } from './local-time';
import { wantedTags } from './wanted-tags';

/** Reading this many calls in order takes a couple of milliseconds. */
const walkedCalls = 3000;

const tags = tagsOf(calls);
const newestFirst = sql`${desc(calls.startedAt)}, ${desc(calls.id)}`;
const fortnightOf = (time: Date) => Math.floor(time.getTime() / 1000 / fortnightSec);

const is = (column: SQLWrapper, value: unknown) => (value === undefined ? undefined : eq(column, value));
const involves = (memberId: string | undefined) => (memberId ? arrayContains(calls.memberIds, [memberId]) : undefined);

function matching(filter: LogFilter, { country, timezone }: Firm) {
  const { numberId, terms } = textCriteria(filter, country);
  return and(
    sql`true`,
    is(calls.direction, filter.direction),
    is(calls.outcome, filter.outcome),
    is(calls.missReason, filter.reason),
    is(calls.numberId, numberId),
    is(calls.groupId, filter.group),
    is(localHour(calls.startedAt, timezone), filter.hour),
    involves(filter.member),
    ...terms.map((spellings) => containsAny(calls.searchText, spellings)),
  );
}

/**
 * The newest calls that match. No one plan suits every filter, and PostgreSQL cannot tell a rare combination from a
 * common one. So the latest calls are first read in order, which fills the page unless matches are rare. Rare ones are
 * then looked up by their tags, a fortnight at a time, until there are enough.
 */
export async function findCalls(
  db: Queries,
  firm: Firm,
  { cursor, limit, ...filter }: LogFilter & { cursor?: string; limit: number },
): Promise<CallRow[]> {
  const inRange = and(loggedCalls(firm, filter), pastCursor(cursor, calls.startedAt, calls.id));
  const matches = matching(filter, firm);
  const rowsAt = (places: SQL) =>
    db
      .select()
      .from(calls)
      .where(sql`ctid = any(array(${places} limit ${limit}))`)
      .orderBy(newestFirst);

  const walked = await rowsAt(sql`
    select ctid
    from (select ctid, * from ${calls} where ${inRange} order by ${newestFirst} limit ${walkedCalls}) as ${calls}
    where ${matches}
    order by ${newestFirst}`);
  if (walked.length === limit) return walked;

  const starts = () => db.select({ at: calls.startedAt }).from(calls).where(inRange).limit(1);
  const [newest, oldest, unwalked] = await starts()
    .orderBy(desc(calls.startedAt))
    .unionAll(starts().orderBy(asc(calls.startedAt)))
    .unionAll(starts().orderBy(desc(calls.startedAt)).offset(walkedCalls));
  if (!newest || !oldest || !unwalked) return walked;

  const [first, last] = [fortnightOf(oldest.at), fortnightOf(newest.at)];
  const isTagged = (await wantedTags(db, firm, filter, { first, last })).map(
    (set) => sql`${tags} && array(select unnest(${sql.param(set)}::text[]) || ${shelfOf(firm.id, sql`fortnight`)})`,
  );
  // "offset 0" keeps the outer conditions out, since they would tempt the planner to read in order again.
  return rowsAt(sql`
    select ctid
    from (select fortnight from generate_series(${first}::integer, ${last}) as fortnight order by 1 desc) as fortnights,
      lateral (
        select ctid, * from ${calls} where ${calls.endedAt} is not null and ${and(involves(filter.member), ...isTagged)} offset 0
      ) as ${calls}
    where ${and(inRange, matches)}
    order by fortnight desc, ${newestFirst}`);
}
