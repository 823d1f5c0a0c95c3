import { createReception } from '@/tests/support/reception';
import { officeHours } from '@shared/schedule/week';
import { expect, test } from './support/fixtures';
import { addMenu, button } from './support/menu-helpers';
import { expectAccessible } from './support/page-helpers';

async function createOffice(server) {
  const reception = await createReception(server);
  const { admin, group, number, c } = reception;
  const warranty = await addMenu(admin, 'Warranty', { 1: ['member', c], 2: ['group', group] });
  const service = await addMenu(admin, 'Service', { 1: ['menu', warranty], '*': ['back'] });
  const main = await addMenu(admin, 'Main', { 1: ['group', group], 2: ['menu', service] });
  const schedule = await admin.post('/schedules', { name: 'Office', weekly: officeHours });
  await admin.patch(`/numbers/${number.id}`, {
    entryTargetType: 'menu',
    entryTargetId: main.id,
    scheduleId: schedule.id,
  });
  return reception;
}

test('the route map follows availability, goes deep on a small phone, and opens a step', async ({ server, openAs }) => {
  const { admin, a, b, c, number } = await createOffice(server);
  const page = await openAs(admin, { path: `admin/route-map/number/${number.id}`, width: 320 });
  await expect(button(page, /^Sales/)).toContainText('2 of 2 available');
  await expect(page.getByRole('listitem').filter({ hasText: 'When closed' })).toContainText('Takes voicemail');

  await addMenu(admin, 'Summer', {});
  await expect(page.getByText('Menus that no number leads to')).toBeVisible();
  await expect(button(page, /^Summer/)).toBeVisible();

  for (const member of [a, b]) await member.put('/members/me/state', { state: 'away' });
  await expect(button(page, /^Sales/)).toContainText('Nobody available');
  await expect(page.getByText('Nobody is available right now in Sales.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Follow on from here: Warranty').click();
  await expect(page.getByRole('button', { name: c.name })).toContainText('Available');
  await expect(button(page, /^Sales/)).toContainText('Goes on as elsewhere on this map');
  await button(page, 'Back up the map').click();
  await button(page, /^Service/).click();
  await expect(button(page, 'Key 1: Warranty')).toBeVisible();
});

test('a test call plays the prompts and says who would ring, and rings and logs nothing', async ({
  server,
  openAs,
}) => {
  const { admin, a, b, phoneOf } = await createOffice(server);
  await a.put('/members/me/state', { state: 'busy' });
  const page = await openAs(admin, { path: 'admin/test-call' });
  const transcript = page.getByRole('log');
  await page.getByRole('radio').last().click();
  await page.getByLabel('Date', { exact: true }).fill('2030-01-05');
  await expectAccessible(page);
  await button(page, 'Call').click();
  await expect(transcript).toContainText('The number is closed');
  await expect(transcript).toContainText('You could leave a voicemail');

  await button(page, 'Change the number or time').click();
  await page.getByLabel('Date', { exact: true }).fill('2030-01-07');
  await page.getByLabel('Time', { exact: true }).fill('08:00');
  const audio = page.waitForResponse(/\/audio\/previews\//);
  await button(page, 'Call').click();
  await expect(transcript).toContainText('This is Main.');
  expect((await audio).ok()).toBe(true);
  await expectAccessible(page);
  for (const key of '72*1') await button(page, key).click();
  await expect(transcript).toContainText('You press 7, which is not in the menu');
  await expect(transcript).toContainText('This is Service.');
  await expect(transcript).toContainText(`${a.name} · Busy`);
  await expect(transcript).toContainText(`Would ring: ${b.name}`);
  await button(page, `${b.name} answers`).click();
  await expect(transcript).toContainText(`You would be talking to ${b.name}`);

  expect(phoneOf(b)).toBeFalsy();
  expect((await admin.get('/calls')).items).toEqual([]);
});
