import { recordings, type RecordingRow } from '@/drizzle/schema';
import { recordingEndpoints, recordingLinkSec, type Recording } from '@shared/contracts/recordings';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../http/route';
import type { Services } from '../services';

interface LinkClaims {
  orgId: string;
  recordingId: string;
  memberId: string;
  /** Set on an export's link. */
  fileName?: string;
}

/** A player keeps asking for ranges while it plays, so a link outlasts its audio. */
export const linkSigner = ({ audio }: Services, durationSec = 0) =>
  audio.signer<LinkClaims>('recording', recordingLinkSec + durationSec);

export function linkTo(services: Services, { orgId, member }: Actor, recording: RecordingRow, fileName?: string) {
  const token = linkSigner(services, recording.durationSec).sign({
    orgId,
    recordingId: recording.id,
    memberId: member.id,
    fileName,
  });
  return `${services.settings.publicUrl}${recordingEndpoints.audio.path.replace(':id', recording.id)}?token=${token}`;
}

export async function playableRecordings(services: Services, actor: Actor, callId: string): Promise<Recording[]> {
  const rows = await services.db
    .select()
    .from(recordings)
    .where(and(eq(recordings.orgId, actor.orgId), eq(recordings.callId, callId)))
    .orderBy(recordings.startedAt);
  return rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    durationSec: row.durationSec,
    url: linkTo(services, actor, row),
  }));
}
