import type { RequestHandler } from 'express';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createAudio } from './audio/audio';
import type { AudioConverter, Speech } from './audio/audio-tools';
import { createGate } from './auth/gate';
import type { Clock } from './clock';
import { createApp } from './create-app';
import { migrateDatabase, openDatabase } from './database/database';
import { openBus } from './events/bus';
import { serveEvents } from './socket/event-socket';
import { featureJobs } from './features';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './push/push-sender';
import type { ServerSettings, Services } from './services';
import { createSwitchboard } from './switchboard/switchboard';
import type { TelephonyFactory } from './switchboard/telephony';
import { within } from './within';

/** Everything outside the server and PostgreSQL. An entry point chooses them. */
export interface Adapters {
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  push: PushSender;
  speech: Speech;
  converter: AudioConverter;
  telephony: TelephonyFactory;
  /** Gets every request that is not for the API. */
  webApp: RequestHandler;
}

export interface RunningServer {
  /** Where it listens. */
  url: string;
  httpServer: Server;
  services: Services;
  /** Lets requests finish and leaves conversations up, for the next server to take over. */
  stop(): Promise<void>;
}

const drainMs = 5000;
/** Short of the ten seconds after which service managers kill. Whatever is unfinished, the next server takes up. */
const stopMs = 8000;

async function drain(httpServer: Server) {
  // A connection that goes idle after close() would otherwise stay for its whole keep-alive time.
  const sweep = setInterval(() => httpServer.closeIdleConnections(), 20);
  const limit = setTimeout(() => httpServer.closeAllConnections(), drainMs);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(sweep);
  clearTimeout(limit);
}

export async function startServer(given: ServerSettings, adapters: Adapters): Promise<RunningServer> {
  const { clock, log, mailer, push, speech, converter } = adapters;
  await migrateDatabase(given.databaseUrl);
  const db = openDatabase(given.databaseUrl, log);
  const bus = await openBus(given.databaseUrl, log);

  // Longer than a proxy's usual 60 s, so that the proxy never reuses a connection that is closing.
  const httpServer = createServer({ keepAliveTimeout: 75_000 }).listen(given.port, given.host);
  await once(httpServer, 'listening');
  const url = `http://${given.host}:${(httpServer.address() as AddressInfo).port}`;
  const settings = { ...given, publicUrl: given.publicUrl ?? url };

  const audio = createAudio({ ...settings, clock, speech, converter });
  const telephony = adapters.telephony(audio.soundUrl);
  const switchboard = createSwitchboard(settings.databaseUrl, { bus, clock, log, telephony });
  const services: Services = { settings, db, bus, clock, log, mailer, push, audio, telephony, switchboard };

  const gate = createGate(services);
  httpServer.on('request', createApp(services, gate, adapters.webApp));
  const stopEvents = serveEvents(httpServer, gate, services);
  const jobs = featureJobs.map((start) => start(services));
  await switchboard.seekControl();

  async function stop() {
    await switchboard.releaseControl();
    stopEvents();
    await drain(httpServer);
    await Promise.all(jobs.map((stop) => stop()));
    await switchboard.close();
    await bus.close();
    await db.$client.end();
  }

  return {
    url,
    httpServer,
    services,
    stop: () => within(stopMs, stop(), () => log.warn('stopped with work unfinished')),
  };
}
