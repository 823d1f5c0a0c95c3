import { callSampleRate, decodeWav, wavSeconds } from '../../server/audio/wav';
import type { Sound } from '../../server/call-flow/lines';
import type { Exchange } from './exchange';
import type { Line } from './line';

interface Playback {
  id: string;
  line: Line;
  waiting: { sound: Sound; url: string }[];
  failed: boolean;
  cancel?: () => void;
}

export function createPlaybacks(exchange: Exchange) {
  const playbacks = new Map<string, Playback>();
  const cache = new Map<string, Buffer>();
  const queueOf = (line: Line) => [...playbacks.values()].filter((playback) => playback.line === line);

  /** Null when Asterisk would fail to play it. Like Asterisk, it keeps only what comes with a max-age. */
  async function fetchWav(url: string): Promise<Buffer | null> {
    const cached = cache.get(url);
    if (cached) return cached;
    const response = await fetch(url, { headers: { connection: 'close' } });
    const wav = Buffer.from(await response.arrayBuffer());
    if (!response.ok || decodeWav(wav).sampleRate !== callSampleRate) return null;
    if (response.headers.get('cache-control')?.includes('max-age')) cache.set(url, wav);
    return wav;
  }

  async function playNext(playback: Playback): Promise<void> {
    const next = playback.waiting.shift();
    if (!next) return finish(playback);
    const wav = await fetchWav(next.url).catch(() => null);
    if (playbacks.get(playback.id) !== playback) return;
    if (!wav) {
      playback.failed = true;
      return playNext(playback);
    }
    const { line } = playback;
    // On Asterisk a playback replaces music or ringback, which does not come back by itself.
    line.background = null;
    line.sound = next.sound;
    line.heard.push(next.sound);
    exchange.emit('play', line, wav);
    playback.cancel = exchange.after(line, wavSeconds(wav) * 1000, () => void exchange.track(playNext(playback)));
    exchange.emit('change');
  }

  function finish(playback: Playback): void {
    const { id, line, failed } = playback;
    const [current, following] = queueOf(line);
    playback.cancel?.();
    playbacks.delete(id);
    exchange.report({ type: 'playback_ended', lineId: line.id, playbackId: id, failed });
    if (current !== playback) return;
    line.sound = null;
    if (following) void exchange.track(playNext(following));
    exchange.emit('change');
  }

  exchange.on('ending', (line) => queueOf(line).reverse().forEach(finish));

  return {
    /** A line plays one playback at a time, and the others wait their turn. */
    start(id: string, line: Line, waiting: Playback['waiting']) {
      if (playbacks.has(id)) return;
      const playback = { id, line, waiting, failed: false };
      playbacks.set(id, playback);
      if (queueOf(line).length === 1) void exchange.track(playNext(playback));
    },
    stop(id: string) {
      const playback = playbacks.get(id);
      if (playback) finish(playback);
    },
    isPlaying: (id: string) => playbacks.has(id),
  };
}

export type Playbacks = ReturnType<typeof createPlaybacks>;
