import { groups, licences, members } from '@/drizzle/schema';
import { startServer } from '@/server/start-server';
import { addDays, localDate, momentOf } from '@shared/schedule/wall-clock';
import { eq } from 'drizzle-orm';
import { rm } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFirm, signedIn } from '../support/firm';
import { startTestServer } from '../support/test-server';

let server, second;
beforeAll(async () => {
  server = await startTestServer();
  second = await startServer(server.settings, server.adapters);
});
afterAll(() => second.stop().then(server.stop));

const timezone = 'Europe/Helsinki';
const itemOf = async (reader, path, id) => (await reader.get(path)).items.find((item) => item.id === id);
const inDays = (days) => addDays(localDate(server.clock.now(), timezone), days);
const at = (day, time) => momentOf(Date.parse(`${day}T${time}Z`), timezone);

test.each([
  ['/members', ({ orgId }) => ({ email: `new@${orgId}.example.com` })],
  ['/groups', ({ admin }) => ({ memberIds: [admin.id] })],
  ['/menus', ({ voicemailMessageId }) => ({ greetingMessageId: voicemailMessageId })],
  ['/messages', () => ({ text: 'Hi' })],
])('%s shows at once what another server added, changed or deleted, and only to that firm', async (path, fieldsFor) => {
  const [firm, other] = [await createFirm(server, { agents: 0 }), await createFirm(server, { agents: 0 })];
  const [reader, stranger] = [firm, other].map(({ admin }) => signedIn(server, admin.email, second.url));
  const [original, strangers] = [await reader.get(path), await stranger.get(path)];
  const idsOf = ({ items }) => items.map(({ id }) => id);

  const { id } = await firm.admin.post(path, { name: 'First', ...fieldsFor(firm) });
  expect(await itemOf(reader, path, id)).toMatchObject({ name: 'First' });
  expect(idsOf(await stranger.get(path))).toEqual(idsOf(strangers));
  expect(strangers.items.filter(({ orgId }) => orgId !== other.orgId)).toEqual([]);

  for (const name of ['Second', 'Third', 'Fourth']) {
    const readMeanwhile = reader.get(path);
    await firm.admin.patch(`${path}/${id}`, { name });
    const [seen] = await Promise.all([itemOf(reader, path, id), readMeanwhile]);
    expect(seen.name).toBe(name);
  }
  await firm.admin.delete(`${path}/${id}`);
  expect(idsOf(await reader.get(path))).toEqual(idsOf(original));
});

test('an agent is refused what an administrator has just read', async () => {
  const { admin, agents } = await createFirm(server, { agents: 1 });
  for (const path of ['/licences', '/menus', '/messages']) {
    await admin.get(path);
    expect((await agents[0].request('get', path)).status).toBe(403);
  }
});

test('a change that no event tells of shows too, also to a client that takes no compression', async () => {
  const { admin, agents } = await createFirm(server, { agents: 1 });
  const group = await admin.post('/groups', { name: 'Sales', memberIds: [admin.id] });
  await Promise.all(['/members', '/licences', '/groups'].map((path) => admin.get(path)));

  const isAgents = eq(licences.memberId, agents[0].id);
  const [licence] = await server.db.update(licences).set({ suspended: true }).where(isAgents).returning();
  await server.db.update(groups).set({ name: 'Support' }).where(eq(groups.id, group.id));
  expect((await itemOf(admin, '/licences', licence.id)).state).toBe('suspended');
  expect((await itemOf(admin, '/members', agents[0].id)).licensed).toBe(false);
  const { headers, body } = await admin.request('get', '/groups', undefined, { 'Accept-Encoding': 'identity' });
  expect([headers.get('Content-Encoding'), body.items[0].name]).toEqual([null, 'Support']);
});

test('return times, working hours and licences turn with the clock alone', async () => {
  const day = inDays(2);
  server.clock.set(at(day, '15:00'));
  const { admin, addMember } = await createFirm(server, { agents: 0, spareLicences: 0 });
  const { id } = await addMember({
    workingHours: Array.from({ length: 7 }, (_, day) => ({ day, open: '08:00', close: '16:00' })),
    licence: { validUntil: day },
  });
  const away = { chosenState: 'away', stateUntil: new Date(at(day, '15:00:50')) };
  await server.db.update(members).set(away).where(eq(members.id, id));

  for (const [time, state, licenceState] of [
    [at(day, '15:00:01'), 'away', 'active'],
    [at(day, '15:00:50'), 'available', 'active'],
    [at(day, '16:00'), 'off_duty', 'active'],
    [at(day, '24:00'), 'off_duty', 'expired'],
  ]) {
    server.clock.set(time);
    expect(await itemOf(admin, '/members', id)).toMatchObject({ state, licensed: licenceState === 'active' });
    expect((await admin.get('/licences')).items[0].state).toBe(licenceState);
  }
});

test('a listed message has a link that works, until its file is lost', async () => {
  const { admin, orgId } = await createFirm(server, { agents: 0 });
  const { id } = await admin.post('/messages', { name: 'Closed', text: 'Closed' });
  await admin.get('/messages');
  server.clock.advance(2 * 3_600_000);
  expect((await fetch((await itemOf(admin, '/messages', id)).audioUrl)).status).toBe(200);
  await rm(server.services.audio.files.path(`${orgId}/messages`), { recursive: true });
  expect((await itemOf(admin, '/messages', id)).audioUrl).toBeNull();
});
