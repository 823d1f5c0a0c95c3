import { expect } from 'vitest';
import { eventually, expectHearing, expectMessage, expectStatus, expectTalking } from './support/expectations';
import { expectEnded, openOffice, says } from './support/office';
import { scenario } from './support/scenario';
import { transferTable } from './support/transfer-table';

/** Brings a call from A towards B as far as the situation. The group has A in it too, and overflows to C. */
async function reach(situation, targetType, { office, phones }, handset = 'rings') {
  const { a, b, c } = office;
  const to = targetType === 'member' ? b : await office.group([a, b], { overflow: c });
  const call = await office.talk(await office.number(a), a);
  const mode = situation === 'blind' ? 'blind' : 'announced';
  phones.setHandset(b.mobileNumber, handset);
  expect(await call.transfer(a, to, mode, 'About the invoice')).toMatchObject({
    rings: [{ member: { id: b.id } }],
    transfer: { mode, stage: 'ringing', from: { name: a.name }, to: { id: to.id }, note: 'About the invoice' },
  });
  const lines = { caller: call.x, agent: call.line, target: await office.ring(b) };
  if (situation === 'consulting' || situation === 'swapped')
    await expectTalking(lines.agent, await office.accept(lines.target));
  if (situation === 'swapped') await call.act(a, 'transfer/swap');
  return { office, phones, call, to, lines, members: { agent: a, target: b } };
}

/** Who hears whom, both members' states, the timeline, and that no line is left over. */
async function expectResult({ office, phones, call, to, lines, members }, result) {
  if (result.said)
    await Promise.all([expectMessage(lines.target, says[result.said]), office.listen(lines.agent, says[result.said])]);
  const remaining = Object.keys(lines).filter((role) => result[role] !== 'gone');
  await Promise.all(
    Object.entries(lines).map(([role, line]) => {
      if (result[role] === 'gone') return expectEnded(line);
      return result[role] === 'rung'
        ? expectStatus(line, 'ringing')
        : expectHearing(line, lines[result[role]] ?? result[role]);
    }),
  );
  for (const [role, member] of Object.entries(members)) {
    await office.expectState(member, ['gone', 'rung'].includes(result[role]) ? 'available' : 'in_call');
  }
  if (result.sentOn) {
    const [next, transfer] = to.type === 'member' ? [members.agent, { stage: 'returned' }] : [office.c, null];
    await office.ring(next);
    await call.expectLive({ rings: [{ member: { id: next.id } }], transfer });
  }
  expect((await call.entries('transfer')).at(-1)).toMatchObject({
    stage: result.stage,
    from: { name: members.agent.name },
    to: { name: result.stage === 'completed' ? members.target.name : to.name },
  });
  await eventually(async () =>
    expect((await phones.leftovers()).lines).toHaveLength(remaining.length + (result.sentOn ? 1 : 0)),
  );
  await office.hangUpAndExpectNothingLeft(...remaining.slice(0, 2).map((role) => lines[role]));
  await call.expectLogged({ status: 'completed' });
}

for (const [situation, rows] of Object.entries(transferTable)) {
  for (const { event, act, handset, phones: needsNoApp, result } of rows) {
    const told = Object.entries(result.told ?? {});

    for (const targetType of ['member', 'group']) {
      scenario(`${situation}, to a ${targetType}: ${event}`, async (world) => {
        const office = await openOffice(world);
        const expectNotice = {
          agent: await office.watchNotices(office.a),
          target: await office.watchNotices(office.b),
        };
        const transfer = await reach(situation, targetType, { office, ...world }, handset);
        await act(transfer);
        for (const [role, kind] of told) await expectNotice[role]({ kind });
        await expectResult(transfer, result);
      });

      if (!needsNoApp) continue;
      scenario(`${situation}, to a ${targetType}, while the server is down: ${event}`, async (world) => {
        const office = await openOffice(world);
        const transfer = await reach(situation, targetType, { office, ...world });
        await office.restartServer(() => act(transfer));
        await expectResult(transfer, result);
      });
    }
  }
}

scenario('a target who picks up while the server is down is asked to accept once it is back', async (world) => {
  const office = await openOffice(world);
  const transfer = await reach('blind', 'member', { office, ...world });
  await office.restartServer(() => transfer.lines.target.pickUp());
  await expectMessage(transfer.lines.target, says.accept_call);
  await transfer.lines.target.press('1');
  await expectResult(transfer, { caller: 'target', agent: 'gone', target: 'caller', stage: 'completed' });
});

