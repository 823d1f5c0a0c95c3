import { calls } from '@/drizzle/schema';
import type { CallRecord } from '@shared/contracts/call-records';
import type { OrganisationEvent } from '@shared/contracts/events';
import type { LiveCall } from '@shared/contracts/live-calls';
import { outsideNumberOf } from '@shared/log/call-facts';
import { and, eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { PoolClient } from 'pg';
import type { Call } from '../call-flow/call';
import type { Step } from '../call-flow/events';
import { hasEnded, recordingsOf, reservationsOf } from '../call-flow/holdings';
import { liveCallOf, partsOf } from '../call-flow/views';
import { queriesOn, type Queries } from '../database/database';
import { isDatabaseDown } from '../database/failures';
import { notificationPayloads } from '../events/bus';
import { organisationEvents, publish } from '../events/topics';
import { toCallRecord } from '../records/call-record';
import { stateEvent } from '../records/member';
import type { FirmCache, ReservationChange } from './firm-cache';
import { outlineOf } from './outline';
import type { Basics, Persist } from './parts';
import { writeStep, type StepWrite, type Written } from './step-statement';
import { stepNews, type StepNews } from './topics';

interface StepToSave {
  firm: FirmCache;
  node: string;
  now: number;
  /** Null for a call's first step. */
  before: Call | null;
  step: Step;
}

const inCallByMember = (call: Call | null) =>
  new Map(call && reservationsOf(call).map(({ memberId, inCall }) => [memberId, inCall]));

function reservationChanges({ firm, before, step: { call } }: StepToSave): ReservationChange[] {
  const [had, has] = [inCallByMember(before), inCallByMember(call)];
  return [...new Set([...had.keys(), ...has.keys()])].flatMap((memberId) => {
    const basis = firm.personOf(memberId);
    if (!basis || had.get(memberId) === has.get(memberId) || (basis.row.reservedCallId ?? call.id) !== call.id)
      return [];
    const inCall = has.get(memberId) ?? false;
    const stateRevision = basis.row.stateRevision + Number(inCall !== basis.row.inCall);
    return { basis, row: { ...basis.row, reservedCallId: has.has(memberId) ? call.id : null, inCall, stateRevision } };
  });
}

/** Null when no screen would show a difference. */
function changedView({ before, step: { call }, now }: StepToSave): LiveCall | null {
  const view = liveCallOf(call, now);
  return before && isDeepStrictEqual({ ...liveCallOf(before, now), revision: call.revision }, view) ? null : view;
}

const about = <View extends CallRecord>(call: View, now: number) => ({
  callId: call.id,
  status: call.status,
  handlerMemberId: call.handlerMemberId,
  at: new Date(now).toISOString(),
  call,
});

async function publishLogRow(db: Queries, { id, orgId }: Call, now: number) {
  const rows = await db
    .select()
    .from(calls)
    .where(and(eq(calls.orgId, orgId), eq(calls.id, id)));
  const events = rows.map(toCallRecord).map((call) => ({ type: 'call_record', ...about(call, now) }) as const);
  await publish(db, orgId, ...events);
}

export type SaveStep = ReturnType<typeof createSaveStep>;

export function createSaveStep({ db, log, hooks, processId }: Basics) {
  const onConnection = new WeakMap<PoolClient, Queries>();

  function hookWork({ node, before, step: { call } }: StepToSave, { logRow, parts }: StepWrite) {
    const known = before ? recordingsOf(before).map(({ recordingId }) => recordingId) : [];
    const started = recordingsOf(call).filter(({ recordingId }) => !known.includes(recordingId));
    const work: ((tx: Queries) => Promise<unknown>)[] = [];
    for (const { recordingStarted, callEnded } of hooks) {
      for (const recording of started) {
        if (recordingStarted)
          work.push((tx) => recordingStarted(tx, { ...recording, orgId: call.orgId, callId: call.id, node }));
      }
      if (callEnded && logRow?.endedAt) {
        const { outsideE164, ...record } = logRow;
        work.push((tx) => callEnded(tx, { call: record, outsideE164, parts }));
      }
    }
    return work;
  }

  async function writeWithHooks(toSave: StepToSave, write: StepWrite): Promise<Written> {
    const work = hookWork(toSave, write);
    if (work.length === 0) return writeStep(db.$client, write);
    const client = await db.$client.connect();
    const connection = onConnection.get(client) ?? queriesOn(client);
    onConnection.set(client, connection);
    try {
      const committed = await connection.transaction(async (tx) => {
        const written = await writeStep(client, write);
        if (written.outcome === 'saved') for (const run of work) await run(tx);
        return written;
      });
      client.release();
      return committed;
    } catch (error) {
      client.release(true);
      if (isDatabaseDown(error)) throw error;
      // A feature's fault must not leave a call unable to end.
      log.error({ err: error, callId: write.step.call.id }, 'step saved without its hooks');
      return writeStep(db.$client, write);
    }
  }

  /** Saves all that a step changes, and tells devices and other servers, or does nothing at all. */
  return async function saveStep(
    toSave: StepToSave,
    persist: Persist = (work) => work(),
  ): Promise<{ outcome: Written['outcome']; news: StepNews }> {
    const { firm, node, now, before, step } = toSave;
    const { call, groupAnswer } = step;
    const { orgId } = call;
    const changes = reservationChanges(toSave);
    const view = changedView(toSave);
    const memberIds = changes.map(({ row }) => row.id);
    const news = { sender: processId, orgId, callId: call.id, outline: outlineOf(call), memberIds, groupAnswer };
    const isNews = memberIds.length > 0 || !isDeepStrictEqual(before && outlineOf(before), news.outline);
    const events: OrganisationEvent[] = [
      ...(view ? [{ type: view.endedAt ? 'call_ended' : 'call', ...about(view, now) } as const] : []),
      ...changes
        .filter(({ basis, row }) => basis.row.inCall !== row.inCall)
        .map(({ row }) => stateEvent(row, firm.setup().organisation.timezone, now)),
    ];

    const write = {
      step,
      node,
      now,
      changes,
      basedOnRevision: before?.revision ?? 0,
      logRow: view && { ...view, outsideE164: outsideNumberOf(call) },
      parts: hasEnded(call) ? partsOf(call) : [],
      notifications: [
        ...(events.length > 0 ? notificationPayloads(organisationEvents, { orgId, events }) : []),
        ...(isNews ? notificationPayloads(stepNews, news) : []),
      ],
    };

    let written: Written | undefined;
    firm.claim(changes);
    try {
      written = await persist(() => writeWithHooks(toSave, write));
      if (groupAnswer && written.outcome === 'saved') firm.noteGroupAnswer(groupAnswer);
      if (written.isAmended && hasEnded(call)) await persist(() => publishLogRow(db, call, now));
      return { outcome: written.outcome, news };
    } finally {
      firm.settleClaims(changes, written?.rowVersions ?? {});
    }
  };
}
