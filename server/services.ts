import type { Logger } from 'pino';
import type { Audio } from './audio/audio';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { Bus } from './events/bus';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './push/push-sender';
import type { Switchboard } from './switchboard/switchboard';
import type { Telephony } from './switchboard/telephony';

export interface ServerSettings {
  databaseUrl: string;
  host: string;
  /** 0 takes any free port. */
  port: number;
  /** Without a closing slash. Where the server listens, unless given. */
  publicUrl?: string;
  authSecret: string;
  audioDir: string;
  /** Proxies whose X-Forwarded-For is believed, in Express's notation. Loopback, unless given. */
  trustedProxies?: string;
}

/** What a feature's routes and jobs are given. */
export interface Services {
  settings: ServerSettings & { publicUrl: string };
  db: Database;
  bus: Bus;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  push: PushSender;
  audio: Audio;
  telephony: Telephony;
  switchboard: Switchboard;
}
