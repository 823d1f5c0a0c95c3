import type { Language } from '@shared/language';
import pLimit from 'p-limit';
import { cutOffSec, type Speech } from './audio-tools';
import { runProgram } from './programs';
import { decodeWav, encodeWav } from './wav';

const voices: Record<Language, string> = { en: 'en-gb', fi: 'fi', sv: 'sv' };
const wordsPerMinute = '155';
const bytesPerSecond = 22_050 * 2;

export const voiceArguments = (language: Language) => ['-v', voices[language], '-s', wordsPerMinute, '-b', '1'];

/** espeak-ng reads `[[…]]` as phonemes and control characters as commands, and no option turns that off. */
export const withoutSpeechCommands = (text: string) => text.normalize().replace(/[[\]]|[^\P{Cc}\n]/gu, ' ');

const inTurn = pLimit(4);

export const espeakSpeech: Speech = {
  async speak(text, language) {
    const streamed = await inTurn(runProgram, 'espeak-ng', [...voiceArguments(language), '--stdin', '--stdout'], {
      input: `${withoutSpeechCommands(text)}\n`,
      timeoutMs: 20_000,
      outputBytes: cutOffSec * bytesPerSecond,
    });
    if (streamed.length === 0) return encodeWav(new Int16Array());
    // A streamed header has no true length.
    const { samples, sampleRate } = decodeWav(streamed);
    return encodeWav(samples, sampleRate);
  },
};
