import type { SkipReason } from '@shared/contracts/test-call';
import type { CallRefusal } from './events';
import type { MemberFacts } from './facts';
import { reservationsOf } from './holdings';
import { memberUnavailable, refusals } from './refusals';
import type { Turn } from './turn';

export type Ringable = MemberFacts & { mobileNumber: string };

export const hasMobile = (member: MemberFacts | undefined): member is Ringable => Boolean(member?.mobileNumber);

/** What keeps a member from getting calls, whatever their phone is doing. */
export function hindranceOf(member: MemberFacts): SkipReason | null {
  if (!member.licensed) return 'no_licence';
  if (!member.mobileNumber) return 'no_mobile';
  return member.state === 'available' ? null : member.state;
}

function occupationOf({ call }: Turn, member: MemberFacts) {
  // The facts tell what this call held before the step, so for its own part the state is asked.
  const elsewhere = member.reservedCallId !== null && member.reservedCallId !== call.id;
  const reservation = elsewhere ? member : reservationsOf(call).find(({ memberId }) => memberId === member.id);
  if (!reservation) return null;
  return reservation.inCall ? 'in_call' : 'rung';
}

/** `rung` also covers a member whom an earlier call is about to ring. */
export function standingOf(turn: Turn, member: MemberFacts): SkipReason | 'rung' | 'free' {
  return (
    hindranceOf(member) ??
    occupationOf(turn, member) ??
    (turn.facts.isAwaitedByEarlierCall(member.id) ? 'rung' : 'free')
  );
}

/** A member who is only being rung is still available. */
export function refuseUnavailable(turn: Turn, member: MemberFacts): CallRefusal | undefined {
  const standing = standingOf(turn, member);
  return standing === 'free' || standing === 'rung' ? undefined : memberUnavailable(member.name, standing);
}

/** A member who asks for a call gets it whatever their state, if their phone is free for it. */
export function ownPhoneOf(
  turn: Turn,
  memberId: string,
): { member: Ringable; refusal?: undefined } | { refusal: CallRefusal } {
  const member = turn.facts.member(memberId);
  if (!hasMobile(member)) return { refusal: refusals.ownMobileMissing };
  const occupation = occupationOf(turn, member);
  if (occupation) return { refusal: occupation === 'in_call' ? refusals.alreadyInCall : refusals.alreadyRung };
  return { member };
}
