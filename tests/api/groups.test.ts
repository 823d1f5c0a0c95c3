import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createFirm } from '../support/firm';
import { startTestServer } from '../support/test-server';

let server, firm, admin, a, b, c;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  firm = await createFirm(server, { language: 'fi' });
  [admin, a, b, c] = [firm.admin, ...firm.agents];
});

const idsOf = (...members) => members.map(({ id }) => id);
const setJoined = async (member, group, joined) =>
  (await member.put(`/groups/${group.id}/membership`, { joined })).memberIds;

test('a group keeps its members’ order, and by default rings them all for 20 s before voicemail', async () => {
  expect(await admin.post('/groups', { name: 'Sales', memberIds: idsOf(c, a) })).toMatchObject({
    memberIds: idsOf(c, a),
    strategy: 'simultaneous',
    ringTimeoutSec: 20,
    waitSec: 0,
    overflowTargetType: 'message',
    overflowTargetId: firm.voicemailMessageId,
  });
});

test('groups are listed in the organisation’s alphabet', async () => {
  for (const name of ['Älytalo', 'Tiimi 10', 'tiimi 2', 'Asennus']) await admin.post('/groups', { name });
  const { items } = await a.get('/groups');
  expect(items.map(({ name }) => name)).toEqual(['Asennus', 'tiimi 2', 'Tiimi 10', 'Älytalo']);
});

test('a wrong edit is refused at its field and changes nothing', async () => {
  const group = await admin.post('/groups', { name: 'Sales', memberIds: idsOf(a) });
  const stranger = (await createFirm(server, { agents: 0 })).admin;
  for (const [field, edit] of [
    ['overflowTargetId', { overflowTargetType: 'group', overflowTargetId: group.id }],
    ['memberIds', { memberIds: idsOf(a, b, a) }],
    ['memberIds', { memberIds: idsOf(a, stranger) }],
    ['ringTimeoutSec', { ringTimeoutSec: 9 }],
    ['ringTimeoutSec', { ringTimeoutSec: 61 }],
    ['name', { name: '  ' }],
  ]) {
    const { status, body } = await admin.request('patch', `/groups/${group.id}`, edit);
    expect([status, ...Object.keys(body.fields)]).toEqual([400, field]);
  }
  expect(await admin.get(`/groups/${group.id}`)).toEqual(group);
});

test('leaving keeps the member’s place, and a first join goes last', async () => {
  const group = await admin.post('/groups', { name: 'Sales', memberIds: idsOf(a, b) });
  expect(await setJoined(a, group, false)).toEqual(idsOf(b));
  expect(await setJoined(admin, group, false)).toEqual(idsOf(b));
  expect(await setJoined(c, group, true)).toEqual(idsOf(b, c));
  expect(await setJoined(c, group, true)).toEqual(idsOf(b, c));
  expect(await setJoined(a, group, true)).toEqual(idsOf(a, b, c));
  expect(await setJoined(admin, group, true)).toEqual(idsOf(a, b, c, admin));
});

test('the place also survives an administrator’s reordering', async () => {
  const group = await admin.post('/groups', { name: 'Sales', memberIds: idsOf(a, b, c) });
  await setJoined(b, group, false);
  const edited = await admin.patch(`/groups/${group.id}`, { memberIds: idsOf(c, a, admin) });
  expect(edited.memberIds).toEqual(idsOf(c, a, admin));
  expect(await setJoined(b, group, true)).toEqual(idsOf(c, a, b, admin));
});

test('members who join at once all get in', async () => {
  const group = await admin.post('/groups', { name: 'Sales' });
  await Promise.all([a, b, c].map((member) => setJoined(member, group, true)));
  expect((await a.get(`/groups/${group.id}`)).memberIds.sort()).toEqual(idsOf(a, b, c).sort());
});

test('a blocked delete lists every use, which can also be asked beforehand', async () => {
  const sales = await admin.post('/groups', { name: 'Sales' });
  const toSales = (role) => ({ [`${role}TargetType`]: 'group', [`${role}TargetId`]: sales.id });
  const support = await admin.post('/groups', { name: 'Support', ...toSales('overflow') });
  const number = await admin.post('/numbers', { e164: firm.nextNumber(), label: 'Main', ...toSales('entry') });
  const menu = await admin.post('/menus', {
    name: 'Welcome',
    greetingMessageId: firm.voicemailMessageId,
    options: [{ digit: '1', targetType: 'group', targetId: sales.id }],
    ...toSales('timeout'),
  });
  const member = await firm.addMember({ fallbackTargetType: 'group', fallbackTargetId: sales.id });

  const { status, body } = await admin.request('delete', `/groups/${sales.id}`);
  expect([status, body.code]).toEqual([409, 'in_use']);
  expect(body.usedBy).toEqual([
    { type: 'number', id: number.id, name: 'Main', as: 'entry' },
    { type: 'menu', id: menu.id, name: 'Welcome', as: 'key', digit: '1' },
    { type: 'menu', id: menu.id, name: 'Welcome', as: 'timeout' },
    { type: 'group', id: support.id, name: 'Support', as: 'overflow' },
    { type: 'member', id: member.id, name: member.name, as: 'fallback' },
  ]);

  const stranger = (await createFirm(server)).admin;
  expect(await admin.get(`/uses?of=${sales.id}`)).toEqual({ usedBy: body.usedBy });
  expect(await admin.get(`/uses?of=${menu.id}`)).toEqual({ usedBy: [] });
  expect(await stranger.get(`/uses?of=${sales.id}`)).toEqual({ usedBy: [] });
});

test('of a delete and a new use that race, exactly one wins', async () => {
  for (let round = 0; round < 10; round++) {
    const { id } = await admin.post('/groups', { name: 'Sales' });
    const replies = await Promise.all([
      admin.request('post', '/numbers', { e164: firm.nextNumber(), entryTargetType: 'group', entryTargetId: id }),
      admin.request('delete', `/groups/${id}`),
    ]);
    expect(['201,409', '400,204']).toContain(replies.map(({ status }) => status).join());
  }
});
