import { limits } from '@shared/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signedIn } from '../support/firm';
import { createReception } from '../support/reception';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test('a member added by e-mail is invited, and takes a free licence while there is one', async () => {
  const { admin } = await createReception(server, { spareLicences: 1 });
  const added = await admin.post('/members', {
    email: 'Anna-Liisa.Virta@Example.com',
    mobileNumber: '040 123 4567',
    licensed: true,
  });
  expect(added).toMatchObject({
    name: 'Anna-Liisa Virta',
    mobileNumber: '+358401234567',
    licensed: true,
    state: 'available',
  });
  await expect
    .poll(() => server.mailbox.mails.find((mail) => mail.to === added.email)?.text)
    .toContain(`${server.url}/app/`);

  expect((await admin.request('post', '/members', { email: added.email })).body.code).toBe('email_taken');
  expect((await admin.request('post', '/members', { email: 'late@example.com', licensed: true })).body.code).toBe(
    'no_free_licence',
  );
  expect((await admin.post('/members', { email: 'late@example.com' })).licensed).toBe(false);
});

test('adding and removing one address over and over mails it only a few times', async () => {
  const { admin } = await createReception(server);
  const mailsTo = (email) => server.mailbox.mails.filter(({ to }) => to === email).length;
  for (let round = 0; round < limits.invitationsPerEmailPerHour + 2; round++)
    await admin.delete(`/members/${(await admin.post('/members', { email: 'pestered@example.com' })).id}`);
  await admin.post('/members', { email: 'last@example.com' });
  await expect
    .poll(() => ['pestered@example.com', 'last@example.com'].map(mailsTo))
    .toEqual([limits.invitationsPerEmailPerHour, 1]);
});

test('a member’s own settings are checked at their fields', async () => {
  const { a, b, admin, number, group } = await createReception(server);
  await admin.patch(`/numbers/${number.id}`, { externalDisplayAllowed: false });
  for (const [edit, reason] of [
    [{ mobileNumber: '+46701234567' }, 'Foreign numbers are barred'],
    [{ mobileNumber: '0600 123456' }, 'Premium-rate numbers are barred'],
    [{ mobileNumber: number.e164 }, 'company’s own numbers'],
    [{ mobileNumber: b.mobileNumber }, `${b.name} already has`],
    [{ displayNumberId: number.id }, 'may be shown'],
    [{ fallbackTargetId: a.id, fallbackTargetType: 'member' }, 'someone else'],
    [{ workingHours: [] }, 'required'],
  ]) {
    expect((await a.request('patch', '/members/me', edit)).body.fields).toEqual({
      [Object.keys(edit)[0]]: expect.stringContaining(reason),
    });
  }
  const saved = await a.patch('/members/me', {
    fallbackTargetType: 'group',
    fallbackTargetId: group.id,
    role: 'admin',
  });
  expect(saved).toMatchObject({ fallbackTargetId: group.id, role: 'agent', mobileNumber: a.mobileNumber });
});

test('removal closes the socket, frees the licence and leaves the name in the log, but cuts no call', async () => {
  const { a, b, admin, group, talk, hangUp, logged, voicesHeardBy } = await createReception(server, {
    spareLicences: 0,
  });
  const { x, id } = await talk(a);
  const { closed } = await a.listen();
  await admin.delete(`/members/${a.id}`);

  expect((await a.request('get', '/calls')).body.code).toBe('not_member');
  expect(await closed).toMatchObject({ reason: 'not_member' });
  expect(voicesHeardBy(x)).toEqual([a.mobileNumber]);
  await hangUp(x);
  expect((await logged(id)).handlerName).toBe(a.name);
  expect((await admin.get(`/groups/${group.id}`)).memberIds).toEqual([b.id]);
  expect(await admin.post('/members', { email: a.email, mobileNumber: a.mobileNumber, licensed: true })).toMatchObject({
    licensed: true,
  });
});

test('a member who is someone’s fallback stays, and the use is named', async () => {
  const { a, b, admin } = await createReception(server);
  await b.patch('/members/me', { fallbackTargetType: 'member', fallbackTargetId: a.id });
  expect(await admin.request('delete', `/members/${a.id}`)).toMatchObject({
    status: 409,
    body: { usedBy: [{ id: b.id, as: 'fallback' }] },
  });
  expect((await a.get('/me')).member.mobileNumber).toBe(a.mobileNumber);
});

test('one licensed administrator always remains, also when two step down at once', async () => {
  const { admin, addMember } = await createReception(server);
  const own = `/members/${admin.id}`;
  for (const [method, body] of [['delete'], ['patch', { role: 'agent' }], ['patch', { licensed: false }]]) {
    expect((await admin.request(method, own, body)).body.code).toBe('last_admin');
  }
  const both = [admin, await addMember({ role: 'admin' })];
  const replies = await Promise.all(
    both.map((each) => each.request('patch', `/members/${each.id}`, { role: 'agent' })),
  );
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
});

test('a later save of the same member is told so, but a state change is no edit', async () => {
  const { a, admin } = await createReception(server);
  const { version } = await admin.get(`/members/${a.id}`);
  await a.put('/members/me/state', { state: 'busy' });
  await admin.patch(`/members/${a.id}`, { name: 'Aino Ahti', version });
  expect((await admin.request('patch', `/members/${a.id}`, { name: 'Aino Aho', version })).body.code).toBe(
    'edit_conflict',
  );
});

test('a push token belongs to the device’s latest sign-in', async () => {
  const { a, b } = await createReception(server);
  await a.patch('/members/me', { deviceToken: 'ExponentPushToken[shared]' });
  await b.patch('/members/me', { deviceToken: 'ExponentPushToken[shared]' });
  const tokens = await Promise.all(
    [a, b, signedIn(server, b.email)].map(async (device) => (await device.get('/me')).member.deviceToken),
  );
  expect(tokens).toEqual([null, 'ExponentPushToken[shared]', null]);
});
