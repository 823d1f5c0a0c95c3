import { startServer } from '@/server/start-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { apiClient } from '../support/api-client';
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

/** A has picked up when the database goes, and pressed 1 so long ago. */
async function acceptInOutage(agoMs) {
  const reception = await start();
  const { server, network, proxy, a, ring, act, phoneOf, callOf } = reception;
  const x = await ring();
  const { id } = await callOf(x);
  await act(() => network.pickUp(phoneOf(a)));
  proxy.cut();
  network.press(phoneOf(a), '1');
  await network.idle();
  server.clock.advance(agoMs);
  return { ...reception, x, id };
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

  it('a caller in a menu hears music, and then the whole of what they chose', async () => {
    const { server, network, proxy, admin, ring, nextNumber, settled } = await start();
    const say = (text) => admin.post('/messages', { name: text.slice(0, 20), text, language: 'en' });
    const [greeting, hours] = [await say('Welcome'), await say('We are open on weekdays from eight. '.repeat(10))];
    const options = [{ digit: '1', targetType: 'message', targetId: hours.id }];
    const menu = await admin.post('/menus', { name: 'Main', greetingMessageId: greeting.id, timeoutSec: 15, options });
    const number = await admin.post('/numbers', {
      e164: nextNumber(),
      entryTargetType: 'menu',
      entryTargetId: menu.id,
    });
    const x = await ring(undefined, number.e164);
    proxy.cut();
    network.press(x, '1');
    for (const ms of [10_000, 80_000]) await network.idle().then(() => server.clock.advance(ms));
    await expect.poll(() => network.hears(x).background).toBe('music');

    proxy.restore();
    await expect.poll(() => admin.get('/calls/live')).toMatchObject({ items: [{ at: { id: hours.id } }] });
    await settled();
    server.clock.advance(3000);
    await settled();
    expect(network.hears(x)).toMatchObject({ background: null, sound: expect.anything() });
  });

  it('a member who accepts is credited from when they are connected', async () => {
    const { proxy, a, x, callOf, voicesHeardBy } = await acceptInOutage(30_000);
    proxy.restore();
    await expect.poll(() => voicesHeardBy(x)).toEqual([a.mobileNumber]);
    expect((await callOf(x)).waitSec).toBeGreaterThanOrEqual(30);
  });

  it('a caller who gives up before a member who accepted is connected is logged as missed', async () => {
    const { network, proxy, x, id, logged } = await acceptInOutage(10_000);
    network.hangUp(x);
    await network.idle();
    proxy.restore();
    await expect.poll(() => logged(id)).toMatchObject({ endedAt: expect.any(String) });
    expect(await logged(id)).toMatchObject({ status: 'missed', talkSec: 0 });
  });

  it('a member who accepts and then gives up does not take the caller down with them', async () => {
    const { network, proxy, a, b, x, phoneOf, callOf, accept, voicesHeardBy } = await acceptInOutage(5000);
    network.hangUp(phoneOf(a));
    await network.idle();
    proxy.restore();
    await expect.poll(() => callOf(x)).toMatchObject({ rings: [{ member: { id: b.id } }] });
    await expect.poll(() => b.request('get', '/health')).toMatchObject({ status: 200 });
    await accept(b);
    await expect.poll(() => voicesHeardBy(x)).toEqual([b.mobileNumber]);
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

  it('for one server only, whose standby comes and goes, it carries on from where the standby left off', async () => {
    const { server, network, database, proxy, a, b, talk, phoneOf, voicesHeardBy } = await start();
    const standby = await startServer({ ...server.settings, databaseUrl: database.url }, server.adapters);
    const { x, id } = await talk(a);
    const onStandby = apiClient(standby.url, a.accessToken);
    await onStandby.get('/me');
    proxy.cut();
    const transfer = () => onStandby.post(`/calls/${id}/transfer`, { targetType: 'member', targetId: b.id });
    await expect.poll(transfer).toMatchObject({ rings: [{ member: { id: b.id } }] });
    network.pickUp(phoneOf(b));
    network.press(phoneOf(b), '1');
    await expect.poll(() => voicesHeardBy(x)).toEqual([b.mobileNumber]);
    await standby.stop();

    proxy.restore();
    await expect.poll(() => b.post(`/calls/${id}/hold`)).toMatchObject({ status: 'on_hold' });
    await b.post(`/calls/${id}/resume`);
    expect(voicesHeardBy(x)).toEqual([b.mobileNumber]);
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
