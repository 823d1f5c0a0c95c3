import { encodeWav } from '../../server/audio/wav';
import type { Exchange } from './exchange';
import type { Line } from './line';
import { mixPassages, type VoiceOf } from './voices';

interface Recording {
  id: string;
  line: Line;
  kind: 'voicemail' | 'conversation';
  paused: boolean;
  passages: { seconds: number; speakers: Line[] }[];
  /** The passage being recorded. Nobody speaks in it while paused. */
  open: { since: number; speakers: Line[] };
}

export function createRecordings(exchange: Exchange, voiceOf: VoiceOf) {
  const running = new Map<string, Recording>();
  const stored = new Map<string, Recording>();
  const runningOn = (line: Line) => [...running.values()].filter((recording) => recording.line === line);

  function startPassage(recording: Recording): void {
    const { line, open, paused } = recording;
    const now = exchange.clock.now();
    if (open.speakers.length > 0 && now > open.since) {
      recording.passages.push({ seconds: (now - open.since) / 1000, speakers: open.speakers });
    }
    recording.open = { since: now, speakers: paused ? [] : [...(line.muted ? [] : [line]), ...exchange.heardBy(line)] };
  }

  function stop(id: string): void {
    const recording = running.get(id);
    if (!recording) return;
    startPassage(recording);
    running.delete(id);
    stored.set(id, recording);
    exchange.report({ type: 'recording_ended', recordingId: id, failed: false });
  }

  exchange.on('change', () => running.forEach(startPassage));
  exchange.on('ending', (line) => runningOn(line).forEach(({ id }) => stop(id)));

  return {
    start(id: string, line: Line, kind: Recording['kind'], maxSec?: number) {
      if (running.has(id) || stored.has(id)) return;
      running.set(id, { id, line, kind, paused: false, passages: [], open: { since: 0, speakers: [] } });
      if (maxSec) exchange.after(line, maxSec * 1000, () => stop(id));
    },
    setPaused(id: string, paused: boolean) {
      const recording = running.get(id);
      if (recording) recording.paused = paused;
    },
    stop,
    runningOn,
    isRunning: (id: string) => running.has(id),
    storedIds: () => [...stored.keys()],
    remove: (id: string) => void stored.delete(id),
    async render(id: string): Promise<Buffer | null> {
      const recording = stored.get(id);
      if (!recording) return null;
      const passages = recording.passages.map(async ({ seconds, speakers }) => ({
        seconds,
        voices: await Promise.all(speakers.map((line) => voiceOf(line, recording.kind))),
      }));
      return encodeWav(mixPassages(await Promise.all(passages)));
    },
  };
}

export type Recordings = ReturnType<typeof createRecordings>;
