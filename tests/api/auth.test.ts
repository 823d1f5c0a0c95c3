import { licences, signInCodes } from '@/drizzle/schema';
import { limits } from '@shared/limits';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { apiClient } from '../support/api-client';
import { createFirm } from '../support/firm';
import { startTestServer } from '../support/test-server';

let server, firm, anyone;
beforeAll(async () => {
  server = await startTestServer();
  firm = await createFirm(server, { agents: 0 });
  anyone = apiClient(server.url);
});
afterAll(() => server.stop());

const minutes = 60_000;
const signIn = (body, headers?) => anyone.request('post', '/auth/signin', body, headers);
const refresh = ({ refreshToken }) => anyone.request('post', '/auth/refresh', { refreshToken });
const holding = ({ accessToken }) => apiClient(server.url, () => accessToken);
const mailTo = (email) => server.mailbox.mails.findLast((mail) => mail.to === email);
const another = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function codeFor(email) {
  expect((await signIn({ email })).status).toBe(202);
  return /\d{6}/.exec(mailTo(email).text)[0];
}

describe('the sign-in code', () => {
  test('signs in once, however the address and the code are typed', async () => {
    const { email, id } = await firm.addMember();
    const code = await codeFor(email);
    expect(JSON.stringify(await server.db.select().from(signInCodes))).not.toContain(`"${code}"`);

    const { body } = await signIn({ email: ` ${email.toUpperCase()} `, code: `${code.slice(0, 3)} ${code.slice(3)}` });
    expect(await holding(body).get('/me')).toMatchObject({ member: { id }, licence: { state: 'active' } });
    expect((await signIn({ email, code })).body.code).toBe('code_expired');
  });

  test('runs out after ten minutes, and gives way to a newer one', async () => {
    const { email } = await firm.addMember();
    const first = await codeFor(email);
    server.clock.advance(10 * minutes);
    expect((await signIn({ email, code: first })).body.code).toBe('code_expired');
    const [second, third] = [await codeFor(email), await codeFor(email)];
    expect((await signIn({ email, code: second === third ? another(third) : second })).body.code).toBe('wrong_code');
    expect((await signIn({ email, code: third })).status).toBe(200);
  });

  test('allows five tries, also when they come at once', async () => {
    const { email } = await firm.addMember();
    const code = await codeFor(email);
    const replies = await Promise.all(Array.from({ length: 12 }, () => signIn({ email, code: another(code) })));
    expect(replies.filter((reply) => reply.body.code === 'wrong_code')).toHaveLength(limits.signInCodeAttempts);
    expect((await signIn({ email, code })).status).toBe(401);
  });

  test('is mailed at most ten times an hour, and the last one keeps working', async () => {
    const { email } = await firm.addMember();
    let code;
    for (let sent = 0; sent < limits.signInCodesPerEmailPerHour; sent++) code = await codeFor(email);
    const refused = await signIn({ email });
    expect([refused.status, refused.body.message]).toEqual([429, 'Too many tries. Wait 60 min and try again.']);
    expect((await signIn({ email, code })).status).toBe(200);
    server.clock.advance(61 * minutes);
    await codeFor(email);
  });

  test('comes in the language of the request', async () => {
    await signIn({ email: 'svea@example.com' }, { 'Accept-Language': 'sv-FI,sv;q=0.9' });
    expect(mailTo('svea@example.com').subject).toMatch(/^\d{6} är din inloggningskod/);
  });

  test('reaches a stranger too, who only then learns that they are no member', async () => {
    const email = 'stranger@example.com';
    const { body } = await signIn({ email, code: await codeFor(email) });
    expect(await holding(body).request('get', '/me')).toMatchObject({
      status: 403,
      body: { code: 'not_member', message: 'Not a member of any organisation' },
    });
  });

  test('lets fifty colleagues behind one address in at once', async () => {
    const emails = Array.from({ length: 50 }, (_, index) => `colleague${index}@example.com`);
    const replies = await Promise.all(emails.map(async (email) => signIn({ email, code: await codeFor(email) })));
    expect(new Set(replies.map((reply) => reply.status))).toEqual(new Set([200]));
  });
});

describe('tokens', () => {
  test('an access token lasts a quarter of an hour, and a refresh token is no access token', async () => {
    const tokens = await firm.admin.signIn();
    expect((await holding({ accessToken: tokens.refreshToken }).request('get', '/me')).status).toBe(401);
    server.clock.advance(15 * minutes);
    expect((await holding(tokens).request('get', '/me')).status).toBe(401);
    expect((await holding((await refresh(tokens)).body).request('get', '/me')).status).toBe(200);
  });

  test('a phone that lost the reply to a refresh stays signed in', async () => {
    const first = await firm.admin.signIn();
    await refresh(first);
    server.clock.advance(3 * 24 * 60 * minutes);
    const second = (await refresh(first)).body;
    await holding(second).get('/me');
    expect((await refresh(second)).status).toBe(200);
  });

  test.each([
    ['its successor has refreshed', (second) => refresh(second)],
    ['its successor has made a request', (second) => holding(second).get('/me')],
  ])('a refresh token reused after %s ends that sign-in and no other', async (_case, use) => {
    const [first, otherDevice] = [await firm.admin.signIn(), await firm.admin.signIn()];
    const second = (await refresh(first)).body;
    await use(second);
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(second)).status).toBe(401);
    expect((await holding(second).request('get', '/me')).status).toBe(401);
    expect((await holding(otherDevice).request('get', '/me')).status).toBe(200);
  });

  test('signing out ends both tokens and closes the socket', async () => {
    const tokens = await firm.admin.signIn();
    const { closed } = await holding(tokens).listen();
    await anyone.post('/auth/signout', { refreshToken: tokens.refreshToken });
    expect(await closed).toEqual({ code: 4401, reason: 'unauthenticated' });
    expect((await holding(tokens).request('get', '/me')).status).toBe(401);
    expect((await refresh(tokens)).status).toBe(401);
  });
});

describe('the licence gate', () => {
  test('a suspended licence blocks the next request, and /me still says why', async () => {
    const member = await firm.addMember();
    await member.get('/contacts');
    await server.db.update(licences).set({ suspended: true }).where(eq(licences.memberId, member.id));
    expect(await member.request('get', '/contacts')).toMatchObject({ status: 403, body: { code: 'licence' } });
    expect(await member.get('/me')).toMatchObject({
      organisation: { name: 'Koivu Oy' },
      licence: { state: 'suspended' },
    });
  });

  test('a licence lasts through its last day in the organisation’s timezone, on the socket too', async () => {
    const member = await firm.addMember({ licence: { validUntil: '2040-01-15' } });
    server.clock.set('2040-01-15T21:58:00Z');
    await member.get('/contacts');
    const { closed, events } = await member.listen();

    server.clock.set('2040-01-15T22:00:00Z');
    expect((await member.request('get', '/contacts')).body.code).toBe('licence');
    await firm.admin.post('/contacts', { name: 'Test Oy', numbers: ['040 123 4567'] });
    expect(await closed).toEqual({ code: 4403, reason: 'licence' });
    expect(events.filter((event) => event.resource === 'contacts')).toEqual([]);
  });
});

test('a mail server that is down gives a clear 503', async () => {
  const mailless = await startTestServer({ mailer: { send: () => Promise.reject(new Error('refused')) } });
  const reply = await apiClient(mailless.url).request('post', '/auth/signin', { email: 'aino@example.com' });
  await mailless.stop();
  expect(reply).toMatchObject({ status: 503, body: { code: 'mail_down' } });
});
