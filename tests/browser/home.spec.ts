import { createReception } from '@/tests/support/reception';
import { button, controlNetwork, incomingSheet } from './support/call-helpers';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/page-helpers';

const stateButton = (page, name) => page.getByRole('radio', { name, exact: true });
const rowOf = (page, { name }) => page.getByText(name, { exact: true }).filter({ visible: true }).locator('../..');

test('in an ordered group, only the Available member rings', async ({ server, openAs }) => {
  const { a, b, ring, phoneOf, stateOf } = await createReception(server, {
    group: { strategy: 'in_order', ringTimeoutSec: 20 },
  });
  const [first, second] = [await openAs(a), await openAs(b)];
  await expect(second.getByText('You get calls from Sales')).toBeVisible();
  await stateButton(first, 'Busy').click();
  await expect.poll(() => stateOf(a)).toBe('busy');

  await ring();
  await expect(incomingSheet(second)).toBeVisible();
  expect([phoneOf(a), phoneOf(b).status]).toEqual([undefined, 'ringing']);
  await expect(incomingSheet(first)).toBeHidden();
});

test('a state chosen offline shows the banner, survives a restart and reaches other devices on reconnect', async ({
  server,
  firm,
  openAs,
}) => {
  const [a, b] = firm.agents;
  const [page, colleague] = [await openAs(a), await openAs(b, { path: 'team' })];
  const network = await controlNetwork(page);
  await expect(rowOf(page, b)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage })))
    .toContain(b.name);
  await network.cut();

  await stateButton(page, 'Away').click();
  await expect(page.getByText('Waiting to be sent')).toBeVisible();
  await page.reload();
  await expect(page.getByText(/Offline – calls can.t be managed/)).toBeVisible();
  await expect(stateButton(page, 'Away')).toBeChecked();
  await expect(page.getByText('You are still Available')).toBeVisible();
  await expect(rowOf(colleague, a)).toContainText('Available');
  await expectAccessible(page);

  await network.restore();
  await expect(rowOf(colleague, a)).toContainText('Away');
  await expect(page.getByText(/Offline|Waiting to be sent/)).toHaveCount(0);

  await network.cut();
  await stateButton(page, 'Off duty').click();
  await expect(page.getByText('Waiting to be sent')).toBeVisible();
  // The queued choice is dated to within a request's travel time, so the newer one has to be clearly newer.
  server.clock.advance(60_000);
  await a.put('/members/me/state', { state: 'busy' });
  server.clock.advance(-60_000);
  await network.restore();
  await expect(page.getByText('Your change to Off duty was not saved')).toBeVisible();
  await expect(stateButton(page, 'Busy')).toBeChecked();
});

test('colleagues see a return time and a note, and the state comes back by itself', async ({
  server,
  firm,
  openAs,
}) => {
  const [a] = firm.agents;
  const [page, colleague] = [await openAs(a), await openAs(firm.admin, { width: 1280, dark: true })];
  await stateButton(page, 'Away').click();
  await button(page, 'Date and time').click();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, '15 min').click();
  await button(page, 'Write a note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Lunch');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(rowOf(colleague, a)).toContainText(/Away.*Back .*at \d\d:\d\d · Lunch/);
  await expectAccessible(page);

  server.clock.advance(15 * 60_000 + 5000);
  await expect(stateButton(page, 'Available')).toBeChecked();
  await expect(button(page, 'Lunch')).toBeVisible();

  await colleague.getByRole('button', { name: new RegExp(`^${a.name}`) }).click();
  await stateButton(colleague.getByRole('dialog'), 'Off duty').click();
  await expect(page.getByText(`${firm.admin.name} set you to Off duty`)).toBeVisible();
  await expectAccessible(colleague);
});

test('a call answered before the socket opened shows once it has', async ({ server, openAs }) => {
  const { a, c, talk } = await createReception(server);
  const page = await openAs(c, { path: 'team' });
  const network = await controlNetwork(page);
  await expect(rowOf(page, a)).toContainText('Available');
  await network.cut();
  await talk(a, '+358401234567');
  await network.restore();
  await expect(rowOf(page, a)).toContainText(/In a call.*040 1234567/);
});

test('Home points out a group left with nobody available, and calls a colleague in one tap', async ({
  server,
  openAs,
}) => {
  const { a, b, c } = await createReception(server);
  await b.put('/members/me/state', { state: 'away' });
  const page = await openAs(a);
  await expect(page.getByRole('switch', { name: 'Sales' })).toContainText('1 of 2 available');
  await page.getByRole('switch', { name: 'Sales' }).click();
  await expect(page.getByText('Nobody is available in Sales now')).toBeVisible();
  await expect(page.getByText('you are in no group')).toBeVisible();
  await expect(button(page, `Call ${b.name}`)).toHaveCount(0);
  await button(page, `Call ${c.name}`).click();
  await expect(page.getByText('Pick up your phone')).toBeVisible();
});

test('Home promises no calls while the phone lines are down', async ({ server, openAs }) => {
  const { a } = await createReception(server);
  server.network.dropLink();
  const page = await openAs(a);
  await expect(page.getByText('The phone lines are down'))
    .toBeVisible()
    .finally(() => server.network.restoreLink());
  await expect(page.getByText('You get calls')).toBeHidden();
});
