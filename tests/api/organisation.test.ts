import { subcommands } from '@/server/operator/subcommands';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createFirm, signedIn } from '../support/firm';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const org = (name, options = {}) =>
  subcommands[name].run(
    Object.entries(options).flatMap(([option, value]) => [`--${option}`, `${value}`]),
    server,
  );

describe('the org command', () => {
  const details = (name, prefixes) => ({
    name,
    country: 'fi',
    timezone: 'Europe/Helsinki',
    'admin-email': `${name}@example.com`,
    'admin-name': 'Maija Mäkelä',
    'number-prefixes': prefixes,
    licences: 3,
    'valid-until': '2090-12-31',
  });

  test('creates an organisation whose administrator can start at once', async () => {
    await org('create', details('Tammi', '+358 20 456, 0035813999'));
    const admin = signedIn(server, 'tammi@example.com');
    expect(await admin.get('/me')).toMatchObject({
      member: { role: 'admin' },
      organisation: { country: 'FI', language: 'fi', numberPrefixes: ['+35820456', '+35813999'] },
      licence: { state: 'active', validUntil: '2090-12-31' },
    });
    expect(await org('list')).toContain('3 active, 1 in use, first ending 2090-12-31');
  });

  test('names every wrong option, and what already belongs to someone else', async () => {
    await org('create', details('Kuusi', '+35820700'));
    await expect(org('create', { ...details('Haapa', '09123'), timezone: 'Helsinki' })).rejects.toThrow(
      /--timezone: .*\n--number-prefixes: /,
    );
    await expect(org('create', details('Haapa', '+358207001'))).rejects.toThrow('belongs to Kuusi');
    await expect(org('create', details('Kuusi', '+35820800'))).rejects.toThrow('already a member');
    await org('create', details('Haapa', '+35820800'));
    await expect(org('allot-prefixes', { org: 'haapa', 'number-prefixes': '+358207' })).rejects.toThrow(
      'belongs to Kuusi',
    );
  });

  test('puts a mistyped or departed administrator right, with a new address or a present member', async () => {
    await org('create', { ...details('Paju', '+35820300'), licences: 1 });
    const appoint = (id, email) => org('appoint-admin', { org: id, 'admin-email': email });
    await expect(appoint('Paju', 'right@example.com')).rejects.toThrow('"add-licences" adds one');
    await org('add-licences', { org: 'Paju', licences: 1, 'valid-until': '2090-12-31' });
    await appoint('Paju', 'right@example.com');
    expect((await signedIn(server, 'right@example.com').get('/licences')).items).toHaveLength(2);

    const { orgId, agents } = await createFirm(server, { agents: 1, spareLicences: 0 });
    await expect(appoint('Paju', agents[0].email)).rejects.toThrow('already belongs to a member');
    await appoint(orgId, agents[0].email);
    expect((await agents[0].get('/audit')).items).toMatchObject([{ actorName: null, changes: [{ to: 'admin' }] }]);
  });

  test('withdraws a prefix that no number needs, and another organisation can then have it', async () => {
    await org('create', details('Pihlaja', '+358206'));
    const admin = signedIn(server, 'pihlaja@example.com');
    const { member } = await admin.get('/me');
    await admin.post('/numbers', { e164: '+358206001234', entryTargetType: 'member', entryTargetId: member.id });
    const prefixes = (list) => ({ org: 'Pihlaja', 'number-prefixes': list });
    await expect(org('withdraw-prefixes', prefixes('+3582060'))).rejects.toThrow('not one of the prefixes');
    await expect(org('withdraw-prefixes', prefixes('+358206'))).rejects.toThrow('still uses +358206001234');
    await org('allot-prefixes', prefixes('+35820600'));
    expect(await org('withdraw-prefixes', prefixes('+358206'))).toBe('Pihlaja now has +35820600.');
    expect(await org('create', details('Vaahtera', '+35820601'))).toContain('Created');
  });

  test('warns of a last day that has passed', async () => {
    const past = { 'valid-until': '2020-12-31' };
    expect(await org('create', { ...details('Leppa', '+35820900'), ...past })).toContain('have expired');
    expect(await org('add-licences', { org: 'Leppa', licences: 1, ...past })).toContain('have expired');
    expect(await org('renew-licences', { org: 'Leppa', ...past })).toContain('have expired');
    expect((await signedIn(server, 'leppa@example.com').get('/me')).licence.state).toBe('expired');
  });

  test('suspends, resumes, renews and adds licences of a running server', async () => {
    const { orgId, admin, agents } = await createFirm(server, { agents: 1, spareLicences: 0 });
    const { closed } = await agents[0].listen();
    await org('suspend-licences', { org: orgId, member: agents[0].email });
    expect(await closed).toMatchObject({ reason: 'licence' });
    await org('resume-licences', { org: orgId });
    await org('add-licences', { org: orgId, licences: 1, 'valid-until': '2080-01-01' });
    await org('renew-licences', { org: orgId, 'valid-until': '2100-01-01' });
    const { items } = await admin.get('/licences');
    expect(items.map(({ state, validUntil }) => `${state} ${validUntil}`)).toEqual(Array(3).fill('active 2100-01-01'));
  });
});

