import type { MissReason } from '@shared/contracts/call-records';
import type { CallNotice } from '@shared/contracts/live-calls';
import type { RingOutcome } from '@shared/contracts/timeline';
import type { MemberParty } from '../call';
import type { EndCause } from '../lines';
import { timings } from '../timings';
import { newId, note, tell, type Turn } from '../turn';
import { enterAnnouncement } from './announcement';
import { endCall } from './ended';
import type { PhaseRules } from './phase-rules';
import { enterTalking } from './enter-talking';

/** The agent waits while the outside party is rung. */
export function enterDialling(turn: Turn, agent: MemberParty) {
  const { call } = turn;
  call.phase = {
    name: 'dialling',
    agent,
    callee: { lineId: newId(turn), member: null, muted: false },
    dial: { to: call.toE164, callerId: call.fromE164, timeoutSec: timings.outsideRing / 1000 },
    until: turn.now + timings.outsideRing,
  };
}

const failures: Partial<Record<EndCause | RingOutcome, [MissReason, CallNotice['kind']]>> = {
  busy: ['busy', 'dial_busy'],
  declined: ['busy', 'dial_busy'],
  unknown_number: ['invalid_number', 'dial_invalid_number'],
  network: ['lines_down', 'lines_down'],
};

/** Ends a call from the Dialer, and tells the member who placed it why. */
export function failDialling(turn: Turn, cause: EndCause | RingOutcome, calleeName: string | null) {
  const { call } = turn;
  const [missReason, notice] = failures[cause] ?? ['nobody_answered', 'dial_no_answer'];
  call.missReason = missReason;
  if (call.fromMemberId) tell(turn, [{ id: call.fromMemberId }], notice, calleeName);
  endCall(turn, 'switchboard');
}

export const dialling: PhaseRules<'dialling'> = {
  seats: ({ agent, callee, dial }) => [
    { party: agent, hears: 'ringback' },
    { party: callee, hears: 'silence', dial },
  ],
  status: () => 'ringing',
  answered(turn, { agent, callee }) {
    note(turn, { type: 'answer', member: null });
    if (turn.call.mayRecord) enterAnnouncement(turn, callee, { agent });
    else enterTalking(turn, callee, agent);
  },
  left(turn, _phase, party, cause) {
    if (party.member) endCall(turn, party.member);
    else failDialling(turn, cause, turn.call.callerName);
  },
  timedOut: (turn) => failDialling(turn, 'no_answer', turn.call.callerName),
};
