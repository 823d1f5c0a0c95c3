import { startAsteriskWorld } from '@/tests/scenarios/support/asterisk-world';
import { eventually, expectHearing, expectStatus, expectTalking } from '@/tests/scenarios/support/expectations';
import { openOffice } from '@/tests/scenarios/support/office';
import { describe, expect, test } from 'vitest';
import { reservePort } from './support/ports';
import { deploy } from './support/production';
import { startProgram } from './support/program';

async function openForBusiness({ onTestFinished }) {
  const [phones, deployment] = await Promise.all([startAsteriskWorld({ realSounds: true }), deploy()]);
  onTestFinished(() => deployment.close().finally(phones.close));
  const server = await deployment.startServer(phones.asterisk.env);
  const office = await openOffice({ phones, server });
  const sales = await office.group([office.a, office.b], { strategy: 'simultaneous' });
  const main = await office.number(await office.menu('Welcome to Koivu. For sales, press 1.', { 1: sales }));
  return { phones, server, office, main, sales };
}

/** Real speech and music brush the tones that stand for voices, so other things may seem to be heard too. */
const expectSound = (line) => eventually(async () => expect(await line.hearing()).toContain('speech'));

const onTheWire = (line) => line.sip.received.map(({ text }) => text).join('');

function expectNoMobileNumber(line, members) {
  for (const { mobileNumber } of members) expect(onTheWire(line)).not.toContain(mobileNumber.replace('+358', ''));
}

async function acceptByKey(office, member) {
  const line = await office.ring(member);
  await line.pickUp();
  await expectSound(line);
  await line.press('1');
  return line;
}

describe.concurrent('the production build', () => {
  test('takes a call through a menu, a group and a transfer into the log', async (context) => {
    const { office, main, sales } = await openForBusiness(context);
    const { a, b, c, admin } = office;
    const { x, ...call } = await office.call(main);
    await expectSound(x);
    await x.press('1');
    const bLine = await office.ring(b);
    await expectHearing(x, 'ringback');
    const aLine = await acceptByKey(office, a);
    await expectTalking(x, aLine);
    await expectStatus(bLine, 'ended');
    expect(aLine.callerId).toBe(main.e164);

    await call.act(a, 'hold');
    await Promise.all([expectSound(x), expectHearing(aLine)]);
    await call.transfer(a, c);
    await expectStatus(aLine, 'ended');
    await expectTalking(x, await acceptByKey(office, c));
    await office.hangUpAndExpectNothingLeft(x);

    const row = { id: call.id, status: 'completed', fromE164: x.number, groupId: sales.id, handlerMemberId: c.id };
    expect((await admin.get('/calls')).items).toMatchObject([row]);
    expectNoMobileNumber(x, [a, b, c]);
  });

  test('takes a call from SIPp', async (context) => {
    const { phones, office, main } = await openForBusiness(context);
    const sipp = startProgram('sipp', [
      ...[phones.asterisk.env.SIP_LISTEN, '-sf', 'tests/telephony/sipp/caller.xml', '-m', '1', '-timeout', '90'],
      ...['-s', main.e164, '-key', 'caller', '0401234567', '-rtp_echo', '-nostdin'],
      ...['-i', '127.0.0.1', '-mi', '127.0.0.1', '-ci', '127.0.0.1', '-bind_local'],
      ...['-p', String(await reservePort()), '-mp', String(await reservePort())],
    ]);
    context.onTestFinished(sipp.kill);
    const line = await acceptByKey(office, office.a);
    // SIPp sends back what it hears, so the member's own voice has then travelled both ways.
    await expectHearing(line, line);
    await office.hangUpAndExpectNothingLeft(line);
    expect(await sipp.exited, sipp.output()).toBe(0);
    expect((await office.admin.get('/calls')).items).toMatchObject([
      { status: 'completed', fromE164: '+358401234567' },
    ]);
  });

  test('shows the display number on the wire, and no mobile number even after a transfer', async (context) => {
    const { phones, office, sales } = await openForBusiness(context);
    const { a, b, firm } = office;
    const shown = await office.number(sales, { kind: 'business', externalDisplayAllowed: true });
    const customer = firm.nextOutsider();
    const call = await office.place(a, { to: customer, displayNumberId: shown.id });
    await (await office.ring(a)).pickUp();
    const x = await phones.nextRing(customer);
    await x.pickUp();
    await expectHearing(x, a.mobileNumber);
    await call.transfer(a, b);
    const bLine = await acceptByKey(office, b);
    await expectTalking(x, bLine);
    await office.hangUpAndExpectNothingLeft(bLine);

    for (const header of ['From', 'P-Asserted-Identity'])
      expect(x.sip.invite.header(header)).toContain(`<sip:${shown.e164}@`);
    expectNoMobileNumber(x, [a, b]);
  });

  for (const [fault, strike, mend] of [
    ['down', (server) => server.kill(), (server) => server.start()],
    ['frozen', (server) => server.signal('SIGSTOP'), (server) => server.signal('SIGCONT')],
  ]) {
    test(`rings the outage number while the server is ${fault}, and leaves that call alone afterwards`, async (context) => {
      const { phones, server, office, main } = await openForBusiness(context);
      const outageNumber = office.firm.nextOutsider();
      await office.admin.patch('/organisation', { outageNumber });
      await eventually(async () => expect(await phones.asterisk.command('database show')).toContain(outageNumber));
      await strike(server);
      await phones.pass(1);

      const x = await phones.dial({ from: office.firm.nextOutsider(), to: main.e164 });
      await phones.pass(10);
      await expectHearing(x, 'ringback');
      expect(phones.ringsAt(outageNumber)).toEqual([]);
      const standIn = await phones.nextRing(outageNumber, 20_000);
      await standIn.pickUp();
      await expectTalking(x, standIn);
      expect(standIn.callerId).toBe(main.e164);

      await mend(server);
      const next = await office.call(main);
      await expectSound(next.x);
      await expectTalking(x, standIn);
      await office.hangUpAndExpectNothingLeft(x, next.x);
      expectNoMobileNumber(x, [{ mobileNumber: outageNumber }]);
    });
  }
});
