import type { PhoneNetwork } from '@/dev/phone-network/phone-network';

/** Waits until the server has acted on all that has happened. */
export async function settle(network: PhoneNetwork, server) {
  let activity;
  do {
    activity = network.activity();
    await network.idle();
    await server?.services.switchboard.idle();
  } while (network.activity() !== activity);
}

/** Moves the clock from one deadline to the next, and lets the server settle at each. */
export async function passTime(clock, seconds: number, settled: () => Promise<void>) {
  await settled();
  const end = clock.now() + seconds * 1000;
  do {
    clock.set(Math.max(clock.now(), Math.min(clock.nextDue(), end)));
    await settled();
  } while (clock.now() < end || clock.nextDue() <= end);
}
