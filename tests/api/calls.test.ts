import { callEndpoints } from '@shared/contracts/live-calls';
import { limits } from '@shared/limits';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createReception } from '../support/reception';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const refusal = (status, code) => ({ status, body: { code } });
const withKey = () => ({ 'Idempotency-Key': randomUUID() });

describe('dialling', () => {
  it('rings the member first and then the other party, who sees the chosen display number', async () => {
    const { admin, a, group, act, phoneOf, nextNumber, voicesHeardBy } = await createReception(server);
    const shown = await admin.post('/numbers', {
      e164: nextNumber(),
      entryTargetType: 'group',
      entryTargetId: group.id,
    });
    const reply = await a.request('post', '/calls', { to: '+358 (0)40-123 4567', displayNumberId: shown.id });
    expect(reply.status).toBe(201);
    expect(callEndpoints.dial.reply.parse(reply.body)).toMatchObject({
      direction: 'outbound',
      toE164: '+358401234567',
    });
    expect(server.network.lineOf('+358401234567')).toBeUndefined();

    await act(() => server.network.pickUp(phoneOf(a)));
    const other = server.network.lineOf('+358401234567');
    await act(() => server.network.pickUp(other));
    expect([other.shows, voicesHeardBy(other)]).toEqual([shown.e164, [a.mobileNumber]]);
  });

  it('refuses what cannot be dialled, in the member’s language, and rings nobody', async () => {
    const { a, b, c, live } = await createReception(server);
    const stranger = await createReception(server);
    await c.put('/members/me/state', { state: 'away' });
    const cases = [
      [a, { to: '112' }, 400, 'short_number'],
      [a, { to: '116 117' }, 400, 'short_number'],
      [a, { to: 'home' }, 400, 'invalid_number'],
      [a, { to: '+46701234567' }, 400, 'barred_number'],
      [a, { to: '0600 123456' }, 400, 'barred_number'],
      [a, {}, 400, 'invalid'],
      [a, { to: '0401234567', memberId: b.id }, 400, 'invalid'],
      [a, { to: '0401234567', displayNumberId: stranger.number.id }, 400, 'invalid'],
      [a, { memberId: stranger.a.id }, 404, 'not_found'],
      [a, { memberId: a.id }, 409, 'own_target'],
      [a, { memberId: c.id }, 409, 'target_unavailable'],
    ];
    const fresh = await createReception(server);
    cases.push([await fresh.addMember({ mobileNumber: null }), { to: '0401234567' }, 409, 'no_mobile']);
    for (const [member, body, status, code] of cases) {
      const replies = await Promise.all(
        ['en', 'fi', 'sv'].map((language) => member.request('post', '/calls', body, { 'Accept-Language': language })),
      );
      expect(replies[0], JSON.stringify(body)).toMatchObject(refusal(status, code));
      expect(new Set(replies.map((reply) => reply.body.message)).size).toBe(3);
    }
    expect(await live()).toEqual([]);
  });

  it('needs a number that may be shown, and a free phone', async () => {
    const { admin, a, b, number, talk } = await createReception(server);
    await talk(a);
    expect(await a.request('post', '/calls', { to: '0401234567' })).toMatchObject(refusal(409, 'already_in_call'));
    await admin.patch(`/numbers/${number.id}`, { externalDisplayAllowed: false });
    expect(await b.request('post', '/calls', { to: '0401234567' })).toMatchObject(refusal(409, 'no_display_number'));
  });

  it('is limited per member and minute', async () => {
    const { a, b, nextOutsider } = await createReception(server);
    for (let dialled = 0; dialled < limits.dialsPerMemberPerMinute; dialled++) {
      await a.post(`/calls/${(await a.post('/calls', { to: nextOutsider() })).id}/hangup`);
    }
    expect(await a.request('post', '/calls', { to: nextOutsider() })).toMatchObject(refusal(429, 'too_many_requests'));
    expect((await b.request('post', '/calls', { to: nextOutsider() })).status).toBe(201);
  });
});

