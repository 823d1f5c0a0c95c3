import { calls } from '@/drizzle/schema';
import type { CallRecord } from '@shared/contracts/call-records';
import { and, eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Queries } from '../database/database';
import { publish } from '../events/topics';
import { found } from '../http/refusals';
import { toCallRecord } from '../records/call-record';

export const oneCall = (orgId: string, callId: string) => and(eq(calls.orgId, orgId), eq(calls.id, callId));

/** Changes what is kept beside a call, and tells every device. */
export async function changeCall(
  tx: Queries,
  { orgId, callId }: { orgId: string; callId: string },
  now: number,
  change: Pick<PgUpdateSetSource<typeof calls>, 'note' | 'hasRecording' | 'hasVoicemail'>,
): Promise<CallRecord> {
  const [row] = await tx.update(calls).set(change).where(oneCall(orgId, callId)).returning();
  const call = toCallRecord(found(row));
  const { status, handlerMemberId } = call;
  await publish(tx, orgId, {
    type: 'call_record',
    callId,
    status,
    handlerMemberId,
    call,
    at: new Date(now).toISOString(),
  });
  return call;
}
