import { members as memberRows } from '@/drizzle/schema';
import { wavSeconds } from '@/server/audio/wav';
import { prompts } from '@/server/call-flow/prompts';
import { createFirm } from '@/tests/support/firm';
import { addDays, localDate } from '@shared/schedule/wall-clock';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { eventually, expectMessage, expectStatus, expectTalking } from './expectations';

/** What the switchboard says by itself, as `messagesHeard` lists it. */
export const says = Object.fromEntries(Object.entries(prompts).map(([name, { en }]) => [name, en]));

/** The two fields that name a target, such as `overflowTargetType` and `overflowTargetId`. */
export const targeting = (role: string, { type, id }) => ({ [`${role}TargetType`]: type, [`${role}TargetId`]: id });

/** Matches a live call that is ringing exactly these members. */
export const ringing = (...members) => ({ rings: members.map(({ id }) => ({ member: { id } })) });

const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

/** A firm with the agents A, B, C and D, set up and run through the API as its own people would. */
export async function openOffice({ phones, server }, organisation = {}) {
  const firm = await createFirm(server, { agents: 4, ...organisation });
  const [admin, a, b, c, d] = [firm.admin, ...firm.agents].map((member) => ({ ...member, type: 'member' }));
  const seenCallIds = new Set();
  let things = 0;
  const create = async (type, body) => ({
    ...(await admin.post(`/${type}s`, { name: `${type} ${++things}`, ...body })),
    type,
  });
  const liveCalls = async () => (await admin.get('/calls/live')).items;

  function follow(id: string) {
    seenCallIds.add(id);
    const live = async () => (await liveCalls()).find((each) => each.id === id);
    const detail = () => admin.get(`/calls/${id}`);
    const act = (member, action, body = {}) => member.post(`/calls/${id}/${action}`, body);
    return {
      id,
      live,
      detail,
      act,
      /** Resolves to the status and the code of the refusal. */
      async refused(member, action, body = {}) {
        const reply = await member.request('post', `/calls/${id}/${action}`, body);
        return `${reply.status} ${reply.body.code}`;
      },
      transfer: (member, { type, id: targetId }, mode = 'blind', note = null) =>
        act(member, 'transfer', { targetType: type, targetId, mode, note }),
      expectLive: (expected) => eventually(async () => expect(await live()).toMatchObject(expected)),
      /** Waits for the call's final row in the log. */
      expectLogged: (expected) =>
        eventually(async () => {
          const row = await detail();
          expect(row).toMatchObject({ endedAt: expect.any(String), ...expected });
          return row;
        }),
      entries: async (...types) =>
        (await detail()).events.map(({ entry }) => entry).filter(({ type }) => types.includes(type)),
    };
  }

  const office = {
    ...{ firm, admin, a, b, c, d },
    voicemail: { type: 'message', id: firm.voicemailMessageId },
    message: (text, fields = {}) => create('message', { text, language: 'en', ...fields }),
    schedule: (weekly) => create('schedule', { weekly }),
    group: (members, { overflow = office.voicemail, ...fields } = {}) =>
      create('group', { memberIds: members.map(({ id }) => id), ...targeting('overflow', overflow), ...fields }),
    /** `keys` maps a digit to a target, `repeat` or `back`. */
    async menu(greeting, keys, { timeout = office.voicemail, invalid = office.voicemail, ...fields } = {}) {
      const options = Object.entries(keys).map(([digit, to]) => ({
        digit,
        targetType: to.type ?? to,
        targetId: to.id ?? null,
      }));
      const greetingMessageId = (await office.message(greeting)).id;
      return create('menu', {
        greetingMessageId,
        options,
        timeoutSec: 15,
        ...targeting('timeout', timeout),
        ...targeting('invalid', invalid),
        ...fields,
      });
    },
    number: (entry, fields = {}) =>
      admin.post('/numbers', { e164: firm.nextNumber(), ...targeting('entry', entry), ...fields }),

    setState: (member, state, fields = {}) => member.put('/members/me/state', { state, ...fields }),
    expectState: (member, state) =>
      eventually(async () => expect((await member.get('/me')).member.state, member.name).toBe(state)),
    ring: (member) => phones.nextRing(member.mobileNumber),
    ringCounts: (...members) => members.map(({ mobileNumber }) => phones.ringsAt(mobileNumber).length),

    /** An outsider calls. `x` is their line. */
    async call(number, caller = {}) {
      const x = await phones.dial({ from: firm.nextOutsider(), to: number.e164, ...caller });
      const isNew = ({ id }) => !seenCallIds.has(id);
      // On a loaded machine a short call can be over before the first look.
      const logged = async () => (await admin.get('/calls')).items.filter(({ fromE164 }) => fromE164 === x.number);
      const { id } = await eventually(
        async () =>
          (await liveCalls()).find(isNew) ??
          (await logged()).find(isNew) ??
          expect.fail(`no new call, and the caller’s line is ${x.status()}`),
      );
      return { x, ...follow(id) };
    },
    place: async (member, body) => follow((await member.post('/calls', body)).id),

    /** Picks up and waits for the prompt. */
    async pickUp(line) {
      await line.pickUp();
      await expectMessage(line, prompts.accept_call[organisation.language ?? 'en']);
    },
    /** Takes the member's next ring, or the given one, with the handset alone. */
    async accept(memberOrLine) {
      const line = memberOrLine.pickUp ? memberOrLine : await office.ring(memberOrLine);
      await office.pickUp(line);
      await line.press('1');
      return line;
    },
    /** An outsider calls and the member takes the call. `line` is the member's. */
    async talk(number, member) {
      const call = await office.call(number);
      if (number.recordCalls) await phones.pass(1);
      const line = await office.accept(member);
      await expectTalking(call.x, line);
      return { ...call, line };
    },
    /** Waits until the message has been heard to its end. */
    async listen(line, text) {
      await expectMessage(line, text);
      await phones.pass(1);
    },
    /** The last thing that a member's devices are told of a call, also when it has ended. */
    async watchNotices(member) {
      const { events } = await member.listen();
      const latest = () => events.findLast(({ call }) => call?.notice?.memberIds.includes(member.id))?.call.notice;
      return (expected) => eventually(() => expect(latest(), `the notice to ${member.name}`).toMatchObject(expected));
    },
    voicesAt: async (recordingUrl) => phones.voicesIn(await download(recordingUrl)),
    secondsAt: async (recordingUrl) => wavSeconds(await download(recordingUrl)),
    /** Takes in yesterday too, since a scenario may run past midnight. */
    report() {
      const today = localDate(server.clock.now(), 'Europe/Helsinki');
      return admin.get(`/reports?from=${addDays(today, -1)}&to=${today}`);
    },
    async restartServer(meanwhile = () => {}) {
      await server.restart(meanwhile);
      await eventually(() => admin.get('/health'));
    },
    async hangUpAndExpectNothingLeft(...lines) {
      for (const line of lines) await line.hangUp();
      await phones.expectNothingLeft();
      await eventually(async () => expect(await liveCalls()).toEqual([]));
      const rows = await server.db.select().from(memberRows).where(eq(memberRows.orgId, firm.orgId));
      expect(rows.filter(({ reservedCallId, inCall }) => reservedCallId || inCall)).toEqual([]);
    },
  };
  return office;
}

export const expectEnded = (...lines) => Promise.all(lines.map((line) => expectStatus(line, 'ended')));
