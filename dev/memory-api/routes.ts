import { resources, type ResourceName } from '@/lib/api/resources';
import { authEndpoints } from '@shared/contracts/auth';
import { callBackEndpoints } from '@shared/contracts/call-backs';
import { logEndpoints } from '@shared/contracts/call-records';
import type { Endpoint, OutputOf } from '@shared/contracts/endpoint';
import type { OrganisationEvent } from '@shared/contracts/events';
import { licenceEndpoints } from '@shared/contracts/licences';
import { callEndpoints } from '@shared/contracts/live-calls';
import { memberEndpoints } from '@shared/contracts/members';
import { presenceEndpoints } from '@shared/contracts/presence';
import { reportEndpoints, unansweredReasons } from '@shared/contracts/reports';
import { randomUUID } from 'node:crypto';
import { newCall, newMember, now, type Records, type Row } from './records';

type Call = Records['calls'][number];

/** An answer of undefined is a 404 on a route that has a reply. */
export type Answer<E extends Endpoint> = (request: {
  id: string;
  query: OutputOf<E, 'query'>;
  body: OutputOf<E, 'body'>;
}) => unknown;

interface Parts {
  records: Records;
  on: <E extends Endpoint>(endpoint: E, answer: Answer<E>) => void;
  emit: (event: OrganisationEvent) => void;
}

const page = (items: unknown[]) => ({ items, nextCursor: null, total: items.length });

function serveResource(resource: ResourceName, { records, on, emit }: Parts) {
  const { list, get, create, update, remove } = resources[resource];
  const rows: Row[] = records[resource];
  const orgId = records.organisation.id;
  const find = (id: string) => rows.find((row) => row.id === id);

  function save(row: Row | undefined, changes?: object) {
    if (row) emit({ type: 'setup', resource, id: row.id, at: now() });
    return row && Object.assign(row, changes, { version: (row.version ?? 0) + 1 });
  }

  if (resource === 'members') on(memberEndpoints.updateMe, ({ body }) => save(records.me, body));
  on(list, () => page(rows));
  on(get, ({ id }) => find(id));
  on(update, ({ id, body }) => save(find(id), body));
  on(remove, ({ id }) => rows.splice(0, rows.length, ...rows.filter((row) => row.id !== id || !save(row))));
  on(create, ({ body }) => {
    const row = resource === 'members' ? newMember(orgId, { version: 0 }) : { id: randomUUID(), orgId };
    rows.push(row);
    return save(row, body);
  });
}

/** Nothing is routed here: a test puts a call where it wants it, and the controls change its fields. */
function serveCalls({ records: { calls, me, organisation }, on, emit }: Parts) {
  function putCall(fields: Partial<Call>) {
    const known = calls.find(({ id }) => id === fields.id);
    const call = known
      ? Object.assign(known, fields, { revision: known.revision + 1 })
      : newCall(organisation.id, fields);
    if (!known) calls.unshift(call);
    const { id: callId, status, handlerMemberId } = call;
    emit({ type: call.endedAt ? 'call_ended' : 'call', call, callId, status, handlerMemberId, at: now() });
    return call;
  }

  const mine = { handlerMemberId: me.id, handlerName: me.name, memberIds: [me.id], connectedMemberIds: [me.id] };
  const left = { rings: [], connectedMemberIds: [] };
  on(callEndpoints.live, () => page(calls.filter((call) => !call.endedAt)));
  on(callEndpoints.transferTargets, () => page([]));
  on(callEndpoints.dial, ({ body }) =>
    putCall({ ...mine, direction: 'outbound', fromMemberId: me.id, toE164: body.to ?? '' }),
  );
  on(callEndpoints.answer, ({ id }) => putCall({ id, ...mine, status: 'answered', answeredAt: now(), rings: [] }));
  on(callEndpoints.decline, ({ id }) => putCall({ id, ...left }));
  on(callEndpoints.hold, ({ id }) => putCall({ id, status: 'on_hold', heldSince: now() }));
  on(callEndpoints.resume, ({ id }) => putCall({ id, status: 'answered', heldSince: null }));
  on(callEndpoints.mute, ({ id, body }) => putCall({ id, mutedMemberIds: body.muted ? [me.id] : [] }));
  on(callEndpoints.record, ({ id, body }) => putCall({ id, recording: body.recording ? 'on' : 'paused' }));
  on(callEndpoints.transfer, ({ id }) => putCall({ id, ...left, status: 'transferred', handlerMemberId: null }));
  on(callEndpoints.hangUp, ({ id }) => putCall({ id, ...left, status: 'completed', endedAt: now() }));
  on(logEndpoints.list, () => page(calls.filter((call) => call.endedAt)));
  on(logEndpoints.get, ({ id }) => calls.find((call) => call.id === id));
  on(callBackEndpoints.list, () => page([]));
  return putCall;
}

export function serveRecords(parts: Parts) {
  const { records, on, emit } = parts;
  const { me, organisation, licence } = records;

  on(authEndpoints.me, () => ({ member: { deviceToken: null, ...me }, organisation, licence }));
  on(licenceEndpoints.list, () => page([licence]));
  on(presenceEndpoints.get, () => me);
  on(presenceEndpoints.choose, ({ body: { state, stateUntil, note } }) => {
    Object.assign(me, { state, chosenState: state, stateUntil, note, changedAt: now() }).stateRevision++;
    emit({ type: 'state', memberId: me.id, state, presence: presenceEndpoints.get.reply.parse(me), at: now() });
    return { ...me, applied: true };
  });
  on(reportEndpoints.get, ({ query: period }) => {
    const zeros = (names: readonly string[]) => Object.fromEntries(names.map((name) => [name, 0]));
    const empty = { ...period, totals: zeros(reportEndpoints.get.reply.shape.totals.keyof().options) };
    return {
      ...empty,
      previous: { ...empty, until: null },
      byHour: [],
      byMember: [],
      byGroup: [],
      unanswered: zeros(unansweredReasons),
    };
  });
  for (const resource of Object.keys(resources)) serveResource(resource as ResourceName, parts);
  return { putCall: serveCalls(parts) };
}
