import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createReception } from '../support/reception';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const inMinutes = (minutes) => new Date(server.clock.now() + minutes * 60_000).toISOString();
const choose = (member, choice) => member.put('/members/me/state', choice);
const statesTold = ({ events }, member) =>
  events.filter((event) => event.memberId === member.id).map((event) => event.state);

test('a return time restores Available across a restart, and colleagues are told', async () => {
  const { a, b, admin, ring, phoneOf } = await createReception(server);
  await choose(a, { state: 'busy', stateUntil: inMinutes(30), note: 'Meeting' });
  await choose(b, { state: 'away' });
  await server.restart(() => server.clock.advance(29 * 60_000));
  const colleague = await admin.listen();
  server.clock.advance(2 * 60_000);

  await expect.poll(() => statesTold(colleague, a)).toEqual(['available']);
  expect(await a.get('/members/me/state')).toMatchObject({ state: 'available', stateUntil: null, note: null });
  await ring();
  expect([phoneOf(a)?.status, phoneOf(b)]).toEqual(['ringing', undefined]);
});

test('a choice made during a call stands after it', async () => {
  const { a, talk, hangUp, stateOf } = await createReception(server);
  const { x } = await talk(a);
  expect(await choose(a, { state: 'away' })).toMatchObject({ state: 'in_call', chosenState: 'away' });
  await hangUp(x);
  expect(await stateOf(a)).toBe('away');
});

test.each([
  [{ state: 'in_call' }, 'state', 'cannot be chosen'],
  [{ state: 'away', note: 'x'.repeat(121) }, 'note', 'at most 120'],
  [{ state: 'away', stateUntil: '2020-01-01T12:00:00Z' }, 'stateUntil', 'already passed'],
  [{ state: 'away', stateUntil: '2199-01-01T12:00:00Z' }, 'stateUntil', '3 years'],
])('%j is refused, and the state stays', async (choice, field, reason) => {
  const { a, stateOf } = await createReception(server);
  await choose(a, { state: 'busy' });
  const { status, body } = await a.request('put', '/members/me/state', choice);
  expect([status, body.fields[field], await stateOf(a)]).toEqual([400, expect.stringContaining(reason), 'busy']);
});

describe.each([-600, 0, 600])('with the device’s clock %i minutes off', (skew) => {
  const queued = (state, minutesAgo) => ({ state, changedAt: inMinutes(skew - minutesAgo), sentAt: inMinutes(skew) });

  test('the newest choice wins, and a call in between is no choice', async () => {
    const { a, talk, hangUp } = await createReception(server);
    await choose(a, queued('available', 10));
    await hangUp((await talk(a)).x);
    expect(await choose(a, queued('away', 20))).toMatchObject({ applied: false, state: 'available' });
    expect(await choose(a, queued('away', 5))).toMatchObject({ applied: true, state: 'away' });
    expect(await choose(a, { ...queued('busy', 4), stateUntil: inMinutes(-1) })).toMatchObject({
      applied: true,
      state: 'available',
    });
  });
});

test('an administrator’s choice names them, and is audited', async () => {
  const { a, admin } = await createReception(server);
  await admin.put(`/members/${a.id}/state`, { state: 'off_duty' });
  expect(await a.get('/members/me/state')).toMatchObject({ state: 'off_duty', setByMemberId: admin.id });
  expect((await admin.get('/audit')).items[0]).toMatchObject({
    subjectType: 'state',
    subjectName: a.name,
    actorName: admin.name,
  });
  expect((await choose(a, { state: 'available' })).setByMemberId).toBeNull();
});

test('working hours turn Available into Off duty, unless it was chosen after they ended', async () => {
  server.clock.set('2040-01-09T15:00:00+02:00');
  const { a, admin, stateOf } = await createReception(server);
  await a.patch('/members/me', {
    workingHours: [1, 2, 3, 4, 5].map((day) => ({ day, open: '08:00', close: '16:00' })),
  });
  await choose(a, { state: 'available' });
  const colleague = await admin.listen();
  async function expectAt(time, state) {
    server.clock.set(`2040-01-${time}:00+02:00`);
    expect(await stateOf(a)).toBe(state);
    await expect.poll(() => statesTold(colleague, a).at(-1)).toBe(state);
  }

  await expectAt('09T16:00', 'off_duty');
  await choose(a, { state: 'available' });
  await expectAt('09T23:00', 'available');
  await expectAt('10T16:00', 'off_duty');
  await choose(a, { state: 'busy', stateUntil: inMinutes(60) });
  await expectAt('10T17:01', 'off_duty');
  await expectAt('11T08:00', 'available');
  await admin.patch('/organisation', { timezone: 'Europe/Stockholm' });
  await expectAt('11T08:01', 'off_duty');
});
