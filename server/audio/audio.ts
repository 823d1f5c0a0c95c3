import { Router, type RequestHandler } from 'express';
import { LRUCache } from 'lru-cache';
import type { Sound } from '../call-flow/lines';
import type { Clock } from '../clock';
import { assetPath } from './assets';
import type { AudioConverter, Speech } from './audio-tools';
import { createFileStore } from './file-store';
import { prepareMessage, type MessageSource } from './prepare-message';
import { audioRefusals } from './refusals';
import { sendAudioFile } from './send-audio';
import { createSigner, type Signer } from './signer';

interface AudioOptions {
  audioDir: string;
  authSecret: string;
  publicUrl: string;
  clock: Clock;
  speech: Speech;
  converter: AudioConverter;
}

const previewLifetimeSec = 60 * 60;
const phoneSystemCacheSec = 24 * 60 * 60;
const spokenCacheBytes = 32 * 1024 * 1024;

/** A saved call comes back from PostgreSQL with its keys in another order, and must still give the same address. */
const withSortedKeys = (sound: Sound) => Object.fromEntries(Object.entries(sound).sort()) as Sound;

export function createAudio({ audioDir, authSecret, publicUrl, clock, speech, converter }: AudioOptions) {
  const files = createFileStore(audioDir);
  const previews = createSigner<Sound>(authSecret, clock, 'preview', previewLifetimeSec);
  const sounds = createSigner<Sound>(authSecret, clock, 'sound', null);
  const base = `${publicUrl.replace(/\/$/, '')}/audio`;

  const spoken = new LRUCache<string, Buffer, MessageSource>({
    maxSize: spokenCacheBytes,
    sizeCalculation: (wav) => wav.length,
    fetchMethod: async (_key, _stale, { context }) => (await prepareMessage(speech, converter, context)).wav,
  });

  const serve =
    (signer: Signer<Sound>, cacheControl: string): RequestHandler<{ token: string }> =>
    async (request, response) => {
      const sound = signer.verify(request.params.token);
      if (!sound) throw audioRefusals.gone();
      if (sound.kind === 'speech') {
        const wav = await spoken.forceFetch(`${sound.language} ${sound.text}`, { context: sound });
        response.type('wav').set('Cache-Control', cacheControl).send(wav);
      } else {
        await sendAudioFile(response, sound.kind === 'file' ? files.path(sound.file) : assetPath(sound), cacheControl);
      }
    };

  return {
    files,
    prepareMessage: (source: MessageSource) => prepareMessage(speech, converter, source),
    toPlayable: (wav: Buffer) => converter.toPlayable(wav),
    /** Short-lived tokens for a feature's own links. One made for another purpose never passes. */
    signer: <Claims>(purpose: string, lifetimeSec: number) =>
      createSigner<Claims>(authSecret, clock, `feature ${purpose}`, lifetimeSec),
    /** A short-lived link for the app's player. */
    previewUrl: (sound: Sound) => `${base}/previews/${previews.sign(sound)}.wav`,
    /** The phone system's address for a sound. It never changes, so that Asterisk fetches each sound once. */
    soundUrl: (sound: Sound) => `${base}/sounds/${sounds.sign(withSortedKeys(sound))}.wav`,
    /** Mounted at the root and ahead of the sign-in check: a player sends no headers, so the link is the permission. */
    router: Router()
      .get('/audio/previews/:token.wav', serve(previews, `private, max-age=${previewLifetimeSec}`))
      .get('/audio/sounds/:token.wav', serve(sounds, `max-age=${phoneSystemCacheSec}`)),
  };
}

export type Audio = ReturnType<typeof createAudio>;
