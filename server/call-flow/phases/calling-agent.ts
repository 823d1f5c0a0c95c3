import { memberHunt } from '../hunt';
import { timings } from '../timings';
import { tell } from '../turn';
import { enterDialling, failDialling } from './dialling';
import { endCall } from './ended';
import type { PhaseRules } from './phase-rules';
import { enterRinging } from './ringing';

/** A call from the Dialer rings the member's own phone, and nobody else's until they have accepted. */
export const callingAgent: PhaseRules<'calling_agent'> = {
  seats: () => [],
  status: () => 'ringing',
  accepted(turn, { colleague }, agent) {
    if (colleague) enterRinging(turn, agent, memberHunt(colleague, timings.memberRing), { kind: 'give_up' });
    else enterDialling(turn, agent);
  },
  unanswered(turn, { hunt }) {
    if (hunt.lastOutcome === 'network') return failDialling(turn, 'network', null);
    if (hunt.lastOutcome === 'declined') return endCall(turn, hunt.target);
    tell(turn, [hunt.target], 'not_picked_up');
    turn.call.missReason = 'cancelled';
    endCall(turn, 'switchboard');
  },
};
