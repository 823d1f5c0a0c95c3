import type { RoutedMessage } from '@shared/routing/routing-setup';
import type { Party } from '../call';
import { playMessage, playPrompt, playSounds } from '../playback';
import { named, type Turn } from '../turn';
import { endCall } from './ended';
import type { PhaseRules } from './phase-rules';

export function enterMessage(turn: Turn, caller: Party, entered: RoutedMessage) {
  turn.call.reachedMessageAt = turn.now;
  turn.call.phase = {
    name: 'message',
    caller,
    at: { type: 'message', ...named(entered) },
    playback: playMessage(turn, entered),
    takesVoicemail: entered.takesVoicemail,
  };
}

export const message: PhaseRules<'message'> = {
  seats: ({ caller, playback }) => [{ party: caller, hears: playback }],
  status: () => 'voicemail',
  played(turn, { caller, at, takesVoicemail }, failed) {
    if (!takesVoicemail && !failed) return endCall(turn, 'switchboard');
    // A caller who could not hear the message is not dropped in silence.
    const playback = failed ? playPrompt(turn, 'voicemail', { kind: 'tone' }) : playSounds(turn, [{ kind: 'tone' }]);
    turn.call.phase = { name: 'voicemail', caller, at, playback, until: null };
  },
};
