import { systemChromium } from '@/scripts/system-chromium';
import { ffmpegConverter } from '@/server/audio/ffmpeg';
import { systemClock } from '@/server/clock';
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { startAsteriskWorld } from '../scenarios/support/asterisk-world';
import { expectEnded, openOffice } from '../scenarios/support/office';
import { framesOf, fromWav, hasTone } from '../scenarios/support/tones';
import { startTestServer } from '../support/test-server';

const voiceHz = 1000;
const framesOfVoice = (audio) => framesOf(audio).filter((frame) => hasTone(frame, voiceHz)).length;

/** Runs in the page. The browser's own processing is off, since it would take a steady tone for noise. */
async function recordMicrophone() {
  const audio = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
  const recorder = new MediaRecorder(await navigator.mediaDevices.getUserMedia({ audio }), { mimeType: 'audio/webm' });
  const seconds = [];
  recorder.ondataavailable = ({ data }) => seconds.push(data) === 3 && recorder.stop();
  recorder.start(1000);
  await new Promise((resolve) => (recorder.onstop = resolve));
  return [...new Uint8Array(await new Blob(seconds).arrayBuffer())];
}

async function recordInChromium(pageUrl) {
  const folder = await mkdtemp(join(tmpdir(), 'luuri-microphone-'));
  const voice = join(folder, 'voice.wav');
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', `sine=frequency=${voiceHz}:duration=5`, voice]);
  const args = ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${voice}`];
  const browser = await chromium.launch(systemChromium(...args));
  try {
    const page = await browser.newPage({ permissions: ['microphone'] });
    await page.goto(pageUrl);
    return Buffer.from(await page.evaluate(recordMicrophone));
  } finally {
    await browser.close();
    await rm(folder, { recursive: true });
  }
}

test('a message recorded in Chromium is heard on a SIP call', async ({ onTestFinished }) => {
  const phones = await startAsteriskWorld({});
  const server = await startTestServer({ clock: systemClock, converter: ffmpegConverter, telephony: phones.telephony });
  onTestFinished(() => server.stop().finally(phones.close));
  const { admin, ...office } = await openOffice({ phones, server });

  const { audioToken, audioUrl } = await admin.post('/messages/audio', await recordInChromium(`${server.url}/health`));
  const overflow = await office.message(undefined, { source: 'recording', audioToken, takesVoicemail: false });
  const { x } = await office.call(await office.number(await office.group([], { overflow })));
  await expectEnded(x);

  const previewed = framesOfVoice(fromWav(Buffer.from(await (await fetch(audioUrl)).arrayBuffer())));
  expect(previewed).toBeGreaterThan(50);
  expect(framesOfVoice(x.audio())).toBeGreaterThan(previewed * 0.8);
});
