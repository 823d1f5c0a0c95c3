import { button } from './support/call-helpers';
import { test } from './support/demo-fixtures';
import { expect } from './support/fixtures';
import { expectAccessible } from './support/page-helpers';

test("a newcomer follows the console's guide to a transferred call, and then calls as if on Saturday", async ({
  server,
  openAs,
  page,
}) => {
  await page.goto(`${server.url}/console`);
  const app = await openAs(null);
  await app.getByLabel('E-mail').fill('maija@halla.example');
  await button(app, 'Sign in').click();
  const code = page.getByRole('region', { name: 'Mailbox' }).getByRole('button', { name: /^\d{6}$/ });
  await app.getByLabel('Code').fill(await code.innerText());
  await expect(app.getByRole('tab', { name: 'Home' })).toBeVisible();

  await button(page, 'Call').click();
  const caller = page.getByRole('article', { name: 'Test Oy' });
  await expect(caller).toContainText('For sales, press 1');
  await expect.poll(() => page.locator('audio').evaluate((audio) => audio.currentTime)).toBeGreaterThan(0);
  await button(caller, '1').click();

  await button(app, 'Answer').click();
  await expect(caller).toContainText('Talking with Maija Mäkelä');
  await expect(page.getByRole('region', { name: 'Pushes' })).toContainText('To Maija Mäkelä');
  await button(app, 'Transfer').click();
  await app
    .getByRole('dialog')
    .getByRole('button', { name: /Aino Virtanen/ })
    .first()
    .click();

  const aino = page.getByRole('listitem', { name: 'Aino Virtanen' });
  await button(aino, 'Pick up').click();
  await button(aino, 'Press 1').click();
  await expect(caller).toContainText('Talking with Aino Virtanen');
  await expect(page.getByRole('img', { name: 'Done' })).toHaveCount(5);
  await expectAccessible(page);

  await page.getByLabel('From').fill('12');
  await button(page, 'Call').click();
  await expect(page.getByRole('alert')).toContainText('too short');
  await page.getByLabel('From').clear();
  await page.getByRole('radio', { name: 'Service desk' }).check();
  await button(page, 'Saturday 12:00').click();
  await button(page, 'Call').click();
  await expect(page.getByRole('article', { name: 'Withheld number' })).toContainText('open from Monday to Friday');
});
