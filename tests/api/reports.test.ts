import { storeSums } from '@/server/reports/store-sums';
import { storedUntil } from '@/server/reports/sums';
import { unansweredReasons } from '@shared/contracts/reports';
import { figureFilters, rowFilters } from '@shared/log/figure-filters';
import { addDays, localDate } from '@shared/schedule/wall-clock';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFirm } from '../support/firm';
import { logCalls, readLog } from '../support/logged-calls';
import { createReception } from '../support/reception';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

/** Takes in yesterday, since a test may run past midnight. */
function lately() {
  const to = localDate(server.clock.now(), 'Europe/Helsinki');
  return { from: addDays(to, -1), to };
}
const reportOf = (admin, period = lately()) => admin.get(`/reports?${new URLSearchParams(period)}`);

test('five ring and one answers, and a dialled call is not answered: two rows, none missed, 100% answered', async () => {
  const firm = await createReception(server, { agents: 5 });
  const { admin, agents, a, act, phoneOf, hangUp } = firm;
  await admin.patch(`/groups/${firm.group.id}`, { strategy: 'simultaneous', memberIds: agents.map(({ id }) => id) });
  const x = await firm.ring();
  expect(agents.map((member) => phoneOf(member)?.status)).toEqual(Array(5).fill('ringing'));
  await firm.accept(a);
  await hangUp(x);
  await act(() => a.post('/calls', { to: firm.nextOutsider() }));
  await act(() => server.network.pickUp(phoneOf(a)));
  await firm.pass(180);

  expect(await readLog(a)).toHaveLength(2);
  expect(await reportOf(admin)).toMatchObject({
    totals: { calls: 2, inbound: 1, outbound: 1, answered: 1, missed: 0, answeredPercent: 100 },
    byMember: [{ name: a.name, answered: 1 }],
    byGroup: [{ name: 'Sales', inbound: 1, answeredPercent: 100 }],
  });
});

test('a member who was only consulted is counted as the Log lists them, with no talk time', async () => {
  const { admin, a, c, talk, act, accept, pass, hangUp } = await createReception(server);
  const { x, id } = await talk(a);
  await act(() => a.post(`/calls/${id}/transfer`, { targetType: 'member', targetId: c.id, mode: 'announced' }));
  await accept(c);
  await pass(5);
  await act(() => a.post(`/calls/${id}/transfer/cancel`));
  await hangUp(x);
  expect((await reportOf(admin)).byMember).toMatchObject([
    { name: a.name, answered: 1 },
    { name: c.name, answered: 1, talkSec: 0 },
  ]);
  expect(await readLog(admin, rowFilters.member(c.id))).toHaveLength(1);
});

test('past days are added up once, and not while one of their calls goes on', async () => {
  const { admin, a, orgId, talk, hangUp } = await createReception(server);
  const { x } = await talk(a);
  const nextWeek = server.clock.now() + 7 * 86_400_000;
  await logCalls(server, { orgId }, [{ startedAt: server.clock.now() }]);
  await storeSums(server.db, orgId, nextWeek);
  await hangUp(x);
  await Promise.all([1, 2, 3].map(() => storeSums(server.db, orgId, nextWeek)));

  expect(await storedUntil(server.db, orgId)).toBeGreaterThan(0);
  expect(await reportOf(admin, { from: addDays(lately().to, -3), to: addDays(lately().to, 3) })).toMatchObject({
    totals: { answered: 1, missed: 1 },
    byMember: [{ name: a.name, answered: 1 }],
  });
});

test('the server adds up past days by itself', async () => {
  const firm = await createFirm(server, { agents: 0 });
  const [{ startedAt }] = await logCalls(server, firm, [{}]);
  const afterAnotherDay = () => {
    server.clock.advance(86_400_000);
    return storedUntil(server.db, firm.orgId);
  };
  await expect.poll(afterAnotherDay).toBeGreaterThan(startedAt.getTime());
});

test('a period that is still going on is compared with as much of the one before', async () => {
  const today = addDays(lately().to, 2);
  const [yesterday, weekAgo] = [addDays(today, -1), addDays(today, -7)];
  server.clock.set(`${today}T09:30+09:00`);
  const firm = await createFirm(server, { agents: 0, timezone: 'Asia/Tokyo' });
  const starts = [yesterday, weekAgo].flatMap((day) => [`${day}T09:29+09:00`, `${day}T09:40+09:00`]);
  await logCalls(
    server,
    firm,
    starts.map((startedAt) => ({ startedAt })),
  );

  const soFar = { until: expect.stringMatching(/^09:3\d$/), totals: { calls: 1 } };
  for (const [from, to, previous] of [
    [today, today, { to: yesterday, ...soFar }],
    [addDays(today, -4), addDays(today, 2), { to: weekAgo, ...soFar }],
    [addDays(today, -6), yesterday, { to: weekAgo, until: null, totals: { calls: 2 } }],
  ])
    expect((await reportOf(firm.admin, { from, to })).previous).toMatchObject(previous);
});

