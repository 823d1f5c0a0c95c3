import { expect, test } from './support/fixtures';
import { button, textbox } from './support/menu-helpers';
import { expectAccessible } from './support/page-helpers';

async function pickFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose an audio file').click();
  await (await chooser).setFiles(file);
}

test('a message is recorded, survives a refused file, and is saved as it was previewed', async ({ firm, openAs }) => {
  const page = await openAs(firm.admin, { path: 'admin/messages' });
  await button(page, 'New voice message').click();
  await page.getByRole('radio', { name: 'Recording' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Record the message or choose a file first.').last()).toBeInViewport();
  await expect(page.getByText('This is required.')).toBeVisible();
  await textbox(page, 'Name').fill('Closed');

  await button(page, 'Record').click();
  await expect(page.getByRole('meter', { name: 'Microphone level' })).toBeVisible();
  await expectAccessible(page);
  await expect(page.getByText(/^0:(0[2-9]|[1-5]\d)$/)).toBeVisible();
  const upload = page.waitForResponse('**/messages/audio');
  await button(page, 'Stop').click();
  const preview = await (await upload).json();
  await expect(button(page, 'Record again')).toBeVisible();

  await pickFile(page, { name: 'notes.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('Not audio at all') });
  await expect(page.getByText('The file is damaged or is not audio.')).toBeVisible();
  await page.getByRole('switch', { name: 'Takes voicemail' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Closed/)).toContainText('Ends the call');
  await expectAccessible(page);

  const [saved] = (await firm.admin.get('/messages')).items;
  const bytesAt = async ({ audioUrl }) => Buffer.from(await (await fetch(audioUrl)).arrayBuffer());
  expect(saved).toMatchObject({ source: 'recording', durationSec: preview.durationSec });
  expect((await bytesAt(saved)).equals(await bytesAt(preview))).toBe(true);
});

test('without the microphone a message is typed, and a refused text stays', async ({ firm, openAs }) => {
  const page = await openAs(firm.admin, { path: 'admin/messages', permissions: [] });
  await button(page, 'New voice message').click();
  await textbox(page, 'Name').fill('Kiinni');
  await page.getByRole('radio', { name: 'Recording' }).click();
  await expect(page.getByText('Luuri may not use the microphone.')).toBeVisible();
  await expect(button(page, 'Record')).toBeDisabled();

  await page.getByRole('radio', { name: 'Text' }).click();
  await textbox(page, 'Text to speak').fill('a'.repeat(2001));
  await button(page, 'Save').click();
  await expect(page.getByText('Use at most 2000 characters.')).toBeVisible();
  await expect(textbox(page, 'Text to speak')).toHaveValue('a'.repeat(2001));

  await textbox(page, 'Text to speak').fill('Olemme suljettu.');
  await page.getByRole('radio', { name: 'Suomi' }).click();
  const audio = page.waitForResponse(/\/audio\/previews\//);
  await button(page, 'Listen').click();
  expect((await audio).ok()).toBe(true);
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, /^Kiinni Suomi/)).toContainText('Olemme suljettu.');
});
