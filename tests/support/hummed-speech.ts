import type { Speech } from '@/server/audio/audio-tools';
import { encodeWav } from '@/server/audio/wav';
import { soundTones, tone } from '../scenarios/support/tones';

const lettersPerSecond = 15;

/** Hums for as long as the text would take to say. Real words cost half a second a sentence, and few tests listen. */
export const hummedSpeech: Speech = {
  speak: async (text) => encodeWav(tone(soundTones.speech, Math.ceil(text.length / lettersPerSecond))),
};
