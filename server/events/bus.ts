import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import type { Logger } from 'pino';
import { connectionOptions, type Queries } from '../database/database';
import { shareRuns } from '../share-runs';

/** A kind of message between server processes. */
export interface Topic<Message> {
  name: string;
  /** Only carries the type. */
  message?: Message;
}

export const busChannel = 'luuri';
/** A notification holds under 8,000 bytes. */
const partLength = 7900;
const reconnectMs = 500;
const probeMs = 10_000;

/** What to pass to `pg_notify`, in order and in one transaction. The id keeps PostgreSQL from merging equal ones. */
export function notificationPayloads<Message>(topic: Topic<Message>, message: Message): string[] {
  const id = randomUUID();
  const encoded = Buffer.from(JSON.stringify([topic.name, message])).toString('base64');
  const count = Math.ceil(encoded.length / partLength);
  return Array.from(
    { length: count },
    (_, part) => `${id} ${count - part - 1} ${encoded.slice(part * partLength, (part + 1) * partLength)}`,
  );
}

/** Inside a transaction, the message goes out when it commits. Every process gets it, the sender too. */
export async function send<Message>(db: Queries, topic: Topic<Message>, message: Message): Promise<void> {
  const payloads = sql.param(notificationPayloads(topic, message));
  await db.execute(sql`select pg_notify(${busChannel}, payload) from unnest(${payloads}::text[]) as payload`);
}

/** Heard when the link to PostgreSQL is back. Messages sent while it was down are lost. */
export const afterGap: Topic<void> = { name: 'after_gap' };

export interface Bus {
  listen<Message>(topic: Topic<Message>, handle: (message: Message) => unknown): () => void;
  /** Resolves once every message committed before now has been handed out. Rejects while the link is down. */
  caughtUp(): Promise<unknown>;
  close(): Promise<void>;
}

export async function openBus(databaseUrl: string, log: Logger): Promise<Bus> {
  const handlers = new Map<string, Set<(message: never) => unknown>>();
  let client: Client;
  let reconnect: NodeJS.Timeout | undefined;
  let closed = false;

  // PostgreSQL sends waiting notifications before it answers a query.
  const caughtUp = shareRuns(() => client.query(''));

  function deliver(topic: string, message: unknown) {
    if (closed) return;
    handlers.get(topic)?.forEach(async (handle) => {
      try {
        await handle(message as never);
      } catch (error) {
        log.error({ err: error, topic }, 'message handler failed');
      }
    });
  }

  async function connect() {
    // One transaction's notifications arrive together and in order.
    let received = '';
    const connection = new Client({ ...connectionOptions(databaseUrl), query_timeout: probeMs });
    connection.on('error', (error) => log.warn({ err: error }, 'event link lost'));
    connection.on('notification', ({ payload = '' }) => {
      const [, partsLeft, part] = payload.split(' ');
      received += part;
      if (partsLeft !== '0') return;
      const json = Buffer.from(received, 'base64').toString();
      received = '';
      deliver(...(JSON.parse(json) as [string, unknown]));
    });
    await connection.connect();
    await connection.query(`listen ${busChannel}`);
    if (closed) return connection.end();
    client = connection;

    // A connection that only listens would never notice that its server is gone.
    const probe = setInterval(() => caughtUp().catch(() => connection.end()), probeMs);
    connection.once('end', () => {
      clearInterval(probe);
      connectLater();
    });
  }

  function connectLater() {
    if (closed) return;
    reconnect = setTimeout(() => connect().then(() => deliver(afterGap.name, undefined), connectLater), reconnectMs);
  }

  await connect();
  return {
    listen({ name }, handle) {
      const forTopic = handlers.get(name) ?? new Set();
      handlers.set(name, forTopic.add(handle));
      return () => forTopic.delete(handle);
    },
    caughtUp,
    async close() {
      closed = true;
      clearTimeout(reconnect);
      await client.end();
    },
  };
}
