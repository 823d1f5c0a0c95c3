import { within } from '../within';
import type { Queries } from './database';

/** A transaction on a connection that has gone silent must not hold up the next ones for good. */
const longestWaitMs = 60_000;
const lastInQueue = new Map<string, Promise<unknown>>();

/**
 * For transactions that start by taking the lock called `lockName`. They wait here instead of in PostgreSQL, where
 * each would hold a connection and a few of them would leave none for other organisations.
 */
export function queuedTransaction<Result>(db: Queries, lockName: string, work: (tx: Queries) => Promise<Result>) {
  const turn = within(longestWaitMs, lastInQueue.get(lockName) ?? Promise.resolve(), () => {});
  const result = turn.then(() => db.transaction(work));
  const over: Promise<unknown> = Promise.allSettled([result]).then(
    () => lastInQueue.get(lockName) === over && lastInQueue.delete(lockName),
  );
  lastInQueue.set(lockName, over);
  return result;
}
