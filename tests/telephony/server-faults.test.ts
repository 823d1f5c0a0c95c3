import { startAsteriskWorld } from '@/tests/scenarios/support/asterisk-world';
import { eventually, expectHearing, expectStatus, expectTalking } from '@/tests/scenarios/support/expectations';
import { openOffice } from '@/tests/scenarios/support/office';
import { ffmpegConverter } from '@/server/audio/ffmpeg';
import { signedIn } from '@/tests/support/firm';
import { startProxy } from '@/tests/support/proxy';
import { describe, expect, test } from 'vitest';
import { deploy } from './support/production';

/** A test with the production server as a process of its own, on its own Asterisk. */
const fault = (name, play, { cuttable = false } = {}) =>
  test(name, async ({ onTestFailed, onTestFinished }) => {
    const [phones, deployment] = await Promise.all([startAsteriskWorld(), deploy()]);
    onTestFinished(() => deployment.close().finally(phones.close));
    let server = await deployment.startServer(phones.asterisk.env);
    const links = cuttable && {
      ari: await startProxy(phones.asterisk.env.ARI_URL),
      database: await startProxy(server.db.$client.options.connectionString),
    };
    if (links) {
      onTestFinished(() => Object.values(links).forEach((link) => link.close()));
      await server.kill();
      server = await deployment.startServer({
        ...phones.asterisk.env,
        ARI_URL: links.ari.url,
        DATABASE_URL: links.database.url,
      });
    }
    onTestFailed(() => console.log(server.output()));
    const office = await openOffice({ phones, server });

    async function answer(call, member) {
      const line = await office.ring(member);
      await line.pickUp();
      await call.act(member, 'answer');
      return line;
    }

    await play({
      ...office,
      ...{ phones, deployment, server, links, answer },
      async talk(member, numberFields = {}) {
        const call = await office.call(await office.number(member, numberFields));
        const line = await answer(call, member);
        await expectTalking(call.x, line);
        return { ...call, line };
      },
      async crash(meanwhile = () => {}) {
        await server.kill();
        await meanwhile();
        await server.start();
      },
      async voicesOn(call) {
        const { recordingUrl } = await call.expectLogged({ recordingUrl: expect.any(String) });
        const stored = Buffer.from(await (await fetch(recordingUrl)).arrayBuffer());
        return phones.voicesIn(await ffmpegConverter.toCallAudio(stored));
      },
    });
  });

describe.concurrent('kill -9 of the server', () => {
  fault('in a menu: the caller’s key still leads on', async (office) => {
    const { a } = office;
    const call = await office.call(await office.number(await office.menu('Welcome. For sales, press one.', { 1: a })));
    await expectStatus(call.x, 'up');
    await office.crash();
    await eventually(async () => expect(await call.refused(a, 'hold')).not.toContain('lines_down'));
    await call.x.press('1');
    await expectTalking(call.x, await office.answer(call, a));
    await office.hangUpAndExpectNothingLeft(call.x);
  });

  fault('while ringing: one declines, one picks up, and a new caller rings meanwhile', async (office) => {
    const { a, b, c, phones } = office;
    const direct = await office.number(c);
    const call = await office.call(await office.number(await office.group([a, b], { ringTimeoutSec: 60 })));
    const [first, second] = await Promise.all([a, b].map(office.ring));
    let newcomer;
    await office.crash(async () => {
      await first.refuse();
      await second.pickUp();
      newcomer = await phones.dial({ from: office.firm.nextOutsider(), to: direct.e164 });
      await expectHearing(newcomer, 'ringback');
    });
    await call.expectLive({ rings: [{ member: { id: b.id }, pickedUp: true }] });
    await call.act(b, 'answer');
    await expectTalking(call.x, second);
    await office.ring(c);
    await office.hangUpAndExpectNothingLeft(call.x, newcomer);
  });

  fault('while talking: the conversation goes on, and a hang-up meanwhile is noticed', async (office) => {
    const { a, b } = office;
    const [staying, leaving] = [await office.talk(a), await office.talk(b)];
    await office.crash(async () => {
      await leaving.x.hangUp();
      await expectTalking(staying.x, staying.line);
    });
    await leaving.expectLogged({ status: 'completed' });
    await expectStatus(leaving.line, 'ended');
    await Promise.all([office.expectState(a, 'in_call'), office.expectState(b, 'available')]);
    await expectTalking(staying.x, staying.line);
    await staying.transfer(a, b);
    await expectTalking(staying.x, await office.answer(staying, b));
    await office.hangUpAndExpectNothingLeft(staying.x);
  });

  fault('on hold: the music plays on, and the call can be resumed', async (office) => {
    const call = await office.talk(office.a);
    await call.act(office.a, 'hold');
    await office.crash(() => expectHearing(call.x, 'music'));
    await Promise.all([expectHearing(call.x, 'music'), expectHearing(call.line)]);
    await call.act(office.a, 'resume');
    await expectTalking(call.x, call.line);
    await office.hangUpAndExpectNothingLeft(call.line);
  });

  fault('while consulting: the agent’s hang-up meanwhile completes the transfer', async (office) => {
    const { a, b } = office;
    const call = await office.talk(a);
    await call.transfer(a, b, 'announced');
    const target = await office.answer(call, b);
    await office.crash(async () => {
      await Promise.all([expectTalking(call.line, target), expectHearing(call.x, 'music')]);
      await call.line.hangUp();
    });
    await expectTalking(call.x, target);
    await office.expectState(a, 'available');
    await office.hangUpAndExpectNothingLeft(call.x);
    await call.expectLogged({ status: 'completed', handlerMemberId: b.id });
  });

  fault('while recording: no audio is lost, whether the call ends meanwhile or goes on', async (office) => {
    const { a, b, c } = office;
    const [staying, leaving] = [
      await office.talk(a, { recordCalls: true }),
      await office.talk(b, { recordCalls: true }),
    ];
    await office.phones.pass(2);
    await office.crash(() => leaving.x.hangUp());
    expect(await office.voicesOn(leaving)).toEqual([b.mobileNumber, leaving.x.number]);

    await staying.transfer(a, c);
    await expectTalking(staying.x, await office.answer(staying, c));
    await office.phones.pass(1);
    await office.hangUpAndExpectNothingLeft(staying.x);
    expect(await office.voicesOn(staying)).toEqual([a.mobileNumber, c.mobileNumber, staying.x.number]);
  });

  fault('in voicemail: a message finished meanwhile is kept', async (office) => {
    const { phones } = office;
    const call = await office.call(
      await office.number(await office.group([], { overflow: await office.message('Hi.') })),
    );
    await eventually(async () => expect(await call.entries('voicemail')).toHaveLength(1));
    await phones.pass(2);
    await office.crash(async () => {
      await phones.pass(2);
      await call.x.hangUp();
    });
    expect(await office.voicesOn(call)).toEqual([call.x.number]);
    await call.expectLogged({ status: 'voicemail', hasVoicemail: true });
    await office.hangUpAndExpectNothingLeft();
  });
});

