import { callBacks, calls, organisations, recordings, type RecordingRow } from '@/drizzle/schema';
import type { Named } from '@shared/contracts/fields';
import { formatPhoneNumber } from '@shared/phone/phone-number';
import { and, eq, exists, type SQL } from 'drizzle-orm';
import { announceCallBack } from '../call-backs/entries';
import { changeCall, oneCall } from '../calls/change-call';
import type { Queries } from '../database/database';
import type { Services } from '../services';
import { audit } from '../setup/change-setup';

export const findRecordings = (db: Queries, which: SQL | undefined) =>
  db
    .select({ recording: recordings, call: calls, organisation: organisations })
    .from(recordings)
    .innerJoin(calls, eq(calls.id, recordings.callId))
    .innerJoin(organisations, eq(organisations.id, recordings.orgId))
    .where(which);

export type FoundRecording = Awaited<ReturnType<typeof findRecordings>>[number];

export const auditRecording = (
  db: Queries,
  { call, organisation }: FoundRecording,
  action: 'listened' | 'exported' | 'deleted',
  member: Named | null,
  now: number,
) =>
  audit(db, { orgId: call.orgId, member }, now, {
    action,
    subjectType: 'recording',
    subjectId: call.id,
    subjectName: call.callerName ?? formatPhoneNumber(call.outsideE164 ?? '', organisation.country),
  });

/** Brings a call's row, and its caller's entry under To call back, in line with the audio that is now stored. */
export async function markStoredAudio(tx: Queries, of: Pick<RecordingRow, 'orgId' | 'callId' | 'kind'>, now: number) {
  const { orgId, callId, kind } = of;
  // With the row locked first, the next statement sees what a simultaneous change to its other recording did.
  await tx.select({ id: calls.id }).from(calls).where(oneCall(orgId, callId)).for('no key update');
  const stored = exists(
    tx
      .select()
      .from(recordings)
      .where(and(eq(recordings.callId, callId), eq(recordings.kind, kind))),
  );
  const call = await changeCall(
    tx,
    of,
    now,
    kind === 'voicemail' ? { hasVoicemail: stored } : { hasRecording: stored },
  );
  if (kind === 'voicemail')
    await announceCallBack(tx, orgId, eq(callBacks.e164, call.fromE164), new Date(now).toISOString());
}

/** `member` is null when the retention time ran out. The file goes before the commit, so none is ever left unlisted. */
export function deleteRecording({ db, audio, clock }: Services, found: FoundRecording, member: Named | null) {
  return db.transaction(async (tx) => {
    const [deleted] = await tx.delete(recordings).where(eq(recordings.id, found.recording.id)).returning();
    if (!deleted) return;
    await markStoredAudio(tx, deleted, clock.now());
    await auditRecording(tx, found, 'deleted', member, clock.now());
    await audio.files.remove(deleted.file);
  });
}
