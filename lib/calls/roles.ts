import type { LiveCall } from '@shared/contracts/live-calls';

export const ringOf = (call: LiveCall, memberId: string) => call.rings.find((ring) => ring.member.id === memberId);

/** The member's own phone rings first when they place a call. */
const isPlacing = (call: LiveCall, memberId: string) =>
  call.fromMemberId === memberId && !call.answeredAt && Boolean(ringOf(call, memberId));

export const isOwnCall = (call: LiveCall, memberId: string) =>
  !call.endedAt && (call.connectedMemberIds.includes(memberId) || isPlacing(call, memberId));

export const isIncoming = (call: LiveCall, memberId: string) =>
  Boolean(ringOf(call, memberId)) && !isPlacing(call, memberId);

/** A phone takes one call at a time, so no other one may have the member or be ringing them. */
export const canPickUp = (call: LiveCall, calls: LiveCall[], memberId: string) =>
  Boolean(call.waitingSince) &&
  !calls.some((other) => isOwnCall(other, memberId) || (other.id !== call.id && ringOf(other, memberId)));

export const canForward = (call: LiveCall, memberId: string) =>
  Boolean(call.waitingSince) && !call.transfer && !isOwnCall(call, memberId);

/** Tells one ring from a later one by the same call. */
export const ringKey = (call: LiveCall, memberId: string) => `${call.id} ${ringOf(call, memberId)?.since}`;

/** The announced transfer under way, if there is one. */
export const consultationOf = ({ transfer }: LiveCall) =>
  transfer?.mode === 'announced' && transfer.stage !== 'returned' ? transfer : null;

export const isBeingRecorded = (call: LiveCall) =>
  call.recording === 'on' && call.answeredAt !== null && !call.heldSince;

/** Waiting calls first, the longest wait at the top, and then the others from the oldest. */
export const byUrgency = (a: LiveCall, b: LiveCall) =>
  Number(!a.waitingSince) - Number(!b.waitingSince) || Date.parse(a.startedAt) - Date.parse(b.startedAt);
