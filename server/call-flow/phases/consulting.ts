import type { Party, PhaseNamed } from '../call';
import { noteHandover, noteTransfer } from '../transfer-entry';
import { tell, type Turn } from '../turn';
import { enterCallerLeft } from './caller-left';
import type { PhaseRules } from './phase-rules';
import { enterTalking } from './enter-talking';

export function handOver(turn: Turn, { caller, agent, target, transfer }: PhaseNamed<'consulting'>, by: Party) {
  noteHandover(turn, transfer, target.member, (by === target ? target : agent).member);
  enterTalking(turn, caller, { ...target, muted: false }, by === target ? undefined : transfer);
}

export function returnToAgent(turn: Turn, { caller, agent, target, transfer }: PhaseNamed<'consulting'>, by: Party) {
  if (by === target) {
    noteTransfer(turn, transfer, 'failed', target.member);
    tell(turn, [agent.member], 'transfer_declined', target.member.name);
  } else {
    noteTransfer(turn, transfer, 'cancelled', agent.member);
    tell(turn, [agent.member, target.member], 'transfer_cancelled');
  }
  enterTalking(turn, caller, agent, by === target ? transfer : undefined);
}

/** An announced transfer whose target has accepted the ring. */
export const consulting: PhaseRules<'consulting'> = {
  seats: ({ caller, agent, target, swapped }) => [
    { party: caller, hears: swapped ? 'conversation' : 'music' },
    { party: agent, hears: 'conversation' },
    { party: target, hears: swapped ? 'music' : 'conversation' },
  ],
  status: ({ swapped }) => (swapped ? 'answered' : 'on_hold'),
  left(turn, phase, party) {
    if (party === phase.agent) handOver(turn, phase, party);
    else if (party === phase.target) returnToAgent(turn, phase, party);
    else enterCallerLeft(turn, phase);
  },
};
