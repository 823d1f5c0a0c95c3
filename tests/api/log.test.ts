import { matchesLogFilter } from '@shared/log/log-filter';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createFirm } from '../support/firm';
import { logCalls, readLog } from '../support/logged-calls';
import { createReception } from '../support/reception';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const finnish = { country: 'FI', timezone: 'Europe/Helsinki' };
const idsOf = (rows) => rows.map(({ id }) => id);

test('pages run newest first, and neither repeat nor skip calls of the same instant or after a new one', async () => {
  const firm = await createFirm(server);
  const times = ['09:00', '11:00', '10:00', '10:00', '10:00'];
  const rows = await logCalls(
    server,
    firm,
    times.map((time) => ({ startedAt: `2026-05-04T${time}Z` })),
  );
  const first = await firm.agents[0].get('/calls?limit=2');
  await logCalls(server, firm, [{}]);
  const rest = await firm.agents[0].get(`/calls?limit=3&cursor=${first.nextCursor}`);

  const listed = [...first.items, ...rest.items];
  expect(listed.map(({ startedAt }) => startedAt.slice(11, 16))).toEqual(times.toSorted().reverse());
  expect(idsOf(listed).sort()).toEqual(idsOf(rows).sort());
  expect(rest.nextCursor).toBeNull();
});

