import type { PhoneNetwork } from '@/dev/phone-network/phone-network';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Pool } from 'pg';

/** Whether the phone network and the server's database pool both stood still for one round trip to PostgreSQL. */
async function staysQuiet(network: PhoneNetwork, pool: Pool | undefined) {
  await network.idle();
  if (!pool || pool.ending) return true;
  const isIdle = () => pool.idleCount === pool.totalCount && pool.waitingCount === 0;
  const [wasIdle, activity] = [isIdle(), network.activity()];
  let queries = 0;
  const count = () => queries++;
  pool.on('acquire', count);
  await pool.query('select 1').catch(() => undefined);
  await nextTurn();
  pool.off('acquire', count);
  return wasIdle && isIdle() && queries <= 1 && network.activity() === activity;
}

/** Waits until the server has acted on all that has happened. Several rounds let a NOTIFY come back too. */
export async function settle(network: PhoneNetwork, server) {
  for (let quietRounds = 0; quietRounds < 3;) {
    quietRounds = (await staysQuiet(network, server?.db.$client)) ? quietRounds + 1 : 0;
  }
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
