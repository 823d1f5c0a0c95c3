import { members, signIns } from '@/drizzle/schema';
import { eq } from 'drizzle-orm';
import express from 'express';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { apiClient } from '../support/api-client';
import { createReception } from '../support/reception';
import { startTestServer } from '../support/test-server';

const gone = { status: 'error', message: 'not registered', details: { error: 'DeviceNotRegistered' } };
const service = { received: [], goneAtOnce: new Set(), goneByReceipt: new Set(), stall: Promise.resolve() };
let listening, server;

/** Answers as Expo's push API is documented to. A ticket's id is its token. */
function pushService() {
  return express()
    .use(express.json())
    .post('/--/api/v2/push/send', async ({ body }, response) => {
      service.received.push(...body);
      await service.stall;
      response.json({ data: body.map(({ to }) => (service.goneAtOnce.has(to) ? gone : { status: 'ok', id: to })) });
    })
    .post('/--/api/v2/push/getReceipts', ({ body }, response) => {
      const receipts = body.ids.map((id) => [id, service.goneByReceipt.has(id) ? gone : { status: 'ok' }]);
      response.json({ data: Object.fromEntries(receipts) });
    });
}

// The SDK reads its address when it is first imported.
const newSender = async () => (await import('@/server/push/expo-push')).expoPushSender();

beforeAll(async () => {
  await once((listening = pushService().listen(0, '127.0.0.1')), 'listening');
  vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${listening.address().port}`);
  server = await startTestServer({ push: await newSender() });
});

afterAll(async () => {
  await server.stop();
  listening.close();
});

async function withDevice(member) {
  const deviceToken = `ExponentPushToken[${member.id}]`;
  await member.accessToken();
  await server.db.update(signIns).set({ deviceToken }).where(eq(signIns.email, member.email));
  return deviceToken;
}

const pushesTo = (token) => service.received.filter(({ to }) => to === token);

it('tells each rung member’s device at high priority, briefly, and in their language', async () => {
  const { a, b, c, ring, callOf } = await createReception(server);
  const tokens = await Promise.all([a, b, c].map(withDevice));
  await server.db.update(members).set({ language: 'fi' }).where(eq(members.id, b.id));
  const { id } = await callOf(await ring('+358401234567'));
  const push = { title: '040 1234567', data: { callId: id }, priority: 'high', ttl: 30, channelId: 'calls' };
  expect(tokens.map(pushesTo)).toMatchObject([
    [{ ...push, body: 'Incoming call · Sales' }],
    [{ ...push, body: 'Saapuva puhelu · Sales' }],
    [],
  ]);
});

it('names the sender and note of a transfer, and stays silent for a member’s own dialling', async () => {
  const { admin, a, c, talk, act, nextOutsider } = await createReception(server);
  const [target, dialler] = await Promise.all([c, admin].map(withDevice));
  const { id } = await talk(a, null);
  await act(() => a.post(`/calls/${id}/transfer`, { targetType: 'member', targetId: c.id, note: 'Invoice 12' }));
  await act(() => admin.post('/calls', { to: nextOutsider() }));
  expect(pushesTo(target)).toMatchObject([{ title: 'Withheld number', body: `Transfer from ${a.name} · Invoice 12` }]);
  expect(pushesTo(dialler)).toEqual([]);
});

it('forgets a token that no device has any more', async () => {
  const { a, b, ring, hangUp } = await createReception(server);
  const [dead, alive] = await Promise.all([a, b].map(withDevice));
  service.goneAtOnce.add(dead);
  await hangUp(await ring());
  await hangUp(await ring());
  expect([pushesTo(dead).length, pushesTo(alive).length]).toEqual([1, 2]);
});

it('learns of a dead token from its receipt, and of a malformed one without asking', async () => {
  const sender = await newSender();
  const send = (deviceToken) => sender.send([{ deviceToken, callId: 'call', title: 'Caller', body: 'Incoming call' }]);
  service.goneByReceipt.add('ExponentPushToken[old]');
  expect(await send('ExponentPushToken[old]')).toEqual([]);
  expect(await send('nonsense')).toEqual(['nonsense', 'ExponentPushToken[old]']);
  expect(pushesTo('nonsense')).toEqual([]);
});

it('connects the call while the push service hangs', async () => {
  const { a, number, phoneOf, voicesHeardBy } = await createReception(server);
  const token = await withDevice(a);
  let recover;
  service.stall = new Promise((resolve) => (recover = resolve));
  const x = server.network.call({ from: null, to: number.e164 });
  await expect.poll(() => pushesTo(token)).toHaveLength(1);
  server.network.pickUp(phoneOf(a));
  server.network.press(phoneOf(a), '1');
  await expect.poll(() => voicesHeardBy(x)).toEqual([a.mobileNumber]);
  recover();
});

it('stops at a sign-out, also one that is sent twice, and only for that device', async () => {
  const { a, ring } = await createReception(server);
  const stillSignedIn = await withDevice(a);
  const { accessToken, refreshToken } = await a.signIn();
  const [phone, deviceToken] = [apiClient(server.url, () => accessToken), 'ExponentPushToken[signed-out]'];
  await phone.patch('/members/me', { deviceToken });
  await phone.post('/auth/signout', { refreshToken });
  await phone.post('/auth/signout', { refreshToken });

  await ring();
  await expect.poll(() => pushesTo(stillSignedIn)).toHaveLength(1);
  expect(pushesTo(deviceToken)).toEqual([]);
});
