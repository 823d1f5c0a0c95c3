import { listKey } from '@/lib/api/resource-keys';
import { followPresence } from '@/lib/presence/live-presence';
import { createStateQueue } from '@/lib/presence/state-queue';
import { chosenStates } from '@shared/contracts/chosen-states';
import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signedIn } from '../support/firm';
import { createReception } from '../support/reception';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

/** The app's own queue and cache on a device whose clock is off and whose link comes and goes. */
function createDevice(member, skewMs) {
  const api = signedIn(server, member.email);
  const cache = new QueryClient();
  const { receive } = followPresence(cache);
  const stored = new Map();
  let link;
  const startQueue = () =>
    createStateQueue({
      storage: {
        getItem: (key) => stored.get(key) ?? null,
        setItem: (key, value) => stored.set(key, value),
        removeItem() {},
      },
      send: (body) => (link ? api.put('/members/me/state', body) : Promise.reject(new Error('offline'))),
      now: () => server.clock.now() + skewMs,
    });
  let queue = startQueue();

  return {
    member,
    choose: (choice) => queue.choose(choice),
    restart: () => (queue = startQueue()),
    stateOf: ({ id }) => cache.getQueryData(listKey('members')).find((each) => each.id === id).state,
    disconnect() {
      link?.close();
      link = undefined;
    },
    async connect() {
      if (link) return;
      link = await api.listen();
      link.socket.on('message', (data) => {
        const { type, memberId, presence } = JSON.parse(data);
        if (type === 'state') receive(memberId, presence);
      });
      const queryFn = async () => (await api.get('/members')).items;
      await Promise.all([cache.fetchQuery({ queryKey: listKey('members'), queryFn }), queue.flush()]);
    },
  };
}

const happening = fc.record({
  kind: fc.constantFrom('choose', 'choose', 'choose', 'disconnect', 'connect', 'restart', 'call', 'hang up', 'wait'),
  device: fc.nat(2),
  state: fc.constantFrom('available', ...chosenStates),
  minutes: fc.constantFrom(null, 1, 30),
});

test('after any order of choices, calls, expiries and reconnects, every device and the server agree', async () => {
  const agreement = fc.asyncProperty(fc.array(happening, { minLength: 8, maxLength: 20 }), async (happenings) => {
    const { a, b, ring, accept, phoneOf, hangUp, stateOf } = await createReception(server);
    const devices = [createDevice(a, 3_600_000), createDevice(a, -7_200_000), createDevice(b, 0)];
    const newest = new Map();
    const talking = new Map();
    for (const device of devices) await device.connect();

    for (const { kind, device: index, state, minutes } of happenings) {
      const device = devices[index];
      const { member } = device;
      server.clock.advance(kind === 'wait' ? 120_000 : 7000);
      if (kind === 'choose') {
        const until = minutes && state !== 'available' ? server.clock.now() + minutes * 60_000 : null;
        newest.set(member, { state, until });
        await device.choose({ state, stateUntil: until && new Date(until).toISOString(), note: null });
      } else if (kind === 'call' && !talking.has(member)) {
        const caller = await ring();
        if (phoneOf(member)) await accept(member).then(() => talking.set(member, caller));
        else await hangUp(caller);
      } else if (kind === 'hang up' && talking.has(member)) {
        await hangUp(minutes ? talking.get(member) : phoneOf(member));
        talking.delete(member);
      } else await device[kind]?.();
    }

    function expected(member) {
      const { state = 'available', until } = newest.get(member) ?? {};
      return talking.has(member) ? 'in_call' : until && until <= server.clock.now() ? 'available' : state;
    }
    for (const device of devices) await device.connect();
    for (const member of [a, b]) {
      const dissent = async () =>
        [await stateOf(member), ...devices.map((device) => device.stateOf(member))].filter(
          (state) => state !== expected(member),
        );
      await expect.poll(dissent).toEqual([]);
    }
    for (const caller of talking.values()) await hangUp(caller);
    for (const device of devices) device.disconnect();
  });
  await fc.assert(agreement, { seed: 20_303, numRuns: 15, endOnFailure: true });
});
