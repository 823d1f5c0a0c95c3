import { createReception } from '@/tests/support/reception';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/page-helpers';

test('a recorded call is announced, and its recording plays, exports and can be deleted', async ({
  server,
  openAs,
}) => {
  const firm = await createReception(server, { number: { recordCalls: true } });
  const { a, admin } = firm;
  const audited = async () =>
    (await admin.get('/audit')).items
      .filter(({ subjectType }) => subjectType === 'recording')
      .map(({ action }) => action);
  const x = await firm.ring('+358401234567');
  await firm.pass(8);
  expect(x.heard).toContainEqual(expect.objectContaining({ kind: 'prompt', name: expect.stringContaining('record') }));
  await firm.accept(a);
  await firm.pass(50);
  await firm.hangUp(x);

  const page = await openAs(admin, { path: 'log' });
  await page.getByRole('button', { name: /^040 1234567,.*Recorded/ }).click();
  const player = page.getByRole('group', { name: 'Recording' });
  await expect(player).toContainText(/0:5\d/);
  await expectAccessible(page);
  expect(await audited()).toEqual([]);

  const position = async () => Number(await player.getByRole('slider').getAttribute('aria-valuenow'));
  await player.getByRole('button', { name: 'Speed' }).click();
  await player.getByRole('button', { name: 'Play' }).click();
  await expect.poll(position).toBeGreaterThan(0);
  await player.getByRole('button', { name: 'Pause' }).click();
  await player.getByRole('slider').click();
  await expect(player).toContainText(/0:2\d.*1\.5×/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export' }).click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^luuri-.*358401234567\.wav$/);
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('The call stays in the log.')).toBeVisible();
  await page.getByRole('button', { name: 'Delete' }).last().click();
  await expect(player).toBeHidden();
  expect(await audited()).toEqual(['deleted', 'exported', 'listened']);
});

test('on a desk the detail tells the call in sentences, and takes a note and a new contact', async ({
  server,
  openAs,
}) => {
  const { a, b, c, ring, talk, act, accept, hangUp } = await createReception(server);
  const caller = '+358401234567';
  await hangUp(await ring(caller));
  const { x, id } = await talk(a, caller);
  await act(() => a.post(`/calls/${id}/hold`));
  await act(() => a.post(`/calls/${id}/transfer`, { targetType: 'member', targetId: c.id, note: 'About the invoice' }));
  await accept(c);
  await hangUp(x);

  const [page, inFinnish] = await Promise.all([
    openAs(b, { path: 'log', width: 1280 }),
    openAs(c, { path: `log/${id}`, language: 'fi' }),
  ]);
  await page.getByRole('button', { name: /^040 1234567, Incoming, Answered/ }).click();
  await expect(page.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toContainText([
    'The call went to the group Sales.',
    'The call rang for Aino Aalto and Benjamin Berg.',
    'Aino Aalto answered.',
    'Aino Aalto put the call on hold.',
    'Aino Aalto transferred the call to Cecilia Castrén.“About the invoice”',
    'Cecilia Castrén took over the call from Aino Aalto.',
    'The caller hung up.',
  ]);
  await expect(inFinnish.getByText('Aino Aalto siirsi puhelun henkilölle Cecilia Castrén.')).toBeVisible();

  await page.getByLabel('Shared note').fill('Wants an offer');
  await page.setViewportSize({ width: 700, height: 800 });
  await expect(page.getByLabel('Shared note')).toBeHidden();
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.getByRole('button', { name: 'Save note' }).click();
  await expect(inFinnish.getByLabel('Yhteinen muistiinpano')).toHaveValue('Wants an offer');
  await page.getByLabel('Shared note').fill('Offer sent');
  await c.patch(`/calls/${id}`, { note: 'Do not send yet' });
  await expect(page.getByText('Do not send yet')).toBeVisible();
  await page.getByRole('button', { name: 'Save note' }).click();
  await page.getByRole('button', { name: /^Save (?!note)/ }).click();
  await expect(inFinnish.getByLabel('Yhteinen muistiinpano')).toHaveValue('Offer sent');

  await page.getByRole('button', { name: 'Add to shared contacts' }).click();
  await page.getByRole('dialog').getByLabel('Name').fill('Test Oy');
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /^Test Oy, Incoming/ })).toHaveCount(2);
  await expectAccessible(page);

  await page.getByRole('button', { name: /\d Missed$/ }).click();
  await expect(page.getByText('Nobody answered the call.')).toBeVisible();
});
