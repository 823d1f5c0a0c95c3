import { eventually, expectStatus, expectTalking } from '@/tests/scenarios/support/expectations';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { anna, ben, company, outsider, startAdapter } from './support/adapter';
import { startSipPhones } from './support/sip-phones';
import { userIn } from './support/sip/message';

const account = { username: 'koivu', password: String.raw`s;e\;c=r>e[t] #"$--;` };
const login = { SIP_USERNAME: account.username, SIP_PASSWORD: account.password };

async function expectCallsBothWays({ phones, telephony, perform, answeredCaller, answeredMember }) {
  await eventually(async () => expect(await telephony.isTrunkUp()).toBe(true), 30_000);
  const [x, a] = [await answeredCaller(), await answeredMember(anna)];
  await perform({ type: 'join_bridge', bridgeId: 'talk', lineIds: [x.lineId, a.lineId] });
  await expectTalking(x, a);
  await a.hangUp();
  await perform({ type: 'hang_up', lineId: x.lineId, reason: 'normal' });
  await perform({ type: 'destroy_bridge', bridgeId: 'talk' });
  await expectStatus(x, 'ended');
  await phones.expectNothingLeft();
  return a.sip.invite;
}

async function expectDialToFail({ phones, dial, expectEvent }) {
  await dial('a', anna);
  await expectEvent({ type: 'line_ended', lineId: 'a', cause: 'network' });
  expect(phones.ringsAt(anna)).toEqual([]);
}

async function makeCertificate({ onTestFinished }) {
  const folder = await mkdtemp(join(tmpdir(), 'luuri-tls-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1';
  await promisify(execFile)('openssl', [...request.split(' '), '-out', cert, '-keyout', key]);
  return {
    certificate: { cert: await readFile(cert), key: await readFile(key) },
    env: { SIP_TLS_CERT: cert, SIP_TLS_KEY: key, SIP_TLS_CA: cert },
  };
}

describe.concurrent('the trunk', () => {
  test('carries calls over TCP', async (context) => {
    const invite = await expectCallsBothWays(await startAdapter(context, { protocol: 'tcp' }));
    expect(invite.header('Via')).toContain('SIP/2.0/TCP');
  });

  test('carries calls over TLS', async (context) => {
    const invite = await expectCallsBothWays(
      await startAdapter(context, { protocol: 'tls', ...(await makeCertificate(context)) }),
    );
    expect(invite.header('Via')).toContain('SIP/2.0/TLS');
  });

  test('gets no call when its certificate is not trusted', async (context) => {
    const [{ env }, { certificate }] = await Promise.all([makeCertificate(context), makeCertificate(context)]);
    await expectDialToFail(await startAdapter(context, { protocol: 'tls', env, certificate }));
  });

  for (const protocol of ['udp', 'tcp']) {
    test(`is registered with over ${protocol}, and has its challenges answered`, async (context) => {
      const adapter = await startAdapter(context, { protocol, account, env: { ...login, SIP_DOMAIN: 'localhost' } });
      const { phones, nextArrival } = adapter;
      const registration = await eventually(
        () => phones.trunk.registrations[0] ?? expect.fail('Not registered'),
        30_000,
      );
      expect(registration.header('To')).toBe('<sip:koivu@localhost>');
      expect((await expectCallsBothWays(adapter)).uri).toBe(`sip:${anna}@localhost`);
      expect(new Set(phones.trunk.challenged.map(({ method }) => method))).toEqual(new Set(['REGISTER', 'INVITE']));

      await phones.dial({ from: outsider, to: company, target: userIn(registration.header('Contact')) });
      expect(await nextArrival()).toMatchObject({ from: outsider, to: company });
    });
  }

  test('counts a wrong password as a fault of the network, not as a refusal by the member', async (context) => {
    await expectDialToFail(
      await startAdapter(context, { account, env: { ...login, SIP_PASSWORD: 'wrong', SIP_REGISTER: 'no' } }),
    );
  });

  test('is told the public address from behind NAT, and numbers in its own spelling', async (context) => {
    const env = { SIP_PUBLIC_ADDRESS: '127.0.0.9', SIP_NUMBER_FORMAT: 'digits' };
    const { phones, dial } = await startAdapter(context, { env });
    await dial('a', anna);
    const { sip, callerId } = await phones.nextRing('358502220001');
    expect(callerId).toBe('35891234500');
    for (const part of [sip.invite.header('Via'), sip.invite.header('Contact'), sip.invite.body])
      expect(part).toContain('127.0.0.9');
  });

  test('is known to be down once it stops answering', async (context) => {
    const { phones, telephony } = await startAdapter(context);
    await eventually(async () => expect(await telephony.isTrunkUp()).toBe(true));
    phones.trunk.close();
    await eventually(async () => expect(await telephony.isTrunkUp()).toBe(false), 40_000);
  });

  test('is the only one that can call in', async (context) => {
    const { phones, arrivals } = await startAdapter(context);
    const stranger = await startSipPhones(() => phones.asterisk.sipPort, { host: '127.0.0.2' });
    context.onTestFinished(stranger.trunk.close);
    for (const call of [{ to: company }, { to: anna }, { to: company, spelled: 'trunk' }]) {
      const line = await stranger.dial({ from: outsider, ...call });
      await eventually(() => expect(line.sip.statuses).toContain(401));
    }
    expect([arrivals, phones.trunk.calls]).toEqual([[], []]);
  });

  test('cannot make Asterisk call elsewhere with a redirect', async (context) => {
    const { phones, dial, expectEvent, arrivals } = await startAdapter(context);
    phones.setHandset(anna, (call) => call.respond(302, { Contact: `<sip:${ben}@${phones.trunk.address}>` }));
    await dial('a', anna);
    await expectEvent(expect.objectContaining({ type: 'line_ended', lineId: 'a' }));
    await phones.expectNothingLeft();
    expect([arrivals, phones.ringsAt(ben)]).toEqual([[], []]);
  });
});
