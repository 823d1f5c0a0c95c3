import { callEvents } from '@/drizzle/schema';
import type { CallEvent, TimelineEntry } from '@shared/contracts/timeline';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../database/database';

function detailOf(entry: TimelineEntry): string {
  switch (entry.type) {
    case 'route':
      return `${entry.target.name} (${entry.reason})`;
    case 'menu_digit':
      return `${entry.digit} in ${entry.menu.name}${entry.valid ? '' : ' (invalid)'}`;
    case 'menu_timeout':
      return entry.menu.name;
    case 'unavailable':
    case 'queue':
      return entry.target.name;
    case 'ring':
    case 'answer':
      return entry.member?.name ?? 'outside';
    case 'ring_end':
      return `${entry.member.name} (${entry.outcome})`;
    case 'hold':
    case 'resume':
    case 'record_start':
    case 'record_stop':
      return entry.by?.name ?? 'switchboard';
    case 'transfer':
      return `${(entry.from ?? entry.by)?.name ?? 'switchboard'} → ${entry.to.name} (${entry.mode}, ${entry.stage})`;
    case 'voicemail':
      return 'voicemail';
    case 'fault':
      return entry.name ? `${entry.name} (${entry.fault})` : entry.fault;
    case 'hangup':
      return entry.by?.name ?? entry.party;
  }
}

function memberOf(entry: TimelineEntry) {
  if (entry.type === 'transfer') return entry.by ?? entry.from;
  if ('member' in entry) return entry.member;
  return 'by' in entry ? entry.by : null;
}

export async function timelineOf(db: Queries, orgId: string, callId: string): Promise<CallEvent[]> {
  const rows = await db
    .select()
    .from(callEvents)
    .where(and(eq(callEvents.orgId, orgId), eq(callEvents.callId, callId)))
    .orderBy(callEvents.position);
  return rows.map(({ position, at, entry }) => ({
    id: `${callId}:${position}`,
    callId,
    at: at.toISOString(),
    type: entry.type,
    memberId: memberOf(entry)?.id ?? null,
    detail: detailOf(entry),
    entry,
  }));
}
