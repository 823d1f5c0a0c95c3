import { liveCalls } from '@/drizzle/schema';
import { and, eq, isNull, lt, ne } from 'drizzle-orm';
import { hasEnded } from '../call-flow/holdings';
import { isDatabaseDown } from '../database/failures';
import { isUncontrolled } from './node-lock';
import { abandonAfterMs, type Parts } from './parts';
import { closingStep } from './recovery';
import { unfinishedCallsOn } from './saved-calls';

const sweepEveryMs = 2000;
/** Longer than an app goes on retrying a request. */
const keepEndedMs = 60_000;

/**
 * Forgets ended calls, and frees the members of those that nothing runs any more: no server controls their phone system,
 * or this one let them go when their end could not be saved.
 */
export function startSweeper(
  { db, clock, log, telephony, firms, saveStep }: Parts,
  wasLetGo: (callId: string) => boolean,
) {
  let uncontrolledSince = new Map<string, number>();
  let sweeping: Promise<unknown> | undefined;

  async function closeCallsOn(node: string, since: number, isToClose: typeof wasLetGo = () => true) {
    for (const { call } of await unfinishedCallsOn(db, node)) {
      if (hasEnded(call) || !isToClose(call.id)) continue;
      const firm = await firms.current(call.orgId);
      await saveStep({ firm, node, now: since, before: call, step: closingStep(call, firm.factsAt(since)) });
      log.warn({ node, callId: call.id }, 'closed a call that no server controls');
    }
  }

  async function sweep() {
    const now = clock.now();
    const earlier = uncontrolledSince;
    // Time without a database does not count against anyone.
    uncontrolledSince = new Map();
    await db.delete(liveCalls).where(lt(liveCalls.endedAt, new Date(now - keepEndedMs)));
    const own = await db
      .select({ id: liveCalls.id })
      .from(liveCalls)
      .where(and(isNull(liveCalls.endedAt), eq(liveCalls.node, telephony.node)));
    if (own.some(({ id }) => wasLetGo(id))) await closeCallsOn(telephony.node, now, wasLetGo);
    const nodes = await db
      .select({ node: liveCalls.node, uncontrolled: isUncontrolled(liveCalls.node) })
      .from(liveCalls)
      .where(and(isNull(liveCalls.endedAt), ne(liveCalls.node, telephony.node)))
      .groupBy(liveCalls.node);
    for (const { node } of nodes.filter(({ uncontrolled }) => uncontrolled)) {
      const since = earlier.get(node) ?? now;
      uncontrolledSince.set(node, since);
      if (now - since >= abandonAfterMs) await closeCallsOn(node, since);
    }
  }

  const timer = setInterval(() => {
    sweeping ??= sweep()
      .catch((error: unknown) => isDatabaseDown(error) || log.error({ err: error }, 'sweep of live calls failed'))
      .finally(() => (sweeping = undefined));
  }, sweepEveryMs);

  return async () => {
    clearInterval(timer);
    await sweeping;
  };
}
