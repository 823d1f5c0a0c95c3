import { loadRoutingSetup } from '@/server/records/routing-setup';
import { expect } from 'vitest';
import { eventually, expectHearing, expectMessage, expectStatus, expectTalking } from './support/expectations';
import { expectEnded, openOffice, says, targeting } from './support/office';
import { scenario } from './support/scenario';

const greeting = 'Main menu for 20 s';
const officeHours = [1, 2, 3, 4, 5].map((day) => ({ day, open: '08:00', close: '16:00' }));
const routesOf = async (call) => (await call.entries('route')).map(({ reason, target }) => `${reason} ${target.name}`);

scenario('a call goes through the menu to a group, is transferred, and appears in the log', async (world) => {
  const { a, b, c, d, ...office } = await openOffice(world);
  const sales = await office.group([a, b], { name: 'Sales' });
  const number = await office.number(await office.menu(greeting, { 1: sales }));
  const otherDevice = await d.listen();

  const call = await office.call(number);
  await expectMessage(call.x, greeting);
  await call.x.press('1');
  const [ringA, ringB] = [await office.ring(a), await office.ring(b)];
  await expectHearing(call.x, 'ringback');
  await call.expectLive({ status: 'ringing', menuChoice: { digit: '1', name: 'Sales' } });
  expect(ringA.callerId).toBe(number.e164);

  await call.act(a, 'answer');
  await expectEnded(ringB);
  await ringA.pickUp();
  await expectTalking(call.x, ringA);
  await call.transfer(a, c);
  await expectTalking(call.x, await office.accept(c));
  await office.hangUpAndExpectNothingLeft(call.x);

  await eventually(() =>
    expect(otherDevice.events).toContainEqual(expect.objectContaining({ callId: call.id, status: 'completed' })),
  );
  expect((await d.get('/calls')).items).toMatchObject([
    { fromE164: call.x.number, status: 'completed', handlerMemberId: c.id, groupId: sales.id, memberIds: [a.id, c.id] },
  ]);
  expect(await call.entries('transfer')).toMatchObject([
    { stage: 'started', from: { name: a.name }, to: { name: c.name } },
    { stage: 'completed', from: { name: a.name }, to: { name: c.name } },
  ]);
});

for (const maxRetries of [1, 2, 3]) {
  scenario(`with ${maxRetries} retries wrong keys start the greeting ${maxRetries + 1} times`, async (world) => {
    const { a, b, ...office } = await openOffice(world);
    const call = await office.call(
      await office.number(await office.menu(greeting, { 1: a }, { maxRetries, invalid: b })),
    );
    for (let starts = 1; starts <= maxRetries + 1; starts++) {
      await expectMessage(call.x, greeting, starts);
      await call.x.press('7');
    }
    await office.ring(b);
    await expectHearing(call.x, 'ringback');
    expect(call.x.messagesHeard()).toHaveLength(maxRetries + 1);
    await office.hangUpAndExpectNothingLeft(call.x);
  });
}

scenario('a held key is one digit, Repeat and Back work, and leaving a menu is logged', async (world) => {
  const { a, ...office } = await openOffice(world);
  const submenu = await office.menu('Sales for 20 s', { 1: a, 9: 'repeat', '*': 'back' }, { name: 'Sales' });
  const call = await office.call(await office.number(await office.menu(greeting, { 1: submenu }, { name: 'Main' })));
  await expectMessage(call.x, greeting);
  await call.x.press('1', { holdMs: 1700 });
  await expectMessage(call.x, 'Sales for 20 s');
  await call.x.press('9');
  await expectMessage(call.x, 'Sales for 20 s', 2);
  await call.x.press('*');
  await expectMessage(call.x, greeting, 2);
  await office.hangUpAndExpectNothingLeft(call.x);

  await call.expectLogged({ status: 'missed', missReason: 'left_in_menu' });
  expect(office.ringCounts(a)).toEqual([0]);
  expect(await call.entries('hangup', 'fault')).toMatchObject([{ party: 'outside', menu: { name: 'Main' } }]);
});

scenario('a menu’s timeout starts when its greeting ends', async (world) => {
  const { a, ...office } = await openOffice(world);
  const call = await office.call(
    await office.number(await office.menu('Main for 6 s', {}, { timeoutSec: 3, timeout: a })),
  );
  await expectMessage(call.x, 'Main for 6 s');
  await world.phones.pass(9);
  await office.ring(a);
  const { startedAt, events } = await call.detail();
  const timeout = events.find(({ type }) => type === 'menu_timeout');
  expect(Date.parse(timeout.at) - Date.parse(startedAt)).toBeGreaterThan(8900);
  await office.hangUpAndExpectNothingLeft(call.x);
});

