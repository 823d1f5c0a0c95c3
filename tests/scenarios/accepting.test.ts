import { expect } from 'vitest';
import { eventually, expectHearing, expectMessage, expectTalking } from './support/expectations';
import { expectEnded, openOffice, ringing, says } from './support/office';
import { scenario } from './support/scenario';

scenario('Answer claims the call, and routing goes on if the phone is not picked up in 15 s', async (world) => {
  const { a, b, ...office } = await openOffice(world);
  const call = await office.call(await office.number(await office.group([a, b])));
  const [ringA, ringB] = [await office.ring(a), await office.ring(b)];
  expect(await call.act(a, 'answer')).toMatchObject({ rings: [{ member: { id: a.id }, claimed: true }] });
  await expectEnded(ringB);
  expect(await call.refused(b, 'answer')).toBe('409 call_taken');

  await world.phones.pass(15);
  await expectEnded(ringA);
  await call.expectLive({ notice: { kind: 'not_picked_up', memberIds: [a.id] } });
  await expectTalking(call.x, await office.accept(b));
  await office.hangUpAndExpectNothingLeft(call.x);
});

scenario(
  'of two who accept in the same instant one gets the call, and the other hears that it was taken',
  async (world) => {
    const { a, b, ...office } = await openOffice(world);
    const call = await office.call(await office.number(await office.group([a, b])));
    const lines = [await office.ring(a), await office.ring(b)];
    await Promise.all(lines.map(office.pickUp));
    const replies = await Promise.all([a, b].map((member) => member.request('post', `/calls/${call.id}/answer`)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);

    const [winner, loser] = replies[0].status === 200 ? lines : lines.reverse();
    await expectTalking(call.x, winner);
    await office.listen(loser, says.call_taken);
    await expectEnded(loser);
    await office.hangUpAndExpectNothingLeft(call.x);
    expect((await call.detail()).memberIds).toHaveLength(1);
  },
);

scenario('a member who has asked for it is connected on picking up', async (world) => {
  const { a, ...office } = await openOffice(world);
  await a.patch('/members/me', { connectOnPickup: true });
  const call = await office.call(await office.number(a));
  const line = await office.ring(a);
  await line.pickUp();
  await expectTalking(call.x, line);
  expect(line.messagesHeard()).toEqual([]);
  await office.hangUpAndExpectNothingLeft(line);
});

scenario('an operator’s voicemail does not take the caller from a group', async (world) => {
  const { a, b, ...office } = await openOffice(world);
  world.phones.setHandset(a.mobileNumber, 'operator_voicemail');
  const call = await office.call(await office.number(await office.group([a, b])));
  const voicemail = await office.ring(a);
  await world.phones.pass(1);
  await expectMessage(voicemail, says.accept_call);
  await expectHearing(call.x, 'ringback');
  await world.phones.pass(5);
  await expectTalking(call.x, await office.accept(b));
  await office.hangUpAndExpectNothingLeft(call.x);
  await call.expectLogged({ handlerMemberId: b.id, memberIds: [b.id] });
});

/** Each leads a caller to A. `switchOff` sends A's calls to the operator's voicemail from then on. */
const pathsToA = {
  async directly({ a, ...office }, switchOff) {
    switchOff();
    return office.call(await office.number(a));
  },
  async 'by a menu'({ a, ...office }, switchOff) {
    switchOff();
    const call = await office.call(await office.number(await office.menu('Menu', { 1: a })));
    await expectMessage(call.x, 'Menu');
    await call.x.press('1');
    return call;
  },
  async 'by overflow'({ a, ...office }, switchOff) {
    switchOff();
    return office.call(await office.number(await office.group([], { overflow: a })));
  },
  async 'by Pick up'({ a, b, ...office }, switchOff) {
    switchOff();
    const call = await office.call(await office.number(b));
    await call.act(a, 'answer');
    return call;
  },
  async 'by a recall'({ a, b, ...office }, switchOff) {
    const call = await office.talk(await office.number(a), a);
    await call.transfer(a, b);
    switchOff();
    await (await office.ring(b)).refuse();
    return call;
  },
};

for (const [path, lead] of Object.entries(pathsToA)) {
  scenario(`an operator’s voicemail reached ${path} is no answer`, async (world) => {
    const office = await openOffice(world);
    const call = await lead(office, () => world.phones.setHandset(office.a.mobileNumber, 'operator_voicemail'));
    const voicemail = await office.ring(office.a);
    await world.phones.pass(1);
    await expectMessage(voicemail, says.accept_call);
    await expectHearing(call.x, 'ringback');
    await world.phones.pass(7);
    await expectEnded(voicemail);
    await eventually(async () =>
      expect((await call.entries('ring_end')).at(-1)).toMatchObject({
        member: { id: office.a.id },
        outcome: 'not_accepted',
      }),
    );
    await call.expectLive({ connectedMemberIds: [] });
    await office.hangUpAndExpectNothingLeft(call.x);
  });
}

scenario('any member picks up a waiting call, whatever their state, but not during a call', async (world) => {
  const { a, b, ...office } = await openOffice(world);
  const own = await office.talk(await office.number(b), b);
  await office.setState(a, 'busy');
  const call = await office.call(await office.number(await office.menu('Menu for 20 s', {})));
  expect(await call.refused(b, 'answer')).toBe('409 already_in_call');

  await call.act(a, 'answer');
  const line = await office.ring(a);
  await expectHearing(call.x, 'ringback');
  await line.pickUp();
  await expectTalking(call.x, line);
  await office.expectState(a, 'in_call');
  await office.hangUpAndExpectNothingLeft(call.x, own.x);
  await office.expectState(a, 'busy');
});

scenario('a member in a call forwards a waiting one, which goes back to its group if declined', async (world) => {
  const { a, b, c, ...office } = await openOffice(world);
  const own = await office.talk(await office.number(b), b);
  const call = await office.call(await office.number(await office.group([a])));
  const firstRing = await office.ring(a);
  await call.transfer(b, c, 'blind', 'Your customer');
  await expectEnded(firstRing);
  await call.expectLive({ ...ringing(c), transfer: { from: { id: b.id }, note: 'Your customer' } });

  await (await office.ring(c)).refuse();
  const secondRing = await office.ring(a);
  await call.transfer(b, a);
  await expectTalking(call.x, await office.accept(secondRing));
  await expectTalking(own.x, own.line);
  expect((await call.entries('transfer'))[0]).toMatchObject({ from: null, by: { id: b.id }, to: { id: c.id } });
  await office.hangUpAndExpectNothingLeft(call.x, own.x);
});
