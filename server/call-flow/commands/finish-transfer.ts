import type { MemberParty, PhaseNamed } from '../call';
import type { Actor } from '../events';
import { handOver, returnToAgent } from '../phases/consulting';
import { transferBlind } from '../phases/ringing';
import { enterTalking } from '../phases/enter-talking';
import { refusals } from '../refusals';
import { partyOf } from '../seats';
import { noteTransfer } from '../transfer-entry';
import { tell, type Turn } from '../turn';
import type { Verdict } from './verdict';

type Action = (turn: Turn, phase: PhaseNamed<'offering' | 'consulting'>, party: MemberParty) => Verdict;

/** A command for the agent or the target of an announced transfer. */
const duringTransfer =
  (action: Action) =>
  (turn: Turn, actor: Actor): Verdict => {
    const { phase } = turn.call;
    if (phase.name === 'caller_left') return refusals.callerLeft;
    if (phase.name !== 'offering' && phase.name !== 'consulting') return refusals.noTransfer;
    const party = partyOf(turn.call, actor.id);
    return party && party !== phase.caller ? action(turn, phase, party) : refusals.notYours;
  };

export const completeTransfer = duringTransfer((turn, phase, party) => {
  if (phase.name === 'consulting') handOver(turn, phase, party);
  else transferBlind(turn, phase.caller, phase.hunt, phase.transfer);
});

export const cancelTransfer = duringTransfer((turn, phase, party) => {
  if (phase.name === 'consulting') return returnToAgent(turn, phase, party);
  noteTransfer(turn, phase.transfer, 'cancelled', party.member);
  tell(turn, [party.member], 'transfer_cancelled');
  enterTalking(turn, phase.caller, phase.agent);
});

export const swapTransfer = duringTransfer((_turn, phase, party) => {
  if (party !== phase.agent) return refusals.notYours;
  if (phase.name === 'offering') return refusals.notConsulting;
  phase.swapped = !phase.swapped;
});
