import { members } from '@/drizzle/schema';
import { limits } from '@shared/limits';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createReception } from '../support/reception';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

describe('an arriving call', () => {
  it('is saved, announced and logged at each step', async () => {
    const { a, b, c, talk, hangUp, phoneOf, voicesHeardBy, stateOf, logged, live } = await createReception(server);
    const device = await c.listen();
    const { x, id } = await talk(a);
    expect(voicesHeardBy(x)).toEqual([a.mobileNumber]);
    expect(phoneOf(b)).toBeUndefined();
    expect(await stateOf(a)).toBe('in_call');

    await hangUp(x);
    expect([await live(), await stateOf(a), phoneOf(a)]).toEqual([[], 'available', undefined]);
    const call = await logged(id);
    expect(call).toMatchObject({ status: 'completed', handlerMemberId: a.id, groupName: 'Sales' });
    expect(call.events.map(({ type }) => type)).toEqual(expect.arrayContaining(['route', 'ring', 'answer', 'hangup']));
    const heard = () => [...new Set(device.events.flatMap((event) => event.status ?? event.state ?? []))];
    await expect.poll(heard).toEqual(['ringing', 'answered', 'in_call', 'completed', 'available']);
  });

  it('finds the company number however the trunk spells it', async () => {
    const { number, ring, callOf, hangUp } = await createReception(server);
    const national = number.e164.slice(4);
    for (const to of [number.e164, `358${national}`, `00358${national}`, `0${national}`, national]) {
      const x = await ring(undefined, to);
      expect(await callOf(x), to).toMatchObject({ toE164: number.e164 });
      await hangUp(x);
    }
  });

  it('reads the caller however the trunk spells them, and refuses none', async () => {
    const { ring, callOf, hangUp } = await createReception(server);
    const spellings = {
      '+358401234567': ['+358401234567', '358401234567', '00358401234567', '0401234567', '401234567'],
      '+46701234567': ['+46701234567', '46701234567', '0046701234567'],
      '': [null, 'anonymous', '', '112', '1'.repeat(40)],
    };
    for (const [fromE164, spelled] of Object.entries(spellings)) {
      for (const from of spelled) {
        const x = await ring(from);
        expect(await callOf(x), `${from}`).toMatchObject({ fromE164, status: 'ringing' });
        await hangUp(x);
      }
    }
  });

  it('is refused at a number that no organisation has, from the moment that it is deleted', async () => {
    const { admin, number, ring, live, hangUp } = await createReception(server);
    await hangUp(await ring());
    await admin.delete(`/numbers/${number.id}`);
    for (const to of [number.e164, 's', '']) {
      expect((await ring(undefined, to)).ending).toEqual({ by: 'switchboard', reason: 'unknown_number' });
    }
    expect(await live()).toEqual([]);
  });

  it('is refused when it is a ring coming back from a forwarded phone, but not when a member calls', async () => {
    const { a, c, ring, phoneOf, live } = await createReception(server);
    await ring();
    expect((await ring(phoneOf(a).shows)).ending).toEqual({ by: 'switchboard', reason: 'busy' });
    expect((await ring(c.mobileNumber)).status).not.toBe('ended');
    expect(await live()).toHaveLength(2);
  });

  it('is taken from a number that is already calling, where handsets show the caller', async () => {
    const { ring, live } = await createReception(server, { handsetShows: 'caller_number' });
    await ring((await ring()).number);
    expect(await live()).toHaveLength(2);
  });

  it('is named by the organisation’s own contacts, with who handled the caller last', async () => {
    const [office, other] = [await createReception(server), await createReception(server)];
    const from = office.nextOutsider();
    await office.admin.post('/contacts', { name: 'Test Oy', numbers: [from] });
    await office.hangUp((await office.talk(office.b, from)).x);
    await office.hangUp(await office.ring(from));
    expect(await office.callOf(await office.ring(from))).toMatchObject({
      callerName: 'Test Oy',
      lastHandled: { name: office.b.name },
    });
    expect(await other.callOf(await other.ring(from))).toMatchObject({ callerName: null, lastHandled: null });
  });

  it('is refused past the limit on concurrent calls, even in a burst', async () => {
    const { c, number, act, live } = await createReception(server);
    const most = limits.concurrentCallsPerOrganisation;
    const lines = await act(() =>
      Array.from({ length: most + 3 }, () => server.network.call({ from: null, to: number.e164 })),
    );
    expect(lines.flatMap(({ ending }) => ending?.reason ?? [])).toEqual(Array(3).fill('congestion'));
    expect(await c.request('post', '/calls', { to: '0401234567' })).toMatchObject({
      status: 429,
      body: { code: 'too_many_calls' },
    });
    await act(() => lines.forEach((line) => server.network.hangUp(line)));
    expect(await live()).toEqual([]);
  });
});

