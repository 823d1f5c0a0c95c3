import type { LineCommand } from '@/server/call-flow/lines';

/** A phone system that does only what it is told, and at once. */
export function createPhoneModel() {
  const lines = new Map();
  const bridges = new Set();
  const recordings = new Map();
  const usedIds = new Set();

  function once(id: string) {
    if (usedIds.has(id)) throw new Error(`${id} is used twice`);
    usedIds.add(id);
    return id;
  }

  function addLine(id: string, details) {
    const quiet = { bridge: null, backgrounds: new Set(), playbacks: new Set(), heard: [], muted: false, up: false };
    lines.set(once(id), { id, ...quiet, ...details });
  }

  function endLine(id: string) {
    lines.delete(id);
    for (const [recordingId, { lineId }] of recordings) if (lineId === id) recordings.delete(recordingId);
  }

  const onLine = {
    signal_ringing: (line) => (line.signalled = true),
    answer: (line) => (line.up = true),
    hang_up: (line) => endLine(line.id),
    play(line, { playbackId, sounds }) {
      line.playbacks.add(once(playbackId));
      line.heard.push(...sounds.map((sound) => sound.name ?? sound.file ?? sound.text ?? 'tone'));
    },
    start_background: (line, { background }) => line.backgrounds.add(background),
    stop_background: (line, { background }) => line.backgrounds.delete(background),
    leave_bridge: (line) => (line.bridge = null),
    set_muted: (line, { muted }) => (line.muted = muted),
    send_digits: (line, { digits }) => line.heard.push(digits),
    record_voicemail: (line, { recordingId }) =>
      recordings.set(once(recordingId), { lineId: line.id, voicemail: true }),
    record_conversation: (line, { recordingId }) => recordings.set(once(recordingId), { lineId: line.id }),
  };

  const others = {
    dial: ({ lineId, to, callerId }, callId) => addLine(lineId, { callId, number: to, callerId, dialled: true }),
    stop_playback: ({ playbackId }) => lines.forEach((line) => line.playbacks.delete(playbackId)),
    join_bridge({ bridgeId, lineIds }) {
      bridges.add(bridgeId);
      for (const id of lineIds) if (lines.get(id)?.up) lines.get(id).bridge = bridgeId;
    },
    destroy_bridge: ({ bridgeId }) => bridges.delete(bridgeId),
    set_recording_paused: ({ recordingId, paused }) => Object.assign(recordings.get(recordingId) ?? {}, { paused }),
    stop_recording: ({ recordingId }) => recordings.delete(recordingId),
  };

  return {
    lines,
    bridges,
    recordings,
    addLine,
    endLine,
    /** False when a real phone system would refuse the command. */
    perform(command: LineCommand, callId: string) {
      const line = lines.get(command.lineId);
      const needsLineToItself = ['play', 'start_background', 'record_voicemail'].includes(command.type);
      if (line && needsLineToItself && (!line.up || line.bridge)) return false;
      if (command.type in others) others[command.type](command, callId);
      else if (line) onLine[command.type](line, command);
      return true;
    },
    /** The numbers whose voices reach the line, and the switchboard's own sounds. */
    hearing(line) {
      if (!line.up) return line.signalled ? ['ringback'] : [];
      const voices = [...lines.values()].filter(
        (other) => other !== line && line.bridge && other.bridge === line.bridge && !other.muted,
      );
      return [...voices.map(({ number }) => number), ...line.backgrounds, ...[...line.playbacks].map(() => 'speech')];
    },
  };
}
