import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFirm } from '../support/firm';
import { startTestServer } from '../support/test-server';

let server, firm, admin;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2030-12-24T22:30:00Z');
  firm = await createFirm(server, { agents: 0 });
  admin = firm.admin;
});
afterAll(() => server.stop());

test('times are taken as people write them', async () => {
  const schedule = await admin.post('/schedules', {
    name: 'Office',
    weekly: [{ day: 1, open: '8.00', close: '16.30' }],
  });
  expect(schedule).toMatchObject({ weekly: [{ day: 1, open: '08:00', close: '16:30' }], exceptions: [] });
});

test.each([
  ['weekly.0.day', { weekly: [{ day: 7, open: '08:00', close: '16:00' }] }],
  ['weekly.0.open', { weekly: [{ day: 1, open: '24:00', close: '06:00' }] }],
  ['weekly.0.close', { weekly: [{ day: 1, open: '08:00', close: '25:00' }] }],
  ['weekly.0.close', { weekly: [{ day: 1, open: '08:00', close: '08:00' }] }],
  ['exceptions.0.date', { exceptions: [{ date: '2027-02-30', closed: true }] }],
  ['exceptions.0.endDate', { exceptions: [{ date: '2027-05-05', endDate: '2027-04-29', closed: true }] }],
  ['exceptions.0.close', { exceptions: [{ date: '2027-05-05', closed: false, open: '10:00' }] }],
])('%s is refused in %j', async (field, hours) => {
  const { status, body } = await admin.request('post', '/schedules', { name: 'Office', weekly: [], ...hours });
  expect([status, ...Object.keys(body.fields)]).toEqual([400, field]);
});

test('a schedule can be deleted once no number has it', async () => {
  const { id } = await admin.post('/schedules', { name: 'Office', weekly: [] });
  const number = await admin.post('/numbers', {
    e164: firm.nextNumber(),
    entryTargetType: 'member',
    entryTargetId: admin.id,
    scheduleId: id,
  });
  const { body } = await admin.request('delete', `/schedules/${id}`);
  expect(body.usedBy).toEqual([
    { type: 'number', id: number.id, name: number.e164.replace('+3589', '09 '), as: 'schedule' },
  ]);
  await admin.patch(`/numbers/${number.id}`, { scheduleId: null });
  expect((await admin.request('delete', `/schedules/${id}`)).status).toBe(204);
});

const holidaysOf = async (member, language) =>
  (await member.request('get', '/schedules/holidays', undefined, { 'Accept-Language': language })).body.items;

test('Finland’s holidays run from the organisation’s today to the end of next year, with the two eves', async () => {
  const next = '01-01 01-06 04-11 04-13 04-14 05-01 05-22 06-01 06-20 06-21 11-01 12-06 12-24 12-25 12-26';
  expect((await holidaysOf(admin, 'en')).map(({ date }) => date)).toEqual([
    '2030-12-25',
    '2030-12-26',
    ...next.split(' ').map((day) => `2031-${day}`),
  ]);
});

test('holidays are the organisation’s country’s, named in the reader’s language', async () => {
  const swedish = await createFirm(server, { agents: 0, country: 'SE' });
  expect(await holidaysOf(admin, 'fi')).toContainEqual({ date: '2031-06-20', name: 'Juhannusaatto' });
  expect(await holidaysOf(swedish.admin, 'sv')).toContainEqual({ date: '2031-06-06', name: 'Nationaldagen' });
});

test('a country without known holidays has none', async () => {
  const islanders = await createFirm(server, { agents: 0, country: 'TV' });
  expect(await holidaysOf(islanders.admin, 'en')).toEqual([]);
});
