import type { Language, Wording } from '@shared/language';
import { readFile } from 'node:fs/promises';
import { assetPath } from '../audio/assets';
import { wavSeconds } from '../audio/wav';
import { prompts } from '../call-flow/prompts';

export const standardVoicemailName: Wording = { en: 'Voicemail', fi: 'Vastaaja', sv: 'Röstbrevlåda' };

export async function standardVoicemail(language: Language) {
  const wav = await readFile(assetPath({ kind: 'prompt', name: 'voicemail', language }));
  return {
    name: standardVoicemailName[language],
    text: prompts.voicemail[language],
    language,
    durationSec: Math.ceil(wavSeconds(wav)),
  };
}
