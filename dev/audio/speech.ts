import type { Language } from '@shared/language';
import { LRUCache } from 'lru-cache';
import type { Speech } from '../../server/audio/audio-tools';
import { voiceArguments, withoutSpeechCommands } from '../../server/audio/espeak';

/** Each run loads the whole engine, and tests say the same few sentences again and again. */
const spoken = new LRUCache<string, Buffer, { text: string; language: Language }>({
  max: 500,
  async fetchMethod(_key, _stale, { context: { text, language } }) {
    const { default: runEspeak } = await import('espeak-ng');
    const run = await runEspeak({
      arguments: [...voiceArguments(language), '-w', 'speech.wav', '--', withoutSpeechCommands(text)],
    });
    return Buffer.from(run.FS.readFile('speech.wav'));
  },
});

/** espeak-ng as WebAssembly, for machines that do not have the program. */
export const standInSpeech: Speech = {
  speak: (text, language) => spoken.forceFetch(`${language} ${text}`, { context: { text, language } }),
};
