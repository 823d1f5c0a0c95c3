import { members, organisations } from '@/drizzle/schema';
import { eq, lte, min } from 'drizzle-orm';
import { afterGap } from '../events/bus';
import type { Services } from '../services';
import { saveStateChange, stateDue } from './state-changes';

const retryMs = 1000;

/** One member a transaction, so that no call waits for a row while a whole firm's working day ends. */
const announceOneDue = ({ db, clock }: Services) =>
  db.transaction(async (tx) => {
    const now = clock.now();
    const [due] = await tx
      .select({ member: members, timezone: organisations.timezone })
      .from(members)
      .innerJoin(organisations, eq(organisations.id, members.orgId))
      .where(lte(members.stateDueAt, new Date(now)))
      .limit(1)
      .for('no key update', { of: members });
    return due && saveStateChange(tx, due.member, {}, due.timezone, now);
  });

/** Tells devices when a return time passes or working hours turn. Routing reads the clock itself and never waits for this. */
export function dueStates(services: Services) {
  const { db, bus, clock, log } = services;
  let armed: { at: number; callOff: () => void } | undefined;
  let rounds = Promise.resolve();
  let stopped = false;

  function lookAt(at: number) {
    if (stopped || (armed && armed.at <= at)) return;
    armed?.callOff();
    armed = { at, callOff: clock.at(at, lookNow) };
  }

  function lookNow() {
    armed?.callOff();
    armed = undefined;
    rounds = rounds.then(announceAllDue).catch((error: unknown) => {
      log.warn({ err: error }, 'due states not announced');
      lookAt(clock.now() + retryMs);
    });
  }

  async function announceAllDue() {
    while (!stopped && (await announceOneDue(services)));
    const [next] = await db.select({ at: min(members.stateDueAt) }).from(members);
    if (next?.at) lookAt(next.at.getTime());
  }

  bus.listen(stateDue, ({ at }) => lookAt(at));
  bus.listen(afterGap, () => lookAt(clock.now()));
  lookNow();
  return () => {
    stopped = true;
    armed?.callOff();
    return rounds;
  };
}
