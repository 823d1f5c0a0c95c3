import { startMailbox } from '@/dev/mailbox';
import { buildServer } from '@/scripts/build-server';
import { systemClock } from '@/server/clock';
import { openDatabase } from '@/server/database/database';
import { createLogger } from '@/server/logger';
import { createTestDatabase } from '@/tests/support/test-database';
import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { reservePort } from './ports';
import { startProgram } from './program';

/** The production build with what its processes share. `createFirm` takes any server that it starts. */
export async function deploy(createDatabase = createTestDatabase) {
  // Within the project, where the bundle finds its packages.
  await mkdir('.data', { recursive: true });
  const folder = await mkdtemp('.data/deployment-');
  const bundle = join(folder, 'server.mjs');
  const [database, mailbox] = await Promise.all([createDatabase(), startMailbox(), buildServer(bundle)]);
  const db = openDatabase(database.url, createLogger('silent'), 2);
  const authSecret = randomBytes(32).toString('hex');
  const programs: ReturnType<typeof startProgram>[] = [];

  async function startServer(settings: Record<string, string>) {
    const port = await reservePort();
    const url = `http://127.0.0.1:${port}`;
    const env = {
      PATH: process.env.PATH,
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      AUTH_SECRET: authSecret,
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'Luuri <luuri@example.com>',
      AUDIO_DIR: join(folder, 'audio'),
      ...settings,
    };
    const isHealthy = () =>
      fetch(`${url}/health`).then(
        ({ ok }) => ok,
        () => false,
      );
    let program: (typeof programs)[number];

    async function start() {
      programs.push((program = startProgram(process.execPath, [bundle], { env })));
      await program.untilReady(isHealthy);
    }
    await start();

    return {
      url,
      db,
      clock: systemClock,
      settings: { authSecret },
      /** Starts it again at the same address. */
      start,
      pid: () => program.pid,
      kill: () => program.kill(),
      signal: (name: NodeJS.Signals) => program.signal(name),
      exited: () => program.exited,
      output: () => program.output(),
    };
  }

  return {
    databaseUrl: database.url,
    folder,
    mailbox,
    startServer,
    async close() {
      await Promise.all([...programs.map((program) => program.kill()), db.$client.end(), mailbox.close()]);
      await Promise.all([database.drop(), rm(folder, { recursive: true, force: true })]);
    },
  };
}