describe('a retried request', () => {
  it('places one call, even after that call has ended', async () => {
    const { a, live, nextOutsider } = await createReception(server);
    const [body, key] = [{ to: nextOutsider() }, withKey()];
    const dial = async () => (await a.request('post', '/calls', body, key)).body;
    const [first, second] = await Promise.all([dial(), dial()]);
    expect(second.id).toBe(first.id);
    await a.post(`/calls/${first.id}/hangup`);
    expect(await dial()).toMatchObject({ id: first.id, endedAt: expect.any(String) });
    expect(await live()).toEqual([]);
  });

  it('controls the call once', async () => {
    const { a, talk } = await createReception(server);
    const { x, id } = await talk(a);
    const key = withKey();
    const send = (action, body = {}) => a.request('post', `/calls/${id}/${action}`, body, key);
    await Promise.all([send('digits', { digits: '12#' }), send('digits', { digits: '12#' })]);
    expect(x.receivedDigits).toBe('12#');

    await send('hold');
    await a.post(`/calls/${id}/resume`);
    expect((await send('hold')).body.status).toBe('answered');
    for (const reply of [await send('hangup'), await send('hangup')]) expect(reply.body.status).toBe('completed');
  });

  it('has a key of limited length', async () => {
    const { a } = await createReception(server);
    const key = { 'Idempotency-Key': 'k'.repeat(limits.idempotencyKeyLength + 1) };
    expect(await a.request('post', '/calls', { to: '0401234567' }, key)).toMatchObject(refusal(400, 'invalid'));
  });
});

describe('a live call', () => {
  it('is seen by every colleague, controlled by its handler and ended by an administrator', async () => {
    const { admin, a, c, talk, voicesHeardBy } = await createReception(server);
    const { x, id } = await talk(a);
    expect(callEndpoints.live.reply.parse(await c.get('/calls/live')).items).toMatchObject([
      { id, handlerName: a.name },
    ]);
    expect(await c.request('post', `/calls/${id}/hangup`)).toMatchObject(refusal(403, 'not_your_call'));
    expect((await a.post(`/calls/${id}/mute`, { muted: true })).mutedMemberIds).toEqual([a.id]);
    expect(voicesHeardBy(x)).toEqual([]);
    await admin.post(`/calls/${id}/hangup`);
    expect(x.status).toBe('ended');
    expect(await a.request('post', `/calls/${id}/hold`)).toMatchObject(refusal(409, 'call_ended'));
  });

  it('keeps, on every device, a note that was written before it ended', async () => {
    const { a, c, talk, hangUp } = await createReception(server);
    const { x, id } = await talk(a);
    await a.patch(`/calls/${id}`, { note: 'Wants an offer' });
    const { events } = await c.listen();
    await hangUp(x);
    const latest = () => events.findLast(({ callId }) => callId === id)?.call;
    await expect.poll(latest).toMatchObject({ status: 'completed', note: 'Wants an offer' });
  });

  it('does not exist for another organisation', async () => {
    const [{ talk }, { admin: outsider }] = [await createReception(server), await createReception(server)];
    const { x, id } = await talk();
    expect((await outsider.get('/calls/live')).items).toEqual([]);
    expect(await outsider.request('post', `/calls/${id}/hangup`)).toMatchObject(refusal(404, 'not_found'));
    expect(x.status).toBe('up');
  });
});

it('lists whom a member transfers to, the most used first', async () => {
  const { a, b, c, talk, hangUp } = await createReception(server);
  for (const target of [c, b, c]) {
    const { x, id } = await talk(a);
    await a.post(`/calls/${id}/transfer`, { targetType: 'member', targetId: target.id });
    await hangUp(x);
  }
  expect((await a.get('/calls/transfer-targets')).items).toEqual([
    { targetType: 'member', targetId: c.id, count: 2 },
    { targetType: 'member', targetId: b.id, count: 1 },
  ]);
  expect((await b.get('/calls/transfer-targets')).items).toEqual([]);
});
