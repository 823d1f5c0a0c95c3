import { z } from 'zod';
import { limits } from '../limits';
import { endpoint } from './endpoint';
import { day, id, instant, line, listOf, orNone, pageQuery, paragraph, typedNumber } from './fields';
import { periodInOrder } from './period';
import { recording } from './recordings';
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
  /** The colleague whom an internal call was placed to. */
  calledName: z.string().nullable(),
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

const callDetail = callRecord.extend({
  /** The link of the first of `recordings`. */
  recordingUrl: z.string().nullable(),
  recordings: z.array(recording),
  events: z.array(callEvent),
});
export type CallDetail = z.infer<typeof callDetail>;

export const callOutcomes = ['answered', 'missed', 'voicemail', 'failed'] as const;
export type CallOutcome = (typeof callOutcomes)[number];

export const logFilter = z
  .object({
    from: day,
    to: day,
    /** A company number's id, or any phone number. */
    number: typedNumber,
    /** Anyone who took part. */
    member: id,
    group: id,
    direction: z.enum(callDirections),
    outcome: z.enum(callOutcomes),
    reason: z.enum(missReasons),
    /** The hour of the organisation's day in which the call started. */
    hour: z.coerce.number<number>().int().min(0).max(23),
    /** Words of a name, or a number or part of one. */
    search: line(limits.nameLength),
  })
  .partial();
export type LogFilter = z.infer<typeof logFilter>;

const callNote = orNone(paragraph(limits.callNoteLength));

export const logEndpoints = {
  /** Ended calls, newest first. */
  list: endpoint({
    method: 'get',
    path: '/calls',
    access: 'member',
    query: logFilter.extend(pageQuery).check(periodInOrder),
    reply: listOf(callRecord),
  }),
  get: endpoint({ method: 'get', path: '/calls/:id', access: 'member', reply: callDetail }),
  setNote: endpoint({
    method: 'patch',
    path: '/calls/:id',
    access: 'member',
    body: z.object({
      note: callNote,
      /** The note that the writer saw. If a colleague has changed it since, the save fails with `edit_conflict`. */
      replaces: callNote.optional(),
    }),
    reply: callRecord,
  }),
};
