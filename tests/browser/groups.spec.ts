import { createReception } from '../support/reception';
import { expect, test } from './support/fixtures';
import { button } from './support/menu-helpers';
import { choose, expectAccessible } from './support/page-helpers';

test('members are reordered by keyboard and by a finger, and their states show live', async ({ server, openAs }) => {
  const { admin, group, a, b, c } = await createReception(server);
  await admin.patch(`/groups/${group.id}`, { memberIds: [a.id, b.id, c.id] });
  const page = await openAs(admin, { path: `admin/groups?selected=${group.id}`, width: 1280, hasTouch: true });
  const rows = page.getByRole('listitem');
  // An open dropdown also shows that the code for dragging has arrived.
  await choose(page, 'Wait while members are in calls', 'Up to 2 min');
  await page.getByRole('textbox', { name: 'Name' }).scrollIntoViewIfNeeded();

  await page.getByRole('button', { name: `Move ${a.name} down` }).focus();
  await page.keyboard.press('Enter');
  await expect(rows).toContainText([b.name, a.name, c.name]);
  await page.keyboard.press('Enter');
  await expect(rows).toContainText([b.name, c.name, a.name]);

  const { x, y, height } = await rows.first().boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...ys) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints: ys.map((y) => ({ x: x + 20, y })) });
  await touch('touchStart', y + height / 2);
  for (const rowsDown of [0.6, 0.8, 1, 1.5, 2, 2.5, 2.9]) await touch('touchMove', y + height * rowsDown);
  await touch('touchEnd');
  await expect(rows).toContainText([c.name, a.name, b.name]);

  await c.put('/members/me/state', { state: 'busy' });
  await expect(rows.first()).toContainText('Busy');
  await page.getByRole('radio', { name: 'Round robin' }).click();
  await button(page, 'Increase: Ring timeout').click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(page.getByRole('button', { name: /^Sales/ })).toContainText(/Round robin · 25 s.*2 of 3 available/);
  expect(await admin.get(`/groups/${group.id}`)).toMatchObject({ memberIds: [c.id, a.id, b.id], waitSec: 120 });
});

test('a blocked delete leads to the use, and goes through once that is changed', async ({ server, openAs }) => {
  const { admin, a, group, number } = await createReception(server, { number: { label: 'Main number' } });
  await admin.patch(`/numbers/${number.id}`, { closedTargetType: 'group', closedTargetId: group.id });
  const page = await openAs(admin, { path: 'admin/groups' });

  await button(page, /^Sales/).click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Sales is still in use')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Main number Takes the calls to this number · Takes calls when closed').click();
  await choose(page, 'When closed, calls go to', a.name);
  await choose(page, 'Calls go to', a.name);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Sales' })).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByText('Delete Sales?')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByRole('main').getByText('No groups yet')).toBeVisible();
});

test('the later of two administrators is told, and loses nothing typed', async ({ server, openAs }) => {
  const { admin, group } = await createReception(server);
  const page = await openAs(admin, { path: `admin/groups?selected=${group.id}`, width: 1280 });
  await page.getByRole('textbox', { name: 'Name' }).fill('Export sales');
  await admin.patch(`/groups/${group.id}`, { name: 'Retail' });
  await button(page, 'Save').click();
  await button(page, 'Save mine').click();
  await expect(page.getByRole('button', { name: /^Export sales/ })).toBeVisible();
});

test('a colleague who is not yet a member is added without leaving the new group', async ({ firm, openAs }) => {
  const page = await openAs(firm.admin, { path: 'admin/groups/new' });
  await page.getByLabel('Name').fill('Workshop');
  await button(page, 'Add members').click();
  await button(page, 'New member').click();
  await page.getByLabel('E-mail').fill(`${crypto.randomUUID()}@example.com`);
  await page.getByLabel('Name').last().fill('Tuuli Aho');
  await button(page, 'Save').click();
  await expect(page.getByRole('listitem')).toContainText(['Tuuli Aho']);
  await expect(page.getByLabel('Name')).toHaveValue('Workshop');
});
