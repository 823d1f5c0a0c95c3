import type { EndCause, LineEvent } from '../call-flow/lines';
import type { AriEvent } from './ari-types';
import { isCaller, isDialled } from './channels';

/** The operator refusing the account, which Asterisk gives the same cause as a person refusing the call. */
const accountRefusals = [401, 403, 407];

const q850Causes: Record<number, EndCause> = {
  0: 'normal',
  1: 'unknown_number',
  16: 'normal',
  17: 'busy',
  19: 'no_answer',
  20: 'unreachable',
  21: 'declined',
  22: 'unknown_number',
  26: 'normal',
  28: 'unknown_number',
  31: 'normal',
};

function endCause({ channel, cause, tech_cause: sipStatus = 0 }: Extract<AriEvent, { cause: number }>): EndCause {
  if (accountRefusals.includes(sipStatus)) return 'network';
  const named = q850Causes[cause] ?? 'network';
  return named === 'no_answer' && channel.state !== 'Ringing' ? 'unreachable' : named;
}

export function lineEventOf(event: AriEvent): LineEvent | null {
  switch (event.type) {
    case 'ChannelStateChange':
      if (event.channel.state !== 'Ringing' || !isDialled(event.channel)) return null;
      return { type: 'line_ringing', lineId: event.channel.id };
    case 'StasisStart':
      return isDialled(event.channel) ? { type: 'line_answered', lineId: event.channel.id } : null;
    case 'StasisEnd':
      return isCaller(event.channel) ? { type: 'line_ended', lineId: event.channel.id, cause: 'normal' } : null;
    case 'ChannelDestroyed':
      return isDialled(event.channel) ? { type: 'line_ended', lineId: event.channel.id, cause: endCause(event) } : null;
    case 'ChannelDtmfReceived':
      return { type: 'digit', lineId: event.channel.id, digit: event.digit };
    case 'PlaybackFinished': {
      const { id: playbackId, target_uri: target, state } = event.playback;
      return { type: 'playback_ended', lineId: target.replace('channel:', ''), playbackId, failed: state === 'failed' };
    }
    case 'RecordingFinished':
    case 'RecordingFailed':
      return { type: 'recording_ended', recordingId: event.recording.name, failed: event.type === 'RecordingFailed' };
    default:
      return null;
  }
}
