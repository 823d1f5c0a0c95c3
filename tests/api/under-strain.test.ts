import { dropDatabase } from '@/dev/database';
import { members } from '@/drizzle/schema';
import { migrateDatabase, openDatabase } from '@/server/database/database';
import { createLogger } from '@/server/logger';
import { limits } from '@shared/limits';
import { eq, sql } from 'drizzle-orm';
import { request as httpRequest } from 'node:http';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createFirm } from '../support/firm';
import { startProxy } from '../support/proxy';
import { createTestDatabase } from '../support/test-database';
import { startTestServer } from '../support/test-server';

let database, proxy, server, direct;
beforeAll(async () => {
  database = await createTestDatabase();
  proxy = await startProxy(database.url);
  server = await startTestServer({}, { databaseUrl: proxy.url });
  direct = openDatabase(database.url, createLogger('error'));
});
afterAll(async () => {
  await Promise.all([server.stop(), direct.$client.end()]);
  proxy.close();
  await database.drop();
});

const waitingForLocks = async () =>
  (
    await direct.execute(
      sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    )
  ).rowCount;

test('a connection that breaks as its transaction begins does not use up the pool', async () => {
  const link = await startProxy(database.url);
  onTestFinished(link.close);
  const db = openDatabase(link.url, createLogger('error'), 1);
  link.cutAfter('begin');
  await expect(db.transaction(async () => 'lost')).rejects.toThrow();
  link.restore();
  expect(await db.transaction(async () => 'done')).toBe('done');
  await db.$client.end();
});

test.each([
  ['contacts', (orgId) => sql`select pg_advisory_xact_lock(hashtext('luuri contacts'), hashtext(${orgId}))`],
  ['groups', (orgId) => sql`select from organisations where id = ${orgId} for no key update`],
])('saves that queue for one firm’s %s leave the database to other firms', async (resource, lock) => {
  const [busy, other] = [await createFirm(server), await createFirm(server)];
  await other.admin.get('/me');
  let saves;
  await direct.transaction(async (tx) => {
    await tx.execute(lock(busy.orgId));
    saves = Array.from({ length: 30 }, (_, index) =>
      busy.admin.request('post', `/${resource}`, { name: `Number ${index}`, numbers: ['0401234567'] }),
    );
    await expect.poll(waitingForLocks).toBeGreaterThan(0);
    for (let round = 0; round < 10; round++) expect((await other.admin.request('get', '/me')).status).toBe(200);
  });
  expect((await Promise.all(saves)).map(({ status }) => status)).toEqual(Array(30).fill(201));
});

test.each(['a new timezone', 'a deleted display number'])(
  '%s does not deadlock with a call that is reserving the same members',
  async (cause) => {
    const { admin, agents, nextNumber } = await createFirm(server, { agents: 2 });
    const number = await admin.post('/numbers', {
      e164: nextNumber(),
      entryTargetType: 'member',
      entryTargetId: admin.id,
    });
    const [first, second] = agents.toSorted((a, b) => (a.id < b.id ? -1 : 1));
    const workingHours = [{ day: 1, open: '08:00', close: '16:00' }];
    for (const member of [second, first])
      await member.patch('/members/me', { workingHours, displayNumberId: number.id });

    let saving;
    await direct.transaction(async (tx) => {
      const lock = ({ id }) => tx.select().from(members).where(eq(members.id, id)).for('no key update');
      await lock(first);
      saving =
        cause === 'a new timezone'
          ? admin.request('patch', '/organisation', { timezone: 'Europe/Stockholm' })
          : admin.request('delete', `/numbers/${number.id}`);
      await expect.poll(waitingForLocks).toBe(1);
      await lock(second);
    });
    expect((await saving).status).toBeLessThan(300);
  },
);

test('an organisation’s uploads are held in memory only a few at a time', async () => {
  const { admin } = await createFirm(server, { agents: 0 });
  const headers = { Authorization: `Bearer ${await admin.accessToken()}` };
  const statuses = [];
  const unfinished = Array.from({ length: limits.uploadsPerOrganisation + 1 }, () =>
    httpRequest(`${server.url}/contacts/import`, { method: 'POST', headers }, ({ statusCode }) =>
      statuses.push(statusCode),
    ),
  );
  for (const request of unfinished) request.on('error', () => {}).write('Name,Phone\n');
  await expect.poll(() => statuses).toEqual([429]);
  for (const request of unfinished) request.destroy();
  const upload = () => admin.request('post', '/contacts/import', Buffer.from('Name,Phone\nAino,0401234567'));
  await expect.poll(upload).toMatchObject({ status: 200 });
});

test('a database made on a machine with no locale is refused, with the command that makes a right one', async () => {
  const url = new URL(database.url);
  const name = `${url.pathname.slice(1)}_ascii`;
  await direct.execute(sql.raw(`create database ${name} encoding 'SQL_ASCII' locale 'C' template template0`));
  onTestFinished(() => dropDatabase(name));
  url.pathname = name;
  await expect(migrateDatabase(url.href)).rejects.toThrow(/SQL_ASCII.*createdb --encoding UTF8/);
});

test('a database that has gone silent gives a 503, and does not keep the server from stopping', async () => {
  const own = await createTestDatabase();
  const link = await startProxy(own.url);
  onTestFinished(() => Promise.all([link.close(), own.drop()]));
  const stranded = await startTestServer({ log: createLogger('silent') }, { databaseUrl: link.url });
  const { admin } = await createFirm(stranded, { agents: 0 });
  const { refreshToken } = await admin.signIn();
  const requests = [
    ['get', '/groups'],
    ['post', '/auth/signin', { email: admin.email }],
    ['post', '/auth/signin', { email: admin.email, code: '123456' }],
    ['post', '/auth/refresh', { refreshToken }],
    ['post', '/auth/signout', { refreshToken }],
  ];
  await admin.get('/me');
  // Each is to find a connection that is already open, since opening one has a limit of its own.
  const connections = await Promise.all([...requests, ...requests].map(() => stranded.db.$client.connect()));
  for (const connection of connections) connection.release();
  link.freeze();
  const replies = await Promise.all(requests.map((request) => admin.request(...request)));
  expect(replies).toMatchObject(requests.map(() => ({ status: 503, body: { code: 'database_down' } })));
  await stranded.stop();
}, 60_000);
