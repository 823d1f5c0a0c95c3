import type { Call, MemberParty, Party } from './call';
import type { EndCause } from './lines';
import { rulesOf } from './phases';
import { endCall, enderOf } from './phases/ended';
import type { Seat } from './phases/phase-rules';
import { ringsOf } from './ring';
import type { Turn } from './turn';

export const phaseSeats = ({ phase }: Call) => rulesOf(phase).seats(phase);

const isMember = (party: Party): party is MemberParty => party.member !== null;

export const connectedMembers = (call: Call) =>
  phaseSeats(call)
    .map(({ party }) => party)
    .filter(isMember);

export const partyOf = (call: Call, memberId: string) =>
  connectedMembers(call).find(({ member }) => member.id === memberId);

/** Every line of the call by its id: the parties first, then the members being rung or told something. */
export function allSeats(call: Call): Map<string, Seat> {
  const seats = new Map(phaseSeats(call).map((seat) => [seat.party.lineId, seat]));
  for (const { lineId, member, prompt, pickedUp, dial } of ringsOf(call)) {
    seats.set(lineId, {
      party: { lineId, member, muted: false },
      hears: prompt ?? 'silence',
      dial: pickedUp ? undefined : dial,
    });
  }
  for (const aside of call.asides) {
    const { lineId, member } = aside;
    const party = seats.get(lineId)?.party ?? { lineId, member, muted: false };
    seats.set(
      lineId,
      aside.playback ? { party, hears: aside.playback } : { party, hears: 'silence', dial: aside.dial },
    );
  }
  return seats;
}

/** Hanging up on the handset and in the app are the same thing. */
export function leave(turn: Turn, party: Party, cause: EndCause = 'normal') {
  const { phase } = turn.call;
  const rules = rulesOf(phase);
  if (rules.left) rules.left(turn, phase, party, cause);
  else endCall(turn, enderOf(party));
}
