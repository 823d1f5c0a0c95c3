import type { Call } from './call';
import type { FlowEvent, Step } from './events';
import { phasePlayback } from './holdings';
import type { LineCommand } from './lines';

// What it means for a call when an event has to wait for its step, as in an outage of the database.

const beginnings: LineCommand['type'][] = ['dial', 'play', 'record_voicemail', 'join_bridge'];

/** A ring or a sound that began in the past would be cut off at once, and a conversation credited with the wait. */
export const cannotBeBackdated = ({ effects }: Step) => effects.some(({ type }) => beginnings.includes(type));

export const mayConnect = (event: FlowEvent) => event.type === 'digit' || event.type === 'line_answered';

/** The caller's line, if they have nothing to listen to for as long as the event waits. */
export function lineLeftInSilence(call: Call, event: FlowEvent): string | null {
  const { phase } = call;
  const playback = phasePlayback(call);
  if (playback) return event.type === 'playback_ended' && event.playbackId === playback.id ? event.lineId : null;
  return phase.name === 'menu' && (event.type === 'digit' || event.type === 'deadline') ? phase.caller.lineId : null;
}
