import { encodeWav } from '@/server/audio/wav';
import type { Sound } from '@/server/call-flow/lines';
import { prompts } from '@/server/call-flow/prompts';
import { createToneBook, framesOf, fromWav, hasTone, soundTones, tone } from './tones';

export type ToneSpeech = ReturnType<typeof createToneSpeech>;

/**
 * A speech engine whose words can be recognised from audio: each text opens with a tone of its own.
 * A text lasts one second, unless it ends like "Main menu for 5 s".
 */
export function createToneSpeech() {
  const openings = createToneBook(1700, 3400);
  const textOpening = (frame: Int16Array) => [...openings.tones].find(([, hz]) => hasTone(frame, hz))?.[0];

  return {
    async speak(text: string) {
      const samples = tone(soundTones.speech, Number(/ for (\d+) s$/.exec(text)?.[1] ?? 1));
      samples.set(tone(openings.toneOf(text), 0.2));
      return encodeWav(samples);
    },
    /** The text whose opening tone fills a 20 ms frame. */
    textOpening,
    textOf: (wav: Buffer) => textOpening(framesOf(fromWav(wav))[4]),
  };
}

/** Sends the ready-made sounds through the speech engine too, so that they can be recognised like any message. */
export function asSpeech(sound: Sound): Sound {
  if (sound.kind === 'tone') return { kind: 'speech', text: 'beep', language: 'en' };
  if (sound.kind !== 'prompt') return sound;
  return { kind: 'speech', text: prompts[sound.name][sound.language], language: sound.language };
}
