import { startServer } from '@/server/start-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startProxy } from '../support/proxy';
import { createReception } from '../support/reception';
import { createTestDatabase } from '../support/test-database';
import { startTestServer } from '../support/test-server';

async function start(options = {}) {
  const database = await createTestDatabase();
  const proxy = await startProxy(database.url);
  const server = await startTestServer({}, { databaseUrl: proxy.url });
  onTestFinished(async () => {
    await server.stop();
    server.network.stop();
    proxy.close();
    await database.drop();
  });
  return { server, network: server.network, database, proxy, ...(await createReception(server, options)) };
}

describe('while PostgreSQL is down', () => {
  it('conversations go on, requests get 503, and the log catches up with the true times', async () => {
    const { server, network, proxy, a, b, talk, logged, stateOf, voicesHeardBy } = await start();
    const [leaving, staying] = [await talk(a), await talk(b)];
    const device = await b.listen();
    proxy.cut();
    const refused = await b.request('post', `/calls/${staying.id}/hold`);
    expect(refused).toMatchObject({ status: 503, body: { code: 'database_down' } });
    network.hangUp(leaving.x);
    await network.idle();
    const leftBy = server.clock.now();
    server.clock.advance(90_000);
    expect(voicesHeardBy(staying.x)).toEqual([b.mobileNumber]);

    proxy.restore();
    await expect.poll(() => logged(leaving.id)).toMatchObject({ status: 'completed' });
    expect(Date.parse((await logged(leaving.id)).endedAt)).toBeLessThanOrEqual(leftBy);
    expect([await stateOf(a), await stateOf(b)]).toEqual(['available', 'in_call']);
    expect((await b.post(`/calls/${staying.id}/hold`)).status).toBe('on_hold');
    await expect.poll(() => device.events.map(({ status }) => status)).toContain('on_hold');
  });

  it('a new caller hears ringing, and is put through when it is back', async () => {
    const { server, network, proxy, a, number, phoneOf, pass, accept, voicesHeardBy } = await start();
    proxy.cut();
    const x = network.call({ from: '+358401234567', to: number.e164 });
    await expect.poll(() => network.hears(x).background).toBe('ringback');
    server.clock.advance(7000);
    proxy.restore();
    await expect.poll(() => phoneOf(a)?.status).toBe('ringing');
    await pass(14);
    await accept(a);
    await expect.poll(() => voicesHeardBy(x)).toEqual([a.mobileNumber]);
  });

  it('a caller who has waited 15 s goes to the outage number, and is logged afterwards', async () => {
    const outageNumber = '+358409998877';
    const { server, network, proxy, admin, a, number, settled, voicesHeardBy } = await start({ outageNumber });
    await settled();
    proxy.cut();
    const x = network.call({ from: '+358401234567', to: number.e164 });
    await network.idle();
    server.clock.advance(15_000);
    await expect.poll(() => network.lineOf(outageNumber)?.status).toBe('ringing');
    network.pickUp(network.lineOf(outageNumber));

    proxy.restore();
    await expect.poll(() => admin.get('/calls')).toMatchObject({ items: [{ fromE164: x.number }] });
    expect(voicesHeardBy(x)).toEqual([outageNumber]);
    expect(network.lines.map((line) => line.number)).not.toContain(a.mobileNumber);
  });

  it('a step that was saved just as it went is not taken twice', async () => {
    const { network, proxy, a, ring, act, phoneOf, callOf, logged, hangUp, stateOf, voicesHeardBy } = await start();
    const x = await ring();
    const { id } = await callOf(x);
    await act(() => network.pickUp(phoneOf(a)));
    proxy.cutAfter('save_step');
    network.press(phoneOf(a), '1');
    await expect.poll(proxy.isCut).toBe(true);
    proxy.restore();

    await expect.poll(() => voicesHeardBy(x)).toEqual([a.mobileNumber]);
    await hangUp(x);
    await expect.poll(() => stateOf(a)).toBe('available');
    expect((await logged(id)).events.filter(({ type }) => type === 'answer')).toHaveLength(1);
  });

  it('for one server only, its standby takes the calls and keeps them', async () => {
    const { server, network, database, proxy, a, b, talk, phoneOf } = await start();
    const standby = await startServer({ ...server.settings, databaseUrl: database.url }, server.adapters);
    onTestFinished(() => standby.stop());
    const [leaving, staying] = [await talk(a), await talk(b)];
    proxy.cut();
    network.hangUp(leaving.x);
    await expect.poll(() => phoneOf(a)).toBeUndefined();

    proxy.restore();
    await expect.poll(() => b.post(`/calls/${staying.id}/hold`)).toMatchObject({ status: 'on_hold' });
    network.hangUp(staying.x);
    await expect.poll(network.liveLines).toEqual([]);
  });

  it('the server still stops promptly', async () => {
    const { server, network, proxy, a, talk, logged } = await start();
    const { x, id } = await talk(a);
    proxy.cut();
    network.hangUp(x);
    await server.restart(proxy.restore);
    await expect.poll(() => logged(id)).toMatchObject({ status: 'completed' });
  });
});