describe('licences', () => {
  test('one licence goes to one member when two administrators assign it at once', async () => {
    const firm = await createFirm(server, { agents: 0, spareLicences: 1 });
    const unlicensed = [await firm.addMember({ licence: null }), await firm.addMember({ licence: null })];
    const free = (await firm.admin.get('/licences')).items.find((licence) => !licence.memberId);
    const replies = await Promise.all(
      unlicensed.map(({ id }) => firm.admin.request('patch', `/licences/${free.id}`, { memberId: id })),
    );
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
    const admitted = await Promise.all(unlicensed.map(async (member) => (await member.get('/me')).member.licensed));
    expect(admitted).toEqual(replies.map((reply) => reply.status === 200));
  });

  test('colleagues are told when one runs out at midnight', async () => {
    const firm = await createFirm(server, { agents: 0 });
    await firm.addMember({ licence: { validUntil: '2040-06-30' } });
    server.clock.set('2040-06-30T23:55:00+03:00');
    const { events } = await firm.admin.listen();
    server.clock.set('2040-07-01T00:00:00+03:00');
    const told = () => {
      server.clock.advance(60_000);
      return events.filter(({ type }) => type === 'setup').map(({ resource, at }) => `${resource} ${at}`);
    };
    await expect.poll(told).toEqual(['licences 2040-06-30T21:00:00.000Z', 'members 2040-06-30T21:00:00.000Z']);
  });

  test('the last licensed administrator keeps theirs', async () => {
    const { admin } = await createFirm(server);
    const { licence } = await admin.get('/me');
    expect((await admin.request('patch', `/licences/${licence.id}`, { memberId: null })).body.code).toBe('last_admin');
    expect((await admin.get('/me')).licence).toEqual(licence);
  });
});

describe('organisation settings', () => {
  test('a change is audited, and the standard voicemail follows the language', async () => {
    const { admin, voicemailMessageId } = await createFirm(server);
    await admin.patch('/organisation', { language: 'sv', outageNumber: '040 123 4567', version: 1 });
    expect(await admin.get(`/messages/${voicemailMessageId}`)).toMatchObject({ name: 'Röstbrevlåda', language: 'sv' });
    expect((await admin.get('/audit')).items).toMatchObject([
      {
        actorName: 'Maija Mäkelä',
        subjectType: 'organisation',
        changes: [
          { field: 'language', from: 'en', to: 'sv' },
          { field: 'outageNumber', from: null, to: '+358401234567' },
        ],
      },
    ]);
    expect((await admin.request('patch', '/organisation', { name: 'Late Oy', version: 1 })).body.code).toBe(
      'edit_conflict',
    );
  });

  test.each([
    ['allowForeign', '+46701234567'],
    ['allowPremiumRate', '+358600123456'],
  ])('%s stays on while a member has %s, who would stop ringing unseen', async (setting, mobileNumber) => {
    const { admin, addMember } = await createFirm(server, { agents: 0, [setting]: true });
    const { id, name } = await addMember({ mobileNumber });
    const bar = () => admin.request('patch', '/organisation', { [setting]: false });
    expect((await bar()).body).toMatchObject({ code: 'mobile_barred', message: expect.stringContaining(name) });
    await admin.patch(`/members/${id}`, { mobileNumber: null });
    expect((await bar()).body[setting]).toBe(false);
  });

  test.each([
    ['timezone', 'Mars/Olympus'],
    ['outageNumber', '+46701234567'],
    ['recordingRetentionDays', 0],
  ])('%s cannot be %j', async (field, value) => {
    const { admin } = await createFirm(server, { agents: 0 });
    const { status, body } = await admin.request('patch', '/organisation', { [field]: value });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });
});
