import { calls, liveCalls, organisations } from '@/drizzle/schema';
import { dayMs, minuteMs } from '@shared/schedule/wall-clock';
import { and, eq, isNull, lt, min, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { recurringJob } from '../recurring-job';
import type { Services } from '../services';
import { inSpan, startOfUtcDay, storedUntil, sums } from './sums';

/** A call that arrives while the database is down is saved late, so a day is left open this long after its end. */
const settlingMs = dayMs;

/** Stores the sums of the organisation's days that can no longer change. */
export const storeSums = (db: Queries, orgId: string, now: number) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('luuri sums'), hashtext(${orgId}))`);
    const [live] = await tx
      .select({ since: min(calls.startedAt) })
      .from(liveCalls)
      .innerJoin(calls, eq(calls.id, liveCalls.id))
      .where(and(eq(liveCalls.orgId, orgId), isNull(liveCalls.endedAt)));
    const start = await storedUntil(tx, orgId);
    const end = startOfUtcDay(Math.min(now - settlingMs, live?.since?.getTime() ?? now));
    if (start >= end) return;
    for (const { table, fromLog } of Object.values(sums))
      await tx.execute(sql`insert into ${table} ${fromLog(inSpan({ orgId, start, end }))}`);
  });

async function storeAllSums({ db, clock }: Services) {
  const now = clock.now();
  const oldEnough = lt(organisations.createdAt, new Date(now - settlingMs));
  for (const { id } of await db.select({ id: organisations.id }).from(organisations).where(oldEnough))
    await storeSums(db, id, now);
}

export const sumStoring = recurringJob(60 * minuteMs, storeAllSums);
