import { createReception } from '@/tests/support/reception';
import { answer, button, controlNetwork, incomingSheet } from './support/call-helpers';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/page-helpers';

const slowerThanDoubleTap = { delay: 400 };
const testOy = '+358401234567';

async function openReception(server, options = {}) {
  const reception = await createReception(server, {
    group: { ringTimeoutSec: 60, waitSec: 600 },
    number: { label: 'Main line' },
    ...options,
  });
  await reception.admin.post('/contacts', { name: 'Test Oy', numbers: [testOy] });
  return reception;
}

test('the Incoming sheet shows a shared contact’s name, and closes when a colleague answers', async ({
  server,
  openAs,
}) => {
  const { a, b, ring, accept } = await openReception(server);
  const page = await openAs(a);
  const network = await controlNetwork(page);
  await ring(testOy);
  await expect(incomingSheet(page).getByRole('heading', { name: 'Test Oy' })).toBeVisible();
  await expect(incomingSheet(page)).toContainText(/040 1234567.*To Main line.*Sales/);
  await expectAccessible(page);

  await page.keyboard.type('still typing\n');
  await expect(incomingSheet(page).locator('button:focus')).toHaveCount(0);
  await button(page, 'Silence').click();
  await page.getByRole('button', { name: 'Incoming call · Test Oy' }).click();
  await expect(incomingSheet(page)).toBeVisible();
  await network.cut();
  await expect(page.getByRole('alert')).toContainText('If your phone rings, pick up and press 1.');
  await network.restore();
  await expect(incomingSheet(page)).toBeVisible();
  await accept(b);
  await expect(incomingSheet(page)).toBeHidden();
});