describe.concurrent('a standby', () => {
  for (const [signal, fate] of [
    ['SIGKILL', 'killed'],
    ['SIGTERM', 'stopped'],
    ['SIGSTOP', 'frozen'],
  ]) {
    fault(`takes over the calls of a server that is ${fate}`, async (office) => {
      const { a, b, server, phones } = office;
      const standby = await office.deployment.startServer(phones.asterisk.env);
      const [staying, leaving] = [await office.talk(a), await office.talk(b)];
      server.signal(signal);
      if (signal === 'SIGTERM') expect(await server.exited()).toBe(0);
      await leaving.x.hangUp();
      await eventually(() => expect(leaving.line.status()).toBe('ended'), 30_000);
      await signedIn(standby, a.email).post(`/calls/${staying.id}/hold`);
      await expectHearing(staying.x, 'music');

      // Back again, the first server stands by in its turn and passes requests on.
      await (signal === 'SIGSTOP' ? server.signal('SIGCONT') : server.start());
      await eventually(() => staying.act(a, 'resume'));
      await expectTalking(staying.x, staying.line);
      await leaving.expectLogged({ status: 'completed' });
      await office.hangUpAndExpectNothingLeft(staying.x);
    });
  }
});

describe.concurrent('Asterisk', () => {
  fault('restarts: its calls are closed as failed, and the next call is taken', async (office) => {
    const { a, phones } = office;
    const call = await office.talk(a);
    await phones.asterisk.kill();
    expect(await a.request('get', '/health')).toMatchObject({ status: 503, body: { asterisk: 'down' } });
    await phones.asterisk.start();
    await call.expectLogged({ status: 'failed' });
    await office.expectState(a, 'available');
    await office.hangUpAndExpectNothingLeft((await office.talk(a)).x);
  });
});

describe.concurrent('a broken link', () => {
  const broken = (name, play) => fault(name, play, { cuttable: true });

  broken('to Asterisk for 5 s, while the caller hangs up: the row is closed and the member is free', async (office) => {
    const call = await office.talk(office.a);
    office.links.ari.cut();
    await call.x.hangUp();
    await office.phones.pass(5);
    office.links.ari.restore();
    await call.expectLogged({ status: 'completed' });
    await office.hangUpAndExpectNothingLeft();
  });

  broken('to PostgreSQL: a conversation goes on, and a new caller reaches the outage number', async (office) => {
    const { admin, a, b, firm, phones, links } = office;
    const { outageNumber } = await admin.patch('/organisation', { outageNumber: firm.nextOutsider() });
    const number = await office.number(b);
    const call = await office.talk(a);
    links.database.cut();
    const newcomer = await phones.dial({ from: firm.nextOutsider(), to: number.e164 });
    await expectHearing(newcomer, 'ringback');
    const standIn = await phones.nextRing(outageNumber, 30_000);
    await standIn.pickUp();
    await Promise.all([expectTalking(newcomer, standIn), expectTalking(call.x, call.line)]);

    links.database.restore();
    await eventually(() => call.act(a, 'hold'));
    await Promise.all([expectHearing(call.x, 'music'), expectTalking(newcomer, standIn)]);
    await office.hangUpAndExpectNothingLeft(call.x, newcomer);
    expect(office.ringCounts(b)).toEqual([0]);
  });
});
