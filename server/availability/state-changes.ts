import { members, type MemberRow } from '@/drizzle/schema';
import { nextStateChange } from '@shared/availability/member-state';
import { and, eq, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { send, type Topic } from '../events/bus';
import { publish } from '../events/topics';
import { found } from '../http/refusals';
import { stateEvent } from '../records/member';

export const stateDue: Topic<{ at: number }> = { name: 'state_due' };

/** The member as they are now, kept from changing until `tx` ends. */
export async function lockMember(tx: Queries, orgId: string, id: string): Promise<MemberRow> {
  const [row] = await tx
    .select()
    .from(members)
    .where(and(eq(members.orgId, orgId), eq(members.id, id), isNull(members.removedAt)))
    .for('no key update');
  return found(row);
}

/** Edits many members. It locks them by id, as calls do, so that the two cannot deadlock. */
export function updateMembers(tx: Queries, orgId: string, which: SQL, edit: Partial<MemberRow>) {
  const locked = tx
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.orgId, orgId), which))
    .orderBy(members.id)
    .for('no key update');
  return tx.update(members).set(edit).where(inArray(members.id, locked));
}

/** Saves an edit of a locked member that may change their state, tells the devices, and notes when to look again. */
export async function saveStateChange(
  tx: Queries,
  stored: MemberRow,
  edit: Partial<MemberRow>,
  timezone: string,
  now: number,
) {
  const { stateUntil, workingHours } = { ...stored, ...edit };
  const dueAt = nextStateChange(stateUntil?.getTime(), workingHours, timezone, now);
  const changes = {
    ...edit,
    stateDueAt: dueAt ? new Date(dueAt) : null,
    stateRevision: stored.stateRevision + 1,
    updatedAt: new Date(now),
  };
  const saved = { ...stored, ...changes };
  await tx
    .update(members)
    .set(changes)
    .where(and(eq(members.orgId, stored.orgId), eq(members.id, stored.id)));
  await publish(tx, stored.orgId, stateEvent(saved, timezone, now));
  if (dueAt) await send(tx, stateDue, { at: dueAt });
  return saved;
}

/** After a change of timezone, everyone's working hours fall at other moments. */
export async function reviewWorkingHours(tx: Queries, orgId: string, now: number): Promise<void> {
  await updateMembers(tx, orgId, isNotNull(members.workingHours), { stateDueAt: new Date(now) });
  await send(tx, stateDue, { at: now });
}
