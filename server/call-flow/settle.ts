import { isDeepStrictEqual } from 'node:util';
import { advanceHunt } from './advance-hunt';
import type { Call } from './call';
import type { Step } from './events';
import type { Facts } from './facts';
import { followRoute } from './follow-route';
import { nextDeadline } from './holdings';
import { rulesOf } from './phases';
import { huntOf, ringsOf } from './ring';
import { connectedMembers, phaseSeats } from './seats';
import { countTalk } from './talk-time';
import { timings } from './timings';
import type { Turn } from './turn';
import { commandsBetween } from './wiring';

export const beginTurn = (call: Call, facts: Facts): Turn => ({
  call: structuredClone(call),
  facts,
  now: facts.now,
  entries: [],
  groupAnswer: null,
  taker: null,
  onward: null,
  answeredElsewhere: new Set(),
  signals: [],
});

/** Goes from target to target until someone rings, is waited for, or there is something to play. */
function pursue(turn: Turn): void {
  const { call, taker, onward } = turn;
  const hunt = huntOf(call);
  turn.taker = null;
  turn.onward = null;
  if (taker) rulesOf(call.phase).accepted?.(turn, call.phase, taker);
  else if (onward) followRoute(turn, onward.caller, onward);
  else if (hunt && !advanceHunt(turn, hunt)) rulesOf(call.phase).unanswered?.(turn, call.phase);
  else return;
  pursue(turn);
}

function answerWhenNeeded(call: Call) {
  const seat = phaseSeats(call).find(({ party }) => party.lineId === call.unansweredLineId);
  if (!seat) return;
  const wouldBeDropped = (nextDeadline(call) ?? 0) > call.startedAt + timings.longestUnanswered;
  if (seat.hears !== 'ringback' || wouldBeDropped) call.unansweredLineId = null;
}

/** Works out all that follows from what the rules did to the call. */
export function settle(before: Call, turn: Turn): Step {
  const { call, entries, groupAnswer, signals } = turn;
  pursue(turn);
  answerWhenNeeded(call);
  countTalk(call, turn.now);
  call.memberIds = [...new Set([...call.memberIds, ...connectedMembers(call).map(({ member }) => member.id)])];

  const unchanged = entries.length === 0 && signals.length === 0 && isDeepStrictEqual(call, before);
  if (unchanged) return unchangedStep(before);
  call.revision += 1;
  const oldLineIds = new Set(ringsOf(before).map(({ lineId }) => lineId));
  return {
    call,
    effects: [...signals, ...commandsBetween(before, call, turn.answeredElsewhere)],
    entries,
    rungMemberIds: ringsOf(call).flatMap(({ lineId, member }) => (oldLineIds.has(lineId) ? [] : member.id)),
    groupAnswer,
  };
}

export const unchangedStep = (call: Call): Step => ({
  call,
  effects: [],
  entries: [],
  rungMemberIds: [],
  groupAnswer: null,
});
