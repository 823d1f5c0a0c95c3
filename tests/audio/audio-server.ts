import { createAudio } from '@/server/audio/audio';
import { answerErrors } from '@/server/http/answer-errors';
import { createLogger } from '@/server/logger';
import express from 'express';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createTestClock } from '../support/test-clock';

/** The audio module alone, served on loopback until the test ends. */
export async function startAudio(speech, converter) {
  const clock = createTestClock();
  // Named like `.data`, whose files a web server hides by default.
  const audioDir = await mkdtemp(join(tmpdir(), '.luuri-test-'));
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const publicUrl = `http://127.0.0.1:${server.address().port}`;
  const audio = createAudio({ audioDir, authSecret: 'a secret for tests', publicUrl, clock, speech, converter });
  app.use(audio.router).use(answerErrors(createLogger('error')));
  onTestFinished(async () => {
    server.close().closeAllConnections();
    await rm(audioDir, { recursive: true, force: true });
  });
  return { audio, audioDir, clock };
}
