import { recordingListens, recordings } from '@/drizzle/schema';
import { recordingEndpoints, recordingLinkSec } from '@shared/contracts/recordings';
import { and, eq, lt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { extname } from 'node:path';
import { audioRefusals } from '../audio/refusals';
import { sendAudioFile } from '../audio/send-audio';
import { found } from '../http/refusals';
import { route } from '../http/route';
import { unlessSilent } from '../http/unless-silent';
import { readMembers } from '../members/read-members';
import type { Services } from '../services';
import { linkSigner, linkTo } from './links';
import { auditRecording, deleteRecording, findRecordings, type FoundRecording } from './store';

function exportName({ recording, call, organisation }: FoundRecording) {
  const time = DateTime.fromJSDate(recording.startedAt, { zone: organisation.timezone }).toFormat('yyyy-MM-dd-HHmmss');
  return ['luuri', time, call.outsideE164?.slice(1) ?? []].flat().join('-') + extname(recording.file);
}

export function recordingRoutes(services: Services) {
  const { db, clock, audio } = services;

  const findRecording = async (orgId: string, id: string) =>
    (await findRecordings(db, and(eq(recordings.orgId, orgId), eq(recordings.id, id))))[0];

  /** The many requests of one sitting, with its seeking and replaying, make one entry. */
  function auditListening(listened: FoundRecording, member: { id: string; name: string }) {
    const at = new Date(clock.now());
    const sittingMs = (recordingLinkSec + listened.recording.durationSec) * 1000;
    return db.transaction(async (tx) => {
      const { rowCount } = await tx
        .insert(recordingListens)
        .values({ recordingId: listened.recording.id, memberId: member.id, at })
        .onConflictDoUpdate({
          target: [recordingListens.recordingId, recordingListens.memberId],
          set: { at },
          setWhere: lt(recordingListens.at, new Date(at.getTime() - sittingMs)),
        });
      if (rowCount) await auditRecording(tx, listened, 'listened', member, at.getTime());
    });
  }

  return [
    route(recordingEndpoints.audio, async ({ id, query, request, response }) => {
      const claims = linkSigner(services).verify(query.token);
      if (claims?.recordingId !== id) throw audioRefusals.gone();
      const wanted = await unlessSilent(findRecording(claims.orgId, id));
      const [member] = wanted ? await readMembers(db, wanted.organisation, clock.now(), claims.memberId) : [];
      if (!wanted || !member?.licensed) throw audioRefusals.gone();
      if (claims.fileName) response.set('Content-Disposition', `attachment; filename="${claims.fileName}"`);
      else if (request.method === 'GET') await auditListening(wanted, member);
      await sendAudioFile(response, audio.files.path(wanted.recording.file));
    }),

    route(recordingEndpoints.export, async ({ actor, id }) => {
      const wanted = found(await findRecording(actor.orgId, id));
      await auditRecording(db, wanted, 'exported', actor.member, clock.now());
      const fileName = exportName(wanted);
      return { fileName, url: linkTo(services, actor, wanted.recording, fileName) };
    }),

    route(recordingEndpoints.remove, async ({ actor, id }) =>
      deleteRecording(services, found(await findRecording(actor.orgId, id)), actor.member),
    ),
  ];
}
