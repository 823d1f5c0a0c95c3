import { z } from 'zod';
import { limits } from '../limits';
import { endpoint } from './endpoint';
import { day, id, instant, line, listOf, orNone, pageQuery, paragraph, typedNumber } from './fields';
import { callEvent } from './timeline';

export const callDirections = ['inbound', 'outbound', 'internal'] as const;
export type CallDirection = (typeof callDirections)[number];

export const callStatuses = [
  'ringing',
  'in_menu',
  'queued',
  'answered',
  'on_hold',
  'transferred',
  'completed',
  'missed',
  'voicemail',
  'failed',
] as const;
export type CallStatus = (typeof callStatuses)[number];

/** The first four are for inbound calls, the next three for dialled ones. */
export const missReasons = [
  'closed',
  'left_in_menu',
  'nobody_available',
  'nobody_answered',
  'busy',
  'invalid_number',
  'cancelled',
  'lines_down',
] as const;
export type MissReason = (typeof missReasons)[number];

export const callRecord = z.object({
  id,
  orgId: id,
  providerCallId: z.string(),
  direction: z.enum(callDirections),
  /** Inbound: the caller, or empty when withheld. Outbound: the display number. Internal: the caller's mobile. */
  fromE164: z.string(),
  toE164: z.string(),
  /** The company number that was dialled or shown. */
  numberId: id.nullable(),
  /** The outside party by the shared contacts, in either direction. Internal: the member who called. */
  callerName: z.string().nullable(),
  /** Who placed an outbound or internal call. */
  fromMemberId: id.nullable(),
  status: z.enum(callStatuses),
  missReason: z.enum(missReasons).nullable(),
  handlerMemberId: id.nullable(),
  handlerName: z.string().nullable(),
  /** Everyone who took part. */
  memberIds: z.array(id),
  groupId: id.nullable(),
  groupName: z.string().nullable(),
  startedAt: instant,
  answeredAt: instant.nullable(),
  endedAt: instant.nullable(),
  waitSec: z.int(),
  talkSec: z.int(),
  hasRecording: z.boolean(),
  hasVoicemail: z.boolean(),
  note: z.string().nullable(),
});
export type CallRecord = z.infer<typeof callRecord>;

const callDetail = callRecord.extend({ recordingUrl: z.string().nullable(), events: z.array(callEvent) });
export type CallDetail = z.infer<typeof callDetail>;

export const callOutcomes = ['answered', 'missed', 'voicemail', 'failed'] as const;

const logFilter = z
  .object({
    from: day,
    to: day,
    /** A company number's id, or any phone number. */
    number: typedNumber,
    member: id,
    group: id,
    direction: z.enum(callDirections),
    outcome: z.enum(callOutcomes),
    reason: z.enum(missReasons),
    search: line(limits.nameLength),
  })
  .partial();
export type LogFilter = z.infer<typeof logFilter>;

export const logEndpoints = {
  list: endpoint({
    method: 'get',
    path: '/calls',
    access: 'member',
    query: logFilter.extend(pageQuery),
    reply: listOf(callRecord),
  }),
  get: endpoint({ method: 'get', path: '/calls/:id', access: 'member', reply: callDetail }),
  setNote: endpoint({
    method: 'patch',
    path: '/calls/:id',
    access: 'member',
    body: z.object({ note: orNone(paragraph(limits.callNoteLength)) }),
    reply: callRecord,
  }),
};
