import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { dropDatabase, ensureDatabase } from './database';

/** What `npm run dev` keeps between runs. The database and the audio files belong together, so both go or both stay. */
export async function openDevData({ reset }: { reset: boolean }) {
  const folder = resolve('.data/dev');
  const secretFile = join(folder, 'auth-secret');
  // Named after the folder, so that each checkout has its own.
  const database = `luuri_dev_${createHash('sha256').update(folder).digest('hex').slice(0, 8)}`;

  if (reset || !existsSync(secretFile)) await dropDatabase(database);
  const { url: databaseUrl, created } = await ensureDatabase(database);
  if (created) {
    await rm(folder, { recursive: true, force: true });
    await mkdir(folder, { recursive: true });
    await writeFile(secretFile, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return { databaseUrl, audioDir: join(folder, 'audio'), authSecret: await readFile(secretFile, 'utf8') };
}
