import { languages } from '@shared/language';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { assetPath } from '../server/audio/assets';
import { espeakSpeech } from '../server/audio/espeak';
import { ffmpegConverter } from '../server/audio/ffmpeg';
import { prepareMessage } from '../server/audio/prepare-message';
import { missingPrograms } from '../server/audio/programs';
import { prompts, type PromptName } from '../server/call-flow/prompts';
import { holdMusic, ringtone, voicemailTone } from './audio/tunes';

async function speakPrompts() {
  const names = Object.keys(prompts) as PromptName[];
  return Promise.all(
    languages.flatMap((language) =>
      names.map(async (name) => {
        const { wav } = await prepareMessage(espeakSpeech, ffmpegConverter, {
          text: prompts[name][language],
          language,
        });
        return [assetPath({ kind: 'prompt', name, language }), wav] as const;
      }),
    ),
  );
}

async function makeAudio() {
  const missing = await missingPrograms();
  if (missing.length > 0) throw new Error(`Install ${missing.join(' and ')} to make the audio assets.`);

  const assets = new Map([
    ...(await speakPrompts()),
    [assetPath({ kind: 'tone' }), voicemailTone()],
    [resolve('assets/music/hold.wav'), holdMusic()],
    [resolve('assets/sounds/ring.wav'), ringtone()],
  ]);
  for (const [path, wav] of assets) {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, wav);
  }
  for (const file of await readdir('assets/prompts', { recursive: true })) {
    const path = resolve('assets/prompts', file);
    if (path.endsWith('.wav') && !assets.has(path)) await rm(path);
  }
  console.log(`Wrote ${assets.size} files into assets/.`);
}

makeAudio().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
