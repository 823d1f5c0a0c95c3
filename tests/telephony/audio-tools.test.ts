import { espeakSpeech } from '@/server/audio/espeak';
import { ffmpegConverter } from '@/server/audio/ffmpeg';
import { prepareMessage } from '@/server/audio/prepare-message';
import { missingPrograms, ProgramFailure, runProgram } from '@/server/audio/programs';
import { encodeWav, wavSeconds } from '@/server/audio/wav';
import { once } from 'node:events';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { testMessagePreparation } from '../audio/message-cases';
import { tone } from '../scenarios/support/tones';

describe('preparing a message with espeak-ng and ffmpeg', () => testMessagePreparation(espeakSpeech, ffmpegConverter));

async function ownFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'luuri-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

const lists = {
  playlist: (source) => `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${source}\n#EXT-X-ENDLIST\n`,
  'concat script': (source) => `ffconcat version 1.0\nfile '${source}'\n`,
};

describe.each(Object.entries(lists))('an uploaded %s', (_name, listing) => {
  test('cannot read another file', async () => {
    const other = join(await ownFolder(), 'other.mp3');
    await copyFile('tests/audio/samples/mp3-named.wav', other);
    expect(await ffmpegConverter.toCallAudio(Buffer.from(listing(`file:${other}`)))).toBeNull();
  });

  test('cannot open an address', async () => {
    const answer = vi.fn((_request, response) => response.end());
    const server = createServer(answer).listen(0, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const upload = Buffer.from(listing(`http://127.0.0.1:${server.address().port}/other.mp3`));
    expect(await ffmpegConverter.toCallAudio(upload)).toBeNull();
    expect(answer).not.toHaveBeenCalled();
  });
});

test('conversion of a small file that holds an hour stops just past five minutes', async () => {
  const args = ['-loglevel', 'error', '-f', 'lavfi', '-i', 'anullsrc=r=8000:cl=mono:d=3600', '-f', 'flac', 'pipe:1'];
  const hour = await runProgram('ffmpeg', args, { timeoutMs: 60_000 });
  expect(wavSeconds(await ffmpegConverter.toCallAudio(hour))).toBe(302);
});

test('a text within the limit that takes over five minutes to say is refused', async () => {
  const source = { text: '987654. '.repeat(250), language: 'fi' };
  await expect(prepareMessage(espeakSpeech, ffmpegConverter, source)).rejects.toMatchObject({ code: 'audio_too_long' });
});

test('a recording becomes a smaller m4a that starts playing before it is all fetched', async () => {
  const wav = encodeWav(tone(500, 10));
  const { data, extension } = await ffmpegConverter.toPlayable(wav);
  expect(extension).toBe('m4a');
  expect(data.length).toBeLessThan(wav.length / 3);
  expect(data.indexOf('moov')).toBeLessThan(data.indexOf('mdat'));
  expect(wavSeconds(await ffmpegConverter.toCallAudio(data))).toBeCloseTo(10, 0);
});

test('a program that outlasts its time is stopped', async () => {
  const args = ['-loglevel', 'error', '-re', '-f', 'lavfi', '-i', 'anullsrc=d=60', '-f', 'null', '-'];
  await expect(runProgram('ffmpeg', args, { timeoutMs: 200 })).rejects.toBeInstanceOf(ProgramFailure);
});

test('a missing program is named, and is not blamed on the upload', async () => {
  expect(await missingPrograms()).toEqual([]);
  vi.stubEnv('PATH', await ownFolder());
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(await missingPrograms()).toEqual(['ffmpeg', 'espeak-ng']);
  await expect(ffmpegConverter.toCallAudio(encodeWav(tone(500, 1)))).rejects.toThrow('ENOENT');
});
