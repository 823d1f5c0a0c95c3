import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFirm } from '../support/firm';
import { startTestServer } from '../support/test-server';

let server, firm, admin;
beforeAll(async () => {
  server = await startTestServer();
  firm = await createFirm(server, { agents: 1, numberPrefixes: ['+3589123'] });
  admin = firm.admin;
});
afterAll(() => server.stop());

test('a field with a plain default may be left out or null', async () => {
  const exceptions = [
    { date: '2030-01-01', closed: true, open: null, close: null },
    { date: '2030-01-02', open: '08:00', close: '12:00' },
  ];
  const schedule = await admin.post('/schedules', { name: 'Hours', weekly: [], exceptions });
  expect(schedule.exceptions).toEqual([
    { date: '2030-01-01', closed: true },
    { ...exceptions[1], closed: false },
  ]);
  expect((await admin.post('/menus', { name: 'Main', greetingMessageId: firm.voicemailMessageId })).options).toEqual(
    [],
  );
});

test('a record can be sent back whole, but a change that would save nothing is refused', async () => {
  const path = `/members/${firm.agents[0].id}`;
  const shown = await admin.post('/numbers', {
    e164: '+35891230000',
    entryTargetType: 'member',
    entryTargetId: admin.id,
  });
  await admin.patch(path, { displayNumberId: shown.id });
  await admin.patch(`/numbers/${shown.id}`, { externalDisplayAllowed: false });
  expect((await admin.patch(path, { ...(await admin.get(path)), name: 'Aino Laine' })).name).toBe('Aino Laine');
  for (const change of [{ email: 'new@example.com' }, { state: 'busy' }]) {
    const { status, body } = await admin.request('patch', path, change);
    expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(change)]);
  }
});

test('a number without a label is spelled for people in the audit trail and in a blocked delete', async () => {
  const group = await admin.post('/groups', { name: 'Sales' });
  await admin.post('/numbers', { e164: '+35891234567', entryTargetType: 'group', entryTargetId: group.id });
  expect((await admin.get('/audit')).items[0].subjectName).toBe('09 1234567');
  expect((await admin.request('delete', `/groups/${group.id}`)).body.usedBy[0].name).toBe('09 1234567');
});
