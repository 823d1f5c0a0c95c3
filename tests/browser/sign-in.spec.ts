import { licences } from '@/drizzle/schema';
import { eq } from 'drizzle-orm';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/page-helpers';

async function askForCode(page, server, email) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Sign in' }).click();
  const code = () => server.mailbox.mails.findLast((mail) => mail.to === email.trim().toLowerCase())?.code;
  await expect.poll(code).toBeTruthy();
  return code();
}

const setLicence = (server, member, columns) =>
  server.db.update(licences).set(columns).where(eq(licences.memberId, member.id));

test('a member signs in with the mailed code, and only that tab is signed in', async ({ server, firm, openAs }) => {
  const page = await openAs(null);
  await page.getByLabel('E-mail').fill('aino');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Give an e-mail address');
  await expectAccessible(page);

  const code = await askForCode(page, server, ` ${firm.agents[0].email.toUpperCase()} `);
  await page.getByLabel('Code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await expectAccessible(page);

  await page.getByLabel('Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Reports' })).toHaveCount(0);

  const otherTab = await page.context().newPage();
  await otherTab.goto('.');
  await expect(otherTab.getByLabel('E-mail')).toBeVisible();
});

test('a duplicated tab signs in anew, and the first stays signed in', async ({ firm, openAs }) => {
  const page = await openAs(firm.agents[0]);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  // A window that the page opens gets a copy of its session storage, as a duplicate does.
  const [copy] = await Promise.all([page.waitForEvent('popup'), page.evaluate(() => void window.open(location.href))]);
  await expect(copy.getByLabel('E-mail')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a stranger learns only after the code that they are not a member', async ({ server, openAs }) => {
  const page = await openAs(null, { width: 1280, dark: true });
  await page.getByLabel('Code').fill(await askForCode(page, server, 'stranger@example.com'));
  await expect(page.getByRole('heading', { name: 'Not a member of any organisation' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('E-mail')).toBeVisible();
});

test('sign-in without a connection says to try again and keeps the address', async ({ firm, openAs }) => {
  const page = await openAs(null, { language: 'fi' });
  await page.getByLabel('Sähköposti').fill(firm.admin.email);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Kirjaudu sisään' }).click();
  await expect(page.getByRole('alert')).toContainText('yritä uudelleen');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Kirjaudu sisään' }).click();
  await expect(page.getByText(`osoitteeseen ${firm.admin.email}`)).toBeVisible();
});

test('an expired licence shows Licence required and no tab can be reached', async ({ server, firm, openAs }) => {
  const member = await firm.addMember({ licence: { validUntil: '2020-03-31' } });
  const page = await openAs(member);
  for (const path of ['.', 'log']) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: 'Licence required' })).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
  }
  await expect(page.getByRole('main')).toContainText(/Koivu Oy.*Expired.*31 Mar 2020/);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Nothing has changed yet')).toBeVisible();
  await setLicence(server, member, { validUntil: '2099-12-31' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a licence taken away during a session closes the app at once', async ({ firm, openAs }) => {
  const [agent] = firm.agents;
  const page = await openAs(agent);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await firm.admin.patch(`/licences/${(await agent.get('/me')).licence.id}`, { memberId: null });
  await expect(page.getByText('Not assigned')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});
