import { expectHearing, expectMessage, expectTalking } from './support/expectations';
import { openOffice, ringing, says } from './support/office';
import { scenario } from './support/scenario';

scenario('a member who pressed 1 while the server was down is asked again', async (world) => {
  const { a, ...office } = await openOffice(world);
  const call = await office.call(await office.number(a));
  const line = await office.ring(a);
  await office.pickUp(line);
  await office.restartServer(() => line.press('1').then(() => world.phones.pass(2)));
  await expectMessage(line, says.accept_call, 2);
  await line.press('1');
  await expectTalking(call.x, line);
  await office.hangUpAndExpectNothingLeft(call.x);
});

scenario('a caller who pressed a key while the server was down hears the menu again', async (world) => {
  const { a, ...office } = await openOffice(world);
  const call = await office.call(await office.number(await office.menu('Menu', { 1: a })));
  await office.listen(call.x, 'Menu');
  await office.restartServer(() => call.x.press('1').then(() => world.phones.pass(1)));
  await expectMessage(call.x, 'Menu', 2);
  await call.x.press('1');
  await expectTalking(call.x, await office.accept(a));
  await office.hangUpAndExpectNothingLeft(call.x);
});

scenario(
  'a member who picked up in time keeps the call, though the server is back after the timeout',
  async (world) => {
    const { a, ...office } = await openOffice(world);
    const call = await office.call(await office.number(await office.group([a], { ringTimeoutSec: 10 })));
    const line = await office.ring(a);
    await office.restartServer(async () => {
      await world.phones.pass(8);
      await line.pickUp();
      await world.phones.pass(2);
    });
    await expectMessage(line, says.accept_call);
    await line.press('1');
    await expectTalking(call.x, line);
    await office.hangUpAndExpectNothingLeft(call.x);
  },
);

scenario('a caller whom both sides of a consultation leave while the server is down is not lost', async (world) => {
  const { a, b, ...office } = await openOffice(world);
  const call = await office.talk(await office.number(a), a);
  await call.transfer(a, b, 'announced');
  const target = await office.accept(b);
  await expectTalking(call.line, target);
  await office.restartServer(() => Promise.all([target.hangUp(), call.line.hangUp()]));
  await call.expectLive({ ...ringing(a), transfer: { stage: 'returned' } });
  await expectHearing(call.x, 'ringback');
  await expectTalking(call.x, await office.accept(a));
  await office.hangUpAndExpectNothingLeft(call.x);
});
