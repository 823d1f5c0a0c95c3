import { expect, test } from './support/fixtures';
import { button } from './support/menu-helpers';
import { expectAccessible } from './support/page-helpers';

const weekly = [1, 2, 3, 4, 5].map((day) => ({ day, open: '08:00', close: '16:00' }));

test.afterEach(({ server }) => server.clock.set(Date.now()));

test('a week gets several and overnight spans, a copied day, a closed range and the holidays', async ({
  firm,
  openAs,
}) => {
  const page = await openAs(firm.admin, { path: 'admin/schedules' });
  await button(page, 'New schedule').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Service desk');

  await button(page, 'Thursday: 08:00–16:00').click();
  await button(page, 'Add more hours').click();
  await page.getByLabel('From', { exact: true }).last().fill('22:00');
  await page.getByLabel('Until').last().fill('22:00');
  await button(page, 'Done').click();
  await expect(page.getByText('It opens and closes at the same time.')).toBeVisible();
  await page.getByLabel('Until').last().fill('25');
  await button(page, 'Fri').click();
  await expect(page.getByLabel('Until').last()).toHaveValue('22:00');
  await page.getByLabel('Until').last().fill('6');
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByRole('button', { name: 'Saturday: Closed from 06:00' })).toBeVisible();

  await button(page, /^Add an exception/).click();
  await page.getByLabel('First day').fill('29.4.2099');
  await expect(page.getByLabel('Last day')).toHaveValue('29 Apr 2099');
  await expectAccessible(page);
  await button(page, 'Choose from a calendar').press('Enter');
  await expect(button(page, /29 April 2099/)).toBeFocused();
  await expect(button(page, /28 April 2099/)).toBeDisabled();
  await expectAccessible(page);
  for (const key of ['ArrowDown', 'ArrowLeft']) await page.keyboard.press(key);
  await expect(button(page, / 5 May 2099/)).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Choose from a calendar')).toBeFocused();
  await button(page, 'Done').click();
  await button(page, /^Add public holidays/).click();
  await expect(page.getByText('Public holidays are included')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(page.getByRole('button', { name: /^Service desk/ })).toContainText('Thu–Fri 08:00–16:00, 22:00–06:00');
  await expectAccessible(page);
  const [{ exceptions }] = (await firm.admin.get('/schedules')).items;
  expect(exceptions).toContainEqual({ date: '2099-04-29', endDate: '2099-05-05', closed: true });
  expect(exceptions).toContainEqual({ date: expect.any(String), name: 'Midsummer Eve', closed: true });
});

test('closing for the rest of the organisation’s day holds at once, and can be undone', async ({
  server,
  firm,
  openAs,
}) => {
  // Friday morning in Helsinki, and still Thursday on the device.
  server.clock.set('2027-01-08T07:00:00Z');
  const { id } = await firm.admin.post('/schedules', { name: 'Office', weekly });
  const page = await openAs(firm.admin, { path: 'admin/schedules' });
  await button(page, /^Office/).click();
  const status = (text) => expect(page.getByText(text).last()).toBeVisible();
  await status('Open now, closes 16:00');

  await button(page, 'Close for the rest of today').click();
  await status('Closed now, opens Mon 08:00');
  expect((await firm.admin.get(`/schedules/${id}`)).exceptions).toEqual([{ date: '2027-01-08', closed: true }]);
  await button(page, 'Restore today’s hours').click();
  await status('Open now, closes 16:00');
});
