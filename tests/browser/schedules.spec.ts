import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/page-helpers';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const weekly = [1, 2, 3, 4, 5].map((day) => ({ day, open: '08:00', close: '16:00' }));

test.afterEach(({ server }) => server.clock.set(Date.now()));

test('a week gets several and overnight spans, a copied day, a closed range and the holidays', async ({
  firm,
  openAs,
}) => {
  const page = await openAs(firm.admin, { path: 'admin/schedules' });
  await press(page, 'New schedule');
  await page.getByRole('textbox', { name: 'Name' }).fill('Service desk');

  await press(page, 'Thursday: 08:00–16:00');
  await press(page, 'Add more hours');
  await page.getByLabel('From', { exact: true }).last().fill('22:00');
  await page.getByLabel('Until').last().fill('22:00');
  await press(page, 'Done');
  await expect(page.getByText('It opens and closes at the same time.')).toBeVisible();
  await page.getByLabel('Until').last().fill('06:00');
  await press(page, 'Fri');
  await expectAccessible(page);
  await press(page, 'Done');
  await expect(page.getByRole('button', { name: 'Saturday: Closed from 06:00' })).toBeVisible();

  await press(page, /^Add an exception/);
  await page.getByLabel('First day').fill('2099-04-29');
  await page.getByLabel('Last day').fill('2099-05-05');
  await press(page, 'Done');
  await press(page, /^Add public holidays/);
  await expect(page.getByText('Public holidays are included')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Save');

  await expect(page.getByRole('button', { name: /^Service desk/ })).toContainText('Thu–Fri 08:00–16:00, 22:00–06:00');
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
  await press(page, /^Office/);
  const status = (text) => expect(page.getByText(text).last()).toBeVisible();
  await status('Open now, closes 16:00');

  await press(page, 'Close for the rest of today');
  await status('Closed now, opens Mon 08:00');
  expect((await firm.admin.get(`/schedules/${id}`)).exceptions).toEqual([{ date: '2027-01-08', closed: true }]);
  await press(page, 'Restore today’s hours');
  await status('Open now, closes 16:00');
});
