import { eventually, expectHearing, expectStatus } from '@/tests/scenarios/support/expectations';
import { describe, expect, test } from 'vitest';
import { anna, ben, company, outsider, startAdapter } from './support/adapter';

const otherCompany = '+35891234600';
const pastPatienceMs = 30_000;

const expectRefusal = (line) => eventually(() => expect(line.sip.statuses).toEqual([100, 180, 503]), pastPatienceMs);

describe.concurrent('with no server', () => {
  test('a caller hears ringing until one is back, and then has no time limit', async (context) => {
    const { phones, telephony, perform, connect, nextArrival, events } = await startAdapter(context);
    await telephony.setOutageNumbers(new Map([[company, anna]]));
    await telephony.disconnect();
    await phones.pass(1);
    const x = await phones.dial({ from: outsider, to: company });
    await expectHearing(x, 'ringback');
    await phones.pass(2);
    await connect();
    await perform({ type: 'signal_ringing', lineId: (await nextArrival()).lineId });
    await phones.pass(15);
    expect([x.status(), phones.ringsAt(anna), events]).toEqual(['ringing', [], []]);
  });

  test('a call that comes while Asterisk starts gets through', async (context) => {
    const { phones, nextArrival } = await startAdapter(context);
    await phones.asterisk.kill();
    await phones.dial({ from: outsider, to: company });
    await phones.asterisk.start();
    expect(await nextArrival()).toMatchObject({ from: outsider, to: company });
  });

  test('the latest outage numbers outlive a restart of Asterisk, in any spelling', async (context) => {
    const { phones, telephony } = await startAdapter(context, { env: { SIP_NUMBER_FORMAT: 'national-FI' } });
    await telephony.setOutageNumbers(
      new Map([
        [company, ben],
        [otherCompany, ben],
      ]),
    );
    await telephony.setOutageNumbers(new Map([[company, anna]]));
    await telephony.disconnect();
    // Asterisk writes its database to disk once a second.
    await phones.pass(3);
    await phones.asterisk.kill();
    await phones.asterisk.start();

    const spellings = [company, '35891234500', '0035891234500', '091234500'];
    for (const to of spellings) await phones.dial({ from: outsider, to, withheld: true });
    await expectRefusal(await phones.dial({ from: outsider, to: otherCompany }));
    await eventually(() =>
      expect(phones.ringsAt('0502220001').map(({ callerId }) => callerId)).toEqual(spellings.map(() => '091234500')),
    );
    expect(phones.ringsAt('0502220002')).toEqual([]);
  });

  test('a call is refused unanswered when no outage number was ever set', async (context) => {
    const { phones, telephony } = await startAdapter(context);
    await telephony.disconnect();
    await expectRefusal(await phones.dial({ from: outsider, to: company }));
    await phones.expectNothingLeft();
  });

  test('a caller who is handed back goes to the outage number at once, but not round again', async (context) => {
    const { phones, telephony, nextArrival } = await startAdapter(context);
    await telephony.setOutageNumbers(new Map([[company, anna]]));
    await phones.dial({ from: outsider, to: company });
    await telephony.handBack((await nextArrival()).lineId);
    await phones.nextRing(anna);
    expect((await telephony.snapshot()).lines).toEqual([]);

    const forwarded = await phones.dial({ from: company, to: '091234500' });
    await telephony.handBack((await nextArrival()).lineId);
    await expectStatus(forwarded, 'refused');
    expect(phones.ringsAt(anna)).toHaveLength(1);
  });
});
