import type { Language } from '@shared/language';
import { limits } from '@shared/limits';
import type { AudioConverter, Speech } from './audio-tools';
import { audioRefusals } from './refusals';
import { isSilent, wavSeconds } from './wav';

export type MessageSource = { text: string; language: Language } | { bytes: Buffer };

/** The audio exactly as callers will hear it. Throws a refusal that names what is wrong with the source. */
export async function prepareMessage(speech: Speech, converter: AudioConverter, source: MessageSource) {
  const spoken = 'text' in source;
  const original = spoken ? await speech.speak(source.text, source.language) : source.bytes;
  if (original.length === 0) throw audioRefusals.empty();

  const wav = await converter.toCallAudio(original);
  if (spoken && (!wav || isSilent(wav))) throw audioRefusals.nothingToSay();
  if (!wav) throw audioRefusals.broken();
  if (wavSeconds(wav) === 0) throw audioRefusals.empty();

  // Rounded, because an encoder pads a recording that was stopped right at the limit.
  const durationSec = Math.max(1, Math.round(wavSeconds(wav)));
  if (durationSec > limits.messageSec) throw audioRefusals.tooLong();
  if (isSilent(wav)) throw audioRefusals.silent();
  return { wav, durationSec };
}