test.each([
  ['from=2026-05-05&to=2026-05-04', 'to'],
  ['from=2026-02-30', 'from'],
  ['number=sales', 'number'],
  ['outcome=lost', 'outcome'],
  ['hour=24', 'hour'],
  ['cursor=12_34', 'cursor'],
])('%s is refused at its field', async (query, field) => {
  const { status, body } = await (await createFirm(server, { agents: 0 })).admin.request('get', `/calls?${query}`);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

describe('searching', () => {
  let firm;
  beforeAll(async () => {
    firm = await createFirm(server);
    await logCalls(server, firm, [
      { callerName: 'Åsa Lindström', outside: '+358401234567' },
      { callerName: 'Øystein 100% Bø', outside: '+46701234000', direction: 'outbound' },
      { callerName: 'Test Oy', outside: '+358509876543', talk: [[firm.agents[2], 5]] },
      { callerName: 'Aino Aalto', outside: '+358445550001', direction: 'internal' },
    ]);
  });

  test.each([
    ...['asa', 'LINDSTRÖM', 'lindstrom åsa', 'Lindstro\u0308m', 'ström', 'li'].map((text) => [text, ['Åsa Lindström']]),
    ...[
      '040 123 4567',
      '+358 (0)40-1234567',
      '00358401234567',
      '358401234567',
      '040 12',
      '4567',
      'tel:+358401234567',
    ].map((text) => [text, ['Åsa Lindström']]),
    ['1234', ['Åsa Lindström', 'Øystein 100% Bø']],
    ...['øystein', '+46', '100%'].map((text) => [text, ['Øystein 100% Bø']]),
    ['castren', ['Test Oy']],
    ...['%', 'tes_', '\\', 'nobody', '044 5550001'].map((text) => [text, []]),
  ])('%s finds %j, in the log and among live rows', async (search, names) => {
    const namesOf = (rows) => rows.map(({ callerName }) => callerName).sort();
    expect(namesOf(await readLog(firm.admin, { search }))).toEqual(names);
    expect(namesOf((await readLog(firm.admin)).filter((row) => matchesLogFilter(row, { search }, finnish)))).toEqual(
      names,
    );
  });
});

test('any combination of filters lists what the rule for live rows accepts, also behind thousands of other calls', async () => {
  const firm = await createFirm(server);
  const [numbers, groups] = [0, 1].map(() => [randomUUID(), randomUUID()]);
  const one = fc.constantFrom;
  const direction = one('inbound', 'outbound', 'internal');
  const call = fc.record({
    startedAt: fc.integer({ min: 0, max: 280 * 24 }).map((hours) => Date.UTC(2026, 1, 1, hours, 30)),
    direction,
    outside: one('+358401234567', '+358509876543', ''),
    callerName: one('Test Oy', 'Åsa Lindström', null),
    numberId: one(...numbers),
    groupId: one(...groups, null),
    end: fc.oneof(
      fc.record({
        talk: fc.subarray(
          firm.agents.map((member) => [member, 30]),
          { minLength: 1 },
        ),
      }),
      fc.record({ status: one('missed', 'voicemail', 'failed'), missReason: one('closed', 'busy') }),
    ),
  });
  const varied = fc.sample(fc.noBias(call), { seed: 6, numRuns: 300 }).map(({ end, ...rest }) => ({ ...rest, ...end }));
  const alike = Array.from({ length: 3050 }, (_, index) => ({ startedAt: Date.UTC(2026, 11, 1, 10, 0, index) }));
  await logCalls(server, firm, [...varied, ...alike]);
  await logCalls(server, await createFirm(server, { agents: 0 }), varied);
  const everything = await readLog(firm.admin);
  expect(everything).toHaveLength(3350);

  const criteria = {
    from: one('2026-03-29', '2026-10-25'),
    to: one('2026-10-25', '2026-12-01'),
    number: one(...numbers, '040 123 4567'),
    member: one(...idsOf(firm.agents)),
    group: one(...groups),
    direction,
    outcome: one('answered', 'missed', 'voicemail', 'failed'),
    reason: one('closed', 'busy'),
    hour: fc.integer({ min: 0, max: 23 }),
    search: one('test', 'asa lind', '050 987', 'berg'),
  };
  const filters = fc
    .tuple(fc.record(criteria), fc.subarray(Object.keys(criteria), { minLength: 1, maxLength: 3 }))
    .map(([values, names]) => Object.fromEntries(names.map((name) => [name, values[name]])));
  const listsTheMatches = async (filter) => {
    const query = `/calls?limit=20&${new URLSearchParams(filter)}`;
    const first = await firm.admin.get(query);
    const second = first.nextCursor ? (await firm.admin.get(`${query}&cursor=${first.nextCursor}`)).items : [];
    // The alike calls match or fail together, so one is asked for them all.
    const candidates = matchesLogFilter(everything[0], filter, finnish)
      ? everything.slice(0, 40)
      : everything.slice(alike.length);
    const expected = candidates.filter((row) => matchesLogFilter(row, filter, finnish));
    expect(idsOf([...first.items, ...second])).toEqual(idsOf(expected.slice(0, 40)));
  };
  await fc.assert(fc.asyncProperty(filters, listsTheMatches), { seed: 6, numRuns: 50 });
});

test('a real call is found behind thousands of others by parts of its words, also after its caller is named', async () => {
  const reception = await createReception(server);
  const { a, admin, talk, hangUp } = reception;
  const { x, id } = await talk(a, '+358407654321');
  await hangUp(x);
  const later = Array.from({ length: 3050 }, (_, index) => ({
    startedAt: server.clock.now() + 1000 + index,
    outside: `+35840100${String(index).padStart(4, '0')}`,
  }));
  const fromDesk = { startedAt: server.clock.now(), direction: 'internal', callerName: 'Desk 040' };
  const [internal] = await logCalls(server, reception, [fromDesk, ...later]);
  const found = async (filter) => idsOf(await readLog(a, filter));

  for (const search of ['alto ain', 'aa', '7654', '040 765', '040'])
    expect(await found({ search, outcome: 'answered' }), search).toEqual([id]);
  for (const search of ['040', '4', 'desk'])
    expect(await found({ search, direction: 'internal' }), search).toEqual([internal.id]);
  await admin.post('/contacts', { name: 'Åsa Lindström', numbers: ['040 765 4321'] });
  await expect.poll(() => found({ search: 'ström' })).toEqual([id]);
});

test('a call is logged once it has ended, for everyone who took part, and its transfer names both members', async () => {
  const { a, b, c, talk, act, accept, hangUp, logged } = await createReception(server);
  const { x, id } = await talk(a);
  await act(() => a.post(`/calls/${id}/transfer`, { targetType: 'member', targetId: c.id }));
  await accept(c);
  expect(await readLog(b)).toEqual([]);
  await hangUp(x);

  for (const [member, ids] of [
    [a, [id]],
    [b, []],
    [c, [id]],
  ])
    expect(idsOf(await readLog(b, { member: member.id }))).toEqual(ids);
  const { events } = await logged(id);
  expect(events.find(({ type }) => type === 'transfer')).toMatchObject({
    callId: id,
    memberId: a.id,
    detail: 'Aino Aalto → Cecilia Castrén (blind, started)',
  });
  expect(events.at(-1).type).toBe('hangup');
});

test('a note reaches every device, and does not replace a colleague’s that its writer has not seen', async () => {
  const firm = await createFirm(server);
  const [a, b] = firm.agents;
  const [{ id }] = await logCalls(server, firm, [{}]);
  const { events } = await b.listen();
  await a.patch(`/calls/${id}`, { note: 'Wants an offer', replaces: null });
  await expect.poll(() => events.find(({ type }) => type === 'call_record')?.call.note).toBe('Wants an offer');

  const late = await b.request('patch', `/calls/${id}`, { note: 'Wrong number', replaces: null });
  expect([late.status, late.body.code]).toEqual([409, 'edit_conflict']);
  expect((await b.get(`/calls/${id}`)).note).toBe('Wants an offer');
  expect((await b.patch(`/calls/${id}`, { note: ' ' })).note).toBeNull();
});

test('logged calls follow their caller’s shared contact, also one that was saved during the call', async () => {
  const reception = await createReception(server);
  const { a, admin, talk, hangUp } = reception;
  const outside = reception.nextOutsider();
  const other = await createFirm(server, { agents: 0 });
  await Promise.all([reception, other].map((firm) => logCalls(server, firm, [{ outside }])));
  const names = async (filter = {}) => (await readLog(a, filter)).map(({ callerName }) => callerName);
  const { events } = await a.listen();

  const { x } = await talk(a, outside);
  const contact = await admin.post('/contacts', { name: 'Päivi Laine', numbers: [outside] });
  await expect
    .poll(() => events.find(({ type }) => type === 'caller_names')?.names)
    .toEqual({ [outside]: 'Päivi Laine' });
  await hangUp(x);
  await expect.poll(() => names({ search: 'paivi' })).toEqual(['Päivi Laine', 'Päivi Laine']);
  expect((await readLog(other.admin))[0].callerName).toBeNull();

  await admin.delete(`/contacts/${contact.id}`);
  await expect.poll(() => names()).toEqual([null, null]);
});