scenario('a greeting whose file is missing leads to the timeout target, and the fault is shown', async (world) => {
  const { a, admin, firm, ...office } = await openOffice(world);
  const menu = await office.menu(greeting, {}, { timeoutSec: 3, timeout: a });
  const { audioFile, name } = (await loadRoutingSetup(world.server.db, firm.orgId)).messages.get(
    menu.greetingMessageId,
  );
  await world.server.services.audio.files.remove(audioFile);

  const call = await office.call(await office.number(menu));
  await world.phones.pass(4);
  await office.ring(a);
  expect(await call.entries('fault')).toMatchObject([{ fault: 'missing_audio', name }]);
  expect(await admin.get(`/messages/${menu.greetingMessageId}`)).toMatchObject({ audioUrl: null });
  await office.hangUpAndExpectNothingLeft(call.x);
});

scenario('a live call outlasts the deletion of its menu and its group', async (world) => {
  const { a, b, admin, ...office } = await openOffice(world);
  const group = await office.group([a], { overflow: b });
  const menu = await office.menu(greeting, { 1: group });
  const number = await office.number(menu);
  const call = await office.call(number);
  await expectMessage(call.x, greeting);

  await admin.patch(`/numbers/${number.id}`, targeting('entry', b));
  await admin.delete(`/menus/${menu.id}`);
  await call.x.press('1');
  const ring = await office.ring(a);
  await admin.delete(`/groups/${group.id}`);
  await ring.refuse();
  await expectTalking(call.x, await office.accept(b));
  await office.hangUpAndExpectNothingLeft(call.x);
});

scenario('a closed number plays its message and records a voicemail', async (world) => {
  const { a, ...office } = await openOffice(world);
  const inThreeDays = (new Date(world.server.clock.now()).getUTCDay() + 3) % 7;
  const schedule = await office.schedule([{ day: inThreeDays, open: '08:00', close: '16:00' }]);
  const closed = targeting('closed', await office.message('We are closed'));
  const call = await office.call(await office.number(a, { scheduleId: schedule.id, recordCalls: true, ...closed }));
  await office.listen(call.x, 'We are closed');
  await office.listen(call.x, 'beep');
  await world.phones.pass(3);
  await office.hangUpAndExpectNothingLeft(call.x);

  const { recordingUrl } = await call.expectLogged({
    status: 'voicemail',
    missReason: 'closed',
    waitSec: 0,
    hasVoicemail: true,
  });
  expect(await office.voicesAt(recordingUrl)).toEqual([call.x.number]);
  expect(call.x.messagesHeard()).toEqual(['We are closed', 'beep']);
  expect(office.ringCounts(a)).toEqual([0]);
});

scenario.onStandIn('opening hours are the organisation’s, in summer and in winter', async (world) => {
  const { a, ...office } = await openOffice(world);
  const number = await office.number(a, { scheduleId: (await office.schedule(officeHours)).id });
  const statuses = {};
  for (const time of ['2038-03-22T05:30Z', '2038-03-30T05:30Z', '2038-04-03T09:00Z', '2038-11-01T05:30Z']) {
    await world.server.clock.set(Date.parse(time));
    const call = await office.call(number);
    await call.x.hangUp();
    statuses[time] = (await call.expectLogged({ hasVoicemail: false })).status;
  }
  // Monday 07:30, Tuesday 08:30, Saturday noon and Monday 07:30.
  expect(Object.values(statuses)).toEqual(['voicemail', 'missed', 'voicemail', 'voicemail']);
});

scenario('a message that takes no voicemail ends the call', async (world) => {
  const office = await openOffice(world);
  const address = await office.message('Our address', { takesVoicemail: false });
  const call = await office.call(await office.number(await office.menu(greeting, { 2: address })));
  await expectMessage(call.x, greeting);
  await call.x.press('2');
  await office.listen(call.x, 'Our address');
  await expectEnded(call.x);
  await call.expectLogged({ status: 'voicemail', hasVoicemail: false });
  await office.hangUpAndExpectNothingLeft();
});

