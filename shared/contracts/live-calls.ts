import { z } from 'zod';
import { limits } from '../limits';
import { callRecord } from './call-records';
import { endpoint } from './endpoint';
import { id, instant, line, listOf, named, orNone, typedNumber } from './fields';
import { namedTarget } from './targets';

const transferMode = z.enum(['blind', 'announced']);
export type TransferMode = z.infer<typeof transferMode>;

/** One member's phone being rung. Their devices show the Incoming sheet for as long as it is listed. */
const ring = z.object({
  member: named,
  since: instant,
  /** They tapped Answer, Pick up or Call, and have only to pick up the phone. */
  claimed: z.boolean(),
  /** The phone is picked up, and waits for Answer or the key 1. */
  pickedUp: z.boolean(),
});

/** Something that `memberIds` should be told once. It stays until the next one replaces it. */
const callNotice = z.object({
  at: instant,
  memberIds: z.array(id),
  kind: z.enum([
    'taken',
    'not_picked_up',
    'transfer_declined',
    'transfer_busy',
    'transfer_no_answer',
    'transfer_cancelled',
    'caller_left',
    'dial_busy',
    'dial_no_answer',
    'dial_invalid_number',
    'lines_down',
    'time_limit',
  ]),
  /** The colleague or group that it is about. */
  name: z.string().nullable(),
});
export type CallNotice = z.infer<typeof callNotice>;

export const liveCall = callRecord.extend({
  /** Grows with every step, so that a device can tell which of two copies is newer. */
  revision: z.int(),
  /** The menu, group, member or message that a waiting caller is at. */
  at: namedTarget.nullable(),
  /** The last key that led somewhere. */
  menuChoice: z.object({ digit: z.string(), name: z.string() }).nullable(),
  rings: z.array(ring),
  /** Set while nobody has the caller, which is when the call can be picked up or forwarded. */
  waitingSince: instant.nullable(),
  /** Members whose phone is in the call now. They get the call screen. */
  connectedMemberIds: z.array(id),
  mutedMemberIds: z.array(id),
  heldSince: instant.nullable(),
  recording: z.enum(['not_allowed', 'on', 'paused']),
  transfer: z
    .object({
      mode: transferMode,
      /** `swapped`: the agent is with the caller and the target is held. `returned`: it is coming back unanswered. */
      stage: z.enum(['ringing', 'consulting', 'swapped', 'caller_left', 'returned']),
      from: named,
      to: namedTarget,
      /** The member of `to` who accepted the ring. */
      consultingWith: named.nullable(),
      note: z.string().nullable(),
    })
    .nullable(),
  lastHandled: z.object({ name: z.string(), at: instant }).nullable(),
  notice: callNotice.nullable(),
});
export type LiveCall = z.infer<typeof liveCall>;

const transferTargetType = z.enum(['member', 'group']);

/** A request repeated with the same `Idempotency-Key` header acts once. */
const control = <const Action extends string>(action: Action) =>
  ({ method: 'post', path: `/calls/:id/${action}`, access: 'member', reply: liveCall }) as const;

export const callEndpoints = {
  live: endpoint({ method: 'get', path: '/calls/live', access: 'member', reply: listOf(liveCall) }),
  /** Whom the member has transferred to, the most used first. */
  transferTargets: endpoint({
    method: 'get',
    path: '/calls/transfer-targets',
    access: 'member',
    reply: listOf(z.object({ targetType: transferTargetType, targetId: id, count: z.int() })),
  }),
  dial: endpoint({
    method: 'post',
    path: '/calls',
    access: 'member',
    body: z.object({ to: typedNumber, displayNumberId: id.nullable(), memberId: id }).partial(),
    reply: liveCall,
    status: 201,
  }),
  answer: endpoint(control('answer')),
  decline: endpoint(control('decline')),
  hold: endpoint(control('hold')),
  resume: endpoint(control('resume')),
  hangUp: endpoint(control('hangup')),
  mute: endpoint({ ...control('mute'), body: z.object({ muted: z.boolean().default(true) }) }),
  record: endpoint({ ...control('record'), body: z.object({ recording: z.boolean() }) }),
  sendDigits: endpoint({ ...control('digits'), body: z.object({ digits: z.string().regex(/^[0-9*#]{1,32}$/) }) }),
  /** Also forwards a call that is still waiting. */
  transfer: endpoint({
    ...control('transfer'),
    body: z.object({
      targetType: transferTargetType,
      targetId: id,
      mode: transferMode.default('blind'),
      note: orNone(line(limits.transferNoteLength)).default(null),
    }),
  }),
  completeTransfer: endpoint(control('transfer/complete')),
  cancelTransfer: endpoint(control('transfer/cancel')),
  swapTransfer: endpoint(control('transfer/swap')),
};
