import { expect } from 'vitest';
import { expectHearing, expectMessage, expectTalking } from './support/expectations';
import { openOffice, ringing, says } from './support/office';
import { scenario } from './support/scenario';

for (const strategy of ['simultaneous', 'in_order', 'round_robin']) {
  scenario(`${strategy} overflows exactly once when nobody answers`, async (world) => {
    const { a, b, c, ...office } = await openOffice(world);
    const call = await office.call(
      await office.number(await office.group([a, b], { strategy, ringTimeoutSec: 10, overflow: c })),
    );
    for (const round of strategy === 'simultaneous' ? [[a, b]] : [[a], [b]]) {
      await call.expectLive(ringing(...round));
      await world.phones.pass(10);
    }
    await office.ring(c);
    expect(call.x.status(), 'the caller is not charged for ringing').toBe('ringing');
    await office.hangUpAndExpectNothingLeft(call.x);
    expect(office.ringCounts(a, b, c)).toEqual([1, 1, 1]);
    await call.expectLogged({ status: 'missed', missReason: 'nobody_answered' });
  });

  scenario(
    `${strategy} overflows exactly once when all decline, all are away, or there are no members`,
    async (world) => {
      const { a, b, c, ...office } = await openOffice(world);
      async function expectOverflow(members, meanwhile = async (_call) => {}) {
        const call = await office.call(await office.number(await office.group(members, { strategy, overflow: c })));
        await meanwhile(call);
        await expectTalking(call.x, await office.accept(c));
        await office.hangUpAndExpectNothingLeft(call.x);
      }
      await expectOverflow([a, b], async (call) => {
        await (await office.ring(a)).refuse();
        await office.ring(b);
        await call.act(b, 'decline');
      });
      await Promise.all([a, b].map((member) => office.setState(member, 'away')));
      await expectOverflow([a, b]);
      await expectOverflow([]);
      expect(office.ringCounts(a, b, c)).toEqual([1, 1, 3]);
    },
  );
}

scenario('only members who are available, licensed and have a mobile number ring', async (world) => {
  const { a, b, firm, ...office } = await openOffice(world);
  const expired = await firm.addMember({ licence: { validUntil: '2020-01-01' } });
  const withoutMobile = await firm.addMember({ mobileNumber: null });
  await office.setState(a, 'busy');
  const call = await office.call(
    await office.number(await office.group([a, expired, withoutMobile, b], { strategy: 'in_order' })),
  );
  await office.ring(b);
  await office.hangUpAndExpectNothingLeft(call.x);
  expect(office.ringCounts(a, expired, b)).toEqual([0, 0, 1]);
  expect(await call.entries('ring')).toHaveLength(1);
});

scenario('a busy or unreachable SIM is passed at once', async (world) => {
  const { a, b, c, ...office } = await openOffice(world);
  world.phones.setHandset(a.mobileNumber, 'busy');
  world.phones.setHandset(b.mobileNumber, 'unreachable');
  const call = await office.talk(await office.number(await office.group([a, b, c], { strategy: 'in_order' })), c);
  expect(await call.entries('ring_end')).toMatchObject([{ outcome: 'busy' }, { outcome: 'unreachable' }]);
  await office.hangUpAndExpectNothingLeft(call.line);
});

scenario('when the trunk refuses the third of three legs the other two ring on', async (world) => {
  const { a, b, c, ...office } = await openOffice(world);
  world.phones.setHandset(c.mobileNumber, 'trunk_refuses');
  const call = await office.call(await office.number(await office.group([a, b, c])));
  await call.expectLive(ringing(a, b));
  expect(await call.entries('ring_end')).toMatchObject([{ member: { id: c.id }, outcome: 'network' }]);
  await expectTalking(call.x, await office.accept(b));
  await office.hangUpAndExpectNothingLeft(call.x);
});

scenario('round robin starts after whoever last answered, also after a restart or their leaving', async (world) => {
  const { a, b, c, ...office } = await openOffice(world);
  const group = await office.group([a, b, c], { strategy: 'round_robin' });
  const number = await office.number(group);
  for (const member of [a, b, c, a]) {
    await office.hangUpAndExpectNothingLeft((await office.talk(number, member)).x);
    if (member !== b) continue;
    await b.put(`/groups/${group.id}/membership`, { joined: false });
    await office.restartServer();
  }
  expect(office.ringCounts(a, b, c)).toEqual([2, 1, 1]);
});

