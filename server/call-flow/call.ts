import type { CallDirection, MissReason } from '@shared/contracts/call-records';
import type { Named } from '@shared/contracts/fields';
import type { CallNotice, LiveCall, TransferMode } from '@shared/contracts/live-calls';
import type { VoiceMenu } from '@shared/contracts/menus';
import type { NamedTarget, Target } from '@shared/contracts/targets';
import type { RingOutcome, RouteReason } from '@shared/contracts/timeline';
import type { LineCommand, Sound } from './lines';

// A call's whole state is plain JSON. Every time in it is epoch ms, and every `until` is a deadline.

export const callFormat = 1;

/** Someone on a line that is part of the call. `member` is null for the outside party. */
export interface Party {
  lineId: string;
  member: Named | null;
  muted: boolean;
}

export interface MemberParty extends Party {
  member: Named;
}

export interface Dial {
  to: string;
  callerId: string;
  timeoutSec: number;
}

export interface Playback {
  id: string;
  sounds: Sound[];
  /** The voice message that is playing, if it is one. */
  name: string | null;
  failed: boolean;
  until: number;
}

/** A member's phone, from being dialled until they accept. */
export interface Ring {
  lineId: string;
  member: Named;
  dial: Dial;
  connectOnPickup: boolean;
  since: number;
  rangAt: number | null;
  claimedAt: number | null;
  pickedUp: boolean;
  prompt: Playback | null;
  until: number;
}

/** The search for one member of a target who accepts. */
export interface Hunt {
  target: NamedTarget;
  allAtOnce: boolean;
  ringMs: number;
  /** In ringing order, as last seen. */
  memberIds: string[];
  /** Members who have had their turn, or get none. */
  passedOver: string[];
  rings: Ring[];
  /** Members to ring the moment that they are free. */
  awaited: string[];
  /** How long members whom another call is ringing are waited for. */
  patientUntil: number | null;
  /** How long members in calls are waited for. */
  queueUntil: number | null;
  /** Set while nobody is being rung. */
  idleUntil: number | null;
  lastOutcome: RingOutcome | null;
}

export interface Transfer {
  mode: TransferMode;
  /** Null when a waiting call was forwarded. */
  from: Named | null;
  by: Named;
  to: NamedTarget;
  note: string | null;
  returned: boolean;
}

/** When a transfer left the caller with a member who had not asked for that. */
interface Landing {
  transfer: Transfer;
  at: number;
}

/** A null target is the organisation's voicemail. */
export interface Route {
  target: Target | null;
  reason: RouteReason;
  /** The key that chose the target. */
  digit?: string;
}

/** What becomes of a caller whom nobody accepts. */
export type Otherwise =
  | { kind: 'route'; route: Route }
  | { kind: 'overflow'; target: Target }
  | { kind: 'unreachable' | 'recall' | 'own_group' | 'give_up' };

export type Phase =
  | { name: 'announcement'; caller: Party; playback: Playback; next: Route | { agent: MemberParty } }
  | { name: 'menu'; caller: Party; menu: VoiceMenu; retries: number; playback: Playback | null; until: number | null }
  | { name: 'ringing'; caller: Party; hunt: Hunt; transfer: Transfer | null; otherwise: Otherwise }
  | { name: 'unreachable'; caller: Party; at: NamedTarget; playback: Playback; fallback: Target | null }
  | { name: 'message'; caller: Party; at: NamedTarget; playback: Playback; takesVoicemail: boolean }
  | { name: 'voicemail'; caller: Party; at: NamedTarget; playback: Playback | null; until: number | null }
  | { name: 'calling_agent'; hunt: Hunt; colleague: Named | null }
  | { name: 'dialling'; agent: MemberParty; callee: Party; dial: Dial; until: number }
  | { name: 'talking'; caller: Party; agent: MemberParty; heldSince: number | null; landing?: Landing }
  | { name: 'offering'; caller: Party; agent: MemberParty; hunt: Hunt; transfer: Transfer }
  | { name: 'consulting'; caller: Party; agent: MemberParty; target: MemberParty; swapped: boolean; transfer: Transfer }
  | { name: 'caller_left'; agent: MemberParty; target: MemberParty; transfer: Transfer }
  | { name: 'ended'; endedAt: number; failed: boolean };

export type PhaseNamed<Name extends Phase['name']> = Extract<Phase, { name: Name }>;

/** A word to one member. Their line is hung up after it, unless the phase has a place for it. */
export type Aside = { lineId: string; member: Named } & (
  | { playback: Playback }
  /** A phone that has lost the call rings on until then, and is told so if it is picked up. */
  | { playback: null; dial: Dial; takerName: string; until: number }
);

export interface Call {
  format: typeof callFormat;
  id: string;
  orgId: string;
  providerCallId: string;
  direction: CallDirection;
  fromE164: string;
  toE164: string;
  numberId: string | null;
  callerName: string | null;
  calledName: string | null;
  fromMemberId: string | null;
  lastHandled: LiveCall['lastHandled'];
  /** What members' handsets show. */
  handsetCallerId: string;

  revision: number;
  idCount: number;
  phase: Phase;
  asides: Aside[];
  /** An arrived line that has not been answered, and so costs the caller nothing yet. */
  unansweredLineId: string | null;
  /** Commands that failed are sent again at `dueAt`. */
  repair: { dueAt: number | null; failedAt: number; attempts: number; cleanUps: LineCommand[] } | null;
  recentCommandKeys: string[];
  lastHangUp: { memberId: string; at: number } | null;

  hops: number;
  /** Ids of the targets tried since the last key press or transfer. */
  tried: string[];
  /** Ids of the menus that led here, for Back. */
  menuTrail: string[];
  menuChoice: LiveCall['menuChoice'];
  group: Named | null;

  mayRecord: boolean;
  recording: { id: string; lineId: string; pausedByMember: boolean; stopped: boolean } | null;
  voicemailId: string | null;

  startedAt: number;
  waitingSince: number;
  answeredAt: number | null;
  reachedMessageAt: number | null;
  /** Why the call would count as unanswered if it ended now. */
  missReason: MissReason | null;
  handler: Named | null;
  memberIds: string[];
  talk: { since: number; memberIds: string[]; totalMs: number; msByMember: Record<string, number> };
  notice: (Omit<CallNotice, 'at'> & { at: number }) | null;
}
