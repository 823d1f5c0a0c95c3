import { loadRoutingSetup } from '@/server/records/routing-setup';
import { createReception } from '../support/reception';
import { expect, test } from './support/fixtures';
import { button, textbox } from './support/menu-helpers';
import { choose, expectAccessible } from './support/page-helpers';

test('an empty organisation gets a number with a new group of two, and it rings', async ({ server, firm, openAs }) => {
  const [aino, benjamin, cecilia] = firm.agents;
  const e164 = firm.nextNumber();
  const page = await openAs(firm.admin, { path: 'admin/numbers' });
  await button(page, 'Add your first number').click();
  await textbox(page, 'Phone number').fill(`0${e164.slice(4)}`);
  await textbox(page, 'Name').fill('Helsinki office');

  await choose(page, 'Calls go to', 'New group');
  await button(page, 'Add members').click();
  await page.getByRole('checkbox', { name: benjamin.name }).click();
  await page.getByRole('checkbox', { name: aino.name }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await textbox(page, 'Name').fill('Sales');
  await button(page, 'Save').click();

  await expect(page.getByRole('combobox', { name: 'Calls go to' })).toContainText(/Sales.*2 of 2 available/);
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Helsinki office/ })).toContainText(/Local.*Always open.*Sales/);

  await page.goto('admin/groups');
  await button(page, /^Sales/).click();
  await expect(page.getByRole('listitem')).toContainText([`1${benjamin.name}`, `2${aino.name}`]);

  const caller = server.network.call({ from: firm.nextOutsider(), to: e164 });
  const phones = () => [aino, benjamin, cecilia].map((member) => server.network.lineOf(member.mobileNumber)?.status);
  await expect.poll(phones).toEqual(['ringing', 'ringing', undefined]);
  server.network.hangUp(caller);
});

test('on Saturday a weekday number plays its closed message, and the log says voicemail', async ({
  server,
  openAs,
}) => {
  const { admin, number, nextOutsider, a, phoneOf, hangUp } = await createReception(server, {
    number: { label: 'Shop' },
  });
  const message = await admin.post('/messages', { name: 'Weekend', text: 'We open again on Monday.' });
  const page = await openAs(admin, { path: 'admin/numbers' });
  await button(page, /^Shop/).click();
  await choose(page, 'Schedule', 'New schedule');
  await expect(page.getByRole('button', { name: 'Saturday: Closed' })).toBeVisible();
  await textbox(page, 'Name').fill('Weekdays');
  await button(page, 'Save').click();
  await expect(page.getByRole('combobox', { name: 'Schedule' })).toContainText('Mon–Fri 08:00–16:00');
  await choose(page, 'When closed, calls go to', 'Weekend');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Shop/ })).toContainText(/When closed.*Weekend/);
  await expectAccessible(page);

  const caller = server.network.call({
    from: nextOutsider(),
    to: number.e164,
    rangAt: Date.parse('2027-01-09T12:00+02:00'),
  });
  const { audioFile } = (await loadRoutingSetup(server.db, message.orgId)).messages.get(message.id);
  await expect.poll(() => caller.heard).toContainEqual({ kind: 'file', file: audioFile });
  expect(phoneOf(a)).toBeUndefined();
  await hangUp(caller);

  expect((await admin.get('/calls')).items).toMatchObject([{ status: 'voicemail' }]);
  await page.goto('log');
  await expect(page.getByRole('button', { name: /^050.*Voicemail/ })).toBeVisible();
});

test('a refused number says why at its field, and the draft is dropped only on request', async ({ firm, openAs }) => {
  const page = await openAs(firm.admin, { path: 'admin/numbers', width: 1280, dark: true });
  await button(page, 'Add your first number').click();
  await textbox(page, 'Phone number').fill('020 123 4567');
  await button(page, 'Save').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await expect(page.getByText('This number has not been allotted to your organisation.')).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'Calls go to', firm.agents[0].name);

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await textbox(page, 'Phone number').fill(firm.nextNumber());
  await page.getByRole('switch', { name: 'Record calls' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Route map' })).toBeVisible();
  expect((await firm.admin.get('/numbers')).items).toMatchObject([
    { entryTargetId: firm.agents[0].id, recordCalls: true },
  ]);
});

test('targets that fail to load are kept on save, and Retry names them', async ({ server, openAs }) => {
  const { admin, number, group } = await createReception(server);
  const page = await openAs(admin, { path: 'admin/numbers/new' });
  await page.addInitScript(() => localStorage.clear());
  await page.route(`${server.url}/groups`, (route) => route.abort());
  await page.goto('admin/menus/new');
  await expect(page.getByRole('main').getByText("This couldn't be loaded")).toBeVisible();

  await page.goto(`admin/numbers/${number.id}`);
  const entry = page.getByRole('combobox', { name: 'Calls go to', exact: true });
  await expect(entry).toContainText('Set, name not loaded');
  await textbox(page, 'Name').fill('Shop');
  await button(page, 'Save').click();
  await expect.poll(() => admin.get(`/numbers/${number.id}`)).toMatchObject({ label: 'Shop', entryTargetId: group.id });

  await page.goto(`admin/numbers/${number.id}`);
  await expect(page.getByText("Choices couldn't be loaded").first()).toBeVisible();
  // The list fails until the very click, or the app's own next try could take the button away first.
  await page.evaluate(() => addEventListener('click', () => (window.clicked = true), { capture: true }));
  await page.route(`${server.url}/groups`, async (route) =>
    (await page.evaluate(() => window.clicked)) ? route.continue() : route.abort(),
  );
  await page.getByRole('button', { name: 'Retry' }).first().click();
  await expect(entry).toContainText(group.name);
});
