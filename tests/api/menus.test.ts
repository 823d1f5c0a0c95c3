import { callEvents, calls } from '@/drizzle/schema';
import { tallyMenuUse } from '@/server/menus/usage';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createFirm } from '../support/firm';
import { createReception } from '../support/reception';
import { startTestServer } from '../support/test-server';

let server, firm, admin;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  firm = await createFirm(server, { agents: 0 });
  admin = firm.admin;
});

const keyTo = (menu, digit = '1') => ({ digit, targetType: 'menu', targetId: menu.id });
const addMenu = (name, options = []) =>
  admin.post('/menus', { name, greetingMessageId: firm.voicemailMessageId, options });
const edit = (menu, changes) => admin.request('patch', `/menus/${menu.id}`, changes);

test('a menu ends in the standard voicemail by default, and Repeat and Back need no target', async () => {
  const options = [
    { digit: '*', targetType: 'back' },
    { digit: '#', targetType: 'repeat' },
  ];
  expect(await addMenu('Main', options)).toMatchObject({
    options,
    timeoutSec: 5,
    maxRetries: 2,
    timeoutTargetId: firm.voicemailMessageId,
    invalidTargetId: firm.voicemailMessageId,
  });
});

test('a menu and the words of its greeting are saved together or not at all', async () => {
  const words = (text, more) => ({ greeting: { text, language: 'en', ...more } });
  const refused = await admin.request('post', '/menus', {
    name: 'Lost',
    options: [keyTo({ id: randomUUID() })],
    ...words('Lost.'),
  });
  const main = await admin.post('/menus', { name: 'Main', ...words('Hello.') });
  const messageId = main.greetingMessageId;
  const cycle = await edit(main, { options: [keyTo(main)], ...words('Round.', { messageId }) });
  const saved = await edit(main, { timeoutSec: 9, ...words('Welcome.', { messageId, version: 1 }) });
  const late = await edit(main, { timeoutSec: 3, ...words('Late.', { messageId, version: 1 }) });

  expect([refused, cycle, saved, late].map(({ status }) => status)).toEqual([400, 400, 200, 409]);
  expect((await admin.get('/menus')).items).toMatchObject([{ greetingMessageId: messageId, timeoutSec: 9 }]);
  expect((await admin.get('/messages')).items).toMatchObject([
    { id: messageId, name: 'Main: greeting', text: 'Welcome.', takesVoicemail: false },
    { id: firm.voicemailMessageId },
  ]);
  expect((await admin.request('post', '/menus', { name: 'Mute' })).body.fields).toHaveProperty('greetingMessageId');
});

test('a wrong edit is refused at its field', async () => {
  const [main, sales] = [await addMenu('Main'), await addMenu('Sales')];
  for (const [field, changes] of [
    ['options', { options: [keyTo(sales), { digit: '1', targetType: 'repeat' }] }],
    ['options.0.digit', { options: [keyTo(sales, '12')] }],
    ['options.1.targetId', { options: [keyTo(sales), keyTo({ id: randomUUID() }, '2')] }],
    ['greetingMessageId', { greetingMessageId: sales.id }],
    ['timeoutSec', { timeoutSec: 2 }],
    ['timeoutSec', { timeoutSec: 16 }],
    ['maxRetries', { maxRetries: 0 }],
    ['maxRetries', { maxRetries: 4 }],
  ]) {
    const { status, body } = await edit(main, changes);
    expect([status, ...Object.keys(body.fields)]).toEqual([400, field]);
  }
});

test('a cycle through a key, a timeout or an invalid target is named', async () => {
  const orders = await addMenu('Orders');
  const sales = await addMenu('Sales', [keyTo(orders)]);
  const main = await addMenu('Main', [keyTo(sales)]);
  for (const [menu, changes, field, cycle] of [
    [main, { options: [keyTo(sales), keyTo(main, '2')] }, 'options.1.targetId', 'Main → Main'],
    [sales, { timeoutTargetType: 'menu', timeoutTargetId: main.id }, 'timeoutTargetId', 'Sales → Main → Sales'],
    [
      orders,
      { invalidTargetType: 'menu', invalidTargetId: main.id },
      'invalidTargetId',
      'Orders → Main → Sales → Orders',
    ],
  ]) {
    expect(await edit(menu, changes)).toMatchObject({
      status: 400,
      body: { code: 'menu_cycle', fields: { [field]: expect.stringContaining(`: ${cycle}.`) } },
    });
  }
});

