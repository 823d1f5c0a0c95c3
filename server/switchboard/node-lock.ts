import { nodeLocks } from '@/drizzle/schema';
import { ne, sql, type SQLWrapper } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { setTimeout as wait } from 'node:timers/promises';
import { Client } from 'pg';
import { connectionOptions } from '../database/database';
import type { Basics } from './parts';

/** Sets these advisory locks apart from any others in the database. */
const lockClass = 5060;
const retryMs = 200;
const heartbeatMs = 2000;
/** PostgreSQL takes the lock from a server that has been frozen or cut off for this long. */
const silenceMs = 10_000;
/** After a database outage, the server that had the lock has the events of that time, so a standby lets it go first. */
const giveWayMs = 2000;

export const isUncontrolled = (node: SQLWrapper) =>
  sql<boolean>`pg_try_advisory_xact_lock_shared(${lockClass}, hashtext(${node}))`;

interface LockHolder {
  gained(): Promise<void>;
  /** The connection broke. When the database is back, `lost` follows if another process has had the lock since. */
  interrupted(): void;
  lost(): Promise<void>;
}

/** Resolves to whether the lock has changed hands. */
async function signAsHolder(client: Client, node: string, holder: string) {
  const { rowCount } = await drizzle(client)
    .insert(nodeLocks)
    .values({ node, holder })
    .onConflictDoUpdate({ target: nodeLocks.node, set: { holder }, setWhere: ne(nodeLocks.holder, holder) });
  return rowCount === 1;
}

/** Seeks the right to control a phone system, and keeps it. Resolves after the first try, to a way to give it up. */
export function seekNodeLock(databaseUrl: string, { telephony, processId, log }: Basics, holder: LockHolder) {
  const { node } = telephony;
  const released = new AbortController();
  let isHolder = false;

  async function session(delayMs: number, tried: () => void) {
    const client = new Client({ ...connectionOptions(databaseUrl), query_timeout: silenceMs / 2 });
    const over = new AbortController();
    const pause = (ms: number) => wait(ms, undefined, { signal: over.signal });
    released.signal.addEventListener('abort', () => over.abort(), { signal: over.signal });
    client.on('error', () => over.abort());
    const tryLock = async () =>
      (await client.query('select where pg_try_advisory_lock($1, hashtext($2))', [lockClass, node])).rowCount === 1;
    try {
      await client.connect();
      await client.query(`set idle_session_timeout = ${silenceMs}`);
      for (await pause(delayMs); !(await tryLock()); await pause(retryMs)) {
        if (isHolder) await holder.lost();
        isHolder = false;
        tried();
      }
      // A standby that came and went has moved the calls on, so what this process remembers of them is stale.
      if ((await signAsHolder(client, node, processId)) && isHolder) await holder.lost();
      over.signal.throwIfAborted();
      isHolder = true;
      holder
        .gained()
        .catch((error: unknown) => released.signal.aborted || log.error({ err: error }, 'calls not taken over'))
        .finally(tried);
      for (;;) await pause(heartbeatMs).then(() => client.query(''));
    } catch {
      if (isHolder && !released.signal.aborted) holder.interrupted();
      tried();
    } finally {
      over.abort();
      await client.end();
    }
  }

  return new Promise<() => Promise<void>>((resolve) => {
    const tried = () =>
      resolve(() => {
        released.abort();
        return seeking;
      });
    const seeking = (async () => {
      for (let delayMs = 0; !released.signal.aborted; delayMs = isHolder ? 0 : giveWayMs) {
        await session(delayMs, tried);
        await wait(retryMs, undefined, { signal: released.signal }).catch(() => {});
      }
    })();
  });
}