test('a blind transfer rings the colleague, and the log names both members', async ({ server, openAs }) => {
  const reception = await openReception(server);
  const { a, c, ring, callOf, phoneOf, voicesHeardBy } = reception;
  const [first, second] = [await openAs(a), await openAs(c, { width: 320 })];
  const x = await ring(testOy);
  await answer(first, reception, server.network, a);
  const { id } = await callOf(x);
  await expectAccessible(first);

  // The second half of a double tap on Transfer, wherever it lands, reaches no colleague.
  const sales = first.locator('dialog button', { hasText: 'Sales' });
  await sales.waitFor({ state: 'attached' });
  await first.clock.install();
  await first.clock.pauseAt(Date.now() + 1000);
  await button(first, 'Transfer').click();
  await sales.click({ force: true });
  await first.clock.resume();
  await expectAccessible(first);
  await first.getByRole('searchbox').fill('CASTREN');
  await button(first, 'Add a note').click();
  await first.getByLabel('Note for your colleague').fill('About invoice 1042');
  await first.getByRole('button', { name: c.name }).click();

  await expect(incomingSheet(second)).toContainText(`Transferred by ${a.name}About invoice 1042`);
  expect(phoneOf(c).status).toBe('ringing');
  await expectAccessible(second);
  await answer(second, reception, server.network, c);
  expect(voicesHeardBy(x)).toEqual([c.mobileNumber]);
  await expect(first.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expectAccessible(second);
  await button(second, 'Hang up').click();

  await first.goto(`log/${id}`);
  await expect(first.getByText(new RegExp(`${a.name} transferred .*${c.name}`)).first()).toBeVisible();
});

test('hold, mute and the keypad move real audio, from any of the member’s devices', async ({ server, openAs }) => {
  const { a, talk, phoneOf, voicesHeardBy } = await openReception(server);
  const { x } = await talk(a, testOy);
  const page = await openAs(a, { path: 'settings' });
  await page.getByRole('button', { name: 'Your call · Test Oy' }).click();

  await button(page, 'Hold').dblclick();
  await expect(page.getByText('On hold', { exact: true })).toBeVisible();
  await expect.poll(() => server.network.hears(x).background).toBe('music');
  await expectAccessible(page);
  await button(page, 'Resume').click(slowerThanDoubleTap);
  await expect.poll(() => voicesHeardBy(x)).toEqual([a.mobileNumber]);

  await button(page, 'Mute').click();
  await expect(button(page, 'Unmute')).toBeVisible();
  await expect.poll(() => [voicesHeardBy(x), voicesHeardBy(phoneOf(a))]).toEqual([[], [testOy]]);
  await expect(page.getByRole('button', { name: /record/i })).toHaveCount(0);

  await button(page, 'Transfer').click();
  await expect(page.getByRole('dialog', { name: 'Transfer call' })).toBeVisible();
  await page.goBack();
  await page.getByRole('button', { name: 'Your call · Test Oy' }).click();

  await button(page, 'Keypad').click();
  for (const key of '42') await button(page, key).click();
  for (const keys of ['Control+1', 'Meta+2', 'Alt+3', '#']) await page.keyboard.press(keys);
  await expect.poll(() => x.receivedDigits).toBe('42#');
  await expectAccessible(page);

  await button(page, 'Close').click();
  await page.route('**/hold', (route) => route.abort());
  await button(page, 'Hold').click();
  const warning = await page.getByText('This may not have gone through.').boundingBox();
  expect(warning.y + warning.height).toBeLessThan((await button(page, 'Hold').boundingBox()).y);
});

test('an announced transfer comes back when declined, and goes over when accepted', async ({ server, openAs }) => {
  const reception = await openReception(server);
  const { a, b, c, talk, voicesHeardBy } = reception;
  await b.put('/members/me/state', {
    state: 'away',
    stateUntil: new Date(server.clock.now() + 3_600_000).toISOString(),
  });
  const { x } = await talk(a, testOy);
  const [agent, target] = [await openAs(a, { path: 'call' }), await openAs(c)];
  await expect(target.getByRole('tab', { name: 'Home' })).toBeVisible();

  async function announce() {
    await button(agent, 'Transfer').click(slowerThanDoubleTap);
    await expect(agent.getByRole('dialog')).toContainText(new RegExp(`${b.name}.*Away.*Back `));
    await expect(agent.getByRole('button', { name: b.name })).toHaveCount(0);
    await agent.getByRole('radio', { name: 'Announced' }).click();
    await agent.getByRole('button', { name: c.name }).click();
  }

  await announce();
  await button(incomingSheet(target), 'Decline').click();
  await expect(agent.getByText(`${c.name} declined the transfer.`)).toBeVisible();

  await announce();
  await answer(target, reception, server.network, c);
  await expect(agent.getByRole('group', { name: c.name })).toContainText('Talking with you');
  expect(voicesHeardBy(x)).toEqual([]);
  await expectAccessible(agent);
  await button(agent, 'Swap').click();
  await expect(target.getByRole('group', { name: a.name })).toContainText('you are on hold');
  await expectAccessible(target);
  await button(target, 'Accept').click();
  await expect.poll(() => voicesHeardBy(x)).toEqual([c.mobileNumber]);
  await expect(button(target, 'Hold')).toBeVisible();
});

test('a receptionist at a desk picks up, forwards and ends three callers', async ({ server, openAs }) => {
  const reception = await openReception(server);
  const { a, c, admin, ring, act, phoneOf, voicesHeardBy } = reception;
  const page = await openAs(admin, { path: 'calls', width: 1280 });
  await expect(page.getByText('No calls right now')).toBeVisible();
  const callers = [await ring(testOy), await ring('+358507654321'), await ring(null)];
  const cards = page.getByRole('group');
  await expect(cards).toContainText([`Ringing Sales: ${a.name}`, 'Waiting for Sales', 'Withheld number']);
  await expectAccessible(page);

  await button(cards.first(), 'Pick up').click();
  await expect(page.getByText('Pick up your phone')).toBeVisible();
  await reception.settled();
  await act(() => server.network.pickUp(phoneOf(admin)));
  await expect(button(page, 'Hold')).toBeVisible();
  expect(voicesHeardBy(callers[0])).toEqual([admin.mobileNumber]);
  await expect(button(page, 'Pick up')).toHaveCount(0);

  await button(page.getByRole('group', { name: '050 7654321' }), 'Forward').click();
  const forwarding = page.getByRole('dialog', { name: 'Forward call' });
  await expect(forwarding).toContainText(new RegExp(`050 7654321.*${c.name}.*Sales`));
  await expectAccessible(page);
  await page.getByRole('button', { name: c.name }).click();
  await expect.poll(() => phoneOf(c)?.status).toBe('ringing');
  await button(page.getByRole('group', { name: 'Withheld number' }), 'End').click();
  await expectAccessible(page);
  await button(page, 'End call').click();
  await expect.poll(() => callers[2].status).toBe('ended');
});

test('a receptionist handles three callers by keyboard, and no row moves meanwhile', async ({ server, openAs }) => {
  const { a, b, c, admin, ring, act, accept, callOf, phoneOf, voicesHeardBy } = await openReception(server);
  const page = await openAs(a, { path: 'calls', width: 1280 });
  const picker = page.getByRole('dialog', { name: 'Transfer call' });
  await ring(testOy);
  await expect(incomingSheet(page).locator(':focus')).toBeVisible();
  await page.keyboard.press('Alt+A');
  await expect(incomingSheet(page)).toContainText('Pick up your phone');
  await act(() => server.network.pickUp(phoneOf(a)));
  await expect(button(page, 'Hold')).toBeEnabled();
  await page.keyboard.press('Alt+H');
  await expect(page.getByRole('group', { name: 'Test Oy' })).toContainText('On hold with you');

  await button(page, 'Transfer').press('Enter');
  await expect(picker.getByRole('searchbox')).toBeFocused();
  await picker.getByRole('radio', { name: 'Announced' }).click();
  await button(picker, 'Add a note').click();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Transfer')).toBeFocused();
  await page.keyboard.press('Alt+T');
  await expect(picker.getByRole('searchbox')).toBeFocused();
  await expect(picker.getByRole('radio', { name: 'Blind' })).toBeChecked();
  await expect(button(picker, 'Add a note')).toBeVisible();
  await expect(picker).toContainText(new RegExp(`${b.name}.*Sales`));
  await b.put('/members/me/state', { state: 'busy' });
  await expect(picker).toContainText(new RegExp(`${b.name}.*Busy.*${c.name}`));
  for (const key of ['Shift+Tab', 'Space', 'Tab']) await page.keyboard.press(key);
  await page.keyboard.type('ceci\n');
  await expect.poll(() => phoneOf(c)?.status).toBe('ringing');
  await accept(c);

  const [second, third] = [await ring(), await ring()];
  await expect(button(page, 'Forward')).toHaveCount(2);
  await page.keyboard.press('Alt+T');
  await expect(page.getByText(`Call sent to ${c.name}`)).toBeVisible();
  await expect(incomingSheet(page).locator(':focus')).toBeVisible();
  await page.keyboard.press('Alt+O');
  const forwarding = page.getByRole('dialog', { name: 'Forward call' });
  await expect(forwarding.getByRole('searchbox')).toBeFocused();
  await expect(forwarding).toContainText(admin.name);
  await expect(forwarding).not.toContainText(a.name);
  await page.keyboard.type('maija\n');
  await expect(forwarding).toBeHidden();
  await accept(admin);
  expect(voicesHeardBy(second)).toEqual([admin.mobileNumber]);

  await button(incomingSheet(page), 'Silence').press('Enter');
  await page.getByRole('radio', { name: 'Contacts' }).click();
  await page.getByRole('searchbox').press('Alt+A');
  await expect.poll(async () => (await callOf(third)).rings).toMatchObject([{ claimed: true }]);
});

test('an outage does not look like a quiet hour', async ({ server, firm, openAs }) => {
  server.network.dropLink();
  const page = await openAs(firm.admin, { path: 'calls', dark: true });
  await expect(page.getByRole('alert').getByText('The phone lines are down'))
    .toBeVisible()
    .finally(() => server.network.restoreLink());
  await expectAccessible(page);
});