for (const mode of ['blind', 'announced']) {
  scenario(
    `a chain of ${mode} transfers passes on neither hold nor mute, and refuses a second transfer`,
    async (world) => {
      const { a, b, c, d, admin, ...office } = await openOffice(world);
      const call = await office.talk(await office.number(a), a);
      for (const [agent, to, taker] of [
        [a, b, b],
        [b, await office.group([c]), c],
      ]) {
        await call.act(agent, 'mute');
        await call.act(agent, 'hold');
        await call.transfer(agent, to, mode);
        for (const actor of [agent, admin]) {
          expect(await call.refused(actor, 'transfer', { targetType: 'member', targetId: d.id })).toBe(
            '409 transfer_under_way',
          );
        }
        const line = await office.accept(taker);
        if (mode === 'announced') {
          await expectHearing(line, agent.mobileNumber);
          await call.act(agent, 'transfer/complete');
        }
        await expectTalking(call.x, line);
        await call.expectLive({ status: 'answered', handlerMemberId: taker.id, heldSince: null, mutedMemberIds: [] });
      }
      await office.hangUpAndExpectNothingLeft(call.x);
      const handovers = (await call.entries('transfer')).filter(({ stage }) => stage === 'completed');
      expect(handovers.map(({ from, to }) => [from.name, to.name])).toEqual([
        [a.name, b.name],
        [b.name, c.name],
      ]);
      await call.expectLogged({ memberIds: [a.id, b.id, c.id] });
    },
  );
}

scenario('a transfer that nobody takes goes to the agent, then the call’s group, then voicemail', async (world) => {
  const { a, b, c, d, ...office } = await openOffice(world);
  const call = await office.talk(
    await office.number(await office.group([a, c], { strategy: 'in_order', overflow: d })),
    a,
  );
  await call.transfer(a, b);
  await (await office.ring(b)).refuse();
  await expectTalking(call.x, await office.accept(a));

  await call.transfer(a, b);
  for (const member of [b, a, c]) await (await office.ring(member)).refuse();
  await expectMessage(call.x, says.voicemail);
  await office.hangUpAndExpectNothingLeft(call.x);
  await call.expectLogged({ status: 'completed', handlerMemberId: a.id });
  expect(office.ringCounts(a, b, c, d)).toEqual([3, 2, 1, 0]);
});

scenario('a transfer to anyone but an available colleague is refused, and the call is untouched', async (world) => {
  const { a, b, c, d, firm, ...office } = await openOffice(world);
  const unlicensed = await firm.addMember({ licence: null });
  const stranger = (await openOffice(world)).a;
  await office.setState(b, 'away');
  const other = await office.talk(await office.number(c), c);
  const call = await office.talk(await office.number(a), a);
  const { revision } = await call.live();

  const refusalFor = (member, actor = a) =>
    call.refused(actor, 'transfer', { targetType: 'member', targetId: member.id });
  for (const member of [b, c, unlicensed]) expect(await refusalFor(member)).toBe('409 target_unavailable');
  expect(await refusalFor(a)).toBe('409 own_target');
  expect(await refusalFor(stranger)).toBe('404 not_found');
  expect(await refusalFor(d, b)).toBe('403 not_your_call');
  const inFinnish = await a.request(
    'post',
    `/calls/${call.id}/transfer`,
    { targetType: 'member', targetId: b.id },
    { 'Accept-Language': 'fi' },
  );
  expect(inFinnish.body.message).toBe(`${b.name} on poissa.`);

  await call.expectLive({ revision });
  await expectTalking(call.x, call.line);
  await office.hangUpAndExpectNothingLeft(call.x, other.x);
});

scenario('the agent gets the next call while the target keeps talking', async (world) => {
  const { a, b, ...office } = await openOffice(world);
  const number = await office.number(a);
  const first = await office.talk(number, a);
  await first.transfer(a, b);
  const target = await office.accept(b);
  const second = await office.talk(number, a);
  await expectTalking(first.x, target);
  await office.hangUpAndExpectNothingLeft(first.x, second.x);
});

scenario('an administrator transfers and ends a colleague’s call, and is named for both', async (world) => {
  const { a, b, admin, ...office } = await openOffice(world);
  const call = await office.talk(await office.number(a), a);
  await call.transfer(admin, b);
  await expectTalking(call.x, await office.accept(b));
  expect(await call.refused(a, 'hangup')).toBe('403 not_your_call');
  await call.act(admin, 'hangup');
  await office.hangUpAndExpectNothingLeft();
  expect(await call.entries('transfer', 'hangup')).toMatchObject([
    { stage: 'started', from: { id: a.id }, by: { id: admin.id } },
    { stage: 'completed', to: { id: b.id } },
    { type: 'hangup', by: { id: admin.id } },
  ]);
});

scenario.onStandIn('after a transfer each member is credited with their own talk time', async (world) => {
  const { a, b, ...office } = await openOffice(world);
  const call = await office.talk(await office.number(a), a);
  await world.phones.pass(60);
  await call.transfer(a, b);
  await world.phones.pass(5);
  await office.accept(b);
  await world.phones.pass(600);
  await office.hangUpAndExpectNothingLeft(call.x);

  const { totals, byMember } = await office.report();
  expect(totals).toMatchObject({ answered: 1, averageTalkSec: 660 });
  expect([a, b].map(({ id }) => byMember.find(({ memberId }) => memberId === id).talkSec)).toEqual([60, 600]);
});
