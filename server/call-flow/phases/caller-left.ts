import { sayAside } from '../asides';
import type { PhaseNamed } from '../call';
import { tell, type Turn } from '../turn';
import { enderOf, noteHangUp } from './ended';
import type { PhaseRules } from './phase-rules';

/** The caller hung up during a consultation. Both members have a phone at their ear, so it is also said aloud. */
export function enterCallerLeft(turn: Turn, { caller, agent, target, transfer }: PhaseNamed<'consulting'>) {
  noteHangUp(turn, enderOf(caller));
  tell(turn, [agent.member, target.member], 'caller_left');
  for (const party of [agent, target]) sayAside(turn, party, 'caller_left');
  turn.call.phase = { name: 'caller_left', agent, target, transfer };
}

export const callerLeft: PhaseRules<'caller_left'> = {
  seats: ({ agent, target }) => [
    { party: agent, hears: 'conversation' },
    { party: target, hears: 'conversation' },
  ],
  status: () => 'answered',
};
