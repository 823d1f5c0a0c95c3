import { standInConverter } from '@/dev/audio/converter';
import { standInSpeech } from '@/dev/audio/speech';
import { assetPath } from '@/server/audio/assets';
import { decodeWav, encodeWav, isSilent } from '@/server/audio/wav';
import { prompts } from '@/server/call-flow/prompts';
import { languages } from '@shared/language';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import { describe, expect, test, vi } from 'vitest';
import { tone } from '../scenarios/support/tones';
import { startAudio } from './audio-server';
import { testMessagePreparation } from './message-cases';

const wav = encodeWav(tone(500, 1));
const start = (speech = standInSpeech) => startAudio(speech, standInConverter);
const bodyOf = async (response) => Buffer.from(await response.arrayBuffer());

describe('preparing a message with the stand-ins', () => testMessagePreparation(standInSpeech, standInConverter));

describe('the file store', () => {
  test("keeps a file in its organisation's folder until it is removed", async () => {
    const { audio, audioDir } = await start();
    const file = await audio.files.save('org', wav);
    expect(await readdir(audioDir, { recursive: true })).toEqual(['org', file]);
    expect(await audio.files.exists(file)).toBe(true);
    await audio.files.remove(file);
    await audio.files.remove(file);
    expect(await audio.files.exists(file)).toBe(false);
  });

  test('leaves nothing behind when a save fails', async () => {
    const { audio, audioDir } = await start();
    await mkdir(`${audioDir}/org/taken.wav`, { recursive: true });
    await expect(audio.files.save('org', wav, 'wav', 'taken')).rejects.toThrow();
    expect(await readdir(`${audioDir}/org`)).toEqual(['taken.wav']);
  });

  test.each(['../other.wav', 'org/../../other.wav', '/other.wav', ''])('has no path for %j', async (file) => {
    const { audio } = await start();
    expect(() => audio.files.path(file)).toThrow('outside the audio directory');
  });
});

describe('links', () => {
  test('a preview serves the file whole or by range, and expires', async () => {
    const { audio, clock } = await start();
    const url = audio.previewUrl({ kind: 'file', file: await audio.files.save('org', wav) });
    expect((await bodyOf(await fetch(url))).equals(wav)).toBe(true);

    const part = await fetch(url, { headers: { range: 'bytes=100-199' } });
    expect([part.status, await bodyOf(part)]).toEqual([206, wav.subarray(100, 200)]);
    expect((await fetch(url, { headers: { range: 'bytes=999999-' } })).status).toBe(416);

    clock.advance(61 * 60_000);
    expect((await fetch(url)).status).toBe(404);
  });

  test('a token passes only unchanged and for its own purpose', async () => {
    const { audio } = await start();
    const recordings = audio.signer('recording', 60);
    const [token, other] = [recordings.sign({ callId: 'a' }), recordings.sign({ callId: 'b' })];
    expect(recordings.verify(token)).toEqual({ callId: 'a' });
    expect(audio.signer('message', 60).verify(token)).toBeNull();
    for (const changed of ['', 'ä'.repeat(30), token.slice(0, -1), token.slice(0, 22) + other.slice(22)]) {
      expect(recordings.verify(changed)).toBeNull();
    }
    const asLasting = audio.previewUrl({ kind: 'tone' }).replace('/previews/', '/sounds/');
    expect((await fetch(asLasting)).status).toBe(404);
  });

  test("a sound's address for the phone system never changes, and may be cached", async () => {
    const { audio, clock } = await start();
    const url = audio.soundUrl({ kind: 'prompt', name: 'voicemail', language: 'fi' });
    clock.advance(400 * 24 * 3_600_000);
    expect(audio.soundUrl({ language: 'fi', name: 'voicemail', kind: 'prompt' })).toBe(url);
    expect(url).toMatch(/\.wav$/);
    expect((await fetch(url)).headers.get('cache-control')).toMatch(/^max-age=\d+$/);
  });

  test('a missing file is a 404 that is not cached', async () => {
    const { audio } = await start();
    const response = await fetch(audio.soundUrl({ kind: 'file', file: 'org/gone.wav' }));
    expect([response.status, response.headers.get('cache-control')]).toEqual([404, null]);
  });

  test('speech is made once for callers who ask together, and again after a failure', async () => {
    const speak = vi.fn().mockResolvedValueOnce(Buffer.alloc(0)).mockResolvedValue(wav);
    const { audio } = await start({ speak });
    const url = audio.soundUrl({ kind: 'speech', text: 'Takaisin kello 12/13?', language: 'fi' });
    expect((await fetch(url)).ok).toBe(false);
    const answers = await Promise.all([fetch(url), fetch(url), fetch(url)]);
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(speak.mock.calls).toEqual(Array(2).fill(['Takaisin kello 12/13?', 'fi']));
  });
});

describe('the shipped sounds', () => {
  test('every prompt exists in every language as audible call audio', async () => {
    const sounds = languages.flatMap((language) =>
      Object.keys(prompts).map((name) => ({ kind: 'prompt', name, language })),
    );
    for (const path of [...sounds, { kind: 'tone' }].map(assetPath).concat('assets/music/hold.wav')) {
      const asset = await readFile(path);
      expect([decodeWav(asset).sampleRate, isSilent(asset)], path).toEqual([8000, false]);
    }
  });

  test('the hold music loops with no click and no gap', async () => {
    const { samples } = decodeWav(await readFile('assets/music/hold.wav'));
    const ending = samples.slice(-400);
    const largestStep = Math.max(...ending.slice(1).map((sample, index) => Math.abs(sample - ending[index])));
    expect(Math.abs(samples[0] - samples.at(-1))).toBeLessThanOrEqual(largestStep);
    expect(isSilent(encodeWav(ending))).toBe(false);
  });
});
