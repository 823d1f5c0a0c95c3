import type { CallNotice } from '@shared/contracts/live-calls';
import type { RingOutcome } from '@shared/contracts/timeline';
import { noteTransfer } from '../transfer-entry';
import { tell } from '../turn';
import { endCall, enderOf } from './ended';
import type { PhaseRules } from './phase-rules';
import { transferBlind } from './ringing';
import { enterTalking } from './enter-talking';

const notices: Partial<Record<RingOutcome, CallNotice['kind']>> = {
  declined: 'transfer_declined',
  busy: 'transfer_busy',
};

/** An announced transfer while its target is being rung. */
export const offering: PhaseRules<'offering'> = {
  seats: ({ caller, agent }) => [
    { party: caller, hears: 'music' },
    { party: agent, hears: 'ringback' },
  ],
  status: () => 'on_hold',
  accepted(turn, { caller, agent, transfer }, target) {
    turn.call.phase = { name: 'consulting', caller, agent, target, swapped: false, transfer };
  },
  unanswered(turn, { caller, agent, hunt, transfer }) {
    noteTransfer(turn, transfer, 'failed', null);
    tell(turn, [agent.member], notices[hunt.lastOutcome ?? 'busy'] ?? 'transfer_no_answer', transfer.to.name);
    enterTalking(turn, caller, agent, transfer);
  },
  left(turn, { caller, agent, hunt, transfer }, party) {
    if (party === agent) return transferBlind(turn, caller, hunt, transfer);
    tell(turn, [agent.member], 'caller_left');
    endCall(turn, enderOf(caller));
  },
};
