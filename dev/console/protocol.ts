import { digits } from '@shared/contracts/menus';
import type { MemberState } from '@shared/contracts/presence';
import { z } from 'zod';

// What the console's server and its page say to each other.

const sim = z.enum(['rings', 'voicemail', 'busy', 'unreachable']);
export type Sim = z.infer<typeof sim>;

export const consoleAction = z.discriminatedUnion('type', [
  /** `asIf` is a local date and time in the organisation's timezone. */
  z.object({ type: z.literal('call'), from: z.string().nullable(), to: z.string(), asIf: z.string().nullable() }),
  z.object({ type: z.enum(['pick_up', 'hang_up', 'busy']), lineId: z.string() }),
  z.object({ type: z.literal('press'), lineId: z.string(), digit: z.enum(digits) }),
  z.object({ type: z.literal('set_sim'), number: z.string(), sim }),
  z.object({ type: z.enum(['set_auto_pick_up', 'set_phone_system']), on: z.boolean() }),
]);
export type ConsoleAction = z.infer<typeof consoleAction>;

export interface LineView {
  id: string;
  number: string | null;
  /** The number that it dialled, or the caller ID that it is rung with. */
  shows: string;
  placed: boolean;
  status: 'dialling' | 'ringing' | 'up' | 'ended';
  answeredAt: number | null;
  asIf: number | null;
  /** Why it ended, in words. */
  ending: string | null;
  sound: { key: string; kind: 'speech' | 'music' | 'ringback'; text: string; url: string } | null;
  talkingWith: (string | null)[];
  leavingVoicemail: boolean;
  recorded: boolean;
  /** Picked up, and the switchboard waits for the key 1. */
  toAccept: boolean;
  receivedDigits: string;
}

export interface MemberView {
  id: string;
  name: string;
  email: string;
  mobileNumber: string | null;
  state: MemberState | 'unlicensed';
  groups: string[];
  signedIn: boolean;
}

export interface OrganisationView {
  id: string;
  name: string;
  country: string;
  timezone: string;
  numbers: { e164: string; label: string; about: string }[];
  members: MemberView[];
  contacts: { name: string; e164: string }[];
}

export interface ConsoleState {
  organisations: OrganisationView[];
  logins: { email: string; about: string }[];
  lines: LineView[];
  sims: Record<string, string>;
  /** Newest first. */
  mails: { to: string; subject: string; text: string; code: string | null; receivedAt: number }[];
  pushes: { to: string; title: string; body: string; sentAt: number }[];
  /** How far the calls of this run have got. */
  progress: { rang: boolean; answered: boolean; transferStarted: boolean; transferred: boolean };
  autoPickUp: boolean;
  phoneSystemUp: boolean;
}
