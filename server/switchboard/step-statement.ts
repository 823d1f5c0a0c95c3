import type { CallRecord } from '@shared/contracts/call-records';
import type { Pool, PoolClient } from 'pg';
import type { Step } from '../call-flow/events';
import { busChannel } from '../events/bus';
import type { ReservationChange } from './firm-cache';
import type { EndedCall } from './hooks';

const fixedFields = [
  'id',
  'orgId',
  'providerCallId',
  'direction',
  'fromE164',
  'toE164',
  'outsideE164',
  'numberId',
  'callerName',
  'calledName',
  'fromMemberId',
  'startedAt',
] as const;
const changingFields = [
  'status',
  'missReason',
  'handlerMemberId',
  'handlerName',
  'memberIds',
  'groupId',
  'groupName',
  'answeredAt',
  'endedAt',
  'waitSec',
  'talkSec',
] as const;

const columnOf = (field: string) => field.replace(/[A-Z]/g, '_$&').toLowerCase();
const logColumns = [...fixedFields, ...changingFields].map((field) => ({ field, column: columnOf(field) }));
const logColumnList = logColumns.map(({ column }) => column).join();
const logUpdates = changingFields.map(columnOf).map((column) => `${column} = excluded.${column}`);

// One statement is one round trip and one commit. Nothing is written unless the call and every member whom the step
// reserves or frees are as the step saw them. Rows are locked in one order (the call, then members by id), and a group
// that is being edited is passed over, so steps cannot deadlock.
const text = `
  with latest as (
    select coalesce((select revision from live_calls where id = $1 and org_id = $2 for no key update), 0) = $3 as call
  ), unchanged as (
    select id from members
    where id = any($4::uuid[]) and xmin::text = ($5::text[])[array_position($4::uuid[], id)] and (select call from latest)
    order by id for no key update
  ), won as (
    select from latest where call and (select count(*) from unchanged) = cardinality($4::uuid[])
  ), reservations as (
    update members set (reserved_call_id, in_call, state_revision) = (
      select * from json_to_record($6::json -> members.id::text)
        as wanted("reservedCallId" uuid, "inCall" boolean, "stateRevision" integer)
    )
    where id = any($4::uuid[]) and exists (select from won)
    returning id, xmin::text as row_version
  ), state as (
    insert into live_calls (id, org_id, node, revision, state, effects, ended_at)
    select $1, $2, $7::text, $8::integer, $9::json, $10::json, $11::timestamptz from won
    on conflict (id) do update
    set revision = excluded.revision, state = excluded.state, effects = excluded.effects, ended_at = excluded.ended_at
  ), log_row as (
    insert into calls (${logColumnList})
    select ${logColumnList} from won, json_populate_recordset(null::calls, $12::json)
    on conflict (id) do update set ${logUpdates.join()}
    returning note is not null or has_recording or has_voicemail as amended
  ), timeline as (
    insert into call_events (call_id, org_id, position, at, entry)
    select $1, $2, place + (select coalesce(max(position), 0) from call_events where call_id = $1), $13::timestamptz, entry
    from won, jsonb_array_elements($14::jsonb) with ordinality as added(entry, place)
  ), parts as (
    insert into call_parts (call_id, org_id, started_at, member_id, talk_sec)
    select $1, $2, $15::timestamptz, part.* from won, json_to_recordset($16::json) as part("memberId" uuid, "talkSec" integer)
  ), round_robin as (
    update groups set last_answered_member_id = $17::uuid
    where id = (select id from groups where id = $18::uuid and exists (select from won) for no key update skip locked)
  )
  select
    case when exists (select from won) then 'saved' when call then 'members_changed' else 'call_changed' end as outcome,
    (select coalesce(json_object_agg(id, row_version), '{}') from reservations) as "rowVersions",
    exists (select from log_row where amended) as "isAmended",
    (select count(pg_notify('${busChannel}', payload)) from won, unnest($19::text[]) as payload)
  from latest`;

export interface StepWrite {
  step: Step;
  node: string;
  now: number;
  basedOnRevision: number;
  changes: ReservationChange[];
  /** Null when the step leaves it as it is. */
  logRow: (CallRecord & Pick<EndedCall, 'outsideE164'>) | null;
  parts: EndedCall['parts'];
  notifications: string[];
}

export interface Written {
  outcome: 'saved' | 'members_changed' | 'call_changed';
  rowVersions: Record<string, string>;
  /** The log row has a note or audio, which the call's own events know nothing of. */
  isAmended: boolean;
}

export async function writeStep(client: Pool | PoolClient, write: StepWrite): Promise<Written> {
  const { changes, logRow } = write;
  const { call, effects, entries, groupAnswer } = write.step;
  const reservations = changes.map(({ row: { id, reservedCallId, inCall, stateRevision } }) => [
    id,
    { reservedCallId, inCall, stateRevision },
  ]);
  const logRows = logRow ? [Object.fromEntries(logColumns.map(({ field, column }) => [column, logRow[field]]))] : [];
  const values = [
    call.id,
    call.orgId,
    write.basedOnRevision,
    changes.map(({ row }) => row.id),
    changes.map(({ basis }) => basis.rowVersion),
    JSON.stringify(Object.fromEntries(reservations)),
    write.node,
    call.revision,
    JSON.stringify(call),
    effects.length > 0 ? JSON.stringify(effects) : null,
    logRow?.endedAt,
    JSON.stringify(logRows),
    new Date(write.now).toISOString(),
    JSON.stringify(entries),
    logRow?.startedAt,
    JSON.stringify(write.parts),
    groupAnswer?.memberId,
    groupAnswer?.groupId,
    write.notifications,
  ];
  const { rows } = await client.query<Written>({ name: 'save_step', text, values });
  return rows[0] as Written;
}
