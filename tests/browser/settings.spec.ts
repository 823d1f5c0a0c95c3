import { expect, test } from './support/fixtures';
import { button, textbox } from './support/menu-helpers';
import { choose, expectAccessible } from './support/page-helpers';

test('a member sets their profile, answering, working hours and language, and signs out', async ({ firm, openAs }) => {
  const [aino, benjamin] = firm.agents;
  const page = await openAs(aino, { path: 'settings', width: 320 });
  async function save() {
    await expectAccessible(page);
    await button(page, 'Save').click();
  }

  await button(page, `Profile: ${aino.name}`).click();
  await textbox(page, 'Mobile number').fill('12');
  await textbox(page, 'Name').clear();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(['This is required.', 'This number is too short.']);
  await textbox(page, 'Name').fill('Aino Alanen');
  await textbox(page, 'Mobile number').fill('+46 70 123 45 67');
  await button(page, 'Save').click();
  await expect(page.getByText('Foreign numbers are barred.')).toBeVisible();
  await textbox(page, 'Mobile number').fill('044 123 4567');
  await save();

  await button(page, /^Answering/).click();
  await page.getByRole('switch', { name: 'Connect as soon as I pick up' }).click();
  await choose(page, 'Unanswered direct calls go to', benjamin.name);
  await save();

  await button(page, /^Working hours/).click();
  await page.getByRole('switch', { name: 'Ring only in my working hours' }).click();
  await save();
  await expect(button(page, /^Working hours/)).toContainText('Mon–Fri 08:00–16:00');
  await expect(button(page, /^Admin/)).toBeHidden();
  await expectAccessible(page);
  expect((await aino.get('/me')).member).toMatchObject({
    name: 'Aino Alanen',
    mobileNumber: '+358441234567',
    connectOnPickup: true,
    fallbackTargetId: benjamin.id,
  });

  await page.getByRole('radio', { name: 'Dark' }).click();
  await choose(page, 'Language', 'Svenska');
  await button(page, 'Logga ut').click();
  await expect(page.getByText('Vill du logga ut från den här enheten?')).toBeVisible();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Logga ut').click();
  await expect(button(page, /^(Sign in|Logga in)$/)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage })))
    .not.toMatch(/Aino|Token/);
});