scenario('a second caller waits for a member who is only being rung', async (world) => {
  const { a, b, ...office } = await openOffice(world);
  const number = await office.number(await office.group([a, b]));
  const first = await office.call(number);
  await office.ring(b);
  const second = await office.call(number);
  await second.expectLive({ status: 'queued', rings: [] });
  await expectHearing(second.x, 'ringback');

  await expectTalking(first.x, await office.accept(a));
  await expectTalking(second.x, await office.accept(b));
  expect(office.ringCounts(a, b)).toEqual([1, 2]);
  await office.hangUpAndExpectNothingLeft(first.x, second.x);
});

scenario('a second caller waits for no longer than the ring timeout', async (world) => {
  const { a, c, ...office } = await openOffice(world);
  const first = await office.call(await office.number(a));
  const second = await office.call(await office.number(await office.group([a], { ringTimeoutSec: 10, overflow: c })));
  await second.expectLive({ status: 'queued' });
  await world.phones.pass(10);
  await second.expectLive(ringing(c));
  await office.hangUpAndExpectNothingLeft(first.x, second.x);
});

scenario('callers wait for a member in a call, and are served in the order that they came', async (world) => {
  const { a, ...office } = await openOffice(world);
  const number = await office.number(await office.group([a], { waitSec: 120 }));
  const calls = [await office.talk(number, a), await office.call(number), await office.call(number)];
  await expectHearing(calls[2].x, 'music');
  for (const [index, next] of calls.slice(1).entries()) {
    await calls[index].x.hangUp();
    await expectHearing(next.x, 'ringback');
    await expectTalking(next.x, await office.accept(a));
  }
  await office.hangUpAndExpectNothingLeft(calls[2].x);
});

scenario('with its member in a call a group overflows at once, or when its wait runs out', async (world) => {
  const { a, ...office } = await openOffice(world);
  const talking = await office.talk(await office.number(a), a);
  const impatient = await office.call(await office.number(await office.group([a])));
  await expectMessage(impatient.x, says.voicemail);
  const patient = await office.call(await office.number(await office.group([a], { waitSec: 8 })));
  await expectHearing(patient.x, 'music');
  await world.phones.pass(8);
  await expectMessage(patient.x, says.voicemail);
  await office.hangUpAndExpectNothingLeft(talking.x, impatient.x, patient.x);
});

scenario(
  'a waiting caller rings a member who becomes available or joins the group, and not one who left it',
  async (world) => {
    const { a, b, c, ...office } = await openOffice(world);
    await office.setState(b, 'away');
    const group = await office.group([a, b], { strategy: 'in_order', waitSec: 120 });
    const number = await office.number(group);
    const calls = [
      await office.talk(number, a),
      await office.call(number),
      await office.call(number),
      await office.call(number),
    ];

    await office.setState(b, 'available');
    await expectTalking(calls[1].x, await office.accept(b));
    await c.put(`/groups/${group.id}/membership`, { joined: true });
    await expectTalking(calls[2].x, await office.accept(c));
    await a.put(`/groups/${group.id}/membership`, { joined: false });
    await calls[0].x.hangUp();
    await office.expectState(a, 'available');
    await calls[1].x.hangUp();
    await expectTalking(calls[3].x, await office.accept(b));
    expect(office.ringCounts(a)).toEqual([1]);
    await office.hangUpAndExpectNothingLeft(calls[2].x, calls[3].x);
  },
);

scenario.onStandIn('a member whose return time passes after a restart rings again', async (world) => {
  const { a, ...office } = await openOffice(world);
  await office.setState(a, 'busy', { stateUntil: new Date(world.server.clock.now() + 60_000).toISOString() });
  await office.restartServer();
  await world.phones.pass(120);
  const call = await office.call(await office.number(a));
  await call.expectLive(ringing(a));
  await office.hangUpAndExpectNothingLeft(call.x);
});

scenario('losing the licence does not cut a member’s call, and the next one passes them by', async (world) => {
  const { a, b, admin, ...office } = await openOffice(world);
  const number = await office.number(await office.group([a, b], { strategy: 'in_order' }));
  const call = await office.talk(number, a);
  await admin.patch(`/members/${a.id}`, { licensed: false });
  await world.phones.pass(1);
  await expectTalking(call.x, call.line);
  await office.hangUpAndExpectNothingLeft(call.x);
  await office.hangUpAndExpectNothingLeft((await office.talk(number, b)).x);
  expect(office.ringCounts(a)).toEqual([1]);
});
