import { createReception } from '@/tests/support/reception';
import { DateTime } from 'luxon';
import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/page-helpers';

/** So that all of a test's calls fall on one day. */
function stepOverMidnight({ clock }) {
  const midnight = DateTime.fromMillis(clock.now(), { zone: 'Europe/Helsinki' }).endOf('day').toMillis() + 1;
  if (midnight - clock.now() < 10 * 60_000) clock.set(midnight);
}

test('eight answered, one missed and one voicemail read 80.0, live, and each figure opens its calls', async ({
  server,
  openAs,
}) => {
  stepOverMidnight(server);
  const { admin, a, b, talk, ring, pass, hangUp } = await createReception(server, { group: { ringTimeoutSec: 10 } });
  const page = await openAs(admin, { path: 'reports' });
  const percent = page.getByRole('button', { name: 'Answered %' });
  await expect(page.getByText('No calls in this period.')).toBeVisible();
  await expect(percent).toContainText('0.0%');
  await expect(page.getByText(/No change|By member/)).toHaveCount(0);
  await expect(page.getByText(/^Compared with .*, up to \d\d:\d\d\.$/)).toBeVisible();

  for (const member of [a, a, a, b, b, b, b, b]) await hangUp((await talk(member)).x);
  await hangUp(await ring('+358401234567'));
  const patient = await ring();
  await pass(11);
  await hangUp(patient);
  await expect(percent).toContainText('80.0%');
  await expect(page.getByRole('button', { name: 'Nobody answered 2' })).toBeVisible();
  await expectAccessible(page);

  const chart = page.getByRole('slider', { name: 'Incoming calls by hour' });
  await expect(chart).toHaveAttribute('aria-valuetext', 'All hours, Answered 8, Voicemail 1, Missed 1');
  await chart.click();
  await expect(chart).toHaveAttribute('aria-valuetext', /^\d\d:00–\d\d:00, Answered \d/);

  const members = page.getByRole('group', { name: 'By member' }).getByRole('button', { name: /, Calls \d/ });
  await expect(members).toContainText(['Benjamin Berg5', 'Aino Aalto3']);
  await page.getByRole('button', { name: 'Sort by Member' }).click();
  await expect(members).toContainText(['Aino Aalto3', 'Benjamin Berg5']);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download CSV' }).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffCall report,Koivu Oy\r\n.*\r\nAnswered %,80,0\r\n/s,
  );

  await page.getByRole('button', { name: '1 Missed +1' }).click();
  await expect(page.getByRole('button', { name: /, Incoming, / })).toHaveText([/040 1234567/]);
});

test('a reversed period is explained, and offline the report and the log stay, marked stale', async ({
  server,
  openAs,
}) => {
  stepOverMidnight(server);
  const { admin, talk, hangUp } = await createReception(server);
  await hangUp((await talk(undefined, '+358401234567')).x);
  const page = await openAs(admin, { path: 'log' });
  const row = page.getByRole('button', { name: /^040 1234567,/ });
  const staleMark = page.getByText('May be out of date').filter({ visible: true });
  await expect(row).toBeVisible();

  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  const today = await page.getByLabel('Last day').inputValue();
  await page.getByLabel('Last day').fill('2020-01-01');
  await page.getByRole('button', { name: 'Show' }).click();
  await expect(page.getByText('The period ends before it starts.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Last day').fill(today);
  await page.getByRole('button', { name: 'Show' }).click();
  await expect(page.getByRole('radio', { name: 'Custom' })).toBeChecked();
  await expect(page.getByRole('button', { name: '100.0% Answered %' })).toBeVisible();

  await page.context().setOffline(true);
  await expect(staleMark).toBeVisible();
  await expect(page.getByRole('button', { name: '100.0% Answered %' })).toBeVisible();
  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(row).toBeVisible();
  await expect(staleMark).toBeVisible();
});
