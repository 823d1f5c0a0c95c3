import type { Party, PhaseNamed } from '../call';
import { playMessage, playPrompt } from '../playback';
import { route } from '../route';
import type { Turn } from '../turn';
import type { PhaseRules, Seat } from './phase-rules';
import { enterTalking } from './enter-talking';

/** Tells the outside party that the call is recorded. */
export function enterAnnouncement(turn: Turn, caller: Party, next: PhaseNamed<'announcement'>['next']) {
  const { numbers, messages } = turn.facts.setup;
  const messageId = numbers.get(turn.call.numberId ?? '')?.announcementMessageId;
  const message = messages.get(messageId ?? '');
  const playback = message ? playMessage(turn, message) : playPrompt(turn, 'recording_notice');
  turn.call.phase = { name: 'announcement', caller, playback, next };
}

export const announcement: PhaseRules<'announcement'> = {
  seats({ caller, playback, next }) {
    const listener: Seat = { party: caller, hears: playback };
    return 'agent' in next ? [listener, { party: next.agent, hears: 'ringback' }] : [listener];
  },
  status: () => 'ringing',
  played(turn, phase, failed) {
    if (failed && phase.playback.name !== null) {
      phase.playback = playPrompt(turn, 'recording_notice');
      return;
    }
    // Nobody is recorded without having been told.
    if (failed) turn.call.mayRecord = false;
    if ('agent' in phase.next) enterTalking(turn, phase.caller, phase.next.agent);
    else route(turn, phase.caller, phase.next);
  },
};
