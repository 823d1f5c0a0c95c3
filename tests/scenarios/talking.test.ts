import { expect } from 'vitest';
import { eventually, expectHearing, expectMessage, expectTalking } from './support/expectations';
import { expectEnded, openOffice, says } from './support/office';
import { scenario } from './support/scenario';

scenario('hold parts the two with music, and mute silences only the member', async (world) => {
  const { a, b, ...office } = await openOffice(world);
  const call = await office.talk(await office.number(a), a);
  expect(await call.refused(b, 'hold')).toBe('403 not_your_call');

  await Promise.all([call.act(a, 'hold'), call.act(a, 'hold')]);
  await Promise.all([expectHearing(call.x, 'music'), expectHearing(call.line)]);
  await call.expectLive({ status: 'on_hold' });
  await call.act(a, 'mute', { muted: true });
  await call.act(a, 'resume');
  await expectHearing(call.line, call.x);
  await expectHearing(call.x);
  await call.act(a, 'mute', { muted: false });
  await expectTalking(call.x, call.line);

  await Promise.all([call.act(a, 'hangup'), a.request('post', `/calls/${call.id}/hangup`)]);
  await office.hangUpAndExpectNothingLeft();
  expect((await call.entries('hold', 'resume', 'hangup')).map(({ type }) => type)).toEqual([
    'hold',
    'resume',
    'hangup',
  ]);
});

scenario('the Dialer rings the member first, then the other party, who sees the display number', async (world) => {
  const { a, ...office } = await openOffice(world);
  await office.number(a, { kind: 'business' });
  const chosen = await office.number(a, { kind: 'business' });
  await a.patch('/members/me', { displayNumberId: chosen.id });

  const call = await office.place(a, { to: '050 765 4321' });
  const line = await office.ring(a);
  expect(world.phones.ringsAt('+358507654321')).toEqual([]);
  await line.pickUp();
  const customer = await world.phones.nextRing('+358507654321');
  expect(customer.callerId).toBe(chosen.e164);
  await expectHearing(line, 'ringback');
  await customer.pickUp();
  await expectTalking(customer, line);

  const sendDigits = (digits, key) =>
    a.request('post', `/calls/${call.id}/digits`, { digits }, { 'Idempotency-Key': key });
  await sendDigits('12', 'first');
  await sendDigits('12', 'first');
  await sendDigits('#', 'second');
  await eventually(() => expect(customer.digitsReceived()).toBe('12#'));
  await office.hangUpAndExpectNothingLeft(customer);
  await call.expectLogged({ direction: 'outbound', status: 'completed', fromE164: chosen.e164, handlerMemberId: a.id });
});

scenario('the Dialer never rings the customer for an operator’s voicemail', async (world) => {
  const { a, firm, ...office } = await openOffice(world);
  await office.number(a);
  const expectNotice = await office.watchNotices(a);
  const to = firm.nextOutsider();
  world.phones.setHandset(a.mobileNumber, 'operator_voicemail');
  await office.place(a, { to });
  await world.phones.pass(8);
  await expectNotice({ kind: 'not_picked_up' });
  await office.hangUpAndExpectNothingLeft();
  expect(world.phones.ringsAt(to)).toEqual([]);
});

scenario('a member is told why a dialled call did not go through', async (world) => {
  const { a, firm, ...office } = await openOffice(world);
  await office.number(a);
  const expectNotice = await office.watchNotices(a);
  const outcomes = [
    ['busy', 'dial_busy', { status: 'missed', missReason: 'busy' }],
    ['unreachable', 'dial_no_answer', { status: 'missed', missReason: 'nobody_answered' }],
    ['unknown_number', 'dial_invalid_number', { status: 'failed', missReason: 'invalid_number' }],
    ['trunk_refuses', 'lines_down', { status: 'failed', missReason: 'lines_down' }],
  ];
  for (const [handset, kind, row] of outcomes) {
    const to = firm.nextOutsider();
    world.phones.setHandset(to, handset);
    const call = await office.place(a, { to });
    await (await office.ring(a)).pickUp();
    await expectNotice({ kind });
    await call.expectLogged(row);
    await office.hangUpAndExpectNothingLeft();
  }
});

scenario.onStandIn(
  'five phones ringing are one row, and an unanswered dialled call is no missed call',
  async (world) => {
    const { a, b, c, d, admin, firm, ...office } = await openOffice(world);
    await office.hangUpAndExpectNothingLeft(
      (await office.talk(await office.number(await office.group([a, b, c, d, admin])), a)).x,
    );
    const call = await office.place(a, { to: firm.nextOutsider() });
    await (await office.ring(a)).pickUp();
    await world.phones.pass(60);
    await call.expectLogged({ missReason: 'nobody_answered' });
    await office.hangUpAndExpectNothingLeft();
    expect((await office.report()).totals).toMatchObject({ calls: 2, missed: 0, answeredPercent: 100 });
  },
);

