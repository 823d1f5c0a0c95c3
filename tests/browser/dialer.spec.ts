import { createReception } from '@/tests/support/reception';
import { button } from './support/call-helpers';
import { expect, test } from './support/fixtures';
import { choose, expectAccessible } from './support/page-helpers';

async function pickUp(server, { phoneOf, act, settled }, member) {
  await expect.poll(() => phoneOf(member)?.status).toBe('ringing');
  await settled();
  await act(() => server.network.pickUp(phoneOf(member)));
}

test('the called phone shows the chosen business number', async ({ server, openAs }) => {
  const reception = await createReception(server, { number: { kind: 'business' } });
  const { a, admin, nextNumber, nextOutsider } = reception;
  const x = await admin.post('/numbers', {
    e164: nextNumber(),
    kind: 'business',
    label: 'Support line',
    entryTargetType: 'member',
    entryTargetId: a.id,
  });
  const customer = nextOutsider();
  const page = await openAs(a);
  await choose(page, 'Display number', 'Support line');
  await page.getByRole('tab', { name: 'Calls' }).click();
  await button(page, 'Dialer').click();
  await expect(page.getByRole('combobox', { name: 'Display number' })).toContainText('Support line');

  for (const key of customer.replace('+358', '0')) await button(page, key).click();
  await expect(page.getByLabel('Phone number')).toHaveValue(/^050 \d+$/);
  await expectAccessible(page);
  await button(page, 'Call').click();
  await expect(page.getByText('Pick up your phone')).toBeVisible();
  expect(server.network.lineOf(customer)).toBeUndefined();
  await pickUp(server, reception, a);
  expect(server.network.lineOf(customer).shows).toBe(x.e164);
  await expectAccessible(page);
});

test('a short, barred or busy number each gets a plain message', async ({ server, openAs }) => {
  const reception = await createReception(server);
  const busy = reception.nextOutsider();
  server.network.setBehaviour(busy, 'busy');
  const page = await openAs(reception.a, { path: 'dialer', width: 320, dark: true });
  async function call(typed) {
    await page.getByLabel('Phone number').fill(typed);
    await button(page, 'Call').click();
  }

  await call('040 12');
  await expect(page.getByText('This number is too short.')).toBeVisible();
  await expect(button(page, '0')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await page.setViewportSize({ width: 640, height: 400 });
  await expect(button(page, '0')).toBeInViewport({ ratio: 1 });
  await call('0046 70-123 45 67');
  await expect(page.getByText('Foreign numbers are barred.')).toBeVisible();
  await call(busy.replace('+35850', '+358 (0)50-'));
  await pickUp(server, reception, reception.a);
  await expect(page.getByText('The number is busy.')).toBeVisible();
});

test('colleagues, shared contacts and recent callers can be picked', async ({ server, openAs }) => {
  const reception = await createReception(server);
  const { a, c, admin, talk, hangUp, phoneOf } = reception;
  await admin.post('/contacts', { name: 'Test Oy', numbers: ['0401234567'] });
  await hangUp((await talk(a, '+358507654321')).x);
  const page = await openAs(a, { path: 'dialer' });

  await page.getByRole('radio', { name: 'Recent' }).click();
  await expect(button(page, 'Call 050 7654321')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^050 7654321/).click();
  await expect(page.getByLabel('Phone number')).toHaveValue('050 7654321');
  await page.getByRole('radio', { name: 'Contacts' }).click();
  await expect(button(page, 'Call Test Oy')).toBeVisible();
  await expectAccessible(page);

  await button(page, `Call ${c.name}`).click();
  await expect(page.getByRole('heading', { name: c.name })).toBeVisible();
  await pickUp(server, reception, a);
  expect(phoneOf(c).status).toBe('ringing');

  await hangUp(phoneOf(a));
  await expect(page.getByRole('heading', { name: c.name })).toBeHidden();
  await expect(page).not.toHaveURL(/\/call$/);
  await page.goto('log');
  await expect(button(page, new RegExp(`^${c.name}, Internal, `))).toBeVisible();
});

test('at a desk a half-typed number outlasts an incoming call, and a dialled one is cleared', async ({
  server,
  openAs,
}) => {
  const reception = await createReception(server);
  const page = await openAs(reception.a, { path: 'calls', width: 1280 });
  const entry = page.getByLabel('Phone number');
  await entry.fill('050 765');
  const { x } = await reception.talk();
  await expect(button(page, 'Hold')).toBeVisible();
  await reception.hangUp(x);
  await expect(entry).toHaveValue('050 765');

  await entry.fill('050 7654321');
  await entry.press('Enter');
  await button(page, 'Hang up').click();
  await expect(entry).toHaveValue('');
});

test('a denied microphone turns calling off, but not emergency calls', async ({ server, openAs }) => {
  const { a } = await createReception(server);
  const page = await openAs(a, { path: 'dialer', width: 320, permissions: [] });
  await expect(page.getByText('Calling is turned off')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await page.getByLabel('Phone number').fill('040 123 4567');
  await expect(button(page, 'Call')).toBeDisabled();
  await page.getByLabel('Phone number').fill('112');
  await expect(button(page, 'Call')).toBeEnabled();
  for (const key of ['0', 'Call']) await expect(button(page, key)).toBeInViewport({ ratio: 1 });
});
