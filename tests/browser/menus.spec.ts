import { createReception } from '@/tests/support/reception';
import { expect, test } from './support/fixtures';
import { addMenu, button, textbox } from './support/menu-helpers';
import { choose, expectAccessible } from './support/page-helpers';

const greeting = (page) => textbox(page, 'What callers hear');

async function giveKey(page, digit, choice) {
  await page
    .getByRole('button', { name: `Key ${digit}:` })
    .last()
    .click();
  await button(page.getByRole('dialog', { name: `Key ${digit}` }), choice).click();
}

test('in a menu built in the app, a third wrong key leads to the invalid target', async ({ server, openAs }) => {
  const { admin, c, number, ring, act, pass, phoneOf, hangUp } = await createReception(server);
  const page = await openAs(admin, { path: 'admin/menus' });
  await button(page, 'New voice menu').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Give at least one key a target.').last()).toBeInViewport();
  await expect(page.getByText('This is required.')).toHaveCount(1);
  await expect(textbox(page, 'Name')).toBeFocused();
  await giveKey(page, '1', /^Sales/);
  await expect(greeting(page)).toHaveValue('For Sales, press 1.');
  await textbox(page, 'Name').fill('Main');
  await expect(page.getByRole('group', { name: 'Play the greeting again' })).toContainText('Up to 2 times');
  await choose(page, 'After the last try, calls go to', c.name);
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, /^Main/)).toContainText('No number leads here');

  const [menu] = (await admin.get('/menus')).items;
  await admin.patch(`/numbers/${number.id}`, { entryTargetType: 'menu', entryTargetId: menu.id });
  await expect(button(page, /^Main/)).toContainText('In use');

  const x = await ring();
  for (const greetings of [1, 2, 3]) {
    await pass(3);
    expect(x.heard).toEqual(Array(greetings).fill(x.heard[0]));
    expect(phoneOf(c)).toBeFalsy();
    await act(() => server.network.press(x, '7'));
  }
  expect(x.heard).toHaveLength(3);
  expect(phoneOf(c)).toBeTruthy();
  await hangUp(x);

  await page.goto(`admin/menus/${menu.id}`);
  await expect(page.getByText('Heard once')).toBeVisible();
  await expect(page.getByText('Wrong key', { exact: true }).locator('..')).toHaveText('Wrong key3100%');
});

test('a nested menu is built from nothing, and its greeting is seen to fall behind its keys', async ({
  firm,
  openAs,
}) => {
  const page = await openAs(firm.admin, { path: 'admin/menus', width: 320 });
  await button(page, 'New voice menu').click();
  await textbox(page, 'Name').fill('Main');
  await giveKey(page, '1', 'New group');
  await expect(page.getByRole('heading', { name: 'New group' })).toBeVisible();
  await textbox(page, 'Name').fill('Sales');
  await button(page, 'Save').click();
  await expect(button(page, 'Key 1: Sales')).toBeVisible();
  await greeting(page).fill('Welcome! For Sales, press 1.');

  await giveKey(page, '2', 'New voice menu');
  await expect(page.getByText('For “Key 2”')).toBeVisible();
  await textbox(page, 'Name').fill('Svenska');
  await greeting(page).fill('Hej!');
  await giveKey(page, '1', /^Sales/);
  await giveKey(page, '*', 'Back');
  await greeting(page).fill((await greeting(page).inputValue()).replace('Hej!', 'Hej! Välj nu.'));
  await page.getByRole('radio', { name: 'Svenska' }).last().click();
  await expect(greeting(page)).toHaveValue('Hej! Välj nu.\nFör Sales, tryck 1.\nFör att gå tillbaka, tryck stjärna.');
  await button(page, 'Save').click();
  await expect(greeting(page)).toHaveValue('Welcome! For Sales, press 1.\nFor Svenska, press 2.');
  await button(page, 'Save').click();

  await button(page, /^Main/).click();
  await giveKey(page, '#', 'Repeat');
  await button(page, 'Save').click();
  await expect(button(page, /^Main/)).toContainText('Check the greeting');
  await expectAccessible(page);
  await button(page, /^Main/).click();
  const pointer = page.getByText('The keys have changed since the greeting was made.');
  await expect(pointer).toBeVisible();
  await button(page, 'Write the greeting for me').click();
  await expect(pointer).toBeHidden();
  await button(page, 'Save').click();
  await expect(button(page, /^Main/)).not.toContainText('Check the greeting');

  const [main, swedish] = (await firm.admin.get('/menus')).items;
  expect(main.options[1]).toEqual({ digit: '2', targetType: 'menu', targetId: swedish.id });
  expect((await firm.admin.get('/messages')).items).toMatchObject([
    {
      id: main.greetingMessageId,
      text: expect.stringMatching(/^Welcome!\n.*press 2\.\nTo hear the options again, press hash\.$/s),
    },
    { id: swedish.greetingMessageId, language: 'sv' },
    { id: firm.voicemailMessageId },
  ]);
});

