import { calls, pendingRecordings, recordings, type PendingRecordingRow } from '@/drizzle/schema';
import { and, eq } from 'drizzle-orm';
import { isSilent, wavSeconds } from '../audio/wav';
import { oneCall } from '../calls/change-call';
import type { Services } from '../services';
import { markStoredAudio } from './store';

/** How long after a call's end the phone system may still be closing its file. */
const settlingMs = 60_000;
/** Anything shorter is the click of hanging up at the tone. */
const shortestVoicemailSec = 0.5;

function isWorthKeeping(kind: PendingRecordingRow['kind'], wav: Buffer) {
  return kind === 'voicemail' ? wavSeconds(wav) >= shortestVoicemailSec && !isSilent(wav) : wavSeconds(wav) > 0;
}

async function store(
  { db, audio, clock }: Services,
  { id, orgId, callId, kind, startedAt }: PendingRecordingRow,
  wav: Buffer,
) {
  const { data, extension } = await audio.toPlayable(wav);
  // A retry after a crash writes the same file again, instead of leaving a stray one.
  const file = await audio.files.save(
    orgId,
    data,
    extension,
    `recordings/${startedAt.toISOString().slice(0, 7)}/${id}`,
  );
  await db.transaction(async (tx) => {
    const durationSec = Math.max(1, Math.round(wavSeconds(wav)));
    await tx.update(pendingRecordings).set({ collected: true }).where(eq(pendingRecordings.id, id));
    await tx.insert(recordings).values({ id, orgId, callId, kind, startedAt, file, durationSec }).onConflictDoNothing();
    await markStoredAudio(tx, { orgId, callId, kind }, clock.now());
  });
}

async function mayYetAppear({ db, clock }: Services, { orgId, callId }: PendingRecordingRow) {
  const [call] = await db.select({ endedAt: calls.endedAt }).from(calls).where(oneCall(orgId, callId));
  return !call?.endedAt || clock.now() < call.endedAt.getTime() + settlingMs;
}

/**
 * Moves one finished recording from the phone system into the audio directory. Whatever fails, its pending row stays,
 * and a later try goes on from there.
 */
export async function collectRecording(services: Services, sourceId: string): Promise<void> {
  const { db, telephony } = services;
  const source = and(eq(pendingRecordings.node, telephony.node), eq(pendingRecordings.sourceId, sourceId));
  const [pending] = await db.select().from(pendingRecordings).where(source);
  if (!pending) return;

  if (!pending.collected) {
    if (await telephony.isRecording(sourceId)) return;
    const wav = await telephony.fetchRecording(sourceId);
    // One that was about to start at the first look has given only its beginning.
    if (wav ? await telephony.isRecording(sourceId) : await mayYetAppear(services, pending)) return;
    if (wav && isWorthKeeping(pending.kind, wav)) await store(services, pending, wav);
  }
  await telephony.deleteRecording(sourceId);
  await db.delete(pendingRecordings).where(source);
}
