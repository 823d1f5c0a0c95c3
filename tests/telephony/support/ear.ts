import type { Heard } from '@/tests/scenarios/support/phone-world';
import type { ToneSpeech } from '@/tests/scenarios/support/tone-speech';
import { faintest, hasTone, loudness, soundTones } from '@/tests/scenarios/support/tones';
import { setTimeout as pause } from 'node:timers/promises';
import type { Media } from './sip/media';

const listeningMs = 300;
/** A shorter burst is the edge of another sound. */
const leastFrames = 3;

/** Tells from a line's RTP alone what its party hears. */
export function createEar(media: Media, voices: ReadonlyMap<string, number>, speech: ToneSpeech) {
  const frames: Int16Array[] = [];
  const messages: string[] = [];
  let framesRead = 0;
  let opening = { text: undefined as string | undefined, frames: 0 };
  media.onFrame((frame) => frames.push(frame));

  function sourcesOf(frame: Int16Array) {
    if (loudness(frame) < faintest) return [];
    const tones = [...voices, ...Object.entries(soundTones)];
    const sources = tones.filter(([, hz]) => hasTone(frame, hz)).map(([source]) => source);
    return sources.length ? sources : ['speech'];
  }

  return {
    /** All the audio that has reached the party. */
    audio: () => Int16Array.from(frames.flatMap((frame) => [...frame])),
    async hearing() {
      const start = frames.length;
      await pause(listeningMs);
      const heard = frames.slice(start).flatMap(sourcesOf);
      const lasting = (source: string) => heard.filter((each) => each === source).length >= leastFrames;
      return [...new Set(heard)].filter(lasting).sort() as Heard[];
    },
    messagesHeard() {
      for (; framesRead < frames.length; framesRead++) {
        const text = speech.textOpening(frames[framesRead]);
        opening = { text, frames: text === opening.text ? opening.frames + 1 : 1 };
        if (text && opening.frames === 2) messages.push(text);
      }
      return [...messages];
    },
  };
}