test('a cycle is named before anything is sent, and a shared greeting is not rewritten for others', async ({
  firm,
  openAs,
}) => {
  const sales = await addMenu(firm.admin, 'Sales', {});
  const main = await addMenu(firm.admin, 'Main', { 1: ['menu', sales] });
  await firm.admin.patch(`/menus/${sales.id}`, { greetingMessageId: main.greetingMessageId });
  const page = await openAs(firm.admin, { path: `admin/menus?selected=${sales.id}`, width: 1280 });
  const sent = [];
  page.on('request', (request) => request.method() === 'PATCH' && sent.push(request.url()));

  await button(page, /^Key 9/).click();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), /^Main Voice menu/).click();
  await button(page, 'Save').click();
  await expect(page.getByText('These menus would form a cycle: Sales → Main → Sales.').last()).toBeInViewport();
  expect(sent).toEqual([]);

  await giveKey(page, '9', 'Clear the key');
  await expect(button(page, 'Key 9: Not in use')).toBeVisible();
  await giveKey(page, '9', 'Back');
  await button(page, 'Write the greeting for me').click();
  await button(page, 'Bring back the earlier text').click();
  await expect(greeting(page)).toHaveValue('This is Main.');
  await button(page, 'Write the greeting for me').click();
  await button(page, 'Save').click();
  const textOf = async ({ id }) =>
    (await firm.admin.get(`/messages/${(await firm.admin.get(`/menus/${id}`)).greetingMessageId}`)).text;
  await expect.poll(() => textOf(sales)).toBe('This is Main.\nTo go back, press 9.');
  expect(await textOf(main)).toBe('This is Main.');
});

test('new words for a greeting do not replace a colleague’s unasked', async ({ server, openAs }) => {
  const { admin, group } = await createReception(server);
  const { id, greetingMessageId } = await addMenu(admin, 'Main', { 1: ['group', group] });
  const savedText = async () => (await admin.get(`/messages/${greetingMessageId}`)).text;
  const page = await openAs(admin, { path: `admin/menus/${id}` });
  await expect(greeting(page)).toHaveValue('This is Main.');
  await greeting(page).fill('Mine.');
  await admin.patch(`/messages/${greetingMessageId}`, { text: 'Theirs.' });
  await button(page, 'Save').click();
  await expect(page.getByText('Someone else saved this first')).toBeVisible();
  expect(await savedText()).toBe('Theirs.');
  await button(page, 'Save mine').click();
  await expect.poll(savedText).toBe('Mine.');
});

test('a greeting that has fallen behind is recorded anew in its menu, and a failed save loses nothing', async ({
  server,
  openAs,
}) => {
  const { admin, group } = await createReception(server);
  const { id, greetingMessageId } = await addMenu(admin, 'Main', { 1: ['group', group] });
  await admin.patch(`/menus/${id}`, { greetingKeys: '9=back' });
  const page = await openAs(admin, { path: `admin/menus?selected=${id}`, width: 1280 });
  await expect(button(page, /^Main/)).toContainText('Check the greeting');
  await expect(greeting(page)).toHaveValue('This is Main.');

  await page.getByRole('radio', { name: 'Recording' }).click();
  await expect(page.getByText('For Sales, press 1.')).toBeVisible();
  await button(page, 'Record').click();
  await expect(page.getByText(/^0:(0[2-9]|[1-5]\d)$/)).toBeVisible();
  await button(page, 'Stop').click();
  await expect(button(page, 'Record again')).toBeVisible();
  await expectAccessible(page);

  await page.route(`**/menus/${id}`, (route) => route.abort());
  await button(page, 'Save').click();
  await expect(page.getByRole('main').getByRole('alert').first()).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Save').click();
  await expect(button(page, /^Main/)).not.toContainText('Check the greeting');
  expect(await admin.get(`/messages/${greetingMessageId}`)).toMatchObject({ source: 'recording', version: 2 });
});
