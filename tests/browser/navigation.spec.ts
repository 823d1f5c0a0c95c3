import { expect, test } from './support/fixtures';

const title = (page) => page.getByRole('heading', { level: 1 });
const currentTab = (page) => page.getByRole('tab', { selected: true });

test("tabs and pages have addresses that survive a reload and the browser's Back", async ({ firm, openAs }) => {
  const page = await openAs(firm.admin, { path: 'admin/groups', width: 1280 });
  await expect(title(page)).toHaveText('Groups');
  await expect(currentTab(page)).toContainText('Settings');

  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page).toHaveURL(/\/app\/log$/);
  await page.getByRole('tab', { name: 'Calls' }).press('Space');
  await expect(page).toHaveURL(/\/app\/calls$/);
  await page.goBack();
  await expect(title(page)).toHaveText('Log');
  await page.reload();
  await expect(title(page)).toHaveText('Log');
});

test("an agent who opens an administrator's address, or a wrong one, lands on Home", async ({ firm, openAs }) => {
  const page = await openAs(firm.agents[0]);
  for (const path of ['admin/members', 'reports', 'no/such/page']) {
    await page.goto(path);
    await expect(currentTab(page)).toContainText('Home');
  }
});

test('a sheet that is dragged down closes, and gives the focus back', async ({ firm, openAs }) => {
  const page = await openAs(firm.admin, { path: 'admin/groups/new' });
  const opener = page.getByRole('button', { name: /Add member/ });
  await opener.click();
  const close = page.getByRole('dialog').getByRole('button', { name: 'Close' });
  await expect(close).toBeInViewport();
  await close.hover();
  await page.mouse.move(195, (await close.boundingBox()).y - 10);
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(opener).toBeFocused();
});

test('an expired token is renewed unnoticed, and a restart of the server shows as offline', async ({
  server,
  firm,
  openAs,
}) => {
  const page = await openAs(
    { ...firm.admin, signIn: async () => ({ ...(await firm.admin.signIn()), accessToken: 'old' }) },
    { path: 'admin/groups' },
  );
  await expect(title(page)).toHaveText('Groups');
  const banner = page.getByText("Offline – calls can't be managed");
  await server.restart(() => expect(banner).toBeVisible());
  await firm.admin.post('/groups', { name: 'Made meanwhile' });
  await expect(page.getByRole('button', { name: 'Made meanwhile' })).toBeVisible();
  await expect(banner).toHaveCount(0);
});
