import type { Hunt, Route } from '../call';
import type { Actor } from '../events';
import { memberHunt } from '../hunt';
import { endCall } from '../phases/ended';
import { enterRinging } from '../phases/ringing';
import { refusals } from '../refusals';
import { endRing, huntOf, isClaimed, ringOnRequest, ringsOf, tapAnswer } from '../ring';
import { leave, partyOf } from '../seats';
import { ownPhoneOf } from '../standing';
import { talkersOf } from '../talk-time';
import { timings } from '../timings';
import type { Turn } from '../turn';
import { asWaiting, type WaitingPhase } from '../whereabouts';
import type { Verdict } from './verdict';

function ownRing({ call }: Turn, actor: Actor) {
  const hunt = huntOf(call);
  const ring = hunt?.rings.find(({ member }) => member.id === actor.id);
  return hunt && ring ? { hunt, ring } : null;
}

/** A caller who was not being rung for goes on from where they were, should the member not pick up. */
function huntToJoin(turn: Turn, phase: WaitingPhase, actor: Actor): Hunt {
  if (phase.name === 'ringing') return phase.hunt;
  const target: Route['target'] = phase.name === 'menu' ? { type: 'menu', id: phase.menu.id } : phase.fallback;
  if (phase.name === 'menu') turn.call.tried = [];
  const hunt = memberHunt(actor, timings.memberRing);
  enterRinging(turn, phase.caller, hunt, { kind: 'route', route: { target, reason: 'fallback' } });
  return hunt;
}

function pickUp(turn: Turn, actor: Actor): Verdict {
  const { call } = turn;
  if (talkersOf(call).length > 0) return refusals.taken;
  const waiting = asWaiting(call.phase);
  if (!waiting) return refusals.notWaiting;
  if (ringsOf(call).some(isClaimed)) return refusals.taken;
  const own = ownPhoneOf(turn, actor.id);
  if (own.refusal) return own.refusal;
  ringOnRequest(turn, huntToJoin(turn, waiting, actor), own.member);
}

export function answer(turn: Turn, actor: Actor): Verdict {
  if (partyOf(turn.call, actor.id)) return;
  const own = ownRing(turn, actor);
  return own ? tapAnswer(turn, own.hunt, own.ring) : pickUp(turn, actor);
}

/** Declining a ring that has already stopped is no error, and never hangs up on anyone. */
export function decline(turn: Turn, actor: Actor) {
  const own = ownRing(turn, actor);
  if (own) endRing(turn, own.hunt, own.ring, 'declined');
}

export function hangUp(turn: Turn, actor: Actor): Verdict {
  const { call, now } = turn;
  const party = partyOf(call, actor.id);
  const own = ownRing(turn, actor);
  if (party || (own && (isClaimed(own.ring) || !actor.isAdmin))) {
    call.lastHangUp = { memberId: actor.id, at: now };
    return party ? leave(turn, party) : decline(turn, actor);
  }
  // An administrator's second tap must not end the call that the first one left to a colleague.
  if (call.lastHangUp?.memberId === actor.id && now - call.lastHangUp.at < timings.doubleTap) return;
  return actor.isAdmin ? endCall(turn, actor) : refusals.notYours;
}
