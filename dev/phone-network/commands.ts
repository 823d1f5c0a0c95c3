import type { LineCommand, Sound } from '../../server/call-flow/lines';
import type { Exchange } from './exchange';
import type { Line } from './line';
import type { Playbacks } from './playbacks';
import type { Recordings } from './recordings';
import type { Trunk } from './trunk';

export interface PhoneSystem {
  exchange: Exchange;
  trunk: Trunk;
  playbacks: Playbacks;
  recordings: Recordings;
}

/** Asterisk would answer the line or break its bridge's audio, which the call flow never means. */
function requireAnsweredAndAlone(line: Line, command: LineCommand): void {
  if (line.status !== 'up') throw new Error(`${command.type} on line ${line.id}, which is not answered`);
  if (line.bridgeId) throw new Error(`${command.type} on line ${line.id}, which is in a bridge`);
}

function joinBridge(exchange: Exchange, bridgeId: string, lineIds: string[]): void {
  exchange.bridgeIds.add(bridgeId);
  for (const line of lineIds.flatMap((id) => exchange.lines.get(id) ?? [])) {
    if (!line.arrival && line.status !== 'up') throw new Error(`Line ${line.id} cannot join a bridge unanswered`);
    line.bridgeId = bridgeId;
  }
}

export function carryOut(system: PhoneSystem, command: LineCommand, soundUrl: (sound: Sound) => string): void {
  const { exchange, trunk, playbacks, recordings } = system;
  switch (command.type) {
    case 'dial':
      if (!exchange.lines.has(command.lineId)) {
        trunk.dial(command.lineId, command.to, command.callerId, command.timeoutSec);
      }
      return;
    case 'join_bridge':
      return joinBridge(exchange, command.bridgeId, command.lineIds);
    case 'destroy_bridge':
      exchange.bridgeIds.delete(command.bridgeId);
      return exchange.inBridge(command.bridgeId).forEach((line) => (line.bridgeId = null));
    case 'stop_playback':
      return playbacks.stop(command.playbackId);
    case 'set_recording_paused':
      return recordings.setPaused(command.recordingId, command.paused);
    case 'stop_recording':
      return recordings.stop(command.recordingId);
  }

  const line = exchange.lines.get(command.lineId);
  if (!line) return;
  switch (command.type) {
    case 'signal_ringing':
      if (line.arrival && line.status === 'dialling') line.status = 'ringing';
      return;
    case 'answer':
      if (line.arrival) exchange.answer(line);
      return;
    case 'hang_up':
      return exchange.end(line, { by: 'switchboard', reason: command.reason });
    case 'play': {
      requireAnsweredAndAlone(line, command);
      const sounds = command.sounds.map((sound) => ({ sound, url: soundUrl(sound) }));
      return playbacks.start(command.playbackId, line, sounds);
    }
    case 'start_background':
      requireAnsweredAndAlone(line, command);
      line.background = command.background;
      return;
    case 'stop_background':
      if (line.background === command.background) line.background = null;
      return;
    case 'leave_bridge':
      if (line.bridgeId === command.bridgeId) line.bridgeId = null;
      return;
    case 'set_muted':
      line.muted = command.muted;
      return;
    case 'send_digits':
      line.receivedDigits += command.digits;
      return;
    case 'record_voicemail':
      requireAnsweredAndAlone(line, command);
      return recordings.start(command.recordingId, line, 'voicemail', command.maxSec);
    case 'record_conversation':
      return recordings.start(command.recordingId, line, 'conversation');
    default:
      return command satisfies never;
  }
}
