import { callBacks, calls } from '@/drizzle/schema';
import type { CallRecord } from '@shared/contracts/call-records';
import { limits } from '@shared/limits';
import { outsideNumberOf } from '@shared/log/call-facts';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { announceCallBack, clearCallBack } from './entries';

/** Lists an unanswered caller, unless they got through to someone on another call meanwhile. */
export async function oweCallBack(tx: Queries, call: CallRecord): Promise<void> {
  const { orgId, fromE164, startedAt, endedAt } = call;
  if (call.direction !== 'inbound' || !fromE164 || !endedAt) return;
  const overlappingSince = new Date(Date.parse(startedAt) - limits.groupWaitSec * 1000).toISOString();
  const {
    rows: [entry],
  } = await tx.execute<{ id: string; missed_count: number }>(sql`
    insert into ${callBacks} (org_id, e164, call_id, first_at, last_at)
    select ${orgId}, ${fromE164}, ${call.id}, ${startedAt}, ${startedAt}
    where not exists (
      select from ${calls}
      where org_id = ${orgId} and outside_e164 = ${fromE164}
        and started_at > ${overlappingSince} and answered_at > ${startedAt})
    on conflict (org_id, e164) do update set
      missed_count = call_backs.missed_count + 1,
      call_id = case when excluded.last_at >= call_backs.last_at then excluded.call_id else call_backs.call_id end,
      first_at = least(call_backs.first_at, excluded.first_at),
      last_at = greatest(call_backs.last_at, excluded.last_at)
    returning id, missed_count`);
  if (entry)
    await announceCallBack(
      tx,
      orgId,
      eq(callBacks.id, entry.id),
      endedAt,
      entry.missed_count === 1 ? 'added' : 'changed',
    );
}

/** A conversation with the number, whoever dialled, settles the calls that were missed before it. */
export async function clearByAnswer(db: Queries, call: CallRecord): Promise<void> {
  const e164 = outsideNumberOf(call);
  if (!e164 || !call.answeredAt) return;
  const missedBefore = and(eq(callBacks.e164, e164), lte(callBacks.lastAt, new Date(call.answeredAt)));
  await clearCallBack(db, call.orgId, missedBefore, call.endedAt ?? call.answeredAt);
}
