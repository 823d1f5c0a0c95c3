import { z } from 'zod';
import { chosenStates } from './chosen-states';
import { limits } from '../limits';
import { because } from '../validation/field-errors';
import { endpoint } from './endpoint';
import { id, instant, line, orNone } from './fields';

export type ChosenState = (typeof chosenStates)[number];

export const memberState = z.enum([...chosenStates, 'in_call']);
export type MemberState = z.infer<typeof memberState>;

export const presence = z.object({
  /** What colleagues and routing see: the choice, after calls, the return time and working hours have had their say. */
  state: memberState,
  chosenState: z.enum(chosenStates),
  stateUntil: instant.nullable(),
  note: z.string().nullable(),
  /** When the choice was made. */
  changedAt: instant,
  /** The administrator who made it, if the member did not. */
  setByMemberId: id.nullable(),
  /** Grows with every change, so that a device can tell which of two copies is newer. */
  stateRevision: z.int(),
});
export type Presence = z.infer<typeof presence>;

const automatic = because({
  en: '“In a call” is set by the switchboard and cannot be chosen.',
  fi: 'Vaihde asettaa Puhelussa-tilan itse, eikä sitä voi valita.',
  sv: '”I samtal” ställs in av växeln och går inte att välja.',
});

const stateChoice = z.object({
  state: z.custom<ChosenState>((state) => state !== 'in_call', automatic).pipe(z.enum(chosenStates)),
  stateUntil: instant.nullable().default(null),
  note: orNone(line(limits.stateNoteLength)).default(null),
  /** Both by the device's clock. Their difference tells how long the choice waited offline. */
  changedAt: instant.optional(),
  sentAt: instant.optional(),
});

/** `applied` is false when a newer choice had already been made. */
const choiceResult = presence.extend({ applied: z.boolean() });

export const presenceEndpoints = {
  get: endpoint({ method: 'get', path: '/members/me/state', access: 'member', reply: presence }),
  choose: endpoint({
    method: 'put',
    path: '/members/me/state',
    access: 'member',
    body: stateChoice,
    reply: choiceResult,
  }),
  chooseFor: endpoint({
    method: 'put',
    path: '/members/:id/state',
    access: 'admin',
    body: stateChoice,
    reply: choiceResult,
  }),
};
