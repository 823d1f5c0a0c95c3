import { expect, vi } from 'vitest';
import type { Heard, PhoneLine, PhoneWorld } from './phone-world';

/** Retries until the check passes. It waits for work under way and never moves a stand-in clock. */
export function eventually<T>(check: () => T | Promise<T>, timeout = 10_000): Promise<T> {
  return vi.waitFor(check, { timeout, interval: 20 });
}

/** Waits until the party hears exactly these. With none, it waits for silence. */
export function expectHearing(line: PhoneLine, ...sources: (PhoneLine | Heard)[]) {
  const expected = sources.map((source) => (typeof source === 'string' ? source : source.number)).sort();
  return eventually(async () => expect(await line.hearing(), `what ${line.number} hears`).toEqual(expected));
}

/** Waits until the two hear each other and nothing else. */
export async function expectTalking(one: PhoneLine, other: PhoneLine) {
  await Promise.all([expectHearing(one, other), expectHearing(other, one)]);
}

export function expectStatus(line: PhoneLine, status: ReturnType<PhoneLine['status']>) {
  return eventually(() => expect(line.status(), `the line of ${line.number}`).toBe(status));
}

/** Waits until the party has heard the message start exactly so many times. */
export function expectMessage(line: PhoneLine, text: string, times = 1) {
  return eventually(() => {
    const heard = line.messagesHeard();
    const starts = heard.filter((each) => each === text).length;
    expect(starts, `starts of "${text}" among ${JSON.stringify(heard)}`).toBe(times);
  });
}

/** Adds the waits that read the same in every world. */
export function withWaits<World extends Pick<PhoneWorld, 'ringsAt' | 'leftovers'>>(world: World) {
  const ringsTaken = new Map<string, number>();
  return Object.assign(world, {
    /** The oldest ring at the number that this has not returned before, waiting for it if need be. */
    nextRing(number: string, timeout?: number) {
      const index = ringsTaken.get(number) ?? 0;
      ringsTaken.set(number, index + 1);
      return eventually(
        () => world.ringsAt(number)[index] ?? expect.fail(`${number} got no ring ${index + 1}`),
        timeout,
      );
    },
    expectNothingLeft: () =>
      eventually(async () => expect(await world.leftovers()).toEqual({ lines: [], bridges: [] })),
  });
}
