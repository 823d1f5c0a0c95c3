import { withWaits } from '@/tests/scenarios/support/expectations';
import { openOffice, targeting } from '@/tests/scenarios/support/office';
import { createStandInWorld } from '@/tests/scenarios/support/stand-in-world';
import { asSpeech, createToneSpeech } from '@/tests/scenarios/support/tone-speech';
import { anySketch } from '@/tests/call-flow/support/set-ups';
import { createTestClock } from '@/tests/support/test-clock';
import { startTestServer } from '@/tests/support/test-server';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

let server, phones;

beforeAll(async () => {
  const [clock, speech] = [createTestClock(), createToneSpeech()];
  phones = withWaits(createStandInWorld({ clock, speech, server: () => server }));
  const telephony = (soundUrl) => phones.telephony((sound) => soundUrl(asSpeech(sound)));
  server = await startTestServer({ clock, speech, telephony });
});
afterAll(() => server.stop().finally(phones.close));

const testCall = ({ admin }, startType, { id }, fields = {}) =>
  admin.post('/test-call', { startType, startId: id, ...fields });

test('a test call tells what a caller hears, who would ring and why, and rings nobody', async () => {
  const office = await openOffice({ phones, server });
  const { a, b, c, admin } = office;
  await office.setState(a, 'busy');
  const sales = await office.group([a, b], { name: 'Sales', overflow: c });
  const number = await office.number(await office.menu('For Sales, press 1', { 1: sales }, { name: 'Main' }));

  const atMenu = await testCall(office, 'number', number);
  expect(atMenu.next).toMatchObject({ type: 'menu', menu: { name: 'Main' }, digits: ['1'] });
  expect((await fetch(atMenu.steps[1].audioUrl)).status).toBe(200);

  expect(
    await testCall(office, 'number', number, { inputs: ['answer', '7', '1', 'no_answer', 'answer', '1'] }),
  ).toMatchObject({
    next: null,
    steps: [
      { type: 'route', reason: 'entry', target: { name: 'Main' } },
      { type: 'sound', text: 'For Sales, press 1' },
      { type: 'key', digit: '7', valid: false },
      { type: 'sound', text: 'For Sales, press 1' },
      { type: 'key', digit: '1', valid: true },
      { type: 'route', reason: 'key', target: { name: 'Sales' } },
      { type: 'skipped', members: [{ id: a.id, reason: 'busy' }] },
      { type: 'ring', members: [{ id: b.id }], seconds: 20 },
      { type: 'no_answer' },
      { type: 'route', reason: 'overflow', target: { id: c.id } },
      { type: 'ring', members: [{ id: c.id }], seconds: 30 },
      { type: 'answered', member: { id: c.id }, recorded: false },
    ],
  });
  expect(office.ringCounts(a, b, c)).toEqual([0, 0, 0]);
  expect([(await admin.get('/calls')).items, (await admin.get('/calls/live')).items]).toEqual([[], []]);
});

test('a chosen time decides the opening hours and who is back', async () => {
  const office = await openOffice({ phones, server });
  const { a } = office;
  const schedule = await office.schedule([{ day: 1, open: '08:00', close: '16:00' }]);
  const number = await office.number(a, { scheduleId: schedule.id });
  await office.setState(a, 'away', { stateUntil: new Date(server.clock.now() + 3_600_000).toISOString() });

  expect((await testCall(office, 'number', number, { at: '2038-04-03T12:00:00+03:00' })).steps).toMatchObject([
    { type: 'hours', open: false },
    { type: 'route', reason: 'closed' },
    { type: 'sound' },
    { type: 'voicemail' },
  ]);
  const onMonday = await testCall(office, 'number', number, { at: '2038-04-05T08:00:00+03:00' });
  expect(onMonday.next).toMatchObject({ type: 'ringing', members: [{ id: a.id }] });
});

test('a menu can be tried by itself, and a member in a call is waited for', async () => {
  const office = await openOffice({ phones, server });
  const { a, b } = office;
  const menu = await office.menu('Hello', {}, { timeout: await office.group([a], { waitSec: 100, overflow: b }) });
  const call = await office.talk(await office.number(a), a);

  expect((await testCall(office, 'menu', menu, { inputs: ['wait'] })).steps.slice(2)).toMatchObject([
    { type: 'no_key' },
    { type: 'route', reason: 'timeout' },
    { type: 'skipped', members: [{ id: a.id, reason: 'in_call' }] },
    { type: 'queue', seconds: 100 },
    { type: 'route', reason: 'overflow' },
    { type: 'ring', members: [{ id: b.id }] },
  ]);
  await expect(testCall(await openOffice({ phones, server }), 'menu', menu)).rejects.toThrow('404');
  await office.hangUpAndExpectNothingLeft(call.x);
});

