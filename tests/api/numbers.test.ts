import { auditEntries, members, organisations } from '@/drizzle/schema';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createFirm } from '../support/firm';
import { startTestServer } from '../support/test-server';

let server, firm, admin;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  firm = await createFirm(server, { agents: 1 });
  admin = firm.admin;
});

const numberOf = (owner, fields = {}) => ({
  e164: owner.nextNumber(),
  entryTargetType: 'member',
  entryTargetId: owner.admin.id,
  ...fields,
});

test('a first number needs only itself, in any spelling, and its entry target', async () => {
  const e164 = firm.nextNumber();
  const number = await admin.post('/numbers', numberOf(firm, { e164: `(09) ${e164.slice(5, 9)}-${e164.slice(9)}` }));
  expect(number).toMatchObject({
    e164,
    kind: 'local',
    scheduleId: null,
    closedTargetType: 'message',
    closedTargetId: firm.voicemailMessageId,
    recordCalls: false,
  });
  expect((await firm.agents[0].get('/numbers')).items).toEqual([number]);
});

test('numbers are listed oldest first, also after an edit', async () => {
  const first = await admin.post('/numbers', numberOf(firm, { label: 'Z' }));
  await admin.post('/numbers', numberOf(firm, { label: 'A' }));
  await admin.patch(`/numbers/${first.id}`, { recordCalls: true });
  expect((await admin.get('/numbers')).items.map(({ label }) => label)).toEqual(['Z', 'A']);
});

test.each([
  ['09 12', 'invalid_number'],
  ['+3589123456789012345', 'invalid_number'],
  ['+358201234567', 'number_not_allotted'],
])('%s is refused as %s, when added and when edited', async (e164, code) => {
  const refusal = { status: 400, body: { code, fields: { e164: expect.any(String) } } };
  expect(await admin.request('post', '/numbers', numberOf(firm, { e164 }))).toMatchObject(refusal);
  const { id } = await admin.post('/numbers', numberOf(firm));
  expect(await admin.request('patch', `/numbers/${id}`, { e164 })).toMatchObject(refusal);
});

test('the outage number cannot become a company number, which nothing answers in an outage', async () => {
  const number = numberOf(firm);
  await admin.patch('/organisation', { outageNumber: number.e164 });
  expect((await admin.request('post', '/numbers', number)).body.fields.e164).toContain('outage number');
});

test('the prefix + allows any number that is nobody else’s', async () => {
  const other = await createFirm(server, { agents: 0, numberPrefixes: ['+'] });
  onTestFinished(async () => void (await server.db.update(organisations).set({ numberPrefixes: [] })));
  const add = (e164) => other.admin.request('post', '/numbers', numberOf(other, { e164 }));
  const taken = await admin.post('/numbers', numberOf(firm));
  expect((await add('+46812345678')).status).toBe(201);
  expect(await add(taken.e164)).toMatchObject({ status: 409, body: { code: 'number_taken' } });
  expect((await add(other.admin.mobileNumber)).body.fields.e164).toContain(other.admin.name);
});

test('a target must be whole, of the right type and in this organisation', async () => {
  const other = await createFirm(server, { agents: 0 });
  const problems = async (fields) =>
    Object.keys((await admin.request('post', '/numbers', numberOf(firm, fields))).body.fields);
  expect(await problems({ entryTargetId: other.admin.id })).toEqual(['entryTargetId']);
  expect(await problems({ entryTargetType: 'group' })).toEqual(['entryTargetId']);
  expect(await problems({ announcementMessageId: other.voicemailMessageId })).toEqual(['announcementMessageId']);
  expect(await problems({ scheduleId: admin.id })).toEqual(['scheduleId']);
  expect(await problems({ closedTargetType: 'member' })).toEqual(['closedTargetId']);
  expect(await problems({ closedTargetId: admin.id })).toEqual(['closedTargetType']);
  const removed = await firm.addMember({ removedAt: new Date() });
  expect(await problems({ entryTargetId: removed.id })).toEqual(['entryTargetId']);
});

test('the later of two saves from one version is told, and only real changes leave a trace', async () => {
  const device = await firm.agents[0].listen();
  const { id, version } = await admin.post('/numbers', numberOf(firm, { label: 'Main' }));
  await admin.patch(`/numbers/${id}`, { label: 'Main', version });
  await admin.patch(`/numbers/${id}`, { label: 'Reception', version });
  expect(await admin.request('patch', `/numbers/${id}`, { label: 'Desk', version })).toMatchObject({
    status: 409,
    body: { code: 'edit_conflict' },
  });
  await admin.delete(`/numbers/${id}`);

  const trail = server.db.select().from(auditEntries).where(eq(auditEntries.subjectId, id)).orderBy(auditEntries.id);
  expect(await trail).toMatchObject([
    { action: 'created', subjectName: 'Main', actorName: admin.name },
    { action: 'changed', changes: [{ field: 'label', from: 'Main', to: 'Reception' }] },
    { action: 'deleted', subjectName: 'Reception' },
  ]);
  await expect.poll(() => device.events.filter((event) => event.resource === 'numbers')).toHaveLength(3);
});

test('deleting a number clears it as a member’s display choice', async () => {
  const { id } = await admin.post('/numbers', numberOf(firm));
  await server.db.update(members).set({ displayNumberId: id }).where(eq(members.id, admin.id));
  await admin.delete(`/numbers/${id}`);
  expect((await admin.get('/me')).member.displayNumberId).toBeNull();
  expect((await admin.request('get', `/numbers/${id}`)).status).toBe(404);
});
