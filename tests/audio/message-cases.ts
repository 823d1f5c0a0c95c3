import { prepareMessage } from '@/server/audio/prepare-message';
import { decodeWav, encodeWav, wavSeconds } from '@/server/audio/wav';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { framesOf, hasTone, loudness, tone } from '../scenarios/support/tones';

const quieter = (samples, times) => samples.map((sample) => sample / times);

/** What holds for the real programs and for their stand-ins alike. Each sample is two seconds of 1,000 Hz. */
export function testMessagePreparation(speech, converter) {
  const prepare = (source) => prepareMessage(speech, converter, source);
  const sample = (name) => readFile(`tests/audio/samples/${name}`);

  test.each(['phone-stereo.m4a', 'browser.webm', 'mp3-named.wav'])('%s becomes call audio', async (name) => {
    const { wav, durationSec } = await prepare({ bytes: await sample(name) });
    const { sampleRate, samples } = decodeWav(wav);
    expect({ sampleRate, durationSec }).toEqual({ sampleRate: 8000, durationSec: 2 });
    expect(framesOf(samples).filter((frame) => hasTone(frame, 1000)).length).toBeGreaterThan(95);
  });

  test('a quiet recording and a loud one come out equally loud', async () => {
    const levelOf = async (samples) => loudness(decodeWav((await prepare({ bytes: encodeWav(samples) })).wav).samples);
    const [quiet, loud] = [await levelOf(quieter(tone(500, 3), 3)), await levelOf(quieter(tone(500, 3), 1 / 4))];
    expect(quiet / loud).toBeGreaterThan(0.85);
    expect(loud).toBeLessThan(0.8 * 0x7fff);
  });

  test.each([
    ['an empty file', 'audio_empty', async () => Buffer.alloc(0)],
    ['a text file', 'audio_broken', async () => Buffer.from('Tervetuloa\n'.repeat(100))],
    ['an m4a cut before its index', 'audio_broken', async () => (await sample('phone-stereo.m4a')).subarray(0, 3000)],
    ['silence', 'audio_silent', async () => encodeWav(new Int16Array(16_000))],
    ['the hum of an empty room', 'audio_silent', async () => encodeWav(quieter(tone(200, 2), 800))],
    ['301 seconds', 'audio_too_long', async () => encodeWav(tone(500, 301))],
  ])('%s is refused as %s', async (_name, code, bytes) => {
    await expect(prepare({ bytes: await bytes() })).rejects.toMatchObject({ status: 400, code });
  });

  test('exactly five minutes is accepted', async () => {
    expect((await prepare({ bytes: encodeWav(tone(500, 300)) })).durationSec).toBe(300);
  });

  test('each language is spoken in its own way', async () => {
    const spoken = await Promise.all(['en', 'fi', 'sv'].map((language) => prepare({ text: 'Hyvää 78', language })));
    expect(new Set(spoken.map(({ wav }) => wav.length)).size).toBe(3);
  });

  test.each(['--version', '-w out.wav', '<break time="60s"/>', '\u000180S fast \u00010A words'])(
    'the text %j is spoken and not obeyed',
    async (text) => {
      const seconds = wavSeconds((await prepare({ text, language: 'en' })).wav);
      expect(seconds).toBeGreaterThan(0.4);
      expect(seconds).toBeLessThan(6);
    },
  );

  test('double brackets are not phoneme markup', async () => {
    const say = (text) => speech.speak(text, 'en');
    expect((await say('[[hello]]')).length).toBe((await say('hello')).length);
  });

  test('text with no words is refused', async () => {
    await expect(prepare({ text: '[ ]', language: 'fi' })).rejects.toThrow('The text has no words to speak.');
  });
}