/** Saves the sketch as an administrator would. What the server refuses as a cycle keeps leading to voicemail. */
async function setUp(office, sketch) {
  const { admin } = office;
  const made = {
    member: [office.a, office.b, office.c, office.d],
    message: await Promise.all(sketch.messages.map((fields, index) => office.message(`Message ${index}`, fields))),
    group: await Promise.all(sketch.groups.map(() => office.group([]))),
    menu: await Promise.all(sketch.menus.map((_, index) => office.menu(`Menu ${index}`, {}))),
  };
  const find = ([type, index]) => made[type][index];
  for (const [index, { state, fallback, connectOnPickup }] of sketch.members.entries()) {
    await office.setState(made.member[index], state);
    await made.member[index].request('patch', '/members/me', {
      connectOnPickup,
      ...(fallback && targeting('fallback', find(fallback))),
    });
  }
  for (const [index, { members, overflow, ...fields }] of sketch.groups.entries()) {
    const memberIds = members.map((each) => made.member[each].id);
    await admin.request('patch', `/groups/${made.group[index].id}`, {
      ...fields,
      memberIds,
      ...targeting('overflow', find(overflow)),
    });
  }
  for (const [index, { keys, timeout, invalid, maxRetries }] of sketch.menus.entries()) {
    const options = Object.entries(keys).map(([digit, to]) =>
      Array.isArray(to) ? { digit, targetType: to[0], targetId: find(to).id } : { digit, targetType: to },
    );
    const targets = { ...targeting('timeout', find(timeout)), ...targeting('invalid', find(invalid)) };
    await admin.request('patch', `/menus/${made.menu[index].id}`, { options, maxRetries, ...targets });
  }
  const { entry, closed, isClosed, recordCalls } = sketch.number;
  const scheduleId = isClosed ? (await office.schedule([])).id : null;
  return office.number(find(entry), { recordCalls, scheduleId, ...targeting('closed', find(closed)) });
}

const choices = { menu: ['1', '2', '*', '7', 'wait'], ringing: ['answer', 'no_answer', 'no_answer'] };

/** Takes a test call to its end, one input at a time. */
async function tryOut(office, number, whims, inputs = []) {
  const { steps, next } = await testCall(office, 'number', number, { inputs });
  if (!next) return { steps, inputs };
  const input = choices[next.type][whims[inputs.length % whims.length] % choices[next.type].length];
  return tryOut(office, number, whims, [...inputs, input]);
}

async function callForReal(office, number, inputs) {
  const call = await office.call(number);
  async function hearOut() {
    while ((await call.x.hearing()).includes('speech')) await phones.pass(1);
  }
  for (const input of inputs) {
    await hearOut();
    const rung = (await call.live()).rings.map(({ member }) => office.firm.agents.find(({ id }) => id === member.id));
    const lines = await Promise.all(rung.map(office.ring));
    if (input === 'answer') await lines[0].pickUp().then(() => lines[0].press('1'));
    else if (input === 'no_answer') for (const line of lines) await line.refuse();
    else await (input === 'wait' ? phones.pass(15) : call.x.press(input));
  }
  await hearOut();
  return call;
}

test('on random set-ups a test call and a real call take the same way and end in the same place', async () => {
  const endings = new Set();
  await fc.assert(
    fc.asyncProperty(fc.noBias(anySketch), fc.array(fc.noBias(fc.nat(14)), { minLength: 7 }), async (sketch, whims) => {
      const office = await openOffice({ phones, server });
      const number = await setUp(office, sketch);
      const tried = await tryOut(office, number, whims);
      const real = await callForReal(office, number, tried.inputs);
      await office.hangUpAndExpectNothingLeft(real.x);

      const ofType = (type) => tried.steps.filter((step) => step.type === type);
      const ending = tried.steps.at(-1);
      expect(await real.entries('route')).toEqual(ofType('route'));
      expect((await real.entries('ring')).map(({ member }) => member)).toEqual(
        ofType('ring').flatMap(({ members }) => members),
      );
      expect(real.x.messagesHeard()).toEqual([
        ...ofType('sound').map(({ text }) => text),
        ...ofType('voicemail').map(() => 'beep'),
      ]);
      await real.expectLogged({
        status: ending.member ? 'completed' : 'voicemail',
        handlerMemberId: ending.member?.id ?? null,
      });
      endings.add(ending.type);
    }),
    { seed: 6, numRuns: 20, endOnFailure: true },
  );
  expect([...endings].sort()).toEqual(['answered', 'hung_up', 'voicemail']);
}, 180_000);
