import type { MemberParty, Party } from '../call';
import { newId, note, type Turn } from '../turn';
import type { PhaseRules } from './phase-rules';

/** From here on `caller` is whoever the agent is serving, also in a call that the agent placed. */
export function enterTalking(turn: Turn, caller: Party, agent: MemberParty) {
  const { call } = turn;
  call.answeredAt ??= turn.now;
  // In a call between colleagues either may act as the agent, and the one who answered stays the handler.
  if (!caller.member || caller.member.id !== call.handler?.id) call.handler = agent.member;
  call.phase = { name: 'talking', caller, agent, heldSince: null };
  if (call.mayRecord && !call.recording) {
    call.recording = { id: newId(turn), lineId: caller.lineId, pausedByMember: false, stopped: false };
    note(turn, { type: 'record_start', by: null });
  }
}

export const talking: PhaseRules<'talking'> = {
  seats: ({ caller, agent, heldSince }) => [
    { party: caller, hears: heldSince === null ? 'conversation' : 'music' },
    { party: agent, hears: 'conversation' },
  ],
  status: ({ heldSince }) => (heldSince === null ? 'answered' : 'on_hold'),
};
