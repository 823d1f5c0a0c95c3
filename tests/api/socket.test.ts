import { publish } from '@/server/events/topics';
import { limits } from '@shared/limits';
import { sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFirm } from '../support/firm';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const tell = (firm, text) => publish(server.db, firm.orgId, { type: 'call_backs', at: text });
const told = ({ events }) => events.filter((event) => event.type === 'call_backs').map((event) => event.at);

test('an event reaches its own organisation whole, at any size, and no other', async () => {
  const [ours, theirs] = [await createFirm(server), await createFirm(server)];
  const [ourDevice, theirDevice] = [await ours.admin.listen(), await theirs.admin.listen()];
  const long = 'ä😀'.repeat(20_000);
  await Promise.all([tell(ours, long), tell(ours, long)]);
  await tell(theirs, 'theirs');
  await expect.poll(() => [told(ourDevice), told(theirDevice)]).toEqual([[long, long], ['theirs']]);
});

test('every one of many devices gets a burst of events in order', async () => {
  const firm = await createFirm(server, { agents: 6 });
  const devices = [];
  for (const agent of firm.agents) {
    devices.push(...(await Promise.all(Array.from({ length: limits.socketsPerMember }, agent.listen))));
  }
  const texts = [...'abcde'];
  await server.db.transaction(async (tx) => {
    for (const at of texts) await publish(tx, firm.orgId, { type: 'call_backs', at });
  });
  await expect.poll(() => devices.map(told)).toEqual(devices.map(() => texts));
});

test('devices are told to refetch after the server lost its event link', async () => {
  const firm = await createFirm(server);
  const device = await firm.admin.listen();
  await server.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query in ('listen luuri', '')`);
  await expect.poll(() => device.events.filter((event) => event.type === 'ready').length).toBe(2);
  await tell(firm, 'after');
  await expect.poll(() => told(device)).toEqual(['after']);
});

test('a member’s sockets and a socket’s messages are limited', async () => {
  const { admin } = await createFirm(server);
  const devices = await Promise.all(Array.from({ length: limits.socketsPerMember }, () => admin.listen()));
  expect(await (await admin.listen()).closed).toEqual({ code: 4429, reason: 'too_many_sockets' });
  devices[0].socket.send('x'.repeat(limits.socketMessageBytes + 1));
  expect(await devices[0].closed).toMatchObject({ code: 1009 });
});

test('a socket that stops reading is dropped, and its colleagues are not', async () => {
  const firm = await createFirm(server);
  const [stuck, reading] = [await firm.admin.listen(), await firm.admin.listen()];
  stuck.socket.pause();
  const bulk = randomBytes(100_000).toString('hex');
  for (let sent = 1; sent <= 100; sent++) {
    await tell(firm, bulk);
    await expect.poll(() => told(reading).length, { interval: 2 }).toBe(sent);
  }
  stuck.socket.resume();
  expect(await stuck.closed).toMatchObject({ code: 1006 });
  expect(told(stuck).length).toBeLessThan(100);
});