scenario('Call back dials a missed foreign caller abroad, and the member can give up', async (world) => {
  const { a, ...office } = await openOffice(world, { allowForeign: true });
  const missed = await office.call(await office.number(a), { from: '+46701234567' });
  await office.ring(a);
  await office.hangUpAndExpectNothingLeft(missed.x);

  const call = await office.place(a, { to: (await missed.detail()).fromE164 });
  await (await office.ring(a)).pickUp();
  const sweden = await world.phones.nextRing('+46701234567');
  await call.act(a, 'hangup');
  await expectEnded(sweden);
  await office.hangUpAndExpectNothingLeft();
  await call.expectLogged({ status: 'missed', missReason: 'cancelled' });
});

scenario('either colleague controls an internal call', async (world) => {
  const { a, b, c, d, ...office } = await openOffice(world);
  await office.number(a, { recordCalls: true });
  await office.setState(d, 'busy');
  expect((await a.request('post', '/calls', { memberId: d.id })).body.message).toBe(`${d.name} is busy.`);

  const call = await office.place(a, { memberId: b.id });
  const lineA = await office.ring(a);
  await lineA.pickUp();
  await call.expectLive({ callerName: a.name, rings: [{ member: { id: b.id } }], waitingSince: null });
  const lineB = await office.accept(b);
  await expectTalking(lineA, lineB);

  await call.act(a, 'hold');
  await expectHearing(lineB, 'music');
  expect(await call.refused(b, 'resume')).toBe('409 held_by_colleague');
  await call.act(a, 'resume');
  await call.transfer(b, c);
  await expectTalking(lineA, await office.accept(c));
  await office.hangUpAndExpectNothingLeft(lineA);
  await call.expectLogged({
    direction: 'internal',
    calledName: b.name,
    status: 'completed',
    hasRecording: false,
    memberIds: [a.id, b.id, c.id],
  });
});

const voicesOf = (...lines) => lines.map(({ number }) => number).sort();

scenario('a recording follows the announcement, has both voices, and leaves out the consultation', async (world) => {
  const { a, b, ...office } = await openOffice(world);
  const announcement = await office.message('We record calls');
  const call = await office.talk(
    await office.number(a, { recordCalls: true, announcementMessageId: announcement.id }),
    a,
  );
  expect(call.x.messagesHeard()).toEqual(['We record calls']);
  await call.expectLive({ recording: 'on' });
  await world.phones.pass(4);

  await call.transfer(a, b, 'announced');
  await expectTalking(call.line, await office.accept(b));
  await world.phones.pass(4);
  await call.act(b, 'transfer/cancel');
  await world.phones.pass(4);
  await office.hangUpAndExpectNothingLeft(call.x);

  const { recordingUrl, talkSec } = await call.expectLogged({ hasRecording: true });
  expect(await office.voicesAt(recordingUrl)).toEqual(voicesOf(call.x, call.line));
  const seconds = await office.secondsAt(recordingUrl);
  expect(seconds, 'both parts').toBeGreaterThan(6);
  expect(seconds, 'no hold').toBeLessThan(talkSec - 2);
});

scenario('a dialled call is announced and recorded, also after the member has transferred it', async (world) => {
  const { a, b, firm, ...office } = await openOffice(world);
  await office.number(a, { recordCalls: true });
  const to = firm.nextOutsider();
  const call = await office.place(a, { to });
  const lineA = await office.ring(a);
  await lineA.pickUp();
  const customer = await world.phones.nextRing(to);
  await customer.pickUp();
  await office.listen(customer, says.recording_notice);
  await expectTalking(customer, lineA);
  await world.phones.pass(2);

  await call.transfer(a, b);
  const lineB = await office.accept(b);
  await expectTalking(customer, lineB);
  await world.phones.pass(2);
  await office.hangUpAndExpectNothingLeft(lineB);
  const { recordingUrl } = await call.expectLogged({ hasRecording: true });
  expect(await office.voicesAt(recordingUrl)).toEqual(voicesOf(customer, lineA, lineB));
});

scenario('Record pauses and resumes, and a pause outlasts a transfer', async (world) => {
  const { a, b, c, ...office } = await openOffice(world);
  const call = await office.talk(await office.number(a, { recordCalls: true }), a);
  await expectMessage(call.x, says.recording_notice);
  await world.phones.pass(2);
  expect(await call.act(a, 'record', { recording: false })).toMatchObject({ recording: 'paused' });
  await call.transfer(a, b);
  await expectTalking(call.x, await office.accept(b));
  await world.phones.pass(2);

  await call.transfer(b, c);
  const lineC = await office.accept(c);
  await expectTalking(call.x, lineC);
  await call.act(c, 'record', { recording: true });
  await world.phones.pass(2);
  await office.hangUpAndExpectNothingLeft(call.x);
  const { recordingUrl } = await call.expectLogged({ hasRecording: true });
  expect(await office.voicesAt(recordingUrl)).toEqual(voicesOf(call.x, call.line, lineC));
  expect(await call.entries('record_start', 'record_stop')).toMatchObject([
    { by: null },
    { by: { id: a.id } },
    { by: { id: c.id } },
  ]);
});

scenario('a number without recording is never recorded', async (world) => {
  const { a, ...office } = await openOffice(world);
  const call = await office.talk(await office.number(a), a);
  expect(await call.refused(a, 'record', { recording: true })).toBe('409 recording_not_allowed');
  await office.hangUpAndExpectNothingLeft(call.x);
  await call.expectLogged({ hasRecording: false, recordingUrl: null });
  expect(call.x.messagesHeard()).toEqual([]);
});
