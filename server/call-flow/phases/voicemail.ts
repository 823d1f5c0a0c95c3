import { timings } from '../timings';
import { newId, note } from '../turn';
import { endCall } from './ended';
import type { PhaseRules } from './phase-rules';

/** The tone, and then what the caller says. */
export const voicemail: PhaseRules<'voicemail'> = {
  seats: ({ caller, playback }) => [{ party: caller, hears: playback ?? 'silence' }],
  status: () => 'voicemail',
  played(turn, phase) {
    phase.playback = null;
    phase.until = turn.now + timings.voicemail + timings.overrun;
    turn.call.voicemailId = newId(turn);
    note(turn, { type: 'voicemail' });
  },
  timedOut: (turn) => endCall(turn, 'switchboard'),
};
