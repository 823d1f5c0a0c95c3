import { logCalls } from '@/tests/support/logged-calls';
import { createReception } from '@/tests/support/reception';
import { button } from './support/call-helpers';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/page-helpers';

const rowsOf = (page) => page.getByRole('button', { name: /, (Incoming|Outgoing), / });

test('a call that ends on one device shows as a completed row on another, which fetches no list for it', async ({
  server,
  openAs,
}) => {
  const { a, c, talk } = await createReception(server);
  const [first, second] = await Promise.all([openAs(a, { path: 'calls' }), openAs(c, { path: 'log' })]);
  await expect(second.getByText('No calls yet')).toBeVisible();
  await talk(a, '+358401234567');
  await first.goto('call');
  await expect(button(first, 'Hang up')).toBeVisible();
  await second.route('**/calls?*', (route) => route.abort());

  await button(first, 'Hang up').click();
  await expect(button(second, /^040 1234567, Incoming, Answered, Aino Aalto/)).toBeVisible({ timeout: 3000 });
  await expectAccessible(second);
});

test('filters combine, apply to live rows, and a search finds a number in any spelling', async ({ server, openAs }) => {
  const firm = await createReception(server);
  const { a, b, c } = firm;
  await logCalls(server, firm, [
    {
      callerName: 'Åsa Lindström',
      outside: '+358401234567',
      talk: [
        [a, 10],
        [b, 20],
      ],
      numberId: firm.number.id,
    },
    { callerName: 'Test Oy', direction: 'outbound', talk: [[a, 10]] },
    { callerName: 'Old Friend', startedAt: '2025-05-04T10:00Z', talk: [[a, 10]] },
    { callerName: 'Päivi Laine' },
  ]);
  const page = await openAs(c, { path: 'log' });
  async function filter(chip, choice, rowsLeft) {
    await button(page, chip).click();
    const option = page.getByRole('dialog').getByRole('button', { name: choice });
    await expect(option).toBeInViewport();
    if (['Member', 'Dates', 'Outcome'].includes(chip)) await expectAccessible(page);
    await option.click();
    await expect(rowsOf(page)).toHaveCount(rowsLeft);
  }

  await page.getByRole('searchbox').fill('+358 (0)40-123');
  await expect(rowsOf(page)).toHaveText([/Åsa Lindström/]);
  await page.getByRole('searchbox').fill('nobody');
  await button(page, 'Show all calls').click();

  await filter('Member', 'Aino Aalto', 3);
  await filter('Dates', '7 days', 2);
  await filter('Direction', 'Incoming', 1);
  await filter('Outcome', 'Answered', 1);
  await filter('Number', /09 /, 1);
  await firm.hangUp(await firm.ring('+358405550001'));
  await firm.hangUp((await firm.talk(a, '+358405550002')).x);
  await expect(rowsOf(page)).toHaveText([/040 5550002/, /Åsa Lindström/]);
  await expectAccessible(page);
});

test('the log scrolls on, holds new calls back from a reader, and Back keeps the place', async ({ server, openAs }) => {
  const firm = await createReception(server);
  const hourAgo = (hours) => server.clock.now() - (hours + 1) * 3_600_000;
  await logCalls(
    server,
    firm,
    Array.from({ length: 90 }, (_, index) => ({ callerName: `Caller ${index}`, startedAt: hourAgo(index) })),
  );
  const page = await openAs(firm.c, { path: 'log' });
  const last = button(page, /^Caller 89,/);
  await button(page, /^Caller 3,/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(last).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ timeout: 30_000 });
  const place = await last.boundingBox();

  await firm.hangUp(await firm.ring('+358405550001'));
  await expect(button(page, '1 new call')).toBeVisible();
  expect(await last.boundingBox()).toEqual(place);

  await last.click();
  await expect(page.getByRole('heading', { name: 'Incoming call' })).toBeVisible();
  await firm.hangUp(await firm.ring('+358405550002'));
  await button(page, 'Back').click();
  await expect.poll(() => last.boundingBox()).toEqual(place);
  await button(page, '2 new calls').click();
  await expect(button(page, /^040 5550002,/)).toBeInViewport();
});

test('one jump to the end brings the next page, and leaves the reader where they landed', async ({
  server,
  firm,
  openAs,
}) => {
  const minutesAgo = (minutes) => server.clock.now() - (minutes + 10) * 60_000;
  const calls = Array.from({ length: 300 }, (_, index) => ({
    callerName: `Caller ${index}`,
    startedAt: minutesAgo(index),
  }));
  await logCalls(server, firm, calls);
  const page = await openAs(firm.admin, { path: 'log' });
  await button(page, /^Caller 3,/).hover();
  await page.mouse.wheel(0, 100_000);
  await expect(button(page, /^Caller 55,/)).toBeAttached();
  await expect(button(page, /^Caller 48,/)).toBeInViewport();
});

test('a missed caller is taken by one member, called back, and leaves everyone’s list', async ({ server, openAs }) => {
  const { a, c, ring, hangUp, act, phoneOf } = await createReception(server);
  const caller = '+358401234567';
  const [mine, theirs] = await Promise.all([a, c].map((member) => openAs(member, { path: 'log?view=call-backs' })));
  await expect(theirs.getByText('Nobody is waiting for a call')).toBeVisible();
  for (const from of [caller, caller, '+358405550001']) await hangUp(await ring(from));
  await expect(theirs.getByRole('tab', { name: 'Log' })).toContainText('2');
  await expect(theirs.getByText('2 calls')).toBeVisible();

  await button(mine, 'Mark as handled: 040 5550001').click();
  await button(mine, 'Mark as handled').click();
  await expect(theirs.getByRole('tab', { name: 'Log' })).toContainText('1');

  await button(mine, 'Call back: 040 1234567').click();
  await expect(theirs.getByText('Aino Aalto is calling back')).toBeVisible();
  await expectAccessible(theirs);
  await button(theirs, 'Call back: 040 1234567').click();
  await expect(theirs.getByText('Aino Aalto is already calling back.')).toBeVisible();
  await button(theirs, 'Cancel').click();

  await expect.poll(() => phoneOf(a)?.status).toBe('ringing');
  await act(() => server.network.pickUp(phoneOf(a)));
  await act(() => server.network.pickUp(server.network.lineOf(caller)));
  await expect(theirs.getByText('Nobody is waiting for a call')).toBeVisible();
  await hangUp(phoneOf(a));
});
