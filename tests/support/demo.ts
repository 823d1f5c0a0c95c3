import { standInConverter } from '@/dev/audio/converter';
import { standInSpeech } from '@/dev/audio/speech';
import { startDemo } from '@/dev/start-demo';
import { createLogger } from '@/server/logger';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestDatabase } from './test-database';

/** What `npm run dev` starts on a machine with no espeak-ng or ffmpeg, on a database of its own. */
export async function startTestDemo({ speech = standInSpeech, webApp = (_request, _response, next) => next() } = {}) {
  const database = await createTestDatabase();
  const audioDir = await mkdtemp(join(tmpdir(), 'luuri-demo-'));
  const demo = await startDemo(
    { databaseUrl: database.url, host: '127.0.0.1', port: 0, authSecret: randomUUID(), audioDir },
    { log: createLogger('error'), speech, converter: standInConverter, webApp },
  );
  return {
    ...demo,
    async stop() {
      await demo.stop();
      await Promise.all([database.drop(), rm(audioDir, { recursive: true })]);
    },
  };
}
