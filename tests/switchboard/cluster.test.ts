import { createPhoneNetwork } from '@/dev/phone-network/phone-network';
import { startServer } from '@/server/start-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { signedIn } from '../support/firm';
import { createReception } from '../support/reception';
import { startTestServer } from '../support/test-server';

/** Two servers on one database. The second has a phone system of its own, or stands by for the first one's. */
async function start({ standby = false, ...options } = {}) {
  const server = await startTestServer();
  const network = standby ? server.network : createPhoneNetwork(server.clock, { node: 'second' });
  const running = await startServer(server.settings, { ...server.adapters, telephony: network.telephony });
  let stopped;
  const stop = () => (stopped ??= running.stop());
  onTestFinished(async () => {
    await stop();
    await server.stop();
    for (const each of [network, server.network]) each.stop();
  });
  const second = { network, stop, as: (member) => signedIn(server, member.email, running.url) };
  return { server, second, ...(await createReception(server, options)) };
}

describe('a standby', () => {
  it('serves requests for calls that the other server controls, refusals included', async () => {
    const { server, second, a, b, c, talk, phoneOf } = await start({ standby: true });
    const { x, id } = await talk(a);
    expect((await second.as(a).post(`/calls/${id}/hold`)).status).toBe('on_hold');
    expect(server.network.hears(x).background).toBe('music');
    const refused = await second.as(c).request('post', `/calls/${id}/resume`);
    expect(refused).toMatchObject({ status: 403, body: { code: 'not_your_call' } });
    await second.as(b).post('/calls', { to: '0401234567' });
    expect(phoneOf(b).status).toBe('ringing');
  });

  it('takes the calls over, and a request sent in between waits for it', async () => {
    const { server, a, c, talk, phoneOf, voicesHeardBy } = await start({ standby: true });
    const { x, id } = await talk(a);
    await server.services.switchboard.releaseControl();
    await a.post(`/calls/${id}/transfer`, { targetType: 'member', targetId: c.id });
    server.network.pickUp(phoneOf(c));
    server.network.press(phoneOf(c), '1');
    await expect.poll(() => voicesHeardBy(x)).toEqual([c.mobileNumber]);
  });
});

describe('two phone systems', () => {
  it('never ring one member for two calls', async () => {
    const { server, second, admin, agents, group, number, live } = await start({ agents: 12 });
    await admin.patch(`/groups/${group.id}`, { memberIds: agents.map(({ id }) => id), strategy: 'in_order' });
    const networks = [server.network, second.network];
    agents.forEach((_, index) => networks[index % 2].call({ from: null, to: number.e164 }));
    const rung = () => networks.flatMap(({ lines }) => lines.flatMap((line) => (line.arrival ? [] : line.number)));
    await expect.poll(() => rung().sort()).toEqual(agents.map(({ mobileNumber }) => mobileNumber).sort());
    expect((await live()).map(({ rings }) => rings.length)).toEqual(agents.map(() => 1));
  });

  it('keep one line of waiting callers', async () => {
    const { second, a, b, number, talk, ring, hangUp, live, phoneOf } = await start({ group: { waitSec: 120 } });
    await b.put('/members/me/state', { state: 'away' });
    const { x } = await talk(a);
    const earlier = second.network.call({ from: null, to: number.e164 });
    await expect.poll(live).toHaveLength(2);
    await ring();
    await hangUp(x);
    await expect.poll(() => second.network.lineOf(a.mobileNumber)?.status).toBe('ringing');
    expect(phoneOf(a)).toBeUndefined();
    second.network.hangUp(earlier);
    await expect.poll(() => phoneOf(a)?.status).toBe('ringing');
  });

  it('know each other’s rings when a forwarded phone sends one back', async () => {
    const { second, a, number, ring, phoneOf } = await start();
    await ring();
    const echo = second.network.call({ from: phoneOf(a).shows, to: number.e164 });
    await expect.poll(() => echo.ending).toEqual({ by: 'switchboard', reason: 'busy' });
  });

  it('free the members of the one whose server never comes back', async () => {
    const { server, second, a, talk, logged, voicesHeardBy } = await start();
    const { id } = await second.as(a).post('/calls', { to: '0401234567' });
    await second.stop();
    const afterAMinute = () => (server.clock.advance(60_000), logged(id));
    await expect.poll(afterAMinute, { interval: 500, timeout: 30_000 }).toMatchObject({ status: 'failed' });
    expect(voicesHeardBy((await talk(a)).x)).toEqual([a.mobileNumber]);
  });
});
