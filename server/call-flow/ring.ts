import type { RingOutcome } from '@shared/contracts/timeline';
import { dismiss } from './asides';
import type { Call, Hunt, Ring } from './call';
import type { EndCause, LineEvent } from './lines';
import { blame } from './miss-reason';
import { playPrompt } from './playback';
import type { Ringable } from './standing';
import { timings } from './timings';
import { named, newId, note, tell, type Turn } from './turn';

// Every line to a member goes through here. An operator's voicemail picks up too, so picking up is not accepting.

export const huntOf = ({ phase }: Call) => ('hunt' in phase ? phase.hunt : null);
export const ringsOf = (call: Call) => huntOf(call)?.rings ?? [];
export const isClaimed = (ring: Ring) => ring.claimedAt !== null;

export function startRing(turn: Turn, hunt: Hunt, member: Ringable, until: number): Ring {
  // The phone system's own limit is a backstop, and has to outlast a claim made at the last moment.
  const timeoutSec = Math.ceil((until - turn.now + 2 * timings.claim) / 1000);
  const ring: Ring = {
    lineId: newId(turn),
    member: named(member),
    dial: { to: member.mobileNumber, callerId: turn.call.handsetCallerId, timeoutSec },
    connectOnPickup: member.connectOnPickup,
    since: turn.now,
    rangAt: null,
    claimedAt: null,
    pickedUp: false,
    prompt: null,
    until,
  };
  hunt.rings.push(ring);
  hunt.passedOver.push(member.id);
  note(turn, { type: 'ring', member: ring.member });
  blame(turn.call, 'nobody_answered');
  return ring;
}

export function endRing(turn: Turn, hunt: Hunt, ring: Ring, outcome: RingOutcome) {
  hunt.rings = hunt.rings.filter((other) => other !== ring);
  hunt.lastOutcome = outcome;
  note(turn, { type: 'ring_end', member: ring.member, outcome });
}

function stopOthers(turn: Turn, hunt: Hunt, winner: Ring) {
  const others = hunt.rings.filter((ring) => ring !== winner);
  for (const ring of others) endRing(turn, hunt, ring, 'cancelled');
  // They get their turn back, in case a claim comes to nothing.
  hunt.passedOver = hunt.passedOver.filter((id) => !others.some(({ member }) => member.id === id));
  dismiss(turn, others, winner.member.name);
}

function accept(turn: Turn, hunt: Hunt, ring: Ring) {
  const { lineId, member } = ring;
  note(turn, { type: 'answer', member });
  stopOthers(turn, hunt, ring);
  if (hunt.target.type === 'group' && hunt.memberIds.includes(member.id)) {
    turn.groupAnswer = { groupId: hunt.target.id, memberId: member.id };
  }
  turn.taker = { lineId, member, muted: false };
}

/** A tap on Answer, Pick up or Call: it accepts a phone that is picked up, and claims the call for one that is not. */
export function tapAnswer(turn: Turn, hunt: Hunt, ring: Ring) {
  if (ring.pickedUp) return accept(turn, hunt, ring);
  if (isClaimed(ring)) return;
  ring.claimedAt = turn.now;
  ring.until = Math.max(turn.now + timings.claim, ring.rangAt === null ? ring.until : 0);
  stopOthers(turn, hunt, ring);
}

/** Rings a member who asked for the call. */
export function ringOnRequest(turn: Turn, hunt: Hunt, member: Ringable) {
  tapAnswer(turn, hunt, startRing(turn, hunt, member, turn.now + timings.memberRing));
}

function askToAccept(turn: Turn, ring: Ring) {
  ring.prompt = playPrompt(turn, 'accept_call');
  ring.until = ring.prompt.until;
}

function pickUp(turn: Turn, hunt: Hunt, ring: Ring) {
  const claimCounts = isClaimed(ring) && ring.rangAt !== null && turn.now <= ring.until;
  if (ring.connectOnPickup || claimCounts) return accept(turn, hunt, ring);
  ring.pickedUp = true;
  askToAccept(turn, ring);
}

/** A member who has heard the prompt may have pressed 1 in vain. */
export function askAgainToAccept(turn: Turn) {
  for (const ring of ringsOf(turn.call)) if (ring.pickedUp && !ring.prompt) askToAccept(turn, ring);
}

const outcomes: Record<EndCause, RingOutcome> = {
  normal: 'declined',
  declined: 'declined',
  busy: 'busy',
  no_answer: 'no_answer',
  unreachable: 'unreachable',
  unknown_number: 'unreachable',
  network: 'network',
};

export function onRingEvent(turn: Turn, hunt: Hunt, ring: Ring, event: LineEvent) {
  if (event.type === 'line_ringing' && ring.rangAt === null && !ring.pickedUp) {
    ring.rangAt = turn.now;
    if (isClaimed(ring)) ring.until = turn.now + timings.claim;
  } else if (event.type === 'line_answered' && !ring.pickedUp) {
    pickUp(turn, hunt, ring);
  } else if (event.type === 'playback_ended' && event.playbackId === ring.prompt?.id) {
    ring.prompt = null;
    ring.until = turn.now + timings.acceptAfterPrompt;
  } else if (event.type === 'digit' && event.digit === '1' && ring.pickedUp) {
    accept(turn, hunt, ring);
  } else if (event.type === 'line_ended') {
    endRing(turn, hunt, ring, ring.pickedUp ? 'not_accepted' : outcomes[event.cause]);
  }
}

export function expireRings(turn: Turn, hunt: Hunt) {
  for (const ring of hunt.rings.filter(({ until }) => until <= turn.now)) {
    endRing(turn, hunt, ring, ring.pickedUp ? 'not_accepted' : 'no_answer');
    if (isClaimed(ring)) tell(turn, [ring.member], 'not_picked_up');
  }
}
