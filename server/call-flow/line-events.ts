import { onAsideEvent } from './asides';
import type { Playback } from './call';
import { phaseDeadline, phasePlayback, runningRecording, runningVoicemail } from './holdings';
import type { LineEvent } from './lines';
import { rulesOf } from './phases';
import { endCall } from './phases/ended';
import { huntOf, onRingEvent } from './ring';
import { leave, phaseSeats } from './seats';
import { timings } from './timings';
import { note, type Turn } from './turn';

export function finishPlayback(turn: Turn, { failed, name }: Playback) {
  const { phase } = turn.call;
  if (failed) note(turn, { type: 'fault', fault: 'missing_audio', name });
  rulesOf(phase).played?.(turn, phase, failed);
}

function onPlaybackEnded(turn: Turn, playbackId: string, failed: boolean) {
  const playback = phasePlayback(turn.call);
  if (playback?.id !== playbackId || playback.failed) return;
  if (!failed) return finishPlayback(turn, playback);
  playback.failed = true;
  playback.until = turn.now + timings.failedPlayback;
}

const isVoicemailFull = ({ call, now }: Turn) => now + timings.overrun >= (phaseDeadline(call) ?? Infinity);

function onRecordingEnded(turn: Turn, recordingId: string, failed: boolean) {
  const { call } = turn;
  const isVoicemail = runningVoicemail(call)?.recordingId === recordingId;
  if (!isVoicemail && runningRecording(call)?.recordingId !== recordingId) return;
  if (failed) note(turn, { type: 'fault', fault: 'recording', name: null });
  if (isVoicemail) endCall(turn, failed || isVoicemailFull(turn) ? 'switchboard' : 'outside');
  else if (call.recording) call.recording.stopped = true;
}

/** An event about anything that the call no longer has is ignored. */
export function onLineEvent(turn: Turn, event: LineEvent) {
  if (event.type === 'recording_ended') return onRecordingEnded(turn, event.recordingId, event.failed);
  const { call } = turn;
  const { phase } = call;
  onAsideEvent(turn, event);

  const hunt = huntOf(call);
  const ring = hunt?.rings.find(({ lineId }) => lineId === event.lineId);
  if (hunt && ring) return onRingEvent(turn, hunt, ring, event);

  const seat = phaseSeats(call).find(({ party }) => party.lineId === event.lineId);
  if (!seat) return;
  if (event.type === 'line_ended') leave(turn, seat.party, event.cause);
  else if (event.type === 'playback_ended') onPlaybackEnded(turn, event.playbackId, event.failed);
  else if (event.type === 'digit') rulesOf(phase).pressed?.(turn, phase, event.digit);
  else if (event.type === 'line_answered' && seat.dial) rulesOf(phase).answered?.(turn, phase);
}