it('a feature that fails as a call ends does not keep the call or its member', async () => {
  const { a, talk, hangUp, logged, stateOf } = await createReception(server);
  const { x, id } = await talk(a);
  const logError = vi.spyOn(server.services.log, 'error').mockImplementationOnce(() => {});
  const leave = server.services.switchboard.join({ callEnded: (tx) => tx.execute('select 1 / 0') });
  await hangUp(x).finally(leave);
  expect([(await logged(id)).status, await stateOf(a)]).toEqual(['completed', 'available']);
  expect(logError).toHaveBeenCalledWith(expect.objectContaining({ callId: id }), expect.any(String));
});

describe('whom a call rings', () => {
  it('follows a change as soon as its request has returned', async () => {
    const { admin, a, b, c, group, ring, hangUp, phoneOf } = await createReception(server);
    async function rung() {
      const x = await ring();
      const names = [a, b, c].filter(phoneOf).map(({ name }) => name);
      await hangUp(x);
      return names;
    }
    for (let round = 0; round < 5; round++) {
      await a.put('/members/me/state', { state: 'busy' });
      expect(await rung()).toEqual([b.name]);
      await admin.patch(`/groups/${group.id}`, { memberIds: [a.id, c.id] });
      expect(await rung()).toEqual([c.name]);
      await a.put('/members/me/state', { state: 'available' });
      expect(await rung()).toEqual([a.name, c.name]);
      await admin.patch(`/groups/${group.id}`, { memberIds: [a.id, b.id] });
    }
  });

  it('is settled by the database when no event told of the change', async () => {
    const { a, b, ring, hangUp, phoneOf } = await createReception(server);
    await hangUp(await ring());
    await server.db.update(members).set({ chosenState: 'away' }).where(eq(members.id, a.id));
    await ring();
    expect([phoneOf(a), phoneOf(b).status]).toEqual([undefined, 'ringing']);
  });

  it('serves waiting callers in the order that they came', async () => {
    const { a, b, talk, ring, hangUp, accept, voicesHeardBy, phoneOf } = await createReception(server, {
      group: { waitSec: 120 },
    });
    await b.put('/members/me/state', { state: 'away' });
    let { x: served } = await talk(a);
    for (const next of [await ring(), await ring(), await ring()]) {
      await hangUp(served);
      await accept(a);
      expect(voicesHeardBy(phoneOf(a))).toEqual([next.number]);
      served = next;
    }
  });

  it('includes a member who becomes available while the caller waits', async () => {
    const { a, b, talk, ring, act, phoneOf } = await createReception(server, { group: { waitSec: 120 } });
    await b.put('/members/me/state', { state: 'away' });
    await talk(a);
    await ring();
    expect(phoneOf(b)).toBeUndefined();
    await act(() => b.put('/members/me/state', { state: 'available' }));
    expect(phoneOf(b).status).toBe('ringing');
  });

  it('gives the call to one of two who accept in the same instant', async () => {
    const { a, b, ring, act, pass, hangUp, phoneOf, callOf, stateOf, voicesHeardBy } = await createReception(server);
    const x = await ring();
    const phones = [phoneOf(a), phoneOf(b)];
    await act(() => phones.forEach((phone) => server.network.pickUp(phone)));
    const { id } = await callOf(x);
    const replies = await act(() => Promise.all([a, b].map((member) => member.request('post', `/calls/${id}/answer`))));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const [winner, loser] = replies[0].status === 200 ? [a, b] : [b, a];
    expect(phoneOf(loser).heard.at(-1)).toMatchObject({ name: 'call_taken' });
    await pass(5);
    expect([voicesHeardBy(x), phoneOf(loser)]).toEqual([[winner.mobileNumber], undefined]);
    expect([await stateOf(winner), await stateOf(loser)]).toEqual(['in_call', 'available']);
    await hangUp(x);
    expect(phones.map(({ status }) => status)).toEqual(['ended', 'ended']);
  });
});
