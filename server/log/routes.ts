import { calls } from '@/drizzle/schema';
import { logEndpoints } from '@shared/contracts/call-records';
import { id as idField } from '@shared/contracts/fields';
import { changeCall, oneCall } from '../calls/change-call';
import { Refusal } from '../http/refusal';
import { found } from '../http/refusals';
import { route } from '../http/route';
import { pageOf } from '../http/time-pages';
import { toE164 } from '../phone/allowed-number';
import { playableRecordings } from '../recordings/links';
import { toCallRecord } from '../records/call-record';
import type { Services } from '../services';
import { findCalls } from './find-calls';
import { timelineOf } from './timeline';

const noteChanged = () =>
  new Refusal(409, 'edit_conflict', {
    en: 'A colleague changed the note while you were writing.',
    fi: 'Kollega muutti muistiinpanoa sillä aikaa, kun kirjoitit.',
    sv: 'En kollega ändrade anteckningen medan du skrev.',
  });

export const logRoutes = (services: Services, { db, clock } = services) => [
  route(logEndpoints.list, async ({ actor: { organisation }, query }) => {
    const number =
      query.number && (idField.safeParse(query.number).data ?? toE164(query.number, organisation.country, 'number'));
    const rows = await findCalls(db, organisation, { ...query, number, limit: query.limit + 1 });
    return pageOf(rows.map(toCallRecord), query.limit, (call) => call.startedAt);
  }),

  route(logEndpoints.get, async ({ actor, id }) => {
    const [[row], events, recordings] = await Promise.all([
      db.select().from(calls).where(oneCall(actor.orgId, id)),
      timelineOf(db, actor.orgId, id),
      playableRecordings(services, actor, id),
    ]);
    return { ...toCallRecord(found(row)), events, recordings, recordingUrl: recordings[0]?.url ?? null };
  }),

  route(logEndpoints.setNote, ({ actor: { orgId }, id, body: { note, replaces } }) =>
    db.transaction(async (tx) => {
      const [row] = await tx.select({ note: calls.note }).from(calls).where(oneCall(orgId, id)).for('no key update');
      const stored = found(row).note;
      if (replaces !== undefined && stored !== replaces && stored !== note) throw noteChanged();
      return changeCall(tx, { orgId, callId: id }, clock.now(), { note });
    }),
  ),
];
