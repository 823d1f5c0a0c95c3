import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, instant, named } from './fields';
import { digits } from './menus';
import { namedTarget } from './targets';
import { routeReason } from './timeline';

/** A key, `wait` for pressing nothing, `answer` for the first ringing member taking the call, or `no_answer`. */
const callerInput = z.enum([...digits, 'wait', 'answer', 'no_answer']);
export type TestCallInput = z.infer<typeof callerInput>;

const skipReason = z.enum(['busy', 'away', 'off_duty', 'in_call', 'no_licence', 'no_mobile']);
export type SkipReason = z.infer<typeof skipReason>;

const testCallStep = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hours'), schedule: named, open: z.boolean() }),
  z.object({ type: z.literal('route'), target: namedTarget, reason: routeReason }),
  z.object({
    type: z.literal('sound'),
    /** Null for what the switchboard says by itself. */
    messageName: z.string().nullable(),
    /** Null for a recording. */
    text: z.string().nullable(),
    /** Null when the audio file is missing. */
    audioUrl: z.string().nullable(),
  }),
  z.object({ type: z.literal('key'), digit: z.string(), valid: z.boolean() }),
  z.object({ type: z.literal('no_key') }),
  z.object({
    type: z.literal('skipped'),
    members: z.array(named.extend({ reason: skipReason, returnsAt: instant.nullable() })),
  }),
  /** These members' phones ring together. */
  z.object({ type: z.literal('ring'), members: z.array(named), seconds: z.int() }),
  /** The caller waits this long for members who are in calls. */
  z.object({ type: z.literal('queue'), seconds: z.int() }),
  z.object({ type: z.literal('no_answer') }),
  // A finished test call's last step is one of these three.
  z.object({ type: z.literal('answered'), member: named, recorded: z.boolean() }),
  z.object({ type: z.literal('voicemail') }),
  z.object({ type: z.literal('hung_up') }),
]);
export type TestCallStep = z.infer<typeof testCallStep>;

const testCall = z.object({
  /** From the start of the call. One more input only adds steps. */
  steps: z.array(testCallStep),
  /** `menu` takes a key or `wait`, `ringing` takes `answer` or `no_answer`. Null when the call is over. */
  next: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('menu'), menu: named, digits: z.array(z.enum(digits)), timeoutSec: z.int() }),
      z.object({ type: z.literal('ringing'), members: z.array(named) }),
    ])
    .nullable(),
});
export type TestCall = z.infer<typeof testCall>;

const testCallRequest = z.object({
  startType: z.enum(['number', 'menu']),
  startId: id,
  /** Now, if left out. */
  at: instant.optional(),
  /** All that the caller has done so far. One that does not fit where the call is does nothing. */
  inputs: z.array(callerInput).max(300).default([]),
});
export type TestCallRequest = z.infer<typeof testCallRequest>;

export const testCallEndpoints = {
  run: endpoint({ method: 'post', path: '/test-call', access: 'admin', body: testCallRequest, reply: testCall }),
};
