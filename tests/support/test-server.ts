import { standInConverter } from '@/dev/audio/converter';
import { startMailbox } from '@/dev/mailbox';
import { createPhoneNetwork } from '@/dev/phone-network/phone-network';
import { createPushSink } from '@/dev/push-sink';
import { createLogger } from '@/server/logger';
import { smtpMailer } from '@/server/mail/mailer';
import { startServer, type Adapters } from '@/server/start-server';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { hummedSpeech } from './hummed-speech';
import { createTestClock } from './test-clock';
import { createTestDatabase } from './test-database';

/** The real server on a database of its own. Whatever `overrides` leaves out is a stand-in. */
export async function startTestServer(overrides: Partial<Adapters> = {}, settingOverrides = {}) {
  const clock = (overrides.clock ?? createTestClock()) as ReturnType<typeof createTestClock>;
  const [database, mailbox, audioDir] = await Promise.all([
    createTestDatabase(),
    startMailbox(),
    mkdtemp(join(tmpdir(), 'luuri-audio-')),
  ]);
  const network = createPhoneNetwork(clock);
  const push = createPushSink();
  const adapters: Adapters = {
    clock,
    log: createLogger(process.env.LOG_LEVEL ?? 'error'),
    mailer: smtpMailer(mailbox.smtpUrl, 'Luuri <luuri@example.com>'),
    push,
    speech: hummedSpeech,
    converter: standInConverter,
    telephony: network.telephony,
    webApp: (_request, _response, next) => next(),
    ...overrides,
  };
  const authSecret = randomBytes(32).toString('hex');
  const settings = { databaseUrl: database.url, host: '127.0.0.1', port: 0, authSecret, audioDir, ...settingOverrides };
  let running = await startServer(settings, adapters);
  const { url } = running;

  return {
    url,
    settings,
    adapters,
    clock,
    network,
    mailbox,
    push,
    get services() {
      return running.services;
    },
    get db() {
      return running.services.db;
    },
    /** Stops the server, lets `meanwhile` happen, and starts a new one at the same address. */
    async restart(meanwhile: () => unknown = () => {}) {
      await running.stop();
      await meanwhile();
      running = await startServer({ ...settings, port: Number(new URL(url).port) }, adapters);
    },
    async stop() {
      await running.stop();
      await Promise.all([mailbox.close(), database.drop(), rm(audioDir, { recursive: true, force: true })]);
    },
  };
}
