import type { RoutingSetup } from '@shared/routing/routing-setup';
import { DateTime } from 'luxon';
import type { Facts, MemberFacts } from '../../server/call-flow/facts';
import { placeCall, receiveCall } from '../../server/call-flow/start';
import { actOut } from './people';
import { seededRandom, type Random } from './random';
import { Simulation } from './simulation';

export interface Cast {
  setup: RoutingSetup;
  members: MemberFacts[];
  /** Regular callers, the most frequent first. The rest are strangers. */
  contacts: { name: string; e164: string }[];
}

export type SimulatedCall = Pick<Simulation, 'call' | 'timeline'> & { leftVoicemail: boolean };

/** Each hour's share of a day's calls: a morning peak, lunch, and a smaller peak after it. */
const hourWeights = [0, 0, 0, 0, 0, 0, 0, 2, 30, 46, 40, 22, 26, 36, 32, 22, 5, 2, 1, 1, 0, 0, 0, 0];
const hours = hourWeights.flatMap((weight, hour) => Array<number>(weight).fill(hour));

function outsider(random: Random, { contacts }: Cast): { e164: string; name: string | null } {
  const prefix = random.chance(0.03) ? '+4670' : `+358${random.pick([40, 44, 50])}`;
  const stranger = { e164: `${prefix}${random.between(1_000_000, 9_999_999)}`, name: null };
  return (random.chance(0.55) && random.favourEarly(contacts)) || stranger;
}

/** A day of calls as the real call flow handles them, oldest first. The same seed, day and cast give the same calls. */
export function simulateDay(cast: Cast, day: string, callCount: number, seed: string): SimulatedCall[] {
  const { setup, members } = cast;
  const random = seededRandom(`${seed} ${day}`);
  const ids = seededRandom(`${setup.organisation.id} ${seed} ${day}`);
  const midnight = DateTime.fromISO(day, { zone: setup.organisation.timezone });
  const [workStarts, workEnds] = [8, 17].map((hour) => midnight.set({ hour }).toMillis()) as [number, number];
  const numbers = [...setup.numbers.values()];
  const away = new Set(members.filter(() => random.chance(0.15)));
  const inCallUntil = new Map<string, number>();

  function factsAt(now: number): Facts {
    const atWork = midnight.weekday <= 5 && now >= workStarts && now < workEnds;
    return {
      now,
      setup,
      isAwaitedByEarlierCall: () => false,
      member(id) {
        const member = members.find((each) => each.id === id);
        if (!member) return undefined;
        const inCall = now < (inCallUntil.get(id) ?? 0);
        const state = !atWork ? 'off_duty' : away.has(member) ? 'away' : 'available';
        return { ...member, state, returnsAt: null, inCall, reservedCallId: inCall ? 'another call' : null };
      },
    };
  }

  function begin(facts: Facts, freeIds: string[]) {
    const [id, party, memberId] = [ids.uuid(), outsider(random, cast), random.pick(freeIds)];
    if (memberId && random.chance(0.24)) {
      const colleagueId = random.chance(0.15) && random.pick(freeIds.filter((each) => each !== memberId));
      const to = colleagueId ? { memberId: colleagueId } : party;
      const number = numbers.find(({ externalDisplayAllowed }) => externalDisplayAllowed) ?? null;
      const placed = placeCall({ id, memberId, number, to }, facts);
      if (!placed.refusal) return placed;
    }
    const number = random.chance(0.25) ? numbers[0] : random.favourEarly(numbers);
    const { e164: fromE164, name: callerName } = random.chance(0.03) ? { e164: '', name: null } : party;
    const call = { id, lineId: `simulated-${id}`, fromE164, callerName, lastHandled: null, rangAt: facts.now };
    return number && receiveCall({ ...call, number }, facts);
  }

  const startTimes = Array.from({ length: callCount }, () =>
    midnight
      .set({ hour: random.pick(hours) })
      .plus(random.between(0, 3_599_999))
      .toMillis(),
  ).sort((one, other) => one - other);

  return startTimes.flatMap((now) => {
    const facts = factsAt(now);
    const freeIds = members
      .flatMap(({ id }) => facts.member(id) ?? [])
      .filter(
        ({ state, inCall, licensed, mobileNumber }) => state === 'available' && !inCall && licensed && mobileNumber,
      )
      .map(({ id }) => id);
    const first = begin(facts, freeIds);
    if (!first) return [];
    const simulation = new Simulation(first, facts);
    const { leftVoicemail } = actOut(simulation, random, freeIds);
    for (const id of simulation.call.memberIds) inCallUntil.set(id, simulation.now);
    return { call: simulation.call, timeline: simulation.timeline, leftVoicemail };
  });
}
