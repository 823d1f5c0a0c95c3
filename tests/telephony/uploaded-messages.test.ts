import { ffmpegConverter } from '@/server/audio/ffmpeg';
import { systemClock } from '@/server/clock';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { startAsteriskWorld } from '../scenarios/support/asterisk-world';
import { expectEnded, openOffice } from '../scenarios/support/office';
import { framesOf, fromWav, hasTone } from '../scenarios/support/tones';
import { startTestServer } from '../support/test-server';

/** Each sample is two seconds of 1,000 Hz. */
const secondsOfSample = (audio) => framesOf(audio).filter((frame) => hasTone(frame, 1000)).length / 50;

test('a caller hears an uploaded m4a, webm or misnamed MP3 as its preview sounds', async ({ onTestFinished }) => {
  const phones = await startAsteriskWorld({});
  const server = await startTestServer({ clock: systemClock, converter: ffmpegConverter, telephony: phones.telephony });
  onTestFinished(() => server.stop().finally(phones.close));
  const { admin, ...office } = await openOffice({ phones, server });

  for (const name of ['phone-stereo.m4a', 'browser.webm', 'mp3-named.wav']) {
    const { audioToken, audioUrl } = await admin.post('/messages/audio', await readFile(`tests/audio/samples/${name}`));
    const overflow = await office.message(undefined, { source: 'recording', audioToken, takesVoicemail: false });
    const { x } = await office.call(await office.number(await office.group([], { overflow })));
    await expectEnded(x);

    const preview = fromWav(Buffer.from(await (await fetch(audioUrl)).arrayBuffer()));
    expect(secondsOfSample(preview), name).toBeCloseTo(2, 0);
    expect(secondsOfSample(x.audio()), name).toBeCloseTo(secondsOfSample(preview), 0);
  }
});