scenario('a member who is away is said to be so, with the return time, and their fallback rings', async (world) => {
  const { a, b, ...office } = await openOffice(world, { language: 'fi' });
  await a.patch('/members/me', targeting('fallback', b));
  const stateUntil = new Date(world.server.clock.now() + 3_600_000).toISOString();
  await office.setState(a, 'away', { stateUntil, note: 'Hammaslääkärissä' });

  const call = await office.call(await office.number(a));
  await world.phones.pass(2);
  await expectTalking(call.x, await office.accept(b));
  expect(call.x.messagesHeard()).toEqual([
    'Tavoittelemasi henkilö ei ole juuri nyt tavoitettavissa.',
    expect.stringMatching(/^Hän palaa (tänään|huomenna) kello [\d ]+\.$/),
  ]);
  expect(office.ringCounts(a)).toEqual([0]);
  await office.hangUpAndExpectNothingLeft(call.x);
});

scenario.onStandIn('a member is rung for 30 s, and a voicemail is cut at three minutes', async (world) => {
  const { a, ...office } = await openOffice(world);
  const call = await office.call(await office.number(a));
  const ring = await office.ring(a);
  await world.phones.pass(20);
  expect([ring.status(), call.x.status()]).toEqual(['ringing', 'ringing']);
  await world.phones.pass(175);
  expect(call.x.messagesHeard()).toEqual([says.unreachable, says.voicemail, 'beep']);
  expect(call.x.status()).toBe('up');
  await world.phones.pass(30);
  const { waitSec } = await call.expectLogged({
    status: 'voicemail',
    missReason: 'nobody_answered',
    hasVoicemail: true,
  });
  expect(waitSec).toBeGreaterThan(30);
  expect(waitSec).toBeLessThan(45);
  expect(await call.entries('hangup')).toMatchObject([{ party: 'switchboard' }]);
  await office.hangUpAndExpectNothingLeft();
});

scenario('two groups that overflow to each other with everyone away lead to voicemail at once', async (world) => {
  const { a, b, admin, ...office } = await openOffice(world);
  const support = await office.group([b], { name: 'Support' });
  const sales = await office.group([a], { name: 'Sales', overflow: support });
  await admin.patch(`/groups/${support.id}`, targeting('overflow', sales));
  await Promise.all([a, b].map((member) => office.setState(member, 'away')));

  const call = await office.call(await office.number(sales));
  await expectMessage(call.x, says.voicemail);
  await office.hangUpAndExpectNothingLeft(call.x);
  await call.expectLogged({ status: 'voicemail', missReason: 'nobody_available', waitSec: 0 });
  expect(await routesOf(call)).toEqual(['entry Sales', 'overflow Support', expect.stringMatching(/^dead_end/)]);
});

scenario(
  'a caller is identified however the trunk spells the number, and a withheld one gets through',
  async (world) => {
    const { a, admin, ...office } = await openOffice(world, { handsetShows: 'caller_number' });
    await admin.post('/contacts', { name: 'Test Oy', numbers: ['+358401234567'] });
    const number = await office.number(a);
    const known = { fromE164: '+358401234567', callerName: 'Test Oy' };
    const cases = [
      [{ spelled: '0401234567' }, known, '+358401234567'],
      [{ spelled: '358401234567' }, known, '+358401234567'],
      [{ spelled: '00358401234567' }, known, '+358401234567'],
      [{ withheld: true }, { fromE164: '', callerName: null }, number.e164],
    ];
    for (const [caller, identity, handsetShows] of cases) {
      const call = await office.call(number, { from: '+358401234567', ...caller });
      await call.expectLive(identity);
      expect((await office.ring(a)).callerId).toBe(handsetShows);
      await office.hangUpAndExpectNothingLeft(call.x);
    }
  },
);

scenario('a number that nobody has is refused, and so is a ring that a forwarded SIM sends back', async (world) => {
  const { a, b, admin, firm, ...office } = await openOffice(world);
  const number = await office.number(await office.group([a, b], { strategy: 'in_order' }));
  await expectStatus(await world.phones.dial({ from: firm.nextOutsider(), to: firm.nextNumber() }), 'refused');

  const call = await office.call(number);
  const ring = await office.ring(a);
  await expectStatus(await world.phones.dial({ from: ring.callerId, to: number.e164 }), 'refused');
  await office.hangUpAndExpectNothingLeft(call.x);
  expect((await admin.get('/calls')).items).toMatchObject([{ id: call.id }]);
});
