import { afterAll, beforeAll, expect, test } from 'vitest';
import { createReception } from '../support/reception';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function withMissedCaller() {
  const reception = await createReception(server);
  const miss = async (from) => reception.hangUp(await reception.ring(from));
  const owed = async () => (await reception.c.get('/call-backs')).items;
  const caller = reception.nextOutsider();
  const { events } = await reception.c.listen();
  await miss(caller);
  const changes = () => events.flatMap((event) => (event.type === 'call_back' ? event.change : []));
  return { ...reception, miss, owed, caller, changes, entry: (await owed())[0] };
}

test('each caller has one entry, the latest first, and a withheld number has none', async () => {
  const { a, miss, caller, changes, nextOutsider } = await withMissedCaller();
  const another = nextOutsider();
  for (const from of [another, null, caller.replace('+358', '0')]) await miss(from);

  const first = await a.get('/call-backs?limit=1');
  expect(first).toMatchObject({ total: 2, items: [{ missedCount: 2, takenBy: null, call: { fromE164: caller } }] });
  expect(await a.get(`/call-backs?cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ missedCount: 1, call: { fromE164: another } }],
    nextCursor: null,
  });
  await expect.poll(changes).toEqual(['added', 'added', 'changed']);
});

test('of two who take an entry at once one gets it, until it is released', async () => {
  const { a, b, c, entry, owed } = await withMissedCaller();
  const replies = await Promise.all([a, b].map((member) => member.request('post', `/call-backs/${entry.id}/take`)));
  const [{ takenBy }] = await owed();
  expect(replies.map(({ status }) => status)).toEqual(takenBy.id === a.id ? [200, 409] : [409, 200]);
  expect(replies.find(({ status }) => status === 409).body.message).toBe(`${takenBy.name} is already calling back.`);

  await c.post(`/call-backs/${entry.id}/release`);
  expect((await c.post(`/call-backs/${entry.id}/take`)).takenBy.id).toBe(c.id);
});

test('an entry that is cleared by hand starts afresh with the next missed call', async () => {
  const { a, entry, owed, miss, caller, changes } = await withMissedCaller();
  await a.post(`/call-backs/${entry.id}/take`);
  await a.delete(`/call-backs/${entry.id}`);
  expect(await owed()).toEqual([]);
  await miss(caller);
  expect(await owed()).toMatchObject([{ missedCount: 1, takenBy: null }]);
  await expect.poll(changes).toEqual(['added', 'changed', 'cleared', 'added']);
});

test('an entry clears as soon as the caller rings again and is answered', async () => {
  const { a, talk, hangUp, owed, caller } = await withMissedCaller();
  await hangUp((await talk(a)).x);
  expect(await owed()).toHaveLength(1);
  const { x } = await talk(a, caller);
  await expect.poll(owed).toEqual([]);
  await hangUp(x);
});

test('calling back clears an entry only when the caller answers', async () => {
  const { a, act, hangUp, phoneOf, owed, caller } = await withMissedCaller();
  async function callBack() {
    await act(() => a.post('/calls', { to: caller }));
    await act(() => server.network.pickUp(phoneOf(a)));
    return server.network.lineOf(caller);
  }
  await callBack();
  await hangUp(phoneOf(a));
  expect(await owed()).toMatchObject([{ missedCount: 1 }]);

  const line = await callBack();
  await act(() => server.network.pickUp(line));
  await hangUp(line);
  expect(await owed()).toEqual([]);
});