test('two ways to one submenu, and a way back through a group, are no cycle', async () => {
  const orders = await addMenu('Orders');
  const sales = await addMenu('Sales', [keyTo(orders)]);
  const main = await addMenu('Main');
  const group = await admin.post('/groups', { name: 'Desk', overflowTargetType: 'menu', overflowTargetId: main.id });
  const options = [keyTo(sales), keyTo(orders, '2'), { digit: '0', targetType: 'group', targetId: group.id }];
  expect((await edit(main, { options })).status).toBe(200);
});

test('two saves at once cannot each add half of a cycle', async () => {
  for (let round = 0; round < 5; round++) {
    const [main, sales] = [await addMenu('Main'), await addMenu('Sales')];
    const replies = await Promise.all([
      edit(main, { options: [keyTo(sales)] }),
      edit(sales, { options: [keyTo(main)] }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  }
});

async function logCall(daysAgo, entries) {
  const [callId, { orgId }] = [randomUUID(), firm];
  const at = new Date(server.clock.now() - daysAgo * 86_400_000);
  const parties = { direction: 'inbound', fromE164: firm.nextOutsider(), toE164: firm.nextNumber() };
  await server.db
    .insert(calls)
    .values({ id: callId, orgId, providerCallId: callId, status: 'missed', startedAt: at, ...parties });
  await server.db.insert(callEvents).values(entries.map((entry, position) => ({ callId, orgId, position, at, entry })));
  await tallyMenuUse(server.db, eq(callEvents.callId, callId));
}

test('usage counts what callers did in each menu during the last 30 days', async () => {
  const [main, unused] = [await addMenu('Main'), await addMenu('Unused')];
  const menu = { id: main.id, name: main.name };
  const enter = { type: 'route', target: { type: 'menu', ...menu }, reason: 'entry' };
  const press = (digit, valid = true) => ({ type: 'menu_digit', menu, digit, valid });
  const hangUp = (where) => ({ type: 'hangup', party: 'outside', by: null, menu: where });
  await logCall(0, [enter, press('7', false), press('8', false), press('1'), hangUp(null)]);
  await logCall(1, [enter, press('1')]);
  await logCall(2, [enter, press('#'), { type: 'menu_timeout', menu }]);
  await logCall(29, [enter, hangUp(menu)]);
  await logCall(31, [enter, press('2')]);

  const { items } = await admin.get('/menus/usage');
  const keys = [
    { digit: '1', presses: 2 },
    { digit: '#', presses: 1 },
  ];
  expect(items).toContainEqual({ menuId: main.id, visits: 4, keys, timeouts: 1, wrongKeys: 2, hangUps: 1 });
  expect(items).toContainEqual({ menuId: unused.id, visits: 0, keys: [], timeouts: 0, wrongKeys: 0, hangUps: 0 });
});

test('calls that end together are each counted once in their menu', async () => {
  const { admin, number, group, voicemailMessageId, ring, act } = await createReception(server);
  const options = [{ digit: '1', targetType: 'group', targetId: group.id }];
  const { id } = await admin.post('/menus', { name: 'Main', greetingMessageId: voicemailMessageId, options });
  await admin.patch(`/numbers/${number.id}`, { entryTargetType: 'menu', entryTargetId: id });
  const callers = [await ring(), await ring(), await ring()];
  await act(() => server.network.press(callers[0], '1'));
  await act(() => callers.forEach((caller) => server.network.hangUp(caller)));
  expect((await admin.get('/menus/usage')).items).toEqual([
    { menuId: id, visits: 3, keys: [{ digit: '1', presses: 1 }], timeouts: 0, wrongKeys: 0, hangUps: 2 },
  ]);
});
