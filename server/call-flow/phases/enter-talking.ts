import type { MemberParty, Party, Transfer } from '../call';
import { newId, note, type Turn } from '../turn';

/**
 * From here on `caller` is whoever the agent is serving, also in a call that the agent placed. `unasked` is the transfer
 * whose end gives them the caller by someone else's doing.
 */
export function enterTalking(turn: Turn, caller: Party, agent: MemberParty, unasked?: Transfer) {
  const { call } = turn;
  call.answeredAt ??= turn.now;
  // In a call between colleagues either may act as the agent, and the one who answered stays the handler.
  if (!caller.member || caller.member.id !== call.handler?.id) call.handler = agent.member;
  call.phase = { name: 'talking', caller, agent, heldSince: null };
  if (unasked) call.phase.landing = { transfer: unasked, at: turn.now };
  if (call.mayRecord && !call.recording) {
    call.recording = { id: newId(turn), lineId: caller.lineId, pausedByMember: false, stopped: false };
    note(turn, { type: 'record_start', by: null });
  }
}
