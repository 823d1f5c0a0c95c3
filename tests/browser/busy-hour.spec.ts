import { createReception } from '@/tests/support/reception';
import { expect, test } from './support/fixtures';
import { watchWork } from './support/watch-work';

/** Counts only what comes after the fetches that the socket's opening starts. */
async function watch(page) {
  const work = await watchWork(page);
  await page.goto('about:blank');
  const ready = page
    .waitForEvent('websocket', (socket) => socket.url().endsWith('/events'))
    .then((socket) => socket.waitForEvent('framereceived'));
  let unanswered = 0;
  page
    .on('request', () => unanswered++)
    .on('requestfinished', () => unanswered--)
    .on('requestfailed', () => unanswered--);
  await Promise.all([page.goBack(), ready]);
  const calm = () =>
    expect.poll(async () => [await work.take(), unanswered]).toEqual([{ redrawn: [], listsFetched: [] }, 0]);
  return { ...work, calm };
}

test('a change to one member or group redraws only its row, and fetches no list', async ({ server, openAs }) => {
  const { admin, a, b, c, group, nextOutsider } = await createReception(server);
  await admin.post('/groups', { name: 'Support', memberIds: [b.id] });
  const page = await openAs(b);
  const work = await watch(page);
  const home = page.getByRole('main');
  await c.put('/members/me/state', { state: 'available', note: 'At the desk' });
  await expect(home).toContainText(/Sales.*Support.*At the desk/);
  await work.calm();

  async function expectOnly(ids, text) {
    await expect(home).toContainText(text);
    const { redrawn, listsFetched } = await work.take();
    expect({ redrawn: new Set(redrawn), listsFetched }).toEqual({ redrawn: new Set(ids), listsFetched: [] });
  }

  await a.put(`/groups/${group.id}/membership`, { joined: false });
  await expectOnly([group.id], /Sales1 of 1/);
  await a.put('/members/me/state', { state: 'away', note: 'At lunch' });
  await expectOnly([a.id], /Maija Mäkelä.*Aino Aalto.*At lunch/);
  await admin.patch(`/members/${c.id}`, { name: 'Sofia Castrén' });
  await expectOnly([c.id], /Maija Mäkelä.*Sofia Castrén/);
  const added = await admin.post('/members', {
    email: `new.${admin.email}`,
    name: 'Eero Eskola',
    licensed: true,
    mobileNumber: nextOutsider(),
  });
  await expectOnly([], /Eero Eskola.*Maija Mäkelä/);
  await admin.delete(`/members/${added.id}`);
  await expect(home).not.toContainText('Eero Eskola');
  expect((await work.take()).listsFetched).toEqual([]);
});

test('a call that ends adds its row to the Log, and leaves the others alone', async ({ server, openAs }) => {
  const { a, c, talk, hangUp } = await createReception(server);
  const page = await openAs(c, { path: 'log' });
  const work = await watch(page);
  const rows = page.getByRole('button', { name: a.name });
  await hangUp((await talk()).x);
  await expect(rows).toHaveCount(1);
  await work.calm();

  const { x, id } = await talk();
  await hangUp(x);
  await expect(rows).toHaveCount(2);
  const { redrawn, listsFetched } = await work.take();
  expect([redrawn.filter((other) => other !== id), listsFetched]).toEqual([[], []]);
});
