import { callSampleRate } from '../../server/audio/wav';
import type { Line } from './line';

/** What a party is saying all the while, as a loop of call audio. */
export type VoiceOf = (line: Line, kind: 'voicemail' | 'conversation') => Int16Array | Promise<Int16Array>;

export const toneVoice = (frequency: number) =>
  Int16Array.from(
    { length: callSampleRate },
    (_, index) => 8000 * Math.sin((2 * Math.PI * frequency * index) / callSampleRate),
  );

/** Gives each number a tone of its own. */
export function toneVoices(): VoiceOf {
  const numbers: (string | null)[] = [];
  return ({ number }) => {
    if (!numbers.includes(number)) numbers.push(number);
    return toneVoice(400 + (numbers.indexOf(number) % 20) * 130);
  };
}

/** A stretch of a recording in which the same parties speak. */
export interface Passage {
  seconds: number;
  voices: Int16Array[];
}

export function mixPassages(passages: Passage[]): Int16Array {
  const lengthOf = (passage: Passage) => Math.round(passage.seconds * callSampleRate);
  const mix = new Int16Array(passages.reduce((sum, passage) => sum + lengthOf(passage), 0));
  let index = 0;
  for (const passage of passages) {
    for (const end = index + lengthOf(passage); index < end; index++) {
      let sum = 0;
      for (const voice of passage.voices) sum += voice[index % voice.length] ?? 0;
      mix[index] = Math.max(-0x8000, Math.min(0x7fff, sum));
    }
  }
  return mix;
}
