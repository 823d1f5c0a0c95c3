import { callEvents, callParts } from '@/drizzle/schema';
import { and, count, desc, eq, max, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';

/** Habits change, so only a member's latest calls count. */
const latestCalls = 300;
const mostTargets = 20;

export function mostUsedTransferTargets(db: Queries, orgId: string, memberId: string) {
  const { entry } = callEvents;
  const ownCalls = db
    .select({ id: callParts.callId })
    .from(callParts)
    .where(and(eq(callParts.orgId, orgId), eq(callParts.memberId, memberId)))
    .orderBy(desc(callParts.startedAt))
    .limit(latestCalls);
  const targetType = sql<'member' | 'group'>`${entry} -> 'to' ->> 'type'`;
  const targetId = sql<string>`${entry} -> 'to' ->> 'id'`;
  const ownTransfer = JSON.stringify({ type: 'transfer', stage: 'started', from: { id: memberId } });
  return db
    .select({ targetType, targetId, count: count() })
    .from(callEvents)
    .where(sql`${callEvents.callId} = any(array${ownCalls}) and ${entry} @> ${ownTransfer}::jsonb`)
    .groupBy(targetType, targetId)
    .orderBy(desc(count()), desc(max(callEvents.at)))
    .limit(mostTargets);
}
