import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client, Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: Pool };
/** The database or a transaction in it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

const naming = { casing: 'snake_case' } as const;

export const queriesOn = (client: PoolClient): Queries => drizzle(client, naming);

/** For a transaction whose readings must agree with each other. */
export const oneSnapshot = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

/** How long a database may stay silent before it counts as down. */
export const databasePatienceMs = 5000;

export const connectionOptions = (url: string) => ({
  connectionString: url,
  connectionTimeoutMillis: databasePatienceMs,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  application_name: 'luuri',
});

/** No query here is long enough to gain from being compiled, and none may take several cores away from calls. */
const commonPlanning = 'set jit = off; set max_parallel_workers_per_gather = 0';

interface Tuning {
  /** More `set` statements for each connection. */
  planning?: string;
  queryTimeoutMs?: number;
}

export function openDatabase(
  url: string,
  log: Logger,
  connections = 10,
  { planning = '', queryTimeoutMs }: Tuning = {},
): Database {
  const pool = new Pool({
    ...connectionOptions(url),
    max: connections,
    idleTimeoutMillis: 0,
    query_timeout: queryTimeoutMs,
    onConnect: (client) => client.query(`${commonPlanning}; ${planning}`),
  });
  pool.on('error', (error) => log.warn({ err: error }, 'database connection lost'));
  // A connection that breaks while lent out fails its next query. Without a listener it would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  const db = drizzle(pool, naming);
  // On a pool, Drizzle never gives back a connection whose BEGIN failed, so each outage would shrink the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    return queriesOn(client)
      .transaction(work, config)
      .finally(() => client.release());
  };
  return db;
}

export async function migrateDatabase(url: string): Promise<void> {
  const client = new Client(connectionOptions(url));
  await client.connect();
  try {
    const encoding = (await client.query('show server_encoding')).rows[0].server_encoding;
    if (encoding !== 'UTF8') {
      throw new Error(
        `The database at DATABASE_URL is in ${encoding}. Make it anew with: createdb --encoding UTF8 --template template0`,
      );
    }
    // Servers that start together take turns. The lock goes with the connection.
    await client.query("select pg_advisory_lock(hashtext('luuri migrations'))");
    await migrate(drizzle(client), { migrationsFolder: 'drizzle/migrations' });
  } finally {
    await client.end();
  }
}
