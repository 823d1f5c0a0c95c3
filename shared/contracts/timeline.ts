import { z } from 'zod';
import { id, instant, named } from './fields';
import { namedTarget } from './targets';

// Entries carry names as they were, so that a timeline still reads after a member or a menu is gone.

const ringOutcome = z.enum(['declined', 'busy', 'no_answer', 'not_accepted', 'unreachable', 'network', 'cancelled']);
export type RingOutcome = z.infer<typeof ringOutcome>;

export const routeReason = z.enum([
  'entry',
  'closed',
  'key',
  'timeout',
  'invalid',
  'overflow',
  'fallback',
  'returned',
  'dead_end',
]);
export type RouteReason = z.infer<typeof routeReason>;

const timelineEntry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('route'), target: namedTarget, reason: routeReason }),
  z.object({ type: z.literal('menu_digit'), menu: named, digit: z.string(), valid: z.boolean() }),
  z.object({ type: z.literal('menu_timeout'), menu: named }),
  z.object({ type: z.literal('unavailable'), target: namedTarget }),
  z.object({ type: z.literal('queue'), target: namedTarget }),
  z.object({ type: z.literal('ring'), member: named }),
  z.object({ type: z.literal('ring_end'), member: named, outcome: ringOutcome }),
  /** `member` is null when the outside party of a dialled call answers. */
  z.object({ type: z.literal('answer'), member: named.nullable() }),
  z.object({ type: z.enum(['hold', 'resume']), by: named }),
  z.object({
    type: z.literal('transfer'),
    mode: z.enum(['blind', 'announced']),
    stage: z.enum(['started', 'completed', 'cancelled', 'failed']),
    /** Null when a waiting call is forwarded. */
    from: named.nullable(),
    to: namedTarget,
    by: named.nullable(),
    note: z.string().nullable(),
  }),
  z.object({ type: z.enum(['record_start', 'record_stop']), by: named.nullable() }),
  z.object({ type: z.literal('voicemail') }),
  z.object({ type: z.literal('fault'), fault: z.enum(['missing_audio', 'recording']), name: z.string().nullable() }),
  z.object({
    type: z.literal('hangup'),
    party: z.enum(['outside', 'member', 'switchboard', 'time_limit', 'fault']),
    by: named.nullable(),
    /** The menu that the caller left in. */
    menu: named.nullable(),
  }),
]);
export type TimelineEntry = z.infer<typeof timelineEntry>;

export const callEvent = z.object({
  id: z.string(),
  callId: id,
  at: instant,
  type: z.string(),
  memberId: id.nullable(),
  /** A few words of English for scripts. The app words `entry` itself. */
  detail: z.string(),
  entry: timelineEntry,
});
export type CallEvent = z.infer<typeof callEvent>;