test.each([
  ['from=2026-05-05&to=2026-05-04', { to: 'The period ends before it starts.' }],
  ['from=2021-05-04&to=2026-05-04', { to: 'A report can cover at most 5 years.' }],
  ['from=2026-02-30&to=2026-01-01', { from: 'Give a real date as year-month-day, such as 2030-12-31.' }],
  ['from=4.5.2026&to=2026-05-04', { from: 'Give a real date as year-month-day, such as 2030-12-31.' }],
  ['from=2026-05-04', { to: 'This is required.' }],
  ['from=2021-05-04&to=2026-05-03', undefined],
])('the period %s gives %j', async (period, fields) => {
  const { admin } = await createFirm(server, { agents: 0 });
  for (const path of ['/reports', '/reports/csv']) {
    const { status, body } = await admin.request('get', `${path}?${period}`);
    expect([status, body.fields]).toEqual([fields ? 400 : 200, fields]);
  }
});

test.each([
  ['en', ',', ['Answered %', '66.7', '0']],
  ['fi', ';', ['Vastausprosentti', '66,7', '0']],
  ['sv', ';', ['Svarsandel', '66,7', '0']],
])(
  'the CSV in %s is written as that Excel reads it, and no name can begin a formula',
  async (language, delimiter, percentRow) => {
    const firm = await createFirm(server, { agents: 0, name: '@Koivu' });
    const [plain, odd] = await Promise.all(['Mäkelä; "Åke", nuorempi', '=1+1'].map((name) => firm.addMember({ name })));
    await logCalls(server, firm, [
      { talk: [[plain, 10]], groupId: randomUUID(), groupName: '+358 desk' },
      { talk: [[odd, 10]], groupId: randomUUID(), groupName: 'A,=2+2;-3' },
      {},
    ]);
    const response = await fetch(`${server.url}/reports/csv?${new URLSearchParams(lately())}`, {
      headers: { Authorization: `Bearer ${await firm.admin.accessToken()}`, 'Accept-Language': language },
    });
    const text = Buffer.from(await response.arrayBuffer()).toString();
    expect(response.headers.get('Content-Type')).toBe('text/csv; charset=utf-8');
    expect(text).toMatch(/^\ufeff.+\r\n/);

    const readAt = (separator) =>
      parse(text, { delimiter: separator, bom: true, relax_column_count: true, relax_quotes: true });
    const rows = readAt(delimiter);
    expect(rows).toEqual(
      expect.arrayContaining([percentRow, [plain.name, '1', '10', '10'], ["'=1+1", '1', '10', '10']]),
    );
    const cellsInAnyRegion = [',', ';'].flatMap(readAt).flat();
    expect(cellsInAnyRegion.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  },
);

/** A day on which the clocks are turned: at night, at midnight, and by half an hour. The last zone never turns them. */
const turningDays = [
  ['Europe/Helsinki', '2026-03-29'],
  ['Europe/Helsinki', '2026-10-25'],
  ['America/Santiago', '2022-09-11'],
  ['Atlantic/Azores', '2022-10-30'],
  ['Australia/Lord_Howe', '2022-04-03'],
  ['Asia/Kathmandu', '2026-01-01'],
];

const sum = (values) => values.reduce((total, value) => total + value, 0);
const mean = (values) => (values.length ? Math.round((10 * sum(values)) / values.length) / 10 : 0);
const inboundOf = (rows) => rows.filter(({ direction }) => direction === 'inbound');

function countOutcomes(rows) {
  const unanswered = inboundOf(rows).filter(({ answeredAt }) => !answeredAt);
  const withStatus = (wanted) => unanswered.filter(({ status }) => status === wanted).length;
  return {
    answered: inboundOf(rows).length - unanswered.length,
    missed: withStatus('missed'),
    voicemail: withStatus('voicemail'),
  };
}

function recount(rows) {
  const { answered, missed, voicemail } = countOutcomes(rows);
  return {
    ...{ inbound: inboundOf(rows).length, answered, missed, voicemail },
    answeredPercent: mean([...Array(answered).fill(100), ...Array(missed + voicemail).fill(0)]),
    averageWaitSec: mean(inboundOf(rows).map(({ waitSec }) => waitSec)),
    averageTalkSec: mean(rows.filter(({ answeredAt }) => answeredAt).map(({ talkSec }) => talkSec)),
  };
}

function recountTotals(rows) {
  const going = (wanted) => rows.filter(({ direction }) => direction === wanted).length;
  return { ...recount(rows), calls: rows.length, outbound: going('outbound'), internal: going('internal') };
}

const anyCall = fc.record({
  // Every midnight, hour and clock change falls on a quarter, so calls start at one or a millisecond before it.
  quarter: fc.integer({ min: -160, max: 260 }),
  early: fc.nat(1),
  direction: fc.constantFrom('inbound', 'inbound', 'outbound', 'internal'),
  group: fc.nat(2),
  waitSec: fc.nat(90),
  shares: fc.array(fc.nat(600), { maxLength: 2 }),
  status: fc.constantFrom('missed', 'voicemail', 'failed'),
  missReason: fc.constantFrom(...unansweredReasons),
});

test.each(turningDays)('reports equal a plain recount of the log in %s around %s', async (timezone, day) => {
  const firm = await createFirm(server, { timezone });
  const groups = ['Sales', 'Support'].map((groupName) => ({ groupId: randomUUID(), groupName }));
  const wanted = fc
    .sample(fc.noBias(anyCall), { seed: Date.parse(day), numRuns: 400 })
    .map(({ quarter, early, group, shares, ...call }) => ({
      ...call,
      ...groups[group],
      ...(shares.length > 0 && { status: call.status === 'failed' ? 'failed' : 'completed', missReason: null }),
      startedAt: Date.parse(day) + quarter * 15 * 60_000 - early,
      talk: shares.map((seconds, index) => [firm.agents[(group + index) % 3], seconds]),
    }));
  const talkOf = new Map(
    (await logCalls(server, firm, wanted)).map(({ id }, index) => [id, new Map(wanted[index].talk)]),
  );
  const wallClock = new Intl.DateTimeFormat('sv-SE', { timeZone: timezone, dateStyle: 'short', timeStyle: 'short' });
  const log = (await readLog(firm.admin)).map((row) => ({
    ...row,
    local: wallClock.format(new Date(row.startedAt)).split(/[ :]/),
  }));
  const within = (first, last) =>
    log.filter(({ local: [date] }) => date >= addDays(day, first) && date <= addDays(day, last));

  for (const [first, last] of [
    [-1, -1],
    [0, 0],
    [1, 1],
    [-1, 0],
    [0, 1],
    [-2, 2],
    [9, 9],
    [1, 3],
  ]) {
    // The first reports read the log alone, and later ones more and more of the stored sums.
    await storeSums(server.db, firm.orgId, Date.parse(addDays(day, last)));
    const report = await reportOf(firm.admin, { from: addDays(day, first), to: addDays(day, last) });
    const rows = within(first, last);
    const byName = (entries) => entries.toSorted((a, b) => a.name.localeCompare(b.name));
    expect(report.totals).toEqual(recountTotals(rows));
    expect(report.previous.totals).toEqual(recountTotals(within(2 * first - last - 1, first - 1)));
    expect(report.byHour).toEqual(
      Array.from({ length: 24 }, (_, hour) => ({
        hour,
        ...countOutcomes(rows.filter(({ local }) => Number(local[1]) === hour)),
      })),
    );
    for (const reason of unansweredReasons)
      expect(report.unanswered[reason]).toBe(inboundOf(rows).filter(({ missReason }) => missReason === reason).length);
    expect(byName(report.byGroup)).toEqual(
      groups
        .map(({ groupId, groupName }) => ({
          groupId,
          name: groupName,
          ...recount(inboundOf(rows).filter((row) => row.groupId === groupId)),
        }))
        .filter(({ inbound }) => inbound),
    );
    expect(byName(report.byMember)).toEqual(
      firm.agents.flatMap((member) => {
        const shares = rows.flatMap(({ id }) => talkOf.get(id).get(member) ?? []);
        return shares.length
          ? {
              memberId: member.id,
              name: member.name,
              answered: shares.length,
              talkSec: sum(shares),
              averageTalkSec: mean(shares),
            }
          : [];
      }),
    );
  }

  const { totals, byHour, byMember, byGroup, unanswered } = await reportOf(firm.admin, { from: day, to: day });
  const behind = (filter) => readLog(firm.admin, { from: day, to: day, ...filter });
  const counts = [
    ...['calls', 'inbound', 'outbound', 'internal', 'answered', 'missed', 'voicemail'].map((name) => [
      figureFilters[name],
      totals[name],
    ]),
    ...byHour.slice(0, 5).map(({ hour, answered }) => [{ ...figureFilters.answered, hour }, answered]),
    ...byMember.map(({ memberId, answered }) => [rowFilters.member(memberId), answered]),
    ...byGroup.map(({ groupId, inbound }) => [rowFilters.group(groupId), inbound]),
    ...unansweredReasons.map((reason) => [rowFilters.reason(reason), unanswered[reason]]),
  ];
  for (const [filter, count] of counts) expect(await behind(filter), JSON.stringify(filter)).toHaveLength(count);
  expect(mean((await behind(figureFilters.averageWaitSec)).map(({ waitSec }) => waitSec))).toBe(totals.averageWaitSec);
  expect(mean((await behind(figureFilters.averageTalkSec)).map(({ talkSec }) => talkSec))).toBe(totals.averageTalkSec);
});
