import type { PhaseNamed } from '../call';
import { playPrompt } from '../playback';
import { tell, type Turn } from '../turn';
import { enderOf, noteHangUp } from './ended';
import type { PhaseRules } from './phase-rules';

/** The caller hung up during a consultation. Both members have a phone at their ear, so it is also said aloud. */
export function enterCallerLeft(turn: Turn, { caller, agent, target, transfer }: PhaseNamed<'consulting'>) {
  noteHangUp(turn, enderOf(caller));
  tell(turn, [agent.member, target.member], 'caller_left');
  for (const { lineId, member } of [agent, target]) {
    turn.call.asides.push({ lineId, member, playback: playPrompt(turn, 'caller_left') });
  }
  turn.call.phase = { name: 'caller_left', agent, target, transfer };
}

export const callerLeft: PhaseRules<'caller_left'> = {
  seats: ({ agent, target }) => [
    { party: agent, hears: 'conversation' },
    { party: target, hears: 'conversation' },
  ],
  status: () => 'answered',
};
