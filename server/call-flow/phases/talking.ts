import { timings } from '../timings';
import { endCall, enderOf } from './ended';
import type { PhaseRules } from './phase-rules';
import { recall } from './ringing';

export const talking: PhaseRules<'talking'> = {
  seats: ({ caller, agent, heldSince }) => [
    { party: caller, hears: heldSince === null ? 'conversation' : 'music' },
    { party: agent, hears: 'conversation' },
  ],
  status: ({ heldSince }) => (heldSince === null ? 'answered' : 'on_hold'),
  left(turn, { caller, agent, landing }, party) {
    // The agent hung up to leave the caller to a colleague, who left in the same instant.
    const crossed = party === agent && landing && turn.now - landing.at < timings.crossingHangUp;
    if (!crossed) return endCall(turn, enderOf(party));
    turn.call.waitingSince = turn.now;
    recall(turn, { caller, transfer: { ...landing.transfer, mode: 'blind' } });
  },
};
