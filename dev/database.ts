import 'dotenv/config';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const user = userInfo().username;

/** A freshly installed PostgreSQL knows the system's user by its socket, but wants a password over TCP. */
function localServer() {
  const socketFolder = ['/var/run/postgresql', '/tmp'].find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  return `postgres://${encodeURIComponent(user)}@localhost/postgres${socketFolder ? `?host=${socketFolder}` : ''}`;
}

const serverUrl = () => process.env.DATABASE_URL || localServer();

const giveAddress = 'give its address:\n  export DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/postgres';

function advice({ code, message }: NodeJS.ErrnoException, role = user) {
  if (code === '42501') {
    return `The role "${role}" may not create databases. Allow it:\n  sudo -u postgres psql -c 'alter role "${role}" createdb'`;
  }
  if (code === '28000') {
    return `PostgreSQL does not let "${role}" in (${message}). Create the role:\n  sudo -u postgres createuser --createdb ${role}\nor, to use another role, ${giveAddress}`;
  }
  if (code === '28P01' || message.includes('password')) {
    return `PostgreSQL wants the right password for "${role}". With the password in it, ${giveAddress}`;
  }
  if (code === '3D000') return `PostgreSQL says: ${message}. Name one that does, and ${giveAddress}`;
  return `No PostgreSQL answers (${message || code}). Start it:\n  sudo systemctl start postgresql\nor, if it runs elsewhere, ${giveAddress}`;
}

async function onServer<Result>(work: (client: Client) => Promise<Result>): Promise<Result> {
  const client = new Client({ connectionString: serverUrl(), connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    throw new Error(advice(error as NodeJS.ErrnoException, client.user));
  } finally {
    await client.end();
  }
}

/** Makes the named database if it is missing. The one that DATABASE_URL names is left alone. */
export function ensureDatabase(name: string): Promise<{ url: string; created: boolean }> {
  return onServer(async (client) => {
    const created = (await client.query('select from pg_database where datname = $1', [name])).rowCount === 0;
    if (created) await client.query(`create database ${escapeIdentifier(name)} encoding 'UTF8' template template0`);
    return { url: Object.assign(new URL(serverUrl()), { pathname: name }).href, created };
  });
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer((client) => client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`));
}
