import { callParts, calls, members } from '@/drizzle/schema';
import type { Period } from '@shared/contracts/period';
import { and, count, desc, eq, lt, sql, type Column } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { during, localHour, loggedCalls, type Firm } from '../log/local-time';

// Each query is one pass over an index, and gives a few hundred rows from which many figures are added up.

const total = (column: Column) => sql`sum(${column})`.mapWith(Number);

export function tallyCalls(
  db: Queries,
  firm: Firm,
  period: Period,
  { inDetail, cutAt }: { inDetail?: boolean; cutAt?: Date },
) {
  const kind = { direction: calls.direction, outcome: calls.outcome };
  const detail = { missReason: calls.missReason, groupId: calls.groupId };
  return db
    .select({
      ...kind,
      ...(inDetail ? detail : {}),
      calls: count(),
      waitSec: total(calls.waitSec),
      talkSec: total(calls.talkSec),
    })
    .from(calls)
    .where(and(loggedCalls(firm, period), cutAt && lt(calls.startedAt, cutAt)))
    .groupBy(...Object.values(inDetail ? { ...kind, ...detail } : kind));
}

export type Tally = Awaited<ReturnType<typeof tallyCalls>>[number];

/** Counts by the quarter first, since converting a time to a timezone is slow and every zone is whole quarters off UTC. */
export function tallyHours(db: Queries, firm: Firm, period: Period) {
  const quarters = db
    .select({
      start: sql`date_bin('15 minutes', ${calls.startedAt}, 'epoch')`.as('start'),
      outcome: calls.outcome,
      calls: count().as('calls'),
    })
    .from(calls)
    .where(and(loggedCalls(firm, period), eq(calls.direction, 'inbound')))
    .groupBy(({ start, outcome }) => [start, outcome])
    .as('quarters');
  return db
    .select({
      hour: localHour(quarters.start, firm.timezone).as('hour'),
      outcome: quarters.outcome,
      calls: sql`sum(${quarters.calls})`.mapWith(Number),
    })
    .from(quarters)
    .groupBy(({ hour, outcome }) => [hour, outcome]);
}

export function tallyMembers(db: Queries, firm: Firm, period: Period) {
  const parts = db
    .select({
      memberId: callParts.memberId,
      answered: count().as('answered'),
      talkSec: total(callParts.talkSec).as('talk_sec'),
    })
    .from(callParts)
    .where(and(eq(callParts.orgId, firm.id), during(callParts.startedAt, period, firm.timezone)))
    .groupBy(callParts.memberId)
    .as('parts');
  return db
    .select({ memberId: members.id, name: members.name, answered: parts.answered, talkSec: parts.talkSec })
    .from(parts)
    .innerJoin(members, eq(members.id, parts.memberId))
    .orderBy(desc(parts.answered), members.name);
}
