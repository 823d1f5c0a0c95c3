import { createReception } from '@/tests/support/reception';
import { button } from './support/call-helpers';
import { expect, test } from './support/fixtures';
import { choose, expectAccessible } from './support/page-helpers';

test('Admin home opens the fix for what needs attention, and shows the lines as they are', async ({
  server,
  openAs,
}) => {
  const { admin, addMember } = await createReception(server);
  const newcomer = await addMember({ name: 'Uuno Uusi', licence: null });
  const page = await openAs(admin, { path: 'admin' });
  await expect(page.getByText('The phone lines are up')).toBeVisible();
  await expect(page.getByText('Needs attention')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Members').click();
  await expect(page.getByRole('button', { name: newcomer.email })).toContainText('No licence');
  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Uuno Uusi No active licence' }).click();
  await page.getByRole('switch', { name: 'Licence' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Admin' })).toBeVisible();
  await expect(page.getByText('Needs attention')).toBeHidden();
  expect((await newcomer.get('/me')).licence.state).toBe('active');

  server.network.dropLink();
  await page.reload();
  await expect(page.getByRole('alert').getByText('The phone lines are down'))
    .toBeVisible()
    .finally(() => server.network.restoreLink());
});

test('a member is added by e-mail, and a later edit of them is told so and loses nothing', async ({ firm, openAs }) => {
  const page = await openAs(firm.admin, { path: 'admin', width: 1280 });
  await expect(button(page, 'Add your first number')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Members').click();
  await button(page, 'Add a member').click();
  await page.getByLabel('Mobile number').fill('12');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(['This is required.', 'This number is too short.']);
  await page.getByLabel('E-mail').fill(`ville.virta@${firm.admin.email.split('@')[1]}`);
  await page.getByLabel('Mobile number').fill('044 765 4321');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Ville Virta' })).toBeVisible();
  await expect(page.getByText('5 in use, 1 free')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Name', { exact: true }).fill('Ville Virtanen');
  const { id } = (await firm.admin.get('/members')).items.find(({ name }) => name === 'Ville Virta');
  await firm.admin.patch(`/members/${id}`, { name: 'Wille Wirta' });
  await button(page, 'Save').click();
  await expect(page.getByText('Someone else saved this first')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Ville Virtanen');

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(page.getByText('4 in use, 2 free')).toBeVisible();
});

test('contacts are previewed, imported, found and edited', async ({ firm, openAs }) => {
  const page = await openAs(firm.admin, { path: 'admin/contacts' });
  await expect(page.getByText('No shared contacts yet')).toBeVisible();
  await button(page, 'Import a file').click();
  async function pick(buffer) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a file').click()]);
    await chooser.setFiles({ name: 'asiakkaat.csv', mimeType: 'text/csv', buffer });
  }
  const csv = 'Nimi;Yritys;Puhelin\nPäivi Mäki;Puu Oy;040 123 4567\nVille Virta;;\nÅsa Öhman;;+46 70 123 45 67';

  await pick(Buffer.from(csv, 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
  await expectAccessible(page);
  await pick(Buffer.from(csv));
  await expect(page.getByText('Row 3 · Ville Virta')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 2 contacts').click();
  await button(page, 'Done').click();

  await page.getByRole('searchbox').fill('040 123');
  await expect(page.getByRole('button', { name: 'Åsa Öhman' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Päivi Mäki' }).click();
  await button(page, 'Add a number').click();
  const firstNumber = page.getByRole('textbox', { name: 'Phone number', exact: true });
  await firstNumber.fill('none');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(['This is not a phone number.', 'This is required.']);
  await firstNumber.fill('040 123 4567');
  await page.getByRole('textbox', { name: 'Phone number 2' }).fill('09 123 4567');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Päivi Mäki' })).toContainText('Puu Oy · 040 1234567 · 09 1234567');
  await expectAccessible(page);
});

test('a change of the organisation reads as a sentence in the audit trail', async ({ server, openAs }) => {
  const { admin } = await createReception(server);
  const page = await openAs(admin, { path: 'admin' });
  await button(page, 'Organisation').click();
  await expect(page.getByRole('combobox', { name: 'Timezone' })).toContainText('Europe/Helsinki');
  await expectAccessible(page);
  for (const name of ['Timezone', 'Switchboard language']) {
    await page.getByRole('combobox', { name }).click();
    await expect(page.getByRole('listbox', { name })).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('option', { selected: true }).click();
  }
  await page.getByRole('switch', { name: 'Allow foreign numbers' }).click();
  await choose(page, 'Keep recordings', '90 days');
  await button(page, 'Save').click();
  await button(page, 'Save and delete').click();

  await button(page, 'Audit trail').click();
  await expect(page.getByText(`${admin.name} changed the organisation’s settings`)).toBeVisible();
  await expect(page.getByText('Foreign numbers: off → on')).toBeVisible();
  await expect(page.getByText(`${admin.name} added the group Sales`)).toBeVisible();
  await expectAccessible(page);
});
