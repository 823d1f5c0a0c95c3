import type { PhaseNamed } from '../call';
import type { Actor, Refused } from '../events';
import { runningRecording } from '../holdings';
import { refusals } from '../refusals';
import { partyOf } from '../seats';
import { talkersOf } from '../talk-time';
import { named, note, type Turn } from '../turn';
import { transferOf } from '../whereabouts';
import type { Verdict } from './verdict';

/** The conversation, with the actor as its agent. Between colleagues, whoever acts becomes the agent. */
export function takeCharge(
  { call }: Turn,
  actor: Actor,
): { phase: PhaseNamed<'talking'>; refusal?: undefined } | Refused {
  const { phase } = call;
  const party = partyOf(call, actor.id);
  if (!party) return { refusal: refusals.notYours };
  if (phase.name === 'caller_left') return { refusal: refusals.callerLeft };
  if (phase.name !== 'talking')
    return { refusal: transferOf(phase) ? refusals.transferUnderWay : refusals.notConnected };
  if (party !== phase.agent) {
    if (phase.heldSince !== null) return { refusal: refusals.heldByColleague };
    phase.caller = phase.agent;
    phase.agent = party;
  }
  return { phase };
}

export function setHeld(turn: Turn, actor: Actor, held: boolean): Verdict {
  const charge = takeCharge(turn, actor);
  if (charge.refusal) return charge.refusal;
  if (held === (charge.phase.heldSince !== null)) return;
  charge.phase.heldSince = held ? turn.now : null;
  note(turn, { type: held ? 'hold' : 'resume', by: named(actor) });
}

export function sendDigits(turn: Turn, actor: Actor, digits: string): Verdict {
  const charge = takeCharge(turn, actor);
  if (charge.refusal) return charge.refusal;
  if (charge.phase.heldSince !== null) return refusals.onHold;
  turn.signals.push({ type: 'send_digits', lineId: charge.phase.caller.lineId, digits });
}

export function mute({ call }: Turn, actor: Actor, muted: boolean): Verdict {
  const party = partyOf(call, actor.id);
  if (!party) return refusals.notYours;
  party.muted = muted;
}

export function record(turn: Turn, actor: Actor, on: boolean): Verdict {
  const { call } = turn;
  if (!talkersOf(call).includes(actor.id)) {
    return call.answeredAt === null && partyOf(call, actor.id) ? refusals.notConnected : refusals.notYours;
  }
  if (!call.recording || !runningRecording(call)) return refusals.notRecorded;
  if (call.recording.pausedByMember === !on) return;
  call.recording.pausedByMember = !on;
  note(turn, { type: on ? 'record_start' : 'record_stop', by: named(actor) });
}
