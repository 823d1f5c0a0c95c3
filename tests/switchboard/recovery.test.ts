import { describe, expect, it, onTestFinished } from 'vitest';
import { createReception } from '../support/reception';
import { startTestServer } from '../support/test-server';

async function start(options = {}) {
  const server = await startTestServer();
  onTestFinished(() => server.stop().finally(server.network.stop));
  return { server, network: server.network, ...(await createReception(server, options)) };
}

describe('the link to the phone system', () => {
  it('drops for 5 s while the caller hangs up: the row is closed and the member is free', async () => {
    const { network, a, talk, act, pass, hangUp, logged, stateOf } = await start();
    const { x, id } = await talk(a);
    await act(network.dropLink);
    await hangUp(x);
    await pass(5);
    expect(await a.request('post', `/calls/${id}/hold`)).toMatchObject({ status: 503, body: { code: 'lines_down' } });
    await act(network.restoreLink);
    expect([(await logged(id)).status, await stateOf(a)]).toEqual(['completed', 'available']);
    expect([network.liveLines(), network.bridgeIds()]).toEqual([[], []]);
  });

  it('drops while a group is rung: its members are not used up meanwhile', async () => {
    const { network, b, ring, act, pass, accept, voicesHeardBy } = await start({ group: { strategy: 'in_order' } });
    const x = await ring();
    await act(network.dropLink);
    await pass(50);
    await act(network.restoreLink);
    await accept(b);
    expect(voicesHeardBy(x)).toEqual([b.mobileNumber]);
  });

  it('stays down for minutes: members are freed, and a conversation is left to finish', async () => {
    const { network, a, talk, act, pass, hangUp, logged, stateOf, voicesHeardBy } = await start();
    const { x, id } = await talk(a);
    await act(network.dropLink);
    await pass(120);
    expect([(await logged(id)).status, await stateOf(a)]).toEqual(['failed', 'available']);
    await act(network.restoreLink);
    expect(voicesHeardBy(x)).toEqual([a.mobileNumber]);
    await hangUp(x);
    expect([network.liveLines(), network.bridgeIds()]).toEqual([[], []]);
  });
});

describe('the phone system', () => {
  it('restarts: its calls are closed as failed at the time that it went', async () => {
    const { network, a, talk, ring, act, pass, logged, live, stateOf } = await start();
    const { id } = await talk(a);
    await ring();
    await pass(10);
    await act(network.stop);
    await pass(40);
    await act(network.start);
    const call = await logged(id);
    expect([call.status, await stateOf(a), await live()]).toEqual(['failed', 'available', []]);
    expect(call.talkSec).toBeLessThan(40);
  });

  it('is down for minutes: health says so, dialling is refused, and the server reconnects unaided', async () => {
    const { network, a, talk, act, pass, voicesHeardBy } = await start();
    await act(network.stop);
    await pass(300);
    expect(await a.request('get', '/health')).toMatchObject({ status: 503, body: { asterisk: 'down' } });
    expect((await a.request('post', '/calls', { to: '0401234567' })).body.code).toBe('lines_down');
    await act(network.start);
    expect(voicesHeardBy((await talk(a)).x)).toEqual([a.mobileNumber]);
  });
});

describe('a server that restarts', () => {
  it('rings a member whose return time passed after the restart', async () => {
    const { server, a, ring, hangUp, pass, phoneOf } = await start();
    await a.put('/members/me/state', { state: 'busy', stateUntil: new Date(server.clock.now() + 60_000) });
    await server.restart();
    const early = await ring();
    expect(phoneOf(a)).toBeUndefined();
    await hangUp(early);
    await pass(120);
    await ring();
    expect(phoneOf(a).status).toBe('ringing');
  });

  it('goes on with round robin from where it was', async () => {
    const { server, a, b, talk, ring, hangUp, phoneOf } = await start({ group: { strategy: 'round_robin' } });
    for (const member of [a, b, a]) await hangUp((await talk(member)).x);
    await server.restart();
    await ring();
    expect([phoneOf(a), phoneOf(b).status]).toEqual([undefined, 'ringing']);
  });

  it('carries out a step that was saved just before the end', async () => {
    const { server, a, c, talk, act, accept, phoneOf, voicesHeardBy, callOf } = await start();
    const { x, id } = await talk(a);
    server.services.telephony.perform = () => new Promise(() => {});
    a.post(`/calls/${id}/transfer`, { targetType: 'member', targetId: c.id }).catch(() => {});
    await expect.poll(async () => (await callOf(x)).transfer).not.toBeNull();
    expect([voicesHeardBy(x), phoneOf(c)]).toEqual([[a.mobileNumber], undefined]);

    await act(server.restart);
    await accept(c);
    expect([voicesHeardBy(x), phoneOf(a)]).toEqual([[c.mobileNumber], undefined]);
  });

  it('adopts a caller whose arrival was missed, and hangs up lines that belong to no call', async () => {
    const { server, network, a, number, act, accept, live, voicesHeardBy } = await start();
    let x;
    await act(() =>
      server.restart(async () => {
        const deaf = network.telephony(String);
        deaf.connect({ connected() {}, disconnected() {}, arrived() {}, reported() {} });
        x = network.call({ from: '+358401234567', to: number.e164 });
        await deaf.perform({
          type: 'dial',
          lineId: 'stray',
          to: '+358407654321',
          callerId: number.e164,
          timeoutSec: 60,
        });
        await deaf.perform({ type: 'join_bridge', bridgeId: 'stray', lineIds: [] });
        await deaf.disconnect();
      }),
    );
    expect([network.lineOf('+358407654321'), network.bridgeIds()]).toEqual([undefined, []]);
    await accept(a);
    expect([voicesHeardBy(x), (await live()).length]).toEqual([[a.mobileNumber], 1]);
  });
});
