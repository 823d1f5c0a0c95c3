import { callBacks, calls, members } from '@/drizzle/schema';
import type { CallBack } from '@shared/contracts/call-backs';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { publish } from '../events/topics';
import { toCallRecord } from '../records/call-record';

const latestVoicemail = sql<string | null>`(
  select id from ${calls} as earlier
  where earlier.org_id = ${callBacks.orgId} and earlier.outside_e164 = ${callBacks.e164}
    and earlier.started_at >= ${callBacks.firstAt} and earlier.has_voicemail
  order by earlier.started_at desc limit 1)`;

export async function findCallBacks(
  db: Queries,
  orgId: string,
  which: SQL | undefined,
  limit = 1,
): Promise<CallBack[]> {
  const rows = await db
    .select({
      id: callBacks.id,
      call: calls,
      missedCount: callBacks.missedCount,
      voicemailCallId: latestVoicemail,
      takenBy: { id: members.id, name: members.name },
    })
    .from(callBacks)
    .innerJoin(calls, eq(calls.id, callBacks.callId))
    .leftJoin(members, eq(members.id, callBacks.takenById))
    .where(and(eq(callBacks.orgId, orgId), which))
    .orderBy(desc(callBacks.lastAt), desc(callBacks.id))
    .limit(limit);
  return rows.map((row) => ({ ...row, call: toCallRecord(row.call) }));
}

export const countCallBacks = (db: Queries, orgId: string) => db.$count(callBacks, eq(callBacks.orgId, orgId));

/** Tells every device how an entry now stands, if there is one. */
export async function announceCallBack(
  tx: Queries,
  orgId: string,
  which: SQL,
  at: string,
  change: 'added' | 'changed' = 'changed',
) {
  const [callBack] = await findCallBacks(tx, orgId, which);
  if (callBack) await publish(tx, orgId, { type: 'call_back', change, id: callBack.id, callBack, at });
  return callBack;
}

/** Gives the entry that was cleared, if there was one. */
export async function clearCallBack(db: Queries, orgId: string, which: SQL | undefined, at: string) {
  const [cleared] = await db
    .delete(callBacks)
    .where(and(eq(callBacks.orgId, orgId), which))
    .returning({ id: callBacks.id });
  if (cleared) await publish(db, orgId, { type: 'call_back', change: 'cleared', id: cleared.id, at });
  return cleared;
}
