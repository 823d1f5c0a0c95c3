import {
  eventually,
  expectHearing,
  expectStatus,
  expectTalking,
  withWaits,
} from '@/tests/scenarios/support/expectations';
import { openOffice } from '@/tests/scenarios/support/office';
import { signedIn } from '@/tests/support/firm';
import { describe, expect, test } from 'vitest';
import { startAsterisk } from './support/asterisk';
import { startKamailio } from './support/kamailio';
import { reservePort } from './support/ports';
import { deploy } from './support/production';
import { startSipPhones } from './support/sip-phones';

/** Two pairs of server and Asterisk with one database, behind Kamailio. The office's devices use the first server. */
async function startCluster({ onTestFinished }) {
  const port = await reservePort();
  const phones = await startSipPhones(() => port);
  onTestFinished(phones.trunk.close);
  const deployment = await deploy();
  onTestFinished(deployment.close);

  async function startPair() {
    const asterisk = await startAsterisk({ env: { SIP_TRUNK: `127.0.0.1:${port}` } });
    onTestFinished(asterisk.stop);
    return { asterisk, server: await deployment.startServer(asterisk.env) };
  }
  const pairs = await Promise.all([startPair(), startPair()]);
  const kamailio = await startKamailio(
    port,
    pairs.map(({ asterisk }) => asterisk.env.SIP_LISTEN),
    phones.trunk.address,
  );
  onTestFinished(kamailio.stop);

  const holdings = () => Promise.all(pairs.map(({ asterisk }) => asterisk.leftovers()));
  async function leftovers() {
    const all = await holdings();
    return { lines: all.flatMap(({ lines }) => lines), bridges: all.flatMap(({ bridges }) => bridges) };
  }
  const world = withWaits({ ...phones, leftovers });
  const office = await openOffice({ phones: world, server: pairs[0].server });

  async function answer(call, member) {
    const line = await office.ring(member);
    await line.pickUp();
    await call.act(member, 'answer');
    await expectTalking(call.x, line);
    return line;
  }
  const lineCounts = async () => (await holdings()).map(({ lines }) => lines.length);
  return { port, phones: world, pairs, office, main: await office.number(office.a), answer, lineCounts };
}

// One at a time, since ten servers would use up PostgreSQL's 100 connections.
describe('two pairs behind Kamailio', () => {
  test('a device on one server transfers a call that the other holds', async (context) => {
    const { pairs, office, main, answer, lineCounts } = await startCluster(context);
    const call = await office.call(main);
    const aLine = await answer(call, office.a);
    const { server: idle } = pairs[(await lineCounts()).indexOf(0)];
    await call.transfer(signedIn(idle, office.a.email), office.b);
    await expectStatus(aLine, 'ended');
    const bLine = await answer(call, office.b);
    await office.hangUpAndExpectNothingLeft(bLine);
    await expectStatus(call.x, 'ended');
    await call.expectLogged({ status: 'completed', handlerMemberId: office.b.id });
  });

  test('two calls that reach both pairs at once ring a member one at a time', async (context) => {
    const { phones, office, main, lineCounts } = await startCluster(context);
    for (let round = 0; round < 5; round++) {
      const callers = await Promise.all(
        [1, 2].map(() => phones.dial({ from: office.firm.nextOutsider(), to: main.e164 })),
      );
      const ringing = () => phones.ringsAt(office.a.mobileNumber).filter((line) => line.status() === 'ringing');
      await eventually(async () => expect((await office.admin.get('/calls/live')).items).toHaveLength(2));
      await eventually(async () => expect([(await lineCounts()).sort(), ringing().length]).toEqual([[1, 2], 1]));
      await phones.pass(0.5);
      expect(ringing()).toHaveLength(1);
      await office.hangUpAndExpectNothingLeft(...callers);
    }
  });

  test('new calls go to the other pair when a server stops, and when its Asterisk does too', async (context) => {
    const { pairs, office, main, answer } = await startCluster(context);
    for (const part of [pairs[1].server, pairs[1].asterisk]) {
      await part.kill();
      for (let turn = 0; turn < pairs.length; turn++) {
        const call = await office.call(main);
        await answer(call, office.a);
        await call.x.hangUp();
        await call.expectLogged({ status: 'completed' });
      }
    }
  });

  test('an Asterisk that is being taken out keeps its call and gets no new ones', async (context) => {
    const { pairs, office, main, answer, lineCounts } = await startCluster(context);
    const [first, toB] = [await office.call(main), await office.number(office.b)];
    const aLine = await answer(first, office.a);
    const { asterisk } = pairs[(await lineCounts()).indexOf(2)];
    const stopped = asterisk.command('core stop gracefully');
    await eventually(async () => expect(await asterisk.command('core show uptime')).toContain('shutdown'));
    for (let turn = 0; turn < pairs.length; turn++) {
      const call = await office.call(toB);
      await answer(call, office.b);
      await call.x.hangUp();
      await call.expectLogged({ status: 'completed' });
    }
    await expectTalking(first.x, aLine);
    await Promise.all([first.x.hangUp(), aLine.hangUp(), stopped]);
  });

  test('with no server at all the outage number rings, and a stranger is turned away', async (context) => {
    const { port, phones, pairs, office, main } = await startCluster(context);
    const outageNumber = office.firm.nextOutsider();
    await office.admin.patch('/organisation', { outageNumber });
    for (const { asterisk, server } of pairs) {
      await eventually(async () => expect(await asterisk.command('database show')).toContain(outageNumber));
      await server.kill();
    }
    const x = await phones.dial({ from: office.firm.nextOutsider(), to: main.e164 });
    await expectHearing(x, 'ringback');
    const line = await phones.nextRing(outageNumber, 60_000);
    await line.pickUp();
    await expectTalking(x, line);

    const stranger = await startSipPhones(() => port, { host: '127.0.0.2' });
    context.onTestFinished(stranger.trunk.close);
    const refused = await stranger.dial({ from: x.number, to: main.e164 });
    await eventually(() => expect(refused.sip.statuses).toEqual([403]));
  });
});
